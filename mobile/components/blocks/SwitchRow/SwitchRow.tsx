import {type FC} from 'react';
import {Switch, View} from 'react-native';
import {usePalette} from '@/hooks/usePalette';
import {type FieldProps} from '@/types/FieldProps';
import {mergeClasses} from '@/utils/mergeClasses';
import {FieldError} from '../FieldError/FieldError';
import {Typography} from '../Typography/Typography';

export const SwitchRow: FC<FieldProps<boolean> & {isDisabled?: boolean}> = ({label, hint, error, value, onChange, isDisabled, className}) => {
  const palette = usePalette();
  // react-native-web reads the colour of an active thumb from its own prop.
  const thumbColors = {thumbColor: palette.white, activeThumbColor: palette.white};
  return (
    <View className={mergeClasses('min-h-48 flex-row items-center gap-15 py-5', className)}>
      <View className="flex-1">
        <Typography variant="strong">{label}</Typography>
        {hint ? <Typography variant="caption">{hint}</Typography> : null}
        <FieldError message={error} />
      </View>
      <Switch
        // React Native's Switch ignores `aria-label`.
        accessibilityLabel={label}
        value={value}
        disabled={isDisabled}
        onValueChange={onChange}
        trackColor={{false: palette.track, true: palette.accent}}
        {...thumbColors}
      />
    </View>
  );
};
