import {boolean, date, integer, pgTable, text, uuid} from 'drizzle-orm/pg-core';
import {timestamptz} from './columns';

/**
 * A single-use invitation to become a child's guardian or to give consent. `kind` tells who sent it:
 * - `consent`: a child under 13.
 * - `teen`: an athlete of 13 to 17.
 * - `second_guardian`: a guardian, to another adult.
 * - `own_consent`: a guardian, to themselves. It is not e-mailed.
 */
export const guardianLinks = pgTable('guardian_links', {
  id: uuid().primaryKey().defaultRandom(),
  kind: text({enum: ['consent', 'own_consent', 'teen', 'second_guardian']}).notNull(),
  status: text({enum: ['sent', 'answered', 'awaiting_approval', 'accepted', 'declined']}).notNull().default('sent'),
  childId: uuid().notNull(),
  senderId: uuid().notNull(),
  email: text().notNull(),
  attemptCount: integer().notNull().default(0),
  adultName: text(),
  adultBirthDate: date(),
  allowsPosting: boolean().notNull().default(false),
  cardCheckId: text(),
  createdAt: timestamptz().notNull(),
  expiresAt: timestamptz().notNull(),
});
export type GuardianLinkRow = typeof guardianLinks.$inferSelect;
