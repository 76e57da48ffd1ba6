import {DAY_MS, getLocalDate} from '@repside/contract/time';
import {eq, sql} from 'drizzle-orm';
import {cacheStatement} from '#server/db/queries';
import {users} from '#server/db/schema/accounts';
import {trainerProfiles} from '#server/db/schema/trainers';
import {type Schedule} from '#server/rules/slots';
import {type ServerContext} from '#server/ServerContext';

/** Widens the loaded range to whole local dates in any time zone, plus the bookings whose gap reaches into them. */
const RANGE_MARGIN_MS = 2 * DAY_MS;

/** Selects a `Schedule`. The query must join `users` and `trainer_profiles`, and be executed with `buildScheduleParameters`. */
export const scheduleColumns = {
  timeZone: users.timeZone,
  gapMinutes: trainerProfiles.gapMinutes,
  verifiedUntil: trainerProfiles.verifiedUntil,
  windows: sql<Schedule['windows']>`(
    select coalesce(json_agg(item), '[]') from (
      select weekday, start_minute as "startMinute", end_minute as "endMinute" from availability_windows where trainer_id = ${users.id}
    ) item
  )`,
  exceptions: sql<Schedule['exceptions']>`(
    select coalesce(json_agg(item), '[]') from (
      select start_date as "startDate", end_date as "endDate", start_minute as "startMinute", end_minute as "endMinute", is_blocked as "isBlocked"
      from availability_exceptions
      where trainer_id = ${users.id} and end_date >= ${sql.placeholder('fromDate')} and start_date <= ${sql.placeholder('toDate')}
    ) item
  )`,
  busyIntervals: sql<Schedule['busyIntervals']>`(
    select coalesce(json_agg(item), '[]') from (
      select (date_part('epoch', start_at) * 1000)::bigint as "start", (date_part('epoch', end_at) * 1000)::bigint as "end"
      from bookings
      where trainer_id = ${users.id} and is_live and start_at between ${sql.placeholder('from')} and ${sql.placeholder('to')}
        and bookings.id is distinct from ${sql.placeholder('ignoreBookingId')}
    ) item
  )`,
};

export function buildScheduleParameters(rangeStart: Date, rangeEnd: Date, ignoreBookingId: string | null = null): Record<string, unknown> {
  const from = new Date(rangeStart.getTime() - RANGE_MARGIN_MS);
  const to = new Date(rangeEnd.getTime() + RANGE_MARGIN_MS);
  return {from: from.toISOString(), to: to.toISOString(), fromDate: getLocalDate(from, 'UTC'), toDate: getLocalDate(to, 'UTC'), ignoreBookingId};
}

const getSchedulesStatement = cacheStatement((db) => db.select({trainerId: users.id, ...scheduleColumns})
  .from(trainerProfiles)
  .innerJoin(users, eq(users.id, trainerProfiles.userId))
  .where(sql`${trainerProfiles.userId} = any(${sql.placeholder('trainerIds')}::uuid[])`)
  .prepare('load_schedules'));

/** Each trainer's schedule by id, in one query. It is complete for every local date that the range from `from` to `to` touches. */
export async function loadSchedules(
  {db}: ServerContext, trainerIds: string[], from: Date, to: Date, ignoreBookingId?: string,
): Promise<Map<string, Schedule>> {
  const rows = await getSchedulesStatement(db).execute({trainerIds, ...buildScheduleParameters(from, to, ignoreBookingId)});
  return new Map(rows.map((row) => [row.trainerId, row]));
}
