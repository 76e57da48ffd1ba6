import {boolean, date, integer, pgTable, text, uuid} from 'drizzle-orm/pg-core';

export const availabilityWindows = pgTable('availability_windows', {
  id: uuid().primaryKey().defaultRandom(),
  trainerId: uuid().notNull(),
  weekday: integer().notNull(),
  startMinute: integer().notNull(),
  endMinute: integer().notNull(),
});

export const availabilityExceptions = pgTable('availability_exceptions', {
  id: uuid().primaryKey().defaultRandom(),
  trainerId: uuid().notNull(),
  startDate: date().notNull(),
  endDate: date().notNull(),
  startMinute: integer().notNull(),
  endMinute: integer().notNull(),
  isBlocked: boolean().notNull(),
});

export const trainingLocations = pgTable('training_locations', {
  id: uuid().primaryKey().defaultRandom(),
  trainerId: uuid().notNull(),
  name: text().notNull(),
  address: text().notNull(),
  /** Set when the row stands for a facility that the trainer is linked to. */
  facilityId: uuid(),
});
export type TrainingLocationRow = typeof trainingLocations.$inferSelect;
