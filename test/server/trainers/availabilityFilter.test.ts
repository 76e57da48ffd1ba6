import {addLocalDays, getLocalDate, getMinuteOfDay, getWeekday, MINUTE_MS, MINUTES_PER_DAY, resolveInstant} from '@repside/contract/time';
import {addDays} from 'date-fns/addDays';
import fc from 'fast-check';
import {expect, test} from 'vitest';
import {createAccount} from '#dev/factories/createAccount';
import {buildDailyWindows, createOpenFacility, linkTrainer} from '#dev/factories/createFacility';
import {createTrainer} from '#dev/factories/createTrainer';
import {insertPaidBooking} from '#dev/factories/insertBooking';
import {availabilityExceptions} from '#server/db/schema/availability';
import {setUpStack} from '#test/server/support/setUpStack';
import {listAllItems} from './support';

const TRAINER_COUNT = 30;
const INSTANT_COUNT = 4;
// Austin is on Central time and El Paso on Mountain time.
const ZIPS = ['78701', '78702', '79901'];

// The 14 days from this instant include the change to daylight saving time on 14 March.
const stack = setUpStack({isolateTests: true, frozenAt: new Date('2027-03-05T15:00:00Z')});

const createRangeArbitrary = (minHalfHours, maxHalfHours) => fc.tuple(fc.integer({min: 0, max: 46}), fc.integer({min: minHalfHours, max: maxHalfHours}))
  .map(([start, length]) => ({startMinute: start * 30, endMinute: Math.min((start + length) * 30, MINUTES_PER_DAY)}));

const exceptionArbitrary = fc.record({dayOffset: fc.nat(20), extraDayCount: fc.nat(9), range: createRangeArbitrary(1, 16), isBlocked: fc.boolean()});

const trainerArbitrary = fc.record({
  zip: fc.constantFrom(...ZIPS),
  isFacilityOnly: fc.constantFrom(false, false, true),
  gapMinutes: fc.constantFrom(0, 15, 30),
  verifiedDayCount: fc.constantFrom(9, 365, 365),
  windows: fc.array(fc.record({weekday: fc.nat(6), range: createRangeArbitrary(1, 8), isBooked: fc.boolean()}), {maxLength: 5}),
  exceptions: fc.array(exceptionArbitrary, {maxLength: 3}),
});

const windowArbitrary = fc.tuple(fc.subarray([0, 1, 2, 3, 4, 5, 6], {minLength: 1}), createRangeArbitrary(2, 24))
  .map(([weekdays, range]) => ({weekdays: weekdays.join(''), ...range}));

async function insertTrainer({zip, isFacilityOnly, gapMinutes, verifiedDayCount, windows, exceptions}) {
  const trainer = await createTrainer(stack, {
    zip,
    profile: {gapMinutes, verifiedUntil: addDays(stack.clock.now(), verifiedDayCount)},
    windows: windows.map(({weekday, range}) => ({weekday, ...range})),
  });
  const today = getLocalDate(stack.clock.now(), trainer.timeZone);
  for (const {dayOffset, extraDayCount, range, isBlocked} of exceptions) {
    const startDate = addLocalDays(today, dayOffset);
    const endDate = addLocalDays(startDate, extraDayCount);
    await stack.context.db.insert(availabilityExceptions).values({trainerId: trainer.id, startDate, endDate, isBlocked, ...range});
  }
  const athlete = await createAccount(stack);
  for (const {weekday, range} of windows.filter(({isBooked}) => isBooked)) {
    for (const weekIndex of [0, 1, 2]) {
      const date = addLocalDays(today, 7 * weekIndex + (weekday - getWeekday(today) + 7) % 7);
      await insertPaidBooking(stack, {trainer, athlete, minutes: 90, startAt: resolveInstant(date, range.startMinute, trainer.timeZone)});
    }
  }
  if (!isFacilityOnly) return trainer;
  await stack.context.pool.query('delete from training_locations where trainer_id = $1', [trainer.id]);
  return linkTrainer(stack, await createOpenFacility(stack, {windows: buildDailyWindows(6, 18)}), trainer);
}

function listSlotDays(viewer, {id, location: {facilityId}}) {
  const query = new URLSearchParams({minutes: 60, dayCount: 14, ...(facilityId && {facilityId})});
  return stack.callApi(viewer, 'GET', `/trainers/${id}/slots?${query}`);
}

/** The first start that the Booking screen offers for a 60-minute session wholly inside `window`. */
function findOfferedStart(slotDays, window, timeZone) {
  return slotDays.filter(({date}) => window.weekdays.includes(getWeekday(date))).flatMap(({starts}) => starts).find((start) => {
    const startMinute = getMinuteOfDay(new Date(start), timeZone);
    return startMinute >= window.startMinute && startMinute + 60 <= window.endMinute;
  });
}

test('the availability filter returns exactly the trainers whose slots fall in the window, each with the first such slot', {timeout: 120_000}, async () => {
  const viewer = await createAccount(stack);
  const trainers = await Promise.all(fc.sample(trainerArbitrary, {numRuns: TRAINER_COUNT, unbiased: true}).map(insertTrainer));

  for (const offsetMinutes of fc.sample(fc.nat(7 * MINUTES_PER_DAY), {numRuns: INSTANT_COUNT, unbiased: true})) {
    stack.clock.offsetMs = offsetMinutes * MINUTE_MS;
    const slotDays = await Promise.all(trainers.map((trainer) => listSlotDays(viewer, trainer)));
    await fc.assert(fc.asyncProperty(windowArbitrary, async (window) => {
      const expectedStarts = trainers.map(({id, timeZone}, index) => [id, findOfferedStart(slotDays[index], window, timeZone)]);
      const results = await listAllItems(stack, viewer, '/trainers', {place: 'Texas', pageSize: 4, ...window});
      expect(results.map(({id, nextFreeAt}) => [id, nextFreeAt]).sort()).toEqual(expectedStarts.filter(([, start]) => start).sort());
    }), {numRuns: 25, unbiased: true});
  }
});

test('a trainer without a training location has no free time', async () => {
  const trainer = await createTrainer(stack);
  await stack.context.pool.query('delete from training_locations');
  expect(await listAllItems(stack, trainer, '/trainers')).toMatchObject([{nextFreeAt: null}]);
  expect(await listAllItems(stack, trainer, '/trainers', {weekdays: '6'})).toEqual([]);
});
