import {accountJobs} from './accountJobs';
import {bookingJobs} from './bookingJobs';
import {coreJobs} from './coreJobs';
import {searchJobs} from './searchJobs';
import {teamJobs} from './teamJobs';
import {verificationJobs} from './verificationJobs';
import {videoJobs} from './videoJobs';
import {type JobHandler} from './JobHandler';

export const jobHandlers: JobHandler[] = [
  ...accountJobs,
  ...bookingJobs,
  ...coreJobs,
  ...searchJobs,
  ...teamJobs,
  ...verificationJobs,
  ...videoJobs,
];
