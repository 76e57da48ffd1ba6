import {randomUUID} from 'node:crypto';
import {calculateFeeCents, calculatePriceCents} from '@repside/contract/money';
import {addMinutes} from 'date-fns/addMinutes';
import {min as getEarliest} from 'date-fns/min';
import {subHours} from 'date-fns/subHours';
import {addPaymentIntent} from '#dev/standIns/processor/processorActions';
import {type LocalStack} from '#dev/startLocalStack';
import {type BookingRow, bookings} from '#server/db/schema/bookings';
import {calculateExpiry, calculateSessionReminder, getCompletionAt, getPayoutAt} from '#server/rules/bookingDeadlines';
import {findDeadline} from '#server/rules/bookingProcess';
import {scheduleBooking} from '#server/services/BookingService/scheduleBooking';
import {type SampleTrainer} from './createTrainer';
import {insertBookingHistories} from './insertBookingHistories';

type BookingValues = typeof bookings.$inferInsert;

export interface BookingOptions {
  trainer: SampleTrainer;
  athlete: {id: string};
  payer?: {id: string};
  startAt: Date;
  minutes?: number;
  /** With `columns: {status: 'cancelled'}`, this makes a cancellation. */
  refundCents?: number;
  /** How long the trainer took to confirm. */
  replyMinutes?: number;
  columns?: Partial<BookingValues>;
}

function buildBookingValues({clock, processor}: LocalStack, options: BookingOptions): BookingValues {
  const {trainer, athlete, payer = athlete, startAt, minutes = 60, refundCents = 0, replyMinutes = 100} = options;
  const now = clock.now();
  const id = options.columns?.id ?? randomUUID();
  const createdAt = subHours(getEarliest([startAt, now]), 72);
  const priceCents = options.columns?.priceCents ?? calculatePriceCents(trainer.hourlyRateCents, minutes);
  return {
    id,
    trainerId: trainer.id,
    athleteId: athlete.id,
    bookedById: payer.id,
    sport: trainer.sports[0],
    startAt,
    endAt: addMinutes(startAt, minutes),
    minutes,
    timeZone: trainer.timeZone,
    locationId: trainer.location.id,
    locationName: trainer.location.name,
    locationAddress: trainer.location.address,
    priceCents,
    refundCents,
    feeCents: calculateFeeCents(priceCents - refundCents),
    status: getCompletionAt({startAt, minutes}) <= now ? 'completed' : 'confirmed',
    payoutStatus: getPayoutAt({startAt, minutes}) <= now && refundCents < priceCents ? 'transferred' : 'scheduled',
    cardLabel: 'Visa ending 4242',
    paymentIntentId: addPaymentIntent(processor.state, {amount: priceCents, status: 'succeeded', transfer_group: id}).id,
    expiresAt: calculateExpiry(createdAt, startAt),
    remindAt: calculateSessionReminder(startAt, now),
    answeredAt: addMinutes(createdAt, replyMinutes),
    createdAt,
    ...options.columns,
  };
}

/**
 * Writes paid bookings with their timelines, ledger entries and processor records, without going through the API. Each is confirmed,
 * completed or already transferred, as its time implies. One that overlaps a live booking is skipped.
 */
export async function insertPaidBookings(stack: LocalStack, optionsList: BookingOptions[]): Promise<BookingRow[]> {
  if (optionsList.length === 0) return [];
  const {context, processor} = stack;
  const values = optionsList.map((options) => buildBookingValues(stack, options));
  const rows = await context.db.insert(bookings).values(values).onConflictDoNothing().returning();
  for (const {id, paymentIntentId} of values) {
    if (paymentIntentId && !rows.some((row) => row.id === id)) delete processor.state.paymentIntents[paymentIntentId];
  }
  await insertBookingHistories(stack, rows);
  for (const booking of rows.filter((row) => findDeadline(row, context.clock.now()))) await scheduleBooking(context, booking);
  return rows;
}

/** `insertPaidBookings` for one booking. Returns undefined if it overlaps a live booking. */
export const insertPaidBooking = async (stack: LocalStack, options: BookingOptions): Promise<BookingRow | undefined> =>
  (await insertPaidBookings(stack, [options]))[0];
