import {type LocalDate} from '@repside/contract/time';
import {isExists} from 'date-fns/isExists';
import {sortBy} from 'es-toolkit';

interface DateMatch {
  /** Undefined when the text is an impossible date, or its order of day and month is ambiguous. */
  date: LocalDate | undefined;
  startIndex: number;
  endIndex: number;
}

export type DateOrder = 'month_first' | 'day_first' | 'unknown';

const MONTHS = ['jan', 'feb', 'mar', 'apr', 'may', 'jun', 'jul', 'aug', 'sep', 'oct', 'nov', 'dec'];
const MONTH_NAME = String.raw`(?<monthName>jan(?:uary)?|feb(?:ruary)?|mar(?:ch)?|apr(?:il)?|may|june?|july?|aug(?:ust)?|sep(?:t(?:ember)?)?|[o0]ct(?:ober)?|n[o0]v(?:ember)?|dec(?:ember)?)\.?`;
// OCR confuses O with 0, and I or l with 1.
const DIGIT = String.raw`[\dOIl]`;
const DAY = String.raw`(?<day>${DIGIT}?\d|\d${DIGIT})(?:st|nd|rd|th)?`;
const FULL_YEAR = `(?:19|2[0O])${DIGIT}{2}`;
const YEAR = String.raw`(?<year>${FULL_YEAR}|\d{2})`;

const DATE_PATTERNS = [
  String.raw`(?<year>${FULL_YEAR})[-/.](?<month>${DIGIT}{1,2})[-/.](?<day>${DIGIT}{1,2})`,
  String.raw`(?<first>${DIGIT}?\d|\d${DIGIT}) ?(?<separator>[-/.]) ?(?<second>${DIGIT}{1,2}) ?\k<separator> ?${YEAR}`,
  // Either slash, or both, read as a 1.
  String.raw`(?<first>\d\d|[2-9](?=\d{3}/))[1/](?<second>\d\d)[1/](?<year>${FULL_YEAR})`,
  String.raw`${MONTH_NAME}[ -]?${DAY}(?:[,.] ?|[ -])(?<year>${FULL_YEAR})`,
  String.raw`(?<year>${FULL_YEAR})(?<gap>[ -]?)${MONTH_NAME}\k<gap>${DAY}`,
  String.raw`(?<first>\d\d)(?<separator> )(?<second>\d\d) (?<year>${FULL_YEAR})`,
  String.raw`${DAY}(?: day)?(?: of)?[ /-]?${MONTH_NAME}(?: ?/ ?\p{L}{3,5})?,?[ /-]?${YEAR}`,
].map((source) => new RegExp(String.raw`(?<!\d|\d/|(?<!/\d{3})\d-)${source}(?!\d|/\d)`, 'giu'));

/** Two-digit years from this one on are in the 1900s. */
const CENTURY_PIVOT = 45;

const parseDigits = (text: string = ''): number => Number(text.replace(/o/gi, '0').replace(/[il]/gi, '1'));

function parseMonthAndDay(groups: Record<string, string | undefined>, order: DateOrder): [number, number] | undefined {
  if (groups.monthName) return [MONTHS.indexOf(groups.monthName.slice(0, 3).toLowerCase().replace('0', 'o')) + 1, parseDigits(groups.day)];
  if (groups.month) return [parseDigits(groups.month), parseDigits(groups.day)];
  const [first, second] = [parseDigits(groups.first), parseDigits(groups.second)];
  // Slashes and dashes default to the US order. Dots and spaces are used in both orders.
  if (order === 'unknown' && /[. ]/.test(groups.separator ?? '') && first !== second) return undefined;
  return order === 'day_first' ? [second, first] : [first, second];
}

function parseDate(groups: Record<string, string | undefined>, order: DateOrder): LocalDate | undefined {
  const [month, day] = parseMonthAndDay(groups, order) ?? [0, 0];
  const printedYear = parseDigits(groups.year);
  const year = printedYear >= 100 ? printedYear : printedYear + (printedYear < CENTURY_PIVOT ? 2000 : 1900);
  return isExists(year, month - 1, day) ? [year, month, day].map((part) => String(part).padStart(2, '0')).join('-') : undefined;
}

/** Infers the order of a document's numeric dates from a format hint, or from a date that fits only one order. */
export function detectDateOrder(text: string): DateOrder {
  const dates = [...text.matchAll(/(?<![\d/.-])(\d{1,2})([-/. ])(\d{1,2})\2(?:19|20)\d\d/g)];
  if (/mm[-/.]dd[-/.]yy/i.test(text) || dates.some((match) => Number(match[3]) > 12)) return 'month_first';
  return /dd[-/.]mm/i.test(text) || dates.some((match) => Number(match[1]) > 12 && Number(match[1]) <= 31) ? 'day_first' : 'unknown';
}

/** The dates in `text`, in order of appearance. */
export function parseDates(text: string, order: DateOrder): DateMatch[] {
  const matches: DateMatch[] = [];
  for (const match of DATE_PATTERNS.flatMap((pattern) => [...text.matchAll(pattern)])) {
    const [startIndex, endIndex] = [match.index, match.index + match[0].length];
    const overlapsEarlierMatch = matches.some((other) => startIndex < other.endIndex && other.startIndex < endIndex);
    if (!overlapsEarlierMatch) matches.push({date: parseDate(match.groups ?? {}, order), startIndex, endIndex});
  }
  return sortBy(matches, ['startIndex']);
}
