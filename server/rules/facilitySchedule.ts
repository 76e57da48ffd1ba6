import {addLocalDays, getLocalDate, getWeekday, MINUTE_MS, resolveInstant} from '@repside/contract/time';
import {hasOverlap, type Interval, mergeIntervals, type MinuteRange} from './slots';

export type OpeningWindow = MinuteRange & {weekday: number};

/** What one trainer can book at one facility over a range of time. */
export interface FacilitySchedule {
  openIntervals: Interval[];
  /** `busyIntervals` holds the space's live bookings, its blocked time and the facility's closures. */
  spaces: {id: string; busyIntervals: Interval[]}[];
}

/** The opening hours on each local date that `from` to `to` touches, merged where they meet at midnight. */
export function listOpenIntervals(windows: OpeningWindow[], timeZone: string, from: Date, to: Date): Interval[] {
  const intervals: Interval[] = [];
  const lastDate = getLocalDate(to, timeZone);
  for (let date = getLocalDate(from, timeZone); date <= lastDate; date = addLocalDays(date, 1)) {
    const weekday = getWeekday(date);
    for (const {startMinute, endMinute} of windows.filter((window) => window.weekday === weekday)) {
      intervals.push({start: resolveInstant(date, startMinute, timeZone).getTime(), end: resolveInstant(date, endMinute, timeZone).getTime()});
    }
  }
  return mergeIntervals(intervals);
}

const isOpen = ({openIntervals}: FacilitySchedule, {start, end}: Interval): boolean => openIntervals.some((open) => open.start <= start && end <= open.end);

const isFree = (busyIntervals: Interval[], {start, end}: Interval): boolean => !busyIntervals.some((busy) => hasOverlap(busy, start, end));

/** The spaces that are open and free for the whole of `interval`, in the order of `schedule.spaces`. */
export function findFreeSpaceIds(schedule: FacilitySchedule, interval: Interval): string[] {
  if (!isOpen(schedule, interval)) return [];
  return schedule.spaces.filter(({busyIntervals}) => isFree(busyIntervals, interval)).map(({id}) => id);
}

/** Whether the facility is open, with a free space, for a `minutes`-long session that starts at `startMs` (epoch milliseconds). */
export function hasFreeSpace(schedule: FacilitySchedule, startMs: number, minutes: number): boolean {
  const interval = {start: startMs, end: startMs + minutes * MINUTE_MS};
  return isOpen(schedule, interval) && schedule.spaces.some(({busyIntervals}) => isFree(busyIntervals, interval));
}
