import {and, eq, isNull, or, type SQL, sql} from 'drizzle-orm';
import {identities, users} from '#server/db/schema/accounts';
import {teamMembers} from '#server/db/schema/teams';
import {requireRecord} from '#server/RequestError';
import {isMinor} from '#server/rules/accountStatus';
import {type ServerContext} from '#server/ServerContext';
import {type Viewer} from '#server/services/AuthService/sessions';
import {buildVisibleUserCondition} from '#server/services/UserService/userVisibility';
import {listRosterPlayers, PLAYER_BIRTH_DATE, type RosterPlayer} from './rosterViews';
import {requireTeamRole} from './teamAccess';

interface Contact {
  name: string;
  email: string;
}

/** The part of a roster entry that only staff see. */
export interface PlayerRecord {
  id: string;
  teamId: string;
  birthDate: string | null;
  contactPhone: string;
  contacts: Contact[];
  expiresAt: Date | null;
  presentCount: number;
  absentCount: number;
}

const GUARDIAN_CONTACTS = sql<Contact[]>`(
  select coalesce(json_agg(json_build_object('name', guardian.name, 'email', identity.email) order by guardianships.created_at, guardian.name), '[]')
  from guardianships join users guardian on guardian.id = guardian_id join identities identity on identity.id = guardian.auth_id
  where child_id = team_members.user_id and guardian.deleted_at is null)`;

const countAttendance = (isPresent: boolean): SQL<number> =>
  sql`(select count(*)::int from team_event_responses where member_id = team_members.id and is_present = ${isPresent})`;

/** A minor's own address is never listed, so that no coach gains a private channel to them. */
export async function listPlayerRecords({db, clock}: ServerContext, condition: SQL): Promise<PlayerRecord[]> {
  const rows = await db.select({
    member: teamMembers,
    user: {name: users.name, birthDate: users.birthDate, timeZone: users.timeZone},
    email: identities.email,
    birthDate: PLAYER_BIRTH_DATE,
    guardians: GUARDIAN_CONTACTS,
    presentCount: countAttendance(true),
    absentCount: countAttendance(false),
  }).from(teamMembers)
    .leftJoin(users, eq(users.id, teamMembers.userId))
    .leftJoin(identities, eq(identities.id, users.authId))
    .where(and(condition, or(isNull(teamMembers.userId), buildVisibleUserCondition(clock.now()))));

  return rows.map(({member, user, email, guardians, ...record}) => {
    const contacts = [...guardians];
    if (user && email && !isMinor(user, clock.now())) contacts.push({name: user.name, email});
    if (!user && member.invitedEmail) contacts.push({name: 'Invited guardian', email: member.invitedEmail});
    return {...member, ...record, contacts};
  });
}

export async function getPlayerRecord(context: ServerContext, viewer: Viewer, memberId: string): Promise<PlayerRecord & RosterPlayer> {
  const record = requireRecord((await listPlayerRecords(context, eq(teamMembers.id, memberId)))[0], 'player');
  const players = await listRosterPlayers(context, await requireTeamRole(context, viewer, record.teamId, 'assistant'));
  return {...record, ...requireRecord(players.find(({id}) => id === memberId), 'player')};
}
