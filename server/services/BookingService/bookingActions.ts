import {RequestError} from '#server/RequestError';
import {findDeadline, listAllowedTransitions, type TransitionName} from '#server/rules/bookingTransitions';
import {runTransaction, type ServerContext} from '#server/ServerContext';
import {type Viewer} from '#server/services/AuthService/sessions';
import {applyTransition, lockBooking} from './applyTransition';
import {getBooking} from './bookingViews';
import {settlePayment} from './settlePayments';

/** Applies a deadline that has passed and finishes any open payment. */
export async function advanceBooking(context: ServerContext, {bookingId}: {bookingId: string}): Promise<void> {
  await runTransaction(context, async (transaction) => {
    const booking = await lockBooking(transaction, bookingId);
    const deadline = findDeadline(booking);
    if (deadline && deadline.dueAt <= context.clock.now()) await applyTransition(transaction, booking, deadline.name);
  });
  await settlePayment(context, bookingId);
}

export async function performBookingAction(context: ServerContext, viewer: Viewer, bookingId: string, name: TransitionName): Promise<void> {
  const {side} = await getBooking(context, viewer, bookingId);
  await runTransaction(context, async (transaction) => {
    const booking = await lockBooking(transaction, bookingId);
    if (!listAllowedTransitions(booking, side, context.clock.now()).includes(name)) throw new RequestError('conflict', 'This booking has changed');
    await applyTransition(transaction, booking, name);
  });
  await settlePayment(context, bookingId);
}
