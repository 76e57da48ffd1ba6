import {formatMoney} from '@repside/contract/money';
import {and, eq, isNotNull, type SQL, sql} from 'drizzle-orm';
import {getOnlyRow} from '#server/db/queries';
import {identities, users} from '#server/db/schema/accounts';
import {type BookingRow, bookings} from '#server/db/schema/bookings';
import {type ServerContext} from '#server/ServerContext';
import {applyTransition} from '#server/services/BookingService/applyTransition';
import {lockBooking} from '#server/services/BookingService/bookingLocks';
import {listAdminIds, publishDeskChange} from '#server/services/DeskService/admins';
import {enqueueMail} from '#server/services/MailService/mailDelivery';
import {sendNotice} from '#server/services/NoticeService/sendNotice';
import {alertOperator} from './alertOperator';
import {appendLedgerEntry, listLedgerEntries} from './ledger';
import {sumOwedCents} from './refundEntries';

/** The payment of a booking's latest failed refund: its own, or an abandoned hold that an operator captured. */
export const owedPaymentIdColumn: SQL<string | null> = sql`coalesce((
  select operation.target_id from ledger_entries entry join payment_operations operation using (booking_id, processor_object_id)
  where booking_id = "bookings".id and entry.kind = 'refund_failure' order by entry.id desc limit 1
), "bookings".payment_intent_id)`;

async function getPaymentId({db}: ServerContext, {id}: BookingRow): Promise<string> {
  const {paymentId} = getOnlyRow(await db.select({paymentId: owedPaymentIdColumn}).from(bookings).where(eq(bookings.id, id)));
  if (!paymentId) throw new Error(`Booking ${id} has an owed refund but no payment`);
  return paymentId;
}

/** Deleting an account refunds its sessions, and a deleted user gets no notices. */
async function mailDeletedPayer(transaction: ServerContext, booking: BookingRow): Promise<void> {
  const [payer] = await transaction.db.select({email: identities.email}).from(identities)
    .innerJoin(users, eq(users.authId, identities.id))
    .where(and(eq(users.id, booking.bookedById), isNotNull(users.deletedAt)));
  if (!payer) return;
  await enqueueMail(transaction, {
    to: payer.email,
    subject: `We still owe you ${formatMoney(booking.owedRefundCents)}`,
    paragraphs: [
      'A refund for a training session didn’t reach your card. Your Repside account is deleted, but the money is still yours.',
      `Write to ${transaction.settings.SUPPORT_EMAIL} with the reference ${await getPaymentId(transaction, booking)}, and we’ll pay you another way.`,
    ],
  });
}

async function notifyAdmins(transaction: ServerContext, booking: BookingRow, failedCents: number): Promise<void> {
  const title = `A refund of ${formatMoney(failedCents)} failed`;
  await alertOperator(transaction, title, await getPaymentId(transaction, booking));
  await sendNotice(transaction, {
    userIds: await listAdminIds(transaction),
    category: 'account',
    type: 'refund_owed',
    refId: booking.id,
    title,
    text: 'The payer is still owed the money. It waits at the desk until they’re paid.',
    path: '/desk/refunds',
  });
}

/** Copies what the ledger shows as owed to the booking, and sends the notices if that has changed. Returns the current row. */
export async function updateOwedRefund(transaction: ServerContext, bookingId: string): Promise<BookingRow> {
  const booking = await lockBooking(transaction, bookingId);
  const owedRefundCents = sumOwedCents(await listLedgerEntries(transaction, bookingId));
  const increaseCents = owedRefundCents - booking.owedRefundCents;
  if (increaseCents === 0) return booking;

  const input = {changes: {owedRefundCents}, refundedCents: Math.abs(increaseCents)};
  if (increaseCents < 0) {
    await publishDeskChange(transaction);
    return applyTransition(transaction, booking, 'refund_repaid', input);
  }
  const updated = await applyTransition(transaction, booking, 'refund_failed', input);
  await mailDeletedPayer(transaction, updated);
  await notifyAdmins(transaction, updated, increaseCents);
  return updated;
}

/** Records that all of `booking.owedRefundCents` was paid outside the processor. `booking` must be locked. */
export async function recordManualRepayment(transaction: ServerContext, booking: BookingRow): Promise<void> {
  const amountCents = booking.owedRefundCents;
  const processorObjectId = await getPaymentId(transaction, booking);
  await appendLedgerEntry(transaction, {bookingId: booking.id, kind: 'manual_repayment', amountCents, processorObjectId});
  await applyTransition(transaction, booking, 'refund_repaid_manually', {changes: {owedRefundCents: 0}, refundedCents: amountCents});
}
