import {formatMoney} from '@repside/contract/money';
import {useMutation} from '@tanstack/react-query';
import {type FC} from 'react';
import {ConfirmSheet} from '@/components/blocks/ConfirmSheet/ConfirmSheet';
import {refundBooking, waiveBooking} from '@/generated/sdk.gen';
import {getCounterpartFirstName} from '@/utils/bookingText';
import {type BookingSheetProps} from '../types/BookingSheetProps';

interface TrainerRefundSheetProps extends BookingSheetProps {
  title: string;
  sendRequest(options: {path: {id: string}}): Promise<unknown>;
}

const TrainerRefundSheet: FC<TrainerRefundSheetProps> = ({booking, title, sendRequest, onClose}) => {
  const refund = useMutation({mutationFn: () => sendRequest({path: {id: booking.id}}), onSuccess: onClose});
  const amount = formatMoney(booking.refundQuoteCents ?? 0);
  const earnings = formatMoney(booking.receipt.earningsCents ?? 0);
  const cost = booking.receipt.earningStatus === 'transferred'
    ? `${earnings} is taken back from your payout account`
    : `you give up the ${earnings} that you earned`;
  return (
    <ConfirmSheet
      title={title}
      text={`${getCounterpartFirstName(booking)} gets ${amount} back, and ${cost}. This can’t be undone.`}
      confirmLabel={`Refund ${amount}`}
      isPending={refund.isPending}
      onConfirm={refund.mutate}
      onClose={onClose}
    />
  );
};

export const WaiveSheet: FC<BookingSheetProps> = (props) => <TrainerRefundSheet {...props} title="Waive the late charge?" sendRequest={waiveBooking} />;

export const RefundSheet: FC<BookingSheetProps> = (props) => <TrainerRefundSheet {...props} title="Refund this session?" sendRequest={refundBooking} />;
