import {type FC} from 'react';
import {View} from 'react-native';
import {Button} from '../Button/Button';
import {Icon, type IconName} from '../Icon/Icon';
import {Typography} from '../Typography/Typography';

export interface EmptyStateProps {
  icon: IconName;
  title: string;
  text: string;
  action?: {label: string; onPress(): void};
}

export const EmptyState: FC<EmptyStateProps> = ({icon, title, text, action}) => (
  <View className="items-center gap-10 px-20 py-40">
    <View className="mb-5 h-76 w-76 items-center justify-center rounded-full bg-link-tint"><Icon name={icon} size={36} tone="link" /></View>
    <Typography role="heading" aria-level={2} variant="figure" className="text-center">{title}</Typography>
    <Typography tone="muted" className="max-w-320 text-center">{text}</Typography>
    {action && <Button variant="secondary" className="mt-10 px-20" {...action} />}
  </View>
);
