import {AUDIT_ACTIONS} from '@repside/contract/audit';
import {DOCUMENT_KINDS, DOCUMENT_STATUSES, type ReviewFlag} from '@repside/contract/verification';
import {bigint, date, integer, pgTable, text, uuid} from 'drizzle-orm/pg-core';
import {timestamptz} from './columns';

export const verificationDocuments = pgTable('verification_documents', {
  id: uuid().primaryKey(),
  /** Upload order. */
  sequenceNumber: bigint({mode: 'number'}).notNull().generatedAlwaysAsIdentity(),
  trainerId: uuid().notNull(),
  kind: text({enum: DOCUMENT_KINDS}).notNull(),
  /** 0 once the page images have been deleted. */
  pageCount: integer().notNull(),
  fileHash: text().notNull(),
  /** A hash of the rendered pages, which a change to the file's metadata does not alter. */
  pictureHash: text().notNull(),
  /** `ExtractedFields` as encrypted JSON. */
  extracted: text(),
  flags: text().array().$type<ReviewFlag[]>().notNull().default([]),
  /** The last valid day. */
  expiry: date(),
  /** The end of `expiry` in the trainer's time zone. */
  validUntil: timestamptz(),
  status: text({enum: DOCUMENT_STATUSES}).notNull(),
  reason: text(),
  /** Null for an automatic verdict. */
  decidedById: uuid(),
  decidedAt: timestamptz(),
  remindedAt: timestamptz(),
  /** Set when a later upload takes over. A replaced document no longer affects the trainer's status. */
  replacedAt: timestamptz(),
  createdAt: timestamptz().notNull(),
});
export type DocumentRow = typeof verificationDocuments.$inferSelect;

export const auditEntries = pgTable('audit_entries', {
  id: bigint({mode: 'number'}).primaryKey().generatedAlwaysAsIdentity(),
  /** Null for the automatic check and for an operator's command. */
  actorId: uuid(),
  action: text({enum: AUDIT_ACTIONS}).notNull(),
  subjectUserId: uuid().notNull(),
  refId: uuid().notNull(),
  detail: text().notNull().default(''),
  createdAt: timestamptz().notNull(),
});
