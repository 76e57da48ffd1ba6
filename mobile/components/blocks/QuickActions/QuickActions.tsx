import {type FC} from 'react';
import {View} from 'react-native';
import {Card} from '../Card/Card';
import {Icon, type IconName} from '../Icon/Icon';
import {Typography} from '../Typography/Typography';

export interface QuickAction {
  icon: IconName;
  label: string;
  onPress(): void;
}

export const QuickActions: FC<{actions: QuickAction[]}> = ({actions}) => (
  <View className="flex-row flex-wrap gap-10">
    {actions.map(({icon, label, onPress}) => (
      <Card key={label} onPress={onPress} className="w-[30%] grow items-center gap-2 px-2 py-12">
        <Icon name={icon} size={24} tone="link" />
        <Typography variant="strong" className="text-center">{label}</Typography>
      </Card>
    ))}
  </View>
);
