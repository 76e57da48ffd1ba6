import {formatMinuteOfDay} from '@repside/contract/formatTime';
import {MINUTES_PER_DAY} from '@repside/contract/time';

export interface MinuteRange {
  startMinute: number;
  endMinute: number;
}

export const WHOLE_DAY: MinuteRange = {startMinute: 0, endMinute: MINUTES_PER_DAY};

export const isWholeDay = ({startMinute, endMinute}: MinuteRange): boolean => endMinute - startMinute === MINUTES_PER_DAY;

/** In display order. `value` is the weekday number, in which 0 is Sunday. */
export const WEEKDAY_OPTIONS = [
  {value: 1, label: 'Monday', shortLabel: 'Mon'},
  {value: 2, label: 'Tuesday', shortLabel: 'Tue'},
  {value: 3, label: 'Wednesday', shortLabel: 'Wed'},
  {value: 4, label: 'Thursday', shortLabel: 'Thu'},
  {value: 5, label: 'Friday', shortLabel: 'Fri'},
  {value: 6, label: 'Saturday', shortLabel: 'Sat'},
  {value: 0, label: 'Sunday', shortLabel: 'Sun'},
];

/** `9 AM` or `12:30 PM` */
export const formatShortTime = (minuteOfDay: number): string => formatMinuteOfDay(minuteOfDay).replace(':00', '');

/** `9 AM – 12:30 PM` */
export const formatMinuteRange = ({startMinute, endMinute}: MinuteRange): string => `${formatShortTime(startMinute)} – ${formatShortTime(endMinute)}`;
