import {useNavigation} from '@react-navigation/native';
import {useMutation} from '@tanstack/react-query';
import {type FC} from 'react';
import {View} from 'react-native';
import {Avatar} from '@/components/blocks/Avatar/Avatar';
import {Badge} from '@/components/blocks/Badge/Badge';
import {ListRow} from '@/components/blocks/ListRow/ListRow';
import {SubmitButton} from '@/components/blocks/SubmitButton/SubmitButton';
import {Typography} from '@/components/blocks/Typography/Typography';
import {joinDetails} from '@/components/screens/teams/shared/teamText';
import {acceptTeamMemberMutation} from '@/generated/@tanstack/react-query.gen';
import {type Team, type TeamPlayer} from '@/generated/types.gen';

export const PlayerRow: FC<{team: Team; player: TeamPlayer; canManage: boolean}> = ({team, player, canManage}) => {
  const navigation = useNavigation();
  const acceptance = useMutation(acceptTeamMemberMutation());
  const canAccept = canManage && player.status === 'waiting';
  const trailing = (player.jerseyNumber !== '' || player.isOverAge || canAccept) && (
    <View className="items-end">
      {player.jerseyNumber !== '' && <Typography variant="figure">#{player.jerseyNumber}</Typography>}
      {player.isOverAge && !canAccept && <Badge variant="danger" label={`Over ${team.ageGroup}`} />}
    </View>
  );

  return (
    <View className="flex-row items-center">
      <ListRow
        className="flex-1"
        leading={<Avatar name={player.name} url={player.avatarUrl} size={40} shape="circle" />}
        title={player.name}
        subtitle={joinDetails(player.age !== null && `Age ${player.age}`, player.isOverAge && canAccept && `over ${team.ageGroup}`, player.position)}
        trailing={trailing}
        onPress={canManage ? () => navigation.navigate('TeamPlayer', {memberId: player.id}) : undefined}
      />
      {canAccept && (
        <SubmitButton
          variant="secondary"
          label="Accept"
          className="min-h-44"
          isPending={acceptance.isPending}
          onPress={() => acceptance.mutate({path: {id: player.id}})}
        />
      )}
    </View>
  );
};
