import {MINUTE_MS} from '@repside/contract/time';
import {beforeEach, expect, test} from 'vitest';
import {addCard, createAccount, linkGuardian} from '#dev/factories/createAccount';
import {runTransaction} from '#server/ServerContext';
import {softDeleteUser} from '#server/services/AccountService/deleteAccount';
import {bookingAccountData} from '#server/services/BookingService/bookingAccountData';
import {lockBooking} from '#server/services/BookingService/bookingLocks';
import {removeGuardian} from '#server/services/FamilyService/unlinkGuardian';
import {waitForLockWaiters} from '#test/server/support/waitForLockWaiters';
import {setUpScenario} from './setUpScenario';

const scenario = setUpScenario();
const {stack} = scenario;

const PROBLEM = {reason: 'no_show', details: 'Riley waited at 12 Elm St'};
let firstGuardian, secondGuardian, child;

beforeEach(async () => {
  [firstGuardian, secondGuardian] = [await createAccount(stack, {role: 'parent'}), await createAccount(stack, {role: 'parent'})];
  child = await createAccount(stack, {name: 'Riley Kim', age: 11});
  await linkGuardian(stack, firstGuardian, child);
  await stack.advanceClock(MINUTE_MS);
  await linkGuardian(stack, secondGuardian, child);
});

/** A session of the child that the first guardian paid for. */
async function createEndedSession() {
  const booking = await scenario.createConfirmedBooking({user: firstGuardian, athlete: child, cardId: await addCard(stack, firstGuardian)});
  await scenario.setClock(booking.endAt);
  return booking;
}

test('the trainer’s notice of a problem report omits its text once the child is locked', async () => {
  const booking = await createEndedSession();
  await stack.callApi(firstGuardian, 'DELETE', `/children/${child.id}/consent`);
  await scenario.performAction(firstGuardian, booking, 'problem', PROBLEM);
  const [notice] = await scenario.listNotices(scenario.trainer);
  expect(notice).toMatchObject({title: 'Problem reported', text: expect.not.stringContaining(PROBLEM.details)});
});

test('erasing a guardian who did not pay removes the text of their problem report', async () => {
  const booking = await createEndedSession();
  await scenario.performAction(secondGuardian, booking, 'problem', PROBLEM);
  await bookingAccountData.eraseData(stack.context, secondGuardian.id);
  expect((await scenario.getBooking(booking, scenario.trainer)).timeline.at(-1)).toMatchObject({title: 'Problem reported', text: null});
});

test('the download of a guardian who did not pay holds their problem report', async () => {
  await scenario.performAction(secondGuardian, await createEndedSession(), 'problem', PROBLEM);
  const {bookingActions} = await bookingAccountData.exportData(stack.context, secondGuardian.id);
  expect(bookingActions).toMatchObject([{reason: expect.stringContaining(PROBLEM.details)}]);
});

test.each([
  ['removed', (transaction) => removeGuardian(transaction, firstGuardian.id, child.id, secondGuardian.id)],
  ['deleted', (transaction) => softDeleteUser(transaction, secondGuardian.id)],
])('a guardian who approves while being %s does not become the payer', async (name, endGuardianship) => {
  const booking = await scenario.requestBooking({athlete: child, cardId: null});
  const cardId = await addCard(stack, secondGuardian);
  const {approval} = await runTransaction(stack.context, async (transaction) => {
    await endGuardianship(transaction);
    await lockBooking(transaction, booking.id);
    const pendingApproval = scenario.sendAction(secondGuardian, booking, 'approve', {cardId});
    await waitForLockWaiters(stack, 1);
    return {approval: pendingApproval};
  });
  await approval;
  expect(scenario.listIntents(cardId)).toEqual([]);
});
