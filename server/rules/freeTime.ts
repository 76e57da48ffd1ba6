import {type TrainerFilters} from '@repside/contract/inputs/trainerFilters';
import {SESSION_MINUTES} from '@repside/contract/money';
import {addLocalDays, getLocalDate, getMinuteOfDay, getWeekday, type LocalDate, MINUTES_PER_DAY} from '@repside/contract/time';
import {FREE_TIME_DAY_COUNT} from '@repside/contract/trainers';
import {type FacilitySchedule, hasFreeSpace} from './facilitySchedule';
import {listOpenStarts, type MinuteRange, type Schedule} from './slots';

export interface TrainerCalendar {
  schedule: Schedule;
  /** The facilities to which the trainer's sessions are limited. Null when the trainer has a training location of their own. */
  facilitySchedules: FacilitySchedule[] | null;
}

/** A range of the trainer's local time on each of `weekdays`. */
export type TimeWindow = MinuteRange & {weekdays: number[]};

const [SHORTEST_SESSION_MINUTES] = SESSION_MINUTES;

export function getTimeWindow({weekdays, startMinute, endMinute}: TrainerFilters): TimeWindow | undefined {
  if (weekdays === undefined && startMinute === undefined && endMinute === undefined) return undefined;
  return {weekdays: [...weekdays ?? '0123456'].map(Number), startMinute: startMinute ?? 0, endMinute: endMinute ?? MINUTES_PER_DAY};
}

/** The starts on `date` at which the shortest session can be booked at one or more of the trainer's locations. */
export function listFreeStarts({schedule, facilitySchedules}: TrainerCalendar, date: LocalDate, now: Date): Date[] {
  const starts = listOpenStarts(schedule, date, SHORTEST_SESSION_MINUTES, now);
  if (!facilitySchedules) return starts;
  return starts.filter((start) => facilitySchedules.some((facility) => hasFreeSpace(facility, start.getTime(), SHORTEST_SESSION_MINUTES)));
}

function isSessionWithin(window: MinuteRange, start: Date, timeZone: string): boolean {
  const startMinute = getMinuteOfDay(start, timeZone);
  return window.startMinute <= startMinute && startMinute + SHORTEST_SESSION_MINUTES <= window.endMinute;
}

/** The first free start within `FREE_TIME_DAY_COUNT` dates. With `window`, the whole session must lie inside it. */
export function findNextFreeStart(calendar: TrainerCalendar, now: Date, window?: TimeWindow): Date | null {
  const {timeZone} = calendar.schedule;
  const today = getLocalDate(now, timeZone);
  const todayWeekday = getWeekday(today);
  for (let dayIndex = 0; dayIndex < FREE_TIME_DAY_COUNT; dayIndex += 1) {
    if (window && !window.weekdays.includes((todayWeekday + dayIndex) % 7)) continue;
    const starts = listFreeStarts(calendar, addLocalDays(today, dayIndex), now);
    const start = window ? starts.find((candidate) => isSessionWithin(window, candidate, timeZone)) : starts[0];
    if (start) return start;
  }
  return null;
}
