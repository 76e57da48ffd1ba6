import {type Role} from '@repside/contract/roles';
import {type ComponentType} from 'react';
import {type IconName} from '@/components/blocks/Icon/Icon';

export const TAB_ICONS = {
  Home: {icon: 'home-variant-outline', selectedIcon: 'home-variant'},
  Desk: {icon: 'shield-check-outline', selectedIcon: 'shield-check'},
  Discover: {icon: 'magnify', selectedIcon: 'magnify'},
  Facility: {icon: 'stadium-outline', selectedIcon: 'stadium'},
  Feed: {icon: 'play-box-outline', selectedIcon: 'play-box'},
  Bookings: {icon: 'calendar-check-outline', selectedIcon: 'calendar-check'},
  Teams: {icon: 'account-group-outline', selectedIcon: 'account-group'},
  Favourites: {icon: 'heart-outline', selectedIcon: 'heart'},
} satisfies Record<string, {icon: IconName; selectedIcon: IconName}>;

export type TabName = keyof typeof TAB_ICONS;

/** In tab bar order, for the roles without a Home tab. */
export const TAB_NAMES = Object.keys(TAB_ICONS) as TabName[];

/** The order for the roles with a Home tab, which puts their work before the feed. */
export const PRO_TAB_NAMES: TabName[] = ['Home', 'Teams', 'Facility', 'Bookings', 'Feed'];

/** A name can repeat with different roles. */
export interface TabDefinition {
  name: TabName;
  component: ComponentType;
  roles: readonly Role[];
}
