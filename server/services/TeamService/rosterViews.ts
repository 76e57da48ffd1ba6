import {and, eq, gt, isNull, sql} from 'drizzle-orm';
import {cacheStatement} from '#server/db/queries';
import {users} from '#server/db/schema/accounts';
import {teamMembers, teamStaff, teamStaffInvitations} from '#server/db/schema/teams';
import {getAge} from '#server/rules/accountStatus';
import {type Page} from '#server/rules/paging';
import {isOverAge} from '#server/rules/teams/playerMatching';
import {type ServerContext} from '#server/ServerContext';
import {type Viewer} from '#server/services/AuthService/sessions';
import {buildImageUrl} from '#server/services/PhotoService/images';
import {buildPlayerPage, IS_PLAYER_AFTER_CURSOR, type Player, PLAYER_COLUMNS, PLAYER_PAGE_ORDER} from './playerPages';
import {requireTeamRole, type TeamAccess} from './teamAccess';

interface PlayerAge {
  /** Null for viewers who are not staff, and when unknown. */
  age: number | null;
  isOverAge: boolean;
}

export type RosterPlayer = Player & PlayerAge & {position: string};

interface RosterQuery {
  /** Part of a name, in any case and with or without accents. */
  text: string;
  cursor?: [memberId: string];
}

interface StaffList {
  coaches: {id: string; name: string; avatarUrl: string | null; isHead: boolean}[];
  invitations: {id: string; email: string}[];
}

export const ROSTER_COLUMNS = {
  ...PLAYER_COLUMNS,
  position: teamMembers.position,
  birthDate: sql<string | null>`coalesce(${users.birthDate}, ${teamMembers.invitedBirthDate})::text`,
};

const getPageStatement = cacheStatement((db) => db.select(ROSTER_COLUMNS).from(teamMembers)
  .leftJoin(users, eq(users.id, teamMembers.userId))
  .where(and(
    IS_PLAYER_AFTER_CURSOR,
    sql`(${sql.placeholder('isStaff')} or ${teamMembers.status} = 'accepted')`,
    sql`strpos(substr(team_members.sort_key, 2), (select fold_name(${sql.placeholder('text')}))) <> 0`,
  ))
  .orderBy(PLAYER_PAGE_ORDER)
  .prepare('list_team_players'));

const getCoachesStatement = cacheStatement((db) => db.select({id: users.id, name: users.name, avatarImageId: users.avatarImageId}).from(teamStaff)
  .innerJoin(users, eq(users.id, teamStaff.userId))
  .where(and(eq(teamStaff.teamId, sql.placeholder('teamId')), isNull(users.deletedAt)))
  .orderBy(teamStaff.joinedAt, users.name)
  .prepare('list_team_staff'));

const getInvitationsStatement = cacheStatement((db) => {
  const {id, email, teamId, status, expiresAt} = teamStaffInvitations;
  return db.select({id, email}).from(teamStaffInvitations)
    .where(and(eq(teamId, sql.placeholder('teamId')), eq(status, 'pending'), gt(expiresAt, sql`${sql.placeholder('now')}`)))
    .orderBy(email)
    .prepare('list_team_staff_invitations');
});

export function getPlayerAge(birthDate: string | null, team: TeamAccess, now: Date): PlayerAge {
  const age = team.isStaff && birthDate ? getAge({birthDate, timeZone: team.timeZone}, now) : null;
  return {age, isOverAge: age !== null && isOverAge(age, team.ageGroup)};
}

/** Staff see every member; others see accepted players only, without ages. */
export async function listRosterPage(context: ServerContext, viewer: Viewer, teamId: string, {text, cursor}: RosterQuery): Promise<Page<RosterPlayer>> {
  const now = context.clock.now();
  const team = await requireTeamRole(context, viewer, teamId, 'member');
  const rows = await getPageStatement(context.db).execute({teamId, now, text, isStaff: team.isStaff, afterId: cursor?.[0] ?? null});
  return buildPlayerPage(rows.map((row) => ({...row, ...getPlayerAge(row.birthDate, team, now)})));
}

export async function getStaffList(context: ServerContext, viewer: Viewer, teamId: string): Promise<StaffList> {
  const {db, clock} = context;
  const team = await requireTeamRole(context, viewer, teamId, 'member');
  const [coaches, invitations] = await Promise.all([
    getCoachesStatement(db).execute({teamId}),
    team.isStaff ? getInvitationsStatement(db).execute({teamId, now: clock.now()}) : [],
  ]);
  return {invitations, coaches: coaches.map((user) => ({...user, avatarUrl: buildImageUrl(user.avatarImageId), isHead: user.id === team.coachId}))};
}
