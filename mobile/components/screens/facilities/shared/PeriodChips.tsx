import {METRIC_DAY_COUNTS, type MetricDayCount} from '@repside/contract/facilities';
import {type FC} from 'react';
import {View} from 'react-native';
import {Chip} from '@/components/blocks/Chip/Chip';

export const PeriodChips: FC<{value: MetricDayCount; onChange(dayCount: MetricDayCount): void}> = ({value, onChange}) => (
  <View role="group" aria-label="Period" className="-my-4 flex-row flex-wrap gap-x-6">
    {METRIC_DAY_COUNTS.map((dayCount) => <Chip key={dayCount} label={`${dayCount} days`} isSelected={dayCount === value} onPress={() => onChange(dayCount)} />)}
  </View>
);
