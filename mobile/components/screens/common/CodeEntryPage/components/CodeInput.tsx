import {SIGN_IN_CODE_LENGTH} from '@repside/contract/inputs/auth';
import {type FC, useRef} from 'react';
import OTPTextView from 'react-native-otp-textinput';
import {usePalette} from '@/hooks/usePalette';

export const CodeInput: FC<{onChange(code: string): void}> = ({onChange}) => {
  const palette = usePalette();
  const input = useRef<OTPTextView>(null);
  // A pasted or autofilled code arrives whole in one cell.
  const handleTextChange = (text: string): void => {
    if (text.length <= SIGN_IN_CODE_LENGTH) onChange(text);
  };
  const distributeDigits = (cellText: string): void => {
    if (cellText.length > 1) input.current?.setValue(cellText.slice(-SIGN_IN_CODE_LENGTH));
  };
  const cellStyle = {
    flex: 1,
    minWidth: 0,
    height: 60,
    margin: 0,
    borderWidth: 2,
    borderBottomWidth: 2,
    borderRadius: 10,
    backgroundColor: palette.fill,
    color: palette.ink,
    fontFamily: 'BarlowCondensed_600SemiBold',
    fontWeight: 'normal',
    fontSize: 30,
  };
  return (
    <OTPTextView
      ref={input}
      autoFocus
      aria-label="Code digit"
      autoComplete="one-time-code"
      inputCount={SIGN_IN_CODE_LENGTH}
      maxLength={SIGN_IN_CODE_LENGTH + 1}
      tintColor={palette.accent}
      offTintColor={palette.fill}
      containerStyle={{gap: 5}}
      textInputStyle={cellStyle}
      handleTextChange={handleTextChange}
      handleCellTextChange={distributeDigits}
    />
  );
};
