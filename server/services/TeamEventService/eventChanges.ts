import {randomUUID} from 'node:crypto';
import {type EventInput, type SeriesScope} from '@repside/contract/inputs/teamEvents';
import {formatEventStart} from '@repside/contract/teamEvents';
import {formatCount} from '@repside/contract/text';
import {and, eq, gte, inArray, isNull, or, sql} from 'drizzle-orm';
import {isEqual} from 'es-toolkit';
import {type TeamEventRow, teamEvents} from '#server/db/schema/teams';
import {createFieldError, RequestError, requireRecord} from '#server/RequestError';
import {
  applySeriesEdit, applyTournamentEdit, buildEventValues, type EventValues, isWithinTournament, listOccurrenceDates,
} from '#server/rules/teams/eventOccurrences';
import {type ServerContext} from '#server/ServerContext';
import {type Viewer} from '#server/services/AuthService/sessions';
import {consumeRateLimit, type RateLimit} from '#server/services/RateLimitService/rateLimits';
import {runTeamTransaction, type TeamAccess} from '#server/services/TeamService/teamAccess';
import {notifyTeam, publishTeamChange} from '#server/services/TeamService/teamNotices';
import {buildEventMessage, runEventTransaction} from './eventTransaction';

const CHANGE_LIMIT: RateLimit = {name: 'team-event-change', maxCount: 200, windowMinutes: 60};
const NEXT_SEQUENCE = sql`sequence + 1`;
const HEADLINES = {added: 'New', moved: 'Moved', updated: 'Updated', cancelled: 'Cancelled', restored: 'Back on'};

interface EventChange {
  kind: keyof typeof HEADLINES;
  actorId: string;
  events: TeamEventRow[];
  note?: string;
  /** True when `events` were upcoming before the change, which may have moved them into the past. */
  wasUpcoming?: boolean;
}

/** Sends one notice for all of `events`, or only a refetch when all of them are over. */
async function announceChange(transaction: ServerContext, team: TeamAccess, {kind, actorId, events, note, wasUpcoming = false}: EventChange): Promise<void> {
  const [event, ...laterEvents] = events.filter(({endAt}) => wasUpcoming || endAt > transaction.clock.now());
  if (!event) return publishTeamChange(transaction, team.id);
  const notes = [note, laterEvents.length > 0 && `and ${formatCount(laterEvents.length, 'later week')}`].filter(Boolean).join(' · ');
  await notifyTeam(transaction, team.id, actorId, {...buildEventMessage(team, event, HEADLINES[kind], notes), type: `team_event_${kind}`});
}

async function listEventsInScope({db}: ServerContext, event: TeamEventRow, scope: SeriesScope): Promise<TeamEventRow[]> {
  if (scope === 'one' || !event.seriesId) return [event];
  return db.select().from(teamEvents).where(and(eq(teamEvents.seriesId, event.seriesId), gte(teamEvents.startAt, event.startAt))).orderBy(teamEvents.startAt);
}

async function assertGameFitsTournament({db}: ServerContext, teamId: string, tournamentId: string, game: EventValues): Promise<void> {
  const [row] = await db.select().from(teamEvents).where(and(eq(teamEvents.id, tournamentId), eq(teamEvents.teamId, teamId), eq(teamEvents.kind, 'tournament')));
  const tournament = requireRecord(row, 'tournament');
  if (tournament.cancelledAt) throw new RequestError('conflict', 'This tournament is cancelled. Put it back on first.');
  if (game.kind !== 'game') throw createFieldError('kind', 'A tournament holds games only');
  if (!isWithinTournament(game, tournament)) throw createFieldError('date', `The tournament runs ${formatEventStart(tournament, tournament.timeZone)}`);
}

/** Returns the first occurrence. */
export async function createEvent(context: ServerContext, viewer: Viewer, teamId: string, input: EventInput): Promise<TeamEventRow> {
  await consumeRateLimit(context, CHANGE_LIMIT, viewer.id);
  return runTeamTransaction(context, {viewer, teamId}, async (transaction, team) => {
    const {db} = transaction;
    const {tournamentId} = input;
    if (tournamentId) await assertGameFitsTournament(transaction, teamId, tournamentId, buildEventValues(input));
    const dates = listOccurrenceDates(input);
    const seriesId = dates.length > 1 ? randomUUID() : null;
    const events = await db.insert(teamEvents).values(dates.map((date) => ({...buildEventValues(input, date), teamId, tournamentId, seriesId}))).returning();
    const firstEvent = requireRecord(events[0], 'event');
    if (tournamentId) {
      await db.execute(sql`insert into team_event_responses (event_id, member_id, answer)
        select ${firstEvent.id}, member_id, answer from team_event_responses where event_id = ${tournamentId}`);
    }
    await announceChange(transaction, team, {kind: 'added', actorId: viewer.id, events});
    return firstEvent;
  });
}

/** Returns false, and leaves the sequence, when `values` change nothing. */
async function writeEventValues({db}: ServerContext, event: TeamEventRow, values: EventValues): Promise<boolean> {
  if (isEqual(event, {...event, ...values})) return false;
  await db.update(teamEvents).set({...values, sequence: NEXT_SEQUENCE}).where(eq(teamEvents.id, event.id));
  return true;
}

async function updateTournamentGames(transaction: ServerContext, before: TeamEventRow, after: EventValues): Promise<void> {
  for (const game of await transaction.db.select().from(teamEvents).where(eq(teamEvents.tournamentId, before.id))) {
    const values = applyTournamentEdit(game, before, after);
    if (!game.cancelledAt && !isWithinTournament(values, after)) throw createFieldError('date', 'A game falls outside these days. Move or cancel it first.');
    await writeEventValues(transaction, game, values);
  }
}

export async function updateEvent(context: ServerContext, viewer: Viewer, eventId: string, input: EventInput): Promise<void> {
  await consumeRateLimit(context, CHANGE_LIMIT, viewer.id);
  await runEventTransaction(context, {viewer, eventId}, async (transaction, team, event) => {
    const values = buildEventValues(input);
    if ((event.kind === 'tournament') !== (input.kind === 'tournament')) throw createFieldError('kind', 'Add a tournament as a new event');
    if (event.kind === 'tournament') await updateTournamentGames(transaction, event, values);
    if (event.tournamentId) await assertGameFitsTournament(transaction, team.id, event.tournamentId, values);

    const changedEvents: TeamEventRow[] = [];
    for (const occurrence of await listEventsInScope(transaction, event, input.scope)) {
      const occurrenceValues = applySeriesEdit(occurrence, event, input);
      const isChanged = await writeEventValues(transaction, occurrence, occurrenceValues);
      if (isChanged && !occurrence.cancelledAt) changedEvents.push({...occurrence, ...occurrenceValues});
    }
    const isMoved = !isEqual(event.startAt, values.startAt);
    const note = isMoved ? `was ${formatEventStart(event, team.timeZone)}` : undefined;
    const wasUpcoming = event.endAt > transaction.clock.now();
    await announceChange(transaction, team, {kind: isMoved ? 'moved' : 'updated', actorId: viewer.id, events: changedEvents, note, wasUpcoming});
  });
}

/** Cancelling a tournament cancels its games. */
export async function cancelEvent(context: ServerContext, viewer: Viewer, eventId: string, scope: SeriesScope): Promise<void> {
  await consumeRateLimit(context, CHANGE_LIMIT, viewer.id);
  await runEventTransaction(context, {viewer, eventId}, async (transaction, team, event) => {
    const events = (await listEventsInScope(transaction, event, scope)).filter(({cancelledAt}) => !cancelledAt);
    const ids = events.map(({id}) => id);
    await transaction.db.update(teamEvents).set({cancelledAt: transaction.clock.now(), sequence: NEXT_SEQUENCE})
      .where(and(or(inArray(teamEvents.id, ids), inArray(teamEvents.tournamentId, ids)), isNull(teamEvents.cancelledAt)));
    await announceChange(transaction, team, {kind: 'cancelled', actorId: viewer.id, events});
  });
}

/** Restoring a tournament restores the games that were cancelled with it. */
export async function restoreEvent(context: ServerContext, viewer: Viewer, eventId: string): Promise<void> {
  await consumeRateLimit(context, CHANGE_LIMIT, viewer.id);
  await runEventTransaction(context, {viewer, eventId}, async (transaction, team, event) => {
    if (!event.cancelledAt) return;
    if (event.tournamentId) await assertGameFitsTournament(transaction, team.id, event.tournamentId, event);
    await transaction.db.update(teamEvents).set({cancelledAt: null, sequence: NEXT_SEQUENCE})
      .where(and(or(eq(teamEvents.id, eventId), eq(teamEvents.tournamentId, eventId)), eq(teamEvents.cancelledAt, event.cancelledAt)));
    await announceChange(transaction, team, {kind: 'restored', actorId: viewer.id, events: [event]});
  });
}

/** Deletes cancelled events only, so that nothing leaves a family's agenda without a notice. */
export function deleteEvent(context: ServerContext, viewer: Viewer, eventId: string, scope: SeriesScope): Promise<void> {
  return runEventTransaction(context, {viewer, eventId}, async (transaction, team, event) => {
    if (!event.cancelledAt) throw new RequestError('conflict', 'Cancel the event first, so that families are told');
    const events = (await listEventsInScope(transaction, event, scope)).filter(({cancelledAt}) => cancelledAt);
    await transaction.db.delete(teamEvents).where(inArray(teamEvents.id, events.map(({id}) => id)));
    await publishTeamChange(transaction, team.id);
  });
}
