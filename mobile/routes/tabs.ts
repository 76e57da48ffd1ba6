import {bookingTabs} from './areas/bookingTabs';
import {deskTabs} from './areas/deskTabs';
import {facilityTabs} from './areas/facilityTabs';
import {teamTabs} from './areas/teamTabs';
import {trainerTabs} from './areas/trainerTabs';
import {videoTabs} from './areas/videoTabs';
import {type TabDefinition} from './TabDefinition';

export const TABS: TabDefinition[] = [
  ...bookingTabs,
  ...deskTabs,
  ...facilityTabs,
  ...teamTabs,
  ...trainerTabs,
  ...videoTabs,
];
