import {formatCount} from '@repside/contract/text';
import {orderBy} from 'es-toolkit';
import {type FC} from 'react';
import {View} from 'react-native';
import {Badge} from '@/components/blocks/Badge/Badge';
import {StarRow} from '@/components/blocks/StarRow/StarRow';
import {Typography} from '@/components/blocks/Typography/Typography';
import {type TrainerProfile} from '@/generated/types.gen';
import {formatRating} from '@/utils/displayTrainer';

export const STARS_DESCENDING = [5, 4, 3, 2, 1];

const StarBar: FC<{stars: number; reviewCount: number; totalCount: number}> = ({stars, reviewCount, totalCount}) => (
  <View accessible role="img" aria-label={`${formatCount(stars, 'star')}: ${formatCount(reviewCount, 'review')}`} className="flex-row items-center gap-8">
    <Typography variant="caption" className="min-w-8 text-center">{stars}</Typography>
    <View className="h-6 flex-1 overflow-hidden rounded-full bg-fill">
      <View className="h-6 rounded-full bg-star" style={{width: `${(100 * reviewCount) / totalCount}%`}} />
    </View>
    <Typography variant="caption" className="min-w-22 text-right">{reviewCount}</Typography>
  </View>
);

/** Requires at least one review. */
export const RatingSummary: FC<{rating: Pick<TrainerProfile, 'ratingAvg' | 'ratingCount' | 'starCounts' | 'specialtyCounts'>}> = ({rating}) => {
  const specialtyCounts = orderBy(Object.entries(rating.specialtyCounts), [([, reviewCount]) => reviewCount], ['desc']);
  return (
    <>
      <View className="flex-row items-center gap-15">
        <View className="items-center gap-2">
          <Typography variant="display">{formatRating(rating.ratingAvg)}</Typography>
          <StarRow stars={rating.ratingAvg} />
          <Typography variant="caption">{formatCount(rating.ratingCount, 'review')}</Typography>
        </View>
        <View className="flex-1">
          {STARS_DESCENDING.map((stars) => (
            <StarBar key={stars} stars={stars} reviewCount={rating.starCounts[stars - 1] ?? 0} totalCount={rating.ratingCount} />
          ))}
        </View>
      </View>
      {specialtyCounts.length > 0 && (
        <View className="gap-5">
          <Typography variant="label" tone="muted">Reviewers worked on</Typography>
          <View className="flex-row flex-wrap gap-5">
            {specialtyCounts.map(([name, reviewCount]) => <Badge key={name} variant="tag" label={`${name} · ${reviewCount}`} />)}
          </View>
        </View>
      )}
    </>
  );
};
