import {type Sport} from '@repside/contract/sports';
import {doublePrecision, integer, pgTable, text, uuid} from 'drizzle-orm/pg-core';
import {timestamptz} from './columns';

export const trainerProfiles = pgTable('trainer_profiles', {
  userId: uuid().primaryKey(),
  headline: text().notNull().default(''),
  bio: text().notNull().default(''),
  sports: text().array().$type<Sport[]>().notNull().default([]),
  specialties: text().array().notNull().default([]),
  gender: text({enum: ['female', 'male', 'other']}),
  /** 0 until the trainer sets a rate. */
  hourlyRateCents: integer().notNull().default(0),
  travelRadiusMi: integer().notNull().default(15),
  gapMinutes: integer().notNull().default(0),
  ratingAvg: doublePrecision().notNull().default(0),
  ratingCount: integer().notNull().default(0),
  verification: text({enum: ['none', 'pending', 'needs_review', 'approved', 'rejected']}).notNull().default('none'),
  rejectReason: text(),
  /** The instant at which the first of the trainer's approved documents lapses. */
  verifiedUntil: timestamptz(),
  suspendedAt: timestamptz(),
});
export type TrainerProfileRow = typeof trainerProfiles.$inferSelect;
