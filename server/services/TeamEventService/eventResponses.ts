import {type RsvpAnswer} from '@repside/contract/teamEvents';
import {addHours} from 'date-fns/addHours';
import {and, eq, gt, inArray, or, sql} from 'drizzle-orm';
import {uniqBy} from 'es-toolkit';
import {users} from '#server/db/schema/accounts';
import {teamEventResponses, type TeamEventRow, teamEvents, teamMembers} from '#server/db/schema/teams';
import {RequestError, requireRecord} from '#server/RequestError';
import {type ServerContext} from '#server/ServerContext';
import {type Viewer} from '#server/services/AuthService/sessions';
import {consumeRateLimit, type RateLimit} from '#server/services/RateLimitService/rateLimits';
import {listAcceptedPlayers} from '#server/services/TeamService/teamAccess';
import {notifyStaff, publishTeamChange} from '#server/services/TeamService/teamNotices';
import {buildEventMessage, runEventTransaction} from './eventTransaction';

const ANSWER_LIMIT: RateLimit = {name: 'team-event-answer', maxCount: 300, windowMinutes: 60};
const ATTENDANCE_LEAD_HOURS = 4;
const RESPONSE_KEY = [teamEventResponses.eventId, teamEventResponses.memberId];

interface Rsvp {
  memberId: string;
  answer: RsvpAnswer;
}

interface AttendanceEntry {
  memberId: string;
  isPresent: boolean;
}

type PlayerAnswer = {memberId: string; userId: string; name: string; answer: RsvpAnswer | null};

export const isAttendanceOpen = (event: TeamEventRow, now: Date): boolean => !event.cancelledAt && event.startAt <= addHours(now, ATTENDANCE_LEAD_HOURS);

export function assertEventOpen(event: TeamEventRow, now: Date): void {
  if (event.cancelledAt) throw new RequestError('conflict', 'This event was cancelled');
  if (event.endAt <= now) throw new RequestError('conflict', 'This event is over');
}

/** The team's accepted players, or those of them in `memberIds`, with their answers to `event`. */
export function listPlayerAnswers({db}: ServerContext, event: TeamEventRow, memberIds?: string[]): Promise<PlayerAnswer[]> {
  return db.select({memberId: teamMembers.id, userId: users.id, name: users.name, answer: teamEventResponses.answer}).from(teamMembers)
    .innerJoin(users, eq(users.id, teamMembers.userId))
    .leftJoin(teamEventResponses, and(eq(teamEventResponses.memberId, teamMembers.id), eq(teamEventResponses.eventId, event.id)))
    .where(and(eq(teamMembers.teamId, event.teamId), eq(teamMembers.status, 'accepted'), memberIds && inArray(teamMembers.id, memberIds)));
}

/** A family answers for its own players, and a coach for anyone. An answer to a tournament also answers its remaining games. */
export async function answerEvent(context: ServerContext, viewer: Viewer, eventId: string, {memberId, answer}: Rsvp): Promise<void> {
  await consumeRateLimit(context, ANSWER_LIMIT, viewer.id);
  await runEventTransaction(context, {viewer, eventId, minimumRole: 'member'}, async (transaction, team, event) => {
    const {db, clock} = transaction;
    if (!team.isStaff) requireRecord(listAcceptedPlayers(team).find((player) => player.memberId === memberId), 'player');
    const player = requireRecord((await listPlayerAnswers(transaction, event, [memberId]))[0], 'player');
    assertEventOpen(event, clock.now());

    const events = await db.select({id: teamEvents.id}).from(teamEvents)
      .where(and(or(eq(teamEvents.id, eventId), eq(teamEvents.tournamentId, eventId)), gt(teamEvents.endAt, clock.now())));
    await db.insert(teamEventResponses).values(events.map(({id}) => ({eventId: id, memberId, answer})))
      .onConflictDoUpdate({target: RESPONSE_KEY, set: {answer}});
    if (answer === 'out' && player.answer !== 'out') {
      const message = buildEventMessage(team, event, `${player.name} is out`);
      await notifyStaff(transaction, team.id, viewer.id, {...message, type: 'team_event_declined', refId: player.userId});
    }
    await publishTeamChange(transaction, team.id);
  });
}

/** Entries for players who are no longer on the team are ignored. */
export function recordAttendance(context: ServerContext, viewer: Viewer, eventId: string, entries: AttendanceEntry[]): Promise<void> {
  return runEventTransaction(context, {viewer, eventId}, async (transaction, team, event) => {
    if (!isAttendanceOpen(event, transaction.clock.now())) {
      throw new RequestError('conflict', event.cancelledAt ? 'This event was cancelled' : `Attendance opens ${ATTENDANCE_LEAD_HOURS} hours before the start`);
    }
    const players = await listPlayerAnswers(transaction, event, entries.map(({memberId}) => memberId));
    const memberIds = new Set(players.map(({memberId}) => memberId));
    const rows = uniqBy(entries, ({memberId}) => memberId).filter(({memberId}) => memberIds.has(memberId)).map((entry) => ({...entry, eventId}));
    if (rows.length === 0) return;
    await transaction.db.insert(teamEventResponses).values(rows).onConflictDoUpdate({target: RESPONSE_KEY, set: {isPresent: sql`excluded.is_present`}});
    await publishTeamChange(transaction, team.id);
  });
}
