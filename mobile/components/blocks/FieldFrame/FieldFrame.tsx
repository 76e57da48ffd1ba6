import {type FC, type PropsWithChildren} from 'react';
import {View} from 'react-native';
import {type FieldProps} from '@/types/FieldProps';
import {mergeClasses} from '@/utils/mergeClasses';
import {FieldError} from '../FieldError/FieldError';
import {Typography} from '../Typography/Typography';

// `px` and `py` compile to logical padding, which Android's TextInput overrides with the system theme's.
export const getInputClasses = (error: string | undefined): string =>
  mergeClasses('min-h-48 w-full rounded-md border border-fill bg-fill pb-10 pl-14 pr-14 pt-10 font-regular text-[16px] text-ink', error && 'border-link');

export const FieldFrame: FC<PropsWithChildren<Omit<FieldProps<unknown>, 'value' | 'onChange'>>> = ({label, error, hint, className, children}) => (
  <View className={mergeClasses('gap-5', className)}>
    <Typography variant="label" tone="muted">{label}</Typography>
    {children}
    <FieldError message={error} />
    {hint && !error ? <Typography variant="caption">{hint}</Typography> : null}
  </View>
);
