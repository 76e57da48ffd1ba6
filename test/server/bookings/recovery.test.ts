import {HOUR_MS, MINUTE_MS} from '@repside/contract/time';
import {describe, expect, test} from 'vitest';
import {onboardTrainer} from '#dev/factories/onboardTrainer';
import {SESSION_START, setUpScenario} from './setUpScenario';

const scenario = setUpScenario();
const {stack, getBooking, listIntents, listLedger, recoverProcessor, sendAction} = scenario;

test('B17: a capture whose reply is lost is confirmed in the end, and captured once', async () => {
  const booking = await scenario.requestBooking();
  stack.processor.fault = {mode: 'lose_reply', urlPart: '/capture'};
  expect((await sendAction(scenario.trainer, booking, 'confirm')).body.message).toBe('Try again shortly');
  expect((await getBooking(booking)).status).toBe('pending');
  await recoverProcessor();
  expect((await getBooking(booking)).status).toBe('confirmed');
  expect(await listLedger(booking)).toEqual(['hold 9000', 'capture 9000']);
});

describe.each([
  ['down', false],
  ['lose_reply', false],
  ['lose_reply', true],
  ['fail_before', false],
  ['fail_after', false],
])('with the fault %s (keys forgotten: %s)', (mode, forgetsKeys) => {
  async function runWithFault(urlPart, performWork) {
    stack.processor.fault = {mode, urlPart, method: 'POST'};
    const result = await performWork();
    if (forgetsKeys) stack.processor.forgetIdempotencyKeys();
    await recoverProcessor();
    return result;
  }

  test('a request fails and leaves no hold', async () => {
    expect((await runWithFault('/v1/payment_intents', scenario.sendBookingRequest)).status).toBe(503);
    expect(listIntents().filter(({status}) => status !== 'canceled')).toEqual([]);
  });

  test('a confirm is captured once', async () => {
    const booking = await scenario.requestBooking();
    await runWithFault('/capture', () => sendAction(scenario.trainer, booking, 'confirm'));
    expect(await listLedger(booking)).toEqual(['hold 9000', 'capture 9000']);
  });

  test('a withdrawal is released once', async () => {
    const booking = await scenario.requestBooking();
    await runWithFault('/cancel', () => scenario.performAction(scenario.athlete, booking, 'withdraw'));
    expect(await listLedger(booking)).toEqual(['hold 9000', 'release 9000']);
  });

  test('a late cancellation takes effect at once and is refunded once', async () => {
    const booking = await scenario.createConfirmedBooking();
    await scenario.setClock(SESSION_START, -10);
    const cancelled = await runWithFault('/v1/refunds', () => scenario.cancelBooking(scenario.athlete, booking));
    expect(cancelled).toMatchObject({status: 'cancelled', receipt: {refundCents: 4500, isRefundPending: true}});
    expect(await listLedger(booking)).toEqual(['hold 9000', 'capture 9000', 'refund 4500']);
  });

  test('the earnings of a late cancellation are transferred once', async () => {
    await onboardTrainer(stack, scenario.trainer);
    const booking = await scenario.createConfirmedBooking();
    await scenario.setClock(SESSION_START, -10);
    await scenario.cancelBooking(scenario.athlete, booking);
    await runWithFault('/v1/transfers', () => scenario.runJobsAt(booking.endAt, 48));
    expect((await listLedger(booking)).slice(3)).toEqual(['transfer 4050']);
  });

  test('a transfer is reversed once', async () => {
    await onboardTrainer(stack, scenario.trainer);
    const booking = await scenario.createConfirmedBooking();
    await scenario.runJobsAt(booking.endAt, 48);
    await runWithFault('/reversals', () => scenario.performAction(scenario.trainer, booking, 'refund'));
    expect((await listLedger(booking)).slice(2)).toEqual(['transfer 8100', 'refund 9000', 'reversal 8100']);
  });
});

test('the slot of a request whose reply was lost can be booked again at once', async () => {
  stack.processor.fault = {mode: 'lose_reply', urlPart: '/v1/payment_intents'};
  await scenario.sendBookingRequest();
  stack.processor.fault = undefined;
  expect((await scenario.requestBooking()).status).toBe('pending');
  await recoverProcessor();
  expect(listIntents().map(({status}) => status)).toEqual(['canceled', 'requires_capture']);
});

test.each([
  ['down', ['hold 9000', 'release 9000']],
  ['lose_reply', ['hold 9000', 'capture 9000', 'refund 9000']],
])('a capture that is still unknown at the start, with the fault %s, cancels at no cost', async (mode, expectedLedger) => {
  const booking = await scenario.requestBooking();
  stack.processor.fault = {mode};
  await sendAction(scenario.trainer, booking, 'confirm');
  await scenario.runJobsAt(SESSION_START);
  await recoverProcessor();
  expect(await getBooking(booking)).toMatchObject({status: 'cancelled', paidCents: 0});
  expect(await listLedger(booking)).toEqual(expectedLedger);
});

test('the sweep advances a booking whose job stays locked by a killed worker', async () => {
  const booking = await scenario.requestBooking();
  await stack.advanceClock(24 * HOUR_MS + 2 * MINUTE_MS);
  await stack.context.pool.query(`update graphile_worker._private_jobs set locked_at = now(), locked_by = 'killed' where key like $1`, [`%${booking.id}`]);
  await stack.runDueJobs();
  expect((await getBooking(booking)).status).toBe('pending');

  await stack.runScheduledJob('sweep_overdue_bookings');
  await stack.runDueJobs();
  expect((await getBooking(booking)).status).toBe('expired');
});

test('no database transaction is open while the processor is being called', async () => {
  const booking = await scenario.requestBooking();
  const {pool} = stack.context;
  stack.processor.fault = {mode: 'slow', urlPart: '/capture', delayMs: 2000};
  const confirmation = sendAction(scenario.trainer, booking, 'confirm');
  const countAttempts = async () =>
    (await pool.query(`select from payment_operations where booking_id = $1 and kind = 'capture' and attempt_count > 0`, [booking.id])).rowCount;
  await expect.poll(countAttempts, {timeout: 20_000}).toBe(1);
  const {rows} = await pool.query(`select query from pg_stat_activity where datname = current_database() and state = 'idle in transaction'`);
  expect(rows).toEqual([]);
  expect((await confirmation).body.status).toBe('confirmed');
});
