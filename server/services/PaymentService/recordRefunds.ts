import {type BookingRow} from '#server/db/schema/bookings';
import {type Refund} from '#server/ports/CardProcessor';
import {calculateRefundChanges, getRefundableCents} from '#server/rules/bookingRefunds';
import {type ServerContext} from '#server/ServerContext';
import {applyTransition} from '#server/services/BookingService/applyTransition';
import {lockBooking} from '#server/services/BookingService/bookingLocks';
import {appendLedgerEntries, listLedgerEntries, sumAmounts} from './ledger';
import {closeOperation, listOpenOperations, openOperation} from './paymentOperations';
import {recordOutcome} from './recordOutcome';
import {listMissingRefundEntries, sumUnrefundedCents} from './refundEntries';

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
