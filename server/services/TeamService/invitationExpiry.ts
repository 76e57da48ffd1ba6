import {INVITATION_TTL_DAYS} from '@repside/contract/teams';
import {formatCount} from '@repside/contract/text';
import {addDays} from 'date-fns/addDays';
import {and, inArray, isNull, lte} from 'drizzle-orm';
import {type TeamMemberRow, teamMembers, teams, teamStaffInvitations} from '#server/db/schema/teams';
import {runTransaction, type ServerContext} from '#server/ServerContext';
import {buildTeamPath, notifyStaff} from './teamNotices';

const WARNING_DAYS = 3;

/** The notice gives a count and no names, because it outlives the erased rows. */
async function notifyAboutMembers(transaction: ServerContext, members: TeamMemberRow[], type: string, outcome: string): Promise<void> {
  for (const team of await transaction.db.select().from(teams).where(inArray(teams.id, members.map(({teamId}) => teamId)))) {
    const memberCount = members.filter(({teamId}) => teamId === team.id).length;
    await notifyStaff(transaction, team.id, null, {
      type,
      refId: team.id,
      title: `${formatCount(memberCount, 'unclaimed place')} ${outcome}`,
      text: `${team.name}: we keep a place for ${INVITATION_TTL_DAYS} days. Families can still join with the team code, and you can invite them again.`,
      path: buildTeamPath(team.id, 'roster'),
    });
  }
}

export function eraseExpiredInvitations(context: ServerContext): Promise<void> {
  return runTransaction(context, async (transaction) => {
    const {db, clock} = transaction;
    const now = clock.now();
    await db.delete(teamStaffInvitations).where(lte(teamStaffInvitations.expiresAt, now));

    const erasedMembers = await db.delete(teamMembers).where(lte(teamMembers.expiresAt, now)).returning();
    await notifyAboutMembers(transaction, erasedMembers, 'team_invitations_erased', 'erased');

    const expiringMembers = await db.update(teamMembers).set({expiryWarnedAt: now})
      .where(and(lte(teamMembers.expiresAt, addDays(now, WARNING_DAYS)), isNull(teamMembers.expiryWarnedAt)))
      .returning();
    await notifyAboutMembers(transaction, expiringMembers, 'team_invitations_expiring', `will be erased in ${WARNING_DAYS} days`);
  });
}
