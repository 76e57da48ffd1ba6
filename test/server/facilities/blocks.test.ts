import {DAY_MS} from '@repside/contract/time';
import {beforeEach, expect, test} from 'vitest';
import {setUpStack} from '#test/server/support/setUpStack';
import {createVenue, listActivityTitles, WEDNESDAY_4_PM, WEDNESDAY_CLOSURE} from './support';

const stack = setUpStack();
let venue;

beforeEach(async () => {
  venue = await createVenue(stack);
});

const addBlock = (overrides) => venue.callApi('POST', '/blocks', {...WEDNESDAY_CLOSURE, ...overrides});
const listBlocks = async () => (await venue.callApi('GET', '/settings')).blocks;

test('a closure removes the day’s times', async () => {
  await addBlock();
  expect(await venue.listStarts('2027-03-03')).toEqual([]);
});

test('reopening a closure offers its times again', async () => {
  await addBlock();
  await venue.callApi('DELETE', `/blocks/${(await listBlocks())[0].id}`);
  expect(await venue.listStarts('2027-03-03')).toContain(WEDNESDAY_4_PM);
});

test('a booking skips a blocked space, and cannot be moved into it', async () => {
  await addBlock({spaceId: venue.spaces[0].id, startMinute: 990, endMinute: 1080});
  const {body: booking} = await venue.requestSession();
  expect(await venue.callApi('GET', `/bookings/${booking.id}/spaces`)).toMatchObject([{state: 'blocked'}, {state: 'current'}]);
  expect((await venue.sendRequest('PUT', `/bookings/${booking.id}/space`, {spaceId: venue.spaces[0].id})).status).toBe(409);
});

test('a block over a booking names the clash and saves nothing', async () => {
  await venue.requestSession();
  expect(await addBlock()).toMatchObject({isSaved: false, clashCount: 1, clashes: [{trainerName: venue.trainer.name, athleteName: 'Riley K.'}]});
  expect(await listBlocks()).toEqual([]);
});

test('an accepted clash keeps the booking and tells its trainer', async () => {
  await venue.insertSession(WEDNESDAY_4_PM);
  expect((await addBlock({acceptedClashCount: 1})).isSaved).toBe(true);
  expect((await venue.callApi('GET', '/day?date=2027-03-03')).bookings).toMatchObject([{status: 'confirmed'}]);
  expect(await listActivityTitles(stack, venue.trainer)).toEqual(['Lakeline Courts blocked time you have booked']);
});

test('a booking made after the clashes were shown needs a new acceptance', async () => {
  await venue.insertSession(WEDNESDAY_4_PM);
  await venue.insertSession('2027-03-03T18:00:00-06:00');
  expect(await addBlock({acceptedClashCount: 1})).toMatchObject({isSaved: false, clashCount: 2});
});

test('a block that starts as a session ends is no clash', async () => {
  await venue.insertSession(WEDNESDAY_4_PM);
  expect(await addBlock({startMinute: 17 * 60, endMinute: 18 * 60})).toMatchObject({isSaved: true, clashCount: 0});
});

test('a weekly block keeps its wall-clock time across the clock change', async () => {
  await addBlock({startMinute: 16 * 60, endMinute: 18 * 60, weekCount: 4});
  expect((await listBlocks()).map(({startAt}) => startAt.slice(5, 16))).toEqual(['03-03T22:00', '03-10T22:00', '03-17T21:00', '03-24T21:00']);
});

test('reopening a closure that has begun leaves its past days closed', async () => {
  await addBlock({startDate: '2027-03-01', endDate: '2027-03-05'});
  await stack.advanceClock(2 * DAY_MS);
  await venue.callApi('DELETE', `/blocks/${(await listBlocks())[0].id}`);
  expect((await venue.callApi('GET', '/metrics?dayCount=7')).trend.current.openMinutes).toBe(2 * 5 * 12 * 60);
});

test.each([
  [{startDate: '2027-02-28'}, 'Choose today or a later day'],
  [{endDate: '2027-03-02'}, 'The last day can’t be before the first'],
  [{endDate: '2029-03-02'}, 'Choose at most one year'],
  [{startMinute: 600, endMinute: 600}, 'The end must be after the start'],
  [{startDate: '2027-03-01', endDate: '2027-03-01', endMinute: 480}, 'That time has already passed'],
  [{startDate: '2027-03-14', endDate: '2027-03-14', startMinute: 120, endMinute: 180}, 'The clocks skip that time'],
  [{endDate: '2027-03-12', weekCount: 4}, 'Only a week or less can repeat'],
])('the block %j is refused with "%s"', async (overrides, message) => {
  expect((await venue.sendRequest('POST', '/blocks', {...WEDNESDAY_CLOSURE, ...overrides})).body).toMatchObject({code: 'invalid_input', message});
});
