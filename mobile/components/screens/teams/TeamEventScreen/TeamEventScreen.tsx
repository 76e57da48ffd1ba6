export const TeamEventScreen: FC<ScreenProps<'TeamEvent'>> = ({navigation, route}) => {
  const {eventId} = route.params;
  const query = useQuery(getTeamEventOptions({path: {id: eventId}}));
  if (!query.data || isAccessDenied(query.error)) return <LoadingPage title="Event" query={query} />;

  const {event, teamName, canManage, canTakeAttendance, tournament, games, players} = query.data;
  const {teamId} = event;
  const canEdit = canManage && !event.isCancelled;
  const title = (
    <>
      <Typography role="heading" variant="title" tone="white" numberOfLines={3}>{formatEventTitle(event)}</Typography>
      <View className="flex-row flex-wrap items-center gap-x-6">
        <Typography tone="hero-muted" className="shrink">{teamName}</Typography>
        <Badge variant="role" label={EVENT_KIND_LABELS[event.kind]} />
      </View>
    </>
  );
  const editButton = <IconButton icon="pencil-outline" label="Edit event" tone="white" onPress={() => navigation.navigate('EventEditor', {teamId, eventId})} />;
  const addGameLink = <TextLink label="Add a game" onPress={() => navigation.navigate('EventEditor', {teamId, tournamentId: eventId})} />;

  return (
    <Page
      isHero
      title={title}
      actions={canEdit && editButton}
      footer={canTakeAttendance && players.length > 0 && <Button label="Take attendance" onPress={() => navigation.navigate('Attendance', {eventId})} />}
    >
      <ScrollArea isRefreshable>
        {event.isCancelled && <Callout variant="danger" text="This event is cancelled." />}
        <EventFactsCard event={event} tournament={tournament} />
        {event.kind === 'tournament' && (
          <Card title="Games" trailing={canEdit && addGameLink}>
            {games.length > 0
              ? <RowGroup>{games.map((game) => <EventRow key={game.id} event={game} />)}</RowGroup>
              : <Typography tone="muted">Games will appear here once the bracket is out.</Typography>}
          </Card>
        )}
        {!event.isCancelled && players.length > 0 && <AnswersCard detail={query.data} />}
        {canManage && <CancellationActions event={event} onDeleted={() => navigation.popTo('Team', {teamId, section: 'events'})} />}
      </ScrollArea>
    </Page>
  );
};
