const SECTION_OPTIONS = [{value: 'upcoming', label: 'From today'}, {value: 'past', label: 'Past'}] as const;
const HISTORY_DAYS = 365;

export const FacilityTrainerScreen: FC<ScreenProps<'FacilityTrainer'>> = ({route: {params: {facilityId, trainerId}}}) => {
  const [dayCount, setDayCount] = useState(DEFAULT_METRIC_DAY_COUNT);
  const [section, setSection] = useState<'upcoming' | 'past'>('upcoming');
  const query = useQuery({...getFacilityTrainerMetricsOptions({path: {id: facilityId, trainerId}, query: {dayCount}}), placeholderData: keepPreviousData});
  if (!query.data || isAccessDenied(query.error)) return <Page title="Trainer"><ScrollArea><QueryView query={query}>{() => null}</QueryView></ScrollArea></Page>;

  const {facility, trainer} = query.data;
  const today = getLocalDate(new Date(), facility.timeZone);
  const filters = {
    upcoming: {trainerId, startDate: today, endDate: addLocalDays(today, MAX_LEAD_DAYS)},
    past: {trainerId, startDate: addLocalDays(today, -HISTORY_DAYS), endDate: addLocalDays(today, -1), order: 'descending'},
  } as const;
  const header = (
    <>
      <PeriodChips value={dayCount} onChange={setDayCount} />
      <SettledQueryView query={query}>
        {({trend}) => (
          <>
            <MetricTiles dayCount={trend.days.length} metrics={[describeBookings(trend), describeHours(trend), describeRevenue(trend)]} />
            <TrendChart days={trend.days} plotHeight={80} />
          </>
        )}
      </SettledQueryView>
      <TrainerLinkCard {...query.data} />
      <SegmentedTabs options={SECTION_OPTIONS} value={section} onChange={setSection} />
    </>
  );
  return (
    <Page isHero title={<HeroTitle name={trainer.name} imageUrl={trainer.avatarUrl} subtitle={formatSports(trainer.sports)} />}>
      <SessionList
        facility={facility}
        filter={filters[section]}
        header={header}
        empty={{icon: 'calendar-blank-outline', title: 'No bookings', text: `Only ${getFirstName(trainer.name)}’s sessions at ${facility.name} appear here.`}}
      />
    </Page>
  );
};
