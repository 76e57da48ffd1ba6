import {and, eq, inArray, isNull, type Placeholder, type SQL, sql} from 'drizzle-orm';
import {cacheStatement} from '#server/db/queries';
import {activities, identities, users} from '#server/db/schema/accounts';
import {
  calendarFeeds, pendingTeamNotices, teamAnnouncementReads, teamAnnouncements, teamEventResponses, teamEvents, teamMembers, type TeamRow, teams,
  teamStaff, teamStaffInvitations, teamTrainers,
} from '#server/db/schema/teams';
import {runTransaction, type ServerContext} from '#server/ServerContext';
import {type AccountDataHandler} from '#server/services/AccountService/AccountDataHandler';
import {deleteMemberHistory} from './memberHistory';
import {findSuccessor, replaceHeadCoach} from './staffRemoval';
import {publishTeamChange} from './teamNotices';

const buildUserTeamCondition = (userIds: (string | Placeholder)[]): SQL =>
  sql`teams.id in (select team_id from team_staff where user_id in ${userIds} union select team_id from team_members where user_id in ${userIds})`;

const getActiveTeamsStatement = cacheStatement((db) => db.select().from(teams)
  .where(and(buildUserTeamCondition([sql.placeholder('userId')]), isNull(teams.archivedAt)))
  .orderBy(teams.name)
  .prepare('list_user_teams'));

async function exportData({db}: ServerContext, userId: string): Promise<Record<string, unknown>> {
  const {status, jerseyNumber, position, contactPhone, joinedAt} = teamMembers;
  const {kind, title, opponent, startAt} = teamEvents;
  const team = teams.name;
  return {
    teamsCoached: await db.select({team, sport: teams.sport, ageGroup: teams.ageGroup, joinedAt: teamStaff.joinedAt}).from(teamStaff)
      .innerJoin(teams, eq(teams.id, teamStaff.teamId))
      .where(eq(teamStaff.userId, userId)),
    teamMemberships: await db.select({team, status, jerseyNumber, position, contactPhone, joinedAt}).from(teamMembers)
      .innerJoin(teams, eq(teams.id, teamMembers.teamId))
      .where(eq(teamMembers.userId, userId)),
    teamEventAnswers: await db.select({kind, title, opponent, startAt, answer: teamEventResponses.answer, isPresent: teamEventResponses.isPresent})
      .from(teamEventResponses)
      .innerJoin(teamMembers, eq(teamMembers.id, teamEventResponses.memberId))
      .innerJoin(teamEvents, eq(teamEvents.id, teamEventResponses.eventId))
      .where(eq(teamMembers.userId, userId)),
    teamAnnouncements: await db.select({text: teamAnnouncements.text, createdAt: teamAnnouncements.createdAt}).from(teamAnnouncements)
      .where(eq(teamAnnouncements.authorId, userId)),
    teamAnnouncementsSeen: await db.select({text: teamAnnouncements.text, readAt: teamAnnouncementReads.readAt}).from(teamAnnouncementReads)
      .innerJoin(teamMembers, eq(teamMembers.id, teamAnnouncementReads.memberId))
      .innerJoin(teamAnnouncements, eq(teamAnnouncements.id, teamAnnouncementReads.announcementId))
      .where(eq(teamMembers.userId, userId)),
  };
}

async function describeDeletion(context: ServerContext, userId: string): Promise<string[]> {
  const activeTeams = await getActiveTeamsStatement(context.db).execute({userId});
  return Promise.all(activeTeams.map(async (team) => {
    if (team.coachId !== userId) return `The account leaves ${team.name}.`;
    const successor = await findSuccessor(context, team);
    if (successor) return `${team.name} is handed over to ${successor.name}, without your announcements. You can choose another assistant on its roster first.`;
    return `${team.name} is archived and its families are told. To keep it running, add an assistant coach first.`;
  }));
}

const lockUserTeams = ({db}: ServerContext, userIds: string[]): Promise<TeamRow[]> =>
  db.select().from(teams).where(buildUserTeamCondition(userIds)).orderBy(teams.id).for('no key update');

async function removeUserFromTeams(transaction: ServerContext, userId: string): Promise<void> {
  const {db} = transaction;
  const lockedTeams = await lockUserTeams(transaction, [userId]);
  for (const team of lockedTeams.filter(({coachId}) => coachId === userId)) await replaceHeadCoach(transaction, team);
  const announcements = await db.delete(teamAnnouncements).where(eq(teamAnnouncements.authorId, userId)).returning();
  await db.delete(teamStaff).where(eq(teamStaff.userId, userId));
  const members = await db.delete(teamMembers).where(eq(teamMembers.userId, userId)).returning();
  await deleteMemberHistory(transaction, members.map(({id}) => id));
  await db.delete(teamTrainers).where(eq(teamTrainers.trainerId, userId));
  await db.delete(calendarFeeds).where(eq(calendarFeeds.userId, userId));
  // A team notice that names a person has their id as its `refId`.
  const refIds = [userId, ...announcements.map(({id}) => id)];
  // Pending notices go first: this waits for a delivery in progress, whose activities the next statement then sees.
  await db.delete(pendingTeamNotices).where(inArray(pendingTeamNotices.refId, refIds));
  await db.delete(activities).where(and(eq(activities.category, 'teams'), inArray(activities.refId, refIds)));

  const emails = db.select({email: identities.email}).from(identities).innerJoin(users, eq(users.authId, identities.id)).where(eq(users.id, userId));
  await db.delete(teamStaffInvitations).where(inArray(teamStaffInvitations.email, emails));
  await db.update(teamMembers).set({invitedEmail: null, contactPhone: ''}).where(inArray(teamMembers.invitedEmail, emails));
  for (const team of lockedTeams) await publishTeamChange(transaction, team.id);
}

export const teamAccountData: AccountDataHandler = {
  exportData,
  describeDeletion,
  lockRecords: lockUserTeams,
  deactivateUser: removeUserFromTeams,
  eraseData: (context, userId) => runTransaction(context, (transaction) => removeUserFromTeams(transaction, userId)),
};
