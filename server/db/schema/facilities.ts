import {LINK_STATUSES} from '@repside/contract/facilities';
import {type Sport} from '@repside/contract/sports';
import {date, integer, jsonb, pgTable, text, uuid} from 'drizzle-orm/pg-core';
import {type OpeningWindow} from '#server/rules/facilitySchedule';
import {timestamptz} from './columns';

export const facilities = pgTable('facilities', {
  id: uuid().primaryKey().defaultRandom(),
  ownerId: uuid().notNull(),
  name: text().notNull(),
  description: text().notNull().default(''),
  street: text().notNull(),
  zip: text().notNull(),
  city: text().notNull(),
  state: text().notNull(),
  timeZone: text().notNull(),
  sports: text().array().$type<Sport[]>().notNull(),
  logoImageId: uuid(),
  createdAt: timestamptz().notNull(),
  deletedAt: timestamptz(),
});
export type FacilityRow = typeof facilities.$inferSelect;

/** One row per version of the weekly opening hours, so that a change leaves past utilisation as it was. */
export const facilityHours = pgTable('facility_hours', {
  facilityId: uuid().notNull(),
  effectiveDate: date().notNull(),
  windows: jsonb().$type<OpeningWindow[]>().notNull(),
});

/** A space counts as capacity from `addedDate` through `removedDate`, both in the facility's time zone. */
export const facilitySpaces = pgTable('facility_spaces', {
  id: uuid().primaryKey().defaultRandom(),
  facilityId: uuid().notNull(),
  position: integer().notNull().generatedAlwaysAsIdentity(),
  name: text().notNull(),
  sports: text().array().$type<Sport[]>().notNull(),
  addedDate: date().notNull(),
  removedDate: date(),
});
export type SpaceRow = typeof facilitySpaces.$inferSelect;

/** Blocked time in one space, or a closure of the whole facility when `spaceId` is null. */
export const facilityBlocks = pgTable('facility_blocks', {
  id: uuid().primaryKey().defaultRandom(),
  facilityId: uuid().notNull(),
  spaceId: uuid(),
  startAt: timestamptz().notNull(),
  endAt: timestamptz().notNull(),
  reason: text().notNull().default(''),
});

/** An invitation by e-mail has `invitedEmail` in place of `trainerId` until it is accepted, so that it reveals no account. */
export const facilityLinks = pgTable('facility_links', {
  id: uuid().primaryKey().defaultRandom(),
  facilityId: uuid().notNull(),
  trainerId: uuid(),
  invitedEmail: text(),
  status: text({enum: LINK_STATUSES}).notNull(),
  createdAt: timestamptz().notNull(),
});
export type FacilityLinkRow = typeof facilityLinks.$inferSelect;
