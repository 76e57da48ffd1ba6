import {useMutation} from '@tanstack/react-query';
import {type FC, useState} from 'react';
import {View} from 'react-native';
import {Button} from '@/components/blocks/Button/Button';
import {SubmitButton} from '@/components/blocks/SubmitButton/SubmitButton';
import {confirmBookingMutation} from '@/generated/@tanstack/react-query.gen';
import {declineBooking} from '@/generated/sdk.gen';
import {type Booking} from '@/generated/types.gen';
import {getCounterpartFirstName} from '@/utils/bookingText';
import {formatVenueTime} from '@/utils/displayTime';
import {mergeClasses} from '@/utils/mergeClasses';
import {showToast} from '@/utils/toasts';
import {ReasonSheet} from '../ReasonSheet/ReasonSheet';

/** The trainer's Decline and Confirm for a pending request. */
export const AnswerButtons: FC<{booking: Booking; className?: string}> = ({booking, className}) => {
  const [isDeclining, setIsDeclining] = useState(false);
  const path = {id: booking.id};
  const athleteName = getCounterpartFirstName(booking);
  const time = formatVenueTime(booking.startAt, 'dayTime', booking.timeZone);
  const confirmation = useMutation({
    ...confirmBookingMutation(),
    onSuccess({status}) {
      if (status === 'confirmed') showToast({kind: 'success', title: 'Session confirmed', text: `${athleteName} is booked for ${time}.`});
    },
  });
  return (
    <View className={mergeClasses('flex-row gap-10', className)}>
      <Button variant="secondary" label="Decline" className="flex-1" isDisabled={confirmation.isPending} onPress={() => setIsDeclining(true)} />
      {booking.actions.includes('confirm') && (
        <SubmitButton label="Confirm" className="flex-1" isPending={confirmation.isPending} onPress={() => confirmation.mutate({path})} />
      )}
      {isDeclining && (
        <ReasonSheet
          bookingId={booking.id}
          title={`Decline ${athleteName}’s request?`}
          text={`The family pays nothing, and ${time} opens up again.`}
          confirmLabel="Decline request"
          sendRequest={(body) => declineBooking({path, body})}
          onClose={() => setIsDeclining(false)}
        />
      )}
    </View>
  );
};
