import {convertEventToInput, type EventDetails, type EventInput} from '@repside/contract/inputs/teamEvents';
import {calculateDurationMinutes, type EventTiming, getFirstDate, getLastDate, hasClockTime, parseClockTime} from '@repside/contract/teamEvents';
import {addLocalDays, DAY_MS, type LocalDate, MINUTES_PER_DAY, resolveInstant} from '@repside/contract/time';
import {addMinutes} from 'date-fns/addMinutes';
import {pick, pickBy, range} from 'es-toolkit';

interface Interval {
  startAt: Date;
  endAt: Date;
}

const COPIED_FIELDS = ['kind', 'title', 'uniform', 'locationName', 'locationAddress', 'notes', 'timeZone'] as const;
const TIME_FIELDS = ['isTimeTbd', 'startTime', 'endTime'] as const;
const VENUE_FIELDS = ['timeZone', 'locationName', 'locationAddress'] as const;

export type EventValues = Interval & EventDetails;

const countDaysBetween = (from: LocalDate, to: LocalDate): number => (Date.parse(to) - Date.parse(from)) / DAY_MS;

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

/** Applies to `occurrence` only what `input` changes in `editedEvent`, so that its own earlier edits survive. */
export function applySeriesEdit(occurrence: EventValues, editedEvent: EventValues, input: EventInput): EventValues {
  const before = convertEventToInput(editedEvent);
  const changes = pickBy(input, (value, field) => value !== before[field]);
  const timeChanges = TIME_FIELDS.some((field) => field in changes) && pick(input, TIME_FIELDS);
  const date = addLocalDays(getFirstDate(occurrence), countDaysBetween(before.date, input.date));
  return buildEventValues({...convertEventToInput(occurrence), ...changes, ...timeChanges}, date);
}

/** A game moves with a tournament whose first and last days move equally, and follows the venue fields that it shared with it. */
export function applyTournamentEdit(game: EventValues, before: EventValues, after: EventValues): EventValues {
  const dayCount = countDaysBetween(getFirstDate(before), getFirstDate(after));
  const isShifted = dayCount === countDaysBetween(getLastDate(before), getLastDate(after));
  const venue = pick(after, VENUE_FIELDS.filter((field) => game[field] === before[field]));
  return buildEventValues({...convertEventToInput(game), ...venue}, addLocalDays(getFirstDate(game), isShifted ? dayCount : 0));
}

export const isWithinTournament = (game: EventTiming, tournament: EventTiming): boolean =>
  getFirstDate(game) >= getFirstDate(tournament) && getFirstDate(game) <= getLastDate(tournament);

/** Sets `tournamentId` on each game whose date lies within exactly one tournament in `events`. */
export function linkTournamentGames<Event extends EventTiming & {id: string}>(events: Event[]): (Event & {tournamentId: string | null})[] {
  const tournaments = events.filter(({kind}) => kind === 'tournament');
  return events.map((event) => {
    const [match, secondMatch] = event.kind === 'game' ? tournaments.filter((tournament) => isWithinTournament(event, tournament)) : [];
    return {...event, tournamentId: match && !secondMatch ? match.id : null};
  });
}
