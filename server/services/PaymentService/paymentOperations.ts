import {and, eq, isNull, sql} from 'drizzle-orm';
import {getOnlyRow} from '#server/db/queries';
import {type BookingRow} from '#server/db/schema/bookings';
import {type PaymentOperationRow, paymentOperations} from '#server/db/schema/payments';
import {type PaymentKind} from '#server/rules/bookingFacts';
import {type ServerContext} from '#server/ServerContext';
import {findCustomerId} from '#server/services/CardService/savedCards';
import {listLedgerEntries, sumAmounts} from './ledger';

type NewOperation = Pick<PaymentOperationRow, 'bookingId' | 'kind' | 'amountCents' | 'targetId'>;

interface OperationResult {
  status: 'succeeded' | 'failed';
  processorObjectId?: string;
  refusalMessage?: string;
}

const isOpen = eq(paymentOperations.status, 'open');

/** Records the intent to move money and returns its id. The caller holds the booking's lock, and calls `scheduleBooking` before it commits. */
export async function insertOperation({db, clock}: ServerContext, operation: NewOperation): Promise<string> {
  return getOnlyRow(await db.insert(paymentOperations).values({...operation, createdAt: clock.now()}).returning()).id;
}

/** `insertOperation` for the booking's current payer or payment. */
export async function openOperation(transaction: ServerContext, booking: BookingRow, kind: Exclude<PaymentKind, 'reversal'>, amountCents: number): Promise<string> {
  const targetId = kind === 'hold' ? await findCustomerId(transaction, booking.bookedById) : booking.paymentIntentId;
  if (!targetId) throw new Error(`Booking ${booking.id} has no customer or payment for a ${kind}`);
  return insertOperation(transaction, {bookingId: booking.id, kind, amountCents, targetId});
}

export async function findOperation({db}: ServerContext, id: string): Promise<PaymentOperationRow | undefined> {
  const [operation] = await db.select().from(paymentOperations).where(eq(paymentOperations.id, id));
  return operation;
}

/** Oldest first. */
export const listOpenOperations = ({db}: ServerContext, bookingId: string): Promise<PaymentOperationRow[]> =>
  db.select().from(paymentOperations).where(and(eq(paymentOperations.bookingId, bookingId), isOpen)).orderBy(paymentOperations.sequence);

/** Counts an attempt before the processor is called. Returns undefined if the operation is no longer open. */
export async function beginAttempt({db}: ServerContext, id: string): Promise<PaymentOperationRow | undefined> {
  const [operation] = await db.update(paymentOperations).set({attemptCount: sql`${paymentOperations.attemptCount} + 1`})
    .where(and(eq(paymentOperations.id, id), isOpen))
    .returning();
  return operation;
}

/** Concurrent callers that saw the same key fail move on to the same next key. */
export async function rotateIdempotencyKey({db}: ServerContext, {id, keyVersion}: PaymentOperationRow): Promise<void> {
  await db.update(paymentOperations).set({keyVersion: keyVersion + 1}).where(and(eq(paymentOperations.id, id), eq(paymentOperations.keyVersion, keyVersion)));
}

/** Returns false if the operation is already closed, or if `result` names no object although a webhook has reported one since. */
export async function closeOperation({db}: ServerContext, id: string, result: OperationResult): Promise<boolean> {
  const isCurrent = result.processorObjectId ? undefined : isNull(paymentOperations.processorObjectId);
  const rows = await db.update(paymentOperations).set(result).where(and(eq(paymentOperations.id, id), isOpen, isCurrent)).returning();
  return rows.length > 0;
}

/** Opens a reversal for the part of the booking's transfer that exceeds its earnings. */
export async function reverseExcessTransfer(transaction: ServerContext, booking: BookingRow): Promise<void> {
  const entries = await listLedgerEntries(transaction, booking.id);
  const transfer = entries.find(({kind}) => kind === 'transfer');
  if (!transfer) return;
  const reversedCents = sumAmounts([...entries, ...await listOpenOperations(transaction, booking.id)], 'reversal');
  const amountCents = transfer.amountCents - reversedCents - booking.earningsCents;
  if (amountCents > 0) await insertOperation(transaction, {bookingId: booking.id, kind: 'reversal', amountCents, targetId: transfer.processorObjectId});
}
