import {range} from 'es-toolkit';
import {expect, test} from 'vitest';
import {addCard, createAccount, createManagedChild, linkGuardian} from '#dev/factories/createAccount';
import {createTrainer} from '#dev/factories/createTrainer';
import {insertPaidBookings} from '#dev/factories/insertBooking';
import {TEST_CARDS} from '#dev/standIns/processor/testCards';
import {NO_EXPLANATION, setUpScenario} from './setUpScenario';

const scenario = setUpScenario();
const {stack, getBooking, listBookings, sendAction} = scenario;

const MOVE = {startAt: '2027-03-10T22:00:00Z'};
const ACTION_BODIES = {
  resume: undefined,
  approve: {cardId: 'pm_1'},
  reject: undefined,
  withdraw: undefined,
  confirm: undefined,
  decline: NO_EXPLANATION,
  cancel: {...NO_EXPLANATION, refundCents: 9000},
  waive: undefined,
  refund: undefined,
  move: MOVE,
  'move/accept': MOVE,
  'move/decline': undefined,
  'move/withdraw': undefined,
  problem: {reason: 'no_show', details: ''},
};

async function createTeenagerWithGuardian() {
  const teenager = await scenario.createPayingAthlete({age: 15, name: 'Sam Kim'});
  const guardian = await createAccount(stack, {role: 'parent', name: 'Dana Kim'});
  await linkGuardian(stack, guardian, teenager.athlete);
  return {teenager, guardian};
}

test('a stranger gets 404 for a booking and for each of its actions', async () => {
  const booking = await scenario.requestBooking();
  const stranger = await createTrainer(stack);
  expect((await stack.sendRequest(stranger, 'GET', `/bookings/${booking.id}`)).status).toBe(404);
  for (const [path, body] of Object.entries(ACTION_BODIES)) expect((await sendAction(stranger, booking, path, body)).status, path).toBe(404);
});

test('nobody can book for an athlete outside their household', async () => {
  expect((await scenario.sendBookingRequest({user: scenario.athlete, athlete: await createAccount(stack)})).status).toBe(404);
});

test('a guardian who is a trainer cannot confirm their child’s request to another trainer', async () => {
  const user = await createTrainer(stack);
  const athlete = await createManagedChild(stack, user, 'Riley Kim', 14);
  const booking = await scenario.requestBooking({user, athlete, cardId: await addCard(stack, user)});
  expect((await sendAction(user, booking, 'confirm')).status).toBe(403);
});

test('each side is offered its own actions', async () => {
  const booking = await scenario.requestBooking();
  expect(booking.actions).toEqual(['withdraw', 'propose_move']);
  expect((await getBooking(booking, scenario.trainer)).actions).toEqual(['confirm', 'decline', 'propose_move']);
});

test('a guardian can cancel a session that their teenager paid for', async () => {
  const {teenager, guardian} = await createTeenagerWithGuardian();
  const booking = await scenario.createConfirmedBooking(teenager);
  expect(await scenario.cancelBooking(guardian, booking)).toMatchObject({status: 'cancelled', refundCents: 9000});
});

test('neither the guardian nor the trainer sees a teenager’s card', async () => {
  const {teenager, guardian} = await createTeenagerWithGuardian();
  const booking = await scenario.createConfirmedBooking(teenager);
  expect((await getBooking(booking, guardian)).receipt).toMatchObject({cardLabel: null, payerName: 'Sam Kim'});
  expect((await getBooking(booking, scenario.trainer)).receipt).toMatchObject({cardLabel: null, payerName: null});
});

test('a teenager sees neither the guardian’s card nor their bank’s page', async () => {
  const {teenager: {athlete}, guardian} = await createTeenagerWithGuardian();
  const booking = await scenario.requestBooking({user: guardian, athlete, cardId: await addCard(stack, guardian, TEST_CARDS.needsAuthentication)});
  expect(await getBooking(booking, athlete)).toMatchObject({authenticationUrl: null, receipt: {cardLabel: null}});
});

test('the family does not see the trainer’s fee and earnings', async () => {
  const booking = await getBooking(await scenario.createConfirmedBooking());
  expect(booking).toMatchObject({earningsCents: null, receipt: {feeCents: null, earningsCents: null, payoutAt: null}});
});

test('a trainer who is a guardian lists the sessions that they give and those of their child', async () => {
  const {trainer: user} = scenario;
  const athlete = await createManagedChild(stack, user, 'Riley Kim', 14);
  await scenario.createConfirmedBooking();
  await scenario.createConfirmedBooking({user, athlete, trainer: await createTrainer(stack), cardId: await addCard(stack, user), ...MOVE});
  expect(await listBookings(user, 'upcoming')).toMatchObject([{side: 'trainer', athleteName: 'Casey L.'}, {side: 'family', athleteName: 'Riley Kim'}]);
});

test('paging a guardian’s past sessions lists each once, newest first, when siblings share their starts', async () => {
  const payer = await createAccount(stack, {role: 'parent'});
  const pairs = [
    {trainer: scenario.trainer, athlete: await createManagedChild(stack, payer, 'Riley Kim', 11)},
    {trainer: await createTrainer(stack), athlete: await createManagedChild(stack, payer, 'Sam Kim', 14)},
  ];
  const sessions = range(1, 21).flatMap((day) => pairs.map((pair) => ({...pair, payer, startAt: new Date(Date.UTC(2027, 1, day, 22))})));
  await insertPaidBookings(stack, sessions);

  const listed = [];
  let cursor;
  do {
    const page = await stack.callApi(payer, 'GET', `/bookings?${new URLSearchParams({tab: 'past', ...(cursor && {cursor})})}`);
    listed.push(...page.items);
    cursor = page.nextCursor;
  } while (cursor);
  expect(listed.map(({startAt}) => startAt)).toEqual(sessions.map(({startAt}) => startAt.toISOString()).reverse());
  expect(new Set(listed.map(({id}) => id)).size).toBe(40);
});
