import {expect, test} from 'vitest';
import {SESSION_START, setUpScenario} from './setUpScenario';

const scenario = setUpScenario();
const {createConfirmedBooking, getBooking, performAction, sendAction, setClock} = scenario;

const LATER_START = '2027-03-10T22:00:00.000Z';

const proposeMove = (user, booking, startAt = LATER_START) => performAction(user, booking, 'move', {startAt});

async function moveBooking(proposer, booking, startAt = LATER_START) {
  await proposeMove(proposer, booking, startAt);
  return performAction(proposer === scenario.trainer ? scenario.athlete : scenario.trainer, booking, 'move/accept', {startAt});
}

test('B11: a confirmed session moved from 13 to 15 April is captured once', async () => {
  const booking = await createConfirmedBooking({startAt: '2027-04-13T21:00:00Z'});
  const moved = await moveBooking(scenario.athlete, booking, '2027-04-15T21:00:00Z');
  expect(moved).toMatchObject({status: 'confirmed', startAt: '2027-04-15T21:00:00.000Z', endAt: '2027-04-15T22:30:00.000Z', proposal: null});
  expect(await scenario.listLedger(booking)).toEqual(['hold 9000', 'capture 9000']);
});

test('a move frees the old time and takes the new one', async () => {
  await moveBooking(scenario.athlete, await createConfirmedBooking());
  const other = await scenario.createPayingAthlete();
  expect((await scenario.sendBookingRequest({...other, startAt: LATER_START})).body.code).toBe('slot_taken');
  expect((await scenario.requestBooking(other)).status).toBe('pending');
});

test('a session can move onto part of its own time', async () => {
  expect((await moveBooking(scenario.trainer, await createConfirmedBooking(), '2027-03-04T22:30:00Z')).startAt).toBe('2027-03-04T22:30:00.000Z');
});

test('a moved session completes after its new end, not its old one', async () => {
  const booking = await moveBooking(scenario.athlete, await createConfirmedBooking());
  await scenario.runJobsAt(SESSION_START, 5);
  expect((await getBooking(booking)).status).toBe('confirmed');
  await scenario.runJobsAt(LATER_START, 5);
  expect((await getBooking(booking)).status).toBe('completed');
});

test('the family’s early move carries the refund deadline along', async () => {
  expect((await moveBooking(scenario.athlete, await createConfirmedBooking())).fullRefundUntil).toBe('2027-03-09T22:00:00.000Z');
});

test('the family’s late move does not win back the full refund, nor does a second move', async () => {
  const booking = await createConfirmedBooking();
  await setClock(SESSION_START, -10);
  await moveBooking(scenario.athlete, booking);
  await moveBooking(scenario.athlete, booking, '2027-03-20T21:00:00Z');
  expect((await scenario.cancelBooking(scenario.athlete, booking)).refundCents).toBe(4500);
});

test('the family keeps the full refund for a move that it proposed before the trainer confirmed', async () => {
  await setClock(SESSION_START, -10);
  const booking = await proposeMove(scenario.athlete, await scenario.requestBooking());
  await setClock(SESSION_START, -9);
  await performAction(scenario.trainer, booking, 'confirm');
  await performAction(scenario.trainer, booking, 'move/accept', {startAt: LATER_START});
  expect((await scenario.cancelBooking(scenario.athlete, booking)).refundCents).toBe(9000);
});

test('the family may cancel in full while the trainer’s proposal is open', async () => {
  const booking = await createConfirmedBooking();
  await setClock(SESSION_START, -10);
  await proposeMove(scenario.trainer, booking);
  expect((await scenario.cancelBooking(scenario.athlete, booking)).refundCents).toBe(9000);
});

test('the trainer’s move to within 24 hours does not cost the family its full refund', async () => {
  const booking = await moveBooking(scenario.trainer, await createConfirmedBooking(), '2027-03-01T22:00:00Z');
  expect(booking).toMatchObject({refundQuoteCents: 9000, fullRefundUntil: '2027-03-01T22:00:00.000Z'});
});

test('a pending request can move, and expires by its new start', async () => {
  const booking = await moveBooking(scenario.trainer, await scenario.requestBooking(), '2027-03-01T22:00:00Z');
  expect(booking).toMatchObject({status: 'pending', expiresAt: '2027-03-01T20:00:00.000Z', receipt: {heldCents: 9000}});
});

test('nobody can accept their own proposal', async () => {
  const booking = await proposeMove(scenario.athlete, await createConfirmedBooking());
  expect((await sendAction(scenario.athlete, booking, 'move/accept', {startAt: LATER_START})).status).toBe(409);
});

test('accepting is refused if someone has booked the proposed time since', async () => {
  const booking = await proposeMove(scenario.athlete, await createConfirmedBooking());
  await scenario.requestBooking({...await scenario.createPayingAthlete(), startAt: LATER_START});
  expect((await sendAction(scenario.trainer, booking, 'move/accept', {startAt: LATER_START})).body.code).toBe('slot_taken');
  expect((await getBooking(booking)).startAt).toBe(SESSION_START);
});

test('accepting is refused if the proposal has been replaced since it was shown', async () => {
  const booking = await proposeMove(scenario.trainer, await createConfirmedBooking());
  await performAction(scenario.trainer, booking, 'move/withdraw');
  await proposeMove(scenario.trainer, booking, '2027-03-11T22:00:00Z');
  expect((await sendAction(scenario.athlete, booking, 'move/accept', {startAt: LATER_START})).body.message).toBe('The proposed time has changed');
});

test('a time that the trainer does not offer cannot be proposed', async () => {
  const booking = await createConfirmedBooking();
  expect((await sendAction(scenario.athlete, booking, 'move', {startAt: '2027-03-10T05:00:00Z'})).body.code).toBe('slot_taken');
});

test('declining a proposal keeps the session at its time', async () => {
  const booking = await proposeMove(scenario.athlete, await createConfirmedBooking());
  expect(await performAction(scenario.trainer, booking, 'move/decline')).toMatchObject({status: 'confirmed', startAt: SESSION_START, proposal: null});
});

test('a proposal lapses when its time is three hours away', async () => {
  const startAt = '2027-03-02T22:00:00Z';
  const booking = await proposeMove(scenario.trainer, await createConfirmedBooking(), startAt);
  await scenario.runJobsAt(startAt, -3);
  expect((await getBooking(booking)).proposal).toBeNull();
  expect((await scenario.listNoticeTitles(scenario.trainer))[0]).toBe('Proposal expired');
});
