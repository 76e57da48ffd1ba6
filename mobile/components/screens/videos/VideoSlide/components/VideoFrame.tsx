import {type FC, type PropsWithChildren} from 'react';
import {View} from 'react-native';
import {VideoPoster} from '@/components/blocks/VideoPoster/VideoPoster';
import {type Video} from '@/generated/types.gen';

// Anything wider than about 9:16 would lose too much at the sides if it filled the screen.
const MAX_FULL_SCREEN_ASPECT_RATIO = 0.6;

/** The area of a slide that the picture occupies, with the poster behind `children`. */
export const VideoFrame: FC<PropsWithChildren<{video: Video}>> = ({video, children}) => {
  const aspectRatio = video.width / video.height;
  return (
    <View className="absolute bottom-0 left-0 right-0 top-0 justify-center">
      <View style={aspectRatio > MAX_FULL_SCREEN_ASPECT_RATIO ? {width: '100%', aspectRatio} : {flex: 1}}>
        <VideoPoster sport={video.sport} url={video.posterUrl} iconSize={96} />
        {children}
      </View>
    </View>
  );
};
