import {DEFAULT_SLOT_DAY_COUNT, MAX_SLOT_DAY_COUNT} from '@repside/contract/availability';
import {formatLocalDate} from '@repside/contract/formatTime';
import {FULL_REFUND_HOURS} from '@repside/contract/money';
import {getLocalDate} from '@repside/contract/time';
import {keepPreviousData, useMutation, useQuery} from '@tanstack/react-query';
import {type FC, useState} from 'react';
import {Card} from '@/components/blocks/Card/Card';
import {DateTile} from '@/components/blocks/DateTile/DateTile';
import {ListRow} from '@/components/blocks/ListRow/ListRow';
import {Page} from '@/components/blocks/Page/Page';
import {QueryView} from '@/components/blocks/QueryView/QueryView';
import {ScrollArea} from '@/components/blocks/ScrollArea/ScrollArea';
import {SubmitButton} from '@/components/blocks/SubmitButton/SubmitButton';
import {Typography} from '@/components/blocks/Typography/Typography';
import {ClashWarning} from '@/components/screens/teams/ClashWarning/ClashWarning';
import {getBookingOptions, listMoveSlotsOptions, proposeMoveMutation} from '@/generated/@tanstack/react-query.gen';
import {type BookingDetail} from '@/generated/types.gen';
import {type ScreenProps} from '@/routes/defineScreen';
import {getCounterpartFirstName} from '@/utils/bookingText';
import {formatVenueTime} from '@/utils/displayTime';
import {getInitialDayCount} from '../SlotPicker/getInitialDayCount';
import {isStartOffered, SlotPicker} from '../SlotPicker/SlotPicker';

function describeTerms(booking: BookingDetail): string {
  const name = getCounterpartFirstName(booking);
  return booking.side === 'trainer'
    ? `The session moves only if ${name} accepts. They can also cancel for a full refund instead.`
    : `The session moves only if ${name} accepts, with no second charge. The full refund then lasts until ${FULL_REFUND_HOURS} hours before the new time, unless it has already ended.`;
}

const getBookingDate = (booking: BookingDetail): string => getLocalDate(new Date(booking.startAt), booking.timeZone);

export const MoveBookingScreen: FC<ScreenProps<'MoveBooking'>> = ({navigation, route: {params: {bookingId}}}) => {
  const path = {id: bookingId};
  const [startAt, setStartAt] = useState('');
  const bookingQuery = useQuery(getBookingOptions({path}));
  const [isExtended, setIsExtended] = useState(false);
  const initialDayCount = bookingQuery.data ? getInitialDayCount(getBookingDate(bookingQuery.data), bookingQuery.data.timeZone) : DEFAULT_SLOT_DAY_COUNT;
  const dayCount = isExtended ? MAX_SLOT_DAY_COUNT : initialDayCount;
  const slotsQuery = useQuery({...listMoveSlotsOptions({path, query: {dayCount}}), placeholderData: keepPreviousData});
  const proposal = useMutation({...proposeMoveMutation(), onSuccess: () => navigation.popTo('BookingDetail', {bookingId})});

  const hasStart = isStartOffered(slotsQuery.data, startAt);
  const familyBooking = bookingQuery.data?.side === 'family' ? bookingQuery.data : undefined;
  const footer = (
    <>
      {hasStart && familyBooking && <ClashWarning athleteId={familyBooking.athleteId} startAt={startAt} minutes={familyBooking.minutes} />}
      <SubmitButton
        label={hasStart ? `Propose ${formatVenueTime(startAt, 'dayTime', bookingQuery.data?.timeZone)}` : 'Choose a time'}
        isDisabled={!hasStart}
        isPending={proposal.isPending}
        onPress={() => proposal.mutate({path, body: {startAt}})}
      />
    </>
  );
  return (
    <Page leading="close" title="Propose another time" footer={footer}>
      <ScrollArea>
        <QueryView query={bookingQuery}>
          {(booking) => {
            const date = getBookingDate(booking);
            return (
              <>
                <Card className="gap-0 pt-5">
                  <ListRow
                    leading={<DateTile date={date} />}
                    title={`Booked for ${formatVenueTime(booking.startAt, 'time', booking.timeZone)}`}
                    subtitle={`${formatLocalDate(date, 'monthDay')} · ${booking.minutes} min · ${booking.locationName}`}
                  />
                  <Typography variant="caption" className="border-t border-fill pt-10">{describeTerms(booking)}</Typography>
                </Card>
                <QueryView query={slotsQuery} skeletonRowCount={2}>
                  {(days) => (
                    <SlotPicker
                      days={days}
                      timeZone={booking.timeZone}
                      initialDate={date}
                      value={startAt}
                      onChange={setStartAt}
                      onLoadMore={() => setIsExtended(true)}
                    />
                  )}
                </QueryView>
              </>
            );
          }}
        </QueryView>
      </ScrollArea>
    </Page>
  );
};
