import {formatLocalDate} from '@repside/contract/formatTime';
import {addLocalDays, getLocalDate} from '@repside/contract/time';
import {useInfiniteQuery, useMutation} from '@tanstack/react-query';
import {type FC, type ReactElement, useEffect} from 'react';
import {View} from 'react-native';
import {ActivityRow} from '@/components/blocks/ActivityRow/ActivityRow';
import {Card} from '@/components/blocks/Card/Card';
import {Page} from '@/components/blocks/Page/Page';
import {PagedList} from '@/components/blocks/PagedList/PagedList';
import {Typography} from '@/components/blocks/Typography/Typography';
import {listActivitiesInfiniteOptions, markActivitiesReadMutation} from '@/generated/@tanstack/react-query.gen';
import {type Activity} from '@/generated/types.gen';
import {type ScreenProps} from '@/routes/defineScreen';
import {CURSOR_PAGING} from '@/utils/cursorPaging';
import {getDeviceTimeZone} from '@/utils/displayTime';

function formatDayHeading({createdAt}: Activity): string {
  const date = getLocalDate(new Date(createdAt), getDeviceTimeZone());
  const today = getLocalDate(new Date(), getDeviceTimeZone());
  if (date >= today) return 'Today';
  return date === addLocalDays(today, -1) ? 'Yesterday' : formatLocalDate(date, 'day');
}

function renderActivity(activity: Activity, index: number, activities: Activity[]): ReactElement {
  const heading = formatDayHeading(activity);
  const previous = activities[index - 1];
  const startsDay = !previous || formatDayHeading(previous) !== heading;
  return (
    <View className="gap-5">
      {startsDay && <Typography role="heading" aria-level={2} variant="figure" className="text-[20px]">{heading}</Typography>}
      <Card className="py-2"><ActivityRow activity={activity} /></Card>
    </View>
  );
}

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
        renderItem={renderActivity}
        empty={{icon: 'bell-outline', title: 'Nothing yet', text: 'Updates about your bookings, teams and account will appear here.'}}
      />
    </Page>
  );
};
