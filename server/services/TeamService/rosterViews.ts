import {type MemberStatus} from '@repside/contract/teams';
import {and, eq, gt, isNull, or, sql} from 'drizzle-orm';
import {cacheStatement} from '#server/db/queries';
import {users} from '#server/db/schema/accounts';
import {teamMembers, teamStaff, teamStaffInvitations} from '#server/db/schema/teams';
import {getAge} from '#server/rules/accountStatus';
import {isOverAge} from '#server/rules/teams/playerMatching';
import {type ServerContext} from '#server/ServerContext';
import {type Viewer} from '#server/services/AuthService/sessions';
import {buildImageUrl} from '#server/services/PhotoService/images';
import {buildVisibleUserCondition} from '#server/services/UserService/userVisibility';
import {requireTeamRole, type TeamAccess} from './teamAccess';

export interface RosterPlayer {
  id: string;
  name: string;
  avatarUrl: string | null;
  status: MemberStatus;
  jerseyNumber: string;
  position: string;
  /** Null for viewers who are not staff, and when unknown. */
  age: number | null;
  isOverAge: boolean;
}

interface Roster {
  players: RosterPlayer[];
  staff: {id: string; name: string; avatarUrl: string | null; isHead: boolean}[];
  staffInvitations: {id: string; email: string}[];
}

const PLAYER_NAME = sql<string>`coalesce(${users.name}, ${teamMembers.invitedName})`;
export const PLAYER_BIRTH_DATE = sql<string | null>`coalesce(${users.birthDate}, ${teamMembers.invitedBirthDate})::text`;

const getPlayersStatement = cacheStatement((db) => {
  const {id, status, jerseyNumber, position} = teamMembers;
  return db.select({id, status, jerseyNumber, position, name: PLAYER_NAME, birthDate: PLAYER_BIRTH_DATE, avatarImageId: users.avatarImageId})
    .from(teamMembers)
    .leftJoin(users, eq(users.id, teamMembers.userId))
    .where(and(eq(teamMembers.teamId, sql.placeholder('teamId')), or(isNull(teamMembers.userId), buildVisibleUserCondition(sql.placeholder('now')))))
    .orderBy(PLAYER_NAME, id)
    .prepare('list_team_players');
});

const getStaffStatement = cacheStatement((db) => db.select({id: users.id, name: users.name, avatarImageId: users.avatarImageId}).from(teamStaff)
  .innerJoin(users, eq(users.id, teamStaff.userId))
  .where(and(eq(teamStaff.teamId, sql.placeholder('teamId')), isNull(users.deletedAt)))
  .orderBy(teamStaff.joinedAt, users.name)
  .prepare('list_team_staff'));

/** Staff see every member; others see accepted players only, without ages. */
export async function listRosterPlayers({db, clock}: ServerContext, team: TeamAccess): Promise<RosterPlayer[]> {
  const now = clock.now();
  const rows = await getPlayersStatement(db).execute({teamId: team.id, now});
  return rows.filter(({status}) => team.isStaff || status === 'accepted').map(({birthDate, avatarImageId, ...player}) => {
    const age = team.isStaff && birthDate ? getAge({birthDate, timeZone: team.timeZone}, now) : null;
    return {...player, avatarUrl: buildImageUrl(avatarImageId), age, isOverAge: age !== null && isOverAge(age, team.ageGroup)};
  });
}

export async function getRoster(context: ServerContext, viewer: Viewer, teamId: string): Promise<Roster> {
  const {db, clock} = context;
  const team = await requireTeamRole(context, viewer, teamId, 'member');
  const {teamId: invitationTeamId, status, expiresAt} = teamStaffInvitations;
  const [players, staff, staffInvitations] = await Promise.all([
    listRosterPlayers(context, team),
    getStaffStatement(db).execute({teamId}),
    team.isStaff ? db.select().from(teamStaffInvitations).where(and(eq(invitationTeamId, teamId), eq(status, 'pending'), gt(expiresAt, clock.now()))) : [],
  ]);
  return {players, staffInvitations, staff: staff.map((user) => ({...user, avatarUrl: buildImageUrl(user.avatarImageId), isHead: user.id === team.coachId}))};
}
