import {bookingJobs} from './bookingJobs';
import {coreJobs} from './coreJobs';
import {teamJobs} from './teamJobs';
import {type JobHandler} from './JobHandler';

export const jobHandlers: JobHandler[] = [
  ...bookingJobs,
  ...coreJobs,
  ...teamJobs,
];
