export const BusinessOverview: FC<{overview: FacilityOverview; sport: Sport | undefined}> = ({overview: {facility, nextSession, trend, today}, sport}) => {
  const navigation = useNavigation();
  const [view, setView] = useState<FacilityView>('facility');
  const [selectedBooking, setSelectedBooking] = useState<RosterBooking>();
  const day = {...today, bookings: today.bookings.filter(({status}) => status !== 'cancelled')};
  const layout = buildGridLayout(day, 'space', facility.timeZone);
  return (
    <>
      {nextSession && (
        <CountdownCard
          label="Next session"
          title={`${getFirstName(nextSession.trainerName)} · ${formatUpcomingTime(nextSession.startAt, facility.timeZone)}`}
          subtitle={`${nextSession.spaceName}, with ${nextSession.athleteName}`}
          startAt={nextSession.startAt}
          onPress={() => setSelectedBooking(nextSession)}
        />
      )}
      <ViewTabs value={view} onChange={setView} />
      {view === 'trainers' ? <TrainersView facility={facility} dayCount={DEFAULT_METRIC_DAY_COUNT} sport={sport} /> : (
        <>
          <MetricTiles dayCount={trend.days.length} metrics={[describeBookings(trend), describeRevenue(trend), describeUtilisation(trend)]} />
          <TrendChart days={trend.days} plotHeight={64} />
          <Card title="Roster bookings" trailing={<TextLink label="See all" onPress={() => navigation.navigate('Tabs', {screen: 'Bookings'})} />} className="gap-2">
            <Typography variant="caption" className="mb-4">Today · {summarizeDay(day)}</Typography>
            {layout && <RosterGrid isCompact day={day} layout={layout} timeZone={facility.timeZone} onSelectBooking={setSelectedBooking} />}
          </Card>
        </>
      )}
      {selectedBooking && <SessionSheet facility={facility} booking={selectedBooking} onClose={() => setSelectedBooking(undefined)} />}
    </>
  );
};
