import {eq} from 'drizzle-orm';
import {type BookingRow, bookings} from '#server/db/schema/bookings';
import {type PaymentOperationRow} from '#server/db/schema/payments';
import {type PaymentKind} from '#server/rules/bookingFacts';
import {getHoldFailureTransition} from '#server/rules/bookingProcess';
import {type ServerContext} from '#server/ServerContext';
import {applyTransition} from '#server/services/BookingService/applyTransition';
import {lockBooking} from '#server/services/BookingService/bookingLocks';
import {publishBookingChange} from '#server/services/BookingService/bookingNotices';
import {findSpace} from '#server/services/BookingService/claimSlot';
import {scheduleBooking} from '#server/services/BookingService/scheduleBooking';
import {adjustAvailableBalance} from '#server/services/PayoutService/payoutAccounts';
import {isHoldNeeded, type Outcome} from './attemptOperation';
import {appendLedgerEntry, listLedgerEntries} from './ledger';
import {updateOwedRefund} from './owedRefunds';
import {closeOperation, insertOperation} from './paymentOperations';

type FinalOutcome = Extract<Outcome, {status: 'succeeded' | 'failed'}>;
type FollowUp = (transaction: ServerContext, booking: BookingRow, operation: PaymentOperationRow, outcome: FinalOutcome) => Promise<unknown>;

const openRelease = (transaction: ServerContext, {bookingId, amountCents}: PaymentOperationRow, paymentId: string): Promise<string> =>
  insertOperation(transaction, {bookingId, kind: 'release', amountCents, targetId: paymentId});

/** A facility's owner cannot see a request until its hold succeeds, and may have blocked its space since it was made. */
async function submitRequest(transaction: ServerContext, booking: BookingRow, hold: PaymentOperationRow, paymentIntentId: string): Promise<void> {
  const space = await findSpace(transaction, booking, booking.id);
  if (space) {
    await applyTransition(transaction, booking, 'hold_succeeded', {changes: {paymentIntentId, ...space}});
  } else {
    await openRelease(transaction, hold, paymentIntentId);
    await applyTransition(transaction, booking, 'space_unavailable');
  }
}

/** Returns the money of a hold that cannot be released, because an operator has captured it on the processor's dashboard. */
async function refundExternalCapture(transaction: ServerContext, booking: BookingRow, {bookingId, amountCents, targetId}: PaymentOperationRow): Promise<void> {
  await appendLedgerEntry(transaction, {bookingId, kind: 'capture', amountCents, processorObjectId: targetId});
  if (targetId === booking.paymentIntentId) await applyTransition(transaction, booking, 'late_capture_succeeded');
  else await insertOperation(transaction, {bookingId, kind: 'refund', amountCents, targetId});
}

/** A refund that the processor rejects for good is recorded as one that failed at once, so that the payer is owed it. */
async function recordRejectedRefund(transaction: ServerContext, {bookingId, amountCents, targetId}: PaymentOperationRow): Promise<void> {
  await appendLedgerEntry(transaction, {bookingId, kind: 'refund', amountCents, processorObjectId: targetId});
  await appendLedgerEntry(transaction, {bookingId, kind: 'refund_failure', amountCents, processorObjectId: targetId});
  await updateOwedRefund(transaction, bookingId);
}

/** What happens to the booking when an operation of each kind closes. */
const FOLLOW_UPS: Record<PaymentKind, FollowUp> = {
  async hold(transaction, booking, operation, outcome) {
    const isNeeded = isHoldNeeded(booking, operation);
    if (outcome.status === 'failed') {
      if (isNeeded) await applyTransition(transaction, booking, getHoldFailureTransition(booking));
    } else if (isNeeded) {
      await submitRequest(transaction, booking, operation, outcome.objectId);
    } else {
      await openRelease(transaction, operation, outcome.objectId);
    }
  },
  capture: (transaction, booking, operation, {status}) =>
    applyTransition(transaction, booking, booking.status === 'capturing' ? `capture_${status}` : `late_capture_${status}`),
  release: (transaction, booking, operation, {status}) =>
    (status === 'succeeded' ? publishBookingChange(transaction, booking) : refundExternalCapture(transaction, booking, operation)),
  refund: (transaction, booking, operation, {status}) =>
    (status === 'succeeded' ? publishBookingChange(transaction, booking) : recordRejectedRefund(transaction, operation)),
  async transfer(transaction, booking, operation, outcome) {
    if (outcome.status === 'succeeded') await adjustAvailableBalance(transaction, booking.trainerId, outcome.amountCents);
    else transaction.logger.error({operationId: operation.id}, 'transfer was rejected');
    await applyTransition(transaction, booking, `transfer_${outcome.status}`);
  },
  reversal: (transaction, booking, operation) => adjustAvailableBalance(transaction, booking.trainerId, -operation.amountCents),
};

/** Cancelling a payment that never passed 3-D Secure releases nothing. */
async function hasMovedMoney(transaction: ServerContext, {kind, bookingId, targetId}: PaymentOperationRow): Promise<boolean> {
  if (kind !== 'release') return true;
  return (await listLedgerEntries(transaction, bookingId)).some((entry) => entry.kind === 'hold' && entry.processorObjectId === targetId);
}

async function recordResult(transaction: ServerContext, booking: BookingRow, operation: PaymentOperationRow, outcome: FinalOutcome): Promise<void> {
  const {id, kind} = operation;
  const refusalMessage = outcome.status === 'failed' ? outcome.refusalMessage : undefined;
  if (!await closeOperation(transaction, id, {status: outcome.status, processorObjectId: outcome.objectId, refusalMessage})) return;
  if (outcome.status === 'succeeded' && await hasMovedMoney(transaction, operation)) {
    await appendLedgerEntry(transaction, {bookingId: booking.id, kind, amountCents: outcome.amountCents, processorObjectId: outcome.objectId});
  }
  await FOLLOW_UPS[kind](transaction, booking, operation, outcome);
}

async function recordChallenge(
  transaction: ServerContext,
  booking: BookingRow,
  operation: PaymentOperationRow,
  {objectId, authenticationUrl}: Extract<Outcome, {status: 'action_required'}>,
): Promise<void> {
  if (isHoldNeeded(booking, operation)) {
    await transaction.db.update(bookings).set({authenticationUrl: authenticationUrl ?? null}).where(eq(bookings.id, booking.id));
  } else if (await closeOperation(transaction, operation.id, {status: 'failed', processorObjectId: objectId})) {
    // Cancels the payment, so that passing the bank's page later holds nothing.
    await openRelease(transaction, operation, objectId);
  }
}

/** Writes what the processor did to the operation, the ledger and the booking. Only the first of concurrent calls has an effect. */
export async function recordOutcome(transaction: ServerContext, operation: PaymentOperationRow, outcome: Exclude<Outcome, {status: 'unknown'}>): Promise<void> {
  const booking = await lockBooking(transaction, operation.bookingId);
  if (outcome.status === 'action_required') await recordChallenge(transaction, booking, operation, outcome);
  else await recordResult(transaction, booking, operation, outcome);
  await scheduleBooking(transaction, await lockBooking(transaction, booking.id));
}
