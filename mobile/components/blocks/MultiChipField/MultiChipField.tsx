import {xor} from 'es-toolkit';
import {type ReactElement} from 'react';
import {View} from 'react-native';
import {type FieldProps, type Option} from '@/types/FieldProps';
import {Chip} from '../Chip/Chip';
import {FieldFrame} from '../FieldFrame/FieldFrame';
import {type IconName} from '../Icon/Icon';

export type ChipOption<Value> = Option<Value> & {icon?: IconName};

interface MultiChipFieldProps<Value> extends FieldProps<Value[]> {
  options: readonly ChipOption<NoInfer<Value>>[];
}

/** Selects any number of `options`. */
export const MultiChipField = <Value,>({options, value, onChange, ...frame}: MultiChipFieldProps<Value>): ReactElement => (
  <FieldFrame {...frame}>
    <View role="group" aria-label={frame.label} className="flex-row flex-wrap gap-x-6">
      {options.map((option) => (
        <Chip key={String(option.value)} {...option} isSelected={value.includes(option.value)} onPress={() => onChange(xor(value, [option.value]))} />
      ))}
    </View>
  </FieldFrame>
);
