import {MEGABYTE} from '@repside/contract/limits';
import {type FC} from 'react';
import {View} from 'react-native';
import {ProgressBar} from '@/components/blocks/ProgressBar/ProgressBar';
import {TextLink} from '@/components/blocks/TextLink/TextLink';
import {Typography} from '@/components/blocks/Typography/Typography';
import {useIsOnline} from '@/hooks/useIsOnline';
import {useQueuedUpload} from '@/hooks/useQueuedUpload';
import {useRuntime} from '@/hooks/useRuntime';
import {type QueuedUpload} from '@/utils/UploadService/UploadService';

const formatMegabytes = (bytes: number): string => (bytes / MEGABYTE).toFixed(1);

function describeUpload({state, sentBytes, sizeBytes}: QueuedUpload, isOnline: boolean): string {
  if (state === 'clip_missing') return 'The clip is no longer on this device. Cancel and post it again.';
  if (state === 'refused') return 'The upload was turned down. Retry, or cancel and post it again.';
  if (!isOnline) return 'Paused. It goes on when you’re back online.';
  if (state === 'interrupted') return 'Connection lost. Trying again shortly.';
  if (state === 'queued') return 'Waiting for another upload';
  return `${formatMegabytes(sentBytes)} of ${formatMegabytes(sizeBytes)} MB`;
}

/** The live progress of a video whose status is `uploading`. */
export const UploadProgress: FC<{videoId: string}> = ({videoId}) => {
  const {uploads} = useRuntime();
  const isOnline = useIsOnline();
  const upload = useQueuedUpload(videoId);
  if (!upload) return <Typography variant="caption">This upload was started on another device or sign-in. Finish it there, or cancel it.</Typography>;

  const canRetry = isOnline && (upload.state === 'interrupted' || upload.state === 'refused');
  return (
    <View className="gap-3">
      <ProgressBar label="Upload progress" fraction={upload.sentBytes / upload.sizeBytes} />
      <View className="flex-row items-center gap-15">
        <Typography variant="caption" className="flex-1">{describeUpload(upload, isOnline)}</Typography>
        {canRetry && <TextLink label="Retry" onPress={() => uploads.retryUpload(videoId)} />}
      </View>
    </View>
  );
};
