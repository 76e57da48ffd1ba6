import {tzOffset} from '@date-fns/tz';

export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;
export const MINUTES_PER_DAY = 24 * 60;

/** A calendar date without a time zone, as `YYYY-MM-DD`. */
export type LocalDate = string;

const lookUpOffsetMs = (epochMs: number, timeZone: string): number => tzOffset(timeZone, new Date(epochMs)) * MINUTE_MS;

const MAX_CACHED_DAYS = 4096;
const midnightOffsetsByZone = new Map<string, Map<number, number>>();
const datesByEpochDay = new Map<number, LocalDate>();

/** Cached, because `toISOString` is slow and schedules, metrics and exports format the same dates many times. */
function formatUtcDate(epochMs: number): LocalDate {
  const epochDay = Math.floor(epochMs / DAY_MS);
  const cachedDate = datesByEpochDay.get(epochDay);
  if (cachedDate !== undefined) return cachedDate;

  const date = new Date(epochMs).toISOString().slice(0, 10);
  if (datesByEpochDay.size >= MAX_CACHED_DAYS) datesByEpochDay.clear();
  datesByEpochDay.set(epochDay, date);
  return date;
}

/** The offset at 00:00 UTC of `epochDay`. Cached, because each lookup formats a date through `Intl`. */
function getMidnightOffsetMs(epochDay: number, timeZone: string): number {
  const offsets = midnightOffsetsByZone.get(timeZone) ?? new Map<number, number>();
  const cachedOffsetMs = offsets.get(epochDay);
  if (cachedOffsetMs !== undefined) return cachedOffsetMs;

  const offsetMs = lookUpOffsetMs(epochDay * DAY_MS, timeZone);
  if (offsets.size >= MAX_CACHED_DAYS) offsets.clear();
  midnightOffsetsByZone.set(timeZone, offsets.set(epochDay, offsetMs));
  return offsetMs;
}

/** A zone changes its offset at most once a day, so equal offsets at both ends of a UTC day hold throughout it. */
function getOffsetMs(epochMs: number, timeZone: string): number {
  const epochDay = Math.floor(epochMs / DAY_MS);
  const offsetMs = getMidnightOffsetMs(epochDay, timeZone);
  return offsetMs === getMidnightOffsetMs(epochDay + 1, timeZone) ? offsetMs : lookUpOffsetMs(epochMs, timeZone);
}

const getWallClockMs = (instant: Date, timeZone: string): number => instant.getTime() + getOffsetMs(instant.getTime(), timeZone);

export const getLocalDate = (instant: Date, timeZone: string): LocalDate => formatUtcDate(getWallClockMs(instant, timeZone));

export const getMinuteOfDay = (instant: Date, timeZone: string): number => Math.floor((getWallClockMs(instant, timeZone) % DAY_MS) / MINUTE_MS);

export const addLocalDays = (date: LocalDate, dayCount: number): LocalDate => formatUtcDate(Date.parse(date) + dayCount * DAY_MS);

/** 0 is Sunday. */
export const getWeekday = (date: LocalDate): number => new Date(date).getUTCDay();

/**
 * Converts a wall-clock time in `timeZone` to an instant, independently of the host's zone.
 * A repeated time resolves to its first occurrence; a skipped time moves forward by the length of the gap.
 */
export function resolveInstant(date: LocalDate, minuteOfDay: number, timeZone: string): Date {
  const wallClockMs = Date.parse(date) + minuteOfDay * MINUTE_MS;
  const offsetBeforeMs = getOffsetMs(wallClockMs - DAY_MS, timeZone);
  const offsetAfterMs = getOffsetMs(wallClockMs + DAY_MS, timeZone);
  const validOffsetMs = [offsetBeforeMs, offsetAfterMs].find((offsetMs) => getOffsetMs(wallClockMs - offsetMs, timeZone) === offsetMs);
  return new Date(wallClockMs - (validOffsetMs ?? offsetBeforeMs));
}
