import {deliverEventReminders, deliverEventRemindersJob} from '#server/services/TeamEventService/eventReminders';
import {eraseExpiredInvitations} from '#server/services/TeamService/invitationExpiry';
import {deleteRemovedHistory, deleteRemovedHistoryJob} from '#server/services/TeamService/memberHistory';
import {deliverTeamChange, deliverTeamNotices, deliverTeamNoticesJob, publishTeamChangeJob} from '#server/services/TeamService/teamNotices';
import {handleJob, type JobHandler, scheduleJob} from './JobHandler';

export const teamJobs: JobHandler[] = [
  handleJob(deliverTeamNoticesJob, deliverTeamNotices),
  handleJob(deliverEventRemindersJob, deliverEventReminders),
  handleJob(publishTeamChangeJob, deliverTeamChange),
  handleJob(deleteRemovedHistoryJob, deleteRemovedHistory),
  scheduleJob('erase_expired_team_invitations', '20 * * * *', eraseExpiredInvitations),
];
