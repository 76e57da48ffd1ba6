import {eq} from 'drizzle-orm';
import {type BookingRow, bookings} from '#server/db/schema/bookings';
import {cardChecks} from '#server/db/schema/payments';
import {type Dispute, type Refund} from '#server/ports/CardProcessor';
import {type DisputeStatus} from '#server/rules/bookingFacts';
import {calculateRefundChanges, getRefundableCents} from '#server/rules/bookingRefunds';
import {runTransaction, type ServerContext} from '#server/ServerContext';
import {applyTransition} from '#server/services/BookingService/applyTransition';
import {lockBooking} from '#server/services/BookingService/bookingLocks';
import {enqueueAdvance} from '#server/services/BookingService/scheduleBooking';
import {appendDisputeEntries} from './disputeEntries';
import {listUnrecordedRefunds, sumRefundedCents} from './externalRefunds';
import {appendLedgerEntry, listLedgerEntries, sumAmounts} from './ledger';
import {closeOperation, listOpenOperations, openOperation} from './paymentOperations';
import {settlePayments} from './settlePayments';

function getCombinedStatus(disputes: Dispute[]): DisputeStatus {
  if (disputes.some(({status}) => status === 'open')) return 'open';
  return disputes.some(({status}) => status === 'lost') ? 'lost' : 'won';
}

/** The lost disputes as refunds, newest first. A bank can also charge back money that was refunded, so they are capped at `unrefundedCents`. */
function listChargebacks(disputes: Dispute[], unrefundedCents: number): Refund[] {
  const chargebacks: Refund[] = [];
  for (const {id, status, amountCents} of disputes.toReversed()) {
    if (status === 'lost') chargebacks.unshift({id, amountCents: Math.min(amountCents, unrefundedCents - sumRefundedCents(chargebacks)), hasFailed: false});
  }
  return chargebacks;
}

/** Deducts `chargebackCents` from the open refunds that the processor has not made, so that none is paid twice. Returns the amount deducted. */
async function offsetOpenRefunds(transaction: ServerContext, booking: BookingRow, refunds: Refund[], chargebackCents: number): Promise<number> {
  const unpaidRefunds = (await listOpenOperations(transaction, booking.id))
    .filter(({id, kind}) => kind === 'refund' && !refunds.some(({operationId}) => operationId === id));
  for (const {id} of unpaidRefunds) await closeOperation(transaction, id, {status: 'failed'});
  const unpaidCents = sumAmounts(unpaidRefunds, 'refund');
  if (unpaidCents > chargebackCents) await openOperation(transaction, booking, 'refund', unpaidCents - chargebackCents);
  return Math.min(unpaidCents, chargebackCents);
}

async function recordDisputes(transaction: ServerContext, bookingId: string, disputes: Dispute[], refunds: Refund[]): Promise<void> {
  const booking = await lockBooking(transaction, bookingId);
  const entries = await listLedgerEntries(transaction, bookingId);
  // The ledger is append-only, so a loss recorded there is final, whatever a stale read or an appeal says.
  const isRecorded = ({id}: Dispute): boolean => entries.some(({processorObjectId}) => processorObjectId === id);
  const currentDisputes = disputes.map((dispute): Dispute => (isRecorded(dispute) ? {...dispute, status: 'lost'} : dispute));
  const disputeStatus = getCombinedStatus(currentDisputes);
  const chargebacks = listChargebacks(currentDisputes, booking.priceCents - sumRefundedCents(refunds));
  const newChargebacks = listUnrecordedRefunds([...chargebacks, ...refunds], entries).filter((refund) => chargebacks.some(({id}) => id === refund.id));

  if (newChargebacks.length > 0) {
    for (const {id, amountCents} of newChargebacks) await appendLedgerEntry(transaction, {bookingId, kind: 'refund', amountCents, processorObjectId: id});
    const refundedCents = sumRefundedCents(newChargebacks);
    const offsetCents = await offsetOpenRefunds(transaction, booking, refunds, refundedCents);
    const changes = calculateRefundChanges(booking, Math.min(refundedCents - offsetCents, getRefundableCents(booking)));
    await applyTransition(transaction, booking, 'dispute_lost', {changes: {...changes, disputeStatus}, refundedCents});
  } else if (disputeStatus !== booking.disputeStatus) {
    await applyTransition(transaction, booking, `dispute_${disputeStatus}`, {changes: {disputeStatus}});
  }
  await appendDisputeEntries(transaction, {bookingId}, disputes, chargebacks);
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
  await runTransaction(context, (transaction) => recordDisputes(transaction, match.id, disputes, refunds));
}
