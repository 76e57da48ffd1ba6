import {useNavigation} from '@react-navigation/native';
import {SPORT_LABELS} from '@repside/contract/sports';
import {type FC} from 'react';
import {View} from 'react-native';
import {type Video} from '@/generated/types.gen';
import {formatClipLength, formatLikeCount} from '@/utils/formatVideo';
import {mergeClasses} from '@/utils/mergeClasses';
import {Icon} from '../Icon/Icon';
import {Scrim} from '../Scrim/Scrim';
import {Touchable} from '../Touchable/Touchable';
import {Typography} from '../Typography/Typography';
import {VideoPoster} from '../VideoPoster/VideoPoster';

/** A poster that opens its video. `className` sets the size. */
export const VideoTile: FC<{video: Video; className: string}> = ({video, className}) => {
  const navigation = useNavigation();
  const title = video.caption || SPORT_LABELS[video.sport];
  return (
    <Touchable
      aria-label={`Play: ${title}`}
      onPress={() => navigation.navigate('Video', {videoId: video.id})}
      className={mergeClasses('justify-end overflow-hidden rounded-md bg-black', className)}
    >
      <VideoPoster sport={video.sport} url={video.posterUrl} />
      <View className="gap-3 px-8 pb-7 pt-28">
        <Scrim edge="bottom" />
        <Typography variant="label" tone="white" numberOfLines={2} maxFontSizeMultiplier={1.3}>{title}</Typography>
        <View className="flex-row items-center gap-3">
          <Icon name="play" size={15} tone="white" />
          <Typography variant="caption" tone="white" maxFontSizeMultiplier={1.2} className="flex-1">{formatClipLength(video.durationSeconds)}</Typography>
          <Icon name="heart" size={13} tone="white" />
          <Typography variant="caption" tone="white" maxFontSizeMultiplier={1.2}>{formatLikeCount(video.likeCount)}</Typography>
        </View>
      </View>
    </Touchable>
  );
};
