import {useQuery} from '@tanstack/react-query';
import {type FC, useState} from 'react';
import {EmptyState} from '@/components/blocks/EmptyState/EmptyState';
import {Page} from '@/components/blocks/Page/Page';
import {QueryView} from '@/components/blocks/QueryView/QueryView';
import {ScrollArea} from '@/components/blocks/ScrollArea/ScrollArea';
import {SegmentedTabs} from '@/components/blocks/SegmentedTabs/SegmentedTabs';
import {listBookingsOptions} from '@/generated/@tanstack/react-query.gen';
import {BookingCard} from './components/BookingCard';

const TAB_OPTIONS = [{value: 'upcoming', label: 'Upcoming'}, {value: 'pending', label: 'Pending'}, {value: 'past', label: 'Past'}] as const;

export const BookingListScreen: FC = () => {
  const [tab, setTab] = useState<(typeof TAB_OPTIONS)[number]['value']>('upcoming');
  const query = useQuery(listBookingsOptions({query: {tab}}));
  return (
    <Page title="Bookings" subheader={<SegmentedTabs options={TAB_OPTIONS} value={tab} onChange={setTab} />}>
      <ScrollArea isRefreshable>
        <QueryView query={query}>
          {({items: bookings}) => (bookings.length === 0
            ? <EmptyState icon="calendar-check-outline" title="No bookings" text="Sessions and requests will appear here." />
            : bookings.map((booking) => <BookingCard key={booking.id} booking={booking} />))}
        </QueryView>
      </ScrollArea>
    </Page>
  );
};
