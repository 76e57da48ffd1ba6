import {type Coordinates} from '@repside/contract/geo';
import {type TrainerFilters} from '@repside/contract/inputs/trainerFilters';
import {MINUTES_PER_DAY} from '@repside/contract/time';
import {eq, sql} from 'drizzle-orm';
import {type Database} from '#server/db/connection';
import {cacheStatement} from '#server/db/queries';
import {users} from '#server/db/schema/accounts';
import {trainerProfiles} from '#server/db/schema/trainers';
import {getTimeWindow, type TimeWindow} from '#server/rules/freeTime';
import {type ServerContext} from '#server/ServerContext';
import {buildCalendarParameters, calendarColumns, type CalendarRow} from '#server/services/TrainerService/trainerCalendars';
import {trainerSummaryColumns, type TrainerSummaryRow} from '#server/services/TrainerService/trainerSummaries';
import {buildRankingQuery, rankVersionColumn} from './buildRankingQuery';

/** A trainer's position in the order at `rankVersion`, which all pages of one search share. */
export type SearchKey = [distanceMi: number, ratingAvg: number, trainerId: string, rankVersion: number];

/** `lat` and `lng` are the centre of the trainer's ZIP code. */
export type Candidate = TrainerSummaryRow & CalendarRow & Coordinates & {distanceMi: number; searchKey: SearchKey};

export interface CandidateQuery {
  origin: Coordinates;
  states: string[];
  /** Ignores travel radii, and uses `origin` only for the order. */
  isStatewide: boolean;
  filters: TrainerFilters;
}

const FIRST_PAGE_KEY = [-1, 0, '00000000-0000-0000-0000-000000000000', null] as const;

const prepareStatement = (db: Database, isStatewide: boolean) => db
  .select({
    ...trainerSummaryColumns,
    ...calendarColumns,
    lat: users.lat,
    lng: users.lng,
    distanceMi: sql<number>`ranking.distance_mi`,
    searchKey: sql<SearchKey>`json_build_array(ranking.sort_distance_mi, ranking.sort_rating, ranking.user_id, ${rankVersionColumn})`,
  })
  .from(trainerProfiles)
  .innerJoin(sql`(${buildRankingQuery(isStatewide)}) ranking`, sql`ranking.user_id = ${trainerProfiles.userId}`)
  .innerJoin(users, eq(users.id, trainerProfiles.userId))
  .orderBy(sql`ranking.sort_distance_mi, ranking.sort_rating desc, ranking.user_id desc`)
  .prepare(isStatewide ? 'search_trainers_statewide' : 'search_trainers_nearby');

const getNearbyStatement = cacheStatement((db) => prepareStatement(db, false));
const getStatewideStatement = cacheStatement((db) => prepareStatement(db, true));

/** A multirange literal of minutes of the week, comparable with `weekly_minutes`. */
function formatWindowMinutes({weekdays, startMinute, endMinute}: TimeWindow): string {
  return `{${weekdays.map((weekday) => `[${weekday * MINUTES_PER_DAY + startMinute},${weekday * MINUTES_PER_DAY + endMinute})`).join()}}`;
}

/** Listed trainers after `afterKey` who pass the filters. The time filter is approximate: it ignores bookings, time off and facilities. */
export function listCandidates(context: ServerContext, query: CandidateQuery, limit: number, afterKey?: SearchKey): Promise<Candidate[]> {
  const {origin, states, isStatewide, filters} = query;
  const {sport = null, specialty = null, gender = null, minPriceCents = null, maxPriceCents = null} = filters;
  const [afterDistanceMi, afterRating, afterId, rankVersion] = afterKey ?? FIRST_PAGE_KEY;
  const window = getTimeWindow(filters);
  return (isStatewide ? getStatewideStatement : getNearbyStatement)(context.db).execute({
    lat: origin.lat,
    lng: origin.lng,
    states,
    sport,
    specialty,
    gender,
    minPriceCents,
    maxPriceCents,
    windowMinutes: window ? formatWindowMinutes(window) : null,
    afterDistanceMi,
    afterRating,
    afterId,
    rankVersion,
    limit,
    ...buildCalendarParameters(context.clock.now()),
  });
}
