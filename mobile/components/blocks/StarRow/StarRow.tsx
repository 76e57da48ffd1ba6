import {range} from 'es-toolkit';
import {type FC} from 'react';
import {View} from 'react-native';
import {Icon, type IconName} from '../Icon/Icon';
import {formatRating} from '@/utils/displayTrainer';

function getStarIcon(fillRatio: number): IconName {
  if (fillRatio >= 0.75) return 'star';
  return fillRatio >= 0.25 ? 'star-half-full' : 'star-outline';
}

export const StarRow: FC<{stars: number}> = ({stars}) => (
  <View accessible role="img" aria-label={`${Number(formatRating(stars))} out of 5 stars`} className="flex-row">
    {range(5).map((index) => <Icon key={index} name={getStarIcon(stars - index)} size={16} tone="star" />)}
  </View>
);
