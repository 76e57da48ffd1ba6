import {VIDEO_KIND_LABELS} from '@repside/contract/videos';
import {useQuery} from '@tanstack/react-query';
import {type FC} from 'react';
import {View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {getVideoOptions} from '@/generated/@tanstack/react-query.gen';
import {type ScreenProps} from '@/routes/defineScreen';
import {isAccessDenied} from '@/utils/requestErrors';
import {VideoPage} from '../VideoPage/VideoPage';
import {VideoPlaceholder} from '../VideoPlaceholder/VideoPlaceholder';
import {VideoSlide} from '../VideoSlide/VideoSlide';

export const VideoScreen: FC<ScreenProps<'Video'>> = ({route}) => {
  const insets = useSafeAreaInsets();
  const query = useQuery(getVideoOptions({path: {id: route.params.videoId}}));
  const video = isAccessDenied(query.error) ? undefined : query.data;
  return (
    <VideoPage title={video ? VIDEO_KIND_LABELS[video.kind] : 'Clip'} leading="back">
      {video ? <VideoSlide video={video} playback="active" /> : <VideoPlaceholder query={query} />}
      <View style={{height: insets.bottom}} />
    </VideoPage>
  );
};
