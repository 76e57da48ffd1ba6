export const TeamSettingsScreen: FC<ScreenProps<'TeamSettings'>> = ({navigation, route}) => {
  const {teamId} = route.params;
  const query = useQuery(getTeamDashboardOptions({path: {id: teamId}}));
  return (
    <Page title="Team settings">
      <ScrollArea>
        <QueryView query={query}>
          {({team}) => (
            <>
              <Card>
                <TeamHeading
                  team={team}
                  trailing={team.role === 'head' && !team.isArchived && <TextLink label="Edit" onPress={() => navigation.navigate('TeamEditor', {teamId})} />}
                />
              </Card>
              {isStaffRole(team.role) && <SpreadsheetCard team={team} />}
              {team.role === 'head' && <HeadCoachCard team={team} />}
              <LeaveActions team={team} />
            </>
          )}
        </QueryView>
      </ScrollArea>
    </Page>
  );
};
