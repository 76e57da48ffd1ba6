import {addLocalDays, getLocalDate, getMinuteOfDay, getWeekday, MINUTE_MS, resolveInstant} from '@repside/contract/time';
import fc from 'fast-check';
import {expect, test} from 'vitest';
import {readWallClock} from './readWallClock';

const timeZones = fc.constantFrom('America/New_York', 'America/Chicago', 'America/Phoenix', 'America/Los_Angeles', 'America/Adak', 'Pacific/Guam');
const instantsNearClockChanges = fc.tuple(fc.constantFrom('2027-03-14', '2027-11-07'), fc.integer({min: -1500, max: 3000}))
  .map(([date, minuteCount]) => new Date(Date.parse(date) + minuteCount * MINUTE_MS));
const instantsOverTwentyYears = fc.integer({min: 0, max: 10_000_000}).map((minuteCount) => new Date(Date.parse('2020-01-01') + minuteCount * MINUTE_MS));
const instants = fc.oneof(instantsNearClockChanges, instantsOverTwentyYears);

test('the local date and minute of an instant agree with Intl', () => {
  fc.assert(fc.property(instants, timeZones, (instant, timeZone) => {
    expect({date: getLocalDate(instant, timeZone), minuteOfDay: getMinuteOfDay(instant, timeZone)}).toEqual(readWallClock(instant, timeZone));
  }), {numRuns: 2000});
});

test('resolving an instant’s wall-clock time gives an instant with that wall-clock time, no later than it', () => {
  fc.assert(fc.property(instants, timeZones, (instant, timeZone) => {
    const wallClock = readWallClock(instant, timeZone);
    const resolved = resolveInstant(wallClock.date, wallClock.minuteOfDay, timeZone);
    expect(readWallClock(resolved, timeZone)).toEqual(wallClock);
    expect(resolved.getTime()).toBeLessThanOrEqual(instant.getTime());
  }), {numRuns: 2000});
});

test('adding days advances the weekday by the same count', () => {
  fc.assert(fc.property(instants, fc.nat(800), (instant, dayCount) => {
    const date = getLocalDate(instant, 'UTC');
    expect(getWeekday(addLocalDays(date, dayCount))).toBe((getWeekday(date) + dayCount) % 7);
  }));
});

test('a repeated time resolves to its first occurrence', () => {
  expect(resolveInstant('2027-11-07', 90, 'America/Chicago')).toEqual(new Date('2027-11-07T06:30:00Z'));
});

test('a skipped time moves forward by the gap', () => {
  expect(resolveInstant('2027-03-14', 150, 'America/Chicago')).toEqual(new Date('2027-03-14T08:30:00Z'));
});
