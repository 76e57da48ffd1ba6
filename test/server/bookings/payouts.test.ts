import {expect, test} from 'vitest';
import {onboardTrainer} from '#dev/factories/onboardTrainer';
import {failPayout, payOutBalance} from '#dev/standIns/processor/processorActions';
import {setUpScenario} from './setUpScenario';

const scenario = setUpScenario();
const {stack, listLedger, runJobsAt} = scenario;

const getBalances = () => stack.callApi(scenario.trainer, 'GET', '/payouts');
const listItems = async (url) => (await stack.callApi(scenario.trainer, 'GET', url)).items;
const createLink = async () => (await stack.callApi(scenario.trainer, 'POST', '/payouts/link')).url;
const finishOnboarding = async () => fetch(await createLink(), {method: 'POST', body: new URLSearchParams({}), redirect: 'manual'});

async function createDueEarnings() {
  const booking = await scenario.createConfirmedBooking();
  await runJobsAt(booking.endAt, 48);
  return booking;
}

test('leaving onboarding early leaves the account unfinished', async () => {
  expect((await getBalances()).accountStatus).toBe('none');
  await createLink();
  await stack.callApi(scenario.trainer, 'POST', '/payouts/refresh');
  expect((await getBalances()).accountStatus).toBe('unfinished');
});

test('after onboarding the account is ready, and the link leads to the dashboard', async () => {
  await finishOnboarding();
  await stack.callApi(scenario.trainer, 'POST', '/payouts/refresh');
  expect((await getBalances()).accountStatus).toBe('ready');
  expect(await createLink()).toContain('/dashboard/');
});

test('earnings become available 48 hours after the scheduled end', async () => {
  await onboardTrainer(stack, scenario.trainer);
  const booking = await scenario.createConfirmedBooking();
  await runJobsAt(booking.endAt, 47.5);
  expect(await getBalances()).toMatchObject({upcomingCents: 8100, availableCents: 0});
  await runJobsAt(booking.endAt, 48);
  expect(await getBalances()).toMatchObject({upcomingCents: 0, availableCents: 8100});
});

test('earnings are listed per paid session', async () => {
  const {id} = await scenario.createConfirmedBooking();
  await scenario.requestBooking({startAt: '2027-03-05T22:00:00Z'});
  expect(await listItems('/payouts/earnings'))
    .toMatchObject([{id, athleteName: 'Casey L.', paidCents: 9000, feeCents: 900, earningsCents: 8100, payoutAt: '2027-03-06T23:30:00.000Z'}]);
});

test('earnings wait until the webhook reports that onboarding is finished', async () => {
  const booking = await createDueEarnings();
  expect(await getBalances()).toMatchObject({waitingCents: 8100, availableCents: 0});
  await finishOnboarding();
  await scenario.deliverWebhooks();
  expect((await listLedger(booking)).at(-1)).toBe('transfer 8100');
});

test('the hourly sweep transfers waiting earnings when the webhook is lost', async () => {
  await createDueEarnings();
  await finishOnboarding();
  await stack.runScheduledJob('sweep_payout_accounts');
  await stack.runDueJobs();
  expect(await getBalances()).toMatchObject({waitingCents: 0, availableCents: 8100});
});

test('a rejected transfer makes the earnings wait', async () => {
  stack.processor.state.accounts[await onboardTrainer(stack, scenario.trainer)].capabilities.transfers = 'inactive';
  await createDueEarnings();
  expect(await getBalances()).toMatchObject({waitingCents: 8100, availableCents: 0});
});

test('a refund after the transfer reverses it', async () => {
  await onboardTrainer(stack, scenario.trainer);
  const booking = await scenario.performAction(scenario.trainer, await createDueEarnings(), 'refund');
  expect((await listLedger(booking)).slice(2)).toEqual(['transfer 8100', 'refund 9000', 'reversal 8100']);
  expect((await getBalances()).availableCents).toBe(0);
});

test('a refund while the transfer’s outcome is unknown reverses it once it is known', async () => {
  await onboardTrainer(stack, scenario.trainer);
  stack.processor.fault = {mode: 'down', urlPart: '/v1/transfers'};
  const booking = await scenario.performAction(scenario.trainer, await createDueEarnings(), 'refund');
  await scenario.recoverProcessor();
  expect((await listLedger(booking)).slice(2)).toEqual(['refund 9000', 'transfer 8100', 'reversal 8100']);
});

test('a payout moves the balance into the history', async () => {
  const accountId = await onboardTrainer(stack, scenario.trainer);
  await createDueEarnings();
  payOutBalance(stack.processor.state, accountId);
  await scenario.deliverWebhooks();
  expect(await listItems('/payouts/history')).toMatchObject([{amountCents: 8100, status: 'paid'}]);
  expect((await getBalances()).availableCents).toBe(0);
});

test('a paid payout that later fails returns to the balance, with a notice', async () => {
  const accountId = await onboardTrainer(stack, scenario.trainer);
  await createDueEarnings();
  const payout = payOutBalance(stack.processor.state, accountId);
  await scenario.deliverWebhooks();
  failPayout(stack.processor.state, payout);
  await scenario.deliverWebhooks();
  expect((await getBalances()).availableCents).toBe(8100);
  expect((await scenario.listNoticeTitles(scenario.trainer)).slice(0, 2)).toEqual(['Payout failed', '$81.00 paid out']);
});

test('the bank debit that covers a refund after a payout is announced as a withdrawal', async () => {
  const accountId = await onboardTrainer(stack, scenario.trainer);
  const booking = await createDueEarnings();
  payOutBalance(stack.processor.state, accountId);
  await scenario.deliverWebhooks();
  await scenario.performAction(scenario.trainer, booking, 'refund');
  payOutBalance(stack.processor.state, accountId);
  await scenario.deliverWebhooks();
  expect((await scenario.listNoticeTitles(scenario.trainer))[0]).toBe('$81.00 withdrawn');
});
