import {type ReactElement} from 'react';
import {View} from 'react-native';
import {type FieldProps, type Option} from '@/types/FieldProps';
import {FieldFrame} from '../FieldFrame/FieldFrame';
import {ListRow} from '../ListRow/ListRow';

interface RadioFieldProps<Value> extends FieldProps<Value> {
  options: readonly Option<NoInfer<Value>>[];
}

/** Selects one of `options`, whose labels are too long for chips. */
export const RadioField = <Value,>({options, value, onChange, ...frame}: RadioFieldProps<Value>): ReactElement => (
  <FieldFrame {...frame}>
    <View role="radiogroup" aria-label={frame.label}>
      {options.map((option) => <ListRow key={option.label} title={option.label} isSelected={option.value === value} onPress={() => onChange(option.value)} />)}
    </View>
  </FieldFrame>
);
