import {type ReactElement} from 'react';
import {View} from 'react-native';
import {type Option} from '@/types/FieldProps';
import {mergeClasses} from '@/utils/mergeClasses';
import {Touchable} from '../Touchable/Touchable';
import {Typography} from '../Typography/Typography';

interface OptionGridProps<Value> {
  label: string;
  options: readonly Option<Value>[];
  value: Value | undefined;
  onChange(value: Value): void;
  columnCount: number;
}

/** Selects one of many short options, such as times of day, from equal tiles. */
export const OptionGrid = <Value,>({label, options, value, onChange, columnCount}: OptionGridProps<Value>): ReactElement => (
  <View role="radiogroup" aria-label={label} className="-m-3 flex-row flex-wrap">
    {options.map((option) => {
      const isSelected = option.value === value;
      return (
        <View key={String(option.value)} className="p-3" style={{width: `${Math.floor(10_000 / columnCount) / 100}%`}}>
          <Touchable
            role="radio"
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            className={mergeClasses('grow justify-center rounded-[8px]', isSelected ? 'bg-accent' : 'bg-fill')}
          >
            <Typography variant="strong" tone={isSelected ? 'white' : 'ink'} className="text-center text-[14px]">{option.label}</Typography>
          </Touchable>
        </View>
      );
    })}
  </View>
);
