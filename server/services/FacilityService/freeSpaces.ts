import {type Sport} from '@repside/contract/sports';
import {eq, sql} from 'drizzle-orm';
import {cacheStatement} from '#server/db/queries';
import {facilities} from '#server/db/schema/facilities';
import {type FacilitySchedule, findFreeSpaceIds, listOpenIntervals, type OpeningWindow} from '#server/rules/facilitySchedule';
import {type ServerContext} from '#server/ServerContext';
import {lockFacility} from './ownedFacilities';

export interface SpaceQuery {
  facilityId: string;
  trainerId: string;
  startAt: Date;
  endAt: Date;
  /** The session's sport. Defaults to that of `ignoreBookingId`, and then to any of the trainer's sports. */
  sport?: Sport | null;
  /** A booking that is being moved. Its time counts as free, and its space is listed first. */
  ignoreBookingId?: string;
}

const {placeholder} = sql;

// The lower bound on `booking.start_at` limits the index scan; no session lasts 3 hours.
const getScheduleStatement = cacheStatement((db) => db.select({
  timeZone: facilities.timeZone,
  windows: sql<OpeningWindow[] | null>`(
    select hours.windows from facility_hours hours where hours.facility_id = facilities.id order by hours.effective_date desc limit 1
  )`,
  spaces: sql<FacilitySchedule['spaces']>`to_json(array(
    select json_build_object('id', space.id, 'busyIntervals', array(
      select json_build_object('start', (date_part('epoch', start_at) * 1000)::bigint, 'end', (date_part('epoch', end_at) * 1000)::bigint)
      from (
        select booking.start_at, booking.end_at from bookings booking
        where booking.space_id = space.id and booking.is_live and booking.id is distinct from ${placeholder('ignoreBookingId')}::uuid
          and booking.start_at > ${placeholder('startAt')}::timestamptz - interval '3 hours'
        union all
        select block.start_at, block.end_at from facility_blocks block
        where block.facility_id = facilities.id and (block.space_id is null or block.space_id = space.id)
      ) busy
      where end_at > ${placeholder('startAt')} and start_at < ${placeholder('endAt')}
    ))
    from facility_links link
    join trainer_profiles trainer on trainer.user_id = link.trainer_id
    left join bookings moved on moved.id = ${placeholder('ignoreBookingId')}::uuid
    join facility_spaces space on space.facility_id = link.facility_id and space.removed_date is null
      and coalesce(coalesce(${placeholder('sport')}::text, moved.sport) = any(space.sports), space.sports && trainer.sports)
    where link.facility_id = facilities.id and link.trainer_id = ${placeholder('trainerId')} and link.status = 'linked'
    order by space.id is distinct from moved.space_id, space.position
  ))`,
}).from(facilities).where(eq(facilities.id, placeholder('facilityId'))).prepare('load_facility_schedule'));

/** Loads, in one query, the spaces that host the session's sport from `startAt` to `endAt`. An unlinked trainer gets none. */
export async function loadFacilitySchedule({db}: ServerContext, query: SpaceQuery): Promise<FacilitySchedule> {
  const [row] = await getScheduleStatement(db).execute({...query, sport: query.sport ?? null, ignoreBookingId: query.ignoreBookingId ?? null});
  if (!row?.windows) return {openIntervals: [], spaces: []};
  return {openIntervals: listOpenIntervals(row.windows, row.timeZone, query.startAt, query.endAt), spaces: row.spaces};
}

/** Locks the facility and lists the spaces that the session can take, preferred first. Empty when the facility is closed or full. */
export async function listFreeSpaceIds(transaction: ServerContext, query: SpaceQuery): Promise<string[]> {
  await lockFacility(transaction, query.facilityId);
  return findFreeSpaceIds(await loadFacilitySchedule(transaction, query), {start: query.startAt.getTime(), end: query.endAt.getTime()});
}
