import {HOUR_MS} from '@repside/contract/time';
import {range} from 'es-toolkit';
import {beforeEach, expect, test} from 'vitest';
import {createAccount} from '#dev/factories/createAccount';
import {setUpStack} from '#test/server/support/setUpStack';
import {createVenue, WEDNESDAY_4_PM} from './support';

const WEEK = 'startDate=2027-03-01&endDate=2027-03-07';

const stack = setUpStack();
let venue;

beforeEach(async () => {
  venue = await createVenue(stack);
});

const listWeekIds = async (filter = '') => (await venue.callApi('GET', `/bookings?${WEEK}&${filter}`)).items.map(({id}) => id);

test('the week runs from midnight to midnight at the facility', async () => {
  await venue.insertSession('2027-02-28T23:00:00-06:00');
  const lastSession = await venue.insertSession('2027-03-07T23:00:00-06:00');
  expect(await listWeekIds()).toEqual([lastSession.id]);
});

test('the list filters by trainer', async () => {
  const trainer = await venue.addTrainer();
  await venue.insertSession(WEDNESDAY_4_PM);
  const session = await venue.insertSession(WEDNESDAY_4_PM, {trainer, spaceIndex: 1});
  expect(await listWeekIds(`trainerId=${trainer.id}`)).toEqual([session.id]);
});

test('the list filters by status', async () => {
  await venue.insertSession(WEDNESDAY_4_PM);
  const cancelled = await venue.insertSession('2027-03-04T16:00:00-06:00', {status: 'cancelled', refundCents: 6000});
  expect(await listWeekIds('status=cancelled')).toEqual([cancelled.id]);
});

test('a declined request leaves the roster', async () => {
  const {body: booking} = await venue.requestSession();
  await stack.callApi(venue.trainer, 'POST', `/bookings/${booking.id}/decline`, {reason: null, message: ''});
  expect(await listWeekIds()).toEqual([]);
});

test.each(['ascending', 'descending'])('%s pages hold every session once, in order', async (order) => {
  const athlete = await createAccount(stack);
  const sessions = [];
  for (const hour of range(33)) sessions.push(await venue.insertSession(Date.parse(WEDNESDAY_4_PM) + hour * HOUR_MS, {athlete}));
  const firstPage = await venue.callApi('GET', `/bookings?${WEEK}&order=${order}`);
  const laterIds = await listWeekIds(`order=${order}&cursor=${encodeURIComponent(firstPage.nextCursor)}`);
  const expectedIds = (order === 'ascending' ? sessions : sessions.toReversed()).map(({id}) => id);
  expect([...firstPage.items.map(({id}) => id), ...laterIds]).toEqual(expectedIds);
});

test('the CSV has local times and net revenue', async () => {
  await venue.insertSession('2027-03-03T19:00:00-06:00', {minutes: 90, status: 'cancelled', refundCents: 4500});
  expect((await venue.callApi('GET', `/bookings.csv?${WEEK}`)).split('\r\n')).toEqual([
    '\uFEFFDate,Start,Minutes,Space,Trainer,Athlete,Status,Session revenue (USD)',
    '2027-03-03,7:00 PM,90,Court 1,Taylor Brookhaven,Casey L.,Cancelled,45.00',
  ]);
});

test('the CSV keeps names that look like formulas as text', async () => {
  const trainer = await venue.addTrainer({name: '=SUM(1,2) "Coach"'});
  await venue.insertSession(WEDNESDAY_4_PM, {trainer, athlete: await createAccount(stack, {name: '@Kai Lee'})});
  expect(await venue.callApi('GET', `/bookings.csv?${WEEK}`)).toContain(`,"'=SUM(1,2) ""Coach""","'@Kai L.",`);
});
