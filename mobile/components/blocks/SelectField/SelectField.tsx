import {type ReactElement, useState} from 'react';
import {View} from 'react-native';
import {type FieldProps, type Option} from '@/types/FieldProps';
import {Chip} from '../Chip/Chip';
import {ListRow} from '../ListRow/ListRow';
import {PickerButton} from '../PickerButton/PickerButton';
import {Sheet} from '../Sheet/Sheet';

interface SelectFieldProps<Value> extends FieldProps<Value> {
  options: readonly Option<NoInfer<Value>>[];
  /** `chips` suits many short labels. */
  layout?: 'rows' | 'chips';
}

/** Selects one of `options` in a sheet. */
export const SelectField = <Value,>({options, value, onChange, layout = 'rows', ...frame}: SelectFieldProps<Value>): ReactElement => {
  const [isOpen, setIsOpen] = useState(false);
  const renderOption = (option: Option<Value>): ReactElement => {
    const selectOption = (): void => {
      setIsOpen(false);
      onChange(option.value);
    };
    const props = {isSelected: option.value === value, onPress: selectOption};
    const key = String(option.value);
    return layout === 'rows' ? <ListRow key={key} title={option.label} {...props} /> : <Chip key={key} label={option.label} {...props} />;
  };
  return (
    <>
      <PickerButton {...frame} icon="chevron-down" value={options.find((option) => option.value === value)?.label} onPress={() => setIsOpen(true)} />
      {isOpen && (
        <Sheet title={frame.label} onClose={() => setIsOpen(false)}>
          <View className={layout === 'chips' ? 'flex-row flex-wrap gap-x-6' : undefined}>{options.map(renderOption)}</View>
        </Sheet>
      )}
    </>
  );
};
