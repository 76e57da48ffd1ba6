import {type FC} from 'react';
import {View} from 'react-native';
import {Typography} from '@/components/blocks/Typography/Typography';
import {type Metric} from './describeMetrics';

export const ChangeLabel: FC<Pick<Metric, 'change' | 'previousValue'>> = ({change, previousValue}) => (
  <View className="flex-row flex-wrap items-center gap-x-4">
    {change && <Typography variant="label" tone={change.tone} className="text-[12px]">{change.text}</Typography>}
    <Typography variant="caption" className="text-[12px]">{change ? 'vs' : 'Before:'} {previousValue}</Typography>
  </View>
);
