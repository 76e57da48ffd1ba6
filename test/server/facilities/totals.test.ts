import {HOUR_MS} from '@repside/contract/time';
import {range} from 'es-toolkit';
import fc from 'fast-check';
import {expect, test} from 'vitest';
import {buildDailyWindows} from '#dev/factories/createFacility';
import {setUpStack} from '#test/server/support/setUpStack';
import {createVenue} from './support';

const stack = setUpStack();

const getFigures = async (venue) => (await venue.callApi('GET', '/metrics')).trend.current;

test('360 booked hours in 6 cages open 8 hours a day for 30 days is 25%', async () => {
  const spaces = range(6).map((index) => ({name: `Cage ${index + 1}`, sports: ['baseball']}));
  const venue = await createVenue(stack, {spaces, windows: buildDailyWindows(12, 20)});
  await stack.context.pool.query(`
    insert into bookings (athlete_id, booked_by_id, trainer_id, facility_id, space_id, start_at, end_at, minutes, time_zone, location_name,
      location_address, price_cents, fee_cents, status, expires_at, created_at)
    select $1, $1, $2, facility_id, id, start_at, start_at + interval '1 hour', 60, 'America/Chicago', '', '', 6000, 600, 'completed', start_at, start_at
    from facility_spaces, generate_series(0, 14) day, generate_series(0, 3) hour,
      lateral (select timestamptz '2027-02-05T12:00:00-06' + make_interval(days => day, hours => hour) as start_at) session
    where facility_id = $3`, [venue.owner.id, venue.trainer.id, venue.id]);
  expect(await getFigures(venue)).toMatchObject({bookedMinutes: 360 * 60, utilisation: 0.25});
});

test('a session counts once confirmed, and a late cancellation keeps half its revenue', async () => {
  const venue = await createVenue(stack);
  const {body: booking, athlete} = await venue.requestSession({startAt: '2027-03-01T17:00:00-06:00', minutes: 90});
  expect(await getFigures(venue)).toMatchObject({bookingCount: 0, revenueCents: 0});

  await stack.callApi(venue.trainer, 'POST', `/bookings/${booking.id}/confirm`);
  expect(await getFigures(venue)).toMatchObject({bookingCount: 1, bookedMinutes: 90, revenueCents: 9000});

  await stack.callApi(athlete, 'POST', `/bookings/${booking.id}/cancel`, {reason: null, message: '', refundCents: 4500});
  expect(await getFigures(venue)).toMatchObject({bookingCount: 0, cancelledCount: 1, bookedMinutes: 0, revenueCents: 4500});
});

test('new opening hours leave earlier days as they were', async () => {
  const venue = await createVenue(stack);
  await venue.callApi('PUT', '/hours', {windows: buildDailyWindows(8, 10)});
  expect((await getFigures(venue)).openMinutes).toBe(2 * (29 * 12 + 2) * 60);
});

test('a space counts as open only from the day it is added', async () => {
  const venue = await createVenue(stack);
  await venue.callApi('POST', '/spaces', {name: 'Court 3', sports: ['basketball']});
  expect((await getFigures(venue)).openMinutes).toBe((2 * 30 + 1) * 12 * 60);
});

test('a removed space keeps its past sessions and open hours', async () => {
  const venue = await createVenue(stack);
  await venue.insertSession('2027-02-20T10:00:00-06:00');
  await venue.callApi('DELETE', `/spaces/${venue.spaces[0].id}`);
  expect(await getFigures(venue)).toMatchObject({bookingCount: 1, openMinutes: (30 + 29) * 12 * 60});
});

test('a space removed after its only session was cancelled is not open today', async () => {
  const venue = await createVenue(stack);
  await venue.insertSession('2027-03-10T10:00:00-06:00', {status: 'cancelled', refundCents: 6000});
  await venue.callApi('DELETE', `/spaces/${venue.spaces[0].id}`);
  expect((await getFigures(venue)).openMinutes).toBe((30 + 29) * 12 * 60);
});

test('after any concurrent changes to bookings, the totals equal a recount of the bookings and the ledger', async () => {
  const {pool} = stack.context;
  const venue = await createVenue(stack);
  const bookings = await Promise.all(range(6).map((hour) => venue.insertSession(Date.parse('2027-02-20T10:00:00-06:00') + hour * HOUR_MS)));
  const changeStatements = [
    `update bookings set status = 'cancelled', refund_cents = 100 where id = $1`,
    `update bookings set status = 'completed' where id = $1`,
    `update bookings set start_at = start_at - interval '7 hours', end_at = end_at - interval '7 hours' where id = $1`,
    `update bookings set space_id = (select id from facility_spaces where facility_id = bookings.facility_id and id <> space_id) where id = $1`,
    `insert into ledger_entries (booking_id, kind, amount_cents, processor_object_id, created_at)
      select id, 'refund', 7, gen_random_uuid(), now() from bookings where id = $1 for no key update`,
  ];
  const changeArbitrary = fc.tuple(fc.constantFrom(...changeStatements), fc.constantFrom(...bookings.map(({id}) => id)));

  await fc.assert(fc.asyncProperty(fc.array(changeArbitrary, {minLength: 4, maxLength: 8}), async (changes) => {
    await Promise.all(changes.map(([statement, bookingId]) => pool.query(statement, [bookingId])));
    const {rows: expectedDays} = await pool.query(`
      select (start_at at time zone 'America/Chicago')::date::text as date, count(*) filter (where status = 'completed')::integer as "bookingCount",
        sum(price_cents - 7 * (select count(*) from ledger_entries where booking_id = bookings.id and kind = 'refund'))::integer as "revenueCents"
      from bookings where facility_id = $1 group by 1 order by 1`, [venue.id]);
    const {trend} = await venue.callApi('GET', '/metrics');
    expect(trend.days.filter(({bookingCount, revenueCents}) => bookingCount !== 0 || revenueCents !== 0)).toEqual(expectedDays);
  }), {numRuns: 25, endOnFailure: true});
});
