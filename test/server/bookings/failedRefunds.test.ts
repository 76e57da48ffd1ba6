import {beforeEach, describe, expect, test} from 'vitest';
import {createAccount} from '#dev/factories/createAccount';
import {onboardTrainer} from '#dev/factories/onboardTrainer';
import {addRefund, cancelRefund, closeDispute, failRefund, openDispute} from '#dev/standIns/processor/processorActions';
import {appendLedgerEntry} from '#server/services/PaymentService/ledger';
import {syncRefunds} from '#server/services/PaymentService/syncRefunds';
import {SESSION_START, setUpScenario} from './setUpScenario';

const scenario = setUpScenario();
const {stack, deliverWebhooks, listNoticeTitles} = scenario;

const PAYER_TITLE = 'Refund didn’t reach the card';
const ADMIN_TITLE = 'A refund of $45.00 failed';
const FAILURE_ENTRIES = ['refund 4500', 'refund_failure 4500'];
let admin;
let booking;
let paymentId;
let refund;

const listEntriesAfterCapture = async () => (await scenario.listLedger(booking)).slice(2).filter((entry) => !entry.startsWith('dispute_'));
const getOwedCents = async () => (await scenario.getBooking(booking)).owedRefundCents;
const getLatestRefund = () => Object.values(stack.processor.state.refunds).at(-1);
const refundOnDashboard = (amountCents) => addRefund(stack.processor.state, paymentId, amountCents);
const findQueuedRefund = async () => (await stack.callApi(admin, 'GET', '/desk/refunds')).items.find(({id}) => id === booking.id);
const markAsPaid = (amountCents) => stack.sendRequest(admin, 'POST', `/desk/refunds/${booking.id}/repayment`, {amountCents});
const listMailSubjects = (address) => stack.context.mailer.sendMail.mock.calls.filter(([{to}]) => to === address).map(([{subject}]) => subject);

async function deliverFailure(failingRefund = refund) {
  failRefund(stack.processor.state, failingRefund);
  await deliverWebhooks();
}

async function deliverLostDispute(amountCents) {
  closeDispute(stack.processor.state, openDispute(stack.processor.state, paymentId, amountCents), 'lost');
  await deliverWebhooks();
}

// A $90 session that the family cancelled late, with a refund of $45.
beforeEach(async () => {
  admin = await createAccount(stack, {role: 'admin'});
  booking = await scenario.createConfirmedBooking();
  await scenario.setClock(SESSION_START, -10);
  await scenario.cancelBooking(scenario.athlete, booking);
  await deliverWebhooks();
  refund = getLatestRefund();
  paymentId = refund.payment_intent;
  stack.context.mailer.sendMail.mockClear();
  // Keeps the desk's queue within one page.
  return async () => markAsPaid((await findQueuedRefund())?.amountCents);
});

describe('a failed refund', () => {
  beforeEach(() => deliverFailure());

  test('is in the ledger', async () => {
    expect(await listEntriesAfterCapture()).toEqual(FAILURE_ENTRIES);
  });

  test('shows as owed on the payer’s booking', async () => {
    const {owedRefundCents, timeline} = await scenario.getBooking(booking);
    expect(owedRefundCents).toBe(4500);
    expect(timeline.at(-1)).toMatchObject({title: 'The refund didn’t reach the card', text: '$45.00 owed by Repside'});
  });

  test('is mailed to the payer and to support', () => {
    expect(listMailSubjects(scenario.athlete.email)).toEqual([PAYER_TITLE]);
    expect(listMailSubjects(stack.context.settings.SUPPORT_EMAIL)).toEqual([ADMIN_TITLE]);
  });

  test('is announced to the admins', async () => {
    expect(await scenario.listNotices(admin)).toMatchObject([{title: ADMIN_TITLE, path: '/desk/refunds'}]);
  });

  test('waits at the desk', async () => {
    expect(await findQueuedRefund()).toMatchObject({amountCents: 4500, payerEmail: scenario.athlete.email, paymentId, isDisputed: false});
    expect((await stack.callApi(admin, 'GET', '/desk')).counts.refunds).toBe(1);
  });

  test('is hidden from the trainer', async () => {
    const {owedRefundCents, timeline} = await scenario.getBooking(booking, scenario.trainer);
    expect(owedRefundCents).toBe(0);
    expect(timeline.at(-1).title).toBe('Cancelled by the family');
  });

  test('does not change the trainer’s transfer', async () => {
    await onboardTrainer(stack, scenario.trainer);
    await scenario.runJobsAt(booking.endAt, 48);
    expect(await listEntriesAfterCapture()).toEqual([...FAILURE_ENTRIES, 'transfer 4050']);
  });

  test('stays owed when the trainer waives the late charge', async () => {
    await scenario.performAction(scenario.trainer, booking, 'waive');
    await deliverWebhooks();
    expect(await scenario.getBooking(booking)).toMatchObject({refundCents: 9000, owedRefundCents: 4500});
  });

  test('is settled by a dashboard refund, at no cost to the trainer', async () => {
    refundOnDashboard(4500);
    await deliverWebhooks();
    expect(await getOwedCents()).toBe(0);
    expect(await scenario.getBooking(booking, scenario.trainer)).toMatchObject({refundCents: 4500, earningsCents: 4050});
  });

  test('is repaid before a dashboard refund counts as a further one', async () => {
    for (const amountCents of [3000, 3000, 1000]) {
      refundOnDashboard(amountCents);
      await deliverWebhooks();
    }
    expect(await listEntriesAfterCapture()).toEqual([...FAILURE_ENTRIES, 'repayment 3000', 'repayment 1500', 'refund 1500', 'refund 1000']);
  });

  test('is owed again when its repayment fails', async () => {
    const repayment = refundOnDashboard(4500);
    await deliverWebhooks();
    await deliverFailure(repayment);
    expect(await scenario.getBooking(booking)).toMatchObject({refundCents: 4500, owedRefundCents: 4500});
  });

  test('is settled by a lost dispute, at no cost to the trainer', async () => {
    await deliverLostDispute(4500);
    expect(await getOwedCents()).toBe(0);
    expect(await scenario.getBooking(booking, scenario.trainer)).toMatchObject({refundCents: 4500, earningsCents: 4050});
  });

  test('is flagged at the desk while a dispute is open', async () => {
    openDispute(stack.processor.state, paymentId, 4500);
    await deliverWebhooks();
    expect((await findQueuedRefund()).isDisputed).toBe(true);
  });
});

describe('marking a failed refund as paid', () => {
  beforeEach(() => deliverFailure());

  test('settles it and tells the payer', async () => {
    await markAsPaid(4500);
    expect(await scenario.getBooking(booking)).toMatchObject({owedRefundCents: 0, receipt: {isRepaidManually: true}});
    expect(await listNoticeTitles(scenario.athlete)).toContain('Refund paid');
  });

  test('is in the audit log', async () => {
    await markAsPaid(4500);
    expect((await stack.callApi(admin, 'GET', '/desk/audit')).items[0]).toMatchObject({action: 'refund_repaid', detail: '$45.00'});
  });

  test('twice at once records one payment', async () => {
    await Promise.all([markAsPaid(4500), markAsPaid(4500)]);
    expect(await listEntriesAfterCapture()).toEqual([...FAILURE_ENTRIES, 'manual_repayment 4500']);
  });

  test('is not undone by a later sync', async () => {
    await markAsPaid(4500);
    await syncRefunds(stack.context, {paymentId});
    expect(await findQueuedRefund()).toBeUndefined();
  });

  test('is refused when the owed amount has changed', async () => {
    refundOnDashboard(1000);
    await deliverWebhooks();
    expect((await markAsPaid(4500)).body).toMatchObject({code: 'conflict', message: '$35.00 is owed now. Nothing was recorded.'});
  });
});

test('events that are repeated in reverse order notify the payer once', async () => {
  failRefund(stack.processor.state, refund);
  const events = [...stack.processor.state.undeliveredEvents];
  await deliverWebhooks();
  stack.processor.state.undeliveredEvents.push(...events.toReversed());
  await deliverWebhooks();
  expect(listMailSubjects(scenario.athlete.email)).toEqual([PAYER_TITLE]);
});

test('concurrent syncs record a failure once', async () => {
  failRefund(stack.processor.state, refund);
  await Promise.all([syncRefunds(stack.context, {paymentId}), syncRefunds(stack.context, {paymentId})]);
  expect(await listEntriesAfterCapture()).toEqual(FAILURE_ENTRIES);
});

test('a repayment whose event arrives before the failure’s is not a further refund', async () => {
  failRefund(stack.processor.state, refund);
  refundOnDashboard(4500);
  stack.processor.state.undeliveredEvents.reverse();
  await deliverWebhooks();
  expect(await listEntriesAfterCapture()).toEqual([...FAILURE_ENTRIES, 'repayment 4500']);
});

test('a dashboard refund that fails before its first event arrives is owed', async () => {
  await deliverFailure(refundOnDashboard(1000));
  expect(await scenario.getBooking(booking)).toMatchObject({refundCents: 5500, owedRefundCents: 1000});
});

test('a refund that fails after its reply was lost is owed', async () => {
  stack.processor.fault = {mode: 'lose_reply', urlPart: '/v1/refunds', method: 'POST'};
  await scenario.performAction(scenario.trainer, booking, 'waive');
  await deliverFailure(getLatestRefund());
  expect(await listEntriesAfterCapture()).toEqual(['refund 4500', ...FAILURE_ENTRIES]);
});

test('a pending refund is not owed', async () => {
  refund.status = 'pending';
  await syncRefunds(stack.context, {paymentId});
  expect(await getOwedCents()).toBe(0);
});

test('a refund that an operator cancels is owed', async () => {
  cancelRefund(stack.processor.state, refund);
  await deliverWebhooks();
  expect(await getOwedCents()).toBe(4500);
});

test('the sweep finds a failure whose webhooks were lost', async () => {
  failRefund(stack.processor.state, refund);
  stack.processor.state.undeliveredEvents.length = 0;
  await stack.runScheduledJob('sweep_recent_refunds');
  await stack.runDueJobs();
  expect(await getOwedCents()).toBe(4500);
});

test('a refund that fails after the bank has returned the whole price is not owed', async () => {
  await deliverLostDispute(9000);
  await deliverFailure();
  expect(await scenario.getBooking(booking)).toMatchObject({refundCents: 9000, owedRefundCents: 0});
});

test('a refund that fails after the bank has returned the whole price is not announced', async () => {
  await deliverLostDispute(9000);
  await deliverFailure();
  expect(await listNoticeTitles(scenario.athlete)).not.toContain(PAYER_TITLE);
  expect(await listNoticeTitles(admin)).toEqual([]);
});

test('a failed refund is not announced when the events of the lost dispute that covers it have not arrived', async () => {
  closeDispute(stack.processor.state, openDispute(stack.processor.state, paymentId, 9000), 'lost');
  stack.processor.state.undeliveredEvents.length = 0;
  await deliverFailure();
  expect(await listNoticeTitles(scenario.athlete)).not.toContain(PAYER_TITLE);
});

test('a ledger that holds only the excess of a replacement refund is completed', async () => {
  failRefund(stack.processor.state, refund);
  await appendLedgerEntry(stack.context, {bookingId: booking.id, kind: 'refund', amountCents: 1500, processorObjectId: refundOnDashboard(6000).id});
  await stack.context.pool.query('update bookings set refund_cents = 6000, fee_cents = 300 where id = $1', [booking.id]);
  await deliverWebhooks();
  expect(await listEntriesAfterCapture()).toEqual(['refund 4500', 'refund 1500', 'refund_failure 4500', 'repayment 4500']);
});

test('a payer who has deleted their account is mailed', async () => {
  await stack.callApi(scenario.athlete, 'DELETE', '/me');
  await deliverFailure();
  expect(listMailSubjects(scenario.athlete.email)).toContain('We still owe you $45.00');
});
