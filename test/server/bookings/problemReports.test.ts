import {beforeEach, expect, test} from 'vitest';
import {createAccount} from '#dev/factories/createAccount';
import {onboardTrainer} from '#dev/factories/onboardTrainer';
import {addRefund} from '#dev/standIns/processor/processorActions';
import {runTransaction} from '#server/ServerContext';
import {decideProblemReport, listOpenProblemReports} from '#server/services/BookingService/problemReports';
import {setUpScenario} from './setUpScenario';

const scenario = setUpScenario();
const {stack, listLedger, runJobsAt} = scenario;
let booking;

beforeEach(async () => {
  await onboardTrainer(stack, scenario.trainer);
  booking = await scenario.createConfirmedBooking();
});

async function sendReport(hoursAfterEnd = 2) {
  await runJobsAt(booking.endAt, hoursAfterEnd);
  return scenario.sendAction(scenario.athlete, booking, 'problem', {reason: 'no_show', details: 'We waited 40 minutes'});
}

async function decideReport(decision) {
  await runTransaction(stack.context, (transaction) => decideProblemReport(transaction, booking.id, decision));
  await stack.runDueJobs();
}

const findOpenReport = async () => (await listOpenProblemReports(stack.context, 100)).find(({bookingId}) => bookingId === booking.id);

test('a report holds the trainer’s earnings past the 48 hours', async () => {
  await sendReport(47.5);
  await runJobsAt(booking.endAt, 100);
  expect(await listLedger(booking)).toEqual(['hold 9000', 'capture 9000']);
  expect(await stack.callApi(scenario.trainer, 'GET', '/payouts')).toMatchObject({heldCents: 8100, upcomingCents: 0, availableCents: 0});
});

test('a report is listed for an admin', async () => {
  await sendReport();
  expect(await findOpenReport()).toMatchObject({paidCents: 9000, description: 'The trainer didn’t show up. We waited 40 minutes'});
});

test.each([['before the session', -3], ['48 hours after its end', 48]])('a report %s is refused', async (name, hoursAfterEnd) => {
  expect((await sendReport(hoursAfterEnd)).status).toBe(409);
});

test('the trainer’s refund settles the report', async () => {
  await sendReport();
  expect(await scenario.performAction(scenario.trainer, booking, 'refund')).toMatchObject({problemStatus: 'refunded', refundCents: 9000});
  expect(await findOpenReport()).toBeUndefined();
});

test('an admin’s refund leaves nothing to transfer', async () => {
  await sendReport();
  await decideReport('refund');
  await runJobsAt(booking.endAt, 100);
  expect(await listLedger(booking)).toEqual(['hold 9000', 'capture 9000', 'refund 9000']);
});

test('an admin’s release transfers overdue earnings at once', async () => {
  await sendReport();
  await runJobsAt(booking.endAt, 100);
  await decideReport('release');
  expect(await listLedger(booking)).toEqual(['hold 9000', 'capture 9000', 'transfer 8100']);
});

test('a settled report cannot be decided again', async () => {
  await sendReport();
  await decideReport('release');
  await expect(decideReport('refund')).rejects.toMatchObject({code: 'conflict'});
});

test('a released report cannot be filed again', async () => {
  await sendReport();
  await decideReport('release');
  expect((await sendReport()).status).toBe(409);
});

test('the audit log holds the amount that the admin refunded, not the price', async () => {
  const admin = await createAccount(stack, {role: 'admin'});
  await sendReport();
  addRefund(stack.processor.state, scenario.listIntents()[0].id, 3000);
  await scenario.deliverWebhooks();
  await stack.callApi(admin, 'POST', `/desk/problems/${booking.id}/decision`, {decision: 'refund'});
  expect((await stack.callApi(admin, 'GET', '/desk/audit')).items[0]).toMatchObject({action: 'booking_refunded', detail: '$60.00'});
});
