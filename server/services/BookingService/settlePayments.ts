import {and, eq} from 'drizzle-orm';
import {type BookingRow, bookings} from '#server/db/schema/bookings';
import {ledgerEntries, type PaymentOperationRow, paymentOperations} from '#server/db/schema/payments';
import {type Payment} from '#server/ports/CardProcessor';
import {type PaymentKind} from '#server/rules/bookingTransitions';
import {runTransaction, type ServerContext} from '#server/ServerContext';
import {ensureCustomerId} from '#server/services/CardService/savedCards';
import {applyTransition, lockBooking, openPaymentOperation} from './applyTransition';

const EXPECTED_STATUSES: Record<PaymentKind, Payment['status']> = {hold: 'held', capture: 'captured', release: 'released'};

async function callProcessor(context: ServerContext, booking: BookingRow, operation: PaymentOperationRow): Promise<Payment> {
  const {cardId, paymentIntentId} = booking;
  if (operation.kind === 'hold' && cardId) {
    const customerId = await ensureCustomerId(context, booking.bookedById);
    return context.cards.placeHold({customerId, cardId, amountCents: operation.amountCents}, operation.id);
  }
  if (!paymentIntentId) throw new Error(`Booking ${booking.id} has no paymentIntentId for a ${operation.kind}`);
  if (operation.kind === 'capture') return context.cards.capturePayment(paymentIntentId, operation.id);
  return context.cards.releaseHold(paymentIntentId, operation.id);
}

async function recordOutcome(transaction: ServerContext, {id, bookingId, kind, amountCents}: PaymentOperationRow, payment: Payment): Promise<void> {
  const {db, clock} = transaction;
  const booking = await lockBooking(transaction, bookingId);
  const outcome = payment.status === EXPECTED_STATUSES[kind] ? 'succeeded' : 'failed';
  const [closedOperation] = await db.update(paymentOperations).set({status: outcome})
    .where(and(eq(paymentOperations.id, id), eq(paymentOperations.status, 'open')))
    .returning();
  if (!closedOperation) return;

  await db.update(bookings).set({paymentIntentId: payment.id}).where(eq(bookings.id, bookingId));
  if (outcome === 'succeeded') await db.insert(ledgerEntries).values({bookingId, kind, amountCents, processorObjectId: payment.id, createdAt: clock.now()});
  if (kind === 'release') return;
  if (booking.status !== 'abandoned') await applyTransition(transaction, booking, `${kind}_${outcome}`);
  else if (outcome === 'succeeded') await openPaymentOperation(transaction, booking, 'release');
}

/** Carries out the booking's open payment operation, if any, outside any transaction. Safe to repeat and to run concurrently. */
export async function settlePayment(context: ServerContext, bookingId: string): Promise<Payment | undefined> {
  const [row] = await context.db.select({operation: paymentOperations, booking: bookings}).from(paymentOperations)
    .innerJoin(bookings, eq(bookings.id, paymentOperations.bookingId))
    .where(and(eq(bookings.id, bookingId), eq(paymentOperations.status, 'open')));
  if (!row) return undefined;
  const payment = await callProcessor(context, row.booking, row.operation);
  await runTransaction(context, (transaction) => recordOutcome(transaction, row.operation, payment));
  return payment;
}
