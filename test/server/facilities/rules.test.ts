import {addLocalDays, DAY_MS, MINUTE_MS} from '@repside/contract/time';
import {range, sumBy} from 'es-toolkit';
import fc from 'fast-check';
import {expect, test} from 'vitest';
import {createOpenMinuteCounter, listOpenRanges, splitIntoHours} from '#server/rules/facilityCapacity';
import {buildMetricPeriod, buildTrend} from '#server/rules/facilityMetrics';
import {findFreeSpaceIds, hasFreeSpace, listOpenIntervals} from '#server/rules/facilitySchedule';
import {mergeWindows} from '#server/rules/slots';

const TIME_ZONE = 'America/Chicago';
const HALF_HOUR_MS = 30 * MINUTE_MS;
const SPACE_IDS = ['first', 'second'];

const wallClockFormat = new Intl.DateTimeFormat('sv-SE', {timeZone: TIME_ZONE, dateStyle: 'short', timeStyle: 'short'});

/** Three dates and each of their half hours, read from Intl instead of from the code under test. */
function buildDays(firstDate) {
  const dates = range(3).map((dayIndex) => addLocalDays(firstDate, dayIndex));
  const halfHours = range(Date.parse(firstDate), Date.parse(firstDate) + 4 * DAY_MS, HALF_HOUR_MS).map((start) => {
    const [date, hour, minute] = wallClockFormat.format(start).split(/[ :]/);
    return {start, date, weekday: new Date(date).getUTCDay(), minuteOfDay: hour * 60 + Number(minute)};
  });
  return {dates, halfHours: halfHours.filter(({date}) => dates.includes(date))};
}

// Windows span the clock changes, but do not start or end inside the skipped or repeated hour.
const boundaryArbitrary = fc.constantFrom(0, 30, ...range(180, 1441, 30));
const windowsArbitrary = fc.array(fc.tuple(fc.constantFrom(6, 0, 1), fc.uniqueArray(boundaryArbitrary, {minLength: 2, maxLength: 2})), {maxLength: 6})
  .map((entries) => mergeWindows(entries.map(([weekday, minutes]) => ({weekday, startMinute: Math.min(...minutes), endMinute: Math.max(...minutes)}))));

// Saturday to Monday: an ordinary weekend and both clock changes.
const scenarioArbitrary = fc.constantFrom(...['2027-01-09', '2027-03-13', '2027-11-06'].map(buildDays)).chain((days) => {
  const blockArbitrary = fc.tuple(fc.constantFrom(null, ...SPACE_IDS), fc.constantFrom(...days.halfHours), fc.integer({min: 1, max: 30}))
    .map(([spaceId, {start}, length]) => ({spaceId, start, end: start + length * HALF_HOUR_MS}));
  return fc.record({windows: windowsArbitrary, blocks: fc.array(blockArbitrary, {maxLength: 5})}).map((scenario) => ({...days, ...scenario}));
});

const buildCalendar = ({windows, blocks}) => ({
  timeZone: TIME_ZONE,
  hoursVersions: [{effectiveDate: '2027-01-01', windows}],
  spaces: SPACE_IDS.map((id) => ({id, addedDate: '2027-01-01', removedDate: null})),
  blocks,
});

const listSpaceBlocks = (blocks, spaceId) => blocks.filter((block) => [null, spaceId].includes(block.spaceId));

const isUsable = ({windows, blocks}, spaceId, {start, weekday, minuteOfDay}) =>
  windows.some((window) => window.weekday === weekday && window.startMinute <= minuteOfDay && minuteOfDay < window.endMinute)
  && !listSpaceBlocks(blocks, spaceId).some((block) => block.start <= start && start < block.end);

test('open minutes equal a count of the usable half hours', () => {
  fc.assert(fc.property(scenarioArbitrary, (scenario) => {
    const calendar = buildCalendar(scenario);
    const expectedMinutes = 30 * sumBy(SPACE_IDS, (spaceId) => scenario.halfHours.filter((halfHour) => isUsable(scenario, spaceId, halfHour)).length);
    expect(createOpenMinuteCounter(calendar, calendar.spaces)(listOpenRanges(calendar, scenario.dates))).toBe(expectedMinutes);
  }));
});

test('splitting opening hours for the heat map keeps their total', () => {
  fc.assert(fc.property(scenarioArbitrary, (scenario) => {
    const calendar = buildCalendar(scenario);
    const countOpenMinutes = createOpenMinuteCounter(calendar, calendar.spaces);
    const openRanges = listOpenRanges(calendar, scenario.dates);
    expect(countOpenMinutes(openRanges.flatMap((openRange) => splitIntoHours(openRange, TIME_ZONE)))).toBe(countOpenMinutes(openRanges));
  }));
});

test('a space is free for 90 minutes exactly when all three half hours are usable', () => {
  fc.assert(fc.property(scenarioArbitrary, (scenario) => {
    const {halfHours, windows, blocks} = scenario;
    const schedule = {
      openIntervals: listOpenIntervals(windows, TIME_ZONE, new Date(halfHours[0].start), new Date(halfHours.at(-1).start)),
      spaces: SPACE_IDS.map((id) => ({id, busyIntervals: listSpaceBlocks(blocks, id)})),
    };
    const starts = halfHours.slice(0, -2).map(({start}) => start);
    const expectedIds = starts.map((start, index) => SPACE_IDS.filter((id) => halfHours.slice(index, index + 3).every((part) => isUsable(scenario, id, part))));
    expect(starts.map((start) => findFreeSpaceIds(schedule, {start, end: start + 3 * HALF_HOUR_MS}))).toEqual(expectedIds);
    expect(starts.map((start) => hasFreeSpace(schedule, start, 90))).toEqual(expectedIds.map((ids) => ids.length > 0));
  }));
});

test('a period and the one before count each of their days once, and end today', () => {
  fc.assert(fc.property(fc.nat(1500), fc.constantFrom(7, 30, 90), (dayOffset, dayCount) => {
    const today = addLocalDays('2026-01-01', dayOffset);
    const rows = range(2 * dayCount).map((age) => ({date: addLocalDays(today, -age), bookingCount: 1, cancelledCount: 0, bookedMinutes: 60, revenueCents: 1}));
    const {current, previous, days} = buildTrend(buildMetricPeriod(today, dayCount), rows);
    expect([current.bookingCount, previous.bookingCount, sumBy(days, (day) => day.bookingCount)]).toEqual([dayCount, dayCount, dayCount]);
    expect(days.at(-1).date).toBe(today);
  }));
});
