import {MINUTE_MS} from '@repside/contract/time';
import {describe, expect, test} from 'vitest';
import {addCard, createAccount, linkGuardian} from '#dev/factories/createAccount';
import {addRefund, completeAuthentication, failRefund} from '#dev/standIns/processor/processorActions';
import {TEST_CARDS} from '#dev/standIns/processor/testCards';
import {setUpScenario} from './setUpScenario';

const scenario = setUpScenario();
const {stack, deliverWebhooks} = scenario;

/** Lets the hold on `cardId` pass 3-D Secure too late, captures it on the dashboard before its release, and fails its refund. Returns the refund. */
async function failAbandonedHoldRefund(cardId) {
  const {state} = stack.processor;
  const [intent] = scenario.listIntents(cardId);
  stack.processor.fault = {mode: 'down'};
  await scenario.runJobsAfter(15 * MINUTE_MS);
  completeAuthentication(state, intent, true);
  stack.processor.fault = {mode: 'down', urlPart: '/cancel'};
  await scenario.runJobsAfter(15 * MINUTE_MS);
  Object.assign(intent, {status: 'succeeded', amount_received: 9000});
  await scenario.recoverProcessor();
  const refund = Object.values(state.refunds).find((candidate) => candidate.payment_intent === intent.id);
  failRefund(state, refund);
  stack.context.mailer.sendMail.mockClear();
  return refund;
}

async function createAbandonedBooking() {
  const cardId = await addCard(stack, scenario.athlete, TEST_CARDS.needsAuthentication);
  const booking = await scenario.requestBooking({cardId});
  return {booking, paymentId: (await failAbandonedHoldRefund(cardId)).payment_intent};
}

const listSupportSubjects = () =>
  stack.context.mailer.sendMail.mock.calls.filter(([{to}]) => to === stack.context.settings.SUPPORT_EMAIL).map(([{subject}]) => subject);

describe('the failed refund of an abandoned hold', () => {
  test('is mailed to support once', async () => {
    await createAbandonedBooking();
    await deliverWebhooks();
    expect(listSupportSubjects()).toEqual(['A refund of $90.00 failed']);
  });

  test('is listed at the desk with the hold’s payment', async () => {
    const {booking, paymentId} = await createAbandonedBooking();
    await deliverWebhooks();
    const {items} = await stack.callApi(await createAccount(stack, {role: 'admin'}), 'GET', '/desk/refunds');
    expect(items.find(({id}) => id === booking.id)).toMatchObject({amountCents: 9000, paymentId, payerEmail: scenario.athlete.email});
  });

  test('is settled by a dashboard refund', async () => {
    const {booking, paymentId} = await createAbandonedBooking();
    await deliverWebhooks();
    addRefund(stack.processor.state, paymentId, 9000);
    await deliverWebhooks();
    expect((await scenario.listLedger(booking)).slice(2)).toEqual(['refund 9000', 'refund_failure 9000', 'repayment 9000']);
  });

  test('is found by the sweep when its webhooks are lost', async () => {
    const {booking} = await createAbandonedBooking();
    await stack.runScheduledJob('sweep_recent_refunds');
    await stack.runDueJobs();
    expect((await scenario.getBooking(booking)).owedRefundCents).toBe(9000);
  });

  test('is not owed to another guardian who has since paid', async () => {
    const child = await createAccount(stack, {age: 11});
    const [firstGuardian, secondGuardian] = [await createAccount(stack, {role: 'parent'}), await createAccount(stack, {role: 'parent'})];
    for (const guardian of [firstGuardian, secondGuardian]) await linkGuardian(stack, guardian, child);
    const booking = await scenario.requestBooking({athlete: child, cardId: null});
    const cardId = await addCard(stack, firstGuardian, TEST_CARDS.needsAuthentication);
    await scenario.performAction(firstGuardian, booking, 'approve', {cardId});
    const refund = await failAbandonedHoldRefund(cardId);
    await scenario.performAction(secondGuardian, booking, 'approve', {cardId: await addCard(stack, secondGuardian)});
    await deliverWebhooks();
    expect((await scenario.getBooking(booking, secondGuardian)).owedRefundCents).toBe(0);
    expect(listSupportSubjects()).toEqual(['A refund failed']);
    // This failure is not in the ledger, which the audit after each test would report.
    refund.status = 'succeeded';
  });
});
