export const CoachHomeScreen: FC = () => {
  const navigation = useNavigation();
  const query = useQuery(getCoachHomeOptions());
  const [chosenSport, setChosenSport] = useState<Sport | null>(null);
  const allItems = query.data?.teams ?? [];
  const sports = uniq(allItems.map(({team}) => team.sport));
  const selectedSport = sports.find((sport) => sport === chosenSport) ?? null;
  const items = allItems.filter(({team}) => !selectedSport || team.sport === selectedSport);

  return (
    <ProHomePage sports={sports} selectedSport={selectedSport} onSelectSport={setChosenSport} activities={query.data?.activities}>
      <QueryView query={query}>
        {() => (
          <>
            {items.length > 0 ? <NextEventCountdown items={items} /> : (
              <Card title="Start your first team">
                <Typography tone="muted">Get a code to share with families, or bring your roster and schedule from TeamSnap or a spreadsheet.</Typography>
                <Button label="Create a team" onPress={() => navigation.navigate('TeamEditor')} />
              </Card>
            )}
            <CoachQuickActions teams={items.map(({team}) => team)} />
            {items.map(({team}) => <CoachTeamCard key={team.id} team={team} />)}
          </>
        )}
      </QueryView>
    </ProHomePage>
  );
};
