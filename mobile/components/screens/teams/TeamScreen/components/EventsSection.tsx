import {useNavigation} from '@react-navigation/native';
import {formatLocalDate} from '@repside/contract/formatTime';
import {getFirstDate} from '@repside/contract/teamEvents';
import {useInfiniteQuery} from '@tanstack/react-query';
import {type FC, type ReactElement, useState} from 'react';
import {View} from 'react-native';
import {Card} from '@/components/blocks/Card/Card';
import {Chip} from '@/components/blocks/Chip/Chip';
import {PagedList} from '@/components/blocks/PagedList/PagedList';
import {TextLink} from '@/components/blocks/TextLink/TextLink';
import {Typography} from '@/components/blocks/Typography/Typography';
import {EventRow} from '@/components/screens/teams/shared/EventRow';
import {listTeamEventsInfiniteOptions} from '@/generated/@tanstack/react-query.gen';
import {type TeamEvent} from '@/generated/types.gen';
import {CURSOR_PAGING} from '@/utils/cursorPaging';

const formatMonth = (event: TeamEvent | undefined): string | undefined => event && formatLocalDate(getFirstDate(event), 'monthYear');

function renderEvent(event: TeamEvent, index: number, events: TeamEvent[]): ReactElement {
  const startsMonth = formatMonth(event) !== formatMonth(events[index - 1]);
  return (
    <View className="gap-5">
      {startsMonth && <Typography role="heading" aria-level={2} variant="label" tone="muted">{formatMonth(event)}</Typography>}
      <Card className={event.tournamentId ? 'ml-20 py-2' : 'ml-0 py-2'}><EventRow event={event} /></Card>
    </View>
  );
}

export const EventsSection: FC<{teamId: string; canManage: boolean}> = ({teamId, canManage}) => {
  const navigation = useNavigation();
  const [period, setPeriod] = useState<'upcoming' | 'past'>('upcoming');
  const query = useInfiniteQuery({...listTeamEventsInfiniteOptions({path: {id: teamId}, query: {period}}), ...CURSOR_PAGING});

  const header = (
    <View className="-mb-4 flex-row items-center gap-6">
      <Chip label="Upcoming" isSelected={period === 'upcoming'} onPress={() => setPeriod('upcoming')} />
      <Chip label="Past" isSelected={period === 'past'} onPress={() => setPeriod('past')} />
      <View className="flex-1" />
      {canManage && <TextLink label="Import" onPress={() => navigation.navigate('TeamImport', {teamId, kind: 'schedule'})} />}
    </View>
  );
  const upcomingText = canManage ? 'Add an event, or import the season from a CSV file.' : 'We’ll tell you as soon as a coach adds an event.';
  const emptyMessage = period === 'past'
    ? {title: 'No past events', text: 'Events move here when they end.'}
    : {title: 'Nothing scheduled', text: upcomingText};

  return <PagedList query={query} header={header} renderItem={renderEvent} empty={{icon: 'calendar-blank-outline', ...emptyMessage}} />;
};
