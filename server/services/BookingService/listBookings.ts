import {type Sport} from '@repside/contract/sports';
import {eq, type SQL, sql} from 'drizzle-orm';
import {mapValues} from 'es-toolkit';
import {cacheStatement} from '#server/db/queries';
import {bookings} from '#server/db/schema/bookings';
import {buildPage, type Page} from '#server/rules/paging';
import {FIRST_ASCENDING_CURSOR, FIRST_DESCENDING_CURSOR, type TimeCursor} from '#server/rules/timeCursor';
import {type ServerContext} from '#server/ServerContext';
import {type Viewer} from '#server/services/AuthService/sessions';
import {findParticipant} from './bookingAccess';
import {athletes, type BookingSummary, buildBookingSummary, summaryColumns, trainers} from './bookingSummaries';

export const BOOKING_TABS = ['upcoming', 'pending', 'past'] as const;
export type BookingTab = (typeof BOOKING_TABS)[number];

export interface BookingListOptions {
  cursor?: TimeCursor;
  limit?: number;
  sport?: Sport;
}

interface TabDefinition {
  trainerCondition: string;
  familyCondition: string;
  direction: 'asc' | 'desc';
}

const PAGE_SIZE = 15;

// `is_live` selects the partial indexes, which keep a long history from slowing the first two tabs.
const TABS: Record<BookingTab, TabDefinition> = {
  upcoming: {trainerCondition: `is_live and status = 'confirmed'`, familyCondition: `is_live and status = 'confirmed'`, direction: 'asc'},
  pending: {trainerCondition: `is_live and status in ('pending', 'capturing')`, familyCondition: `is_live and status <> 'confirmed'`, direction: 'asc'},
  past: {
    trainerCondition: `not is_live and status <> 'abandoned'`,
    familyCondition: `not is_live and (status <> 'abandoned' or needs_approval)`,
    direction: 'desc',
  },
};

/** Selects the ids on the page from one bounded index scan for each way in which the viewer can take part. */
function buildPageIdsQuery({trainerCondition, familyCondition, direction}: TabDefinition): SQL {
  const [viewerId, sport, limit] = ['viewerId', 'sport', 'limit'].map((name) => sql.placeholder(name));
  const orderAndLimit = sql`order by start_at ${sql.raw(direction)}, id ${sql.raw(direction)} limit ${limit}`;
  const buildScan = (owner: SQL, condition: string): SQL => sql`(
    select id, start_at from bookings
    where ${owner} and ${sql.raw(condition)} and (${sport}::text is null or sport = ${sport})
      and (start_at, id) ${sql.raw(direction === 'asc' ? '>' : '<')} (${sql.placeholder('cursorStartAt')}, ${sql.placeholder('cursorId')})
    ${orderAndLimit}
  )`;
  return sql`select id from (
    ${buildScan(sql`trainer_id = ${viewerId}`, trainerCondition)}
    union ${buildScan(sql`booked_by_id = ${viewerId}`, familyCondition)}
    union select scan.*
      from (select ${viewerId}::uuid as member_id union all select child_id from guardianships where guardian_id = ${viewerId}) household,
      lateral ${buildScan(sql`athlete_id = household.member_id`, familyCondition)} scan
  ) candidates ${orderAndLimit}`;
}

const statementGetters = mapValues(TABS, (definition, tab) => cacheStatement((db) => db.select(summaryColumns).from(bookings)
  .innerJoin(athletes, eq(athletes.id, bookings.athleteId))
  .innerJoin(trainers, eq(trainers.id, bookings.trainerId))
  .where(sql`${bookings.id} = any(array(${buildPageIdsQuery(definition)}))`)
  .orderBy(sql`${bookings.startAt} ${sql.raw(definition.direction)}, ${bookings.id} ${sql.raw(definition.direction)}`)
  .prepare(`list_${tab}_bookings`)));

/** The bookings that `viewer` gives, attends or pays for, and those of their children. Past is newest first; the others are soonest first. */
export async function listBookings(context: ServerContext, viewer: Viewer, tab: BookingTab, options: BookingListOptions = {}): Promise<Page<BookingSummary>> {
  const now = context.clock.now();
  const {limit = PAGE_SIZE, sport = null} = options;
  const [cursorStartAt, cursorId] = options.cursor ?? (TABS[tab].direction === 'asc' ? FIRST_ASCENDING_CURSOR : FIRST_DESCENDING_CURSOR);
  const rows = await statementGetters[tab](context.db).execute({viewerId: viewer.id, now, sport, cursorStartAt, cursorId, limit: limit + 1});
  const {items, nextCursor} = buildPage(rows, limit, ({startAt, id}) => [startAt.toISOString(), id]);
  const summaries = items.flatMap((row) => {
    const participant = findParticipant(row, viewer, now);
    return participant ? [buildBookingSummary(row, participant, now)] : [];
  });
  return {items: summaries, nextCursor};
}
