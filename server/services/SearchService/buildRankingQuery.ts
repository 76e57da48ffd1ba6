import {EARTH_RADIUS_MI} from '@repside/contract/geo';
import {MAX_TRAVEL_RADIUS_MI} from '@repside/contract/trainers';
import {type SQL, sql} from 'drizzle-orm';
import {buildOpaqueParameter} from '#server/db/queries';
import {listedProfileCondition} from '#server/services/TrainerService/listedTrainers';

const EARTH_DIAMETER = sql.raw(`${2 * EARTH_RADIUS_MI}::float8`);
const MAX_RADIUS = sql.raw(String(MAX_TRAVEL_RADIUS_MI));
/** A null limit removes no rows, but makes the planner scan an index in order instead of reading and sorting every row in range. */
const UNKNOWN_LIMIT = sql`(select null::integer)`;

const origin = sql`(select locate_on_sphere(${sql.placeholder('lat')}, ${sql.placeholder('lng')}))`;
const rankVersion = buildOpaqueParameter('rankVersion', 'bigint');
const afterDistance = buildOpaqueParameter('afterDistanceMi', 'float8');
const afterRating = buildOpaqueParameter('afterRating', 'float8');
const afterId = buildOpaqueParameter('afterId', 'uuid');
const windowMinutes = buildOpaqueParameter('windowMinutes', 'int4multirange');
const limit = buildOpaqueParameter('limit', 'integer');

/** Miles from the origin to a row of `trainer_places`. */
const placeDistance = sql`${EARTH_DIAMETER} * asin((position <-> ${origin}) / ${EARTH_DIAMETER})`;
const isPlaceInStates = sql`place.state = any(${buildOpaqueParameter('states', 'text[]')})`;

/** Tests a row of `trainer_profiles` at `place`. A filter that is null passes `is not false`. */
const buildMatchCondition = (isStatewide: boolean): SQL => sql`
  ${listedProfileCondition}
  ${isStatewide ? undefined : sql`and travel_radius_mi >= place.distance_mi`}
  and (hourly_rate_cents >= ${buildOpaqueParameter('minPriceCents', 'integer')}) is not false
  and (hourly_rate_cents <= ${buildOpaqueParameter('maxPriceCents', 'integer')}) is not false
  and (gender = ${buildOpaqueParameter('gender', 'text')} or ${buildOpaqueParameter('gender', 'text')} is null)
  and (${buildOpaqueParameter('sport', 'text')} is null or ${buildOpaqueParameter('sport', 'text')} = any(sports))
  and (${buildOpaqueParameter('specialty', 'text')} is null or ${buildOpaqueParameter('specialty', 'text')} = any(specialties))
  and (weekly_minutes && ${windowMinutes}) is not false`;

/** The place and rating at `rankVersion` of each trainer for whom either has changed since. Empty when `rankVersion` is null. */
const oldRanksQuery = sql`
  select distinct on (trainer_id) trainer_id, old_place_id, old_rating_avg
  from (select * from trainer_rank_changes where id > ${rankVersion} order by id limit ${UNKNOWN_LIMIT}) later_changes
  order by trainer_id, id`;

/**
 * Walks ZIP centres outwards and reads each one's best-rated matches from `trainer_profiles_search`. The lateral join is a nested loop,
 * so rows arrive in order of distance, then rating, and the walk stops at `limit`.
 */
const buildUnchangedRanksQuery = (isStatewide: boolean): SQL => sql`
  select candidate.user_id, place.distance_mi, place.distance_mi as sort_distance_mi, candidate.rating_avg as sort_rating
  from (
    select id, state, weekly_minutes, ${placeDistance} as distance_mi
    from trainer_places
    ${isStatewide ? undefined : sql`where position <@ (select cube_enlarge(${origin}, ${MAX_RADIUS}, 3))`}
    order by position <-> ${origin}
    limit ${UNKNOWN_LIMIT}
  ) place
  cross join lateral (
    select user_id, rating_avg from trainer_profiles
    where place_id = place.id and ${buildMatchCondition(isStatewide)}
      and (rating_avg, user_id) < (case when place.distance_mi = ${afterDistance} then ${afterRating} else 'infinity' end, ${afterId})
      and user_id <> all(array(select trainer_id from old_ranks))
    order by rating_avg desc, user_id desc
    limit ${limit}
  ) candidate
  where place.distance_mi >= ${afterDistance} and ${isPlaceInStates} and (place.weekly_minutes && ${windowMinutes}) is not false
  limit ${limit}`;

/** The trainers in `old_ranks`, who match by their current values and sort by their old ones. `limit 1` keeps the join a nested loop. */
const buildChangedRanksQuery = (isStatewide: boolean): SQL => sql`
  select trainer_id, current_place.distance_mi, old_distance_mi, old_rating_avg
  from (select *, (select ${placeDistance} from trainer_places where id = old_place_id) as old_distance_mi from old_ranks) old_rank
  cross join lateral (
    select place.distance_mi from trainer_profiles
    join (select id, state, ${placeDistance} as distance_mi from trainer_places) place on place.id = place_id
    where user_id = trainer_id and ${isPlaceInStates} and ${buildMatchCondition(isStatewide)}
    limit 1
  ) current_place
  where (-old_distance_mi, old_rating_avg, trainer_id) < (-${afterDistance}, ${afterRating}, ${afterId})`;

/** The id of the last row of `trainer_rank_changes` that the order reflects: the given one, or else the latest. */
export const rankVersionColumn = sql`coalesce(${rankVersion}, (select max(id) from trainer_rank_changes), 0)`;

/** Selects `user_id`, `distance_mi`, `sort_distance_mi` and `sort_rating` of the next `limit` matches, in their order at `rankVersion`. */
export const buildRankingQuery = (isStatewide: boolean): SQL => sql`
  with old_ranks as (${oldRanksQuery})
  (${buildUnchangedRanksQuery(isStatewide)}) union all (${buildChangedRanksQuery(isStatewide)})
  order by sort_distance_mi, sort_rating desc, user_id desc
  limit ${limit}`;
