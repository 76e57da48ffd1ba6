import {seedAvailability} from './steps/seedAvailability';
import {seedBookingActivity} from './steps/seedBookingActivity';
import {seedBookingHistory} from './steps/seedBookingHistory';
import {seedBookingsAtFacilities} from './steps/seedBookingsAtFacilities';
import {seedFamilies} from './steps/seedFamilies';
import {seedFavourites} from './steps/seedFavourites';
import {seedPayouts} from './steps/seedPayouts';
import {seedReviews} from './steps/seedReviews';
import {seedTeams} from './steps/seedTeams';
import {seedVerification} from './steps/seedVerification';
import {seedVideos} from './steps/seedVideos';
import {type SampleWorld} from './SampleWorld';

/** Run in this order. */
export const sampleSteps: ((world: SampleWorld) => Promise<void>)[] = [
  seedFamilies,
  seedAvailability,
  seedBookingHistory,
  seedBookingActivity,
  seedBookingsAtFacilities,
  seedPayouts,
  seedReviews,
  seedFavourites,
  seedTeams,
  seedVerification,
  seedVideos,
];
