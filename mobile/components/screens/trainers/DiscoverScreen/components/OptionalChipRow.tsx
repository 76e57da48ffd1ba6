import {sortBy} from 'es-toolkit';
import {type ReactElement, useState} from 'react';
import {View} from 'react-native';
import {ScrollView} from 'react-native-gesture-handler';
import {Chip} from '@/components/blocks/Chip/Chip';
import {FieldFrame} from '@/components/blocks/FieldFrame/FieldFrame';
import {type ChipOption} from '@/components/blocks/MultiChipField/MultiChipField';
import {type FieldProps} from '@/types/FieldProps';

const CONTENT_STYLE = {gap: 6, paddingHorizontal: 20};

/** Selects one of `options` or "Any". On Android, only the gesture handler's ScrollView scrolls sideways inside a sheet. */
export const OptionalChipRow = <Value extends string>(props: FieldProps<Value | undefined> & {options: ChipOption<Value>[]}): ReactElement => {
  const {options, value, onChange, ...frame} = props;
  const [initialValue] = useState(value);
  return (
    <FieldFrame {...frame} className="gap-2">
      <View role="group" aria-label={frame.label} className="-mx-20">
        <ScrollView horizontal showsHorizontalScrollIndicator={false} keyboardShouldPersistTaps="handled" contentContainerStyle={CONTENT_STYLE}>
          <Chip label="Any" isSelected={value === undefined} onPress={() => onChange(undefined)} />
          {sortBy(options, [(option) => (option.value === initialValue ? 0 : 1)]).map((option) => {
            const isSelected = option.value === value;
            return <Chip key={option.value} {...option} isSelected={isSelected} onPress={() => onChange(isSelected ? undefined : option.value)} />;
          })}
        </ScrollView>
      </View>
    </FieldFrame>
  );
};
