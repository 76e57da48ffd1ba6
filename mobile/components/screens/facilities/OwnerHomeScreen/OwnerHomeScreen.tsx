export const OwnerHomeScreen: FC = () => {
  const {facilities, facility: selected} = useSelectedFacility();
  const [chosenSport, setChosenSport] = useState<Sport | null>(null);
  const sport = selected?.sports.find((offeredSport) => offeredSport === chosenSport);
  // The server defaults to the oldest facility, so the first request does not wait for the list.
  const facilityId = selected === facilities[0] ? undefined : selected?.id;
  const query = useQuery({...getOwnerHomeOptions({query: {facilityId, sport}}), placeholderData: keepPreviousData});
  const facility = selected ?? query.data?.overview?.facility;
  return (
    <ProHomePage
      brand={facility}
      actions={<FacilitySwitcher tone="white" />}
      sports={facility?.sports ?? []}
      selectedSport={sport ?? null}
      onSelectSport={setChosenSport}
      activities={query.data?.activities}
    >
      <SettledQueryView query={query}>
        {({overview}) => (
          <>
            {overview && overview.setup.requestCount > 0 && <RequestsCard overview={overview} />}
            {overview?.setup.hasBookings ? <BusinessOverview key={overview.facility.id} overview={overview} sport={sport} /> : <SetupSteps overview={overview} />}
            {overview && <OwnerActions facilityId={overview.facility.id} />}
          </>
        )}
      </SettledQueryView>
    </ProHomePage>
  );
};
