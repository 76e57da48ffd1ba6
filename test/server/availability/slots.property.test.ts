import {addLocalDays, DAY_MS, HOUR_MS, MINUTE_MS} from '@repside/contract/time';
import {range} from 'es-toolkit';
import fc from 'fast-check';
import {expect, test} from 'vitest';
import {listOpenStarts, mergeWindows} from '#server/rules/slots';
import {readWallClock} from './readWallClock';

const STEP_MS = 30 * MINUTE_MS;

// Bounds from 01:00 to 02:30 are left out: a clock change repeats or skips them, and the time tests cover how they resolve.
const minuteBounds = fc.constantFrom(0, 30, ...range(180, 1441, 30));
const minuteRanges = fc.uniqueArray(minuteBounds, {minLength: 2, maxLength: 2})
  .map((bounds) => ({startMinute: Math.min(...bounds), endMinute: Math.max(...bounds)}));
const windowLists = fc.array(fc.tuple(fc.nat(6), minuteRanges).map(([weekday, minuteRange]) => ({weekday, ...minuteRange})), {maxLength: 25, size: 'max'});

const scenarios = fc.constantFrom('2027-03-13', '2027-03-14', '2027-06-07', '2027-11-07', '2027-12-31').chain((date) => {
  const generateInstants = (minSteps, maxSteps) => fc.integer({min: minSteps, max: maxSteps}).map((stepCount) => Date.parse(date) + stepCount * STEP_MS);
  const exceptions = fc.tuple(fc.integer({min: -2, max: 1}), fc.nat(2), fc.boolean(), minuteRanges).map(([dayOffset, extraDays, isBlocked, minuteRange]) =>
    ({startDate: addLocalDays(date, dayOffset), endDate: addLocalDays(date, dayOffset + extraDays), isBlocked, ...minuteRange}));
  return fc.record({
    date: fc.constant(date),
    minutes: fc.constantFrom(60, 90),
    now: fc.tuple(generateInstants(-48, 48), fc.constantFrom(0, 7 * MINUTE_MS, 59 * DAY_MS)).map(([epochMs, leadMs]) => new Date(epochMs - leadMs)),
    schedule: fc.record({
      timeZone: fc.constantFrom('America/New_York', 'America/Chicago', 'America/Phoenix', 'America/Los_Angeles'),
      gapMinutes: fc.constantFrom(0, 15, 30, 60),
      windows: windowLists,
      exceptions: fc.array(exceptions, {maxLength: 3}),
      busyIntervals: fc.array(generateInstants(0, 70).map((start) => ({start, end: start + HOUR_MS})), {maxLength: 4}),
      verifiedUntil: generateInstants(30, 300).map((epochMs) => new Date(epochMs)),
    }),
  });
});

const containsMinute = ({startMinute, endMinute}, minuteOfDay) => startMinute <= minuteOfDay && minuteOfDay < endMinute;

function isHalfHourOffered(schedule, date, epochMs) {
  const wallClock = readWallClock(epochMs, schedule.timeZone);
  const exceptions = schedule.exceptions.filter((item) => item.startDate <= date && date <= item.endDate && containsMinute(item, wallClock.minuteOfDay));
  const isInWindow = schedule.windows.some((window) => window.weekday === new Date(date).getUTCDay() && containsMinute(window, wallClock.minuteOfDay));
  return wallClock.date === date && (isInWindow || exceptions.length > 0) && !exceptions.some(({isBlocked}) => isBlocked);
}

/** A brute-force oracle that checks each half hour of each candidate start separately. */
function listExpectedStarts({schedule, date, minutes, now}) {
  const gapMs = schedule.gapMinutes * MINUTE_MS;
  return range(Date.parse(date), Date.parse(date) + 1.5 * DAY_MS, STEP_MS).filter((start) => {
    const end = start + minutes * MINUTE_MS;
    return start - now >= 3 * HOUR_MS && start - now <= 60 * DAY_MS && end <= schedule.verifiedUntil
      && schedule.busyIntervals.every((busy) => end + gapMs <= busy.start || busy.end + gapMs <= start)
      && range(start, end, STEP_MS).every((epochMs) => isHalfHourOffered(schedule, date, epochMs));
  }).map((start) => new Date(start));
}

test('open starts equal those of a brute-force oracle', () => {
  let nonEmptyCount = 0;
  fc.assert(fc.property(scenarios, (scenario) => {
    const starts = listOpenStarts(scenario.schedule, scenario.date, scenario.minutes, scenario.now);
    if (starts.length > 0) nonEmptyCount += 1;
    expect(starts).toEqual(listExpectedStarts(scenario));
  }), {numRuns: 500});
  expect(nonEmptyCount).toBeGreaterThan(100);
});

test('merged windows cover each originally covered half hour exactly once', () => {
  const countCoverage = (windows) => range(7).flatMap((weekday) =>
    range(0, 1440, 30).map((minuteOfDay) => windows.filter((window) => window.weekday === weekday && containsMinute(window, minuteOfDay)).length));
  fc.assert(fc.property(windowLists, (windows) => {
    expect(countCoverage(mergeWindows(windows))).toEqual(countCoverage(windows).map((count) => Math.min(count, 1)));
  }));
});
