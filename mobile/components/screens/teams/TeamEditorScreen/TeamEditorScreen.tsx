export const TeamEditorScreen: FC<ScreenProps<'TeamEditor'>> = ({navigation, route}) => {
  const teamId = route.params?.teamId;
  const query = useQuery({...getTeamDashboardOptions({path: {id: teamId ?? ''}}), enabled: teamId !== undefined});
  if (!teamId) return <TeamForm onSaved={(id) => navigation.replace('Team', {teamId: id})} />;
  if (!hasFreshData(query)) return <LoadingPage title="Edit team" query={query} />;
  return <TeamForm team={query.data.team} onSaved={() => navigation.popTo('Team', {teamId})} />;
};
