const SECTIONS = [
  {value: 'overview', label: 'Overview'},
  {value: 'roster', label: 'Roster'},
  {value: 'events', label: 'Events'},
  {value: 'news', label: 'News'},
] as const;

const STAFF_ACTIONS = {
  overview: undefined,
  roster: {label: 'Invite a player', screenName: 'PlayerInvitation'},
  events: {label: 'Add an event', screenName: 'EventEditor'},
  news: {label: 'Post an announcement', screenName: 'AnnouncementEditor'},
} as const;

export const TeamScreen: FC<ScreenProps<'Team'>> = ({navigation, route}) => {
  const {teamId} = route.params;
  const section = SECTIONS.find(({value}) => value === route.params.section)?.value ?? 'overview';
  const query = useQuery(getTeamDashboardOptions({path: {id: teamId}}));
  const team = isAccessDenied(query.error) ? undefined : query.data?.team;
  const canManage = team !== undefined && isStaffRole(team.role) && !team.isArchived;
  const action = canManage ? STAFF_ACTIONS[section] : undefined;
  const openSection = (value: string): void => navigation.setParams({section: value});

  const renderContent = (): ReactElement => {
    if (!query.data || !team) return <ScrollArea><QueryView query={query}>{() => null}</QueryView></ScrollArea>;
    if (team.role === 'waiting') return <WaitingNotice team={team} />;
    return (
      <>
        <SegmentedTabs options={SECTIONS} value={section} onChange={openSection} className="z-10 mx-15 -mb-5 mt-15" />
        {section === 'overview' && <OverviewSection dashboard={query.data} canManage={canManage} onOpenSection={openSection} />}
        {section === 'roster' && <RosterSection team={team} canManage={canManage} />}
        {section === 'events' && <EventsSection teamId={teamId} canManage={canManage} />}
        {section === 'news' && <NewsSection team={team} canManage={canManage} />}
      </>
    );
  };

  return (
    <Page
      isHero
      title={team ? <TeamTitle team={team} /> : 'Team'}
      actions={team && <IconButton icon="cog-outline" label="Team settings" tone="white" onPress={() => navigation.navigate('TeamSettings', {teamId})} />}
      footer={action && <Button label={action.label} onPress={() => navigation.navigate(action.screenName, {teamId})} />}
    >
      {renderContent()}
    </Page>
  );
};
