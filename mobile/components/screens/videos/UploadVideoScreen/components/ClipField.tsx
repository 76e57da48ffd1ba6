import {MAX_VIDEO_SECONDS} from '@repside/contract/videos';
import {useMutation} from '@tanstack/react-query';
import {type FC} from 'react';
import {View} from 'react-native';
import {Button} from '@/components/blocks/Button/Button';
import {Callout} from '@/components/blocks/Callout/Callout';
import {Gradient} from '@/components/blocks/Gradient/Gradient';
import {Icon} from '@/components/blocks/Icon/Icon';
import {Typography} from '@/components/blocks/Typography/Typography';
import {VideoPlayer} from '@/components/blocks/VideoPlayer/VideoPlayer';
import {HERO_GRADIENT} from '@/theme/palettes';
import {type FieldProps} from '@/types/FieldProps';
import {type PickedFile} from '@/types/PickedFile';
import {pickClip} from '@/utils/device/pickClip';
import {DeviceError} from '@/utils/requestErrors';

const describePickError = (error: Error): string => (error instanceof DeviceError ? error.message : 'We couldn’t open that clip. Try another one.');

export const ClipField: FC<Omit<FieldProps<PickedFile | null>, 'label'>> = ({value, onChange, error}) => {
  const pick = useMutation({meta: {skipRefresh: true, skipErrorToast: true}, mutationFn: pickClip, onSuccess: (clip) => clip && onChange(clip)});
  const message = pick.error ? describePickError(pick.error) : error;
  return (
    <View className="gap-10">
      {value
        ? <VideoPlayer key={value.uri} url={value.uri} className="h-260" />
        : (
            <View className="min-h-170 items-center justify-center gap-3 overflow-hidden rounded-md bg-black p-20">
              <Gradient colors={HERO_GRADIENT} />
              <Icon name="movie-open-play-outline" size={40} tone="white" />
              <Typography variant="title" tone="white" className="text-center">Show your best rep</Typography>
              <Typography tone="hero-muted" className="text-center">Up to {MAX_VIDEO_SECONDS} seconds. We remove its location data.</Typography>
            </View>
          )}
      <View className="flex-row gap-10">
        <Button
          variant="secondary"
          icon="image-multiple-outline"
          label={value ? 'Change clip' : 'Choose clip'}
          className="flex-1 px-10"
          onPress={() => pick.mutate('library')}
        />
        <Button variant="secondary" icon="record-circle-outline" label="Record" className="flex-1 px-10" onPress={() => pick.mutate('camera')} />
      </View>
      {message ? <Callout variant="danger" text={message} /> : null}
    </View>
  );
};
