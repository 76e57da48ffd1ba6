import {MINUTE_MS} from './time';

export const START_STEP_MINUTES = 30;
export const MIN_LEAD_HOURS = 3;
export const MAX_LEAD_DAYS = 60;

export const DEFAULT_SLOT_DAY_COUNT = 14;
/** Today and every later date that can hold a start. */
export const MAX_SLOT_DAY_COUNT = MAX_LEAD_DAYS + 1;

interface StartsOnDate<Instant> {
  date: string;
  /** In ascending order. */
  starts: Instant[];
}

const getEpochMs = (instant: Date | string): number => (typeof instant === 'string' ? Date.parse(instant) : instant.getTime());

/** `days` without the starts at which a `minutes`-long session would overlap one of the athlete's `sessions`. */
export function omitOverlappingStarts<Instant extends Date | string>(
  days: StartsOnDate<Instant>[], minutes: number, sessions: {startAt: Instant; endAt: Instant}[],
): StartsOnDate<Instant>[] {
  const durationMs = minutes * MINUTE_MS;
  // A start is taken when it lies strictly inside one of these ranges.
  const takenRanges = sessions.map(({startAt, endAt}) => ({from: getEpochMs(startAt) - durationMs, to: getEpochMs(endAt)}));
  return days.map(({date, starts}) => {
    const [firstStart, lastStart] = [starts[0], starts.at(-1)];
    if (!firstStart || !lastStart) return {date, starts};
    const [firstMs, lastMs] = [getEpochMs(firstStart), getEpochMs(lastStart)];
    const dayRanges = takenRanges.filter(({from, to}) => from < lastMs && firstMs < to);
    const isFree = (startMs: number): boolean => dayRanges.every(({from, to}) => startMs <= from || to <= startMs);
    return {date, starts: starts.filter((start) => isFree(getEpochMs(start)))};
  });
}
