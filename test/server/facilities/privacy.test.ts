import {beforeAll, expect, test} from 'vitest';
import {createAccount, createManagedChild} from '#dev/factories/createAccount';
import {linkTrainer} from '#dev/factories/createFacility';
import {setUpStack} from '#test/server/support/setUpStack';
import {createVenue, WEDNESDAY_CLOSURE} from './support';

const WEEK = 'startDate=2027-03-01&endDate=2027-03-07';

const stack = setUpStack();
let venue;
let otherVenue;
let booking;
let bookingElsewhere;

beforeAll(async () => {
  venue = await createVenue(stack);
  otherVenue = await createVenue(stack, {name: 'Rival Gym'});
  booking = (await venue.requestSession()).body;
  await stack.callApi(venue.trainer, 'POST', `/bookings/${booking.id}/confirm`);
  bookingElsewhere = await otherVenue.insertSession('2027-03-03T10:00:00-06:00', {trainer: await linkTrainer(stack, otherVenue, venue.trainer)});
});

async function readOwnerViews() {
  const paths = ['/day?date=2027-03-03', `/bookings?${WEEK}`, `/bookings.csv?${WEEK}`, `/trainers/${venue.trainer.id}`];
  return JSON.stringify(await Promise.all([stack.callApi(venue.owner, 'GET', '/facilities/home'), ...paths.map((path) => venue.callApi('GET', path))]));
}

test('the owner sees an athlete’s first name and initial only', async () => {
  const views = await readOwnerViews();
  expect(views).toContain('Riley K.');
  expect(views).not.toContain('Kimball');
});

test('the owner sees nothing of a trainer’s session elsewhere', async () => {
  expect(await readOwnerViews()).not.toMatch(new RegExp(`${bookingElsewhere.id}|Rival Gym|Casey L`));
});

test('the owner cannot open the family’s view of a booking', async () => {
  expect((await stack.sendRequest(venue.owner, 'GET', `/bookings/${booking.id}`)).status).toBe(404);
});

test('the owner cannot move a session held elsewhere', async () => {
  expect((await venue.sendRequest('PUT', `/bookings/${bookingElsewhere.id}/space`, {spaceId: venue.spaces[1].id})).status).toBe(404);
});

test('the owner cannot read a trainer who never worked there', async () => {
  expect((await venue.sendRequest('GET', `/trainers/${otherVenue.trainer.id}`)).status).toBe(404);
});

test('another owner gets 404 from every route of the facility', async () => {
  const space = {name: 'Court 9', sports: ['basketball']};
  const requests = [
    ...['/settings', '/metrics', '/trainers', `/trainers/${venue.trainer.id}`, '/day?date=2027-03-03'].map((path) => ['GET', path]),
    ...[`/bookings?${WEEK}`, `/bookings.csv?${WEEK}`, `/bookings/${booking.id}/spaces`].map((path) => ['GET', path]),
    ['PUT', '', {name: 'Mine', street: '1 Main St', zip: '78702', sports: ['basketball'], description: '', logoImageId: null}],
    ['PUT', '/hours', {windows: []}],
    ['POST', '/spaces', space],
    ['PUT', `/spaces/${venue.spaces[1].id}`, space],
    ['DELETE', `/spaces/${venue.spaces[1].id}`],
    ['POST', '/blocks', WEDNESDAY_CLOSURE],
    ['POST', '/invitations', {handle: 'someone@example.com'}],
    ['PUT', `/bookings/${booking.id}/space`, {spaceId: venue.spaces[1].id}],
    ['DELETE', ''],
  ];
  for (const [method, path, body] of requests) {
    expect((await stack.sendRequest(otherVenue.owner, method, venue.url + path, body)).status, `${method} ${path}`).toBe(404);
  }
  expect((await stack.sendRequest(otherVenue.owner, 'GET', `/facilities/home?facilityId=${venue.id}`)).status).toBe(404);
});

test('a child whose consent is revoked is no longer named', async () => {
  const child = await createManagedChild(stack, await createAccount(stack, {role: 'parent'}), 'Wren Dalloway', 10);
  await venue.insertSession('2027-02-20T10:00:00-06:00', {athlete: child});
  await stack.context.pool.query(`update consents set status = 'revoked' where child_user_id = $1`, [child.id]);
  expect((await venue.callApi('GET', '/day?date=2027-02-20')).bookings).toMatchObject([{athleteName: 'Athlete'}]);
});

test('the public page shows a closure without its reason', async () => {
  await venue.callApi('POST', '/blocks', {...WEDNESDAY_CLOSURE, startDate: '2027-03-10', endDate: '2027-03-10', reason: 'Family funeral'});
  const page = await stack.callApi(await createAccount(stack), 'GET', venue.url);
  expect(page.closures).toHaveLength(1);
  expect(JSON.stringify(page)).not.toContain('funeral');
});

test('the public page leaves out a suspended trainer', async () => {
  await venue.addTrainer({profile: {suspendedAt: stack.clock.now()}});
  const page = await stack.callApi(await createAccount(stack), 'GET', venue.url);
  expect(page.trainers.map(({id}) => id)).toEqual([venue.trainer.id]);
});
