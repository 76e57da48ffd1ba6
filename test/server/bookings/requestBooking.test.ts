import {DAY_MS} from '@repside/contract/time';
import {expect, test} from 'vitest';
import {addCard, createAccount, createManagedChild} from '#dev/factories/createAccount';
import {createTrainer} from '#dev/factories/createTrainer';
import {TEST_CARDS} from '#dev/standIns/processor/testCards';
import {NO_EXPLANATION, SESSION_START, setUpScenario} from './setUpScenario';

const scenario = setUpScenario();
const {stack, requestBooking, sendBookingRequest} = scenario;

const updateProfile = (assignments) => stack.context.pool.query(`update trainer_profiles set ${assignments} where user_id = $1`, [scenario.trainer.id]);

test('a request holds the price and charges nothing', async () => {
  const booking = await requestBooking();
  expect(booking).toMatchObject({status: 'pending', priceCents: 9000, receipt: {heldCents: 9000, chargedCents: 0, cardLabel: 'Visa ending 4242'}});
  expect(scenario.listIntents()).toMatchObject([{status: 'requires_capture', amount: 9000, amount_received: 0}]);
});

test('B6: of two overlapping requests at once, one is pending and one hold exists', async () => {
  const other = await scenario.createPayingAthlete();
  const responses = await Promise.all([sendBookingRequest(), sendBookingRequest({...other, startAt: '2027-03-04T23:00:00Z', minutes: 60})]);
  expect(responses.map(({status, body}) => `${status} ${body.status ?? body.message}`).sort()).toEqual(['200 pending', '409 Slot taken']);
  expect([...scenario.listIntents(), ...scenario.listIntents(other.cardId)]).toMatchObject([{status: 'requires_capture'}]);
});

test('B7: a child cannot have two trainers in the same hour, but a sibling can have the second', async () => {
  const user = await createAccount(stack, {role: 'parent'});
  const cardId = await addCard(stack, user);
  const [child, sibling] = [await createManagedChild(stack, user, 'Riley Kim', 14), await createManagedChild(stack, user, 'Sam Kim', 15)];
  const trainer = await createTrainer(stack);
  await requestBooking({user, cardId, athlete: child});

  expect((await sendBookingRequest({user, cardId, trainer, athlete: child})).body.message).toBe('Riley already has a session at that time');
  expect((await requestBooking({user, cardId, trainer, athlete: sibling})).status).toBe('pending');
});

test.each([
  ['withdrawn', (booking) => scenario.performAction(scenario.athlete, booking, 'withdraw')],
  ['declined', (booking) => scenario.performAction(scenario.trainer, booking, 'decline', NO_EXPLANATION)],
  ['expired', () => scenario.runJobsAfter(DAY_MS)],
  ['cancelled', async (booking) => scenario.cancelBooking(scenario.athlete, await scenario.performAction(scenario.trainer, booking, 'confirm'))],
])('B8: the start of a %s booking can be booked again', async (name, endBooking) => {
  const first = await requestBooking();
  await endBooking(first);
  const second = await requestBooking();
  expect(second.status).toBe('pending');
  expect(second.id).not.toBe(first.id);
});

test('B9: a refused card leaves no booking, and the slot is still offered', async () => {
  const cardId = await addCard(stack, scenario.athlete, TEST_CARDS.insufficientFunds);
  expect(await sendBookingRequest({cardId})).toMatchObject({status: 402, body: {message: 'Your card has insufficient funds.'}});
  for (const tab of ['pending', 'past']) expect(await scenario.listBookings(scenario.athlete, tab)).toEqual([]);
  const days = await stack.callApi(scenario.athlete, 'GET', `/trainers/${scenario.trainer.id}/slots?minutes=90`);
  expect(days.flatMap(({starts}) => starts)).toContain(SESSION_START);
});

test('B15: a request keeps its price and time when the trainer raises the rate and removes the hours', async () => {
  const booking = await requestBooking();
  await updateProfile('hourly_rate_cents = 9000');
  await stack.context.pool.query('delete from availability_windows where trainer_id = $1', [scenario.trainer.id]);
  expect(await scenario.performAction(scenario.trainer, booking, 'confirm')).toMatchObject({status: 'confirmed', paidCents: 9000, startAt: SESSION_START});
});

test('a request is refused if the price has changed since it was shown', async () => {
  await updateProfile('hourly_rate_cents = 7000');
  expect((await sendBookingRequest()).body).toMatchObject({code: 'conflict', message: 'The price is now $105.00. Nothing was booked.'});
  expect(scenario.listIntents()).toEqual([]);
});

test('a double tap makes one booking and one hold', async () => {
  const bookings = await Promise.all([requestBooking(), requestBooking(), requestBooking()]);
  expect(new Set(bookings.map(({id, status}) => `${id} ${status}`))).toEqual(new Set([`${bookings[0].id} pending`]));
  expect(scenario.listIntents()).toHaveLength(1);
});

test.each([
  ['less than three hours ahead', '2027-03-01T17:30:00Z'],
  ['outside the trainer’s hours', '2027-03-04T05:00:00Z'],
  ['between the half hours', '2027-03-04T22:10:00Z'],
  ['more than 60 days ahead', '2027-05-04T22:00:00Z'],
  ['in the past', '2027-02-04T22:00:00Z'],
])('a start %s is refused', async (name, startAt) => {
  expect((await sendBookingRequest({startAt})).body.code).toBe('slot_taken');
});

test('another trainer’s place is refused', async () => {
  const {location} = await createTrainer(stack);
  expect((await sendBookingRequest({locationId: location.id})).body.fieldErrors).toEqual({locationId: 'Choose a place'});
});

test('another person’s card is refused', async () => {
  const {cardId} = await scenario.createPayingAthlete();
  expect((await sendBookingRequest({cardId})).body.fieldErrors).toEqual({cardId: 'Add a card'});
});

test('a sport that the trainer does not teach is refused', async () => {
  expect((await sendBookingRequest({sport: 'golf'})).body.fieldErrors).toHaveProperty('sport');
});

test('a trainer who is not approved cannot be booked', async () => {
  await updateProfile(`verification = 'pending'`);
  expect((await sendBookingRequest()).status).toBe(404);
});

test('book again offers the same wall-clock time next week, across a clock change', async () => {
  const booking = await scenario.createConfirmedBooking({startAt: '2027-03-11T22:00:00Z'});
  expect((await scenario.getBooking(booking)).bookAgain)
    .toMatchObject({startAt: '2027-03-18T21:00:00.000Z', date: '2027-03-18', minutes: 90, locationId: scenario.trainer.location.id});
});
