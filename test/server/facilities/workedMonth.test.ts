// Every expected value here is worked out on paper from the table of sessions, without the code under test.
import {beforeAll, expect, test} from 'vitest';
import {buildDailyWindows} from '#dev/factories/createFacility';
import {insertPaidBooking} from '#dev/factories/insertBooking';
import {facilityBlocks} from '#server/db/schema/facilities';
import {setUpStack} from '#test/server/support/setUpStack';
import {createVenue} from './support';

// Tuesday 30 March 2027, 23:45 in Austin. The period is 1 to 30 March, and the one before is 30 January to 28 February.
const stack = setUpStack({frozenAt: new Date('2027-03-30T23:45:00-05:00')});
let venue;
let ben;
let metrics;

beforeAll(async () => {
  venue = await createVenue(stack, {
    spaces: [{name: 'Cage 1', sports: ['baseball']}, {name: 'Court 1', sports: ['basketball']}],
    windows: [...buildDailyWindows(16, 24, [1, 2, 3, 4, 5, 6]), ...buildDailyWindows(0, 8, [0])],
  });
  ben = await venue.addTrainer({name: 'Ben Okafor', profile: {hourlyRateCents: 8000}});

  // The default trainer charges $60 an hour, and Ben $80.
  await venue.insertSession('2027-01-29T23:00:00-06:00'); // Before both periods, though 30 January in UTC.
  await venue.insertSession('2027-02-10T17:00:00-06:00'); // Previous period: 60 min, $60.
  await venue.insertSession('2027-02-28T23:00:00-06:00'); // Previous period, though 1 March in UTC: 60 min, $60.
  await venue.insertSession('2027-03-01T16:00:00-06:00'); // 60 min, $60.
  await venue.insertSession('2027-03-08T16:30:00-06:00', {minutes: 90}); // 90 min, $90.
  await venue.insertSession('2027-03-09T17:00:00-06:00', {minutes: 90, status: 'cancelled', refundCents: 4500}); // Half refunded: $45.
  await venue.insertSession('2027-03-10T17:00:00-06:00', {status: 'cancelled', refundCents: 6000}); // Fully refunded: $0.
  await venue.insertSession('2027-03-14T01:30:00-06:00'); // The clocks skip 02:00, so it ends at 03:30: 60 min, $60.
  await venue.insertSession('2027-03-16T18:00:00-05:00', {trainer: ben, spaceIndex: 1, minutes: 90}); // 90 min, $120.
  await venue.insertSession('2027-03-30T23:00:00-05:00', {spaceIndex: 1}); // 31 March in UTC: 60 min, $60.
  await venue.insertSession('2027-03-31T16:00:00-05:00'); // Tomorrow.
  await insertPaidBooking(stack, {trainer: ben, athlete: venue.owner, startAt: new Date('2027-03-17T18:00:00-05:00'), columns: {facilityId: null}}); // Elsewhere.

  await stack.context.db.insert(facilityBlocks).values([
    {facilityId: venue.id, startAt: new Date('2027-03-19T00:00:00-05:00'), endAt: new Date('2027-03-21T00:00:00-05:00')},
    {facilityId: venue.id, spaceId: venue.spaces[0].id, startAt: new Date('2027-03-18T21:00:00-05:00'), endAt: new Date('2027-03-19T20:00:00-05:00')},
  ]);
  await venue.unlinkTrainer(ben);
  metrics = await venue.callApi('GET', '/metrics');
});

test('bookings count confirmed and completed sessions by the facility’s date', () => {
  expect([metrics.trend.current.bookingCount, metrics.trend.previous.bookingCount]).toEqual([5, 2]);
});

test('revenue is captured minus refunded', () => {
  // $60 + $90 + $45 + $60 + $120 + $60.
  expect([metrics.trend.current.revenueCents, metrics.trend.previous.revenueCents]).toEqual([43_500, 12_000]);
});

test('open hours lose the skipped hour, the closure, and the part of the block outside the closure', () => {
  // Each space: 30 days of 8 h, less 1 h skipped and 16 h closed, is 223 h. Cage 1 loses 3 h more on 18 March.
  expect(metrics.trend.current).toMatchObject({bookedMinutes: 6 * 60, openMinutes: 443 * 60, utilisation: 6 / 443});
  expect(metrics.trend.previous).toMatchObject({bookedMinutes: 2 * 60, openMinutes: 480 * 60, utilisation: 2 / 480});
});

test('each space has its own utilisation', () => {
  expect(metrics.spaces).toMatchObject([
    {name: 'Cage 1', utilisation: 3.5 / 220, previousUtilisation: 2 / 240},
    {name: 'Court 1', utilisation: 2.5 / 223, previousUtilisation: 0},
  ]);
});

test('the cancellation rate is cancelled over paid sessions', () => {
  expect([metrics.trend.current.cancellationRate, metrics.trend.previous.cancellationRate]).toEqual([2 / 7, 0]);
});

test('the chart has all 30 days, with money on the day of its session', () => {
  expect(metrics.trend.days).toHaveLength(30);
  expect(metrics.trend.days.filter(({revenueCents}) => revenueCents > 0).map(Object.values)).toEqual([
    ['2027-03-01', 1, 6000], ['2027-03-08', 1, 9000], ['2027-03-09', 0, 4500], ['2027-03-14', 1, 6000], ['2027-03-16', 1, 12_000], ['2027-03-30', 1, 6000],
  ]);
});

test('the heat map tells closed, booked and empty hours apart', () => {
  // 5 Mondays in 2 spaces give 600 open minutes for each hour from 16:00.
  expect(metrics.heatMap[1].slice(15, 19)).toEqual([null, 90 / 600, 60 / 600, 0]);
});

test('the heat map follows the wall clock across the clock change', () => {
  // 4 Sundays in 2 spaces give 480 open minutes for 01:00 and for 03:00.
  expect(metrics.heatMap[0].slice(1, 4)).toEqual([30 / 480, 0, 30 / 480]);
});

test('an unlinked trainer keeps their sessions held here, and none held elsewhere', async () => {
  expect((await venue.callApi('GET', '/trainers')).trainers).toMatchObject([
    {id: ben.id, linkId: null, current: {bookingCount: 1, bookedMinutes: 90, revenueCents: 12_000}},
    {id: venue.trainer.id, current: {bookingCount: 4, bookedMinutes: 270, revenueCents: 31_500}, previous: {bookingCount: 2}},
  ]);
});

test('a trainer’s own chart holds only their sessions', async () => {
  const {trend} = await venue.callApi('GET', `/trainers/${ben.id}`);
  expect(trend.days.filter(({bookingCount}) => bookingCount > 0)).toEqual([{date: '2027-03-16', bookingCount: 1, revenueCents: 12_000}]);
});

test.each([[7, 1, 0], [90, 8, 0]])('a period of %i days has %i bookings, and the one before has %i', async (dayCount, current, previous) => {
  const {trend} = await venue.callApi('GET', `/metrics?dayCount=${dayCount}`);
  expect([trend.days.length, trend.current.bookingCount, trend.previous.bookingCount]).toEqual([dayCount, current, previous]);
});

test('the home shows the same figures', async () => {
  const {overview} = await stack.callApi(venue.owner, 'GET', '/facilities/home');
  expect(overview.trend).toEqual(metrics.trend);
});

test('tomorrow’s session counts as booked ahead', async () => {
  const {overview} = await stack.callApi(venue.owner, 'GET', '/facilities/home');
  expect(overview.future).toMatchObject({bookingCount: 1, revenueCents: 6000});
});

test('a sport narrows the home to the spaces that host it', async () => {
  const {overview} = await stack.callApi(venue.owner, 'GET', '/facilities/home?sport=basketball');
  expect(overview).toMatchObject({
    trend: {current: {bookingCount: 2, revenueCents: 18_000, utilisation: 2.5 / 223}},
    today: {spaces: [{name: 'Court 1'}], bookings: [{spaceName: 'Court 1'}]},
    nextSession: null,
  });
});
