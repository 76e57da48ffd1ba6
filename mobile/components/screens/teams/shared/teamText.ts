import {formatInstant, formatLocalDate} from '@repside/contract/formatTime';
import {SPORT_LABELS} from '@repside/contract/sports';
import {type EventTiming, formatEventStart, getFirstDate, getLastDate, hasClockTime} from '@repside/contract/teamEvents';
import {MINUTE_MS} from '@repside/contract/time';
import {type TeamEvent, type TeamIdentity} from '@/generated/types.gen';
import {formatUpcomingTime, formatVenueTime, getDeviceTimeZone} from '@/utils/displayTime';

export const joinDetails = (...details: (string | false | null | undefined)[]): string => details.filter(Boolean).join(' · ');

/** `Basketball · 14U` */
export const formatTeamCategory = ({sport, ageGroup}: TeamIdentity): string => joinDetails(SPORT_LABELS[sport], ageGroup);

/** `Today 6:00 PM`, `Sat 9:00 AM MST`, or the days of an event without a clock time. */
export const formatUpcomingStart = (event: TeamEvent): string =>
  (hasClockTime(event) ? formatUpcomingTime(event.startAt, event.timeZone) : formatEventStart(event, getDeviceTimeZone()));

export const formatArrivalTime = ({startAt, arrivalMinutes, timeZone}: TeamEvent): string =>
  formatInstant(new Date(Date.parse(startAt) - arrivalMinutes * MINUTE_MS), 'time', timeZone);

/** The time shown beside a date: `6:00 PM`, `Time TBD`, `All day` or `Until Sun`. */
export function formatTimeOfDay(event: EventTiming): string {
  if (hasClockTime(event)) return formatVenueTime(event.startAt, 'time', event.timeZone);
  if (event.isTimeTbd) return 'Time TBD';
  return getLastDate(event) === getFirstDate(event) ? 'All day' : `Until ${formatLocalDate(getLastDate(event), 'weekday')}`;
}

export const isInOtherTimeZone = ({startAt, timeZone}: TeamEvent): boolean => formatVenueTime(startAt, 'time') !== formatInstant(startAt, 'time', timeZone);
