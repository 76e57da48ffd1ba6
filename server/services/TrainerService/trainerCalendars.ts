import {DAY_MS} from '@repside/contract/time';
import {FREE_TIME_DAY_COUNT} from '@repside/contract/trainers';
import {sql} from 'drizzle-orm';
import {users} from '#server/db/schema/accounts';
import {type TrainerCalendar} from '#server/rules/freeTime';
import {type Schedule} from '#server/rules/slots';
import {type ServerContext} from '#server/ServerContext';
import {buildScheduleParameters, scheduleColumns} from '#server/services/AvailabilityService/loadSchedules';
import {loadFacilitySchedule} from '#server/services/FacilityService/freeSpaces';

export interface CalendarRow extends Schedule {
  id: string;
  /** The facility of each training location; null stands for a location of the trainer's own. */
  facilityIds: (string | null)[];
}

/** Selects a `CalendarRow`. The query must join `users` and `trainer_profiles`, and be executed with `buildCalendarParameters`. */
export const calendarColumns = {
  ...scheduleColumns,
  id: users.id,
  facilityIds: sql<CalendarRow['facilityIds']>`to_json(array(select facility_id from training_locations where trainer_id = ${users.id}))`,
};

// The extra day covers a date that a daylight saving change lengthens.
const getCalendarEnd = (now: Date): Date => new Date(now.getTime() + (FREE_TIME_DAY_COUNT + 1) * DAY_MS);

export const buildCalendarParameters = (now: Date): Record<string, unknown> => buildScheduleParameters(now, getCalendarEnd(now));

/** Queries only for a trainer whose locations are all facilities. */
export async function loadCalendar(context: ServerContext, row: CalendarRow): Promise<TrainerCalendar> {
  const facilityIds = row.facilityIds.filter((facilityId) => facilityId !== null);
  if (facilityIds.length < row.facilityIds.length) return {schedule: row, facilitySchedules: null};
  const startAt = context.clock.now();
  const range = {trainerId: row.id, startAt, endAt: getCalendarEnd(startAt)};
  return {schedule: row, facilitySchedules: await Promise.all(facilityIds.map((facilityId) => loadFacilitySchedule(context, {...range, facilityId})))};
}
