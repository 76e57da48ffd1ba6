import {formatMoney} from '@repside/contract/money';
import {subDays} from 'date-fns/subDays';
import {and, eq, gt, sql} from 'drizzle-orm';
import {z} from 'zod';
import {bookings} from '#server/db/schema/bookings';
import {cardChecks, ledgerEntries} from '#server/db/schema/payments';
import {runTransaction, type ServerContext} from '#server/ServerContext';
import {resolveCardCheck} from '#server/services/CardCheckService/cardChecks';
import {defineJobType, enqueueJobs} from '#server/services/JobService/jobQueue';
import {alertOperator} from './alertOperator';
import {appendLedgerEntries} from './ledger';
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

/** Records the refunds of `paymentId` that have failed, or that an operator made on the processor's dashboard. Safe to repeat. */
export async function syncRefunds(context: ServerContext, {paymentId}: {paymentId: string}): Promise<void> {
  const [booking] = await context.db.select({id: bookings.id}).from(bookings).where(eq(bookings.paymentIntentId, paymentId));
  if (booking) return syncBookingRefunds(context, booking.id, paymentId);
  const [check] = await context.db.select({id: cardChecks.id}).from(cardChecks).where(eq(cardChecks.paymentId, paymentId));
  if (check) return syncCardCheckRefunds(context, check.id, paymentId);
  // An abandoned hold that an operator captured is refunded too, but is no booking's payment.
  const refunds = await context.cards.listRefunds(paymentId);
  if (refunds[0]?.hasFailed) await alertOperator(context, 'A refund failed', paymentId);
}

/** Covers a failure whose webhook was lost. */
export async function enqueueRecentRefundSyncs(context: ServerContext): Promise<void> {
  const payments = await context.db.selectDistinct({paymentId: sql<string>`coalesce(${bookings.paymentIntentId}, ${cardChecks.paymentId})`}).from(ledgerEntries)
    .leftJoin(bookings, eq(bookings.id, ledgerEntries.bookingId))
    .leftJoin(cardChecks, eq(cardChecks.id, ledgerEntries.cardCheckId))
    .where(({paymentId}) => and(
      sql`${ledgerEntries.kind} in ('refund', 'repayment')`,
      gt(ledgerEntries.createdAt, subDays(context.clock.now(), REFUND_SWEEP_DAYS)),
      sql`${paymentId} is not null`,
    ));
  await enqueueJobs(context, syncRefundsJob, payments);
}
