import {type Explanation, explanationSchema, TRAINER_REASON_LABELS} from '@repside/contract/inputs/bookings';
import {useQuery} from '@tanstack/react-query';
import {type FC} from 'react';
import {ChipField} from '@/components/blocks/ChipField/ChipField';
import {FormSheet} from '@/components/blocks/FormSheet/FormSheet';
import {TextField} from '@/components/blocks/TextField/TextField';
import {Typography} from '@/components/blocks/Typography/Typography';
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
export const ReasonSheet: FC<ReasonSheetProps> = ({bookingId, title, text, confirmLabel, sendRequest, onClose}) => {
  const {data: booking} = useQuery(getBookingOptions({path: {id: bookingId}}));
  const form = useRequestForm({defaultValues: {reason: null as string | null, message: ''}, schema: explanationSchema, sendRequest, onSuccess: onClose});
  return (
    <FormSheet form={form} title={title} submitLabel={confirmLabel} onClose={onClose}>
      <Typography>{text}</Typography>
      <form.Field name="reason">{(field) => <ChipField label="Reason (optional)" options={REASON_OPTIONS} {...bindField(field)} />}</form.Field>
      {booking?.allowsFreeText && <form.Field name="message">{(field) => <TextField label="Message (optional)" {...bindField(field)} />}</form.Field>}
    </FormSheet>
  );
};
