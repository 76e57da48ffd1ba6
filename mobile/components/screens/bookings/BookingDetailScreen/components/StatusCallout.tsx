import {formatMoney} from '@repside/contract/money';
import {getFirstName} from '@repside/contract/people';
import {type FC} from 'react';
import {Callout, type CalloutProps} from '@/components/blocks/Callout/Callout';
import {type BookingDetail} from '@/generated/types.gen';
import {formatVenueTime} from '@/utils/displayTime';

function describeNextStep(booking: BookingDetail): CalloutProps | undefined {
  const {status, side, actions, expiresAt, timeZone} = booking;
  const trainerName = getFirstName(booking.trainerName);
  const price = formatMoney(booking.priceCents);
  const deadline = expiresAt ? `by ${formatVenueTime(expiresAt, 'dayTime', timeZone)}` : 'soon';

  if (booking.problemStatus === 'open') {
    const text = side === 'trainer'
      ? 'Your earnings for this session are held until you refund it or Repside decides.'
      : `The money is held until ${trainerName} refunds it or Repside decides.`;
    return {icon: 'alert-outline', title: 'Problem reported', text};
  }
  if (booking.isDisputed) {
    const text = side === 'trainer'
      ? 'The card’s bank is looking into this charge. If it returns the money, you lose your share of it.'
      : 'The card’s bank is looking into this charge. Any refund waits until it decides.';
    return {icon: 'alert-outline', title: 'Charge disputed', text};
  }
  if (status === 'awaiting_approval') {
    return actions.includes('approve')
      ? {title: `${getFirstName(booking.athleteName)} asked you to pay`, text: `Approve ${deadline} to send the request to ${trainerName}.`}
      : {title: 'Waiting for a parent', text: `If they approve ${deadline}, the request goes to ${trainerName}.`};
  }
  if (status === 'authorizing') return {title: 'Waiting for the bank', text: `The request goes to ${trainerName} once the bank holds ${price}.`};
  if (status !== 'pending') return undefined;
  if (!expiresAt) return {title: 'Confirming the payment', text: `The session is booked as soon as the ${price} charge goes through.`};
  return side === 'trainer'
    ? {title: `Answer ${deadline}`, text: `The family is charged ${price} when you confirm.`}
    : {title: `Waiting for ${trainerName}`, text: `If ${trainerName} doesn’t confirm ${deadline}, the ${price} hold is released.`};
}

/** Says who has to act next, and by when. Renders nothing once a booking is settled. */
export const StatusCallout: FC<{booking: BookingDetail}> = ({booking}) => {
  const nextStep = describeNextStep(booking);
  return nextStep && <Callout variant="waiting" icon="clock-outline" {...nextStep} />;
};
