import {type JoinTeamInput} from '@repside/contract/inputs/teams';
import {and, eq, isNull, sql} from 'drizzle-orm';
import {users} from '#server/db/schema/accounts';
import {teamMembers, type TeamRow, teams} from '#server/db/schema/teams';
import {createFieldError} from '#server/RequestError';
import {findMatchingInvitation} from '#server/rules/teams/playerMatching';
import {runTransaction, type ServerContext} from '#server/ServerContext';
import {type Viewer} from '#server/services/AuthService/sessions';
import {buildImageUrl} from '#server/services/PhotoService/images';
import {consumeRateLimit, type RateLimit} from '#server/services/RateLimitService/rateLimits';
import {listHouseholdAthletes, requireHouseholdAthlete} from '#server/services/UserService/household';
import {assertRosterCapacity, listUnclaimedMembers} from './playerInvitations';
import {lockTeam} from './teamAccess';
import {buildTeamPath, notifyStaff, notifyUsers, publishTeamChange} from './teamNotices';

const USER_CODE_LIMIT: RateLimit = {name: 'team-code-user', maxCount: 20, windowMinutes: 60};
// Allows a whole club to join from one gym's network.
const ADDRESS_CODE_LIMIT: RateLimit = {name: 'team-code-address', maxCount: 300, windowMinutes: 60};

type InvitingTeam = TeamRow & {coachName: string; logoUrl: string | null};

export async function getTeamByCode(context: ServerContext, viewer: Viewer, code: string, ipAddress: string): Promise<InvitingTeam> {
  await consumeRateLimit(context, USER_CODE_LIMIT, viewer.id);
  await consumeRateLimit(context, ADDRESS_CODE_LIMIT, ipAddress);
  const [row] = await context.db.select({team: teams, coachName: users.name}).from(teams)
    .innerJoin(users, eq(users.id, teams.coachId))
    .where(and(eq(teams.inviteCode, code), isNull(teams.archivedAt)));
  if (!row) throw createFieldError('code', 'No team has that code. Ask the coach for the current one.');
  return {...row.team, coachName: row.coachName, logoUrl: buildImageUrl(row.team.logoImageId)};
}

async function listFamilyEmails({db}: ServerContext, athleteId: string): Promise<string[]> {
  const {rows} = await db.execute<{email: string}>(sql`
    select identities.email from users join identities on identities.id = users.auth_id
    where users.id in (select guardian_id from guardianships where child_id = ${athleteId} union all select ${athleteId}::uuid)`);
  return rows.map(({email}) => email);
}

/** Adds the athlete as a waiting joiner, or as an accepted player when the coach invited them. Joining twice changes nothing. */
export async function joinTeam(context: ServerContext, viewer: Viewer, input: JoinTeamInput, ipAddress: string): Promise<{teamId: string}> {
  const athlete = await requireHouseholdAthlete(context, viewer, input.athleteId);
  const siblings = (await listHouseholdAthletes(context, viewer)).filter(({id}) => id !== athlete.id);
  const familyEmails = await listFamilyEmails(context, athlete.id);
  const team = await getTeamByCode(context, viewer, input.code, ipAddress);

  await runTransaction(context, async (transaction) => {
    const {db, clock} = transaction;
    await lockTeam(transaction, team.id);
    if (await db.$count(teamMembers, and(eq(teamMembers.teamId, team.id), eq(teamMembers.userId, athlete.id))) > 0) return;

    const invitations = (await listUnclaimedMembers(transaction, team.id)).filter(({invitedEmail}) => invitedEmail && familyEmails.includes(invitedEmail));
    const invitation = findMatchingInvitation(invitations, athlete, siblings);
    const values = {userId: athlete.id, joinedAt: clock.now()};
    if (invitation) {
      await db.update(teamMembers).set({...values, status: 'accepted', expiresAt: null, invitedBirthDate: null}).where(eq(teamMembers.id, invitation.id));
    } else {
      await assertRosterCapacity(transaction, team.id, 1);
      await db.insert(teamMembers).values({...values, teamId: team.id, status: 'waiting'});
    }

    const notice = {type: 'team_joined', refId: athlete.id, title: `${athlete.name} ${invitation ? 'joined' : 'asked to join'} ${team.name}`};
    const staffText = invitation ? 'They took the place you saved for them.' : 'Accept them to share the schedule and the roster.';
    const familyText = invitation ? 'The schedule, roster and news are ready.' : 'You’ll see the schedule once a coach accepts.';
    await notifyStaff(transaction, team.id, viewer.id, {...notice, text: staffText, path: buildTeamPath(team.id, 'roster')});
    await notifyUsers(transaction, [athlete.id], {...notice, text: familyText, path: buildTeamPath(team.id)});
    await publishTeamChange(transaction, team.id);
  });
  return {teamId: team.id};
}
