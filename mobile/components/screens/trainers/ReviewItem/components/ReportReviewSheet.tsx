import {REVIEW_REPORT_REASON_LABELS, REVIEW_REPORT_REASONS, type ReviewReportReason, reviewReportSchema} from '@repside/contract/inputs/reviews';
import {type FC} from 'react';
import {FormButton} from '@/components/blocks/FormButton/FormButton';
import {RadioField} from '@/components/blocks/RadioField/RadioField';
import {Sheet} from '@/components/blocks/Sheet/Sheet';
import {reportReview} from '@/generated/sdk.gen';
import {bindField, useRequestForm} from '@/hooks/useRequestForm';
import {showToast} from '@/utils/toasts';

const REASON_OPTIONS = REVIEW_REPORT_REASONS.map((value) => ({value, label: REVIEW_REPORT_REASON_LABELS[value]}));

export const ReportReviewSheet: FC<{reviewId: string; onClose(): void}> = ({reviewId, onClose}) => {
  const form = useRequestForm({
    defaultValues: {reason: null as ReviewReportReason | null},
    schema: reviewReportSchema,
    sendRequest: (body) => reportReview({path: {id: reviewId}, body}),
    onSuccess() {
      showToast({kind: 'success', title: 'Report sent', text: 'Repside will look at this review.'});
      onClose();
    },
  });
  return (
    <Sheet title="Report this review" onClose={onClose}>
      <form.Field name="reason">
        {(field) => (
          <RadioField
            label="What’s wrong with the review or its reply?"
            hint="The writer won’t see who reported it."
            options={REASON_OPTIONS}
            {...bindField(field)}
          />
        )}
      </form.Field>
      <FormButton form={form} label="Send report" />
    </Sheet>
  );
};
