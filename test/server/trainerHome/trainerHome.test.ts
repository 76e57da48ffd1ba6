import {beforeEach, expect, test} from 'vitest';
import {addCard, createAccount, createManagedChild} from '#dev/factories/createAccount';
import {createTrainer} from '#dev/factories/createTrainer';
import {insertPaidBooking} from '#dev/factories/insertBooking';
import {setUpStack} from '#test/server/support/setUpStack';

const stack = setUpStack();
let athlete;
let trainer;

beforeEach(async () => {
  athlete = await createAccount(stack);
  trainer = await createTrainer(stack, {profile: {sports: ['basketball', 'volleyball']}});
});

const getHome = (query = '') => stack.callApi(trainer, 'GET', `/trainer-home${query}`);
const insertSession = (startAt, columns) => insertPaidBooking(stack, {trainer, athlete, startAt: new Date(startAt), columns});

async function requestSession(startAt, overrides = {}, payer = athlete) {
  const defaults = {trainerId: trainer.id, athleteId: athlete.id, minutes: 60, locationId: trainer.location.id, address: '', note: '', priceCents: 6000};
  return stack.callApi(payer, 'POST', '/bookings', {...defaults, startAt, cardId: await addCard(stack, payer), ...overrides});
}

test('a new trainer has every set-up step open', async () => {
  trainer = await createAccount(stack, {role: 'trainer'});
  expect((await getHome()).setup).toMatchObject({verification: 'none', hasProfile: false, hasHours: false, hasLocation: false, hasPayouts: false});
});

test('a listed trainer without a payout account has only that step open', async () => {
  expect((await getHome()).setup).toMatchObject({verification: 'approved', hasProfile: true, hasHours: true, hasLocation: true, hasPayouts: false});
});

test('the week lists upcoming sessions under the trainer’s local dates', async () => {
  for (const startAt of ['2027-03-01T13:30:00Z', '2027-03-02T01:00:00Z', '2027-03-08T01:00:00Z', '2027-03-08T16:00:00Z']) await insertSession(startAt);
  expect((await getHome()).week.map(({sessions}) => sessions.length)).toEqual([1, 0, 0, 0, 0, 0, 1]);
});

test('the next session can be later than the week', async () => {
  const {id} = await insertSession('2027-03-20T16:00:00Z');
  await insertSession('2027-03-21T16:00:00Z');
  expect((await getHome()).nextSession).toMatchObject({id, athleteName: 'Casey L.', earningsCents: 5400});
});

test('a sport limits the sessions and the requests', async () => {
  await insertSession('2027-03-02T16:00:00Z');
  await requestSession('2027-03-04T16:00:00Z');
  const session = await insertSession('2027-03-20T16:00:00Z', {sport: 'volleyball'});
  const request = await requestSession('2027-03-05T16:00:00Z', {sport: 'volleyball'});
  expect(await getHome('?sport=volleyball')).toMatchObject({nextSession: {id: session.id}, requests: [{id: request.id}]});
});

test('of four requests, three are listed and more are announced', async () => {
  for (const day of [2, 3, 4, 5]) await requestSession(`2027-03-0${day}T16:00:00Z`);
  const {requests, hasMoreRequests} = await getHome();
  expect([requests.length, hasMoreRequests]).toEqual([3, true]);
});

test('a request for the trainer’s own child is not one to answer', async () => {
  const child = await createManagedChild(stack, trainer, 'Remy Brookhaven', 14);
  const otherTrainer = await createTrainer(stack);
  await requestSession('2027-03-04T16:00:00Z', {athleteId: child.id, trainerId: otherTrainer.id, locationId: otherTrainer.location.id}, trainer);
  expect((await getHome()).requests).toEqual([]);
});

test('a family’s proposal is listed, however far ahead its session is', async () => {
  await insertSession('2027-03-02T16:00:00Z');
  const {id} = await insertSession('2027-03-20T16:00:00Z');
  await stack.callApi(athlete, 'POST', `/bookings/${id}/move`, {startAt: '2027-03-21T16:00:00Z'});
  expect((await getHome()).moveRequests).toMatchObject([{id}]);
});
