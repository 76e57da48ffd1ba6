import {type ReviewReportReason} from '@repside/contract/inputs/reviews';
import {integer, pgTable, text, uuid} from 'drizzle-orm/pg-core';
import {timestamptz} from './columns';

export const reviews = pgTable('reviews', {
  id: uuid().primaryKey().defaultRandom(),
  bookingId: uuid().notNull(),
  trainerId: uuid().notNull(),
  athleteId: uuid().notNull(),
  /** The athlete, or whoever booked the session. */
  authorId: uuid().notNull(),
  stars: integer().notNull(),
  text: text().notNull().default(''),
  specialties: text().array().notNull().default([]),
  reply: text(),
  /** Set when an admin deletes the reply. The trainer cannot write another. */
  replyRemovedAt: timestamptz(),
  createdAt: timestamptz().notNull(),
  editedAt: timestamptz(),
  hiddenAt: timestamptz(),
});
export type ReviewRow = typeof reviews.$inferSelect;

export const reviewReports = pgTable('review_reports', {
  reviewId: uuid().notNull(),
  reporterId: uuid().notNull(),
  reason: text().$type<ReviewReportReason>().notNull(),
  createdAt: timestamptz().notNull(),
  decidedAt: timestamptz(),
});
