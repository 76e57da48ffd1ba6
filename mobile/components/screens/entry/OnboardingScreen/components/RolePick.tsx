import {type Role} from '@repside/contract/roles';
import {type FC} from 'react';
import {View} from 'react-native';
import {Card} from '@/components/blocks/Card/Card';
import {Icon, type IconName} from '@/components/blocks/Icon/Icon';
import {ScrollArea} from '@/components/blocks/ScrollArea/ScrollArea';
import {Typography} from '@/components/blocks/Typography/Typography';

const ROLE_CARDS: {role: Role; icon: IconName; title: string; text: string}[] = [
  {role: 'athlete', icon: 'run-fast', title: 'Athlete', text: 'Find a trainer, join your team and post highlights'},
  {role: 'parent', icon: 'human-male-female-child', title: 'Parent or guardian', text: 'Book, pay and keep up with your children'},
  {role: 'trainer', icon: 'whistle-outline', title: 'Trainer', text: 'Get verified, fill your week and get paid'},
  {role: 'coach', icon: 'clipboard-text-outline', title: 'Coach', text: 'Run travel and AAU teams'},
  {role: 'facility', icon: 'stadium-outline', title: 'Facility owner', text: 'See who is where, and how business is going'},
];

export const RolePick: FC<{onPick(role: Role): void}> = ({onPick}) => (
  <ScrollArea>
    {ROLE_CARDS.map(({role, icon, title, text}) => (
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
