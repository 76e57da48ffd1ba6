import {range} from 'es-toolkit';
import {beforeEach, expect, test} from 'vitest';
import {createAccount} from '#dev/factories/createAccount';
import {createTrainer} from '#dev/factories/createTrainer';
import {insertPaidBooking} from '#dev/factories/insertBooking';
import {isSlotOpen} from '#server/services/AvailabilityService/openSlots';
import {setUpStack, TEST_START} from '#test/server/support/setUpStack';

const stack = setUpStack();
const ZIPS = {central: '78701', eastern: '33101', pacific: '90012'};
const [SUNDAY, MONDAY, TUESDAY] = range(3);
let athlete;

beforeEach(async () => {
  athlete = await createAccount(stack);
});

const buildWindow = (weekday, startHour, endHour) => ({weekday, startMinute: startHour * 60, endMinute: endHour * 60});

async function setClock(instant) {
  stack.clock.offsetMs = Date.parse(instant) - TEST_START.getTime();
  athlete = await createAccount(stack);
}

/** Returns each date's starts as `MM-DDTHH:mm` in UTC. */
async function getStartsByDate(trainer, minutes = 60) {
  const days = await stack.callApi(athlete, 'GET', `/trainers/${trainer.id}/slots?minutes=${minutes}&dayCount=61`);
  return Object.fromEntries(days.map(({date, starts}) => [date, starts.map((start) => start.slice(5, 16))]));
}

const addException = (trainer, exception) =>
  stack.callApi(trainer, 'POST', '/availability/exceptions', {isBlocked: true, startMinute: 0, endMinute: 1440, endDate: exception.startDate, ...exception});

test('B1: a Sunday 15:00 window follows the spring clock change', async () => {
  const trainer = await createTrainer(stack, {zip: ZIPS.central, windows: [buildWindow(SUNDAY, 15, 16)]});
  expect(await getStartsByDate(trainer)).toMatchObject({'2027-03-07': ['03-07T21:00'], '2027-03-14': ['03-14T20:00'], '2027-03-21': ['03-21T20:00']});
});

test('B2: a Monday 09:00 window follows the autumn clock change, and both starts can be booked', async () => {
  await setClock('2027-10-25T12:00:00Z');
  const trainer = await createTrainer(stack, {zip: ZIPS.eastern, windows: [buildWindow(MONDAY, 9, 10)]});
  expect(await getStartsByDate(trainer)).toMatchObject({'2027-11-01': ['11-01T13:00'], '2027-11-08': ['11-08T14:00']});
  expect(await isSlotOpen(stack.context, trainer, new Date('2027-11-01T13:00:00Z'), 60)).toBe(true);
  expect(await isSlotOpen(stack.context, trainer, new Date('2027-11-08T14:00:00Z'), 60)).toBe(true);
});

test('B3: an extra evening hour is listed under the trainer’s date, not the UTC date', async () => {
  await setClock('2027-06-01T12:00:00Z');
  const trainer = await createTrainer(stack, {zip: ZIPS.pacific, windows: []});
  await addException(trainer, {isBlocked: false, startDate: '2027-06-07', startMinute: 18 * 60, endMinute: 19 * 60});
  expect(await getStartsByDate(trainer)).toMatchObject({'2027-06-07': ['06-08T01:00'], '2027-06-08': []});
});

test('B4: overlapping windows list no start twice', async () => {
  const trainer = await createTrainer(stack, {windows: [buildWindow(MONDAY, 6, 10), buildWindow(MONDAY, 8, 10)]});
  const expectedStarts = ['12:00', '12:30', '13:00', '13:30', '14:00', '14:30', '15:00'].map((time) => `03-08T${time}`);
  expect((await getStartsByDate(trainer))['2027-03-08']).toEqual(expectedStarts);
});

test('starts run from 3 hours to 60 days ahead', async () => {
  const starts = Object.values(await getStartsByDate(await createTrainer(stack))).flat();
  expect([starts[0], starts.at(-1)]).toEqual(['03-01T18:00', '04-30T15:00']);
});

test('a 90-minute session must end within the window', async () => {
  const trainer = await createTrainer(stack, {windows: [buildWindow(TUESDAY, 9, 11)]});
  expect((await getStartsByDate(trainer, 90))['2027-03-02']).toEqual(['03-02T15:00', '03-02T15:30']);
});

test('no session ends after the trainer’s documents lapse', async () => {
  const trainer = await createTrainer(stack, {profile: {verifiedUntil: new Date('2027-03-03T17:00:00Z')}});
  expect(Object.values(await getStartsByDate(trainer)).flat().at(-1)).toBe('03-03T16:00');
});

test('a booking hides the starts that overlap it or its gap', async () => {
  const trainer = await createTrainer(stack, {windows: [buildWindow(TUESDAY, 9, 13)], profile: {gapMinutes: 30}});
  await insertPaidBooking(stack, {trainer, athlete, startAt: new Date('2027-03-02T16:30:00Z')});
  expect((await getStartsByDate(trainer))['2027-03-02']).toEqual(['03-02T15:00', '03-02T18:00']);
});

test('a range of days off removes those days only', async () => {
  const trainer = await createTrainer(stack);
  await addException(trainer, {startDate: '2027-03-03', endDate: '2027-03-05'});
  const emptyDates = Object.entries(await getStartsByDate(trainer)).filter(([, starts]) => starts.length === 0).map(([date]) => date);
  expect(emptyDates).toEqual(['2027-03-03', '2027-03-04', '2027-03-05']);
});

test('part of a day off removes the starts that overlap it', async () => {
  const trainer = await createTrainer(stack, {windows: [buildWindow(TUESDAY, 9, 12)]});
  await addException(trainer, {startDate: '2027-03-02', startMinute: 10 * 60, endMinute: 11 * 60});
  expect((await getStartsByDate(trainer))['2027-03-02']).toEqual(['03-02T15:00', '03-02T17:00']);
});

test('time off overrides extra hours', async () => {
  const trainer = await createTrainer(stack, {windows: []});
  await addException(trainer, {isBlocked: false, startDate: '2027-03-02', startMinute: 600, endMinute: 720});
  await addException(trainer, {startDate: '2027-03-02'});
  expect((await getStartsByDate(trainer))['2027-03-02']).toEqual([]);
});

test('an unlisted trainer’s slots are not found', async () => {
  const trainer = await createTrainer(stack, {profile: {verification: 'pending'}});
  expect((await stack.sendRequest(athlete, 'GET', `/trainers/${trainer.id}/slots?minutes=60`)).status).toBe(404);
});

test.each(['minutes=45', 'minutes=60&dayCount=62', 'minutes=60&dayCount=0', 'minutes=60&facilityId=1'])('the query %s is refused', async (query) => {
  const trainer = await createTrainer(stack);
  expect((await stack.sendRequest(athlete, 'GET', `/trainers/${trainer.id}/slots?${query}`)).status).toBe(400);
});
