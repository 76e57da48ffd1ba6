import {sortBy} from 'es-toolkit';
import {expect, test} from 'vitest';
import {buildBookingRequest} from '#dev/factories/buildBookingRequest';
import {addCard, createAccount} from '#dev/factories/createAccount';
import {TEST_CARDS} from '#dev/standIns/processor/testCards';
import {runTransaction} from '#server/ServerContext';
import {lockBooking} from '#server/services/BookingService/bookingLocks';
import {cancelFutureBookings} from '#server/services/BookingService/cancelFutureBookings';
import {lockFacility} from '#server/services/FacilityService/ownedFacilities';
import {setUpStack} from '#test/server/support/setUpStack';
import {waitForLockWaiters} from '#test/server/support/waitForLockWaiters';
import {createVenue, WEDNESDAY_4_PM, WEDNESDAY_CLOSURE} from './support';

const stack = setUpStack();

const changeStreet = ({sendRequest, name, description, zip, sports}) =>
  sendRequest('PUT', '', {name, description, zip, sports, logoImageId: null, street: '9 New Rd'});

/** Saves `block` while a request waits at 3-D Secure, then passes it. Returns the request and the response to resuming it. */
async function blockDuringAuthentication(venue, block) {
  const athlete = await createAccount(stack);
  const cardId = await addCard(stack, athlete, TEST_CARDS.needsAuthentication);
  const booking = await stack.callApi(athlete, 'POST', '/bookings', buildBookingRequest({trainer: venue.trainer, athlete, cardId, startAt: WEDNESDAY_4_PM}));
  await venue.callApi('POST', '/blocks', block);
  await fetch(booking.authenticationUrl, {method: 'POST', body: new URLSearchParams({decision: 'approve'}), redirect: 'manual'});
  return {booking, response: await stack.sendRequest(athlete, 'POST', `/bookings/${booking.id}/resume`)};
}

test('a request that races a change of address gets the new address', async () => {
  const venue = await createVenue(stack);
  const pendingResponses = await runTransaction(stack.context, async (transaction) => {
    await lockFacility(transaction, venue.id);
    const request = venue.requestSession();
    await waitForLockWaiters(stack, 1);
    const edit = changeStreet(venue);
    await waitForLockWaiters(stack, 2);
    return [request, edit];
  });
  const [{body: booking, athlete}] = await Promise.all(pendingResponses);
  expect((await stack.callApi(athlete, 'GET', `/bookings/${booking.id}`)).locationAddress).toContain('9 New Rd');
});

test('a change of address does not deadlock with a bulk cancellation', async () => {
  const venue = await createVenue(stack);
  const sessions = [];
  for (const hour of [14, 15, 16, 17, 18, 19, 20, 21]) sessions.push(await venue.insertSession(`2027-03-03T${hour}:00:00Z`));
  const [firstById] = sortBy(sessions, ['id']);
  const {edit} = await runTransaction(stack.context, async (transaction) => {
    await lockBooking(transaction, firstById.id);
    const pendingEdit = changeStreet(venue);
    await waitForLockWaiters(stack, 1);
    await cancelFutureBookings(transaction, {userId: venue.trainer.id, cause: 'trainer_suspended'});
    return {edit: pendingEdit};
  });
  expect((await edit).status).toBe(200);
});

test('a request whose space is blocked during 3-D Secure takes another space', async () => {
  const venue = await createVenue(stack);
  const {response} = await blockDuringAuthentication(venue, {...WEDNESDAY_CLOSURE, spaceId: venue.spaces[0].id});
  expect(response.body).toMatchObject({status: 'pending', spaceName: 'Court 2'});
});

test('a request whose facility closes during 3-D Secure is refused and its hold released', async () => {
  const {booking, response} = await blockDuringAuthentication(await createVenue(stack), WEDNESDAY_CLOSURE);
  expect(response.body.code).toBe('slot_taken');
  expect(Object.values(stack.processor.state.paymentIntents).find((intent) => intent.transfer_group === booking.id).status).toBe('canceled');
});
