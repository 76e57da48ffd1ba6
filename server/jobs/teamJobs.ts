import {eraseExpiredInvitations} from '#server/services/TeamService/invitationExpiry';
import {deliverTeamChange, publishTeamChangeJob} from '#server/services/TeamService/teamNotices';
import {handleJob, type JobHandler, scheduleJob} from './JobHandler';

export const teamJobs: JobHandler[] = [
  handleJob(publishTeamChangeJob, deliverTeamChange),
  scheduleJob('erase_expired_team_invitations', '20 * * * *', eraseExpiredInvitations),
];
