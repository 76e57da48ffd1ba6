function renderStatus({isArchived, role, waitingCount}: Team): ReactElement {
  if (isArchived) return <Badge label="Archived" />;
  if (role === 'waiting') return <Badge variant="waiting" label="Waiting" />;
  return waitingCount > 0 ? <Badge variant="waiting" label={`${waitingCount} new`} /> : <Icon name="chevron-right" tone="muted" />;
}

export const TeamCard: FC<TeamListItem> = ({team, nextEvent}) => {
  const navigation = useNavigation();
  return (
    <Card onPress={() => navigation.navigate('Team', {teamId: team.id})}>
      <TeamHeading team={team} trailing={renderStatus(team)} />
      <View className="flex-row flex-wrap gap-5">
        {isStaffRole(team.role) && <Badge variant="tag" label={team.role === 'head' ? 'Head coach' : 'Assistant coach'} />}
        {team.householdPlayers.map(({memberId, name}) => <Badge key={memberId} variant="tag" label={getFirstName(name)} />)}
        {team.role !== 'waiting' && <Badge variant="tag" label={formatCount(team.playerCount, 'player')} />}
      </View>
      {nextEvent && (
        <View className="flex-row items-center gap-12 border-t border-fill pt-10">
          <DateTile date={getFirstDate(nextEvent)} className="min-w-48" />
          <View className="flex-1">
            <Typography variant="strong">{formatEventTitle(nextEvent)}</Typography>
            <Typography variant="caption">{joinDetails(formatUpcomingStart(nextEvent), nextEvent.locationName)}</Typography>
          </View>
          {nextEvent.householdAnswers.some(({answer}) => !answer) && <Badge variant="waiting" label="Reply" />}
        </View>
      )}
    </Card>
  );
};
