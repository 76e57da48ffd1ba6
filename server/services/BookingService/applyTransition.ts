import {eq} from 'drizzle-orm';
import {getOnlyRow} from '#server/db/queries';
import {bookingEvents, type BookingRow, bookings} from '#server/db/schema/bookings';
import {calculateEffects} from '#server/rules/bookingProcess';
import {type TransitionName, TRANSITIONS} from '#server/rules/bookingTransitions';
import {type ServerContext} from '#server/ServerContext';
import {openOperation, reverseExcessTransfer} from '#server/services/PaymentService/paymentOperations';
import {sendBookingNotices} from './bookingNotices';
import {scheduleBooking} from './scheduleBooking';

export interface TransitionInput {
  /** The user who triggered the transition. */
  actorId?: string;
  /** Shown to both sides, in the notice and the timeline. */
  reason?: string;
  /** Columns whose values come from the request or the processor, such as the card or the proposed start. */
  changes?: Partial<BookingRow>;
  /** The amount to report for a refund that the processor has already made. */
  refundedCents?: number;
}

/**
 * The only way in which a booking changes: applies the state, payment operations, timeline entry, notices and next deadline
 * of transition `name`. `booking` must be locked by `transaction`. Returns the updated row.
 */
export async function applyTransition(transaction: ServerContext, booking: BookingRow, name: TransitionName, input: TransitionInput = {}): Promise<BookingRow> {
  const {db} = transaction;
  const now = transaction.clock.now();
  const {payment} = TRANSITIONS[name];
  const effects = calculateEffects(booking, name, now);
  const changes: Partial<BookingRow> = {authenticationUrl: null, ...input.changes, ...effects.changes};

  if (payment) {
    const amountCents = payment === 'transfer' ? booking.earningsCents : booking.priceCents;
    const operationId = await openOperation(transaction, {...booking, ...changes}, payment, amountCents);
    if (payment === 'hold') changes.holdOperationId = operationId;
  }
  if (effects.refundCents > 0) await openOperation(transaction, booking, 'refund', effects.refundCents);
  const updated = getOnlyRow(await db.update(bookings).set(changes).where(eq(bookings.id, booking.id)).returning());
  if (updated.payoutStatus === 'transferred') await reverseExcessTransfer(transaction, updated);

  const event = getOnlyRow(await db.insert(bookingEvents).values({
    bookingId: booking.id,
    transition: name,
    actorId: input.actorId,
    amountCents: input.refundedCents ?? effects.refundCents,
    startAt: updated.proposedStartAt ?? updated.startAt,
    reason: input.reason,
    createdAt: now,
  }).returning());
  await sendBookingNotices(transaction, updated, event);
  await scheduleBooking(transaction, updated);
  return updated;
}
