import {DAY_MS, MINUTE_MS} from '@repside/contract/time';
import {expect, test} from 'vitest';
import {NO_EXPLANATION, SESSION_START, setUpScenario} from './setUpScenario';

const scenario = setUpScenario();
const {stack, requestBooking, getBooking, listLedger, performAction, sendAction} = scenario;

test('confirming captures $90, of which $9 is the fee and $81 is earned', async () => {
  const booking = await scenario.createConfirmedBooking();
  expect(booking).toMatchObject({status: 'confirmed', receipt: {heldCents: 0, chargedCents: 9000, feeCents: 900, earningsCents: 8100}});
  expect(await listLedger(booking)).toEqual(['hold 9000', 'capture 9000']);
});

test('declining releases the hold and passes on the reason', async () => {
  const booking = await requestBooking();
  await performAction(scenario.trainer, booking, 'decline', {reason: 'weather', message: 'Storms all day'});
  expect((await getBooking(booking)).timeline.at(-1)).toMatchObject({title: 'Declined by the trainer', text: '$90.00 hold released · Weather. Storms all day'});
  expect(await listLedger(booking)).toEqual(['hold 9000', 'release 9000']);
});

test('a trainer’s free text to a minor with no guardian is refused', async () => {
  const booking = await requestBooking(await scenario.createPayingAthlete({age: 16}));
  const {body} = await sendAction(scenario.trainer, booking, 'decline', {reason: null, message: 'Text me instead'});
  expect(body.fieldErrors).toHaveProperty('message');
  expect(await getBooking(booking, scenario.trainer)).toMatchObject({status: 'pending', allowsFreeText: false});
});

test('a preset reason reaches a minor with no guardian', async () => {
  const minor = await scenario.createPayingAthlete({age: 16});
  await performAction(scenario.trainer, await requestBooking(minor), 'decline', {reason: 'schedule', message: ''});
  expect((await scenario.listNotices(minor.athlete))[0].text).toContain('Reason: Schedule conflict');
});

test('a request left for 24 hours expires and its hold is released', async () => {
  const booking = await requestBooking();
  await scenario.runJobsAfter(DAY_MS - MINUTE_MS);
  expect((await getBooking(booking)).status).toBe('pending');
  await scenario.runJobsAfter(MINUTE_MS);
  expect((await getBooking(booking)).status).toBe('expired');
  expect(await listLedger(booking)).toEqual(['hold 9000', 'release 9000']);
});

test('a request expires two hours before its start when that comes first', async () => {
  await scenario.setClock(SESSION_START, -10);
  expect((await requestBooking()).expiresAt).toBe('2027-03-04T20:00:00.000Z');
});

test('B10: withdrawing a request 10 hours before the start costs nothing', async () => {
  await scenario.setClock(SESSION_START, -10);
  const booking = await performAction(scenario.athlete, await requestBooking(), 'withdraw');
  expect(booking).toMatchObject({status: 'cancelled', receipt: {heldCents: 0, chargedCents: 0, paidCents: 0}});
  expect(scenario.listIntents()).toMatchObject([{status: 'canceled', amount_received: 0}]);
});

test('B16: a confirm after the deadline, before the expiry job has run, expires the request', async () => {
  const booking = await requestBooking();
  await stack.advanceClock(DAY_MS);
  expect((await sendAction(scenario.trainer, booking, 'confirm')).body.code).toBe('expired');
  expect((await getBooking(booking)).status).toBe('expired');
  expect(await listLedger(booking)).toEqual(['hold 9000', 'release 9000']);
});

test('a failed capture never confirms', async () => {
  const booking = await requestBooking();
  scenario.listIntents()[0].status = 'canceled';
  expect((await sendAction(scenario.trainer, booking, 'confirm')).body.code).toBe('card_refused');
  expect(await getBooking(booking)).toMatchObject({status: 'cancelled', paidCents: 0});
  expect(await scenario.listNoticeTitles(scenario.athlete)).toEqual(['Payment failed', 'Request sent']);
});

test.each([
  ['is under review', `verification = 'needs_review'`],
  ['is suspended', `suspended_at = '2027-03-01'`],
  ['has a document that lapses during the session', `verified_until = '2027-03-04T23:00:00Z'`],
])('a trainer who %s cannot confirm', async (name, assignment) => {
  const booking = await requestBooking();
  await stack.context.pool.query(`update trainer_profiles set ${assignment} where user_id = $1`, [scenario.trainer.id]);
  expect((await sendAction(scenario.trainer, booking, 'confirm')).status).toBe(403);
  expect(await listLedger(booking)).toEqual(['hold 9000']);
});

test('a confirmed booking cannot be declined', async () => {
  const booking = await scenario.createConfirmedBooking();
  expect((await sendAction(scenario.trainer, booking, 'decline', NO_EXPLANATION)).status).toBe(409);
});

test('a session is completed one hour after its end', async () => {
  const booking = await scenario.createConfirmedBooking();
  await scenario.runJobsAt(booking.endAt, 0.75);
  expect((await getBooking(booking)).status).toBe('confirmed');
  await scenario.runJobsAt(booking.endAt, 1);
  expect((await getBooking(booking)).status).toBe('completed');
});

test.each(['update ledger_entries set amount_cents = 1', 'delete from ledger_entries', 'truncate ledger_entries'])('the ledger refuses "%s"', async (statement) => {
  await expect(stack.context.pool.query(statement)).rejects.toThrow('append-only');
});
