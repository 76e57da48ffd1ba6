import {EMPTY_EVENT_INPUT} from '@repside/contract/inputs/teamEvents';
import {inviteCodeSchema} from '@repside/contract/inputs/teams';
import {formatClockTime, getClockTime, getFirstDate} from '@repside/contract/teamEvents';
import {INVITE_CODE_ALPHABET, VENUE_TIME_ZONES} from '@repside/contract/teams';
import {addLocalDays, getWeekday, HOUR_MS} from '@repside/contract/time';
import {format} from 'date-fns/format';
import {parseISO} from 'date-fns/parseISO';
import fc from 'fast-check';
import {expect, test} from 'vitest';
import {formatCsv} from '#server/rules/formatCsv';
import {listClashes} from '#server/rules/teams/agendaClashes';
import {parseDateCell} from '#server/rules/teams/csvValues';
import {buildEventValues, listOccurrenceDates} from '#server/rules/teams/eventOccurrences';
import {findMatchingInvitation} from '#server/rules/teams/playerMatching';
import {evaluateScheduleFile} from '#server/rules/teams/scheduleImport';

const NOW = new Date('2027-03-01T15:00:00Z');
const dateArbitrary = fc.nat(9000).map((dayCount) => addLocalDays('2005-01-01', dayCount));

test('every weekly occurrence has the first one’s weekday and wall-clock time', () => {
  const minuteArbitrary = fc.integer({min: 3 * 60, max: 23 * 60});
  fc.assert(fc.property(dateArbitrary, minuteArbitrary, fc.constantFrom(...VENUE_TIME_ZONES), fc.nat(52), (date, minute, timeZone, weekCount) => {
    const startTime = formatClockTime(minute);
    const input = {...EMPTY_EVENT_INPUT, date, timeZone, startTime, endTime: formatClockTime(minute + 90), repeatUntil: addLocalDays(date, 7 * weekCount)};
    const events = listOccurrenceDates(input).map((occurrenceDate) => buildEventValues(input, occurrenceDate));
    const slots = events.map((event) => [getWeekday(getFirstDate(event)), getClockTime(event.startAt, timeZone)]);
    expect(slots).toEqual(Array(weekCount + 1).fill([getWeekday(date), startTime]));
  }));
});

test('two items of one person clash exactly when they share an hour', () => {
  const spanArbitrary = fc.record({start: fc.nat(10), length: fc.integer({min: 1, max: 4})});
  const listHours = ({start, length}) => Array.from({length}, (value, index) => start + index);
  const buildItem = ({start, length}, id) => ({id, people: [{id: 'kit'}], startAt: new Date(start * HOUR_MS), endAt: new Date((start + length) * HOUR_MS)});
  fc.assert(fc.property(spanArbitrary, spanArbitrary, (first, second) => {
    const items = [first, second].map(buildItem);
    const expectedCount = Number(listHours(first).some((hour) => listHours(second).includes(hour)));
    expect(items.map((item) => listClashes(item, items).length)).toEqual([expectedCount, expectedCount]);
  }));
});

test('a code is read the same in any case and spacing', () => {
  const characterArbitrary = fc.tuple(fc.constantFrom(...INVITE_CODE_ALPHABET), fc.boolean(), fc.constantFrom('', ' ', '-', '\u00a0'));
  fc.assert(fc.property(fc.array(characterArbitrary, {minLength: 8, maxLength: 8}), (characters) => {
    const typedCode = characters.map(([character, isLowerCase, separator]) => (isLowerCase ? character.toLowerCase() : character) + separator).join('');
    expect(inviteCodeSchema.parse(typedCode)).toBe(characters.map(([character]) => character).join(''));
  }));
});

test('a date is read the same in every common spelling', () => {
  const patternArbitrary = fc.constantFrom('M/d/yyyy', 'MM/dd/yy', 'yyyy-MM-dd', 'yyyy/M/d', 'MMM d, yyyy', 'EEEE, MMMM do, yyyy', 'd-MMM-yy');
  fc.assert(fc.property(dateArbitrary, patternArbitrary, (date, pattern) => {
    expect(parseDateCell(format(parseISO(date), pattern), 'unproven', NOW)).toBe(date);
  }), {numRuns: 500});
});

test('a child never claims an invitation that names a sibling', () => {
  const names = ['Ada', 'Bo', 'Cy', 'Di', 'Eli'];
  const buildPlayer = (name) => ({name: `${name} Quill`, birthDate: null});
  fc.assert(fc.property(fc.shuffledSubarray(names), fc.shuffledSubarray(names, {minLength: 1}), (invitedNames, childNames) => {
    const [athlete, ...siblings] = childNames.map(buildPlayer);
    expect(siblings).not.toContainEqual(findMatchingInvitation(invitedNames.map(buildPlayer), athlete, siblings));
  }));
});

test('any schedule cells give one preview row instead of an exception', () => {
  const cellArbitrary = fc.oneof(fc.string(), fc.constantFrom('', '3/14/2027', '12/31/9999', '2:30 AM', '23:59', '999', 'TBD', 'Tournament'));
  const header = ['Name', 'Date', 'Time', 'End Date', 'End Time', 'Duration', 'Arrival', 'Type'];
  fc.assert(fc.property(fc.array(cellArbitrary, {minLength: 7, maxLength: 7}), (cells) => {
    expect(evaluateScheduleFile(Buffer.from(formatCsv(header, [['Opener', ...cells]])), [], 'America/Chicago', NOW)).toHaveLength(1);
  }), {numRuns: 500});
});
