import {abbreviateName} from '@repside/contract/people';
import {type EventKind, formatEventTitle} from '@repside/contract/teamEvents';
import {and, eq, gt, inArray, lt, sql} from 'drizzle-orm';
import {alias} from 'drizzle-orm/pg-core';
import {sortBy} from 'es-toolkit';
import {cacheStatement} from '#server/db/queries';
import {users} from '#server/db/schema/accounts';
import {bookings} from '#server/db/schema/bookings';
import {teamEvents} from '#server/db/schema/teams';
import {type BookingState} from '#server/rules/bookingFacts';
import {type ScheduledItem} from '#server/rules/teams/agendaClashes';
import {type ServerContext} from '#server/ServerContext';
import {HIDDEN_ADDRESS, isAddressHiddenFromTrainer} from '#server/services/BookingService/bookingSummaries';
import {buildEventPath} from '#server/services/TeamEventService/eventTransaction';
import {buildEndsAfterCondition} from '#server/services/TeamEventService/eventViews';
import {HOUSEHOLD_IDS, listAcceptedPlayers, listActiveTeams} from '#server/services/TeamService/teamAccess';
import {buildVisibleUserCondition} from '#server/services/UserService/userVisibility';

interface Person {
  id: string;
  name: string;
}

/** A team event or a training session. `people` are the members of the viewer's household who take part. */
export interface AgendaItem extends ScheduledItem {
  kind: EventKind | 'session';
  people: Person[];
  timeZone: string;
  locationName: string;
  locationAddress: string;
  arrivalMinutes: number;
  uniform: string;
  notes: string;
  isPending: boolean;
  sequence: number;
  path: string;
}

/** Selects the first `limit` items that overlap the interval from `from` to `to`. */
interface AgendaRange {
  from: Date;
  to: Date | 'infinity';
  limit: number;
}

const PENDING_STATES: BookingState[] = ['pending', 'capturing'];
const HIDDEN_LOCATION = {locationName: HIDDEN_ADDRESS, locationAddress: ''};

// The index yields each team's first events in order, so the rest of its schedule is neither read nor sorted.
const getEventsStatement = cacheStatement((db) => db.select().from(teamEvents)
  .where(sql`id = any(array(
    select earliest.id from unnest(${sql.placeholder('teamIds')}::uuid[]) agenda_team_id, lateral (
      select id, start_at from team_events
      where team_id = agenda_team_id and ${buildEndsAfterCondition(sql`${sql.placeholder('from')}::timestamptz`)} and start_at < ${sql.placeholder('to')}
      order by start_at, id limit ${sql.placeholder('limit')}
    ) earliest
    order by earliest.start_at, earliest.id limit ${sql.placeholder('limit')}))`)
  .orderBy(teamEvents.startAt, teamEvents.id)
  .limit(sql.placeholder('limit'))
  .prepare('list_agenda_events'));

const getSessionsStatement = cacheStatement((db) => {
  const trainers = alias(users, 'trainer');
  const {id, startAt, endAt, timeZone, locationName, locationAddress, isOwnAddress, isLive, status} = bookings;
  const people = {athlete: {id: users.id, name: users.name}, trainer: {id: trainers.id, name: trainers.name}};
  const sequence = sql<number>`(select count(*)::int from booking_events where booking_id = bookings.id)`;
  return db.select({id, startAt, endAt, timeZone, locationName, locationAddress, isOwnAddress, isLive, status, sequence, ...people}).from(bookings)
    .innerJoin(users, eq(users.id, bookings.athleteId))
    .innerJoin(trainers, eq(trainers.id, bookings.trainerId))
    .where(and(
      sql`(${bookings.athleteId} = any(${HOUSEHOLD_IDS}) or ${bookings.trainerId} = ${sql.placeholder('viewerId')})`,
      inArray(status, [...PENDING_STATES, 'confirmed', 'completed']),
      gt(startAt, sql`${sql.placeholder('from')}::timestamptz - interval '1 day'`),
      gt(endAt, sql`${sql.placeholder('from')}`),
      lt(startAt, sql`${sql.placeholder('to')}`),
      buildVisibleUserCondition(sql.placeholder('now')),
    ))
    .orderBy(startAt, id)
    .limit(sql.placeholder('limit'))
    .prepare('list_agenda_sessions');
});

export async function listTeamEventItems(context: ServerContext, viewer: Person, range: AgendaRange): Promise<AgendaItem[]> {
  const teams = await listActiveTeams(context, viewer);
  if (teams.length === 0) return [];
  const events = await getEventsStatement(context.db).execute({...range, teamIds: teams.map(({id}) => id)});
  return teams.flatMap((team) => {
    const players = listAcceptedPlayers(team).map(({athleteId, name}) => ({id: athleteId, name}));
    const people = team.isStaff ? [{id: viewer.id, name: viewer.name}, ...players.filter(({id}) => id !== viewer.id)] : players;
    // Extends each row in place, because copying a row this wide is slow and a calendar feed has up to 1,000.
    return events.filter(({teamId}) => teamId === team.id).map((event) => Object.assign(event, {
      title: formatEventTitle(event),
      teamName: team.name,
      people,
      isCancelled: event.cancelledAt !== null,
      isPending: false,
      path: buildEventPath(event.id),
    }));
  });
}

async function listSessionItems({db, clock}: ServerContext, viewer: Person, range: AgendaRange): Promise<AgendaItem[]> {
  const sessions = await getSessionsStatement(db).execute({...range, viewerId: viewer.id, now: clock.now()});
  return sessions.map(({athlete, trainer, status, ...session}) => ({
    ...session,
    ...(trainer.id === viewer.id && isAddressHiddenFromTrainer({...session, isAthleteVisible: true}) ? HIDDEN_LOCATION : {}),
    kind: 'session',
    title: `Session with ${trainer.id === viewer.id ? abbreviateName(athlete.name) : trainer.name}`,
    people: [trainer.id === viewer.id ? trainer : athlete],
    teamName: null,
    tournamentId: null,
    arrivalMinutes: 0,
    uniform: '',
    notes: '',
    isTimeTbd: false,
    isCancelled: false,
    isPending: PENDING_STATES.includes(status),
    path: `/bookings/${session.id}`,
  }));
}

/** Team events and training sessions of the viewer and their children, ordered by start and id. */
export async function listAgendaItems(context: ServerContext, viewer: Person, range: AgendaRange): Promise<AgendaItem[]> {
  const items = (await Promise.all([listTeamEventItems(context, viewer, range), listSessionItems(context, viewer, range)])).flat();
  return sortBy(items, [({startAt}) => startAt.getTime(), 'id']).slice(0, range.limit);
}
