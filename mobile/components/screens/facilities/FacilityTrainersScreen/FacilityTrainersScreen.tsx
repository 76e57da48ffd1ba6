export const FacilityTrainersScreen: FC<ScreenProps<'FacilityTrainers'>> = ({route}) => {
  const [dayCount, setDayCount] = useState(DEFAULT_METRIC_DAY_COUNT);
  return (
    <FacilityGate title="Trainers" facilityId={route.params.facilityId}>
      {(facility) => (
        <Page title={<FacilityPageTitle title="Trainers" facility={facility} />}>
          <ScrollArea isRefreshable>
            <PeriodChips value={dayCount} onChange={setDayCount} />
            <TrainersView facility={facility} dayCount={dayCount} />
          </ScrollArea>
        </Page>
      )}
    </FacilityGate>
  );
};
