import {MINUTE_MS} from './time';

export const START_STEP_MINUTES = 30;
export const MIN_LEAD_HOURS = 3;
export const MAX_LEAD_DAYS = 60;

export const DEFAULT_SLOT_DAY_COUNT = 14;
/** Today and every later date that can hold a start. */
export const MAX_SLOT_DAY_COUNT = MAX_LEAD_DAYS + 1;

interface StartsOnDate<Instant> {
  date: string;
  starts: Instant[];
}

/** `days` without the starts at which a `minutes`-long session would overlap one of the athlete's `sessions`. */
export function omitOverlappingStarts<Instant extends Date | string>(
  days: StartsOnDate<Instant>[], minutes: number, sessions: {startAt: Instant; endAt: Instant}[],
): StartsOnDate<Instant>[] {
  const intervals = sessions.map(({startAt, endAt}) => ({start: new Date(startAt).getTime(), end: new Date(endAt).getTime()}));
  const isFree = (startAt: Instant): boolean => {
    const start = new Date(startAt).getTime();
    return intervals.every((interval) => interval.end <= start || start + minutes * MINUTE_MS <= interval.start);
  };
  return days.map(({date, starts}) => ({date, starts: starts.filter(isFree)}));
}
