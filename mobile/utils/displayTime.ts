import {formatInstant, type TimeStyle} from '@repside/contract/formatTime';
import {addLocalDays, DAY_MS, getLocalDate, HOUR_MS, MINUTE_MS} from '@repside/contract/time';
import {once} from 'es-toolkit';
import {getCalendars} from 'expo-localization';

export const getDeviceTimeZone = once((): string => getCalendars()[0].timeZone ?? 'UTC');

/** Formats in the venue's `timeZone`, and names the zone when it is not the device's. */
export const formatVenueTime = (instant: string | Date, style: TimeStyle, timeZone: string = getDeviceTimeZone()): string =>
  formatInstant(instant, style, timeZone, getDeviceTimeZone());

/** `Today 5:30 PM`, `Fri 4:00 PM` within a week, otherwise `Fri, Jan 22, 4:00 PM`. */
export function formatUpcomingTime(instant: string, timeZone: string): string {
  const today = getLocalDate(new Date(), timeZone);
  const date = getLocalDate(new Date(instant), timeZone);
  if (date === today) return `Today ${formatVenueTime(instant, 'time', timeZone)}`;
  return formatVenueTime(instant, date > today && date < addLocalDays(today, 7) ? 'weekdayTime' : 'dayTime', timeZone);
}

/** `12 min`, `21 h` or `1 d 19 h`. */
export function formatDuration(durationMs: number): string {
  if (durationMs < HOUR_MS) return `${Math.max(1, Math.floor(durationMs / MINUTE_MS))} min`;
  const dayCount = Math.floor(durationMs / DAY_MS);
  const hourCount = Math.floor((durationMs % DAY_MS) / HOUR_MS);
  return [dayCount > 0 && `${dayCount} d`, hourCount > 0 && `${hourCount} h`].filter(Boolean).join(' ');
}

/** `1 h` within a day, `Tue` within a week, otherwise `Jan 4`. */
export function formatElapsedTime(instant: string): string {
  const elapsedMs = Date.now() - Date.parse(instant);
  if (elapsedMs < MINUTE_MS) return 'Now';
  return elapsedMs < DAY_MS ? formatDuration(elapsedMs) : formatVenueTime(instant, elapsedMs < 6 * DAY_MS ? 'weekday' : 'monthDay');
}
