import {TZDate, tzName} from '@date-fns/tz';
import {format} from 'date-fns/format';
import {type LocalDate, MINUTE_MS} from './time';

const PATTERNS = {
  time: 'h:mm a',
  weekday: 'EEE',
  dayOfMonth: 'd',
  monthDay: 'MMM d',
  monthYear: 'MMM yyyy',
  day: 'EEE, MMM d',
  date: 'MMM d, yyyy',
  weekdayTime: 'EEE h:mm a',
  dayTime: 'EEE, MMM d, h:mm a',
} as const;

export type TimeStyle = keyof typeof PATTERNS;

/** Formats `instant` in the venue's `timeZone`. Appends the zone's abbreviation when it differs from that of `viewerTimeZone`. */
export function formatInstant(instant: Date | string, style: TimeStyle, timeZone: string, viewerTimeZone: string = timeZone): string {
  const date = new Date(instant);
  const text = format(new TZDate(date, timeZone), PATTERNS[style]);
  if (timeZone === viewerTimeZone || !PATTERNS[style].includes(PATTERNS.time)) return text;
  const zoneName = tzName(timeZone, date, 'short');
  return zoneName === tzName(viewerTimeZone, date, 'short') ? text : `${text} ${zoneName}`;
}

export const formatLocalDate = (date: LocalDate, style: TimeStyle): string => formatInstant(date, style, 'UTC');

export const formatMinuteOfDay = (minuteOfDay: number): string => formatInstant(new Date(minuteOfDay * MINUTE_MS), 'time', 'UTC');
