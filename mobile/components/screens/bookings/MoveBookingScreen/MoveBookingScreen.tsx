import {FULL_REFUND_HOURS} from '@repside/contract/money';
import {getLocalDate} from '@repside/contract/time';
import {useMutation, useQuery} from '@tanstack/react-query';
import {type FC, useState} from 'react';
import {Callout} from '@/components/blocks/Callout/Callout';
import {Card} from '@/components/blocks/Card/Card';
import {DateTile} from '@/components/blocks/DateTile/DateTile';
import {ListRow} from '@/components/blocks/ListRow/ListRow';
import {Page} from '@/components/blocks/Page/Page';
import {QueryView} from '@/components/blocks/QueryView/QueryView';
import {ScrollArea} from '@/components/blocks/ScrollArea/ScrollArea';
import {SubmitButton} from '@/components/blocks/SubmitButton/SubmitButton';
import {ClashWarning} from '@/components/screens/teams/ClashWarning/ClashWarning';
import {getBookingOptions, listMoveSlotsOptions, proposeMoveMutation} from '@/generated/@tanstack/react-query.gen';
import {type BookingDetail} from '@/generated/types.gen';
import {type ScreenProps} from '@/routes/defineScreen';
import {getCounterpartFirstName} from '@/utils/bookingText';
import {formatVenueTime} from '@/utils/displayTime';
import {isStartOffered, SlotPicker} from '../SlotPicker/SlotPicker';

function describeTerms(booking: BookingDetail): string {
  const name = getCounterpartFirstName(booking);
  return booking.side === 'trainer'
    ? `The session moves only if ${name} accepts. They can also cancel for a full refund instead.`
    : `The session moves only if ${name} accepts, with no second charge. The full refund then lasts until ${FULL_REFUND_HOURS} hours before the new time, unless it has already ended.`;
}

export const MoveBookingScreen: FC<ScreenProps<'MoveBooking'>> = ({navigation, route: {params: {bookingId}}}) => {
  const path = {id: bookingId};
  const [startAt, setStartAt] = useState('');
  const bookingQuery = useQuery(getBookingOptions({path}));
  const slotsQuery = useQuery(listMoveSlotsOptions({path}));
  const proposal = useMutation({...proposeMoveMutation(), onSuccess: () => navigation.popTo('BookingDetail', {bookingId})});

  const hasStart = isStartOffered(slotsQuery.data, startAt);
  const footer = (
    <SubmitButton
      label={hasStart ? `Propose ${formatVenueTime(startAt, 'dayTime', bookingQuery.data?.timeZone)}` : 'Choose a time'}
      isDisabled={!hasStart}
      isPending={proposal.isPending}
      onPress={() => proposal.mutate({path, body: {startAt}})}
    />
  );
  return (
    <Page leading="close" title="Propose another time" footer={footer}>
      <ScrollArea>
        <QueryView query={bookingQuery}>
          {(booking) => {
            const date = getLocalDate(new Date(booking.startAt), booking.timeZone);
            return (
              <>
                <Card className="py-5">
                  <ListRow
                    leading={<DateTile date={date} />}
                    title={`Booked for ${formatVenueTime(booking.startAt, 'dayTime', booking.timeZone)}`}
                    subtitle={`${booking.minutes} min · ${booking.locationName}`}
                  />
                </Card>
                <QueryView query={slotsQuery} skeletonRowCount={2}>
                  {(days) => <SlotPicker days={days} timeZone={booking.timeZone} initialDate={date} value={startAt} onChange={setStartAt} />}
                </QueryView>
                {hasStart && booking.side === 'family' && <ClashWarning athleteId={booking.athleteId} startAt={startAt} minutes={booking.minutes} />}
                <Callout text={describeTerms(booking)} />
              </>
            );
          }}
        </QueryView>
      </ScrollArea>
    </Page>
  );
};
