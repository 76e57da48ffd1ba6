import {and, eq, inArray, isNull, ne} from 'drizzle-orm';
import {users} from '#server/db/schema/accounts';
import {type TeamRow, teams, teamStaff, teamStaffInvitations, teamTrainers} from '#server/db/schema/teams';
import {type ServerContext} from '#server/ServerContext';
import {writeArchivedState} from './teamLifecycle';
import {buildTeamPath, deletePendingNotices, notifyUser, publishTeamChange} from './teamNotices';
import {transferTeam} from './teamStaff';

/** The assistant who has been on the team longest. */
export async function findSuccessor({db}: ServerContext, team: TeamRow): Promise<{id: string; name: string} | undefined> {
  const [successor] = await db.select({id: users.id, name: users.name}).from(teamStaff)
    .innerJoin(users, eq(users.id, teamStaff.userId))
    .where(and(eq(teamStaff.teamId, team.id), ne(users.id, team.coachId), isNull(users.deletedAt)))
    .orderBy(teamStaff.joinedAt, users.id);
  return successor;
}

/** Transfers `team` to its successor, or archives it if it has none, and tells its families. `team` must be locked. */
export async function replaceHeadCoach(transaction: ServerContext, team: TeamRow): Promise<void> {
  const successor = await findSuccessor(transaction, team);
  if (successor) return transferTeam(transaction, team, successor.id);
  const text = 'It no longer has a coach, so its events have left your agenda. You can still read its history. A new coach can start a team and send you its code.';
  await writeArchivedState(transaction, team, true, text);
}

/** Takes a suspended trainer off every team's staff and recommendations. Call it holding the lock on their `users` row. */
export async function revokeStaffAccess(transaction: ServerContext, trainer: {id: string; name: string}): Promise<void> {
  const {db} = transaction;
  const staffTeamIds = db.select({id: teamStaff.teamId}).from(teamStaff).where(eq(teamStaff.userId, trainer.id));
  for (const team of await db.select().from(teams).where(inArray(teams.id, staffTeamIds)).orderBy(teams.id).for('no key update')) {
    if (team.coachId === trainer.id) {
      // A pending invitation could be addressed to a second account of the trainer.
      await db.delete(teamStaffInvitations).where(and(eq(teamStaffInvitations.teamId, team.id), eq(teamStaffInvitations.status, 'pending')));
      await replaceHeadCoach(transaction, team);
    } else if (!team.archivedAt) {
      const message = {title: `${trainer.name} no longer coaches ${team.name}`, text: 'Repside has removed their access to the team.'};
      await notifyUser(transaction, team.id, team.coachId, {...message, type: 'team_staff_removed', refId: trainer.id, path: buildTeamPath(team.id, 'roster')});
    }
    await publishTeamChange(transaction, team.id);
  }
  await db.delete(teamStaff).where(eq(teamStaff.userId, trainer.id));
  await db.delete(teamTrainers).where(eq(teamTrainers.trainerId, trainer.id));
  await deletePendingNotices(transaction, {type: 'team_trainer_recommended', refId: trainer.id});
}

/** Gives a reinstated trainer the teams that had no successor. They stay archived until the trainer restores them. */
export async function restoreStaffAccess({db, clock}: ServerContext, trainerId: string): Promise<void> {
  for (const {id} of await db.select({id: teams.id}).from(teams).where(eq(teams.coachId, trainerId))) {
    await db.insert(teamStaff).values({teamId: id, userId: trainerId, joinedAt: clock.now()}).onConflictDoNothing();
  }
}
