import {calculateFeeCents, calculatePriceCents} from '@repside/contract/money';
import {addMinutes} from 'date-fns/addMinutes';
import {min as getEarliest} from 'date-fns/min';
import {subHours} from 'date-fns/subHours';
import {generateId} from '#dev/standIns/processor/ProcessorState';
import {type LocalStack} from '#dev/startLocalStack';
import {type BookingRow, bookings} from '#server/db/schema/bookings';
import {ledgerEntries} from '#server/db/schema/payments';
import {calculateExpiry, findDeadline} from '#server/rules/bookingTransitions';
import {advanceBookingJob} from '#server/services/BookingService/applyTransition';
import {ensureCustomerId} from '#server/services/CardService/savedCards';
import {enqueueJob} from '#server/services/JobService/jobQueue';
import {type SampleTrainer} from './createTrainer';

export interface BookingOptions {
  trainer: SampleTrainer;
  athlete: {id: string};
  payer?: {id: string};
  startAt: Date;
  minutes?: number;
  columns?: Partial<typeof bookings.$inferInsert>;
}

/**
 * Writes a paid booking, with its ledger entries and processor record, without going through the API: completed if it is over,
 * otherwise confirmed. Returns undefined if it overlaps a live booking.
 */
export async function insertPaidBooking({context, processor}: LocalStack, options: BookingOptions): Promise<BookingRow | undefined> {
  const {trainer, athlete, payer = athlete, startAt, minutes = 60} = options;
  const now = context.clock.now();
  const endAt = addMinutes(startAt, minutes);
  const createdAt = subHours(getEarliest([startAt, now]), 72);
  const answeredAt = addMinutes(createdAt, 100);
  const priceCents = calculatePriceCents(trainer.hourlyRateCents, minutes);
  const paymentIntentId = generateId('pi');
  const [booking] = await context.db.insert(bookings).values({
    trainerId: trainer.id,
    athleteId: athlete.id,
    bookedById: payer.id,
    startAt,
    endAt,
    minutes,
    timeZone: trainer.timeZone,
    locationName: trainer.location.name,
    locationAddress: trainer.location.address,
    priceCents,
    feeCents: calculateFeeCents(priceCents),
    status: endAt <= subHours(now, 1) ? 'completed' : 'confirmed',
    paymentIntentId,
    expiresAt: calculateExpiry(createdAt, startAt),
    answeredAt,
    createdAt,
    ...options.columns,
  }).onConflictDoNothing().returning();
  if (!booking) return undefined;

  const entry = {bookingId: booking.id, amountCents: priceCents, processorObjectId: paymentIntentId};
  await context.db.insert(ledgerEntries).values([{...entry, kind: 'hold', createdAt}, {...entry, kind: 'capture', createdAt: answeredAt}]);
  processor.state.paymentIntents[paymentIntentId] = {
    id: paymentIntentId,
    customer: await ensureCustomerId(context, payer.id),
    payment_method: generateId('pm'),
    amount: priceCents,
    amount_received: priceCents,
    status: 'succeeded',
    last_payment_error: null,
  };
  const deadline = findDeadline(booking);
  if (deadline) await enqueueJob(context, advanceBookingJob, {bookingId: booking.id}, {runAt: deadline.dueAt});
  return booking;
}
