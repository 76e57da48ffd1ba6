import {TEAM_TYPE_LABELS} from '@repside/contract/teams';
import {type FC, type ReactNode} from 'react';
import {View} from 'react-native';
import {Avatar} from '@/components/blocks/Avatar/Avatar';
import {Typography} from '@/components/blocks/Typography/Typography';
import {type TeamIdentity} from '@/generated/types.gen';
import {formatTeamCategory, joinDetails} from './teamText';

export const TeamHeading: FC<{team: TeamIdentity; trailing?: ReactNode}> = ({team, trailing}) => (
  <View className="flex-row items-center gap-12">
    <Avatar name={team.name} url={team.logoUrl} size={48} />
    <View className="flex-1">
      <Typography variant="heading">{team.name}</Typography>
      <Typography variant="caption">{joinDetails(formatTeamCategory(team), TEAM_TYPE_LABELS[team.type])}</Typography>
    </View>
    {trailing}
  </View>
);
