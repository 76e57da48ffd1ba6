import {readFile} from 'node:fs/promises';
import {HOUR_MS} from '@repside/contract/time';
import {beforeEach, describe, expect, test} from 'vitest';
import {onboardTrainer} from '#dev/factories/onboardTrainer';
import {closeDispute, openDispute} from '#dev/standIns/processor/processorActions';
import {enqueueOpenDisputeSyncs} from '#server/services/PaymentService/disputeQueue';
import {NO_EXPLANATION, SESSION_START, setUpScenario} from './setUpScenario';

const scenario = setUpScenario();
const {stack, deliverWebhooks, recoverProcessor, runJobsAt} = scenario;

const getBalances = () => stack.callApi(scenario.trainer, 'GET', '/payouts');
/** Leaves out the dispute's own entries, which disputeLedger.test.ts covers. */
const listEntriesAfterCapture = async (booking) => (await scenario.listLedger(booking)).slice(2).filter((entry) => !entry.startsWith('dispute_'));
const disputePayment = (amountCents = 9000) => openDispute(stack.processor.state, scenario.listIntents()[0].id, amountCents);

async function deliverDispute(amountCents) {
  const dispute = disputePayment(amountCents);
  await deliverWebhooks();
  return dispute;
}

async function deliverDecision(dispute, status) {
  closeDispute(stack.processor.state, dispute, status);
  await deliverWebhooks();
  await recoverProcessor();
}

async function listOpenOperations(booking) {
  const {rows} = await stack.context.pool.query(`select kind, attempt_count from payment_operations where booking_id = $1 and status = 'open'`, [booking.id]);
  return rows;
}

async function createPayableBooking() {
  await onboardTrainer(stack, scenario.trainer);
  return scenario.createConfirmedBooking();
}

async function cancelLate(booking) {
  await scenario.setClock(SESSION_START, -10);
  await scenario.cancelBooking(scenario.athlete, booking);
}

test('an open dispute holds the earnings', async () => {
  const booking = await createPayableBooking();
  await deliverDispute();
  await runJobsAt(booking.endAt, 48);
  expect(await getBalances()).toMatchObject({heldCents: 8100, availableCents: 0});
});

test('an open dispute holds earnings that waited for onboarding', async () => {
  const booking = await scenario.createConfirmedBooking();
  await runJobsAt(booking.endAt, 48);
  await deliverDispute();
  await onboardTrainer(stack, scenario.trainer);
  await deliverWebhooks();
  expect(await getBalances()).toMatchObject({heldCents: 8100, waitingCents: 0, availableCents: 0});
});

test('an open dispute holds a transfer that is being retried', async () => {
  const booking = await createPayableBooking();
  stack.processor.fault = {mode: 'down', urlPart: '/v1/transfers'};
  await runJobsAt(booking.endAt, 48);
  await deliverDispute();
  await recoverProcessor();
  expect(await listEntriesAfterCapture(booking)).toEqual([]);
});

test('a won dispute releases the earnings', async () => {
  const booking = await createPayableBooking();
  const dispute = await deliverDispute();
  await runJobsAt(booking.endAt, 48);
  await deliverDecision(dispute, 'won');
  expect(await getBalances()).toMatchObject({heldCents: 0, availableCents: 8100});
});

test('a lost dispute leaves nothing to transfer', async () => {
  const booking = await createPayableBooking();
  await deliverDecision(await deliverDispute(), 'lost');
  await runJobsAt(booking.endAt, 48);
  expect(await listEntriesAfterCapture(booking)).toEqual(['refund 9000']);
});

test.each([[9000, 8100], [3000, 2700]])('a lost dispute of %i cents reverses %i cents of the transfer', async (disputedCents, reversedCents) => {
  const booking = await createPayableBooking();
  await runJobsAt(booking.endAt, 48);
  await deliverDecision(await deliverDispute(disputedCents), 'lost');
  expect(await listEntriesAfterCapture(booking)).toEqual(['transfer 8100', `refund ${disputedCents}`, `reversal ${reversedCents}`]);
});

test('a repeated decision is recorded once', async () => {
  const booking = await scenario.createConfirmedBooking();
  const dispute = await deliverDispute(3000);
  await deliverDecision(dispute, 'lost');
  await deliverDecision(dispute, 'lost');
  expect(await listEntriesAfterCapture(booking)).toEqual(['refund 3000']);
});

test('the sweep records a decision whose webhook was lost', async () => {
  const booking = await scenario.createConfirmedBooking();
  closeDispute(stack.processor.state, await deliverDispute(), 'lost');
  await enqueueOpenDisputeSyncs(stack.context);
  await stack.runDueJobs();
  expect(await listEntriesAfterCapture(booking)).toEqual(['refund 9000']);
});

test('a refund is not retried during a dispute, even if its webhook was lost', async () => {
  const booking = await scenario.createConfirmedBooking();
  const dispute = disputePayment();
  await scenario.cancelBooking(scenario.trainer, booking);
  await recoverProcessor();
  const expectedOperations = await listOpenOperations(booking);
  await scenario.runJobsAfter(HOUR_MS);
  expect(await listOpenOperations(booking)).toEqual(expectedOperations);
  // The audit after each test requires that no operation is open.
  await deliverDecision(dispute, 'won');
});

test('a refund that waited for a dispute is paid when it is won', async () => {
  const booking = await scenario.createConfirmedBooking();
  const dispute = await deliverDispute();
  await cancelLate(booking);
  await deliverDecision(dispute, 'won');
  expect(await listEntriesAfterCapture(booking)).toEqual(['refund 4500']);
});

test.each([9000, 4500])('a lost dispute of %i cents replaces the refund that waited for it', async (disputedCents) => {
  const booking = await scenario.createConfirmedBooking();
  const dispute = await deliverDispute(disputedCents);
  await cancelLate(booking);
  await deliverDecision(dispute, 'lost');
  expect(await listOpenOperations(booking)).toEqual([]);
  expect((await scenario.getBooking(booking)).receipt).toMatchObject({refundCents: disputedCents, isRefundPending: false});
});

test('a lost dispute is recorded only up to the unrefunded part of the price', async () => {
  const booking = await scenario.createConfirmedBooking();
  await cancelLate(booking);
  await deliverDecision(await deliverDispute(), 'lost');
  expect(await listEntriesAfterCapture(booking)).toEqual(['refund 4500', 'refund 4500']);
});

test('a refund that is rejected after a lost dispute is owed instead of being retried', async () => {
  const booking = await scenario.createConfirmedBooking();
  await deliverDecision(await deliverDispute(3000), 'lost');
  await scenario.cancelBooking(scenario.trainer, booking);
  await recoverProcessor();
  expect(await listOpenOperations(booking)).toEqual([]);
  expect(await scenario.getBooking(booking)).toMatchObject({owedRefundCents: 6000, receipt: {isRefundPending: false}});
});

test('a dispute of a declined request whose hold was captured on the dashboard reaches the ledger', async () => {
  const booking = await scenario.requestBooking();
  Object.assign(scenario.listIntents()[0], {status: 'succeeded', amount_received: 9000});
  await scenario.performAction(scenario.trainer, booking, 'decline', NO_EXPLANATION);
  await deliverDispute();
  expect(await scenario.listLedger(booking)).toContain('dispute_withdrawal 9000');
});

describe('the migration of rejected refunds', () => {
  let booking;

  async function runMigration() {
    await stack.context.pool.query(await readFile(new URL('../../../server/db/migrations/0032_rejected_refunds.sql', import.meta.url), 'utf8'));
    await stack.runScheduledJob('sweep_overdue_bookings');
    await recoverProcessor();
  }

  // Leaves an open refund of $60 after a lost dispute of $30.
  beforeEach(async () => {
    booking = await scenario.createConfirmedBooking();
    await deliverDecision(await deliverDispute(3000), 'lost');
    stack.processor.fault = {mode: 'down'};
    await scenario.cancelBooking(scenario.trainer, booking);
  });

  test('makes a failed operation without a ledger entry owed', async () => {
    await stack.context.pool.query(`update payment_operations set status = 'failed' where booking_id = $1 and status = 'open'`, [booking.id]);
    await recoverProcessor();
    expect((await scenario.getBooking(booking)).receipt.isRefundPending).toBe(true);
    await runMigration();
    expect(await scenario.getBooking(booking)).toMatchObject({owedRefundCents: 6000, receipt: {isRefundPending: false}});
  });

  test('does not duplicate an open operation', async () => {
    await runMigration();
    expect((await scenario.getBooking(booking)).owedRefundCents).toBe(6000);
  });
});
