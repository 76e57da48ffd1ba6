import {formatMoney} from '@repside/contract/money';
import {subDays} from 'date-fns/subDays';
import {and, eq, gt, sql} from 'drizzle-orm';
import {z} from 'zod';
import {bookings} from '#server/db/schema/bookings';
import {cardChecks, ledgerEntries, paymentOperations} from '#server/db/schema/payments';
import {runTransaction, type ServerContext} from '#server/ServerContext';
import {lockBooking} from '#server/services/BookingService/bookingLocks';
import {resolveCardCheck} from '#server/services/CardCheckService/cardChecks';
import {findCustomerId} from '#server/services/CardService/savedCards';
import {defineJobType, enqueueJobs} from '#server/services/JobService/jobQueue';
import {alertOperator} from './alertOperator';
import {appendLedgerEntries, listLedgerEntries} from './ledger';
import {updateOwedRefund} from './owedRefunds';
import {recordRefunds} from './recordRefunds';
import {listMissingRefundEntries, sumOwedCents} from './refundEntries';
import {settlePayments} from './settlePayments';
import {syncDisputes} from './syncDisputes';

export const syncRefundsJob = defineJobType('sync_refunds', z.object({paymentId: z.string()}));

const REFUND_SWEEP_DAYS = 35;

async function syncBookingRefunds(context: ServerContext, bookingId: string, paymentId: string): Promise<void> {
  await settlePayments(context, bookingId);
  const refunds = await context.cards.listRefunds(paymentId);
  // A lost dispute may already have returned the money. `syncDisputes` nets it against the failure in one transaction.
  if (refunds.some(({hasFailed}) => hasFailed)) await syncDisputes(context, {paymentId});
  await runTransaction(context, async (transaction) => {
    await recordRefunds(transaction, bookingId, refunds);
    await updateOwedRefund(transaction, bookingId);
  });
}

/** A card check stores no address, so only support is told of a failure. */
async function syncCardCheckRefunds(context: ServerContext, cardCheckId: string, paymentId: string): Promise<void> {
  await resolveCardCheck(context, cardCheckId);
  const refunds = await context.cards.listRefunds(paymentId);
  await runTransaction(context, async (transaction) => {
    const {db} = transaction;
    const [check] = await db.select().from(cardChecks).where(eq(cardChecks.id, cardCheckId)).for('no key update');
    if (check?.status !== 'refunded') return;
    const newEntries = listMissingRefundEntries(await db.select().from(ledgerEntries).where(eq(ledgerEntries.cardCheckId, cardCheckId)), refunds);
    await appendLedgerEntries(transaction, {cardCheckId}, newEntries);
    const failedCents = sumOwedCents(newEntries);
    if (failedCents > 0) await alertOperator(transaction, `A card check’s refund of ${formatMoney(failedCents)} failed`, paymentId);
  });
}

/** An abandoned hold that an operator captured is refunded too. It is in the booking's ledger, but is no part of its `refundCents`. */
async function syncAbandonedHoldRefunds(context: ServerContext, bookingId: string, paymentId: string): Promise<void> {
  await settlePayments(context, bookingId);
  const refunds = await context.cards.listRefunds(paymentId);
  await runTransaction(context, async (transaction) => {
    await lockBooking(transaction, bookingId);
    await appendLedgerEntries(transaction, {bookingId}, listMissingRefundEntries(await listLedgerEntries(transaction, bookingId), refunds));
    await updateOwedRefund(transaction, bookingId);
  });
}

/** The hold that created `paymentId`. Undefined if another user has since become its booking's payer, who must not be owed its refund. */
async function findPayerHold(context: ServerContext, paymentId: string): Promise<{bookingId: string} | undefined> {
  const [hold] = await context.db.select({bookingId: bookings.id, payerId: bookings.bookedById, customerId: paymentOperations.targetId}).from(paymentOperations)
    .innerJoin(bookings, eq(bookings.id, paymentOperations.bookingId))
    .where(and(eq(paymentOperations.kind, 'hold'), eq(paymentOperations.processorObjectId, paymentId)));
  return hold && hold.customerId === await findCustomerId(context, hold.payerId) ? hold : undefined;
}

/** The function that syncs the refunds of `paymentId`, or undefined if no booking or card check can record them. */
async function findRefundSync(context: ServerContext, paymentId: string): Promise<(() => Promise<void>) | undefined> {
  const [booking] = await context.db.select({id: bookings.id}).from(bookings).where(eq(bookings.paymentIntentId, paymentId));
  if (booking) return () => syncBookingRefunds(context, booking.id, paymentId);
  const [check] = await context.db.select({id: cardChecks.id}).from(cardChecks).where(eq(cardChecks.paymentId, paymentId));
  if (check) return () => syncCardCheckRefunds(context, check.id, paymentId);
  const hold = await findPayerHold(context, paymentId);
  return hold && (() => syncAbandonedHoldRefunds(context, hold.bookingId, paymentId));
}

/** Records the refunds of `paymentId` that have failed, or that an operator made on the processor's dashboard. Safe to repeat. */
export async function syncRefunds(context: ServerContext, {paymentId}: {paymentId: string}): Promise<void> {
  const runSync = await findRefundSync(context, paymentId);
  await runSync?.();
}

/** Like `syncRefunds`, but alerts support to a failure that cannot be recorded. */
export async function handleFailedRefund(context: ServerContext, paymentId: string): Promise<void> {
  const runSync = await findRefundSync(context, paymentId);
  if (runSync) await runSync();
  else await alertOperator(context, 'A refund failed', paymentId);
}

/** Covers a failure whose webhook was lost. */
export async function enqueueRecentRefundSyncs(context: ServerContext): Promise<void> {
  const paymentIdColumn = sql<string>`coalesce(${paymentOperations.targetId}, ${bookings.paymentIntentId}, ${cardChecks.paymentId})`;
  const payments = await context.db.selectDistinct({paymentId: paymentIdColumn}).from(ledgerEntries)
    .leftJoin(paymentOperations, and(
      eq(paymentOperations.bookingId, ledgerEntries.bookingId),
      eq(paymentOperations.processorObjectId, ledgerEntries.processorObjectId),
    ))
    .leftJoin(bookings, eq(bookings.id, ledgerEntries.bookingId))
    .leftJoin(cardChecks, eq(cardChecks.id, ledgerEntries.cardCheckId))
    .where(({paymentId}) => and(
      sql`${ledgerEntries.kind} in ('refund', 'repayment')`,
      gt(ledgerEntries.createdAt, subDays(context.clock.now(), REFUND_SWEEP_DAYS)),
      sql`${paymentId} is not null`,
    ));
  await enqueueJobs(context, syncRefundsJob, payments);
}
