import {formatInstant} from '@repside/contract/formatTime';
import {getLocalDate, getMinuteOfDay} from '@repside/contract/time';
import {type OpeningWindow} from '@/generated/types.gen';
import {formatVenueTime} from '@/utils/displayTime';
import {formatMinuteRange, isWholeDay, WEEKDAY_OPTIONS} from '@/utils/weeklyHours';

/** `3 PM` */
export const formatHour = (hour: number): string => `${hour % 12 || 12} ${hour % 24 < 12 ? 'AM' : 'PM'}`;

/** `Sat, Jan 9, 6:00 PM – 9:00 PM`, `Sat, Jan 9, all day` or `Sat, Jan 9 – Mon, Jan 11`. */
export function formatTimeSpan({startAt, endAt}: {startAt: string; endAt: string}, timeZone: string): string {
  const lastInstant = new Date(Date.parse(endAt) - 1);
  const isOneDay = getLocalDate(new Date(startAt), timeZone) === getLocalDate(lastInstant, timeZone);
  const coversWholeDays = [startAt, endAt].every((instant) => getMinuteOfDay(new Date(instant), timeZone) === 0);
  if (!coversWholeDays) return `${formatInstant(startAt, 'dayTime', timeZone)} – ${formatVenueTime(endAt, isOneDay ? 'time' : 'dayTime', timeZone)}`;
  const firstDay = formatInstant(startAt, 'day', timeZone);
  return isOneDay ? `${firstDay}, all day` : `${firstDay} – ${formatInstant(lastInstant, 'day', timeZone)}`;
}

/** Joins neighbouring weekdays with equal hours: `{days: 'Mon – Fri', hours: '3 PM – 9 PM'}`. */
export function summarizeOpeningHours(windows: OpeningWindow[]): {days: string; hours: string}[] {
  const groups: {firstDay: string; lastDay: string; hours: string}[] = [];
  for (const {value, shortLabel} of WEEKDAY_OPTIONS) {
    const ranges = windows.filter(({weekday}) => weekday === value);
    const hours = ranges.map((range) => (isWholeDay(range) ? 'Open all day' : formatMinuteRange(range))).join(', ') || 'Closed';
    const previous = groups.at(-1);
    if (previous?.hours === hours) previous.lastDay = shortLabel;
    else groups.push({firstDay: shortLabel, lastDay: shortLabel, hours});
  }
  return groups.map(({firstDay, lastDay, hours}) => ({days: firstDay === lastDay ? firstDay : `${firstDay} – ${lastDay}`, hours}));
}
