import {formatLocalDate} from '@repside/contract/formatTime';
import {getFirstDate} from '@repside/contract/teamEvents';
import {addLocalDays, getLocalDate} from '@repside/contract/time';
import {useInfiniteQuery} from '@tanstack/react-query';
import {type FC, type ReactElement, useState} from 'react';
import {View} from 'react-native';
import {Chip} from '@/components/blocks/Chip/Chip';
import {Page} from '@/components/blocks/Page/Page';
import {PagedList} from '@/components/blocks/PagedList/PagedList';
import {Typography} from '@/components/blocks/Typography/Typography';
import {listAgendaInfiniteOptions} from '@/generated/@tanstack/react-query.gen';
import {type AgendaItem} from '@/generated/types.gen';
import {type ScreenProps} from '@/routes/defineScreen';
import {CURSOR_PAGING} from '@/utils/cursorPaging';
import {AgendaCard} from './components/AgendaCard';
import {CalendarFeedSheet} from './components/CalendarFeedSheet';

/** An item that started on an earlier day, such as a tournament, is listed under today. */
function formatDayHeading(item: AgendaItem | undefined): string | undefined {
  if (!item) return undefined;
  const date = getFirstDate(item);
  const today = getLocalDate(new Date(), item.timeZone);
  if (date <= today) return 'Today';
  return date === addLocalDays(today, 1) ? 'Tomorrow' : formatLocalDate(date, 'day');
}

function renderItem(item: AgendaItem, index: number, items: AgendaItem[]): ReactElement {
  const heading = formatDayHeading(item);
  const startsDay = heading !== formatDayHeading(items[index - 1]);
  return (
    <View className="gap-5">
      {startsDay && <Typography role="heading" aria-level={2} variant="figure" className="text-[20px]">{heading}</Typography>}
      <AgendaCard item={item} />
    </View>
  );
}

export const AgendaScreen: FC<ScreenProps<'Agenda'>> = ({navigation}) => {
  const query = useInfiniteQuery({...listAgendaInfiniteOptions(), ...CURSOR_PAGING});
  const [isFeedOpen, setIsFeedOpen] = useState(false);
  return (
    <Page title="Agenda" actions={<View className="pr-10"><Chip icon="calendar-sync-outline" label="Sync" onPress={() => setIsFeedOpen(true)} /></View>}>
      <PagedList
        query={query}
        renderItem={renderItem}
        empty={{
          icon: 'calendar-month-outline',
          title: 'Nothing coming up',
          text: 'Team events and training sessions for you and your children will line up here.',
          action: {label: 'See your teams', onPress: () => navigation.navigate('TeamList')},
        }}
      />
      {isFeedOpen && <CalendarFeedSheet onClose={() => setIsFeedOpen(false)} />}
    </Page>
  );
};
