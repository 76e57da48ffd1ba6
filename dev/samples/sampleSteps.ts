import {seedAvailability} from './steps/seedAvailability';
import {seedBookingHistory} from './steps/seedBookingHistory';
import {type SampleWorld} from './SampleWorld';

/** Run in this order. */
export const sampleSteps: ((world: SampleWorld) => Promise<void>)[] = [
  seedAvailability,
  seedBookingHistory,
];
