import {expect, test} from 'vitest';
import {createTrainer} from '#dev/factories/createTrainer';
import {NO_EXPLANATION, SESSION_START, setUpScenario} from './setUpScenario';

const scenario = setUpScenario();
const {createConfirmedBooking, cancelBooking, getBooking, listLedger, sendAction, setClock} = scenario;

async function createLateCancellation() {
  const booking = await createConfirmedBooking();
  await setClock(SESSION_START, -10);
  return cancelBooking(scenario.athlete, booking);
}

test('cancelling more than 24 hours ahead refunds everything', async () => {
  const booking = await createConfirmedBooking();
  await setClock('2027-03-03T21:59:59.999Z');
  await cancelBooking(scenario.athlete, booking);
  expect(await listLedger(booking)).toEqual(['hold 9000', 'capture 9000', 'refund 9000']);
});

test('B12: cancelling twice at once 10 hours ahead refunds $45 once, leaving a $4.50 fee and $40.50 earned', async () => {
  const booking = await createConfirmedBooking();
  await setClock(SESSION_START, -10);
  const sendCancellation = () => sendAction(scenario.athlete, booking, 'cancel', {...NO_EXPLANATION, refundCents: 4500});
  expect(await Promise.all([sendCancellation(), sendCancellation()])).toMatchObject([{status: 200}, {status: 200}]);
  expect(await listLedger(booking)).toEqual(['hold 9000', 'capture 9000', 'refund 4500']);
  expect((await getBooking(booking, scenario.trainer)).receipt).toMatchObject({paidCents: 4500, feeCents: 450, earningsCents: 4050});
});

test('B13: the refund deadline counts elapsed time across a clock change', async () => {
  const booking = await createConfirmedBooking({startAt: '2027-03-14T10:00:00-05:00'});
  await setClock('2027-03-13T09:30:00-06:00');
  expect((await cancelBooking(scenario.athlete, booking)).refundCents).toBe(4500);
});

test('B14: cancelling exactly 24 hours ahead refunds half', async () => {
  const booking = await createConfirmedBooking();
  await setClock(SESSION_START, -24);
  expect((await cancelBooking(scenario.athlete, booking)).refundCents).toBe(4500);
});

test('an odd price splits into whole cents that add up', async () => {
  const trainer = await createTrainer(scenario.stack, {profile: {hourlyRateCents: 4555}});
  const booking = await createConfirmedBooking({trainer});
  await setClock(SESSION_START, -10);
  await cancelBooking(scenario.athlete, booking);
  expect((await getBooking(booking, trainer)).receipt).toMatchObject({chargedCents: 6833, refundCents: 3417, feeCents: 342, earningsCents: 3074});
});

test('a cancellation is refused if the refund has changed since it was shown', async () => {
  const booking = await createConfirmedBooking();
  const {refundQuoteCents} = await getBooking(booking);
  await setClock(SESSION_START, -23);
  const {body} = await sendAction(scenario.athlete, booking, 'cancel', {...NO_EXPLANATION, refundCents: refundQuoteCents});
  expect(body).toMatchObject({code: 'conflict', message: 'The refund is now $45.00. Nothing was cancelled.'});
  expect((await getBooking(booking)).status).toBe('confirmed');
});

test('a trainer’s cancellation refunds everything, however late', async () => {
  const booking = await createConfirmedBooking();
  await setClock(SESSION_START, 0.5);
  expect(await cancelBooking(scenario.trainer, booking)).toMatchObject({status: 'cancelled', refundCents: 9000, earningsCents: 0});
});

test('the family cannot cancel once the session has started', async () => {
  const booking = await createConfirmedBooking();
  await setClock(SESSION_START);
  expect((await sendAction(scenario.athlete, booking, 'cancel', {...NO_EXPLANATION, refundCents: 4500})).status).toBe(409);
});

test('waiving a late charge refunds the other half', async () => {
  const booking = await scenario.performAction(scenario.trainer, await createLateCancellation(), 'waive');
  expect(booking).toMatchObject({paidCents: 0, earningsCents: 0, actions: []});
  expect(await listLedger(booking)).toEqual(['hold 9000', 'capture 9000', 'refund 4500', 'refund 4500']);
});

test('waiving closes 48 hours after the scheduled end', async () => {
  const booking = await createLateCancellation();
  await setClock(booking.endAt, 47.5);
  expect((await getBooking(booking, scenario.trainer)).actions).toEqual(['waive']);
  await setClock(booking.endAt, 48);
  expect((await sendAction(scenario.trainer, booking, 'waive')).status).toBe(409);
});

test('a withdrawn request has no charge to waive', async () => {
  const booking = await scenario.performAction(scenario.athlete, await scenario.requestBooking(), 'withdraw');
  expect((await sendAction(scenario.trainer, booking, 'waive')).status).toBe(409);
});
