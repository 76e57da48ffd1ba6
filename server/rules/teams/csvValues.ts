import {type LocalDate} from '@repside/contract/time';
import {format} from 'date-fns/format';
import {isValid} from 'date-fns/isValid';
import {parse} from 'date-fns/parse';
import {RowError} from './csvTable';

/** `unproven`: every numeric date reads both ways. `mixed`: some read only day first and others only month first. */
export type DateOrder = 'month_first' | 'day_first' | 'unproven' | 'mixed';

const MAX_DATE_LENGTH = 60;
const NUMERIC_DATE = /^(\d{1,2}) (\d{1,2}) (?:\d{2}|\d{4})$/;
const UNAMBIGUOUS_PATTERNS = ['yyyy M d', 'yyyyMMdd', 'MMMM d yy', 'MMMM d yyyy', 'd MMMM yy', 'd MMMM yyyy', 'yyyy MMMM d'];
const TIME_SUFFIX = /[T ](\d{1,2}:\d{2}.*)$/;
// Without AM or PM, an unpadded hour from 1 to 7 is as likely to mean the afternoon.
const AMBIGUOUS_HOUR = /^[1-7]$/;

/** The time in a cell such as `3/13/2027 9:00 AM`, or an empty string. Spreadsheets append midnight to plain dates, so it does not count. */
export const extractTimeText = (dateText: string): string => (dateText.match(TIME_SUFFIX)?.[1] ?? '').replace(/^(0?0:00|12:00(:00)? AM).*/i, '');

const normalizeDateText = (text: string): string => text.slice(0, MAX_DATE_LENGTH)
  .replace(TIME_SUFFIX, '')
  .replace(/^(mon|tue|wed|thu|fri|sat|sun)[a-z]*/i, '')
  .replace(/(\d)(st|nd|rd|th)\b/i, '$1')
  .replace(/\bsept\b/i, 'Sep')
  .replace(/[\s,./-]+/g, ' ')
  .trim();

export function detectDateOrder(texts: string[]): DateOrder {
  const matches = texts.map((text) => normalizeDateText(text).match(NUMERIC_DATE));
  const hasDayFirst = matches.some((match) => Number(match?.[1]) > 12 && Number(match?.[2]) <= 12);
  const hasMonthFirst = matches.some((match) => Number(match?.[2]) > 12 && Number(match?.[1]) <= 12);
  if (hasDayFirst) return hasMonthFirst ? 'mixed' : 'day_first';
  return hasMonthFirst ? 'month_first' : 'unproven';
}

/** Numeric dates are month first, as in the United States, unless `order` shows otherwise. `now` resolves two-digit years. */
export function parseDateCell(text: string, order: DateOrder, now: Date): LocalDate {
  const normalized = normalizeDateText(text);
  const [first, second] = normalized.match(NUMERIC_DATE)?.slice(1).map(Number) ?? [];
  let patterns = UNAMBIGUOUS_PATTERNS;
  if (first !== undefined && second !== undefined) {
    const readsBothWays = first <= 12 && second <= 12 && first !== second;
    if (readsBothWays && (order === 'mixed' || (order === 'unproven' && text.includes('.')))) {
      throw new RowError(`“${text}” could be month first or day first. Write the month’s name, like Mar 4, 2027.`);
    }
    patterns = first > 12 || order === 'day_first' ? ['d M yy', 'd M yyyy'] : ['M d yy', 'M d yyyy'];
  }
  for (const pattern of patterns) {
    const date = parse(normalized, pattern, now);
    if (isValid(date) && date.getFullYear() >= 1900) return format(date, 'yyyy-MM-dd');
  }
  throw new RowError(`“${text}” isn’t a date with a year. Write it like 3/14/2027.`);
}

/** Returns minutes after midnight. */
export function parseTimeCell(text: string): number {
  const match = text.replace(/^noon$/i, '12 pm').match(/^(\d{1,2})(?:[:.](\d{2})(?::\d{2})?)?\s*(?:([ap])\.?\s?m?\.?)?$/i);
  const [, hourText = '', minuteText, meridiem] = match ?? [];
  const hour = Number(hourText);
  const minute = Number(minuteText ?? 0);
  if (!(minuteText || meridiem) || minute > 59 || hour > (meridiem ? 12 : 23)) throw new RowError(`“${text}” isn’t a time. Write it like 6:30 PM, or TBD.`);
  if (meridiem) return ((hour % 12) + (meridiem.toLowerCase() === 'p' ? 12 : 0)) * 60 + minute;
  if (AMBIGUOUS_HOUR.test(hourText)) throw new RowError(`“${text}” could be morning or evening. Add AM or PM.`);
  return hour * 60 + minute;
}

/** Reads `1:30`, `90`, `90 min`, `1.5 hours` or `1h 30m` as minutes. */
export function parseDurationCell(text: string): number {
  const match = text.match(/^(\d{1,2}):([0-5]\d)(?::00)?$/)
    ?? text.match(/^(?:(\d{1,2}(?:\.\d{1,2})?) ?h[a-z]*)? ?(?:(\d{1,3})(?:\.0+)? ?(?:m[a-z]*)?)?$/i);
  if (!match) throw new RowError(`“${text}” isn’t a length of time. Write it like 1:30 or 90.`);
  return Math.round(Number(match[1] ?? 0) * 60) + Number(match[2] ?? 0);
}
