export const CoachTeamCard: FC<{team: Team}> = ({team}) => {
  const navigation = useNavigation();
  return (
    <Card className="gap-12">
      <Touchable className="border-b border-fill pb-12" onPress={() => navigation.navigate('Team', {teamId: team.id})}>
        <TeamHeading team={team} trailing={<Icon name="chevron-right" tone="muted" />} />
      </Touchable>
      {team.inviteCode && <InviteCodeRow team={team} code={team.inviteCode} />}
      <RosterPreview team={team} onPress={() => navigation.navigate('Team', {teamId: team.id, section: 'roster'})} />
    </Card>
  );
};
