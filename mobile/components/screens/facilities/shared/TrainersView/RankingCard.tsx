import {useNavigation} from '@react-navigation/native';
import {formatSports} from '@repside/contract/sports';
import {formatCount} from '@repside/contract/text';
import {orderBy} from 'es-toolkit';
import {type FC, type ReactNode, useState} from 'react';
import {View} from 'react-native';
import {Avatar} from '@/components/blocks/Avatar/Avatar';
import {Card} from '@/components/blocks/Card/Card';
import {Chip} from '@/components/blocks/Chip/Chip';
import {ChipCarousel} from '@/components/blocks/ChipCarousel/ChipCarousel';
import {RowGroup} from '@/components/blocks/RowGroup/RowGroup';
import {Touchable} from '@/components/blocks/Touchable/Touchable';
import {Typography} from '@/components/blocks/Typography/Typography';
import {type RankedTrainer} from '@/generated/types.gen';
import {ChangeLabel} from '../ChangeLabel';
import {describeBookings, describeHours, describeRevenue, type Metric} from '../describeMetrics';
import {RatioBar} from '../RatioBar';

interface Ranking {
  label: string;
  getScore(trainer: RankedTrainer): number;
  /** Absent for the rating, which has no period. */
  describeMetric?(trainer: RankedTrainer): Metric;
}

const BY_SESSIONS: Ranking = {label: 'Sessions', getScore: ({current}) => current.bookingCount, describeMetric: describeBookings};
export const BY_REVENUE: Ranking = {label: 'Revenue', getScore: ({current}) => current.revenueCents, describeMetric: describeRevenue};

const RANKINGS: Ranking[] = [
  BY_SESSIONS,
  {label: 'Hours', getScore: ({current}) => current.bookedMinutes, describeMetric: describeHours},
  BY_REVENUE,
  {label: 'Rating', getScore: ({ratingAvg}) => ratingAvg},
];

function describeTrainer({linkId, isListed, sports}: RankedTrainer): string {
  if (!linkId) return 'Unlinked';
  return isListed ? formatSports(sports) : 'Not bookable right now';
}

interface RankingCardProps {
  facilityId: string;
  trainers: RankedTrainer[];
  dayCount: number;
  initialRanking?: Ranking;
}

export const RankingCard: FC<RankingCardProps> = ({facilityId, trainers, dayCount, initialRanking = BY_SESSIONS}) => {
  const navigation = useNavigation();
  const [ranking, setRanking] = useState(initialRanking);
  const topScore = Math.max(1, ...trainers.map(ranking.getScore));

  const renderTrainer = (trainer: RankedTrainer, index: number): ReactNode => {
    const metric = ranking.describeMetric?.(trainer);
    const rating = trainer.ratingCount > 0 ? trainer.ratingAvg.toFixed(1) : '–';
    return (
      <Touchable key={trainer.id} className="flex-row items-center gap-10 py-10" onPress={() => navigation.navigate('FacilityTrainer', {facilityId, trainerId: trainer.id})}>
        <Typography variant="figure" tone="muted" className="min-w-14 text-[17px]">{index + 1}</Typography>
        <Avatar name={trainer.name} url={trainer.avatarUrl} />
        <View className="flex-1">
          <View className="flex-row items-end gap-8">
            <Typography variant="strong" className="flex-1 pb-1">{trainer.name}</Typography>
            <Typography variant="figure" className="text-[20px]">{metric?.value ?? rating}</Typography>
          </View>
          <View className="flex-row gap-8 pb-5">
            <Typography variant="caption" numberOfLines={1} className="flex-1">{describeTrainer(trainer)}</Typography>
            {metric ? <ChangeLabel {...metric} /> : <Typography variant="caption" className="text-[12px]">{formatCount(trainer.ratingCount, 'review')}</Typography>}
          </View>
          <RatioBar ratio={ranking.getScore(trainer) / topScore} />
        </View>
      </Touchable>
    );
  };
  return (
    <Card title={`Trainers · ${trainers.length}`} trailing={<Typography variant="caption">{ranking.describeMetric ? `Last ${dayCount} days` : 'All reviews'}</Typography>}>
      <ChipCarousel>
        {RANKINGS.map((option) => <Chip key={option.label} label={option.label} isSelected={option === ranking} onPress={() => setRanking(option)} />)}
      </ChipCarousel>
      <RowGroup>{orderBy(trainers, [ranking.getScore], ['desc']).map(renderTrainer)}</RowGroup>
    </Card>
  );
};
