import {beforeEach, expect, test} from 'vitest';
import {buildBookingRequest} from '#dev/factories/buildBookingRequest';
import {addCard, createAccount} from '#dev/factories/createAccount';
import {createTrainer} from '#dev/factories/createTrainer';
import {TEST_CARDS} from '#dev/standIns/processor/testCards';
import {setUpStack} from '#test/server/support/setUpStack';

const stack = setUpStack({isolateTests: true});
let trainer;

beforeEach(async () => {
  trainer = await createTrainer(stack);
});

async function requestBooking(startAt, minutes, cardNumber) {
  const athlete = await createAccount(stack);
  const cardId = await addCard(stack, athlete, cardNumber);
  return stack.sendRequest(athlete, 'POST', '/bookings', buildBookingRequest({trainer, athlete, startAt, minutes, cardId}));
}

test('B6: of two overlapping requests at once, one is pending and one hold exists', async () => {
  const responses = await Promise.all([requestBooking('2027-03-03T22:00:00Z', 90), requestBooking('2027-03-03T23:00:00Z', 60)]);
  expect(responses.map(({body}) => body.status ?? body.message).sort()).toEqual(['Slot taken', 'pending']);
  expect(Object.values(stack.processor.state.paymentIntents)).toMatchObject([{status: 'requires_capture'}]);
});

test('B9: a refused card leaves the slot open', async () => {
  expect((await requestBooking('2027-03-03T22:00:00Z', 60, TEST_CARDS.declined)).body.code).toBe('card_refused');
  expect((await requestBooking('2027-03-03T22:00:00Z', 60)).body.status).toBe('pending');
});
