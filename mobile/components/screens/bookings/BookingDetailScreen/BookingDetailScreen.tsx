import {useQuery} from '@tanstack/react-query';
import {type FC} from 'react';
import {Page} from '@/components/blocks/Page/Page';
import {QueryView} from '@/components/blocks/QueryView/QueryView';
import {ScrollArea} from '@/components/blocks/ScrollArea/ScrollArea';
import {BookingReviewCard} from '@/components/screens/trainers/BookingReviewCard/BookingReviewCard';
import {getBookingOptions} from '@/generated/@tanstack/react-query.gen';
import {type ScreenProps} from '@/routes/defineScreen';
import {isAccessDenied} from '@/utils/requestErrors';
import {BookingHero} from './components/BookingHero';
import {ChangeActions} from './components/ChangeActions';
import {CounterpartCard} from './components/CounterpartCard';
import {FailedRefundCard} from './components/FailedRefundCard';
import {renderMainAction} from './components/mainActions';
import {ProposalCard} from './components/ProposalCard';
import {ReceiptCard} from './components/ReceiptCard';
import {SessionCard} from './components/SessionCard';
import {StatusCallout} from './components/StatusCallout';
import {TimelineCard} from './components/TimelineCard';

export const BookingDetailScreen: FC<ScreenProps<'BookingDetail'>> = ({route}) => {
  const query = useQuery(getBookingOptions({path: {id: route.params.bookingId}}));
  const visibleBooking = isAccessDenied(query.error) ? undefined : query.data;
  return (
    <Page isHero title="Booking" subheader={visibleBooking && <BookingHero booking={visibleBooking} />} footer={visibleBooking && renderMainAction(visibleBooking)}>
      <ScrollArea isRefreshable>
        <QueryView query={query}>
          {(booking) => (
            <>
              <StatusCallout booking={booking} />
              {booking.owedRefundCents > 0 && <FailedRefundCard booking={booking} />}
              {booking.proposal && <ProposalCard booking={booking} proposal={booking.proposal} />}
              {booking.status === 'completed' && <BookingReviewCard bookingId={booking.id} />}
              <CounterpartCard booking={booking} />
              <SessionCard booking={booking} />
              <ReceiptCard booking={booking} />
              <ChangeActions booking={booking} onRefreshQuote={query.refetch} />
              <TimelineCard booking={booking} />
            </>
          )}
        </QueryView>
      </ScrollArea>
    </Page>
  );
};
