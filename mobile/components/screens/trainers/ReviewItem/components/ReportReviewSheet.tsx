import {REVIEW_REPORT_REASON_LABELS, REVIEW_REPORT_REASONS, type ReviewReportReason, reviewReportSchema} from '@repside/contract/inputs/reviews';
import {type FC} from 'react';
import {FieldFrame} from '@/components/blocks/FieldFrame/FieldFrame';
import {FormButton} from '@/components/blocks/FormButton/FormButton';
import {ListRow} from '@/components/blocks/ListRow/ListRow';
import {Sheet} from '@/components/blocks/Sheet/Sheet';
import {reportReview} from '@/generated/sdk.gen';
import {bindField, useRequestForm} from '@/hooks/useRequestForm';
import {showToast} from '@/utils/toasts';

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
          <FieldFrame label="What’s wrong with the review or its reply?" hint="The writer won’t see who reported it." error={bindField(field).error}>
            {REVIEW_REPORT_REASONS.map((reason) => (
              <ListRow
                key={reason}
                title={REVIEW_REPORT_REASON_LABELS[reason]}
                isSelected={reason === field.state.value}
                onPress={() => field.handleChange(reason)}
              />
            ))}
          </FieldFrame>
        )}
      </form.Field>
      <FormButton form={form} label="Send report" />
    </Sheet>
  );
};
