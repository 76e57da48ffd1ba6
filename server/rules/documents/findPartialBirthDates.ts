import {type LocalDate} from '@repside/contract/time';

/** The year, month and day. A masked part is undefined. */
export type PartialDate = (string | undefined)[];

const MASK = '[x*#]{2,4}';
const PARTIAL_BIRTH_DATES = [
  String.raw`(?:dob|birth(?: ?date)?)\W{1,4}(?<month>\d\d)[/-](?<day>\d\d)[/-]${MASK}`,
  String.raw`(?:dob|birth(?: ?date)?)\W{1,4}(?:(?<month>\d\d)|${MASK})?[/-]${MASK}[/-](?<year>\d{4})`,
  String.raw`xx/xx/(?<year>19\d\d|200\d)`,
  String.raw`(?<month>\d\d)/(?<day>\d\d)/[x*]{4}`,
  String.raw`(?:year of birth|birth year|yob)\W{1,4}(?<year>\d{4})`,
].map((source) => new RegExp(String.raw`\b${source}`, 'gi'));

/** Reports mask part of the birth date, but the rest still distinguishes namesakes. */
export const findPartialBirthDates = (text: string): PartialDate[] =>
  PARTIAL_BIRTH_DATES.flatMap((pattern) => [...text.matchAll(pattern)]).map(({groups}) => [groups?.year, groups?.month, groups?.day]);

export const matchesPartialDate = (date: LocalDate, partialDate: PartialDate): boolean =>
  date.split('-').every((part, index) => part === (partialDate[index] ?? part));
