import {BottomSheetTextInput} from '@gorhom/bottom-sheet';
import {styled} from 'nativewind';
import {type FC} from 'react';
import {type TextInputProps} from 'react-native';

/** Lifts the surrounding sheet above the keyboard. */
export const SheetTextInput: FC<TextInputProps> = styled(BottomSheetTextInput as FC<TextInputProps>, {className: 'style'});
