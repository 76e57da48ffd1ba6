import {type Explanation, explanationSchema, TRAINER_REASON_LABELS} from '@repside/contract/inputs/bookings';
import {useStore} from '@tanstack/react-form';
import {useQuery} from '@tanstack/react-query';
import {type FC, type PropsWithChildren} from 'react';
import {ChipField} from '@/components/blocks/ChipField/ChipField';
import {ConfirmSheet} from '@/components/blocks/ConfirmSheet/ConfirmSheet';
import {TextField} from '@/components/blocks/TextField/TextField';
import {getBookingOptions} from '@/generated/@tanstack/react-query.gen';
import {bindField, useRequestForm} from '@/hooks/useRequestForm';

interface ReasonSheetProps {
  bookingId: string;
  title: string;
  text: string;
  confirmLabel: string;
  sendRequest(input: Explanation): Promise<unknown>;
  onClose(): void;
}

const REASON_OPTIONS = Object.entries(TRAINER_REASON_LABELS).map(([value, label]) => ({value, label}));

/** Confirms a trainer's decline or cancellation, with an optional reason. A minor without a guardian gets preset reasons only. */
export const ReasonSheet: FC<PropsWithChildren<ReasonSheetProps>> = ({bookingId, sendRequest, children, ...sheet}) => {
  const {data: booking} = useQuery(getBookingOptions({path: {id: bookingId}}));
  const form = useRequestForm({defaultValues: {reason: null as string | null, message: ''}, schema: explanationSchema, sendRequest, onSuccess: sheet.onClose});
  const isSubmitting = useStore(form.store, (state) => state.isSubmitting);
  return (
    <ConfirmSheet {...sheet} isPending={isSubmitting} onConfirm={form.handleSubmit}>
      {children}
      <form.Field name="reason">{(field) => <ChipField label="Reason (optional)" options={REASON_OPTIONS} {...bindField(field)} />}</form.Field>
      {booking?.allowsFreeText && <form.Field name="message">{(field) => <TextField label="Message (optional)" {...bindField(field)} />}</form.Field>}
    </ConfirmSheet>
  );
};
