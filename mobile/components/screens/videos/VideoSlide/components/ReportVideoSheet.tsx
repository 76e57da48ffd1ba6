import {videoReportSchema} from '@repside/contract/inputs/videos';
import {VIDEO_REPORT_REASON_LABELS, VIDEO_REPORT_REASONS, type VideoReportReason} from '@repside/contract/videos';
import {useQueryClient} from '@tanstack/react-query';
import {type FC} from 'react';
import {View} from 'react-native';
import {FieldFrame} from '@/components/blocks/FieldFrame/FieldFrame';
import {FormButton} from '@/components/blocks/FormButton/FormButton';
import {ListRow} from '@/components/blocks/ListRow/ListRow';
import {Sheet} from '@/components/blocks/Sheet/Sheet';
import {reportVideo} from '@/generated/sdk.gen';
import {bindField, useRequestForm} from '@/hooks/useRequestForm';
import {showToast} from '@/utils/toasts';
import {removeFeedVideos} from '@/utils/videoCache';
import {useLeaveVideoScreen} from '../../useLeaveVideoScreen';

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
          <FieldFrame label="What’s wrong with it?" hint="They won’t know who reported it. If a child is in danger, call 911." error={bindField(field).error}>
            <View role="radiogroup" aria-label="Reason">
              {VIDEO_REPORT_REASONS.map((reason) => (
                <ListRow
                  key={reason}
                  title={VIDEO_REPORT_REASON_LABELS[reason]}
                  isSelected={reason === field.state.value}
                  onPress={() => field.handleChange(reason)}
                />
              ))}
            </View>
          </FieldFrame>
        )}
      </form.Field>
      <FormButton form={form} label="Send report" />
    </Sheet>
  );
};
