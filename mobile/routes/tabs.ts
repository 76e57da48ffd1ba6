import {bookingTabs} from './areas/bookingTabs';
import {trainerTabs} from './areas/trainerTabs';
import {type TabDefinition} from './TabDefinition';

export const TABS: TabDefinition[] = [
  ...bookingTabs,
  ...trainerTabs,
];
