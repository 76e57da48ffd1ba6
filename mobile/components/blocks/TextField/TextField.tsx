import {type FC, type RefAttributes, useContext} from 'react';
import {TextInput, type TextInputProps} from 'react-native';
import {usePalette} from '@/hooks/usePalette';
import {type FieldProps} from '@/types/FieldProps';
import {mergeClasses} from '@/utils/mergeClasses';
import {FieldFrame, getInputClasses} from '../FieldFrame/FieldFrame';
import {IsInSheetContext} from '../Sheet/IsInSheetContext';
import {SheetTextInput} from './components/SheetTextInput';

type TextFieldProps = FieldProps<string> & Omit<TextInputProps, 'onChange'> & RefAttributes<TextInput>;

export const TextField: FC<TextFieldProps> = ({label, error, hint, className, onChange, ...inputProps}) => {
  const palette = usePalette();
  const Input = useContext(IsInSheetContext) ? SheetTextInput : TextInput;
  return (
    <FieldFrame label={label} error={error} hint={hint} className={className}>
      <Input
        aria-label={label}
        onChangeText={onChange}
        placeholderTextColor={palette.muted}
        // iOS scrolls a focused multiline input clear of the keyboard only if the input does not scroll itself.
        scrollEnabled={!inputProps.multiline}
        textAlignVertical={inputProps.multiline ? 'top' : 'center'}
        className={mergeClasses(getInputClasses(error), inputProps.multiline && 'min-h-110')}
        {...inputProps}
      />
    </FieldFrame>
  );
};
