import {xor} from 'es-toolkit';
import {type FC} from 'react';
import {View} from 'react-native';
import {FieldFrame} from '@/components/blocks/FieldFrame/FieldFrame';
import {Touchable} from '@/components/blocks/Touchable/Touchable';
import {Typography} from '@/components/blocks/Typography/Typography';
import {type FieldProps} from '@/types/FieldProps';
import {mergeClasses} from '@/utils/mergeClasses';
import {WEEKDAY_OPTIONS} from '@/utils/weeklyHours';

/** The value has one digit for each selected weekday, and is undefined when none is selected. */
export const WeekdayField: FC<FieldProps<string | undefined>> = ({value = '', onChange, ...frame}) => (
  <FieldFrame {...frame}>
    <View role="group" aria-label={frame.label} className="-mx-2 flex-row">
      {WEEKDAY_OPTIONS.map(({value: weekday, shortLabel: label}) => {
        const digit = String(weekday);
        const isSelected = value.includes(digit);
        const toggleWeekday = (): void => onChange(xor([...value], [digit]).sort().join('') || undefined);
        return (
          <Touchable key={label} role="checkbox" aria-checked={isSelected} onPress={toggleWeekday} className="flex-1 p-2">
            <View className={mergeClasses('grow items-center justify-center rounded-[8px]', isSelected ? 'bg-ink' : 'bg-fill')}>
              <Typography variant="label" tone={isSelected ? 'card' : 'ink'} maxFontSizeMultiplier={1.3} className="text-[14px]">{label}</Typography>
            </View>
          </Touchable>
        );
      })}
    </View>
  </FieldFrame>
);
