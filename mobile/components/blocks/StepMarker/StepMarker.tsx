import {type FC} from 'react';
import {View} from 'react-native';
import {mergeClasses} from '@/utils/mergeClasses';
import {Icon} from '../Icon/Icon';
import {Typography} from '../Typography/Typography';

export const StepMarker: FC<{number: number; isDone?: boolean}> = ({number, isDone}) => (
  <View role="img" aria-label={isDone ? 'Done' : 'To do'} className={mergeClasses('h-34 w-34 items-center justify-center rounded-full', isDone ? 'bg-good-tint' : 'bg-fill')}>
    {isDone ? <Icon name="check" size={20} tone="good" /> : <Typography variant="figure" allowFontScaling={false} className="text-[18px]">{number}</Typography>}
  </View>
);
