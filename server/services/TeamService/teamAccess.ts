import {isStaffRole, type TeamRole} from '@repside/contract/teams';
import {eq, getTableColumns, sql} from 'drizzle-orm';
import {cacheStatement} from '#server/db/queries';
import {type TeamRow, teams} from '#server/db/schema/teams';
import {RequestError, requireRecord} from '#server/RequestError';
import {runTransaction, type ServerContext} from '#server/ServerContext';
import {buildVisibleUserCondition} from '#server/services/UserService/userVisibility';
import {buildLoneMinorCondition} from './loneMinors';

/** The viewer, or a child of theirs, on a team. */
interface HouseholdPlayer {
  memberId: string;
  athleteId: string;
  name: string;
  birthDate: string;
  timeZone: string;
  isAccepted: boolean;
  isLoneMinor: boolean;
}

type TeamAccessRow = TeamRow & {isStaff: boolean; householdPlayers: HouseholdPlayer[]};

/** A team with the viewer's relation to it. */
export type TeamAccess = TeamAccessRow & {role: TeamRole};

type ViewerId = {id: string};

const VIEWER_ID = sql`${sql.placeholder('viewerId')}::uuid`;

/** The ids of the `viewerId` placeholder and of their children. */
export const HOUSEHOLD_IDS = sql`array(select child_id from guardianships where guardian_id = ${VIEWER_ID} union all select ${VIEWER_ID})`;

// Each person is looked up by key; `user_id = any(…)` could scan the whole roster.
const HOUSEHOLD_MEMBER_IDS = sql`array(
  select (select id from team_members where user_id = household_id and team_id = teams.id) from unnest(${HOUSEHOLD_IDS}) household_id)`;

/** Needs the placeholders `viewerId` and `now`. */
export const TEAM_ACCESS_COLUMNS = {
  ...getTableColumns(teams),
  isStaff: sql<boolean>`exists (select from team_staff where team_id = teams.id and user_id = ${VIEWER_ID})`,
  householdPlayers: sql<HouseholdPlayer[]>`(
    select coalesce(json_agg(json_build_object(
      'memberId', member.id, 'athleteId', users.id, 'name', users.name, 'birthDate', users.birth_date, 'timeZone', users.time_zone,
      'isAccepted', member.status = 'accepted', 'isLoneMinor', ${buildLoneMinorCondition(sql.placeholder('now'))}) order by users.name), '[]')
    from team_members member join users on users.id = member.user_id
    where member.id = any(${HOUSEHOLD_MEMBER_IDS}) and ${buildVisibleUserCondition(sql.placeholder('now'))})`,
};

export const IS_VIEWER_TEAM = sql`teams.id = any(array(
  select team_id from team_staff where user_id = ${VIEWER_ID} union all select team_id from team_members where user_id = any(${HOUSEHOLD_IDS})))`;

const getTeamStatement = cacheStatement((db) =>
  db.select(TEAM_ACCESS_COLUMNS).from(teams).where(eq(teams.id, sql.placeholder('teamId'))).prepare('get_team_access'));

const getTeamListStatement = cacheStatement((db) => db.select(TEAM_ACCESS_COLUMNS).from(teams).where(IS_VIEWER_TEAM).prepare('list_team_access'));

/** The players of the viewer's household through whom the viewer may read the team. */
export const listAcceptedPlayers = (team: TeamAccessRow): HouseholdPlayer[] =>
  team.householdPlayers.filter((player) => player.isAccepted && !player.isLoneMinor);

function findTeamRole(row: TeamAccessRow, viewer: ViewerId): TeamRole | undefined {
  if (row.isStaff) return row.coachId === viewer.id ? 'head' : 'assistant';
  if (listAcceptedPlayers(row).length > 0) return 'member';
  return row.householdPlayers.length > 0 ? 'waiting' : undefined;
}

/** Adds the viewer's role to each row, and drops the teams in which they have none. */
export const assignTeamRoles = <Row extends TeamAccessRow>(rows: Row[], viewer: ViewerId): (Row & {role: TeamRole})[] => rows.flatMap((row) => {
  const role = findTeamRole(row, viewer);
  return role ? [{...row, role}] : [];
});

/** The teams, not archived, whose schedule `viewer` may read. */
export async function listActiveTeams({db, clock}: ServerContext, viewer: ViewerId): Promise<TeamAccess[]> {
  const rows = await getTeamListStatement(db).execute({viewerId: viewer.id, now: clock.now()});
  return assignTeamRoles(rows, viewer).filter((team) => team.role !== 'waiting' && !team.archivedAt);
}

/** Throws `not_found` for a stranger and, unless `minimumRole` is `waiting`, for a waiting joiner; `forbidden` for a member below `minimumRole`. */
export async function requireTeamRole({db, clock}: ServerContext, viewer: ViewerId, teamId: string, minimumRole: TeamRole): Promise<TeamAccess> {
  const rows = await getTeamStatement(db).execute({teamId, viewerId: viewer.id, now: clock.now()});
  const team = requireRecord(assignTeamRoles(rows, viewer).find(({role}) => role !== 'waiting' || minimumRole === 'waiting'), 'team');
  if (minimumRole === 'head' && team.role !== 'head') throw new RequestError('forbidden', 'Only the head coach can do that');
  if (minimumRole === 'assistant' && !isStaffRole(team.role)) throw new RequestError('forbidden', 'Only the team’s coaches can do that');
  return team;
}

export function assertTeamActive(team: TeamRow): void {
  if (team.archivedAt) throw new RequestError('conflict', 'This team is archived, so it can’t be changed');
}

/** Serialises changes to a team until the transaction ends. */
export async function lockTeam({db}: ServerContext, teamId: string): Promise<TeamRow> {
  const [team] = await db.select().from(teams).where(eq(teams.id, teamId)).for('no key update');
  return requireRecord(team, 'team');
}

interface TeamTransactionOptions {
  viewer: ViewerId;
  teamId: string;
  /** Defaults to `assistant`. */
  minimumRole?: TeamRole;
  allowArchived?: boolean;
}

/** Calls `work` in a transaction that has locked the team and checked the viewer's role. */
export function runTeamTransaction<T>(
  context: ServerContext,
  {viewer, teamId, minimumRole = 'assistant', allowArchived = false}: TeamTransactionOptions,
  work: (transaction: ServerContext, team: TeamAccess) => Promise<T>,
): Promise<T> {
  return runTransaction(context, async (transaction) => {
    await lockTeam(transaction, teamId);
    const team = await requireTeamRole(transaction, viewer, teamId, minimumRole);
    if (!allowArchived) assertTeamActive(team);
    return work(transaction, team);
  });
}
