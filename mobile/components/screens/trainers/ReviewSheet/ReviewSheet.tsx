import {MAX_REVIEW_LENGTH, REVIEW_EDIT_DAYS, type ReviewInput, reviewInputSchema} from '@repside/contract/inputs/reviews';
import {useQuery} from '@tanstack/react-query';
import {pick} from 'es-toolkit';
import {type FC} from 'react';
import {FieldFrame} from '@/components/blocks/FieldFrame/FieldFrame';
import {FormSheet} from '@/components/blocks/FormSheet/FormSheet';
import {MultiChipField} from '@/components/blocks/MultiChipField/MultiChipField';
import {TextField} from '@/components/blocks/TextField/TextField';
import {Typography} from '@/components/blocks/Typography/Typography';
import {getBookingReviewOptions} from '@/generated/@tanstack/react-query.gen';
import {saveBookingReview} from '@/generated/sdk.gen';
import {bindField, useRequestForm} from '@/hooks/useRequestForm';
import {showToast} from '@/utils/toasts';
import {StarPicker} from '../StarPicker/StarPicker';
import {buildSpecialtyOptions} from '../trainerOptions';

export const ReviewSheet: FC<{bookingId: string; initialValues: ReviewInput; onClose(): void}> = ({bookingId, initialValues, onClose}) => {
  const path = {id: bookingId};
  const options = buildSpecialtyOptions(useQuery(getBookingReviewOptions({path})).data?.specialtyOptions ?? initialValues.specialties);
  const form = useRequestForm({
    defaultValues: pick(initialValues, ['stars', 'text', 'specialties']),
    schema: reviewInputSchema,
    sendRequest: (body) => saveBookingReview({path, body}),
    onSuccess() {
      showToast({kind: 'success', title: 'Review posted'});
      onClose();
    },
  });
  return (
    <FormSheet form={form} title="Your review" submitLabel="Post review" onClose={onClose}>
      <form.Field name="stars">
        {(field) => <FieldFrame label="Rating" error={bindField(field).error}><StarPicker {...bindField(field)} /></FieldFrame>}
      </form.Field>
      <form.Field name="specialties">{(field) => <MultiChipField label="What did you work on?" options={options} {...bindField(field)} />}</form.Field>
      <form.Field name="text">
        {(field) => (
          <TextField multiline label="What should other families know?" hint={`${field.state.value.length} of ${MAX_REVIEW_LENGTH}`} {...bindField(field)} />
        )}
      </form.Field>
      <Typography variant="caption">
        Reviews are public, and we remove the name of an athlete under 18. You can edit yours for {REVIEW_EDIT_DAYS} days after you first post it.
      </Typography>
    </FormSheet>
  );
};
