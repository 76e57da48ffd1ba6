import {and, eq, sql} from 'drizzle-orm';
import {compact} from 'es-toolkit';
import {teamMembers, teamStaff} from '#server/db/schema/teams';
import {type ServerContext} from '#server/ServerContext';
import {type Notice, sendNotice} from '#server/services/NoticeService/sendNotice';
import {publishChange} from '#server/services/RealtimeService/publishEvents';

type TeamNotice = Omit<Notice, 'userIds' | 'category'>;

export const buildTeamPath = (teamId: string, section?: 'roster' | 'events' | 'news'): string => `/teams/${teamId}${section ? `?section=${section}` : ''}`;

export const notifyUsers = (transaction: ServerContext, userIds: (string | null)[], notice: TeamNotice): Promise<void> =>
  sendNotice(transaction, {...notice, category: 'teams', userIds: compact(userIds)});

async function listStaffIds({db}: ServerContext, teamId: string): Promise<string[]> {
  const rows = await db.select().from(teamStaff).where(eq(teamStaff.teamId, teamId));
  return rows.map(({userId}) => userId);
}

/** Notifies the team's coaches, except `actorId`. */
export async function notifyStaff(transaction: ServerContext, teamId: string, actorId: string | null, notice: TeamNotice): Promise<void> {
  await notifyUsers(transaction, (await listStaffIds(transaction, teamId)).filter((id) => id !== actorId), notice);
}

/** Notifies accepted players, their guardians and the coaches other than `actorId`. */
export async function notifyTeam(transaction: ServerContext, teamId: string, actorId: string, notice: TeamNotice): Promise<void> {
  const players = await transaction.db.select().from(teamMembers).where(and(eq(teamMembers.teamId, teamId), eq(teamMembers.status, 'accepted')));
  const userIds = [...players.map(({userId}) => userId), ...await listStaffIds(transaction, teamId)];
  await notifyUsers(transaction, userIds.filter((id) => id !== actorId), notice);
}

/** Makes the open apps of the team's coaches, players and guardians refetch, without a notice. */
export async function publishTeamChange(transaction: ServerContext, teamId: string): Promise<void> {
  const {rows} = await transaction.db.execute<{id: string}>(sql`
    select user_id as id from team_staff where team_id = ${teamId}
    union select user_id from team_members where team_id = ${teamId} and user_id is not null
    union select guardian_id from guardianships join team_members on user_id = child_id where team_id = ${teamId}`);
  await publishChange(transaction, rows.map(({id}) => id));
}
