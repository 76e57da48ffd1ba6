import {type Sport} from '@repside/contract/sports';
import {type Gender, type Level} from '@repside/contract/trainers';
import {VERIFICATION_STATUSES} from '@repside/contract/verification';
import {bigint, doublePrecision, integer, jsonb, pgTable, text, uuid} from 'drizzle-orm/pg-core';
import {timestamptz} from './columns';

/** Omits `place_id` and `weekly_minutes`, which triggers write and only SQL expressions read. */
export const trainerProfiles = pgTable('trainer_profiles', {
  userId: uuid().primaryKey(),
  headline: text().notNull().default(''),
  bio: text().notNull().default(''),
  sports: text().array().$type<Sport[]>().notNull().default([]),
  specialties: text().array().notNull().default([]),
  minAge: integer().notNull().default(8),
  maxAge: integer().notNull().default(18),
  levels: text().array().$type<Level[]>().notNull().default([]),
  experienceYears: integer().notNull().default(0),
  credentials: text().array().notNull().default([]),
  gender: text().$type<Gender>(),
  /** 0 until the trainer first saves the profile. */
  hourlyRateCents: integer().notNull().default(0),
  travelRadiusMi: integer().notNull().default(15),
  gapMinutes: integer().notNull().default(0),
  /** Triggers on `reviews` maintain this column and the next three from the visible reviews. */
  ratingAvg: doublePrecision().notNull().default(0),
  ratingCount: integer().notNull().default(0),
  /** Index 0 counts one-star reviews. */
  starCounts: integer().array().notNull().default([0, 0, 0, 0, 0]),
  specialtyCounts: jsonb().$type<Record<string, number>>().notNull().default({}),
  verification: text({enum: VERIFICATION_STATUSES}).notNull().default('none'),
  rejectReason: text(),
  /** The instant at which the first of the trainer's approved documents lapses. */
  verifiedUntil: timestamptz(),
  suspendedAt: timestamptz(),
});
export type TrainerProfileRow = typeof trainerProfiles.$inferSelect;

/** A trigger on `trainer_profiles` writes these rows. */
export const trainerRankChanges = pgTable('trainer_rank_changes', {
  id: bigint({mode: 'number'}).primaryKey().generatedAlwaysAsIdentity(),
  trainerId: uuid().notNull(),
  oldPlaceId: integer().notNull(),
  oldRatingAvg: doublePrecision().notNull(),
  createdAt: timestamptz().notNull().defaultNow(),
});

export const favourites = pgTable('favourites', {
  userId: uuid().notNull(),
  trainerId: uuid().notNull(),
  createdAt: timestamptz().notNull(),
});
