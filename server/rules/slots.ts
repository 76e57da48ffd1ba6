import {MAX_LEAD_DAYS, MIN_LEAD_HOURS, START_STEP_MINUTES} from '@repside/contract/availability';
import {type WeeklyWindow} from '@repside/contract/inputs/availability';
import {DAY_MS, getWeekday, HOUR_MS, type LocalDate, MINUTE_MS, resolveInstant} from '@repside/contract/time';
import {range} from 'es-toolkit';

export interface MinuteRange {
  startMinute: number;
  endMinute: number;
}

/** A half-open range of epoch milliseconds. */
export interface Interval {
  start: number;
  end: number;
}

export interface Schedule {
  timeZone: string;
  gapMinutes: number;
  windows: WeeklyWindow[];
  exceptions: (MinuteRange & {startDate: LocalDate; endDate: LocalDate; isBlocked: boolean})[];
  busyIntervals: Interval[];
  /** No session may end after this instant. */
  verifiedUntil: Date | null;
}

const START_STEP_MS = START_STEP_MINUTES * MINUTE_MS;
const MIN_LEAD_MS = MIN_LEAD_HOURS * HOUR_MS;
const MAX_LEAD_MS = MAX_LEAD_DAYS * DAY_MS;

export const hasOverlap = (interval: Interval, start: number, end: number): boolean => interval.start < end && start < interval.end;

export function mergeIntervals(intervals: Interval[]): Interval[] {
  const merged: Interval[] = [];
  for (const interval of intervals.toSorted((left, right) => left.start - right.start)) {
    const previous = merged.at(-1);
    if (previous && interval.start <= previous.end) previous.end = Math.max(previous.end, interval.end);
    else merged.push({...interval});
  }
  return merged;
}

/** Merges the windows of each weekday that overlap or touch, and sorts them. */
export const mergeWindows = (windows: WeeklyWindow[]): WeeklyWindow[] => range(7).flatMap((weekday) => {
  const intervals = windows.filter((window) => window.weekday === weekday).map((window) => ({start: window.startMinute, end: window.endMinute}));
  return mergeIntervals(intervals).map(({start, end}) => ({weekday, startMinute: start, endMinute: end}));
});

/** The bookable starts of a `minutes`-long session on `date`, a date in the trainer's time zone, in ascending order. */
export function listOpenStarts(schedule: Schedule, date: LocalDate, minutes: number, now: Date): Date[] {
  const resolveInterval = ({startMinute, endMinute}: MinuteRange): Interval => ({
    start: resolveInstant(date, startMinute, schedule.timeZone).getTime(),
    end: resolveInstant(date, endMinute, schedule.timeZone).getTime(),
  });
  const weekday = getWeekday(date);
  const exceptions = schedule.exceptions.filter(({startDate, endDate}) => startDate <= date && date <= endDate);
  const offeredRanges = [...schedule.windows.filter((window) => window.weekday === weekday), ...exceptions.filter(({isBlocked}) => !isBlocked)];
  const timeOffIntervals = exceptions.filter(({isBlocked}) => isBlocked).map(resolveInterval);

  const gapMs = schedule.gapMinutes * MINUTE_MS;
  const durationMs = minutes * MINUTE_MS;
  const earliestStart = now.getTime() + MIN_LEAD_MS;
  const latestStart = Math.min(now.getTime() + MAX_LEAD_MS, (schedule.verifiedUntil?.getTime() ?? 0) - durationMs);
  const starts: Date[] = [];
  for (const offered of mergeIntervals(offeredRanges.map(resolveInterval))) {
    const busyIntervals = schedule.busyIntervals.filter((busy) => hasOverlap(busy, offered.start - gapMs, offered.end + gapMs));
    const firstStart = Math.ceil(Math.max(offered.start, earliestStart) / START_STEP_MS) * START_STEP_MS;
    const lastStart = Math.min(offered.end - durationMs, latestStart);
    for (let start = firstStart; start <= lastStart; start += START_STEP_MS) {
      const end = start + durationMs;
      if (timeOffIntervals.some((timeOff) => hasOverlap(timeOff, start, end))) continue;
      if (busyIntervals.some((busy) => hasOverlap(busy, start - gapMs, end + gapMs))) continue;
      starts.push(new Date(start));
    }
  }
  return starts;
}
