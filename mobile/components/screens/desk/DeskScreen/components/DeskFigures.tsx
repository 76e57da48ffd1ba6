import {type FC} from 'react';
import {View} from 'react-native';
import {Typography} from '@/components/blocks/Typography/Typography';
import {type DeskOverview} from '@/generated/types.gen';

export const DeskFigures: FC<Pick<DeskOverview, 'counts'>> = ({counts}) => {
  const figures = [
    {label: 'to review', count: counts.flagged},
    {label: 'reported', count: counts.problems + counts.reviews + counts.videos},
    {label: 'to spot-check', count: counts.automatic},
  ];
  return (
    <View className="flex-row pb-3">
      {figures.map(({label, count}) => (
        <View key={label} className="flex-1 items-center">
          <Typography variant="title" tone="white">{count}</Typography>
          <Typography variant="caption" tone="hero-muted" className="text-center">{label}</Typography>
        </View>
      ))}
    </View>
  );
};
