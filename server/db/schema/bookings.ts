import {sql} from 'drizzle-orm';
import {boolean, integer, pgTable, text, uuid} from 'drizzle-orm/pg-core';
import {type BookingState} from '#server/rules/bookingTransitions';
import {timestamptz} from './columns';

export const bookings = pgTable('bookings', {
  id: uuid().primaryKey().defaultRandom(),
  athleteId: uuid().notNull(),
  /** The payer. */
  bookedById: uuid().notNull(),
  trainerId: uuid().notNull(),
  startAt: timestamptz().notNull(),
  endAt: timestamptz().notNull(),
  minutes: integer().notNull(),
  timeZone: text().notNull(),
  locationName: text().notNull(),
  locationAddress: text().notNull(),
  facilityId: uuid(),
  spaceId: uuid(),
  note: text().notNull().default(''),
  priceCents: integer().notNull(),
  feeCents: integer().notNull(),
  status: text().$type<BookingState>().notNull(),
  /** True while the booking occupies its time. */
  isLive: boolean().notNull().generatedAlwaysAs(sql`status not in ('abandoned', 'declined', 'expired', 'cancelled', 'completed')`),
  cardId: text(),
  paymentIntentId: text(),
  expiresAt: timestamptz().notNull(),
  /** When the trainer confirmed or declined. */
  answeredAt: timestamptz(),
  createdAt: timestamptz().notNull(),
});
export type BookingRow = typeof bookings.$inferSelect;
