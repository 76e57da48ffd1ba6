import {range} from 'es-toolkit';
import {expect, test} from 'vitest';
import {buildDailyWindows} from '#dev/factories/createFacility';
import {openSocket} from '#test/server/support/openSocket';
import {setUpStack} from '#test/server/support/setUpStack';
import {createVenue, listActivityTitles, WEDNESDAY_4_PM} from './support';

const stack = setUpStack();

const listWednesday = async (venue) => (await venue.callApi('GET', '/day?date=2027-03-03')).bookings;

test('eight trainers racing for six cages get six bookings, each in its own cage', async () => {
  const venue = await createVenue(stack, {spaces: range(6).map((index) => ({name: `Cage ${index + 1}`, sports: ['baseball']}))});
  const trainers = await Promise.all(range(8).map(() => venue.addTrainer()));
  const responses = await Promise.all(trainers.map((trainer) => venue.requestSession({trainer})));
  expect(responses.map(({status}) => status).sort()).toEqual([200, 200, 200, 200, 200, 200, 409, 409]);
  expect((await listWednesday(venue)).map(({spaceName}) => spaceName).sort()).toEqual(venue.spaces.map(({name}) => name));
});

test('the database refuses overlapping live sessions in one space', async () => {
  const venue = await createVenue(stack);
  await venue.insertSession(WEDNESDAY_4_PM, {minutes: 90});
  const other = await venue.insertSession('2027-03-03T17:00:00-06:00', {trainer: await venue.addTrainer(), spaceIndex: 1});
  await expect(stack.context.pool.query('update bookings set space_id = $1 where id = $2', [venue.spaces[0].id, other.id]))
    .rejects.toMatchObject({constraint: 'bookings_space_overlap'});
});

test('only times that fit inside the opening hours are offered', async () => {
  const venue = await createVenue(stack, {windows: buildDailyWindows(16, 18)});
  expect(await venue.listStarts('2027-03-03', 90)).toEqual([WEDNESDAY_4_PM, '2027-03-03T22:30:00.000Z']);
});

test('a request outside the opening hours is refused', async () => {
  const venue = await createVenue(stack, {windows: buildDailyWindows(8, 12)});
  expect((await venue.requestSession()).body.code).toBe('slot_taken');
});

test('a time is not offered when every space for the trainer’s sport is taken', async () => {
  const venue = await createVenue(stack, {windows: buildDailyWindows(16, 18), spaces: [{name: 'Court 1', sports: ['basketball']}]});
  await venue.insertSession(WEDNESDAY_4_PM, {trainer: await venue.addTrainer()});
  expect(await venue.listStarts('2027-03-03')).toEqual(['2027-03-03T23:00:00.000Z']);
});

test('a booking takes a space for the trainer’s sport', async () => {
  const venue = await createVenue(stack, {spaces: [{name: 'Court 1', sports: ['basketball']}, {name: 'Cage 1', sports: ['baseball']}]});
  await venue.requestSession({trainer: await venue.addTrainer({profile: {sports: ['baseball']}})});
  expect(await listWednesday(venue)).toMatchObject([{spaceName: 'Cage 1', status: 'pending'}]);
});

test('a booking with a trainer of two sports takes a space for the sport that was booked', async () => {
  const venue = await createVenue(stack, {spaces: [{name: 'Court 1', sports: ['basketball']}, {name: 'Cage 1', sports: ['baseball']}]});
  await venue.requestSession({sport: 'baseball'});
  expect(await listWednesday(venue)).toMatchObject([{spaceName: 'Cage 1'}]);
});

test('a request refreshes the owner’s open app without a push', async () => {
  const venue = await createVenue(stack);
  const events = await openSocket(stack, venue.owner);
  await venue.requestSession();
  await expect.poll(() => events[0]).toEqual({type: 'changed'});
});

test('a confirmation reaches the owner’s activity', async () => {
  const venue = await createVenue(stack);
  const {body: booking} = await venue.requestSession();
  await stack.callApi(venue.trainer, 'POST', `/bookings/${booking.id}/confirm`);
  expect(await listActivityTitles(stack, venue.owner)).toEqual(['Session confirmed in Court 1']);
});

test('moving a session to a free space tells the trainer and the athlete', async () => {
  const venue = await createVenue(stack);
  const {body: booking, athlete} = await venue.requestSession();
  await venue.callApi('PUT', `/bookings/${booking.id}/space`, {spaceId: venue.spaces[1].id});
  expect(await listWednesday(venue)).toMatchObject([{spaceName: 'Court 2', startAt: WEDNESDAY_4_PM}]);
  for (const user of [venue.trainer, athlete]) expect(await listActivityTitles(stack, user)).toContain('Your session is now in Court 2');
});

test('of two sessions moved to one space at once, one moves', async () => {
  const venue = await createVenue(stack, {spaces: range(3).map((index) => ({name: `Court ${index + 1}`, sports: ['basketball']}))});
  const sessions = [await venue.insertSession(WEDNESDAY_4_PM), await venue.insertSession(WEDNESDAY_4_PM, {trainer: await venue.addTrainer(), spaceIndex: 1})];
  const responses = await Promise.all(sessions.map(({id}) => venue.sendRequest('PUT', `/bookings/${id}/space`, {spaceId: venue.spaces[2].id})));
  expect(responses.map(({status, body}) => body.message ?? status).sort()).toEqual([204, 'Court 3 is booked at that time']);
});

test('a session cannot move to another facility’s space', async () => {
  const [venue, otherVenue] = [await createVenue(stack), await createVenue(stack)];
  const session = await venue.insertSession(WEDNESDAY_4_PM);
  expect((await venue.sendRequest('PUT', `/bookings/${session.id}/space`, {spaceId: otherVenue.spaces[0].id})).status).toBe(404);
});

test('a space with an upcoming session cannot be removed', async () => {
  const venue = await createVenue(stack);
  await venue.insertSession(WEDNESDAY_4_PM);
  const {body} = await venue.sendRequest('DELETE', `/spaces/${venue.spaces[0].id}`);
  expect(body).toMatchObject({code: 'conflict', message: 'Court 1 has 1 upcoming session to move to another space first'});
});
