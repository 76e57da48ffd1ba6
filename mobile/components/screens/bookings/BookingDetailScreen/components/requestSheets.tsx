import {formatMoney} from '@repside/contract/money';
import {getFirstName} from '@repside/contract/people';
import {useMutation} from '@tanstack/react-query';
import {type FC} from 'react';
import {ConfirmSheet} from '@/components/blocks/ConfirmSheet/ConfirmSheet';
import {rejectBookingMutation, withdrawBookingMutation} from '@/generated/@tanstack/react-query.gen';
import {type BookingSheetProps} from '../types/BookingSheetProps';

export const WithdrawSheet: FC<BookingSheetProps> = ({booking: {id, receipt: {heldCents}}, onClose}) => {
  const withdrawal = useMutation({...withdrawBookingMutation(), onSuccess: onClose});
  return (
    <ConfirmSheet
      title="Withdraw this request?"
      text={heldCents > 0 ? `Nothing is charged, and the ${formatMoney(heldCents)} hold is released.` : 'Nothing is charged.'}
      confirmLabel="Withdraw"
      cancelLabel="Keep request"
      isPending={withdrawal.isPending}
      onConfirm={() => withdrawal.mutate({path: {id}})}
      onClose={onClose}
    />
  );
};

export const RejectSheet: FC<BookingSheetProps> = ({booking: {id, athleteName}, onClose}) => {
  const rejection = useMutation({...rejectBookingMutation(), onSuccess: onClose});
  return (
    <ConfirmSheet
      title="Turn down this session?"
      text={`Nothing is charged. We’ll tell ${getFirstName(athleteName)}, and the trainer won’t see the request.`}
      confirmLabel="Turn it down"
      isPending={rejection.isPending}
      onConfirm={() => rejection.mutate({path: {id}})}
      onClose={onClose}
    />
  );
};
