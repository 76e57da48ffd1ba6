import {eq, inArray} from 'drizzle-orm';
import {z} from 'zod';
import {teamAnnouncementReads, teamEventResponses, type TeamRow, teams} from '#server/db/schema/teams';
import {runTransaction, type ServerContext} from '#server/ServerContext';
import {defineJobType, enqueueJob} from '#server/services/JobService/jobQueue';
import {lockTeam} from './teamAccess';

// A member's history is their answers, attendance and announcement reads. No foreign key deletes it with an accepted member's row.

export const deleteRemovedHistoryJob = defineJobType('delete_removed_member_history', z.object({teamId: z.uuid()}));

/** The teams of `memberIds` must be locked. */
export async function deleteMemberHistory({db}: ServerContext, memberIds: string[]): Promise<void> {
  if (memberIds.length === 0) return;
  await db.delete(teamEventResponses).where(inArray(teamEventResponses.memberId, memberIds));
  await db.delete(teamAnnouncementReads).where(inArray(teamAnnouncementReads.memberId, memberIds));
}

/** Leaves the deletion to a job, so the cost here is independent of the history's length. `team` must be locked. */
export async function scheduleHistoryDeletion(transaction: ServerContext, team: TeamRow, memberId: string): Promise<void> {
  await transaction.db.update(teams).set({removedMemberIds: [...team.removedMemberIds, memberId]}).where(eq(teams.id, team.id));
  await enqueueJob(transaction, deleteRemovedHistoryJob, {teamId: team.id});
}

export const deleteRemovedHistory = (context: ServerContext, {teamId}: {teamId: string}): Promise<void> => runTransaction(context, async (transaction) => {
  const {removedMemberIds} = await lockTeam(transaction, teamId);
  await deleteMemberHistory(transaction, removedMemberIds);
  await transaction.db.update(teams).set({removedMemberIds: []}).where(eq(teams.id, teamId));
});
