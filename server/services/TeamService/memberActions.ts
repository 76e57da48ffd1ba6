import {type PlayerDetails} from '@repside/contract/inputs/teams';
import {eq} from 'drizzle-orm';
import {pick, pickBy} from 'es-toolkit';
import {type TeamMemberRow, teamMembers} from '#server/db/schema/teams';
import {requireRecord} from '#server/RequestError';
import {isSamePlayer} from '#server/rules/teams/playerMatching';
import {type ServerContext} from '#server/ServerContext';
import {type Viewer} from '#server/services/AuthService/sessions';
import {publishChange} from '#server/services/RealtimeService/publishEvents';
import {getUser} from '#server/services/UserService/getAccount';
import {listGuardianIds} from '#server/services/UserService/household';
import {scheduleHistoryDeletion} from './memberHistory';
import {listUnclaimedMembers} from './playerInvitations';
import {runTeamTransaction} from './teamAccess';
import {buildTeamPath, notifyStaff, notifyUser, publishTeamChange} from './teamNotices';

async function getMember({db}: ServerContext, memberId: string): Promise<TeamMemberRow> {
  const [member] = await db.select().from(teamMembers).where(eq(teamMembers.id, memberId));
  return requireRecord(member, 'player');
}

/** Accepts a waiting joiner. An unclaimed member with the same name is merged into them. */
export async function acceptMember(context: ServerContext, viewer: Viewer, memberId: string): Promise<void> {
  const {teamId} = await getMember(context, memberId);
  await runTeamTransaction(context, {viewer, teamId}, async (transaction, team) => {
    const {db} = transaction;
    const {status, userId, jerseyNumber, position, contactPhone} = await getMember(transaction, memberId);
    if (status !== 'waiting' || !userId) return;

    const athlete = await getUser(transaction, userId);
    const duplicate = (await listUnclaimedMembers(transaction, teamId)).find((member) => isSamePlayer(member, athlete));
    if (duplicate) await db.delete(teamMembers).where(eq(teamMembers.id, duplicate.id));
    const importedDetails = duplicate && pick(duplicate, ['jerseyNumber', 'position', 'contactPhone', 'invitedName']);
    const enteredDetails = pickBy({jerseyNumber, position, contactPhone}, Boolean);
    await db.update(teamMembers).set({...importedDetails, ...enteredDetails, status: 'accepted'}).where(eq(teamMembers.id, memberId));

    const title = `${athlete.name} is on ${team.name}`;
    const text = 'The schedule, roster and news are ready.';
    await notifyUser(transaction, teamId, userId, {type: 'team_accepted', refId: userId, title, text, path: buildTeamPath(teamId)});
    await publishTeamChange(transaction, teamId);
  });
}

export async function updateMember(context: ServerContext, viewer: Viewer, memberId: string, details: PlayerDetails): Promise<void> {
  const {teamId} = await getMember(context, memberId);
  await runTeamTransaction(context, {viewer, teamId}, async (transaction) => {
    await transaction.db.update(teamMembers).set(details).where(eq(teamMembers.id, memberId));
    await publishTeamChange(transaction, teamId);
  });
}

/** A coach removes any member; a player or guardian removes a member of their own household. */
export async function removeMember(context: ServerContext, viewer: Viewer, memberId: string): Promise<void> {
  const {teamId} = await getMember(context, memberId);
  await runTeamTransaction(context, {viewer, teamId, minimumRole: 'waiting', allowArchived: true}, async (transaction, team) => {
    const ownPlayer = team.householdPlayers.find((player) => player.memberId === memberId);
    if (!team.isStaff) requireRecord(ownPlayer, 'player');
    await publishTeamChange(transaction, teamId);
    const [member] = await transaction.db.delete(teamMembers).where(eq(teamMembers.id, memberId)).returning();
    if (!member?.userId) return;
    await scheduleHistoryDeletion(transaction, team, memberId);

    const {id, name} = await getUser(transaction, member.userId);
    await publishChange(transaction, [id, ...await listGuardianIds(transaction, id)]);
    if (ownPlayer) {
      const message = {title: `${name} left ${team.name}`, text: 'They are no longer on the roster.'};
      await notifyStaff(transaction, teamId, viewer.id, {...message, type: 'team_left', refId: id, path: buildTeamPath(teamId, 'roster')});
    } else {
      const title = `${name} ${member.status === 'waiting' ? 'wasn’t added to' : 'was removed from'} ${team.name}`;
      await notifyUser(transaction, teamId, id, {type: 'team_removed', refId: id, title, text: 'If that’s a mistake, talk to the coach.', path: '/my-teams'});
    }
  });
}
