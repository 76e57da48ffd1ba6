import {enforceRetention} from '#server/services/AccountService/enforceRetention';
import {eraseAccount, eraseAccountJob} from '#server/services/AccountService/eraseAccount';
import {processBirthdays} from '#server/services/FamilyService/birthdays';
import {completeLink, completeLinkJob} from '#server/services/FamilyService/completeLink';
import {sendLinkMail, sendLinkMailJob} from '#server/services/FamilyService/linkMail';
import {announceLaunches} from '#server/services/UserService/waitlist';
import {handleJob, type JobHandler, scheduleJob} from './JobHandler';

export const accountJobs: JobHandler[] = [
  handleJob(sendLinkMailJob, sendLinkMail),
  handleJob(completeLinkJob, completeLink),
  handleJob(eraseAccountJob, eraseAccount),
  scheduleJob('process_birthdays', '0 * * * *', processBirthdays),
  scheduleJob('enforce_retention', '20 * * * *', enforceRetention),
  scheduleJob('announce_launches', '*/10 * * * *', announceLaunches),
];
