import {eq} from 'drizzle-orm';
import {z} from 'zod';
import {getOnlyRow} from '#server/db/queries';
import {type BookingRow, bookings} from '#server/db/schema/bookings';
import {paymentOperations} from '#server/db/schema/payments';
import {findDeadline, type PaymentKind, type TransitionName, TRANSITIONS} from '#server/rules/bookingTransitions';
import {type ServerContext} from '#server/ServerContext';
import {defineJobType, enqueueJob} from '#server/services/JobService/jobQueue';
import {sendBookingNotice} from './bookingNotices';

// Longer than the processor's timeout with its retry, so that the job runs only after the request has ended.
const RECOVERY_DELAY_MS = 30_000;

export const advanceBookingJob = defineJobType('advance_booking', z.object({bookingId: z.string()}));

export async function lockBooking({db}: ServerContext, bookingId: string): Promise<BookingRow> {
  return getOnlyRow(await db.select().from(bookings).where(eq(bookings.id, bookingId)).for('no key update'));
}

/** Records the intent to move money, with a job that carries it out if the current request does not. */
export async function openPaymentOperation(transaction: ServerContext, booking: BookingRow, kind: PaymentKind): Promise<void> {
  const now = transaction.clock.now();
  await transaction.db.insert(paymentOperations).values({bookingId: booking.id, kind, amountCents: booking.priceCents, createdAt: now});
  await enqueueJob(transaction, advanceBookingJob, {bookingId: booking.id}, {runAt: new Date(now.getTime() + RECOVERY_DELAY_MS)});
}

/** Applies the state change, payment intent, deadline and notice of transition `name`. `booking` must be locked by `transaction`. */
export async function applyTransition(transaction: ServerContext, booking: BookingRow, name: TransitionName): Promise<void> {
  const {from, to, actor, payment} = TRANSITIONS[name];
  if (booking.status !== from) throw new Error(`Transition ${name} requires status ${from}, but booking ${booking.id} is ${booking.status}`);
  const answeredAt = booking.answeredAt ?? (actor === 'trainer' ? transaction.clock.now() : null);
  const updated = getOnlyRow(await transaction.db.update(bookings).set({status: to, answeredAt}).where(eq(bookings.id, booking.id)).returning());

  if (payment) await openPaymentOperation(transaction, updated, payment);
  const deadline = findDeadline(updated);
  if (deadline) await enqueueJob(transaction, advanceBookingJob, {bookingId: booking.id}, {runAt: deadline.dueAt});
  await sendBookingNotice(transaction, updated, name);
}
