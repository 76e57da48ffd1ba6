import {formatMoney} from '@repside/contract/money';
import {and, eq, sql} from 'drizzle-orm';
import {identities} from '#server/db/schema/accounts';
import {type BookingRow, bookings} from '#server/db/schema/bookings';
import {RequestError, requireRecord} from '#server/RequestError';
import {FIRST_ASCENDING_CURSOR, type TimeCursor} from '#server/rules/timeCursor';
import {runTransaction, type ServerContext} from '#server/ServerContext';
import {recordAuditEntry} from '#server/services/AuditService/auditLog';
import {payers} from '#server/services/BookingService/bookingSummaries';
import {owedPaymentIdColumn, recordManualRepayment} from '#server/services/PaymentService/owedRefunds';
import {publishDeskChange} from './admins';

interface OwedRefund extends Pick<BookingRow, 'id' | 'startAt' | 'timeZone'> {
  amountCents: number;
  payerName: string;
  /** Null once the payer's account has been erased. */
  payerEmail: string | null;
  paymentId: string | null;
  isDisputed: boolean;
}

// A literal, so that prepared statements can use the partial index.
const isOwed = sql`${bookings.owedRefundCents} > 0`;

export const countOwedRefunds = async ({db}: ServerContext): Promise<number> => db.$count(bookings, isOwed);

/** The bookings whose refunds did not reach the payer, oldest session first. */
export function listOwedRefunds({db}: ServerContext, limit: number, [afterStartAt, afterId]: TimeCursor = FIRST_ASCENDING_CURSOR): Promise<OwedRefund[]> {
  const {id, startAt, timeZone} = bookings;
  return db.select({
    id,
    startAt,
    timeZone,
    amountCents: bookings.owedRefundCents,
    payerName: payers.name,
    payerEmail: identities.email,
    paymentId: owedPaymentIdColumn,
    isDisputed: sql<boolean>`${bookings.disputeStatus} is not distinct from 'open'`,
  }).from(bookings)
    .innerJoin(payers, eq(payers.id, bookings.bookedById))
    .leftJoin(identities, eq(identities.id, payers.authId))
    .where(and(isOwed, sql`(${startAt}, ${id}) > (${afterStartAt}, ${afterId})`))
    .orderBy(startAt, id)
    .limit(limit);
}

/** `amountCents` is the amount that the admin saw and paid. */
export function settleOwedRefund(context: ServerContext, actorId: string, bookingId: string, amountCents: number): Promise<void> {
  return runTransaction(context, async (transaction) => {
    const [row] = await transaction.db.select().from(bookings).where(eq(bookings.id, bookingId)).for('no key update');
    const booking = requireRecord(row, 'booking');
    if (booking.owedRefundCents === 0) throw new RequestError('conflict', 'This refund has already been paid');
    if (booking.owedRefundCents !== amountCents) throw new RequestError('conflict', `${formatMoney(booking.owedRefundCents)} is owed now. Nothing was recorded.`);
    await recordManualRepayment(transaction, booking);
    await recordAuditEntry(transaction, {actorId, refId: bookingId, subjectUserId: booking.bookedById, action: 'refund_repaid', detail: formatMoney(amountCents)});
    await publishDeskChange(transaction);
  });
}
