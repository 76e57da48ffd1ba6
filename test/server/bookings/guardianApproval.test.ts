import {DAY_MS, MINUTE_MS} from '@repside/contract/time';
import {pick} from 'es-toolkit';
import {beforeEach, expect, test} from 'vitest';
import {addCard, createAccount, linkGuardian} from '#dev/factories/createAccount';
import {TEST_CARDS} from '#dev/standIns/processor/testCards';
import {createVenue, WEDNESDAY_4_PM, WEDNESDAY_CLOSURE} from '#test/server/facilities/support';
import {NO_EXPLANATION, setUpScenario} from './setUpScenario';

const scenario = setUpScenario();
const {stack, getBooking, listBookings, listNoticeTitles, performAction, sendAction} = scenario;
let guardian, child, cardId;

beforeEach(async () => {
  guardian = await createAccount(stack, {role: 'coach', name: 'Dana Kim'});
  child = await createAccount(stack, {name: 'Riley Kim', age: 11});
  await linkGuardian(stack, guardian, child);
  cardId = await addCard(stack, guardian);
});

const askGuardian = (options) => scenario.requestBooking({athlete: child, cardId: null, ...options});

test('a child’s request goes to the guardian to approve', async () => {
  const booking = await askGuardian();
  expect(await listBookings(guardian, 'pending')).toMatchObject([{id: booking.id, status: 'awaiting_approval', actions: ['approve', 'reject']}]);
  expect(await scenario.listNotices(guardian)).toMatchObject([{title: 'Approval needed', path: `/bookings/${booking.id}`}]);
});

test('approving holds the guardian’s card and sends the request to the trainer', async () => {
  const booking = await performAction(guardian, await askGuardian(), 'approve', {cardId});
  expect(scenario.listIntents(cardId)).toMatchObject([{status: 'requires_capture', amount: 9000}]);
  expect(await listBookings(scenario.trainer, 'pending')).toMatchObject([{id: booking.id, status: 'pending', athleteName: 'Riley K.'}]);
});

test('the trainer’s 24 hours start at the approval', async () => {
  const booking = await askGuardian();
  await scenario.setClock('2027-03-02T01:00:00Z');
  expect((await performAction(guardian, booking, 'approve', {cardId})).expiresAt).toBe('2027-03-03T01:00:00.000Z');
});

test('the trainer never learns of a request that the guardian rejects', async () => {
  const booking = await askGuardian();
  expect(await listBookings(scenario.trainer, 'pending')).toEqual([]);
  await performAction(guardian, booking, 'reject');
  expect(await listBookings(scenario.trainer, 'past')).toEqual([]);
  expect(await listNoticeTitles(scenario.trainer)).toEqual([]);
  expect((await stack.sendRequest(scenario.trainer, 'GET', `/bookings/${booking.id}`)).status).toBe(404);
});

test('a request that no guardian answers ends after 24 hours and frees the slot', async () => {
  const booking = await askGuardian();
  await scenario.runJobsAfter(DAY_MS);
  expect(await listBookings(child, 'past')).toMatchObject([{id: booking.id, status: 'cancelled'}]);
  expect((await scenario.requestBooking()).status).toBe('pending');
});

test('after a refused card the guardian can approve with another', async () => {
  const booking = await askGuardian();
  expect((await sendAction(guardian, booking, 'approve', {cardId: await addCard(stack, guardian, TEST_CARDS.declined)})).status).toBe(402);
  expect((await performAction(guardian, booking, 'approve', {cardId})).status).toBe('pending');
});

test('an approval abandoned at the bank’s page waits for approval again', async () => {
  const booking = await askGuardian();
  await performAction(guardian, booking, 'approve', {cardId: await addCard(stack, guardian, TEST_CARDS.needsAuthentication)});
  await scenario.runJobsAfter(15 * MINUTE_MS);
  expect(await getBooking(booking, guardian)).toMatchObject({status: 'awaiting_approval', authenticationUrl: null});
});

test('a request cannot be approved once its facility has closed that time', async () => {
  const venue = await createVenue(stack);
  const booking = await askGuardian({trainer: venue.trainer, startAt: WEDNESDAY_4_PM});
  await venue.callApi('POST', '/blocks', WEDNESDAY_CLOSURE);
  expect((await sendAction(guardian, booking, 'approve', {cardId})).body.code).toBe('slot_taken');
});

test('a request that the facility’s owner cannot see does not keep its space from being removed', async () => {
  const venue = await createVenue(stack);
  const booking = await askGuardian({trainer: venue.trainer, startAt: WEDNESDAY_4_PM});
  await venue.callApi('DELETE', `/spaces/${venue.spaces[0].id}`);
  expect(await performAction(guardian, booking, 'approve', {cardId})).toMatchObject({status: 'pending', spaceName: 'Court 2'});
});

test('a facility’s new address does not reveal an unapproved request to the trainer', async () => {
  const venue = await createVenue(stack);
  await askGuardian({trainer: venue.trainer, startAt: WEDNESDAY_4_PM});
  await venue.callApi('PUT', '', {...pick(venue, ['name', 'description', 'zip', 'sports', 'logoImageId']), street: '9 Oak Ave'});
  const expectedTitle = `${venue.name} changed its address`;
  expect(await listNoticeTitles(guardian)).toContain(expectedTitle);
  expect(await listNoticeTitles(venue.trainer)).not.toContain(expectedTitle);
});

test('two guardians who approve at once place one hold', async () => {
  const second = await createAccount(stack, {role: 'parent'});
  await linkGuardian(stack, second, child);
  const secondCardId = await addCard(stack, second);
  const booking = await askGuardian();
  const responses = await Promise.all([sendAction(guardian, booking, 'approve', {cardId}), sendAction(second, booking, 'approve', {cardId: secondCardId})]);
  expect(responses.map(({status}) => status).sort()).toEqual([200, 409]);
  expect([...scenario.listIntents(cardId), ...scenario.listIntents(secondCardId)]).toHaveLength(1);
});

test('a child under 13 cannot pay', async () => {
  const {body} = await scenario.sendBookingRequest({athlete: child, cardId: await addCard(stack, child)});
  expect(body.fieldErrors).toEqual({cardId: 'Ask your parent to approve and pay'});
});

test('a child under 13 cannot give an address', async () => {
  const {body} = await scenario.sendBookingRequest({athlete: child, cardId: null, locationId: null, address: '12 Elm St, Austin'});
  expect(body.fieldErrors).toHaveProperty('locationId');
});

test('a child cannot approve their own request', async () => {
  expect((await sendAction(child, await askGuardian(), 'approve', {cardId: await addCard(stack, child)})).status).toBe(403);
});

test('a child under 13 cannot cancel a paid session', async () => {
  const booking = await scenario.createConfirmedBooking({user: guardian, athlete: child, cardId});
  expect((await sendAction(child, booking, 'cancel', {...NO_EXPLANATION, refundCents: 9000})).body.message).toBe('Ask your parent to do this');
});

test('a teenager with a guardian can ask them to pay', async () => {
  const teenager = await createAccount(stack, {age: 15});
  await linkGuardian(stack, guardian, teenager);
  expect((await askGuardian({athlete: teenager})).status).toBe('awaiting_approval');
});

test('an athlete with no guardian has nobody to ask', async () => {
  expect((await scenario.sendBookingRequest({cardId: null})).body.fieldErrors).toEqual({cardId: 'Add a card'});
});

test('at most three requests can wait for a guardian', async () => {
  for (const day of ['05', '06', '07']) await askGuardian({startAt: `2027-03-${day}T22:00:00Z`});
  expect((await scenario.sendBookingRequest({athlete: child, cardId: null})).body.message).toBe('3 requests are already waiting for your parent');
});
