import {videoReportSchema} from '@repside/contract/inputs/videos';
import {VIDEO_REPORT_REASON_LABELS, VIDEO_REPORT_REASONS, type VideoReportReason} from '@repside/contract/videos';
import {useQueryClient} from '@tanstack/react-query';
import {type FC} from 'react';
import {FormButton} from '@/components/blocks/FormButton/FormButton';
import {RadioField} from '@/components/blocks/RadioField/RadioField';
import {Sheet} from '@/components/blocks/Sheet/Sheet';
import {reportVideo} from '@/generated/sdk.gen';
import {bindField, useRequestForm} from '@/hooks/useRequestForm';
import {showToast} from '@/utils/toasts';
import {removeFeedVideos} from '@/utils/videoCache';
import {useLeaveVideoScreen} from '../../useLeaveVideoScreen';

const REASON_OPTIONS = VIDEO_REPORT_REASONS.map((value) => ({value, label: VIDEO_REPORT_REASON_LABELS[value]}));

export const ReportVideoSheet: FC<{videoId: string; onClose(): void}> = ({videoId, onClose}) => {
  const queryClient = useQueryClient();
  const leaveScreen = useLeaveVideoScreen();
  const form = useRequestForm({
    defaultValues: {reason: null as VideoReportReason | null},
    schema: videoReportSchema,
    sendRequest: (body) => reportVideo({path: {id: videoId}, body}),
    onSuccess() {
      onClose();
      leaveScreen();
      removeFeedVideos(queryClient, (video) => video.id === videoId);
      showToast({kind: 'success', title: 'Reported. You won’t see that clip again.'});
    },
  });
  return (
    <Sheet title="Report this clip" onClose={onClose}>
      <form.Field name="reason">
        {(field) => (
          <RadioField
            label="What’s wrong with it?"
            hint="They won’t know who reported it. If a child is in danger, call 911."
            options={REASON_OPTIONS}
            {...bindField(field)}
          />
        )}
      </form.Field>
      <FormButton form={form} label="Send report" />
    </Sheet>
  );
};
