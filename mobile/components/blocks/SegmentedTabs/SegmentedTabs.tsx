import {type ReactElement} from 'react';
import {View} from 'react-native';
import {type Option} from '@/types/FieldProps';
import {mergeClasses} from '@/utils/mergeClasses';
import {Touchable} from '../Touchable/Touchable';
import {Typography} from '../Typography/Typography';

interface SegmentedTabsProps<Value> {
  options: readonly Option<NoInfer<Value>>[];
  value: Value;
  onChange(value: NoInfer<Value>): void;
  className?: string;
}

export const SegmentedTabs = <Value,>({options, value, onChange, className}: SegmentedTabsProps<Value>): ReactElement => (
  <View role="tablist" className={mergeClasses('flex-row rounded-md bg-fill px-3', className)}>
    {options.map((option) => {
      const isSelected = option.value === value;
      return (
        <Touchable key={String(option.value)} role="tab" aria-selected={isSelected} onPress={() => onChange(option.value)} className="flex-1 py-3">
          <View className={mergeClasses('grow justify-center rounded-[8px] p-3', isSelected ? 'bg-card' : 'bg-fill')}>
            <Typography variant="strong" tone={isSelected ? 'ink' : 'muted'} className="text-center">{option.label}</Typography>
          </View>
        </Touchable>
      );
    })}
  </View>
);
