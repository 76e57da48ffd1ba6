import {PROBLEM_REASON_LABELS, problemSchema} from '@repside/contract/inputs/bookings';
import {formatMoney} from '@repside/contract/money';
import {type FC} from 'react';
import {FormSheet} from '@/components/blocks/FormSheet/FormSheet';
import {RadioField} from '@/components/blocks/RadioField/RadioField';
import {TextField} from '@/components/blocks/TextField/TextField';
import {Typography} from '@/components/blocks/Typography/Typography';
import {reportProblem} from '@/generated/sdk.gen';
import {bindField, useRequestForm} from '@/hooks/useRequestForm';
import {getCounterpartFirstName} from '@/utils/bookingText';
import {type BookingSheetProps} from '../types/BookingSheetProps';

const REASON_OPTIONS = Object.entries(PROBLEM_REASON_LABELS).map(([value, label]) => ({value, label}));

export const ProblemSheet: FC<BookingSheetProps> = ({booking, onClose}) => {
  const form = useRequestForm({
    defaultValues: {reason: '', details: ''},
    schema: problemSchema,
    sendRequest: (body) => reportProblem({path: {id: booking.id}, body}),
    onSuccess: onClose,
  });
  return (
    <FormSheet form={form} title="Report a problem" submitLabel="Send report" onClose={onClose}>
      <Typography>We’ll hold the {formatMoney(booking.receipt.paidCents)} until {getCounterpartFirstName(booking)} refunds it or our team decides.</Typography>
      <form.Field name="reason">{(field) => <RadioField label="What went wrong?" options={REASON_OPTIONS} {...bindField(field)} />}</form.Field>
      <form.Field name="details">{(field) => <TextField multiline label="Details" {...bindField(field)} />}</form.Field>
    </FormSheet>
  );
};
