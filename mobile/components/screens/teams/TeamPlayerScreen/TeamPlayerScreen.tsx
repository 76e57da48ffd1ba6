export const TeamPlayerScreen: FC<ScreenProps<'TeamPlayer'>> = ({navigation, route}) => {
  const query = useQuery(getTeamPlayerRecordOptions({path: {id: route.params.memberId}}));
  if (!hasFreshData(query)) return <LoadingPage title="Player" query={query} />;
  const player = query.data;
  return <PlayerForm player={player} onDone={() => navigation.popTo('Team', {teamId: player.teamId, section: 'roster'})} />;
};
