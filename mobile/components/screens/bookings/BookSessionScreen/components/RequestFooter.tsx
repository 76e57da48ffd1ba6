import {type ErrorCode} from '@repside/contract/errors';
import {calculateFullRefundDeadline, formatMoney, FULL_REFUND_HOURS} from '@repside/contract/money';
import {type FC, type PropsWithChildren} from 'react';
import {Callout} from '@/components/blocks/Callout/Callout';
import {SubmitButton} from '@/components/blocks/SubmitButton/SubmitButton';
import {Typography} from '@/components/blocks/Typography/Typography';
import {type PaymentChoice} from '@/hooks/usePaymentChoice';
import {formatVenueTime} from '@/utils/displayTime';
import {type BookingRequestState} from '../useBookingRequest';

interface RequestFooterProps {
  request: BookingRequestState;
  payment: PaymentChoice;
  priceCents: number;
  /** Undefined until an open start is chosen. */
  startAt: string | undefined;
  timeZone: string;
  hasFieldErrors: boolean;
  onSubmit(cardId: string | null): void;
}

const NEXT_STEPS: Partial<Record<ErrorCode, string>> = {
  slot_taken: 'Someone got there first. Choose another time; everything else is as you left it.',
  card_refused: 'Nothing was booked or charged. Try another card.',
  unavailable: 'Your choices are kept, and trying again won’t book twice.',
};

function describeRefundTerms(startAt: string, timeZone: string): string {
  const deadline = calculateFullRefundDeadline(startAt);
  if (deadline.getTime() <= Date.now()) return `Under ${FULL_REFUND_HOURS} hours away: once confirmed, cancelling refunds half.`;
  return `Full refund until ${formatVenueTime(deadline, 'dayTime', timeZone)}, then half.`;
}

const RequestButton: FC<RequestFooterProps> = ({request, payment: {cardId, cardsQuery, addCard, isAddingCard}, priceCents, startAt, onSubmit}) => {
  if (cardId === undefined && cardsQuery.data) return <SubmitButton label="Add a card" isPending={isAddingCard} onPress={addCard} />;
  const price = formatMoney(priceCents);
  const label = cardId === null ? `Ask a parent to pay ${price}` : `Request session · hold ${price}`;
  return (
    <SubmitButton
      label={startAt ? label : 'Choose a time'}
      isDisabled={!startAt || cardId === undefined}
      isPending={request.isInProgress}
      onPress={() => onSubmit(cardId ?? null)}
    />
  );
};

/** The refund terms and the warnings in `children` are pinned here, because a long list of times would push them out of view. */
export const RequestFooter: FC<PropsWithChildren<RequestFooterProps>> = (props) => {
  const {request: {failure}, startAt, timeZone, hasFieldErrors, children} = props;
  const nextStep = failure && NEXT_STEPS[failure.code];
  return (
    <>
      {failure && (nextStep ? <Callout variant="danger" title={failure.message} text={nextStep} /> : <Callout variant="danger" text={failure.message} />)}
      {!failure && children}
      {hasFieldErrors && <Typography variant="label" tone="link" className="text-center">Check the marked fields</Typography>}
      {startAt !== undefined && <Typography variant="caption" className="-my-3 text-center">{describeRefundTerms(startAt, timeZone)}</Typography>}
      <RequestButton {...props} />
    </>
  );
};
