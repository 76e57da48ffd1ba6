import {formatPrice} from '@repside/contract/money';
import {formatSports} from '@repside/contract/sports';
import {type FC} from 'react';
import {useWindowDimensions, View} from 'react-native';
import {Avatar} from '../Avatar/Avatar';
import {Badge} from '../Badge/Badge';
import {Card} from '../Card/Card';
import {Icon} from '../Icon/Icon';
import {RatingLabel} from '../RatingLabel/RatingLabel';
import {Typography} from '../Typography/Typography';
import {type FavouriteTrainer} from '@/generated/types.gen';
import {formatUpcomingTime} from '@/utils/displayTime';
import {formatDistance} from '@/utils/displayTrainer';
import {mergeClasses} from '@/utils/mergeClasses';

interface TrainerCardProps {
  /** A listed trainer. The next free time is shown unless `nextFreeAt` is undefined. */
  trainer: Omit<FavouriteTrainer, 'nextFreeAt'> & Partial<Pick<FavouriteTrainer, 'nextFreeAt'>>;
  /** Shown in place of the trainer's city. */
  distanceMi?: number;
  /** Keeps the bottom right corner free for a control that the caller draws over the card. */
  hasCornerControl?: boolean;
  onPress?(): void;
}

const TAG_COUNT = 2;
const NARROW_WINDOW_WIDTH = 360;

export const TrainerCard: FC<TrainerCardProps> = ({trainer, distanceMi, hasCornerControl, onPress}) => {
  const isNarrow = useWindowDimensions().width < NARROW_WINDOW_WIDTH;
  const location = distanceMi === undefined ? `${trainer.city}, ${trainer.state}` : formatDistance(distanceMi);
  const rate = (
    <>
      <Typography variant="figure">{formatPrice(trainer.hourlyRateCents)}</Typography>
      <Typography variant="caption">per hour</Typography>
    </>
  );
  return (
    <Card onPress={onPress}>
      <View className="flex-row items-start gap-10">
        <Avatar name={trainer.name} url={trainer.avatarUrl} size={isNarrow ? 48 : 64} />
        <View className="flex-1 gap-2">
          <Typography variant="heading">{trainer.name}&nbsp;<Icon name="check-decagram" size={16} tone="good" /></Typography>
          <Typography variant="caption">{[formatSports(trainer.sports), location].filter(Boolean).join(' · ')}</Typography>
          <View className="flex-row flex-wrap items-center justify-between gap-x-10">
            <View><RatingLabel ratingAvg={trainer.ratingAvg} ratingCount={trainer.ratingCount} /></View>
            {isNarrow && <View className="flex-row items-baseline gap-4">{rate}</View>}
          </View>
        </View>
        {!isNarrow && <View className="items-end">{rate}</View>}
      </View>
      <View className={mergeClasses('flex-row flex-wrap items-center justify-between gap-x-10 gap-y-5', hasCornerControl && 'pr-36')}>
        <View className="shrink flex-row flex-wrap gap-5">
          {trainer.specialties.slice(0, TAG_COUNT).map((name) => <Badge key={name} variant="tag" label={name} />)}
        </View>
        {trainer.nextFreeAt ? <Typography variant="label" tone="good">{formatUpcomingTime(trainer.nextFreeAt, trainer.timeZone)}</Typography> : null}
        {trainer.nextFreeAt === null && <Typography variant="caption">No times for 2 weeks</Typography>}
      </View>
    </Card>
  );
};
