import {type FC, type PropsWithChildren} from 'react';
import {View} from 'react-native';
import {Card} from '@/components/blocks/Card/Card';
import {Icon, type IconName} from '@/components/blocks/Icon/Icon';
import {RowGroup} from '@/components/blocks/RowGroup/RowGroup';
import {Typography} from '@/components/blocks/Typography/Typography';
import {type ManagedVideo} from '@/generated/types.gen';
import {mergeClasses} from '@/utils/mergeClasses';
import {UploadProgress} from '../../UploadProgress/UploadProgress';

const STATES = {
  pending: {classes: 'bg-fill', tone: 'muted'},
  current: {classes: 'bg-link-tint', tone: 'link'},
  done: {classes: 'bg-good-tint', tone: 'good'},
} as const;

const Step: FC<PropsWithChildren<{title: string; icon: IconName; state: keyof typeof STATES}>> = ({title, icon, state, children}) => (
  <View className="flex-row gap-12 py-12">
    <View className={mergeClasses('h-36 w-36 items-center justify-center rounded-full', STATES[state].classes)}>
      <Icon name={state === 'done' ? 'check' : icon} size={20} tone={STATES[state].tone} />
    </View>
    <View className="flex-1 justify-center">
      <Typography variant="heading" tone={state === 'pending' ? 'muted' : 'ink'}>{title}</Typography>
      {children}
    </View>
  </View>
);

export const UploadSteps: FC<{video: ManagedVideo}> = ({video}) => {
  const isUploading = video.status === 'uploading';
  const isProcessing = video.status === 'processing';
  const isProcessed = !isUploading && !isProcessing;
  const finalState = isProcessed ? 'done' : 'pending';
  return (
    <Card>
      <RowGroup>
        <Step icon="tray-arrow-up" title={isUploading ? 'Uploading' : 'Uploaded'} state={isUploading ? 'current' : 'done'}>
          {isUploading && <UploadProgress videoId={video.id} />}
        </Step>
        <Step icon="movie-cog-outline" title={isProcessed ? 'Processed' : 'Processing'} state={isProcessing ? 'current' : finalState}>
          {isProcessing && <Typography variant="caption">Getting it ready to play. This usually takes under a minute.</Typography>}
        </Step>
        <Step icon="play" title={isProcessed ? 'Published' : 'Ready to watch'} state={finalState}>
          {isUploading && <Typography variant="caption">Uploads run while Repside is open.</Typography>}
          {isProcessing && <Typography variant="caption">You can leave. We’ll let you know.</Typography>}
        </Step>
      </RowGroup>
    </Card>
  );
};
