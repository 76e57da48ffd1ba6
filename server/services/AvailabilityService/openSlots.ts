import {type Sport} from '@repside/contract/sports';
import {addLocalDays, getLocalDate, type LocalDate, MINUTES_PER_DAY, resolveInstant} from '@repside/contract/time';
import {addDays} from 'date-fns/addDays';
import {and, eq, sql} from 'drizzle-orm';
import {range} from 'es-toolkit';
import {cacheStatement} from '#server/db/queries';
import {users} from '#server/db/schema/accounts';
import {trainerProfiles} from '#server/db/schema/trainers';
import {requireRecord} from '#server/RequestError';
import {hasFreeSpace} from '#server/rules/facilitySchedule';
import {listOpenStarts, type Schedule} from '#server/rules/slots';
import {type ServerContext} from '#server/ServerContext';
import {loadFacilitySchedule} from '#server/services/FacilityService/freeSpaces';
import {listedTrainerCondition} from '#server/services/TrainerService/listedTrainers';
import {buildScheduleParameters, loadSchedules, scheduleColumns} from './loadSchedules';

export interface SlotDay {
  date: LocalDate;
  starts: Date[];
}

interface SlotOptions {
  /** Limits the starts to those at which this facility is open and has a free space for `sport`. */
  facilityId?: string | null;
  sport?: Sport;
  /** The booking being moved, whose own time counts as free. */
  ignoreBookingId?: string;
}

interface SlotQuery extends SlotOptions {
  trainerId: string;
  minutes: number;
  dayCount: number;
}

const getListedScheduleStatement = cacheStatement((db) => db.select(scheduleColumns).from(trainerProfiles)
  .innerJoin(users, eq(users.id, trainerProfiles.userId))
  .where(and(eq(users.id, sql.placeholder('trainerId')), listedTrainerCondition))
  .prepare('get_listed_schedule'));

async function buildSlotDays(context: ServerContext, schedule: Schedule, from: Date, query: SlotQuery): Promise<SlotDay[]> {
  const {trainerId, minutes, dayCount, facilityId, sport, ignoreBookingId} = query;
  const now = context.clock.now();
  const firstDate = getLocalDate(from, schedule.timeZone);
  const dates = range(dayCount).map((dayIndex) => addLocalDays(firstDate, dayIndex));
  const days = dates.map((date) => ({date, starts: listOpenStarts(schedule, date, minutes, now)}));
  if (!facilityId) return days;

  const startAt = resolveInstant(firstDate, 0, schedule.timeZone);
  const endAt = resolveInstant(firstDate, dayCount * MINUTES_PER_DAY, schedule.timeZone);
  const facility = await loadFacilitySchedule(context, {facilityId, trainerId, sport, startAt, endAt, ignoreBookingId});
  return days.map(({date, starts}) => ({date, starts: starts.filter((start) => hasFreeSpace(facility, start.getTime(), minutes))}));
}

/** The open starts of a listed trainer on `query.dayCount` dates, from today in the trainer's time zone. */
export async function listSlotDays(context: ServerContext, query: SlotQuery): Promise<SlotDay[]> {
  const now = context.clock.now();
  const [schedule] = await getListedScheduleStatement(context.db).execute({
    trainerId: query.trainerId,
    launchStates: context.settings.LAUNCH_STATES,
    ...buildScheduleParameters(now, addDays(now, query.dayCount), query.ignoreBookingId),
  });
  return buildSlotDays(context, requireRecord(schedule, 'trainer'), now, query);
}

export async function isSlotOpen(context: ServerContext, trainer: {id: string}, startAt: Date, minutes: number, options: SlotOptions = {}): Promise<boolean> {
  const schedule = requireRecord((await loadSchedules(context, [trainer.id], startAt, startAt, options.ignoreBookingId)).get(trainer.id), 'trainer');
  const days = await buildSlotDays(context, schedule, startAt, {...options, trainerId: trainer.id, minutes, dayCount: 1});
  return days.flatMap(({starts}) => starts).some((start) => start.getTime() === startAt.getTime());
}
