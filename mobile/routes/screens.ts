import {aboutScreens} from './areas/aboutScreens';
import {accountScreens} from './areas/accountScreens';
import {availabilityScreens} from './areas/availabilityScreens';
import {bookingScreens} from './areas/bookingScreens';
import {deskScreens} from './areas/deskScreens';
import {entryScreens} from './areas/entryScreens';
import {facilityScreens} from './areas/facilityScreens';
import {familyScreens} from './areas/familyScreens';
import {inactiveAccountScreens} from './areas/inactiveAccountScreens';
import {teamScreens} from './areas/teamScreens';
import {trainerScreens} from './areas/trainerScreens';
import {verificationScreens} from './areas/verificationScreens';
import {videoScreens} from './areas/videoScreens';
import {type ScreenDefinition} from './defineScreen';

/** The first screen that an audience can open is its start screen. The side menu follows this order. */
export const SCREENS: ScreenDefinition[] = [
  ...entryScreens,
  ...inactiveAccountScreens,
  ...trainerScreens,
  ...verificationScreens,
  ...availabilityScreens,
  ...teamScreens,
  ...facilityScreens,
  ...familyScreens,
  ...bookingScreens,
  ...deskScreens,
  ...videoScreens,
  ...accountScreens,
  ...aboutScreens,
];
