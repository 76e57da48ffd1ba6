import {DAY_MS, getWeekday, HOUR_MS, type LocalDate, MINUTE_MS, resolveInstant} from '@repside/contract/time';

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
  windows: (MinuteRange & {weekday: number})[];
  exceptions: (MinuteRange & {startDate: LocalDate; endDate: LocalDate; isBlocked: boolean})[];
  busyIntervals: Interval[];
  /** No session may end after this instant. */
  verifiedUntil: Date | null;
}

const START_STEP_MS = 30 * MINUTE_MS;
const MIN_LEAD_MS = 3 * HOUR_MS;
const MAX_LEAD_MS = 60 * DAY_MS;

export function mergeIntervals(intervals: Interval[]): Interval[] {
  const merged: Interval[] = [];
  for (const interval of intervals.toSorted((left, right) => left.start - right.start)) {
    const previous = merged.at(-1);
    if (previous && interval.start <= previous.end) previous.end = Math.max(previous.end, interval.end);
    else merged.push({...interval});
  }
  return merged;
}

/** The bookable starts of a `minutes`-long session on `date`, a date in the trainer's time zone. */
export function listOpenStarts(schedule: Schedule, date: LocalDate, minutes: number, now: Date): Date[] {
  const resolveInterval = ({startMinute, endMinute}: MinuteRange): Interval => ({
    start: resolveInstant(date, startMinute, schedule.timeZone).getTime(),
    end: resolveInstant(date, endMinute, schedule.timeZone).getTime(),
  });
  const weekday = getWeekday(date);
  const gapMs = schedule.gapMinutes * MINUTE_MS;
  const exceptions = schedule.exceptions.filter(({startDate, endDate}) => startDate <= date && date <= endDate);
  const offeredRanges = [...schedule.windows.filter((window) => window.weekday === weekday), ...exceptions.filter(({isBlocked}) => !isBlocked)];
  const blockedIntervals = [
    ...exceptions.filter(({isBlocked}) => isBlocked).map(resolveInterval),
    ...schedule.busyIntervals.map(({start, end}) => ({start: start - gapMs, end: end + gapMs})),
  ];

  const durationMs = minutes * MINUTE_MS;
  const earliestStart = now.getTime() + MIN_LEAD_MS;
  const latestStart = Math.min(now.getTime() + MAX_LEAD_MS, (schedule.verifiedUntil?.getTime() ?? 0) - durationMs);
  const starts: Date[] = [];
  for (const offered of mergeIntervals(offeredRanges.map(resolveInterval))) {
    const firstStart = Math.ceil(Math.max(offered.start, earliestStart) / START_STEP_MS) * START_STEP_MS;
    for (let start = firstStart; start <= Math.min(offered.end - durationMs, latestStart); start += START_STEP_MS) {
      if (!blockedIntervals.some((blocked) => blocked.start < start + durationMs && start < blocked.end)) starts.push(new Date(start));
    }
  }
  return starts;
}
