import {formatMoney} from '@repside/contract/money';
import {type FC} from 'react';
import {Card} from '@/components/blocks/Card/Card';
import {Typography} from '@/components/blocks/Typography/Typography';
import {type BookingDetail} from '@/generated/types.gen';
import {formatVenueTime} from '@/utils/displayTime';
import {AmountLine} from '../../AmountLine/AmountLine';

const CLOSED_STATUSES: BookingDetail['status'][] = ['declined', 'expired', 'cancelled'];

function describePayment({status, fullRefundUntil, timeZone, actions, refundQuoteCents, owedRefundCents, receipt}: BookingDetail): string | undefined {
  if (owedRefundCents > 0) return `Repside still owes a refund of ${formatMoney(owedRefundCents)}.`;
  if (receipt.isRepaidManually) return 'The refund that didn’t reach the card was paid another way.';
  if (receipt.refundCents > 0) return 'Refunds go back to the same card. Banks usually show them within 5 to 10 days.';
  if (CLOSED_STATUSES.includes(status)) return 'Nothing was charged, and any hold on the card was released.';
  if (fullRefundUntil && Date.parse(fullRefundUntil) > Date.now()) {
    return `Full refund until ${formatVenueTime(fullRefundUntil, 'dayTime', timeZone)}, then half.`;
  }
  if (actions.includes('withdraw')) return 'You can withdraw for free until it’s confirmed. After that, cancelling refunds half.';
  return refundQuoteCents === null ? undefined : `Cancelling now refunds ${formatMoney(refundQuoteCents)}.`;
}

function describePayout({timeZone, receipt: {payoutAt, earningStatus}}: BookingDetail): string | undefined {
  if (!earningStatus || !payoutAt) return undefined;
  return {
    upcoming: `Goes to your payout account after ${formatVenueTime(payoutAt, 'dayTime', timeZone)}.`,
    waiting: 'Kept for you until your payout account can receive it.',
    held: 'Held until the report or dispute is settled.',
    transferred: 'Sent to your payout account.',
  }[earningStatus];
}

function getTotal({side, status, priceCents, owedRefundCents, receipt}: BookingDetail): {label: string; cents: number} {
  if (side === 'trainer') return {label: 'You earn', cents: receipt.earningsCents ?? 0};
  if (status === 'pending') return {label: 'On hold, not charged', cents: receipt.heldCents};
  if (status === 'awaiting_approval' || status === 'authorizing') return {label: 'Due once it’s confirmed', cents: priceCents};
  return {label: 'Total paid', cents: receipt.paidCents + owedRefundCents};
}

export const ReceiptCard: FC<{booking: BookingDetail}> = ({booking}) => {
  const {side, status, minutes, priceCents, receipt} = booking;
  const isTrainer = side === 'trainer';
  const isUncharged = CLOSED_STATUSES.includes(status) && receipt.chargedCents === 0;
  const refundedCents = receipt.refundCents - booking.owedRefundCents;
  const footnote = isTrainer ? describePayout(booking) : describePayment(booking);
  const payer = receipt.payerName ? `${receipt.payerName}’s card` : receipt.cardLabel;
  return (
    <Card title="Receipt" trailing={<Typography variant="caption" className="shrink text-right">{payer}</Typography>} className="gap-8">
      <AmountLine label={`${minutes}-minute session`} cents={priceCents} />
      {isUncharged && <AmountLine label="Not charged" cents={-priceCents} />}
      {refundedCents > 0 && <AmountLine label={receipt.isRefundPending ? 'Refund on its way' : 'Refunded'} cents={-refundedCents} />}
      {isTrainer && receipt.feeCents ? <AmountLine label="Repside fee" cents={-receipt.feeCents} /> : null}
      <AmountLine isTotal {...getTotal(booking)} />
      {footnote !== undefined && <Typography variant="caption">{footnote}</Typography>}
    </Card>
  );
};
