import {type JoinTeamInput} from '@repside/contract/inputs/teams';
import {and, eq, isNull, sql} from 'drizzle-orm';
import {cacheStatement} from '#server/db/queries';
import {users} from '#server/db/schema/accounts';
import {teamMembers, type TeamRow, teams} from '#server/db/schema/teams';
import {createFieldError} from '#server/RequestError';
import {findMatchingInvitation, type PlayerIdentity} from '#server/rules/teams/playerMatching';
import {runTransaction, type ServerContext} from '#server/ServerContext';
import {type Viewer} from '#server/services/AuthService/sessions';
import {listChildren, listGuardians} from '#server/services/FamilyService/familyMembers';
import {buildImageUrl} from '#server/services/PhotoService/images';
import {consumeRateLimit, type RateLimit} from '#server/services/RateLimitService/rateLimits';
import {requireHouseholdAthlete} from '#server/services/UserService/household';
import {assertRosterCapacity, listUnclaimedMembers} from './playerInvitations';
import {assertTeamActive, lockTeam} from './teamAccess';
import {buildTeamPath, notifyStaff, notifyUser, publishTeamChange} from './teamNotices';

const USER_CODE_LIMIT: RateLimit = {name: 'team-code-user', maxCount: 20, windowMinutes: 60};
// Allows a whole club to join from one gym's network.
const ADDRESS_CODE_LIMIT: RateLimit = {name: 'team-code-address', maxCount: 300, windowMinutes: 60};

type InvitingTeam = TeamRow & {coachName: string; logoUrl: string | null};

const getTeamStatement = cacheStatement((db) => db.select({team: teams, coachName: users.name}).from(teams)
  .innerJoin(users, eq(users.id, teams.coachId))
  .where(and(eq(teams.inviteCode, sql.placeholder('code')), isNull(teams.archivedAt)))
  .prepare('get_team_by_code'));

export async function getTeamByCode(context: ServerContext, viewer: Viewer, code: string, ipAddress: string): Promise<InvitingTeam> {
  await consumeRateLimit(context, USER_CODE_LIMIT, viewer.id);
  await consumeRateLimit(context, ADDRESS_CODE_LIMIT, ipAddress);
  const [row] = await getTeamStatement(context.db).execute({code});
  if (!row) throw createFieldError('code', 'No team has that code. Ask the coach for the current one.');
  return {...row.team, coachName: row.coachName, logoUrl: buildImageUrl(row.team.logoImageId)};
}

/** The addresses at which `athleteId` can be invited, and the other athletes who share those addresses. */
async function getInvitedFamily(context: ServerContext, viewer: Viewer, athleteId: string): Promise<{emails: string[]; siblings: PlayerIdentity[]}> {
  const addressHolders = [viewer, ...await listGuardians(context, athleteId)];
  const children = (await Promise.all(addressHolders.map(({id}) => listChildren(context, id)))).flat();
  const athletes = viewer.role === 'athlete' ? [viewer, ...children] : children;
  return {emails: addressHolders.map(({email}) => email), siblings: athletes.filter(({id}) => id !== athleteId)};
}

/** Adds the athlete as a waiting joiner, or as an accepted player when the coach invited them. Joining twice changes nothing. */
export async function joinTeam(context: ServerContext, viewer: Viewer, input: JoinTeamInput, ipAddress: string): Promise<{teamId: string}> {
  const athlete = await requireHouseholdAthlete(context, viewer, input.athleteId);
  const {emails, siblings} = await getInvitedFamily(context, viewer, athlete.id);
  const team = await getTeamByCode(context, viewer, input.code, ipAddress);

  await runTransaction(context, async (transaction) => {
    const {db, clock} = transaction;
    assertTeamActive(await lockTeam(transaction, team.id));
    if (await db.$count(teamMembers, and(eq(teamMembers.teamId, team.id), eq(teamMembers.userId, athlete.id))) > 0) return;

    const invitations = (await listUnclaimedMembers(transaction, team.id)).filter(({invitedEmail}) => invitedEmail && emails.includes(invitedEmail));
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
    await notifyUser(transaction, team.id, athlete.id, {...notice, text: familyText, path: buildTeamPath(team.id)});
    await publishTeamChange(transaction, team.id);
  });
  return {teamId: team.id};
}
