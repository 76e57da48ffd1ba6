import {useInfiniteQuery, useMutation} from '@tanstack/react-query';
import {type FC, useEffect} from 'react';
import {ActivityRow} from '@/components/blocks/ActivityRow/ActivityRow';
import {Card} from '@/components/blocks/Card/Card';
import {Page} from '@/components/blocks/Page/Page';
import {PagedList} from '@/components/blocks/PagedList/PagedList';
import {listActivitiesInfiniteOptions, markActivitiesReadMutation} from '@/generated/@tanstack/react-query.gen';
import {type ScreenProps} from '@/routes/defineScreen';
import {CURSOR_PAGING} from '@/utils/cursorPaging';

export const ActivityScreen: FC<ScreenProps<'Activity'>> = ({navigation}) => {
  const query = useInfiniteQuery({...listActivitiesInfiniteOptions(), ...CURSOR_PAGING});
  const {mutate: markRead} = useMutation({...markActivitiesReadMutation(), meta: {skipErrorToast: true}});
  const newestId = query.data?.pages[0]?.items.find((activity) => !activity.readAt)?.id;
  // Marked on leaving, so that the unread dots stay visible while the user reads.
  useEffect(() => navigation.addListener('beforeRemove', () => {
    if (newestId) markRead({body: {newestId}});
  }), [navigation, newestId, markRead]);
  return (
    <Page title="Activity">
      <PagedList
        query={query}
        renderItem={(activity) => <Card className="py-5"><ActivityRow activity={activity} /></Card>}
        empty={{icon: 'bell-outline', title: 'Nothing yet', text: 'Updates about your bookings, teams and account will appear here.'}}
      />
    </Page>
  );
};
