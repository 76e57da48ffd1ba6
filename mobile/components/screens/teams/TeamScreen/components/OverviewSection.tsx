import {useNavigation} from '@react-navigation/native';
import {type FC} from 'react';
import {Callout} from '@/components/blocks/Callout/Callout';
import {Card} from '@/components/blocks/Card/Card';
import {Icon} from '@/components/blocks/Icon/Icon';
import {ListRow} from '@/components/blocks/ListRow/ListRow';
import {RowGroup} from '@/components/blocks/RowGroup/RowGroup';
import {ScrollArea} from '@/components/blocks/ScrollArea/ScrollArea';
import {Typography} from '@/components/blocks/Typography/Typography';
import {EventRow} from '@/components/screens/teams/shared/EventRow';
import {InviteCodeRow} from '@/components/screens/teams/shared/InviteCodeRow';
import {RosterPreview} from '@/components/screens/teams/shared/RosterPreview';
import {type TeamDashboard} from '@/generated/types.gen';
import {EmptyScheduleCard} from './EmptyScheduleCard';
import {NextEventCard} from './NextEventCard';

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
      {team.isArchived && <Callout text="This team is archived. Its events are off your agenda. You can read its history, but nothing can be changed." />}
      {waitingPlayers.map(({memberId, name}) => <Callout key={memberId} variant="waiting" text={`${name} is waiting for a coach to accept them.`} />)}
      {nextEvent ? <NextEventCard event={nextEvent} canManage={canManage} /> : !team.isArchived && <EmptyScheduleCard team={team} canManage={canManage} />}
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
