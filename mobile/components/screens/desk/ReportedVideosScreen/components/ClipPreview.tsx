import {type FC} from 'react';
import {View} from 'react-native';
import {Icon} from '@/components/blocks/Icon/Icon';
import {RemoteImage} from '@/components/blocks/RemoteImage/RemoteImage';
import {Touchable} from '@/components/blocks/Touchable/Touchable';
import {VideoPlayer} from '@/components/blocks/VideoPlayer/VideoPlayer';
import {type ReportedVideo} from '@/generated/types.gen';

/** Shows the poster until it is tapped, so that a queue holds one player at most. */
export const ClipPreview: FC<{video: ReportedVideo; isOpen: boolean; onOpen(): void}> = ({video, isOpen, onOpen}) => {
  if (isOpen) return <VideoPlayer url={video.videoUrl} className="h-220" />;
  return (
    <Touchable aria-label={`Open the clip by ${video.authorName}`} onPress={onOpen} className="h-220 items-center justify-center overflow-hidden rounded-md bg-black">
      <RemoteImage url={video.posterUrl} />
      <View className="h-56 w-56 items-center justify-center rounded-full bg-[#000000a6]"><Icon name="play" size={32} tone="white" /></View>
    </Touchable>
  );
};
