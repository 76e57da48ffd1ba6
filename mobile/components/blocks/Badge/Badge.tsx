import {type FC} from 'react';
import {View} from 'react-native';
import {mergeClasses} from '@/utils/mergeClasses';
import {Typography} from '../Typography/Typography';

const VARIANTS = {
  good: {boxClasses: 'bg-good-tint', textClasses: 'text-good'},
  waiting: {boxClasses: 'bg-waiting-tint', textClasses: 'text-waiting'},
  danger: {boxClasses: 'bg-link-tint', textClasses: 'text-link'},
  neutral: {boxClasses: 'bg-fill', textClasses: 'text-muted'},
  role: {boxClasses: 'rounded-sm bg-accent px-6 py-0', textClasses: 'text-[11px] uppercase tracking-[0.6px] text-white'},
  tag: {boxClasses: 'rounded-sm bg-fill py-4', textClasses: 'font-regular text-[13px]'},
};

export type BadgeVariant = keyof typeof VARIANTS;

export const Badge: FC<{label: string; variant?: BadgeVariant; className?: string}> = ({label, variant = 'neutral', className}) => (
  <View className={mergeClasses('rounded-full px-8 py-2', VARIANTS[variant].boxClasses, className)}>
    <Typography variant="label" className={mergeClasses('text-[12px]', VARIANTS[variant].textClasses)}>{label}</Typography>
  </View>
);
