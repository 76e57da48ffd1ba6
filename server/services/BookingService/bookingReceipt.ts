import {type BookingRow} from '#server/db/schema/bookings';
import {getPayoutAt} from '#server/rules/bookingDeadlines';
import {type LedgerEntry, sumAmounts} from '#server/services/PaymentService/ledger';
import {type EarningStatus} from '#server/services/PayoutService/payoutViews';
import {type BookingSummary} from './bookingSummaries';

export interface Receipt {
  /** On hold on the card now. */
  heldCents: number;
  chargedCents: number;
  refundCents: number;
  paidCents: number;
  /** The processor has yet to carry out part of `refundCents`. */
  isRefundPending: boolean;
  /** A refund that did not reach the card was paid another way. Always false for the trainer. */
  isRepaidManually: boolean;
  /** For the payer only. */
  cardLabel: string | null;
  /** For the family only, when someone other than the viewer pays. */
  payerName: string | null;
  /** This and the following fields are for the trainer only. */
  feeCents: number | null;
  earningsCents: number | null;
  payoutAt: Date | null;
  earningStatus: EarningStatus | null;
}

type ReceiptRow = BookingRow & {payerName: string; earningStatus: EarningStatus};

export function buildReceipt(booking: ReceiptRow, summary: BookingSummary, entries: LedgerEntry[], viewerId: string): Receipt {
  const {earningsCents} = summary;
  const isTrainer = summary.side === 'trainer';
  const hasPayment = booking.paymentIntentId !== null || booking.status === 'authorizing';
  const isPayer = booking.bookedById === viewerId;
  const isEarning = isTrainer && booking.earningsCents > 0;
  const chargedCents = sumAmounts(entries, 'capture');
  const feeCents = earningsCents ? booking.feeCents : 0;
  return {
    heldCents: Math.max(sumAmounts(entries, 'hold') - sumAmounts(entries, 'release') - chargedCents, 0),
    chargedCents,
    refundCents: booking.refundCents,
    paidCents: summary.paidCents,
    isRefundPending: sumAmounts(entries, 'refund') < booking.refundCents,
    isRepaidManually: !isTrainer && sumAmounts(entries, 'manual_repayment') > 0,
    cardLabel: hasPayment && isPayer ? booking.cardLabel : null,
    payerName: hasPayment && !isPayer && !isTrainer ? booking.payerName : null,
    feeCents: isTrainer ? feeCents : null,
    earningsCents,
    payoutAt: isEarning ? getPayoutAt(booking) : null,
    earningStatus: isEarning ? booking.earningStatus : null,
  };
}
