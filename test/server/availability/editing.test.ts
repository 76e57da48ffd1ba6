import {DAY_MS} from '@repside/contract/time';
import {range} from 'es-toolkit';
import {beforeEach, describe, expect, test} from 'vitest';
import {createAccount} from '#dev/factories/createAccount';
import {createTrainer} from '#dev/factories/createTrainer';
import {insertPaidBooking} from '#dev/factories/insertBooking';
import {availabilityAccountData} from '#server/services/AvailabilityService/availabilityAccountData';
import {setUpStack} from '#test/server/support/setUpStack';

const stack = setUpStack();
let trainer;

beforeEach(async () => {
  trainer = await createTrainer(stack);
});

const getAvailability = () => stack.callApi(trainer, 'GET', '/availability');

describe('weekly hours', () => {
  const buildMondayWindow = (startHour, endHour) => ({weekday: 1, startMinute: startHour * 60, endMinute: endHour * 60});
  const saveHours = (windows, gapMinutes = 0) => stack.sendRequest(trainer, 'PUT', '/availability/hours', {windows, gapMinutes});

  test('saving replaces the windows and the gap', async () => {
    await saveHours([buildMondayWindow(15, 19), buildMondayWindow(6, 8)], 30);
    expect(await getAvailability()).toMatchObject({gapMinutes: 30, windows: [buildMondayWindow(6, 8), buildMondayWindow(15, 19)]});
  });

  test('B4: overlapping windows become one', async () => {
    await saveHours([buildMondayWindow(6, 10), buildMondayWindow(8, 10)]);
    expect((await getAvailability()).windows).toEqual([buildMondayWindow(6, 10)]);
  });

  test('B5: a window that ends before it starts is refused at its field', async () => {
    const {status, body} = await saveHours([buildMondayWindow(15, 19), buildMondayWindow(8, 7)]);
    expect([status, body.fieldErrors]).toEqual([400, {'windows[1].endMinute': 'The end must be after the start'}]);
  });

  test('a seventh window on one day is refused', async () => {
    const {body} = await saveHours(range(7).map((index) => buildMondayWindow(index * 2, index * 2 + 1)));
    expect(body.fieldErrors).toEqual({windows: 'Use at most 6 time ranges a day'});
  });

  test('concurrent saves leave the windows of one of them', async () => {
    await Promise.all(range(5).map((index) => saveHours([buildMondayWindow(index * 2, index * 2 + 1)])));
    expect((await getAvailability()).windows).toHaveLength(1);
  });
});

describe('date exceptions', () => {
  const DAY_OFF = {isBlocked: true, startDate: '2027-03-03', endDate: '2027-03-03', startMinute: 0, endMinute: 1440};
  const addException = (overrides) => stack.sendRequest(trainer, 'POST', '/availability/exceptions', {...DAY_OFF, ...overrides});

  test('an exception can be edited', async () => {
    const {body: {id}} = await addException();
    await stack.callApi(trainer, 'PUT', `/availability/exceptions/${id}`, {...DAY_OFF, endDate: '2027-03-06'});
    expect((await getAvailability()).exceptions).toMatchObject([{id, endDate: '2027-03-06'}]);
  });

  test('an exception can be removed', async () => {
    const {body: {id}} = await addException();
    await stack.callApi(trainer, 'DELETE', `/availability/exceptions/${id}`);
    expect((await getAvailability()).exceptions).toEqual([]);
  });

  test('an exception is no longer listed after its last day', async () => {
    await addException();
    await stack.advanceClock(3 * DAY_MS);
    expect((await getAvailability()).exceptions).toEqual([]);
  });

  test('time off counts the bookings that it overlaps', async () => {
    const athlete = await createAccount(stack);
    for (const startAt of ['2027-03-03T22:00:00Z', '2027-03-04T00:30:00Z']) await insertPaidBooking(stack, {trainer, athlete, startAt: new Date(startAt)});
    await addException({startMinute: 17 * 60, endMinute: 19 * 60});
    expect((await getAvailability()).exceptions).toMatchObject([{bookingCount: 1}]);
  });

  test.each([
    [{endDate: '2027-03-02'}, {endDate: 'The last day can’t be before the first'}],
    [{startDate: '2027-02-27', endDate: '2027-02-28'}, {endDate: 'Choose today or a later day'}],
    [{endDate: '2029-01-01'}, {endDate: 'Cover at most a year at a time'}],
    [{startDate: ''}, {startDate: 'Choose a date'}],
    [{startMinute: 600, endMinute: 600}, {endMinute: 'The end must be after the start'}],
    [{startMinute: 610}, {startMinute: 'Choose a time on the hour or half hour'}],
  ])('%o is refused at its field', async (overrides, expectedErrors) => {
    expect((await addException(overrides)).body.fieldErrors).toEqual(expectedErrors);
  });

  test.each(['PUT', 'DELETE'])('%s of another trainer’s exception is not found', async (method) => {
    const {body: {id}} = await addException();
    expect((await stack.sendRequest(await createTrainer(stack), method, `/availability/exceptions/${id}`, DAY_OFF)).status).toBe(404);
  });
});

describe('places', () => {
  const LOCATION = {name: 'Zilker Park', address: '2100 Barton Springs Rd'};
  const addLocation = (location = LOCATION) => stack.sendRequest(trainer, 'POST', '/availability/locations', location);

  test('whitespace in a name and address is collapsed', async () => {
    expect((await addLocation({name: '  Zilker   Park ', address: '2100 Barton\nSprings Rd'})).body).toMatchObject(LOCATION);
  });

  test('a place can be edited', async () => {
    await stack.callApi(trainer, 'PUT', `/availability/locations/${trainer.location.id}`, LOCATION);
    expect((await getAvailability()).locations).toMatchObject([LOCATION]);
  });

  test('concurrent additions stop at 10 places', async () => {
    await Promise.all(range(12).map(() => addLocation()));
    expect((await getAvailability()).locations).toHaveLength(10);
  });

  test.each(['PUT', 'DELETE'])('%s of another trainer’s place is not found', async (method) => {
    expect((await stack.sendRequest(await createTrainer(stack), method, `/availability/locations/${trainer.location.id}`, LOCATION)).status).toBe(404);
  });
});

test('only trainers have availability', async () => {
  expect((await stack.sendRequest(await createAccount(stack), 'GET', '/availability')).status).toBe(403);
});

test('erasing an account removes its hours and places', async () => {
  await availabilityAccountData.eraseData(stack.context, trainer.id);
  expect(await availabilityAccountData.exportData(stack.context, trainer.id)).toEqual({weeklyHours: [], dateExceptions: [], trainingPlaces: []});
});
