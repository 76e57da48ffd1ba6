import {TEAM_TYPE_LABELS} from '@repside/contract/teams';
import {type FC} from 'react';
import {View} from 'react-native';
import {Avatar} from '@/components/blocks/Avatar/Avatar';
import {Badge} from '@/components/blocks/Badge/Badge';
import {Typography} from '@/components/blocks/Typography/Typography';
import {formatTeamCategory} from '@/components/screens/teams/shared/teamText';
import {type Team} from '@/generated/types.gen';

export const TeamTitle: FC<{team: Team}> = ({team}) => (
  <View className="flex-row items-center gap-10">
    {team.logoUrl && <Avatar name={team.name} url={team.logoUrl} size={48} />}
    <View className="flex-1">
      <Typography role="heading" variant="title" tone="white" numberOfLines={3}>{team.name}</Typography>
      <View className="flex-row flex-wrap items-center gap-x-6">
        <Typography tone="hero-muted">{formatTeamCategory(team)}</Typography>
        <Badge variant="role" label={TEAM_TYPE_LABELS[team.type]} />
      </View>
    </View>
  </View>
);
