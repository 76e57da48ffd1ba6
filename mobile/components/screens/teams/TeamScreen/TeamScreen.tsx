import {getFirstName} from '@repside/contract/people';
import {isStaffRole, TEAM_TYPE_LABELS} from '@repside/contract/teams';
import {useQuery} from '@tanstack/react-query';
import {type FC, type ReactElement} from 'react';
import {View} from 'react-native';
import {Button} from '@/components/blocks/Button/Button';
import {Callout} from '@/components/blocks/Callout/Callout';
import {IconButton} from '@/components/blocks/IconButton/IconButton';
import {Page} from '@/components/blocks/Page/Page';
import {QueryView} from '@/components/blocks/QueryView/QueryView';
import {ScrollArea} from '@/components/blocks/ScrollArea/ScrollArea';
import {SegmentedTabs} from '@/components/blocks/SegmentedTabs/SegmentedTabs';
import {HeroTitle} from '@/components/screens/teams/shared/HeroTitle';
import {formatTeamCategory} from '@/components/screens/teams/shared/teamText';
import {getTeamDashboardOptions} from '@/generated/@tanstack/react-query.gen';
import {type ScreenProps} from '@/routes/defineScreen';
import {isAccessDenied} from '@/utils/requestErrors';
import {EventsSection} from './components/EventsSection';
import {NewsSection} from './components/NewsSection';
import {OverviewSection} from './components/OverviewSection';
import {RosterSection} from './components/RosterSection';
import {WaitingNotice} from './components/WaitingNotice';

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
    const {loneMinorName} = query.data;
    return (
      <>
        <View className="z-10 -mb-15 bg-page px-15 pb-10 pt-15"><SegmentedTabs options={SECTIONS} value={section} onChange={openSection} /></View>
        {loneMinorName && !team.isArchived && (
          <Callout
            variant="waiting"
            className="mx-15 mt-15"
            title={`${getFirstName(loneMinorName)} can’t see the team yet`}
            text="Coaches can’t write to a minor alone. Events and news open once their parent, another player or an assistant joins."
          />
        )}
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
      leading="back"
      title={team ? <HeroTitle title={team.name} subtitle={formatTeamCategory(team)} badge={TEAM_TYPE_LABELS[team.type]} logoUrl={team.logoUrl} /> : 'Team'}
      actions={team && <IconButton icon="cog-outline" label="Team settings" tone="white" onPress={() => navigation.navigate('TeamSettings', {teamId})} />}
      footer={action && <Button label={action.label} onPress={() => navigation.navigate(action.screenName, {teamId})} />}
    >
      {renderContent()}
    </Page>
  );
};
