import {MINUTE_MS} from '@repside/contract/time';
import {expect, test} from 'vitest';
import {onboardTrainer} from '#dev/factories/onboardTrainer';
import {addPaymentIntent, addRefund, failPayout, failRefund, payOutBalance, placeHold} from '#dev/standIns/processor/processorActions';
import {emitEvent} from '#dev/standIns/processor/ProcessorState';
import {NO_EXPLANATION, SESSION_START, setUpScenario} from './setUpScenario';

const scenario = setUpScenario();
const {stack, deliverWebhooks, listLedger} = scenario;

const PLATFORM_EVENT = {id: 'evt_1', object: 'event', type: 'customer.created', data: {object: {}}};
const ACCOUNT_EVENT = {...PLATFORM_EVENT, type: 'account.updated', account: 'acct_unknown'};

const sendEvent = (event, overrides) => stack.processor.webhooks.sendEvent(event, overrides);
const refundOnDashboard = (amountCents) => addRefund(stack.processor.state, scenario.listIntents()[0].id, amountCents);

function expectSupportMail(subject) {
  expect(stack.context.mailer.sendMail).toHaveBeenLastCalledWith(expect.objectContaining({to: stack.context.settings.SUPPORT_EMAIL, subject}));
}

test.each([['platform', PLATFORM_EVENT], ['account', ACCOUNT_EVENT]])('a signed %s event about nothing of ours is acknowledged', async (name, event) => {
  expect(await sendEvent(event)).toBe(204);
});

test('each endpoint refuses the other’s secret', async () => {
  const {secrets} = stack.processor.webhooks.target;
  expect(await sendEvent(PLATFORM_EVENT, {secret: secrets.accounts})).toBe(400);
  expect(await sendEvent(ACCOUNT_EVENT, {secret: secrets.platform})).toBe(400);
});

test('a signature older than five minutes is refused', async () => {
  expect(await sendEvent(PLATFORM_EVENT, {signedAt: new Date(Date.now() - 6 * MINUTE_MS)})).toBe(400);
});

test.each(['platform', 'accounts'])('an unsigned request to the %s endpoint is refused', async (endpoint) => {
  expect((await stack.sendRequest(null, 'POST', `/processor/webhooks/${endpoint}`, PLATFORM_EVENT)).status).toBe(400);
});

test('events that are repeated in reverse order change nothing', async () => {
  const accountId = await onboardTrainer(stack, scenario.trainer);
  const booking = await scenario.createConfirmedBooking();
  await scenario.runJobsAt(booking.endAt, 48);
  refundOnDashboard(1000);
  failPayout(stack.processor.state, payOutBalance(stack.processor.state, accountId));
  const events = [...stack.processor.state.undeliveredEvents];
  await deliverWebhooks();
  await scenario.recoverProcessor();
  const readState = () => Promise.all([`/bookings/${booking.id}`, '/payouts', '/payouts/history', '/activities'].map((url) => stack.callApi(scenario.trainer, 'GET', url)));
  const expectedState = await readState();

  for (const event of events.toReversed()) {
    await sendEvent(event);
    await stack.runDueJobs();
  }
  expect(await readState()).toEqual(expectedState);
});

test('a refund on the processor’s dashboard shrinks the fee and reverses part of the transfer', async () => {
  await onboardTrainer(stack, scenario.trainer);
  const booking = await scenario.createConfirmedBooking();
  await scenario.runJobsAt(booking.endAt, 48);
  refundOnDashboard(3000);
  await deliverWebhooks();
  await scenario.runJobsAfter(MINUTE_MS);
  expect((await listLedger(booking)).slice(2)).toEqual(['transfer 8100', 'refund 3000', 'reversal 2700']);
});

test('a refund on the dashboard shrinks an open refund that no longer fits', async () => {
  const booking = await scenario.createConfirmedBooking();
  await scenario.setClock(SESSION_START, -10);
  stack.processor.fault = {mode: 'down'};
  await scenario.cancelBooking(scenario.athlete, booking);
  stack.processor.fault = undefined;
  refundOnDashboard(6000);
  await deliverWebhooks();
  await scenario.recoverProcessor();
  expect((await listLedger(booking)).slice(2)).toEqual(['refund 6000', 'refund 3000']);
});

test('a hold that reaches the processor after it was given up is released', async () => {
  const {state} = stack.processor;
  stack.processor.fault = {mode: 'down', urlPart: '/v1/payment_intents'};
  await scenario.sendBookingRequest();
  await scenario.recoverProcessor();
  const {rows: [booking]} = await stack.context.pool.query('select id, hold_operation_id from bookings where athlete_id = $1', [scenario.athlete.id]);
  const metadata = {operation_id: booking.hold_operation_id};
  placeHold(state, addPaymentIntent(state, {
    amount: 9000, status: 'requires_capture', customer: state.paymentMethods[scenario.cardId].customer, transfer_group: booking.id, metadata,
  }));
  await deliverWebhooks();
  expect(await listLedger(booking)).toEqual(['hold 9000', 'release 9000']);
});

test.each([
  ['declined', (booking) => scenario.performAction(scenario.trainer, booking, 'decline', NO_EXPLANATION)],
  ['withdrawn', (booking) => scenario.performAction(scenario.athlete, booking, 'withdraw')],
  ['expired', (booking) => scenario.runJobsAt(booking.expiresAt, 0)],
])('a hold captured on the dashboard is refunded when its request is %s', async (name, endRequest) => {
  const booking = await scenario.requestBooking();
  Object.assign(scenario.listIntents()[0], {status: 'succeeded', amount_received: 9000});
  await endRequest(booking);
  expect(await listLedger(booking)).toEqual(['hold 9000', 'capture 9000', 'refund 9000']);
});

test('a hold that was captured and refunded on the dashboard is not refunded again when its request is declined', async () => {
  const booking = await scenario.requestBooking();
  Object.assign(scenario.listIntents()[0], {status: 'succeeded', amount_received: 9000});
  refundOnDashboard(9000);
  await scenario.performAction(scenario.trainer, booking, 'decline', NO_EXPLANATION);
  await deliverWebhooks();
  expect((await scenario.getBooking(booking)).receipt).toMatchObject({refundCents: 9000, isRefundPending: false});
});

test('a dispute is mailed to support', async () => {
  emitEvent(stack.processor.state, 'charge.dispute.created', {payment_intent: 'pi_1'});
  await deliverWebhooks();
  expectSupportMail('A payment is disputed');
});

test('a failed refund of a payment that no booking has is mailed to support once', async () => {
  failRefund(stack.processor.state, addRefund(stack.processor.state, 'pi_1', 9000));
  await deliverWebhooks();
  expectSupportMail('A refund failed');
  expect(stack.context.mailer.sendMail.mock.calls.filter(([{subject}]) => subject === 'A refund failed')).toHaveLength(1);
});
