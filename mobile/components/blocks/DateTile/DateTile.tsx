import {formatLocalDate} from '@repside/contract/formatTime';
import {type LocalDate} from '@repside/contract/time';
import {type FC} from 'react';
import {View} from 'react-native';
import {mergeClasses} from '@/utils/mergeClasses';
import {Typography} from '../Typography/Typography';

interface DateTileProps {
  date: LocalDate;
  /** Replaces the day of the month. */
  figure?: string;
  isSelected?: boolean;
  className?: string;
}

export const DateTile: FC<DateTileProps> = ({date, figure = formatLocalDate(date, 'dayOfMonth'), isSelected, className}) => (
  <View className={mergeClasses('min-w-46 items-center rounded-[8px] bg-fill py-5', isSelected && 'bg-accent', className)}>
    <Typography variant="caption" tone={isSelected ? 'white' : 'muted'}>{formatLocalDate(date, 'weekday')}</Typography>
    <Typography variant="figure" tone={isSelected ? 'white' : 'ink'} className="text-[20px]">{figure}</Typography>
  </View>
);
