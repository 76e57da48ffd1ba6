import {type EventInput} from '@repside/contract/inputs/teamEvents';
import {calculateDurationMinutes, type EventTiming, getFirstDate, getLastDate, hasClockTime, parseClockTime} from '@repside/contract/teamEvents';
import {addLocalDays, DAY_MS, getMinuteOfDay, type LocalDate, MINUTES_PER_DAY, resolveInstant} from '@repside/contract/time';
import {addMinutes} from 'date-fns/addMinutes';
import {differenceInMinutes} from 'date-fns/differenceInMinutes';
import {pick, range} from 'es-toolkit';

interface Interval {
  startAt: Date;
  endAt: Date;
}

const COPIED_FIELDS = ['kind', 'title', 'uniform', 'locationName', 'locationAddress', 'notes', 'timeZone'] as const;

export type EventValues = Interval & Pick<EventInput, (typeof COPIED_FIELDS)[number] | 'opponent' | 'side' | 'isTimeTbd' | 'arrivalMinutes'>;

export const countDaysBetween = (from: LocalDate, to: LocalDate): number => (Date.parse(to) - Date.parse(from)) / DAY_MS;

const resolveWholeDays = (firstDate: LocalDate, lastDate: LocalDate, timeZone: string): Interval =>
  ({startAt: resolveInstant(firstDate, 0, timeZone), endAt: resolveInstant(lastDate, MINUTES_PER_DAY, timeZone)});

function resolveInterval(input: EventInput, date: LocalDate): Interval {
  if (input.kind === 'tournament') return resolveWholeDays(date, input.lastDate || date, input.timeZone);
  if (input.isTimeTbd) return resolveWholeDays(date, date, input.timeZone);
  const startAt = resolveInstant(date, parseClockTime(input.startTime), input.timeZone);
  return {startAt, endAt: addMinutes(startAt, calculateDurationMinutes(input.startTime, input.endTime))};
}

/** The stored values of the occurrence of `input` on `date`. Fields that do not apply to its kind are cleared. */
export const buildEventValues = (input: EventInput, date: LocalDate = input.date): EventValues => ({
  ...pick(input, COPIED_FIELDS),
  ...resolveInterval(input, date),
  opponent: input.kind === 'game' ? input.opponent : '',
  side: input.kind === 'practice' ? null : input.side,
  isTimeTbd: input.kind !== 'tournament' && input.isTimeTbd,
  arrivalMinutes: hasClockTime(input) ? input.arrivalMinutes : 0,
});

export function listOccurrenceDates({kind, date, repeatUntil, tournamentId}: EventInput): LocalDate[] {
  if (!repeatUntil || kind === 'tournament' || tournamentId) return [date];
  return range(0, countDaysBetween(date, repeatUntil) + 1, 7).map((dayCount) => addLocalDays(date, dayCount));
}

/** Moves `event` by `dayCount` calendar days, keeping its wall-clock time. */
export function shiftInterval(event: EventTiming & Interval, dayCount: number): Interval {
  const date = addLocalDays(getFirstDate(event), dayCount);
  if (!hasClockTime(event)) return resolveWholeDays(date, addLocalDays(getLastDate(event), dayCount), event.timeZone);
  const startAt = resolveInstant(date, getMinuteOfDay(event.startAt, event.timeZone), event.timeZone);
  return {startAt, endAt: addMinutes(startAt, differenceInMinutes(event.endAt, event.startAt))};
}

export const isWithinTournament = (game: EventTiming, tournament: EventTiming): boolean =>
  getFirstDate(game) >= getFirstDate(tournament) && getFirstDate(game) <= getLastDate(tournament);
