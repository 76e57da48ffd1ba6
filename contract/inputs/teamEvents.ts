import {z} from 'zod';
import {
  calculateDurationMinutes, EVENT_KINDS, EVENT_SIDES, type EventTiming, getClockTime, getFirstDate, getLastDate, hasClockTime, MAX_TOURNAMENT_DAYS,
} from '../teamEvents';
import {VENUE_TIME_ZONES} from '../teams';
import {addLocalDays} from '../time';
import {createLineSchema, createTextSchema, localDateSchema} from './fields';

const MAX_REPEAT_WEEKS = 52;
const MAX_OVERNIGHT_MINUTES = 6 * 60;

const clockTimeSchema = z.string().regex(/^$|^([01]\d|2[0-3]):[0-5]\d$/, 'Choose a time');
const optionalDateSchema = z.union([localDateSchema, z.literal('')], 'Choose a date');

export const seriesScopeSchema = z.enum(['one', 'following']);
export type SeriesScope = z.infer<typeof seriesScopeSchema>;

const eventFieldsSchema = z.object({
  kind: z.enum(EVENT_KINDS),
  title: createLineSchema(80),
  opponent: createLineSchema(60),
  side: z.enum(EVENT_SIDES).nullable(),
  uniform: createLineSchema(40),
  locationName: createLineSchema(80),
  locationAddress: createLineSchema(160),
  notes: createTextSchema(1000),
  timeZone: z.enum(VENUE_TIME_ZONES, 'Choose a time zone'),
  date: localDateSchema,
  /** A tournament's last day. Empty for a one-day tournament. */
  lastDate: optionalDateSchema,
  isTimeTbd: z.boolean(),
  startTime: clockTimeSchema,
  endTime: clockTimeSchema,
  arrivalMinutes: z.number().int().min(0, 'Arrival must be before the start').max(240, 'Arrive at most 4 hours early'),
  /** Read only when creating. Null for an event that does not repeat. */
  repeatUntil: optionalDateSchema.nullable(),
  /** Read only when creating a game. */
  tournamentId: z.uuid().nullable(),
  /** Read only when editing an event of a series. */
  scope: seriesScopeSchema,
});
export type EventInput = z.infer<typeof eventFieldsSchema>;

function findTimeErrors({startTime, endTime}: EventInput): Record<string, string> {
  if (!startTime) return {startTime: 'Choose a start time'};
  if (!endTime) return {endTime: 'Choose an end time'};
  const isOvernight = endTime < startTime && calculateDurationMinutes(startTime, endTime) <= MAX_OVERNIGHT_MINUTES;
  return endTime > startTime || isOvernight ? {} : {endTime: 'The end must be after the start'};
}

function findDateErrors({kind, date, lastDate, repeatUntil}: EventInput): Record<string, string> {
  if (!localDateSchema.safeParse(date).success) return {};
  if (kind === 'tournament') {
    if (lastDate && lastDate < date) return {lastDate: 'The last day can’t be before the first'};
    return lastDate >= addLocalDays(date, MAX_TOURNAMENT_DAYS) ? {lastDate: `A tournament lasts at most ${MAX_TOURNAMENT_DAYS} days`} : {};
  }
  if (repeatUntil === null) return {};
  if (repeatUntil < addLocalDays(date, 7)) return {repeatUntil: 'Choose a date at least a week later'};
  return repeatUntil > addLocalDays(date, 7 * MAX_REPEAT_WEEKS) ? {repeatUntil: `Repeat for at most ${MAX_REPEAT_WEEKS} weeks`} : {};
}

export const eventInputSchema = eventFieldsSchema.superRefine((input, context) => {
  const errors = {...findDateErrors(input), ...(hasClockTime(input) && findTimeErrors(input))};
  for (const [field, message] of Object.entries(errors)) context.addIssue({code: 'custom', path: [field], message});
});

export const EMPTY_EVENT_INPUT: Omit<EventInput, 'timeZone'> = {
  kind: 'practice',
  title: '',
  opponent: '',
  side: null,
  uniform: '',
  locationName: '',
  locationAddress: '',
  notes: '',
  date: '',
  lastDate: '',
  isTimeTbd: false,
  startTime: '',
  endTime: '',
  arrivalMinutes: 0,
  repeatUntil: null,
  tournamentId: null,
  scope: 'one',
};

/** The fields of `EventInput` that are stored as they are entered. */
export type EventDetails = Omit<EventInput, 'date' | 'lastDate' | 'startTime' | 'endTime' | 'repeatUntil' | 'tournamentId' | 'scope'>;

export function convertEventToInput(event: EventDetails & EventTiming): EventInput {
  const {kind, title, opponent, side, uniform, locationName, locationAddress, notes, timeZone, isTimeTbd, arrivalMinutes} = event;
  const details = {kind, title, opponent, side, uniform, locationName, locationAddress, notes, timeZone, isTimeTbd, arrivalMinutes};
  const times = hasClockTime(event) && {startTime: getClockTime(event.startAt, timeZone), endTime: getClockTime(event.endAt, timeZone)};
  return {...EMPTY_EVENT_INPUT, ...details, ...times, date: getFirstDate(event), lastDate: kind === 'tournament' ? getLastDate(event) : ''};
}
