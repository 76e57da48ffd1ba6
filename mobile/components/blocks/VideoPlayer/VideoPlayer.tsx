import {useVideoPlayer, VideoView} from 'expo-video';
import {type FC} from 'react';
import {View} from 'react-native';
import {useRuntime} from '@/hooks/useRuntime';
import {mergeClasses} from '@/utils/mergeClasses';

const FILL_STYLE = {width: '100%', height: '100%'} as const;

/** A player with the platform's controls. `url` is relative to the API's origin, or the URI of a local file. */
export const VideoPlayer: FC<{url: string; className?: string}> = ({url, className}) => {
  const {apiUrl} = useRuntime();
  const player = useVideoPlayer(url.startsWith('/') ? apiUrl + url : url);
  return (
    <View className={mergeClasses('h-320 overflow-hidden rounded-md bg-black', className)}>
      <VideoView player={player} nativeControls playsInline contentFit="contain" surfaceType="textureView" style={FILL_STYLE} />
    </View>
  );
};
