import {type Role} from '@repside/contract/roles';
import {sortBy} from 'es-toolkit';
import {PRO_TAB_NAMES, TAB_NAMES, type TabDefinition} from './TabDefinition';
import {TABS} from './tabs';

/** In tab bar order. */
export function listRoleTabs(role: Role): TabDefinition[] {
  const tabs = TABS.filter((tab) => tab.roles.includes(role));
  const order = tabs.some(({name}) => name === 'Home') ? PRO_TAB_NAMES : TAB_NAMES;
  return sortBy(tabs, [({name}) => order.indexOf(name)]);
}
