import {bookingJobs} from './bookingJobs';
import {coreJobs} from './coreJobs';
import {type JobHandler} from './JobHandler';

export const jobHandlers: JobHandler[] = [
  ...bookingJobs,
  ...coreJobs,
];
