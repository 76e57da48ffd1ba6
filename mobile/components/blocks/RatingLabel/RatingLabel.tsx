import {formatCount} from '@repside/contract/text';
import {type FC} from 'react';
import {View} from 'react-native';
import {Badge} from '../Badge/Badge';
import {Icon} from '../Icon/Icon';
import {Typography} from '../Typography/Typography';
import {formatRating} from '@/utils/displayTrainer';

/** A trainer's average and review count, or "New" without reviews. */
export const RatingLabel: FC<{ratingAvg: number; ratingCount: number}> = ({ratingAvg, ratingCount}) => {
  if (ratingCount === 0) return <Badge variant="good" label="New" className="self-start" />;
  const rating = formatRating(ratingAvg);
  return (
    <View accessible role="img" aria-label={`Rated ${rating} in ${formatCount(ratingCount, 'review')}`} className="flex-row items-center gap-3">
      <Icon name="star" size={16} tone="star" />
      <Typography variant="strong">{rating}</Typography>
      <Typography variant="caption">({ratingCount})</Typography>
    </View>
  );
};
