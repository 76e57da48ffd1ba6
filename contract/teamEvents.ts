import {formatInstant} from './formatTime';
import {getLocalDate, getMinuteOfDay, type LocalDate, MINUTE_MS, MINUTES_PER_DAY} from './time';

export const EVENT_KINDS = ['practice', 'game', 'tournament'] as const;
export type EventKind = (typeof EVENT_KINDS)[number];
export const EVENT_KIND_LABELS = {practice: 'Practice', game: 'Game', tournament: 'Tournament'} as const;

export const EVENT_SIDES = ['home', 'away'] as const;
export const EVENT_SIDE_LABELS = {home: 'Home', away: 'Away'} as const;

export const RSVP_ANSWERS = ['going', 'maybe', 'out'] as const;
export type RsvpAnswer = (typeof RSVP_ANSWERS)[number];
export const RSVP_LABELS = {going: 'Going', maybe: 'Maybe', out: 'Not going'} as const;

export const ANSWER_FILTERS = ['all', ...RSVP_ANSWERS, 'noReply'] as const;
export type AnswerFilter = (typeof ANSWER_FILTERS)[number];

export const MAX_TOURNAMENT_DAYS = 14;
export const DEFAULT_EVENT_MINUTES = 90;

export interface EventNaming {
  kind: EventKind;
  title: string;
  opponent: string;
  side: (typeof EVENT_SIDES)[number] | null;
}

/** An event without a clock time runs from midnight to midnight in `timeZone`. */
export interface EventTiming {
  kind: string;
  startAt: Date | string;
  endAt: Date | string;
  timeZone: string;
  isTimeTbd: boolean;
}

export const hasClockTime = ({kind, isTimeTbd}: Pick<EventTiming, 'kind' | 'isTimeTbd'>): boolean => kind !== 'tournament' && !isTimeTbd;

export const getFirstDate = ({startAt, timeZone}: EventTiming): LocalDate => getLocalDate(new Date(startAt), timeZone);

export const getLastDate = ({endAt, timeZone}: EventTiming): LocalDate => getLocalDate(new Date(new Date(endAt).getTime() - 1), timeZone);

/** Converts `HH:mm` to minutes after midnight. */
export const parseClockTime = (time: string): number => Number(time.slice(0, 2)) * 60 + Number(time.slice(3));

/** Converts minutes after midnight to `HH:mm`, wrapping at 24 hours. */
export const formatClockTime = (minuteOfDay: number): string => new Date(minuteOfDay * MINUTE_MS).toISOString().slice(11, 16);

export const getClockTime = (instant: Date | string, timeZone: string): string => formatClockTime(getMinuteOfDay(new Date(instant), timeZone));

/** An `endTime` before `startTime` is on the next day. */
export const calculateDurationMinutes = (startTime: string, endTime: string): number =>
  (parseClockTime(endTime) - parseClockTime(startTime) + MINUTES_PER_DAY) % MINUTES_PER_DAY;

/** `vs Storm`, `Final at Comets`, or the kind's label when the event has neither title nor opponent. */
export function formatEventTitle({kind, title, opponent, side}: EventNaming): string {
  const matchup = opponent && `${side === 'away' ? 'at' : 'vs'} ${opponent}`;
  return [title, matchup].filter(Boolean).join(' ') || EVENT_KIND_LABELS[kind];
}

/** `Sat, Jan 9, 9:00 AM MST`, `Sat, Jan 9, time TBD` or `Sat, Jan 9 – Sun, Jan 10`. */
export function formatEventStart(event: EventTiming, viewerTimeZone: string): string {
  if (hasClockTime(event)) return formatInstant(event.startAt, 'dayTime', event.timeZone, viewerTimeZone);
  const days = [...new Set([getFirstDate(event), getLastDate(event)])].map((date) => formatInstant(date, 'day', 'UTC')).join(' – ');
  return event.isTimeTbd ? `${days}, time TBD` : days;
}
