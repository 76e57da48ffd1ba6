import {useNavigation} from '@react-navigation/native';
import {useInfiniteQuery} from '@tanstack/react-query';
import {type FC, type ReactElement, useState} from 'react';
import {View} from 'react-native';
import {Chip} from '@/components/blocks/Chip/Chip';
import {PagedList} from '@/components/blocks/PagedList/PagedList';
import {TextLink} from '@/components/blocks/TextLink/TextLink';
import {EventListCard} from '@/components/screens/teams/shared/EventListCard';
import {listTeamEventsInfiniteOptions} from '@/generated/@tanstack/react-query.gen';
import {type TeamEvent} from '@/generated/types.gen';
import {CURSOR_PAGING} from '@/utils/cursorPaging';

const renderEvent = (event: TeamEvent, index: number, events: TeamEvent[]): ReactElement => <EventListCard event={event} previousEvent={events[index - 1]} />;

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
