import {seedBookingHistory} from './steps/seedBookingHistory';
import {type SampleWorld} from './SampleWorld';

/** Run in this order. */
export const sampleSteps: ((world: SampleWorld) => Promise<void>)[] = [
  seedBookingHistory,
];
