import {beforeEach, expect, test} from 'vitest';
import {failRefund, openDispute} from '#dev/standIns/processor/processorActions';
import {TEST_CARDS} from '#dev/standIns/processor/testCards';
import {resolveCardCheck, startCardCheck} from '#server/services/CardCheckService/cardChecks';
import {sendMailJob} from '#server/services/MailService/mailDelivery';
import {setUpStack} from '#test/server/support/setUpStack';

const stack = setUpStack();
const EMAIL = 'parent@example.com';
let check;

beforeEach(async () => {
  check = await startCardCheck(stack.context, {email: EMAIL, onPassed: {type: sendMailJob, payload: {to: EMAIL, subject: 'Passed', paragraphs: []}}});
});

const payCheck = (number = TEST_CARDS.accepted) =>
  fetch(check.url, {method: 'POST', body: new URLSearchParams({number, expiry: '12/99', cvc: '123'}), redirect: 'manual'});
const resolveCheck = () => resolveCardCheck(stack.context, check.id);

async function listLedger() {
  const {rows} = await stack.context.pool.query('select kind, amount_cents from ledger_entries where card_check_id = $1 order by id', [check.id]);
  return rows.map((row) => `${row.kind} ${row.amount_cents}`);
}

test('a paid check passes, and its $0.50 is refunded once', async () => {
  await payCheck();
  expect(await Promise.all([resolveCheck(), resolveCheck()])).toEqual(['passed', 'passed']);
  expect(await listLedger()).toEqual(['capture 50', 'refund 50']);
});

test('a declined card leaves the check open', async () => {
  await payCheck(TEST_CARDS.declined);
  expect(await resolveCheck()).toBe('open');
});

test('a check whose page has expired fails', async () => {
  Object.values(stack.processor.state.checkoutSessions).at(-1).status = 'expired';
  expect(await resolveCheck()).toBe('failed');
});

test('the webhook runs the caller’s job once when the person never returns', async () => {
  await payCheck();
  await stack.processor.webhooks.deliverEvents();
  await stack.runDueJobs();
  await resolveCheck();
  await stack.runDueJobs();
  expect(stack.mail.listMessagesTo(EMAIL)).toMatchObject([{subject: 'Passed'}]);
});

test.each(['lose_reply', 'fail_before'])('the sweep finishes a refund after the fault %s', async (mode) => {
  await payCheck();
  stack.processor.fault = {mode, urlPart: '/v1/refunds', method: 'POST'};
  expect(await resolveCheck()).toBe('passed');
  stack.processor.fault = undefined;
  for (let round = 0; round < 2; round += 1) {
    await stack.runScheduledJob('sweep_card_checks');
    await stack.runDueJobs();
  }
  expect(await listLedger()).toEqual(['capture 50', 'refund 50']);
});

test('a dispute of a check is recorded with its fee', async () => {
  await payCheck();
  await resolveCheck();
  openDispute(stack.processor.state, Object.keys(stack.processor.state.paymentIntents).at(-1), 50);
  await stack.processor.webhooks.deliverEvents();
  await stack.runDueJobs();
  expect((await listLedger()).slice(2)).toEqual(['dispute_withdrawal 50', 'dispute_fee 1500']);
});

test('a failed refund of a check is recorded, and mailed to support once', async () => {
  await payCheck();
  await resolveCheck();
  failRefund(stack.processor.state, Object.values(stack.processor.state.refunds).at(-1));
  await stack.processor.webhooks.deliverEvents();
  await stack.runDueJobs();
  expect(await listLedger()).toEqual(['capture 50', 'refund 50', 'refund_failure 50']);
  expect(stack.mail.listMessagesTo(stack.context.settings.SUPPORT_EMAIL)).toMatchObject([{subject: 'A card check’s refund of $0.50 failed'}]);
});
