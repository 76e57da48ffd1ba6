import {MINUTE_MS} from '@repside/contract/time';
import {beforeEach, expect, test} from 'vitest';
import {addCard} from '#dev/factories/createAccount';
import {TEST_CARDS} from '#dev/standIns/processor/testCards';
import {setUpScenario} from './setUpScenario';

const scenario = setUpScenario();
const {stack, getBooking, listIntents, sendAction} = scenario;
let booking, cardId;

beforeEach(async () => {
  cardId = await addCard(stack, scenario.athlete, TEST_CARDS.needsAuthentication);
  booking = await scenario.requestBooking({cardId});
});

const submitDecision = (decision) => fetch(booking.authenticationUrl, {method: 'POST', body: new URLSearchParams({decision}), redirect: 'manual'});

test('the slot is reserved, unseen by the trainer, while the bank’s page is open', async () => {
  expect(booking).toMatchObject({status: 'authorizing', receipt: {heldCents: 0}});
  expect(await scenario.listBookings(scenario.trainer, 'pending')).toEqual([]);
  expect((await scenario.sendBookingRequest(await scenario.createPayingAthlete())).body.code).toBe('slot_taken');
});

test('the request is pending when the payer returns from approving', async () => {
  await submitDecision('approve');
  expect((await sendAction(scenario.athlete, booking, 'resume')).body).toMatchObject({status: 'pending', authenticationUrl: null, receipt: {heldCents: 9000}});
});

test('the webhook makes the request pending if the payer never returns', async () => {
  await submitDecision('approve');
  await scenario.deliverWebhooks();
  expect((await getBooking(booking)).status).toBe('pending');
});

test('returning without a decision leaves the bank’s page available', async () => {
  expect((await sendAction(scenario.athlete, booking, 'resume')).body).toMatchObject({status: 'authorizing', authenticationUrl: booking.authenticationUrl});
});

test('a denial refuses the card and frees the slot', async () => {
  await submitDecision('deny');
  expect((await sendAction(scenario.athlete, booking, 'resume')).status).toBe(402);
  expect((await scenario.requestBooking(await scenario.createPayingAthlete())).status).toBe('pending');
});

test('an abandoned attempt frees the slot after 15 minutes and cancels the payment', async () => {
  await scenario.runJobsAfter(15 * MINUTE_MS);
  expect(listIntents(cardId)).toMatchObject([{status: 'canceled'}]);
  expect((await scenario.requestBooking(await scenario.createPayingAthlete())).status).toBe('pending');
});

test('an approval that races the timeout leaves no hold', async () => {
  stack.processor.fault = {mode: 'down'};
  await scenario.runJobsAfter(15 * MINUTE_MS);
  await submitDecision('approve');
  await scenario.recoverProcessor();
  expect(await scenario.listLedger(booking)).toEqual(['hold 9000', 'release 9000']);
});

test('the payer can book the same slot with another card at once', async () => {
  expect((await scenario.requestBooking()).status).toBe('pending');
  await scenario.runJobsAfter(MINUTE_MS);
  expect(listIntents(cardId)).toMatchObject([{status: 'canceled'}]);
});
