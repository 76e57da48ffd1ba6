import {getFirstName} from '@repside/contract/people';
import {addHours} from 'date-fns/addHours';
import {and, eq} from 'drizzle-orm';
import {z} from 'zod';
import {getOnlyRow} from '#server/db/queries';
import {teamEvents} from '#server/db/schema/teams';
import {RequestError} from '#server/RequestError';
import {runTransaction, type ServerContext} from '#server/ServerContext';
import {type Viewer} from '#server/services/AuthService/sessions';
import {defineJobType, enqueueJob} from '#server/services/JobService/jobQueue';
import {findLoneMinorMember} from '#server/services/TeamService/loneMinors';
import {lockTeam} from '#server/services/TeamService/teamAccess';
import {sendTeamNotices} from '#server/services/TeamService/teamNotices';
import {assertEventOpen, listPlayerAnswers} from './eventResponses';
import {buildEventMessage, runEventTransaction} from './eventTransaction';
import {listEventsByIds} from './eventViews';

const REMINDER_INTERVAL_HOURS = 1;

export const deliverEventRemindersJob = defineJobType('deliver_event_reminders', z.object({teamId: z.uuid(), eventId: z.uuid()}));

/** A job sends the reminders, so the cost here is independent of the roster's size. */
export function remindUnanswered(context: ServerContext, viewer: Viewer, eventId: string): Promise<{remindedCount: number}> {
  return runEventTransaction(context, {viewer, eventId}, async (transaction, team, event) => {
    const now = transaction.clock.now();
    assertEventOpen(event, now);
    if (event.remindedAt && addHours(event.remindedAt, REMINDER_INTERVAL_HOURS) > now) {
      throw new RequestError('rate_limited', 'They were reminded less than an hour ago');
    }
    const loneMinor = team.playerCount === 1 && await findLoneMinorMember(transaction, team.id, ['accepted']);
    if (loneMinor) throw new RequestError('conflict', `${getFirstName(loneMinor.name)} can’t see events until a parent, another player or an assistant joins`);
    await transaction.db.update(teamEvents).set({remindedAt: now, isReminderPending: true}).where(eq(teamEvents.id, eventId));
    await enqueueJob(transaction, deliverEventRemindersJob, {teamId: team.id, eventId}, {isUrgent: true});
    const {counts} = getOnlyRow(await listEventsByIds(transaction, [team], [eventId]));
    return {remindedCount: counts.noReply};
  });
}

/** Reminds the players who still have no answer. The transaction also clears `isReminderPending`, so a repeated job sends nothing twice. */
export function deliverEventReminders(context: ServerContext, {teamId, eventId}: {teamId: string; eventId: string}): Promise<void> {
  return runTransaction(context, async (transaction) => {
    const team = await lockTeam(transaction, teamId);
    const [event] = await transaction.db.update(teamEvents).set({isReminderPending: false})
      .where(and(eq(teamEvents.id, eventId), teamEvents.isReminderPending))
      .returning();
    if (!event || event.cancelledAt || event.endAt <= transaction.clock.now() || team.archivedAt) return;
    const players = (await listPlayerAnswers(transaction, event)).filter(({answer}) => !answer);
    await sendTeamNotices(transaction, teamId, players.map(({userId, name}) => ({
      ...buildEventMessage(team, event, 'Please answer', `Is ${getFirstName(name)} going?`),
      type: 'team_event_reminder',
      refId: userId,
      userIds: [userId],
    })));
  });
}
