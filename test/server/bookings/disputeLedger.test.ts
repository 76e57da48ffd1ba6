import {beforeEach, expect, test} from 'vitest';
import {closeDispute, counterDispute, openDispute} from '#dev/standIns/processor/processorActions';
import {syncDisputes} from '#server/services/PaymentService/syncDisputes';
import {SESSION_START, setUpScenario} from './setUpScenario';

const scenario = setUpScenario();
const {stack, deliverWebhooks} = scenario;

const OPENING_ENTRIES = ['dispute_withdrawal 9000', 'dispute_fee 1500'];
let booking;

beforeEach(async () => {
  booking = await scenario.createConfirmedBooking();
});

const listEntriesAfterCapture = async () => (await scenario.listLedger(booking)).slice(2);
const disputePayment = () => openDispute(stack.processor.state, scenario.listIntents()[0].id, 9000);

async function deliverDispute() {
  const dispute = disputePayment();
  await deliverWebhooks();
  return dispute;
}

async function deliverDecision(dispute, status) {
  closeDispute(stack.processor.state, dispute, status);
  await deliverWebhooks();
}

test('an open dispute records the withdrawn funds and the fee', async () => {
  await deliverDispute();
  expect(await listEntriesAfterCapture()).toEqual(OPENING_ENTRIES);
});

test('a won dispute records the reinstated funds, and its fee stands', async () => {
  await deliverDecision(await deliverDispute(), 'won');
  expect(await listEntriesAfterCapture()).toEqual([...OPENING_ENTRIES, 'dispute_reinstatement 9000']);
});

test('the fee for countering is recorded, and so is its refund after a win', async () => {
  const dispute = await deliverDispute();
  counterDispute(stack.processor.state, dispute);
  await deliverDecision(dispute, 'won');
  expect(await listEntriesAfterCapture()).toEqual([...OPENING_ENTRIES, 'dispute_fee 1500', 'dispute_reinstatement 9000', 'dispute_fee_refund 1500']);
});

test('a lost dispute turns the withdrawn funds into a refund', async () => {
  await deliverDecision(await deliverDispute(), 'lost');
  expect(await listEntriesAfterCapture()).toEqual([...OPENING_ENTRIES, 'refund 9000', 'dispute_offset 9000']);
});

test('the part of a lost dispute that was already refunded stays withdrawn', async () => {
  await scenario.setClock(SESSION_START, -10);
  await scenario.cancelBooking(scenario.athlete, booking);
  await deliverDecision(await deliverDispute(), 'lost');
  expect(await listEntriesAfterCapture()).toEqual(['refund 4500', ...OPENING_ENTRIES, 'refund 4500', 'dispute_offset 4500']);
});

test('concurrent syncs record each entry once', async () => {
  const paymentId = disputePayment().payment_intent;
  await Promise.all([syncDisputes(stack.context, {paymentId}), syncDisputes(stack.context, {paymentId})]);
  expect(await listEntriesAfterCapture()).toEqual(OPENING_ENTRIES);
});

test('a dispute fee does not reduce the trainer’s earnings', async () => {
  await deliverDecision(await deliverDispute(), 'won');
  expect((await scenario.getBooking(booking, scenario.trainer)).receipt).toMatchObject({paidCents: 9000, feeCents: 900, earningsCents: 8100});
});

test('the trainer’s booking shows an open dispute and its held earnings', async () => {
  await deliverDispute();
  expect(await scenario.getBooking(booking, scenario.trainer)).toMatchObject({isDisputed: true, receipt: {earningStatus: 'held'}});
});
