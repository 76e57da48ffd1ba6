export const NextEventCard: FC<{event: TeamEvent; canManage: boolean}> = ({event, canManage}) => {
  const navigation = useNavigation();
  const remainingMs = Date.parse(event.startAt) - useNow(MINUTE_MS);
  const startedLabel = event.isTimeTbd ? 'today' : 'on now';
  const details = joinDetails(
    formatUpcomingStart(event),
    event.arrivalMinutes > 0 && `arrive ${formatArrivalTime(event)}`,
    event.uniform ? `wear ${event.uniform}` : event.locationName,
  );

  return (
    <Card>
      <Touchable onPress={() => navigation.navigate('TeamEvent', {eventId: event.id})}>
        <View className="flex-row items-baseline gap-10">
          <Typography variant="heading" className="flex-1">{formatEventTitle(event)}</Typography>
          <Typography variant="caption">{remainingMs > 0 ? `in ${formatDuration(remainingMs)}` : startedLabel}</Typography>
        </View>
        <Typography variant="caption">{details}</Typography>
      </Touchable>
      <AnswerCounts event={event} canRemind={canManage} />
      <HouseholdAnswers event={event} />
    </Card>
  );
};
