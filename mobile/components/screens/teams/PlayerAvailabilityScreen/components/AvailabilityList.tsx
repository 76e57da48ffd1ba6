import {useNavigation} from '@react-navigation/native';
import {useInfiniteQuery} from '@tanstack/react-query';
import {type FC, type ReactElement} from 'react';
import {View} from 'react-native';
import {Card} from '@/components/blocks/Card/Card';
import {PagedList} from '@/components/blocks/PagedList/PagedList';
import {AnswerCounts} from '@/components/screens/teams/shared/AnswerCounts';
import {EventRow} from '@/components/screens/teams/shared/EventRow';
import {listTeamEventsInfiniteOptions} from '@/generated/@tanstack/react-query.gen';
import {type TeamEvent} from '@/generated/types.gen';
import {CURSOR_PAGING} from '@/utils/cursorPaging';

const renderEvent = (event: TeamEvent): ReactElement => (
  <Card className="gap-0 py-3">
    <EventRow event={event} />
    {!event.isCancelled && <View className="pb-10"><AnswerCounts event={event} canRemind /></View>}
  </Card>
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
