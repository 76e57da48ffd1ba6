import {eraseExpiredInvitations} from '#server/services/TeamService/invitationExpiry';
import {type JobHandler, scheduleJob} from './JobHandler';

export const teamJobs: JobHandler[] = [
  scheduleJob('erase_expired_team_invitations', '20 * * * *', eraseExpiredInvitations),
];
