interface OverviewSectionProps {
  dashboard: TeamDashboard;
  canManage: boolean;
  onOpenSection(section: 'roster' | 'news'): void;
}

export const OverviewSection: FC<OverviewSectionProps> = ({dashboard: {team, events, announcement}, canManage, onOpenSection}) => {
  const navigation = useNavigation();
  const [nextEvent, ...laterEvents] = events;
  const waitingPlayers = team.householdPlayers.filter(({isAccepted}) => !isAccepted);

  return (
    <ScrollArea isRefreshable>
      {team.isArchived && <Callout text="This team is archived. You can read it, but nothing can be changed." />}
      {waitingPlayers.map(({memberId, name}) => <Callout key={memberId} variant="waiting" text={`${name} is waiting for a coach to accept them.`} />)}
      {nextEvent ? <NextEventCard event={nextEvent} canManage={canManage} /> : (
        <Card title="Nothing scheduled">
          <Typography tone="muted">Practices, games and tournaments will appear here.</Typography>
          {canManage && <Button label="Add an event" onPress={() => navigation.navigate('EventEditor', {teamId: team.id})} />}
        </Card>
      )}
      {team.inviteCode && <Card><InviteCodeRow team={team} code={team.inviteCode} /></Card>}
      <Card><RosterPreview team={team} onPress={() => onOpenSection('roster')} /></Card>
      {laterEvents.length > 0 && <Card><RowGroup>{laterEvents.map((event) => <EventRow key={event.id} event={event} />)}</RowGroup></Card>}
      {announcement && (
        <Card
          title={announcement.isPinned ? 'Pinned' : 'Latest news'}
          trailing={<Icon name="chevron-right" tone="muted" />}
          onPress={() => onOpenSection('news')}
        >
          <Typography numberOfLines={3}>{announcement.text}</Typography>
        </Card>
      )}
      <Card className="py-5">
        <ListRow
          icon="whistle-outline"
          title="Recommended trainers"
          subtitle={canManage ? 'Point families to trainers you trust' : 'Book a trainer the coaches trust'}
          onPress={() => navigation.navigate('TeamTrainers', {teamId: team.id})}
        />
      </Card>
    </ScrollArea>
  );
};
