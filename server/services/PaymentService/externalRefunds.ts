import {eq} from 'drizzle-orm';
import {sumBy} from 'es-toolkit';
import {type BookingRow, bookings} from '#server/db/schema/bookings';
import {type Refund} from '#server/ports/CardProcessor';
import {calculateRefundChanges, getRefundableCents} from '#server/rules/bookingRefunds';
import {runTransaction, type ServerContext} from '#server/ServerContext';
import {applyTransition} from '#server/services/BookingService/applyTransition';
import {lockBooking} from '#server/services/BookingService/bookingLocks';
import {appendLedgerEntry, type LedgerEntry, listLedgerEntries, sumAmounts} from './ledger';
import {closeOperation, listOpenOperations, openOperation} from './paymentOperations';
import {settlePayments} from './settlePayments';

export const sumRefundedCents = (refunds: Refund[]): number => sumBy(refunds, ({amountCents, hasFailed}) => (hasFailed ? 0 : amountCents));

/** Replaces each open refund that no longer fits into the payment, and so can never succeed, with one for what is left. */
async function shrinkOpenRefunds(transaction: ServerContext, booking: BookingRow, refunds: Refund[]): Promise<void> {
  const remainingCents = booking.priceCents - sumRefundedCents(refunds);
  for (const {id, kind, amountCents} of await listOpenOperations(transaction, booking.id)) {
    if (kind !== 'refund' || amountCents <= remainingCents || refunds.some(({operationId}) => operationId === id)) continue;
    await closeOperation(transaction, id, {status: 'failed'});
    if (remainingCents > 0) await openOperation(transaction, booking, 'refund', remainingCents);
  }
}

/** The dashboard refunds that `entries` lacks. A failed refund stays in the ledger, so the amount that replaces it is deducted from them. */
export function listUnrecordedRefunds(refunds: Refund[], entries: LedgerEntry[]): Refund[] {
  const isRecorded = (refund: Refund): boolean => entries.some(({processorObjectId}) => processorObjectId === refund.id);
  const listedEntries = entries.filter(({processorObjectId}) => refunds.some(({id}) => id === processorObjectId));
  let unreplacedCents = sumAmounts(listedEntries, 'refund') - sumRefundedCents(refunds.filter(isRecorded));

  const unrecordedRefunds: Refund[] = [];
  for (const refund of refunds.toReversed()) {
    if (refund.operationId || refund.hasFailed || isRecorded(refund)) continue;
    const replacementCents = Math.min(refund.amountCents, unreplacedCents);
    unreplacedCents -= replacementCents;
    if (replacementCents < refund.amountCents) unrecordedRefunds.push({...refund, amountCents: refund.amountCents - replacementCents});
  }
  return unrecordedRefunds;
}

/** Records the refunds of `paymentId` that an operator made on the processor's dashboard. */
export async function syncExternalRefunds(context: ServerContext, paymentId: string): Promise<void> {
  const [match] = await context.db.select({id: bookings.id}).from(bookings).where(eq(bookings.paymentIntentId, paymentId));
  if (!match) return;
  await settlePayments(context, match.id);
  const refunds = await context.cards.listRefunds(paymentId);

  await runTransaction(context, async (transaction) => {
    const booking = await lockBooking(transaction, match.id);
    await shrinkOpenRefunds(transaction, booking, refunds);
    const newRefunds = listUnrecordedRefunds(refunds, await listLedgerEntries(transaction, booking.id));
    if (newRefunds.length === 0) return;
    for (const {id, amountCents} of newRefunds) await appendLedgerEntry(transaction, {bookingId: booking.id, kind: 'refund', amountCents, processorObjectId: id});
    const refundedCents = sumRefundedCents(newRefunds);
    const changes = calculateRefundChanges(booking, Math.min(refundedCents, getRefundableCents(booking)));
    await applyTransition(transaction, booking, 'external_refund', {changes, refundedCents});
  });
}
