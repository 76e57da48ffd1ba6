import {UNAVAILABLE_MESSAGE} from '@repside/contract/errors';
import {formatCard} from '@repside/contract/money';
import {and, eq} from 'drizzle-orm';
import {bookingEvents, type BookingRow} from '#server/db/schema/bookings';
import {createFieldError, RequestError} from '#server/RequestError';
import {getHoldFailureTransition} from '#server/rules/bookingProcess';
import {runTransaction, type ServerContext} from '#server/ServerContext';
import {type Viewer} from '#server/services/AuthService/sessions';
import {findCard} from '#server/services/CardService/savedCards';
import {findOperation} from '#server/services/PaymentService/paymentOperations';
import {consumeRateLimit, type RateLimit} from '#server/services/RateLimitService/rateLimits';
import {getListedTrainer} from '#server/services/TrainerService/listedTrainers';
import {advanceBooking} from './advanceBooking';
import {applyTransition} from './applyTransition';
import {getBookingRow, requireBookingAccess} from './bookingAccess';
import {lockBooking} from './bookingLocks';
import {claimSpace, createSlotTakenError} from './claimSlot';
import {performAction} from './performAction';

export type PayerColumns = Pick<BookingRow, 'bookedById' | 'cardId' | 'cardLabel'>;

export const BOOKING_ATTEMPT_LIMIT: RateLimit = {name: 'booking_attempt', maxCount: 40, windowMinutes: 60};

const hasUnknownHold = (booking: BookingRow): boolean => booking.status === 'authorizing' && !booking.authenticationUrl;

export async function buildPayerColumns(context: ServerContext, viewer: Viewer, cardId: string): Promise<PayerColumns> {
  const card = await findCard(context, viewer.id, cardId);
  if (!card) throw createFieldError('cardId', 'Add a card');
  return {bookedById: viewer.id, cardId, cardLabel: formatCard(card)};
}

/** Frees the slot at once when the processor gave no answer. The booking's job releases the hold if one was placed after all. */
export async function abandonUnknownHold(context: ServerContext, bookingId: string): Promise<void> {
  await runTransaction(context, async (transaction) => {
    const booking = await lockBooking(transaction, bookingId);
    if (hasUnknownHold(booking)) await applyTransition(transaction, booking, getHoldFailureTransition(booking));
  });
}

/** Throws the error for the payer unless the latest hold succeeded or waits for 3-D Secure. */
export async function assertHoldAccepted(context: ServerContext, bookingId: string): Promise<void> {
  const booking = await getBookingRow(context, bookingId);
  if (booking.paymentIntentId || booking.authenticationUrl || !booking.holdOperationId) return;
  const isSpaceRefusal = and(eq(bookingEvents.bookingId, bookingId), eq(bookingEvents.transition, 'space_unavailable'));
  if (await context.db.$count(bookingEvents, isSpaceRefusal) > 0) throw createSlotTakenError();
  const operation = await findOperation(context, booking.holdOperationId);
  if (operation?.status !== 'failed') throw new RequestError('unavailable', UNAVAILABLE_MESSAGE);
  throw new RequestError('card_refused', operation.refusalMessage ?? 'Your bank didn’t approve the payment. You weren’t charged.');
}

export async function approveBooking(context: ServerContext, viewer: Viewer, bookingId: string, cardId: string): Promise<void> {
  await requireBookingAccess(context, viewer, bookingId);
  await consumeRateLimit(context, BOOKING_ATTEMPT_LIMIT, viewer.id);
  const payer = await buildPayerColumns(context, viewer, cardId);
  const result = await performAction(context, viewer, {
    bookingId,
    action: 'approve',
    isAlreadyApplied: (booking) => booking.isLive && booking.cardId === cardId,
    async prepareInput(transaction, booking) {
      await getListedTrainer(transaction, booking.trainerId);
      // The facility's owner cannot see this request, and may have closed its time since.
      return {changes: {...payer, ...await claimSpace(transaction, booking, booking.id)}};
    },
  });
  if (result === 'applied') await abandonUnknownHold(context, bookingId);
  await assertHoldAccepted(context, bookingId);
}

/** Reads the result of 3-D Secure when the payer returns from the bank's page, without waiting for the webhook. */
export async function resumeBooking(context: ServerContext, viewer: Viewer, bookingId: string): Promise<void> {
  const {booking} = await requireBookingAccess(context, viewer, bookingId);
  if (booking.bookedById !== viewer.id) throw new RequestError('forbidden', 'Only the person who pays can do this');
  if (booking.status === 'authorizing') await advanceBooking(context, {bookingId});
  await assertHoldAccepted(context, bookingId);
}
