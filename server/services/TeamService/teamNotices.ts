import {and, eq, sql} from 'drizzle-orm';
import {compact, difference, sortBy, without} from 'es-toolkit';
import {z} from 'zod';
import {pendingTeamNotices, teamMembers, teamStaff} from '#server/db/schema/teams';
import {runTransaction, type ServerContext} from '#server/ServerContext';
import {defineJobType, enqueueJob} from '#server/services/JobService/jobQueue';
import {type Notice, sendNotice, sendNotices} from '#server/services/NoticeService/sendNotice';
import {publishChange} from '#server/services/RealtimeService/publishEvents';
import {listLoneMinors} from './loneMinors';
import {lockTeam} from './teamAccess';

type TeamNotice = Omit<Notice, 'userIds' | 'category'>;

export const deliverTeamNoticesJob = defineJobType('deliver_team_notices', z.object({teamId: z.uuid()}));
export const publishTeamChangeJob = defineJobType('publish_team_change', z.object({teamId: z.uuid()}));

export const buildTeamPath = (teamId: string, section?: 'roster' | 'events' | 'news'): string => `/teams/${teamId}${section ? `?section=${section}` : ''}`;

/** Every notice from a team to anyone but its staff goes through this function, which omits lone minors. */
export async function sendTeamNotices(transaction: ServerContext, teamId: string, notices: Omit<Notice, 'category'>[]): Promise<void> {
  const isAddressee = sql`users.id = any(${sql.param(notices.flatMap(({userIds}) => userIds))})`;
  const loneMinorIds = (await listLoneMinors(transaction, teamId, isAddressee)).map(({id}) => id);
  await sendNotices(transaction, notices.map((notice) => ({...notice, category: 'teams', userIds: difference(notice.userIds, loneMinorIds)})));
}

/** Notifies `userId` and their guardians. */
export const notifyUser = (transaction: ServerContext, teamId: string, userId: string, notice: TeamNotice): Promise<void> =>
  sendTeamNotices(transaction, teamId, [{...notice, userIds: [userId]}]);

async function listStaffIds({db}: ServerContext, teamId: string): Promise<string[]> {
  const rows = await db.select().from(teamStaff).where(eq(teamStaff.teamId, teamId));
  return rows.map(({userId}) => userId);
}

/** Notifies the team's coaches, except `actorId`. */
export async function notifyStaff(transaction: ServerContext, teamId: string, actorId: string | null, notice: TeamNotice): Promise<void> {
  await sendNotice(transaction, {...notice, category: 'teams', userIds: (await listStaffIds(transaction, teamId)).filter((id) => id !== actorId)});
}

async function listPlayerIds({db}: ServerContext, teamId: string): Promise<string[]> {
  const rows = await db.select({userId: teamMembers.userId}).from(teamMembers).where(and(eq(teamMembers.teamId, teamId), eq(teamMembers.status, 'accepted')));
  return compact(rows.map(({userId}) => userId));
}

/** Notifies accepted players, their guardians and the coaches other than `actorId`. A job does it, so the cost here is independent of the roster's size. */
export async function notifyTeam(transaction: ServerContext, teamId: string, actorId: string, notice: TeamNotice): Promise<void> {
  await transaction.db.insert(pendingTeamNotices).values({...notice, teamId, actorId});
  await enqueueJob(transaction, deliverTeamNoticesJob, {teamId}, {isUrgent: true});
}

/** Deletes the undelivered notices of `type` about `refId`, in every team unless `teamId` is given. */
export async function deletePendingNotices({db}: ServerContext, {type, refId, teamId}: {type: string; refId: string; teamId?: string}): Promise<void> {
  const isInTeam = teamId ? eq(pendingTeamNotices.teamId, teamId) : undefined;
  await db.delete(pendingTeamNotices).where(and(eq(pendingTeamNotices.type, type), eq(pendingTeamNotices.refId, refId), isInTeam));
}

/**
 * Sends the team's pending notices, oldest first, to those who are on the team now. The transaction that sends a notice also deletes it,
 * so a repeated job sends nothing twice. The team's lock orders concurrent jobs, and excludes a concurrent removal.
 */
export const deliverTeamNotices = (context: ServerContext, {teamId}: {teamId: string}): Promise<void> => runTransaction(context, async (transaction) => {
  await lockTeam(transaction, teamId);
  const rows = await transaction.db.delete(pendingTeamNotices).where(eq(pendingTeamNotices.teamId, teamId)).returning();
  if (rows.length === 0) return;
  const userIds = [...await listPlayerIds(transaction, teamId), ...await listStaffIds(transaction, teamId)];
  await sendTeamNotices(transaction, teamId, sortBy(rows, ['id']).map((row) => ({...row, userIds: without(userIds, row.actorId)})));
});

/** Makes the open apps of the team's coaches, players and guardians refetch, without a notice. A job does it, outside the team's lock. */
export const publishTeamChange = (transaction: ServerContext, teamId: string): Promise<void> =>
  enqueueJob(transaction, publishTeamChangeJob, {teamId}, {isUrgent: true});

export async function deliverTeamChange(context: ServerContext, {teamId}: {teamId: string}): Promise<void> {
  const {rows} = await context.db.execute<{id: string}>(sql`
    select user_id as id from team_staff where team_id = ${teamId}
    union select user_id from team_members where team_id = ${teamId} and user_id is not null
    union select guardian_id from guardianships join team_members on user_id = child_id where team_id = ${teamId}`);
  await publishChange(context, rows.map(({id}) => id));
}
