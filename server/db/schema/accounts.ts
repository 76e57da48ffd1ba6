import {type NoticeCategory} from '@repside/contract/events';
import {ROLES} from '@repside/contract/roles';
import {bigint, boolean, date, doublePrecision, integer, pgTable, text, uuid} from 'drizzle-orm/pg-core';
import {timestamptz} from './columns';

export const identities = pgTable('identities', {
  id: uuid().primaryKey().defaultRandom(),
  email: text().notNull(),
  createdAt: timestamptz().notNull(),
});

export const signInCodes = pgTable('sign_in_codes', {
  email: text().primaryKey(),
  codeHash: text().notNull(),
  attemptCount: integer().notNull().default(0),
  expiresAt: timestamptz().notNull(),
});

export const sessions = pgTable('sessions', {
  tokenHash: text().primaryKey(),
  identityId: uuid().notNull(),
  expiresAt: timestamptz().notNull(),
});

/** `authId` and `username` are null for a child managed by a guardian. `lat` and `lng` are always the ZIP's centre. */
export const users = pgTable('users', {
  id: uuid().primaryKey().defaultRandom(),
  authId: uuid(),
  role: text({enum: ROLES}).notNull(),
  name: text().notNull(),
  username: text(),
  birthDate: date().notNull(),
  zip: text().notNull(),
  city: text().notNull(),
  state: text().notNull(),
  lat: doublePrecision().notNull(),
  lng: doublePrecision().notNull(),
  timeZone: text().notNull(),
  avatarImageId: uuid(),
  mutedPushCategories: text().array().$type<NoticeCategory[]>().notNull().default([]),
  mutedEmailCategories: text().array().$type<NoticeCategory[]>().notNull().default([]),
  /** The user is owed an e-mail when their state opens. */
  awaitsLaunch: boolean().notNull().default(false),
  createdAt: timestamptz().notNull(),
  deletedAt: timestamptz(),
  /** Holds `name` between deletion and erasure, for safety and payment enquiries. No reply includes it. */
  formerName: text(),
  erasedAt: timestamptz(),
});
export type UserRow = typeof users.$inferSelect;

export const images = pgTable('images', {
  id: uuid().primaryKey(),
  ownerId: uuid().notNull(),
  createdAt: timestamptz().notNull(),
});

export const guardianships = pgTable('guardianships', {
  guardianId: uuid().notNull(),
  childId: uuid().notNull(),
  /** The guardian has been told that the child, who has no sign-in, turned 18. */
  isOutgrown: boolean().notNull().default(false),
  /** False for a guardian who added the child and has not passed a card check for them. */
  isCardChecked: boolean().notNull().default(false),
  createdAt: timestamptz().notNull(),
});

export const consents = pgTable('consents', {
  id: uuid().primaryKey().defaultRandom(),
  childUserId: uuid().notNull(),
  parentEmail: text().notNull(),
  status: text({enum: ['pending', 'verified', 'revoked']}).notNull(),
  allowsPosting: boolean().notNull().default(false),
  verifiedAt: timestamptz(),
  revokedAt: timestamptz(),
  revokedById: uuid(),
  /** The family has been told that the child turned 13. */
  isOutgrown: boolean().notNull().default(false),
});

export const activities = pgTable('activities', {
  id: bigint({mode: 'number'}).primaryKey().generatedAlwaysAsIdentity(),
  userId: uuid().notNull(),
  category: text().$type<NoticeCategory>().notNull(),
  type: text().notNull(),
  refId: uuid().notNull(),
  title: text().notNull(),
  text: text().notNull(),
  path: text().notNull(),
  createdAt: timestamptz().notNull(),
  readAt: timestamptz(),
});
