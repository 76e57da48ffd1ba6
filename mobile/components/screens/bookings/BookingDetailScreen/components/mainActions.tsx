import {useNavigation} from '@react-navigation/native';
import {formatMoney} from '@repside/contract/money';
import {useMutation} from '@tanstack/react-query';
import {type FC, type ReactElement} from 'react';
import {View} from 'react-native';
import {Button} from '@/components/blocks/Button/Button';
import {SubmitButton} from '@/components/blocks/SubmitButton/SubmitButton';
import {approveBookingMutation} from '@/generated/@tanstack/react-query.gen';
import {type BookingDetail} from '@/generated/types.gen';
import {type BankCheck, useBankCheck} from '@/hooks/useBankCheck';
import {usePaymentChoice} from '@/hooks/usePaymentChoice';
import {AnswerButtons} from '../../AnswerButtons/AnswerButtons';
import {PaymentRow} from '../../PaymentRow/PaymentRow';

const GuardianApproval: FC<{booking: BookingDetail}> = ({booking}) => {
  const payment = usePaymentChoice({canPay: true, canAskGuardian: false});
  const approval = useMutation(approveBookingMutation());
  const {cardId} = payment;
  return (
    <>
      <View className="-my-8"><PaymentRow payment={payment} /></View>
      <SubmitButton
        label={`Approve · hold ${formatMoney(booking.priceCents)}`}
        isDisabled={!cardId}
        isPending={approval.isPending}
        onPress={() => cardId && approval.mutate({path: {id: booking.id}, body: {cardId}})}
      />
    </>
  );
};

const BankCheckButton: FC<BankCheck> = (bankCheck) => {
  const authentication = useBankCheck();
  return <SubmitButton label="Continue to my bank" isPending={authentication.isPending} onPress={() => authentication.mutate(bankCheck)} />;
};

const BookAgainButton: FC<{booking: BookingDetail}> = ({booking: {id, trainerId}}) => {
  const navigation = useNavigation();
  return <Button label="Book again" onPress={() => navigation.navigate('BookSession', {trainerId, repeatBookingId: id})} />;
};

/** The footer of the detail screen, or undefined when the viewer has no main action. */
export function renderMainAction(booking: BookingDetail): ReactElement | undefined {
  if (booking.actions.includes('decline')) return <AnswerButtons booking={booking} />;
  if (booking.actions.includes('approve')) return <GuardianApproval booking={booking} />;
  if (booking.authenticationUrl) return <BankCheckButton bookingId={booking.id} authenticationUrl={booking.authenticationUrl} />;
  return booking.bookAgain && !booking.proposal ? <BookAgainButton booking={booking} /> : undefined;
}
