import {type Role} from '@repside/contract/roles';
import {type FC} from 'react';
import {View} from 'react-native';
import {Card} from '@/components/blocks/Card/Card';
import {Icon} from '@/components/blocks/Icon/Icon';
import {ScrollArea} from '@/components/blocks/ScrollArea/ScrollArea';
import {Typography} from '@/components/blocks/Typography/Typography';
import {ROLE_OPTIONS} from '../roleOptions';

export const RolePick: FC<{onPick(role: Role): void}> = ({onPick}) => (
  <ScrollArea>
    {ROLE_OPTIONS.map(({role, icon, title, text}) => (
      <Card key={role} onPress={() => onPick(role)} className="flex-row items-center gap-15">
        <View className="h-64 w-64 items-center justify-center rounded-md bg-link-tint"><Icon name={icon} size={32} tone="link" /></View>
        <View className="flex-1">
          <Typography variant="figure">{title}</Typography>
          <Typography tone="muted">{text}</Typography>
        </View>
        <Icon name="chevron-right" tone="muted" />
      </Card>
    ))}
  </ScrollArea>
);
