import {bigint, integer, pgTable, text, uuid} from 'drizzle-orm/pg-core';
import {type PaymentKind} from '#server/rules/bookingTransitions';
import {timestamptz} from './columns';

export const cardCustomers = pgTable('card_customers', {
  userId: uuid().primaryKey(),
  customerId: text().notNull(),
});

/** The intent to move money, committed before the processor is called. */
export const paymentOperations = pgTable('payment_operations', {
  id: uuid().primaryKey().defaultRandom(),
  bookingId: uuid().notNull(),
  kind: text().$type<PaymentKind>().notNull(),
  amountCents: integer().notNull(),
  status: text({enum: ['open', 'succeeded', 'failed']}).notNull().default('open'),
  createdAt: timestamptz().notNull(),
});
export type PaymentOperationRow = typeof paymentOperations.$inferSelect;

/** What the processor has done. A trigger makes the table append-only. */
export const ledgerEntries = pgTable('ledger_entries', {
  id: bigint({mode: 'number'}).primaryKey().generatedAlwaysAsIdentity(),
  bookingId: uuid().notNull(),
  kind: text({enum: ['hold', 'capture', 'release', 'refund', 'transfer', 'reversal']}).notNull(),
  amountCents: integer().notNull(),
  processorObjectId: text().notNull(),
  createdAt: timestamptz().notNull(),
});
