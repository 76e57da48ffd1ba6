import {type Sport} from '@repside/contract/sports';
import {sql} from 'drizzle-orm';
import {bigint, boolean, integer, pgTable, text, uuid} from 'drizzle-orm/pg-core';
import {BOOKING_SIDES, type BookingState, DISPUTE_STATUSES, PAYOUT_STATUSES, PROBLEM_STATUSES} from '#server/rules/bookingFacts';
import {type TransitionName} from '#server/rules/bookingTransitions';
import {timestamptz} from './columns';

/** Columns without a comment here are described in rules/bookingFacts.ts. */
export const bookings = pgTable('bookings', {
  id: uuid().primaryKey().defaultRandom(),
  athleteId: uuid().notNull(),
  /** The payer; the athlete until a guardian approves. */
  bookedById: uuid().notNull(),
  trainerId: uuid().notNull(),
  sport: text().$type<Sport>(),
  startAt: timestamptz().notNull(),
  endAt: timestamptz().notNull(),
  minutes: integer().notNull(),
  timeZone: text().notNull(),
  /** The trainer may have removed this place since. */
  locationId: uuid(),
  locationName: text().notNull(),
  locationAddress: text().notNull(),
  /** The family typed `locationAddress`, which makes it their personal data. */
  isOwnAddress: boolean().notNull().default(false),
  facilityId: uuid(),
  spaceId: uuid(),
  note: text().notNull().default(''),
  priceCents: integer().notNull(),
  /** The fee on `priceCents - refundCents`. */
  feeCents: integer().notNull(),
  refundCents: integer().notNull().default(0),
  /** The part of `refundCents` that did not reach the card and has not been repaid. A copy of the ledger's sum. */
  owedRefundCents: integer().notNull().default(0),
  earningsCents: integer().notNull()
    .generatedAlwaysAs(sql`case when status in ('confirmed', 'completed') or refund_cents > 0 then price_cents - refund_cents - fee_cents else 0 end`),
  status: text().$type<BookingState>().notNull(),
  /** True while the booking occupies its time. */
  isLive: boolean().notNull().generatedAlwaysAs(sql`status not in ('abandoned', 'declined', 'expired', 'cancelled', 'completed')`),
  needsApproval: boolean().notNull().default(false),
  cardId: text(),
  cardLabel: text(),
  /** The latest attempt to hold the price. The hold of any other attempt is released. */
  holdOperationId: uuid(),
  /** The bank's 3-D Secure page, while the hold waits for it. */
  authenticationUrl: text(),
  paymentIntentId: text(),
  fullRefundUntil: timestamptz(),
  proposedStartAt: timestamptz(),
  proposedBy: text({enum: BOOKING_SIDES}),
  proposedAt: timestamptz(),
  problemStatus: text({enum: PROBLEM_STATUSES}),
  disputeStatus: text({enum: DISPUTE_STATUSES}),
  payoutStatus: text({enum: PAYOUT_STATUSES}).notNull().default('scheduled'),
  requestedAt: timestamptz(),
  expiresAt: timestamptz().notNull(),
  remindAt: timestamptz(),
  /** When the system next has to act: on a deadline, or to retry a payment operation. */
  dueAt: timestamptz(),
  /** When the trainer confirmed or declined. */
  answeredAt: timestamptz(),
  createdAt: timestamptz().notNull(),
});
export type BookingRow = typeof bookings.$inferSelect;

/** One row per applied transition. */
export const bookingEvents = pgTable('booking_events', {
  id: bigint({mode: 'number'}).primaryKey().generatedAlwaysAsIdentity(),
  bookingId: uuid().notNull(),
  transition: text().$type<TransitionName>().notNull(),
  actorId: uuid(),
  /** What the transition refunded. */
  amountCents: integer().notNull(),
  /** The proposed start if a proposal was open after the transition, otherwise the booking's start. */
  startAt: timestamptz().notNull(),
  reason: text(),
  createdAt: timestamptz().notNull(),
});
export type BookingEventRow = typeof bookingEvents.$inferSelect;
