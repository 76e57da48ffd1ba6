import {type FC} from 'react';
import {View} from 'react-native';
import {mergeClasses} from '@/utils/mergeClasses';
import {Icon, type IconName} from '../Icon/Icon';
import {Typography} from '../Typography/Typography';

const VARIANTS = {
  info: {classes: 'bg-fill', tone: 'ink', icon: 'information-outline'},
  good: {classes: 'bg-good-tint', tone: 'good', icon: 'check-circle-outline'},
  waiting: {classes: 'bg-waiting-tint', tone: 'waiting', icon: 'alert-outline'},
  danger: {classes: 'bg-link-tint', tone: 'link', icon: 'alert-circle-outline'},
} as const;

export interface CalloutProps {
  text: string;
  title?: string;
  variant?: keyof typeof VARIANTS;
  icon?: IconName;
  className?: string;
}

export const Callout: FC<CalloutProps> = ({text, title, variant = 'info', icon = VARIANTS[variant].icon, className}) => {
  const {classes, tone} = VARIANTS[variant];
  return (
    <View role={variant === 'danger' ? 'alert' : undefined} className={mergeClasses('flex-row gap-10 rounded-md p-12', classes, className)}>
      <Icon name={icon} size={20} tone={tone} />
      <View className="flex-1">
        {title ? <Typography variant="strong" tone={tone}>{title}</Typography> : null}
        <Typography tone={tone}>{text}</Typography>
      </View>
    </View>
  );
};
