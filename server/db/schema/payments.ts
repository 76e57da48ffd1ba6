import {bigint, boolean, integer, jsonb, pgTable, text, uuid} from 'drizzle-orm/pg-core';
import {BANK_PAYOUT_STATUSES, type SavedCard} from '#server/ports/CardProcessor';
import {PAYMENT_KINDS} from '#server/rules/bookingFacts';
import {timestamptz} from './columns';

export const cardCustomers = pgTable('card_customers', {
  userId: uuid().primaryKey(),
  customerId: text().notNull(),
  cachedCards: jsonb().$type<SavedCard[]>(),
  /** Until this instant the cards may be changing at the processor, and are not cached. */
  cacheDisabledUntil: timestamptz().notNull().default(new Date(0)),
});

/** The intent to move money, committed before the processor is called. */
export const paymentOperations = pgTable('payment_operations', {
  id: uuid().primaryKey().defaultRandom(),
  sequence: bigint({mode: 'number'}).notNull().generatedAlwaysAsIdentity(),
  bookingId: uuid().notNull(),
  kind: text({enum: PAYMENT_KINDS}).notNull(),
  amountCents: integer().notNull(),
  /** The processor's object to act on: the customer for a hold, the transfer for a reversal, otherwise the payment. */
  targetId: text().notNull(),
  /** The processor's object that resulted. */
  processorObjectId: text(),
  status: text({enum: ['open', 'succeeded', 'failed']}).notNull().default('open'),
  attemptCount: integer().notNull().default(0),
  /** Part of the idempotency key. Incremented when the processor replays an error for the current key. */
  keyVersion: integer().notNull().default(0),
  refusalMessage: text(),
  createdAt: timestamptz().notNull(),
});
export type PaymentOperationRow = typeof paymentOperations.$inferSelect;

const DISPUTE_ENTRY_KINDS = ['dispute_withdrawal', 'dispute_reinstatement', 'dispute_offset', 'dispute_fee', 'dispute_fee_refund'] as const;

const OWED_REFUND_ENTRY_KINDS = ['refund_failure', 'repayment', 'manual_repayment'] as const;

/** The money that has moved, for a booking or a card check. A trigger makes the table append-only. */
export const ledgerEntries = pgTable('ledger_entries', {
  id: bigint({mode: 'number'}).primaryKey().generatedAlwaysAsIdentity(),
  bookingId: uuid(),
  cardCheckId: uuid(),
  kind: text({enum: [...PAYMENT_KINDS, ...DISPUTE_ENTRY_KINDS, ...OWED_REFUND_ENTRY_KINDS]}).notNull(),
  amountCents: integer().notNull(),
  processorObjectId: text().notNull(),
  createdAt: timestamptz().notNull(),
});
export type LedgerEntryRow = typeof ledgerEntries.$inferSelect;

export const cardChecks = pgTable('card_checks', {
  id: uuid().primaryKey(),
  sessionId: text().notNull(),
  status: text({enum: ['open', 'paid', 'refunded', 'failed']}).notNull().default('open'),
  paymentId: text(),
  /** As in `paymentOperations`, for the refund. */
  keyVersion: integer().notNull().default(0),
  /** Enqueued when the check is paid. */
  passedJob: jsonb().$type<{name: string; payload: unknown}>(),
  createdAt: timestamptz().notNull(),
});
export type CardCheckRow = typeof cardChecks.$inferSelect;

/** A copy of the trainer's account at the processor. */
export const payoutAccounts = pgTable('payout_accounts', {
  trainerId: uuid().primaryKey(),
  accountId: text().notNull(),
  isReady: boolean().notNull().default(false),
  availableCents: integer().notNull().default(0),
  /** Syncs are numbered as they start, so that a slow one cannot overwrite a later one. */
  startedSyncCount: integer().notNull().default(0),
  appliedSyncNumber: integer().notNull().default(0),
});
export type PayoutAccountRow = typeof payoutAccounts.$inferSelect;

/** A copy of the processor's payouts to the trainer's bank. */
export const payouts = pgTable('payouts', {
  id: text().primaryKey(),
  trainerId: uuid().notNull(),
  amountCents: integer().notNull(),
  status: text({enum: BANK_PAYOUT_STATUSES}).notNull(),
  arrivalAt: timestamptz().notNull(),
});
