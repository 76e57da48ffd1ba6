import {min as getEarliest} from 'date-fns/min';
import {eq} from 'drizzle-orm';
import {compact} from 'es-toolkit';
import {z} from 'zod';
import {type BookingRow, bookings} from '#server/db/schema/bookings';
import {calculateRetryAt} from '#server/rules/bookingDeadlines';
import {findDeadline} from '#server/rules/bookingProcess';
import {type ServerContext} from '#server/ServerContext';
import {defineJobType, enqueueJob} from '#server/services/JobService/jobQueue';
import {listOpenOperations} from '#server/services/PaymentService/paymentOperations';

export const advanceBookingJob = defineJobType('advance_booking', z.object({bookingId: z.string()}));

/** A booking has one waiting job, which this replaces. */
export const enqueueAdvance = (context: ServerContext, bookingId: string, runAt?: Date): Promise<void> =>
  enqueueJob(context, advanceBookingJob, {bookingId}, {runAt, key: `${advanceBookingJob.name}:${bookingId}`});

/** Sets `dueAt` and the booking's job to its next deadline or payment retry. `booking` must be locked and current. */
export async function scheduleBooking(transaction: ServerContext, booking: BookingRow): Promise<void> {
  const now = transaction.clock.now();
  // A refund is not retried until the dispute is decided.
  const operations = (await listOpenOperations(transaction, booking.id)).filter(({kind}) => kind !== 'refund' || booking.disputeStatus !== 'open');
  const candidates = compact([findDeadline(booking, now)?.dueAt, ...operations.map(({attemptCount}) => calculateRetryAt(attemptCount, now))]);
  const dueAt = candidates.length > 0 ? getEarliest(candidates) : null;
  await transaction.db.update(bookings).set({dueAt}).where(eq(bookings.id, booking.id));
  if (dueAt) await enqueueAdvance(transaction, booking.id, dueAt);
}
