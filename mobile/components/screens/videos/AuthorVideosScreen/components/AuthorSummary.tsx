import {ROLE_LABELS} from '@repside/contract/roles';
import {formatSports} from '@repside/contract/sports';
import {type FC} from 'react';
import {View} from 'react-native';
import {Avatar} from '@/components/blocks/Avatar/Avatar';
import {Badge} from '@/components/blocks/Badge/Badge';
import {Typography} from '@/components/blocks/Typography/Typography';
import {type AuthorPage} from '@/generated/types.gen';
import {formatVenueTime} from '@/utils/displayTime';
import {formatLikeCount} from '@/utils/formatVideo';

export const AuthorSummary: FC<{summary: AuthorPage}> = ({summary: {author, sports, videoCount, likeCount, items: [latestVideo]}}) => {
  const videoNoun = author.role === 'athlete' ? 'highlight' : 'video';
  const figures = [
    {value: String(videoCount), label: videoCount === 1 ? videoNoun : `${videoNoun}s`},
    {value: formatLikeCount(likeCount), label: likeCount === 1 ? 'like' : 'likes'},
    {value: latestVideo ? formatVenueTime(latestVideo.createdAt, 'monthDay') : '–', label: 'last posted'},
  ];
  return (
    <View className="gap-15 pb-5">
      <View className="flex-row items-center gap-12">
        <Avatar name={author.name} url={author.avatarUrl} size={84} />
        <View className="flex-1 items-start gap-3">
          <Typography role="heading" variant="title" tone="white" className="text-[32px]">{author.name}</Typography>
          <Typography tone="hero-muted">{formatSports(sports)} · {author.location}</Typography>
          <Badge variant="role" label={ROLE_LABELS[author.role]} />
        </View>
      </View>
      <View className="flex-row">
        {figures.map(({value, label}) => (
          <View key={label} className="flex-1 items-center">
            <Typography variant="figure" tone="white">{value}</Typography>
            <Typography variant="caption" tone="hero-muted">{label}</Typography>
          </View>
        ))}
      </View>
    </View>
  );
};
