import {type Coordinates, EARTH_RADIUS_MI} from '@repside/contract/geo';
import {type TrainerFilters} from '@repside/contract/inputs/trainerFilters';
import {MINUTES_PER_DAY} from '@repside/contract/time';
import {MAX_TRAVEL_RADIUS_MI} from '@repside/contract/trainers';
import {eq, type SQL, sql} from 'drizzle-orm';
import {type Database} from '#server/db/connection';
import {cacheStatement} from '#server/db/queries';
import {users} from '#server/db/schema/accounts';
import {trainerProfiles} from '#server/db/schema/trainers';
import {getTimeWindow, type TimeWindow} from '#server/rules/freeTime';
import {type ServerContext} from '#server/ServerContext';
import {listedProfileCondition} from '#server/services/TrainerService/listedTrainers';
import {buildCalendarParameters, calendarColumns, type CalendarRow} from '#server/services/TrainerService/trainerCalendars';
import {trainerSummaryColumns, type TrainerSummaryRow} from '#server/services/TrainerService/trainerSummaries';

export type SearchKey = [distanceMi: number, ratingAvg: number, trainerId: string];

/** `lat` and `lng` are the centre of the trainer's ZIP code. */
export type Candidate = TrainerSummaryRow & CalendarRow & Coordinates & {distanceMi: number};

export interface CandidateQuery {
  origin: Coordinates;
  states: string[];
  /** Ignores travel radii, and uses `origin` only for the order. */
  isStatewide: boolean;
  filters: TrainerFilters;
}

const FIRST_PAGE_KEY: SearchKey = [-1, 0, '00000000-0000-0000-0000-000000000000'];
const EARTH_DIAMETER = sql.raw(`${2 * EARTH_RADIUS_MI}::float8`);
const MAX_RADIUS = sql.raw(String(MAX_TRAVEL_RADIUS_MI));
/** A null limit removes no rows, but makes the planner scan the index nearest first instead of sorting every place in range. */
const UNKNOWN_LIMIT = sql`(select null::integer)`;

/** A subquery hides the value from the planner, which then reuses one generic plan instead of planning every request. */
const bindValue = (name: string, type: string): SQL => sql`(select ${sql.placeholder(name)}::${sql.raw(type)})`;

/**
 * Walks ZIP centres outwards and reads each one's best-rated matches from `trainer_profiles_search`. The lateral join is a nested loop,
 * so rows arrive in order of distance, then rating, and the walk stops at `limit`. A filter that is null passes `is not false`.
 */
function buildNearestQuery(isStatewide: boolean): SQL {
  const origin = sql`(select locate_on_sphere(${sql.placeholder('lat')}, ${sql.placeholder('lng')}))`;
  const afterDistance = bindValue('afterDistanceMi', 'float8');
  const windowMinutes = bindValue('windowMinutes', 'int4multirange');
  const limit = bindValue('limit', 'integer');
  return sql`
    select place.distance_mi, candidate.user_id
    from (
      select id, state, weekly_minutes, ${EARTH_DIAMETER} * asin((position <-> ${origin}) / ${EARTH_DIAMETER}) as distance_mi
      from trainer_places
      ${isStatewide ? undefined : sql`where position <@ (select cube_enlarge(${origin}, ${MAX_RADIUS}, 3))`}
      order by position <-> ${origin}
      limit ${UNKNOWN_LIMIT}
    ) place
    cross join lateral (
      select user_id from trainer_profiles
      where place_id = place.id and ${listedProfileCondition}
        and (rating_avg, user_id) < (
          case when place.distance_mi = ${afterDistance} then ${bindValue('afterRating', 'float8')} else 'infinity' end, ${bindValue('afterId', 'uuid')}
        )
        ${isStatewide ? undefined : sql`and travel_radius_mi >= place.distance_mi`}
        and (hourly_rate_cents >= ${bindValue('minPriceCents', 'integer')}) is not false
        and (hourly_rate_cents <= ${bindValue('maxPriceCents', 'integer')}) is not false
        and (gender = ${bindValue('gender', 'text')} or ${bindValue('gender', 'text')} is null)
        and (${bindValue('sport', 'text')} is null or ${bindValue('sport', 'text')} = any(sports))
        and (${bindValue('specialty', 'text')} is null or ${bindValue('specialty', 'text')} = any(specialties))
        and (weekly_minutes && ${windowMinutes}) is not false
      order by rating_avg desc, user_id desc
      limit ${limit}
    ) candidate
    where place.distance_mi >= ${afterDistance}
      and place.state = any(${bindValue('states', 'text[]')}::text[])
      and (place.weekly_minutes && ${windowMinutes}) is not false
    limit ${limit}`;
}

const prepareStatement = (db: Database, isStatewide: boolean) => db
  .select({...trainerSummaryColumns, ...calendarColumns, lat: users.lat, lng: users.lng, distanceMi: sql<number>`nearest.distance_mi`})
  .from(trainerProfiles)
  .innerJoin(sql`(${buildNearestQuery(isStatewide)}) nearest`, sql`nearest.user_id = ${trainerProfiles.userId}`)
  .innerJoin(users, eq(users.id, trainerProfiles.userId))
  .orderBy(sql`nearest.distance_mi, ${trainerProfiles.ratingAvg} desc, ${users.id} desc`)
  .prepare(isStatewide ? 'search_trainers_statewide' : 'search_trainers_nearby');

const getNearbyStatement = cacheStatement((db) => prepareStatement(db, false));
const getStatewideStatement = cacheStatement((db) => prepareStatement(db, true));

/** A multirange literal of minutes of the week, comparable with `weekly_minutes`. */
function formatWindowMinutes({weekdays, startMinute, endMinute}: TimeWindow): string {
  return `{${weekdays.map((weekday) => `[${weekday * MINUTES_PER_DAY + startMinute},${weekday * MINUTES_PER_DAY + endMinute})`).join()}}`;
}

/** Listed trainers after `afterKey` who pass the filters. The time filter is approximate: it ignores bookings, time off and facilities. */
export function listCandidates(context: ServerContext, query: CandidateQuery, limit: number, afterKey: SearchKey = FIRST_PAGE_KEY): Promise<Candidate[]> {
  const {origin, states, isStatewide, filters} = query;
  const {sport = null, specialty = null, gender = null, minPriceCents = null, maxPriceCents = null} = filters;
  const [afterDistanceMi, afterRating, afterId] = afterKey;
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
    limit,
    ...buildCalendarParameters(context.clock.now()),
  });
}
