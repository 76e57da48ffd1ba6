import {type FC} from 'react';
import {View} from 'react-native';
import {Card} from '@/components/blocks/Card/Card';
import {Icon} from '@/components/blocks/Icon/Icon';
import {TextLink} from '@/components/blocks/TextLink/TextLink';
import {Typography} from '@/components/blocks/Typography/Typography';
import {type RoleOption} from '../roleOptions';

export const SelectedRoleCard: FC<{option: RoleOption; onChange(): void}> = ({option, onChange}) => (
  <Card className="flex-row items-center gap-12 py-12">
    <View className="h-44 w-44 items-center justify-center rounded-md bg-link-tint"><Icon name={option.icon} size={24} tone="link" /></View>
    <View className="flex-1">
      <Typography variant="heading">{option.title}</Typography>
      {option.role === 'parent' && <Typography variant="caption">Your details first, then your children’s</Typography>}
    </View>
    <TextLink label="Change" onPress={onChange} />
  </Card>
);
