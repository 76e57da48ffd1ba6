import {eq} from 'drizzle-orm';
import {sumBy} from 'es-toolkit';
import {type BookingRow, bookings} from '#server/db/schema/bookings';
import {type Movement} from '#server/ports/CardProcessor';
import {calculateRefundChanges, getRefundableCents} from '#server/rules/bookingRefunds';
import {runTransaction, type ServerContext} from '#server/ServerContext';
import {applyTransition} from '#server/services/BookingService/applyTransition';
import {lockBooking} from '#server/services/BookingService/bookingLocks';
import {appendLedgerEntry, listLedgerEntries} from './ledger';
import {closeOperation, listOpenOperations, openOperation} from './paymentOperations';
import {settlePayments} from './settlePayments';

/** Replaces each open refund that no longer fits into the payment, and so can never succeed, with one for what is left. */
async function shrinkOpenRefunds(transaction: ServerContext, booking: BookingRow, refunds: Movement[]): Promise<void> {
  const remainingCents = booking.priceCents - sumBy(refunds, ({amountCents}) => amountCents);
  for (const {id, kind, amountCents} of await listOpenOperations(transaction, booking.id)) {
    if (kind !== 'refund' || amountCents <= remainingCents || refunds.some(({operationId}) => operationId === id)) continue;
    await closeOperation(transaction, id, {status: 'failed'});
    if (remainingCents > 0) await openOperation(transaction, booking, 'refund', remainingCents);
  }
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
    const recordedIds = (await listLedgerEntries(transaction, booking.id)).map(({processorObjectId}) => processorObjectId);
    const newRefunds = refunds.filter(({id, operationId}) => !operationId && !recordedIds.includes(id));
    if (newRefunds.length === 0) return;
    for (const {id, amountCents} of newRefunds) await appendLedgerEntry(transaction, {bookingId: booking.id, kind: 'refund', amountCents, processorObjectId: id});
    const refundedCents = sumBy(newRefunds, ({amountCents}) => amountCents);
    const changes = calculateRefundChanges(booking, Math.min(refundedCents, getRefundableCents(booking)));
    await applyTransition(transaction, booking, 'external_refund', {changes, refundedCents});
  });
}
