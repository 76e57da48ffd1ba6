import {deleteExpiredSessions} from '#server/services/AuthService/sessions';
import {deleteExpiredSignInCodes} from '#server/services/AuthService/signInCodes';
import {unlockStalledJobs} from '#server/services/JobService/jobQueue';
import {sendMail, sendMailJob} from '#server/services/MailService/mailDelivery';
import {deleteExpiredRateLimits} from '#server/services/RateLimitService/rateLimits';
import {handleJob, type JobHandler, scheduleJob} from './JobHandler';

export const coreJobs: JobHandler[] = [
  handleJob(sendMailJob, sendMail),
  scheduleJob('delete_expired_sessions', '10 * * * *', deleteExpiredSessions),
  scheduleJob('delete_expired_sign_in_codes', '10 * * * *', deleteExpiredSignInCodes),
  scheduleJob('delete_expired_rate_limits', '10 * * * *', deleteExpiredRateLimits),
  scheduleJob('unlock_stalled_jobs', '*/5 * * * *', unlockStalledJobs),
];
