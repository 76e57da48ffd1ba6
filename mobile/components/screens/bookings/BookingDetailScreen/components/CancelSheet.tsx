import {formatMoney} from '@repside/contract/money';
import {useMutation} from '@tanstack/react-query';
import {type FC} from 'react';
import {View} from 'react-native';
import {ConfirmSheet} from '@/components/blocks/ConfirmSheet/ConfirmSheet';
import {cancelBookingMutation} from '@/generated/@tanstack/react-query.gen';
import {cancelBooking} from '@/generated/sdk.gen';
import {getCounterpartFirstName} from '@/utils/bookingText';
import {AmountLine} from '../../AmountLine/AmountLine';
import {ReasonSheet} from '../../ReasonSheet/ReasonSheet';
import {type BookingSheetProps} from '../types/BookingSheetProps';

/** Shows the exact refund. The server refuses the cancellation if the refund has changed since it was shown. */
export const CancelSheet: FC<BookingSheetProps> = ({booking, onClose}) => {
  const cancellation = useMutation({...cancelBookingMutation(), onSuccess: onClose});
  const path = {id: booking.id};
  const name = getCounterpartFirstName(booking);
  const refundCents = booking.refundQuoteCents ?? 0;
  const {paidCents, cardLabel} = booking.receipt;
  const sheet = {title: 'Cancel this session?', confirmLabel: `Cancel and refund ${formatMoney(refundCents)}`, onClose};

  if (booking.side === 'trainer') {
    return (
      <ReasonSheet
        {...sheet}
        bookingId={booking.id}
        text={`${name} gets a full refund, and you earn nothing for this session.`}
        sendRequest={(reason) => cancelBooking({path, body: {...reason, refundCents}})}
      />
    );
  }

  const lateChargeCents = paidCents - refundCents;
  return (
    <ConfirmSheet
      {...sheet}
      text={lateChargeCents > 0 ? `The time for a full refund has passed, so you get half back. ${name} can choose to waive the rest.` : 'You get a full refund.'}
      cancelLabel="Keep session"
      isPending={cancellation.isPending}
      onConfirm={() => cancellation.mutate({path, body: {refundCents, reason: null, message: ''}})}
    >
      <View className="gap-8 rounded-md bg-page p-15">
        <AmountLine label="Paid" cents={paidCents} />
        {lateChargeCents > 0 && <AmountLine label="Late cancellation" cents={-lateChargeCents} />}
        <AmountLine isTotal label={cardLabel ? `Refund to ${cardLabel}` : 'Refund'} cents={refundCents} />
      </View>
    </ConfirmSheet>
  );
};
