import {MINUTE_MS} from '@repside/contract/time';
import {lt} from 'drizzle-orm';
import {type BookingRow, bookings} from '#server/db/schema/bookings';
import {findDeadline} from '#server/rules/bookingProcess';
import {runTransaction, type ServerContext} from '#server/ServerContext';
import {settlePayments} from '#server/services/PaymentService/settlePayments';
import {canReceiveTransfers} from '#server/services/PayoutService/payoutAccounts';
import {applyTransition} from './applyTransition';
import {lockBooking} from './bookingLocks';
import {enqueueAdvance, scheduleBooking} from './scheduleBooking';

const MAX_SWEEP_COUNT = 5000;

/** Locks the booking and applies every deadline that has passed, whether or not its job has run. */
export async function lockCurrentBooking(transaction: ServerContext, bookingId: string): Promise<BookingRow> {
  let booking = await lockBooking(transaction, bookingId);
  while (true) {
    const now = transaction.clock.now();
    const deadline = findDeadline(booking, now);
    if (!deadline || deadline.dueAt > now) return booking;
    const mustWait = deadline.name === 'transfer' && !await canReceiveTransfers(transaction, booking.trainerId);
    booking = await applyTransition(transaction, booking, mustWait ? 'await_payout_account' : deadline.name);
  }
}

/** The booking's job. It schedules its own next run before calling the processor, so that a crash during the call loses nothing. */
export async function advanceBooking(context: ServerContext, {bookingId}: {bookingId: string}): Promise<void> {
  await runTransaction(context, async (transaction) => scheduleBooking(transaction, await lockCurrentBooking(transaction, bookingId)));
  await settlePayments(context, bookingId);
}

/** Gives a new job to every overdue booking, so that none waits for a killed worker's job to be unlocked. */
export async function sweepOverdueBookings(context: ServerContext): Promise<void> {
  const overdueBookings = await context.db.select({id: bookings.id}).from(bookings)
    .where(lt(bookings.dueAt, new Date(context.clock.now().getTime() - MINUTE_MS)))
    .orderBy(bookings.dueAt)
    .limit(MAX_SWEEP_COUNT);
  for (const {id} of overdueBookings) await enqueueAdvance(context, id);
}
