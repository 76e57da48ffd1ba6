import {deleteExpiredRankChanges} from '#server/services/SearchService/rankChanges';
import {type JobHandler, scheduleJob} from './JobHandler';

export const searchJobs: JobHandler[] = [scheduleJob('delete_expired_rank_changes', '10 * * * *', deleteExpiredRankChanges)];
