import {ROLE_LABELS} from '@repside/contract/roles';
import {formatSports} from '@repside/contract/sports';
import {type FC} from 'react';
import {View} from 'react-native';
import {PersonHero} from '@/components/blocks/PersonHero/PersonHero';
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
    <View className="gap-5 pb-5">
      <PersonHero name={author.name} avatarUrl={author.avatarUrl} caption={`${formatSports(sports)} · ${author.location}`} badge={ROLE_LABELS[author.role]} />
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
