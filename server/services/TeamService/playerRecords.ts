import {and, eq, type SQL, sql} from 'drizzle-orm';
import {cacheStatement} from '#server/db/queries';
import {identities, users} from '#server/db/schema/accounts';
import {teamMembers} from '#server/db/schema/teams';
import {requireRecord} from '#server/RequestError';
import {isMinor} from '#server/rules/accountStatus';
import {type ServerContext} from '#server/ServerContext';
import {type Viewer} from '#server/services/AuthService/sessions';
import {addAvatarUrl, IS_VISIBLE_PLAYER, type Player, PLAYER_ORDER} from './playerPages';
import {getPlayerAge, ROSTER_COLUMNS, type RosterPlayer} from './rosterViews';
import {requireTeamRole} from './teamAccess';

interface Contact {
  name: string;
  email: string;
}

/** A roster entry with the fields that only staff see. */
export interface PlayerRecord extends Player {
  teamId: string;
  position: string;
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

type RecordLoader = (context: ServerContext, id: string) => Promise<PlayerRecord[]>;

/** `condition` takes the placeholder `id`. A minor's own address is never listed, so that no coach gains a private channel to them. */
function createRecordLoader(statementName: string, condition: SQL): RecordLoader {
  const {teamId, contactPhone, invitedEmail, expiresAt} = teamMembers;
  const getStatement = cacheStatement((db) => db.select({
    ...ROSTER_COLUMNS,
    teamId,
    contactPhone,
    invitedEmail,
    expiresAt,
    user: {birthDate: users.birthDate, timeZone: users.timeZone},
    email: identities.email,
    guardians: GUARDIAN_CONTACTS,
    presentCount: countAttendance(true),
    absentCount: countAttendance(false),
  }).from(teamMembers)
    .leftJoin(users, eq(users.id, teamMembers.userId))
    .leftJoin(identities, eq(identities.id, users.authId))
    .where(and(condition, IS_VISIBLE_PLAYER))
    .orderBy(PLAYER_ORDER)
    .prepare(statementName));

  return async ({db, clock}, id) => {
    const now = clock.now();
    const rows = await getStatement(db).execute({id, now});
    return rows.map(({user, email, guardians, ...record}) => {
      const contacts = [...guardians];
      if (user && email && !isMinor(user, now)) contacts.push({name: record.name, email});
      if (!user && record.invitedEmail) contacts.push({name: 'Invited guardian', email: record.invitedEmail});
      return {...addAvatarUrl(record), contacts};
    });
  };
}

const loadMemberRecords = createRecordLoader('get_player_record', eq(teamMembers.id, sql.placeholder('id')));

/** Takes a team's id, and does not check access. */
export const listTeamPlayerRecords = createRecordLoader('list_player_records', eq(teamMembers.teamId, sql.placeholder('id')));

export async function getPlayerRecord(context: ServerContext, viewer: Viewer, memberId: string): Promise<PlayerRecord & RosterPlayer> {
  const record = requireRecord((await loadMemberRecords(context, memberId))[0], 'player');
  const team = await requireTeamRole(context, viewer, record.teamId, 'assistant');
  return {...record, ...getPlayerAge(record.birthDate, team, context.clock.now())};
}
