import {useNavigation} from '@react-navigation/native';
import {ROLE_LABELS} from '@repside/contract/roles';
import {SPORT_LABELS} from '@repside/contract/sports';
import {VIDEO_KIND_LABELS} from '@repside/contract/videos';
import {type FC, useState} from 'react';
import {View} from 'react-native';
import {Avatar} from '@/components/blocks/Avatar/Avatar';
import {Icon} from '@/components/blocks/Icon/Icon';
import {Touchable} from '@/components/blocks/Touchable/Touchable';
import {Typography} from '@/components/blocks/Typography/Typography';
import {type Video} from '@/generated/types.gen';
import {useMember} from '@/hooks/useAccount';
import {formatElapsedTime} from '@/utils/displayTime';
import {SPORT_ICONS} from '@/utils/sportIcons';

// About three lines on a 390-point screen.
const COLLAPSED_CAPTION_LENGTH = 100;

const shortenCaption = (caption: string): string => `${caption.slice(0, COLLAPSED_CAPTION_LENGTH).replace(/ \S*$/, '')}…`;

export const SlideDetails: FC<{video: Video}> = ({video}) => {
  const navigation = useNavigation();
  const [isExpanded, setIsExpanded] = useState(false);
  const {author, caption} = video;
  const isOwn = useMember().id === author.id;
  // Other trainers' videos are visible only while they are verified.
  const isVerified = author.role === 'trainer' && !isOwn;
  const openAuthor = (): void => {
    if (author.role === 'trainer') navigation.navigate('TrainerProfile', {trainerId: author.id});
    else navigation.navigate('AuthorVideos', {authorId: author.id});
  };
  return (
    <View className="mt-80 flex-1 gap-8">
      <Touchable onPress={openAuthor} className="max-w-full flex-row items-center gap-10 self-start">
        <Avatar name={author.name} url={author.avatarUrl} />
        <View className="shrink">
          <View className="flex-row items-center gap-5">
            <Typography variant="figure" tone="white" numberOfLines={2} maxFontSizeMultiplier={1.3} className="shrink text-[22px]">{author.name}</Typography>
            {isVerified && <Icon name="check-decagram" size={17} tone="white" />}
          </View>
          <Typography variant="caption" tone="white">{isVerified ? 'Verified trainer' : ROLE_LABELS[author.role]} · {author.location}</Typography>
        </View>
      </Touchable>
      {caption.length > COLLAPSED_CAPTION_LENGTH
        ? (
            <Touchable aria-expanded={isExpanded} onPress={() => setIsExpanded(!isExpanded)}>
              <Typography tone="white" maxFontSizeMultiplier={1.4}>
                {isExpanded ? caption : shortenCaption(caption)}
                <Typography variant="strong" tone="white" maxFontSizeMultiplier={1.4}>{isExpanded ? ' less' : ' more'}</Typography>
              </Typography>
            </Touchable>
          )
        : caption.length > 0 && <Typography tone="white" maxFontSizeMultiplier={1.4}>{caption}</Typography>}
      <View className="flex-row items-center gap-5">
        <Icon name={SPORT_ICONS[video.sport]} size={15} tone="hero-muted" />
        <Typography variant="label" tone="hero-muted" className="shrink">
          {SPORT_LABELS[video.sport]} · {VIDEO_KIND_LABELS[video.kind]} · {formatElapsedTime(video.createdAt)}
        </Typography>
      </View>
    </View>
  );
};
