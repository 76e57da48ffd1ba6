import {pgTable, text} from 'drizzle-orm/pg-core';
import {timestamptz} from './columns';

/** Keyed hashes that identify trainers who were suspended when their account was erased. No column refers to that account. */
export const suspensionFingerprints = pgTable('suspension_fingerprints', {
  fingerprint: text().primaryKey(),
  expiresAt: timestamptz().notNull(),
});
