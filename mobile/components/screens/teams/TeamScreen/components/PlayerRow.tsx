export const PlayerRow: FC<{team: Team; player: TeamPlayer; canManage: boolean}> = ({team, player, canManage}) => {
  const navigation = useNavigation();
  const acceptance = useMutation(acceptTeamMemberMutation());
  const canAccept = canManage && player.status === 'waiting';
  const trailing = (
    <View className="flex-row items-center gap-8">
      {player.isOverAge && !canAccept && <Badge variant="danger" label={`Over ${team.ageGroup}`} />}
      {player.jerseyNumber !== '' && <Typography variant="figure">#{player.jerseyNumber}</Typography>}
    </View>
  );

  return (
    <View className="flex-row items-center">
      <ListRow
        className="flex-1"
        leading={<Avatar name={player.name} url={player.avatarUrl} size={40} shape="circle" />}
        title={player.name}
        subtitle={joinDetails(player.position, player.age !== null && `Age ${player.age}`, player.isOverAge && canAccept && `over ${team.ageGroup}`)}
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
