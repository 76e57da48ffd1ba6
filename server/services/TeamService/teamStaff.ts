import {ADULT_AGE} from '@repside/contract/people';
import {and, eq, gt} from 'drizzle-orm';
import {identities, images, users} from '#server/db/schema/accounts';
import {type TeamRow, teams, teamStaff, teamStaffInvitations} from '#server/db/schema/teams';
import {createFieldError, RequestError, requireRecord} from '#server/RequestError';
import {isMinor} from '#server/rules/accountStatus';
import {runTransaction, type ServerContext} from '#server/ServerContext';
import {type Viewer} from '#server/services/AuthService/sessions';
import {consumeRateLimit} from '#server/services/RateLimitService/rateLimits';
import {getUser} from '#server/services/UserService/getAccount';
import {assertNotSuspended} from './assertNotSuspended';
import {calculateInvitationExpiry, deliverInvitation, INVITATION_LIMIT} from './playerInvitations';
import {assertTeamActive, lockTeam, runTeamTransaction} from './teamAccess';
import {buildTeamPath, notifyStaff, notifyTeam, notifyUser, publishTeamChange} from './teamNotices';

export async function inviteAssistant(context: ServerContext, viewer: Viewer, teamId: string, email: string): Promise<void> {
  await consumeRateLimit(context, INVITATION_LIMIT, viewer.id);
  await runTeamTransaction(context, {viewer, teamId, minimumRole: 'head'}, async (transaction, team) => {
    const {db, clock} = transaction;
    const [existingCoach] = await db.select({id: users.id}).from(teamStaff)
      .innerJoin(users, eq(users.id, teamStaff.userId))
      .innerJoin(identities, eq(identities.id, users.authId))
      .where(and(eq(teamStaff.teamId, teamId), eq(identities.email, email)));
    if (existingCoach) throw createFieldError('email', 'They already coach this team');

    const values = {status: 'pending' as const, createdAt: clock.now(), expiresAt: calculateInvitationExpiry(clock.now())};
    await db.insert(teamStaffInvitations).values({...values, teamId, email})
      .onConflictDoUpdate({target: [teamStaffInvitations.teamId, teamStaffInvitations.email], set: values});
    const text = `${viewer.name} invited you to be an assistant coach.`;
    await deliverInvitation(transaction, email, {teamId, title: `Help coach ${team.name}`, text, path: '/my-teams'});
  });
}

export async function withdrawStaffInvitation(context: ServerContext, viewer: Viewer, invitationId: string): Promise<void> {
  const [invitation] = await context.db.select().from(teamStaffInvitations).where(eq(teamStaffInvitations.id, invitationId));
  await runTeamTransaction(context, {viewer, teamId: requireRecord(invitation, 'invitation').teamId, minimumRole: 'head'}, async ({db}) => {
    await db.delete(teamStaffInvitations).where(eq(teamStaffInvitations.id, invitationId));
  });
}

export function answerStaffInvitation(context: ServerContext, viewer: Viewer, invitationId: string, status: 'accepted' | 'declined'): Promise<void> {
  return runTransaction(context, async (transaction) => {
    const {db, clock} = transaction;
    if (status === 'accepted') await assertNotSuspended(transaction, viewer.id);
    const {id, email, status: currentStatus, expiresAt} = teamStaffInvitations;
    const [invitation] = await db.update(teamStaffInvitations).set({status})
      .where(and(eq(id, invitationId), eq(email, viewer.email), eq(currentStatus, 'pending'), gt(expiresAt, clock.now())))
      .returning();
    const team = await lockTeam(transaction, requireRecord(invitation, 'invitation').teamId);
    if (status === 'accepted') {
      assertTeamActive(team);
      if (isMinor(viewer, clock.now())) throw new RequestError('forbidden', `You need to be ${ADULT_AGE} or older to coach a team`);
      await db.insert(teamStaff).values({teamId: team.id, userId: viewer.id, joinedAt: clock.now()}).onConflictDoNothing();
    }
    const message = {title: `${viewer.name} ${status} your invitation`, text: `Assistant coach of ${team.name}`};
    await notifyStaff(transaction, team.id, viewer.id, {...message, type: `team_staff_${status}`, refId: viewer.id, path: buildTeamPath(team.id, 'roster')});
  });
}

/** The head coach removes an assistant, or an assistant steps down. */
export function removeAssistant(context: ServerContext, viewer: Viewer, teamId: string, userId: string): Promise<void> {
  const isSelf = userId === viewer.id;
  return runTeamTransaction(context, {viewer, teamId, minimumRole: isSelf ? 'assistant' : 'head', allowArchived: true}, async (transaction, team) => {
    if (userId === team.coachId) throw new RequestError('conflict', 'Hand the team over or archive it first');
    const [removed] = await transaction.db.delete(teamStaff).where(and(eq(teamStaff.teamId, teamId), eq(teamStaff.userId, userId))).returning();
    const {name} = await getUser(transaction, requireRecord(removed, 'coach').userId);
    const message = {title: `${name} no longer coaches ${team.name}`, text: isSelf ? 'They stepped down.' : `${viewer.name} changed the team’s coaches.`};
    await notifyUser(transaction, teamId, isSelf ? team.coachId : userId, {...message, type: 'team_staff_removed', refId: userId, path: '/my-teams'});
    await publishTeamChange(transaction, teamId);
  });
}

/** `successorId` must be on the team's staff. The logo moves with the team, so that it survives the erasure of the former head coach. */
export async function transferTeam(transaction: ServerContext, team: TeamRow, successorId: string): Promise<void> {
  const {db} = transaction;
  await db.update(teams).set({coachId: successorId}).where(eq(teams.id, team.id));
  if (team.logoImageId) await db.update(images).set({ownerId: successorId}).where(eq(images.id, team.logoImageId));
  const {name} = await getUser(transaction, successorId);
  const message = {title: `${team.name} has a new head coach`, text: `${name} now runs the team.`};
  await notifyTeam(transaction, team.id, team.coachId, {...message, type: 'team_handed_over', refId: successorId, path: buildTeamPath(team.id)});
}

/** Makes an assistant the head coach. The viewer stays on as an assistant. */
export function handOverTeam(context: ServerContext, viewer: Viewer, teamId: string, successorId: string): Promise<void> {
  return runTeamTransaction(context, {viewer, teamId, minimumRole: 'head'}, async (transaction, team) => {
    const staff = await transaction.db.select().from(teamStaff).where(eq(teamStaff.teamId, teamId));
    const successor = requireRecord(staff.find(({userId}) => userId === successorId && userId !== viewer.id), 'assistant coach');
    await transferTeam(transaction, team, successor.userId);
  });
}
