import {type ReactElement} from 'react';
import {type FieldProps} from '@/types/FieldProps';
import {type ChipOption, MultiChipField} from '../MultiChipField/MultiChipField';

interface ChipFieldProps<Value> extends FieldProps<Value> {
  options: readonly ChipOption<NoInfer<Value>>[];
}

/** Selects one of `options`. */
export const ChipField = <Value,>({value, onChange, ...rest}: ChipFieldProps<Value>): ReactElement => (
  <MultiChipField {...rest} value={[value]} onChange={(values) => values.filter((item) => item !== value).forEach((item) => onChange(item))} />
);
