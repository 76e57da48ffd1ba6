import {formatMoney} from '@repside/contract/money';
import {subDays} from 'date-fns/subDays';
import {and, eq, gt, sql} from 'drizzle-orm';
import {z} from 'zod';
import {type BookingRow, bookings} from '#server/db/schema/bookings';
import {cardChecks, ledgerEntries} from '#server/db/schema/payments';
import {type Refund} from '#server/ports/CardProcessor';
import {calculateRefundChanges, getRefundableCents} from '#server/rules/bookingRefunds';
import {runTransaction, type ServerContext} from '#server/ServerContext';
import {applyTransition} from '#server/services/BookingService/applyTransition';
import {lockBooking} from '#server/services/BookingService/bookingLocks';
import {resolveCardCheck} from '#server/services/CardCheckService/cardChecks';
import {defineJobType, enqueueJobs} from '#server/services/JobService/jobQueue';
import {alertOperator} from './alertOperator';
import {enqueueDisputeSync} from './disputeQueue';
import {appendLedgerEntries, listLedgerEntries, sumAmounts} from './ledger';
import {updateOwedRefund} from './owedRefunds';
import {closeOperation, listOpenOperations, openOperation} from './paymentOperations';
import {recordOutcome} from './recordOutcome';
import {listMissingRefundEntries, sumOwedCents, sumUnrefundedCents} from './refundEntries';
import {settlePayments} from './settlePayments';

export const syncRefundsJob = defineJobType('sync_refunds', z.object({paymentId: z.string()}));

const REFUND_SWEEP_DAYS = 35;

/** Closes the open operations whose refunds the processor has made, but whose replies were lost. */
async function recordOperationRefunds(transaction: ServerContext, bookingId: string, refunds: Refund[]): Promise<void> {
  for (const operation of await listOpenOperations(transaction, bookingId)) {
    const refund = refunds.find(({operationId}) => operationId === operation.id);
    if (refund) await recordOutcome(transaction, operation, {status: 'succeeded', objectId: refund.id, amountCents: refund.amountCents});
  }
}

/** Replaces each open refund that no longer fits into the payment with one for what is left. */
async function shrinkOpenRefunds(transaction: ServerContext, booking: BookingRow): Promise<void> {
  const remainingCents = sumUnrefundedCents(await listLedgerEntries(transaction, booking.id));
  for (const {id, kind, amountCents} of await listOpenOperations(transaction, booking.id)) {
    if (kind !== 'refund' || amountCents <= remainingCents) continue;
    await closeOperation(transaction, id, {status: 'failed'});
    if (remainingCents > 0) await openOperation(transaction, booking, 'refund', remainingCents);
  }
}

/** Locks the booking and records `refunds` in the ledger. The caller then calls `updateOwedRefund`. */
export async function recordRefunds(transaction: ServerContext, bookingId: string, refunds: Refund[]): Promise<void> {
  const booking = await lockBooking(transaction, bookingId);
  await recordOperationRefunds(transaction, bookingId, refunds);
  const newEntries = listMissingRefundEntries(await listLedgerEntries(transaction, bookingId), refunds);
  await appendLedgerEntries(transaction, {bookingId}, newEntries);
  const refundedCents = sumAmounts(newEntries, 'refund');
  if (refundedCents === 0) return;
  await shrinkOpenRefunds(transaction, booking);
  const changes = calculateRefundChanges(booking, Math.min(refundedCents, getRefundableCents(booking)));
  await applyTransition(transaction, booking, 'external_refund', {changes, refundedCents});
}

async function syncBookingRefunds(context: ServerContext, bookingId: string, paymentId: string): Promise<void> {
  await settlePayments(context, bookingId);
  const refunds = await context.cards.listRefunds(paymentId);
  await runTransaction(context, async (transaction) => {
    await recordRefunds(transaction, bookingId, refunds);
    const {owedRefundCents} = await updateOwedRefund(transaction, bookingId);
    // A dispute makes a pending refund fail, and a lost one may already have returned the money.
    if (owedRefundCents > 0) await enqueueDisputeSync(transaction, paymentId);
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
