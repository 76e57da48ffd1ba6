import {useNavigation} from '@react-navigation/native';
import {useInfiniteQuery} from '@tanstack/react-query';
import {type FC, type ReactElement} from 'react';
import {View} from 'react-native';
import {PagedList} from '@/components/blocks/PagedList/PagedList';
import {AnswerCounts} from '@/components/screens/teams/shared/AnswerCounts';
import {EventListCard} from '@/components/screens/teams/shared/EventListCard';
import {listTeamEventsInfiniteOptions} from '@/generated/@tanstack/react-query.gen';
import {type TeamEvent} from '@/generated/types.gen';
import {CURSOR_PAGING} from '@/utils/cursorPaging';

const renderEvent = (event: TeamEvent, index: number, events: TeamEvent[]): ReactElement => (
  <EventListCard event={event} previousEvent={events[index - 1]}>
    {!event.isCancelled && <View className="pb-10"><AnswerCounts event={event} canRemind /></View>}
  </EventListCard>
);

export const AvailabilityList: FC<{teamId: string}> = ({teamId}) => {
  const navigation = useNavigation();
  const query = useInfiniteQuery({...listTeamEventsInfiniteOptions({path: {id: teamId}, query: {period: 'upcoming'}}), ...CURSOR_PAGING});
  return (
    <PagedList
      query={query}
      renderItem={renderEvent}
      empty={{
        icon: 'calendar-blank-outline',
        title: 'Nothing scheduled',
        text: 'Add a practice or a game, and see here who can make it.',
        action: {label: 'Add an event', onPress: () => navigation.navigate('EventEditor', {teamId})},
      }}
    />
  );
};
