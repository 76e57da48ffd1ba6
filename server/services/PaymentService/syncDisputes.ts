import {eq} from 'drizzle-orm';
import {type BookingRow, bookings} from '#server/db/schema/bookings';
import {cardChecks} from '#server/db/schema/payments';
import {type Dispute} from '#server/ports/CardProcessor';
import {type DisputeStatus} from '#server/rules/bookingFacts';
import {calculateRefundChanges, getRefundableCents} from '#server/rules/bookingRefunds';
import {runTransaction, type ServerContext} from '#server/ServerContext';
import {applyTransition} from '#server/services/BookingService/applyTransition';
import {lockBooking} from '#server/services/BookingService/bookingLocks';
import {enqueueAdvance} from '#server/services/BookingService/scheduleBooking';
import {appendDisputeEntries} from './disputeEntries';
import {appendLedgerEntries, listLedgerEntries, sumAmounts} from './ledger';
import {updateOwedRefund} from './owedRefunds';
import {closeOperation, listOpenOperations, openOperation} from './paymentOperations';
import {recordRefunds} from './recordRefunds';
import {listMissingChargebackEntries} from './refundEntries';
import {settlePayments} from './settlePayments';

function getCombinedStatus(disputes: Dispute[]): DisputeStatus {
  if (disputes.some(({status}) => status === 'open')) return 'open';
  return disputes.some(({status}) => status === 'lost') ? 'lost' : 'won';
}

/** Deducts `chargebackCents` from the open refunds, so that none is paid twice. Returns the amount deducted. */
async function offsetOpenRefunds(transaction: ServerContext, booking: BookingRow, chargebackCents: number): Promise<number> {
  const unpaidRefunds = (await listOpenOperations(transaction, booking.id)).filter(({kind}) => kind === 'refund');
  for (const {id} of unpaidRefunds) await closeOperation(transaction, id, {status: 'failed'});
  const unpaidCents = sumAmounts(unpaidRefunds, 'refund');
  if (unpaidCents > chargebackCents) await openOperation(transaction, booking, 'refund', unpaidCents - chargebackCents);
  return Math.min(unpaidCents, chargebackCents);
}

async function recordDisputes(transaction: ServerContext, bookingId: string, disputes: Dispute[]): Promise<void> {
  const booking = await lockBooking(transaction, bookingId);
  const entries = await listLedgerEntries(transaction, bookingId);
  // The ledger is append-only, so a loss recorded there is final, whatever a stale read or an appeal says.
  const isRecorded = ({id}: Dispute): boolean => entries.some(({processorObjectId}) => processorObjectId === id);
  const currentDisputes = disputes.map((dispute): Dispute => (isRecorded(dispute) ? {...dispute, status: 'lost'} : dispute));
  const disputeStatus = getCombinedStatus(currentDisputes);
  const chargebackEntries = listMissingChargebackEntries(entries, currentDisputes);
  await appendDisputeEntries(transaction, {bookingId}, disputes);
  await appendLedgerEntries(transaction, {bookingId}, chargebackEntries);

  const refundedCents = sumAmounts(chargebackEntries, 'refund');
  if (refundedCents > 0) {
    const offsetCents = await offsetOpenRefunds(transaction, booking, refundedCents);
    const changes = calculateRefundChanges(booking, Math.min(refundedCents - offsetCents, getRefundableCents(booking)));
    await applyTransition(transaction, booking, 'dispute_lost', {changes: {...changes, disputeStatus}, refundedCents});
  } else if (disputeStatus !== booking.disputeStatus) {
    await applyTransition(transaction, booking, `dispute_${disputeStatus}`, {changes: {disputeStatus}});
  }
  if (disputeStatus !== booking.disputeStatus) await enqueueAdvance(transaction, bookingId);
}

async function syncCardCheckDisputes(context: ServerContext, paymentId: string): Promise<void> {
  const [check] = await context.db.select({id: cardChecks.id}).from(cardChecks).where(eq(cardChecks.paymentId, paymentId));
  if (check) await appendDisputeEntries(context, {cardCheckId: check.id}, await context.cards.listDisputes(paymentId));
}

/** Copies the disputes of `paymentId` to its booking and the ledger, and records a lost one as a refund. Safe to repeat. */
export async function syncDisputes(context: ServerContext, {paymentId}: {paymentId: string}): Promise<void> {
  const [match] = await context.db.select({id: bookings.id, status: bookings.status}).from(bookings).where(eq(bookings.paymentIntentId, paymentId));
  if (!match) return syncCardCheckDisputes(context, paymentId);
  if (match.status === 'capturing') await settlePayments(context, match.id);
  const disputes = await context.cards.listDisputes(paymentId);
  if (disputes.length === 0) return;
  const refunds = await context.cards.listRefunds(paymentId);
  await runTransaction(context, async (transaction) => {
    // What a loss counts as depends on the refunds that have been made or have failed.
    await recordRefunds(transaction, match.id, refunds);
    await recordDisputes(transaction, match.id, disputes);
    await updateOwedRefund(transaction, match.id);
  });
}
