import {subDays} from 'date-fns/subDays';
import {createAccount} from '#dev/factories/createAccount';
import {insertPaidBooking} from '#dev/factories/insertBooking';

/** Follows `nextCursor` and returns the items of every page. */
export async function listAllItems(stack, user, path, query = {}) {
  const {items, nextCursor} = await stack.callApi(user, 'GET', `${path}?${new URLSearchParams(query)}`);
  return nextCursor ? [...items, ...await listAllItems(stack, user, path, {...query, cursor: nextCursor})] : items;
}

export const insertCompletedBooking = (stack, trainer, athlete, options = {}) =>
  insertPaidBooking(stack, {trainer, athlete, startAt: subDays(stack.clock.now(), 1), ...options});

export const sendReview = (stack, user, booking, input = {}) =>
  stack.sendRequest(user, 'PUT', `/bookings/${booking.id}/review`, {stars: 5, text: '', specialties: [], ...input});

/** Has a new athlete review a completed session with `trainer`. */
export async function createReview(stack, trainer, input, athleteOptions) {
  const athlete = await createAccount(stack, athleteOptions);
  const booking = await insertCompletedBooking(stack, trainer, athlete);
  await sendReview(stack, athlete, booking, input);
  const {review} = await stack.callApi(athlete, 'GET', `/bookings/${booking.id}/review`);
  return {athlete, booking, review};
}
