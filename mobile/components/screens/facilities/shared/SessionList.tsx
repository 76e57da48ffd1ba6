import {formatLocalDate} from '@repside/contract/formatTime';
import {getLocalDate} from '@repside/contract/time';
import {useInfiniteQuery} from '@tanstack/react-query';
import {type FC, type ReactElement, useState} from 'react';
import {View} from 'react-native';
import {type EmptyStateProps} from '@/components/blocks/EmptyState/EmptyState';
import {PagedList} from '@/components/blocks/PagedList/PagedList';
import {Typography} from '@/components/blocks/Typography/Typography';
import {listFacilityBookingsInfiniteOptions} from '@/generated/@tanstack/react-query.gen';
import {type FacilitySummary, type ListFacilityBookingsData, type RosterBooking} from '@/generated/types.gen';
import {CURSOR_PAGING} from '@/utils/cursorPaging';
import {SessionCard} from './SessionCard';
import {SessionSheet} from './SessionSheet/SessionSheet';

interface SessionListProps {
  facility: FacilitySummary;
  filter: ListFacilityBookingsData['query'];
  header: ReactElement;
  empty: EmptyStateProps;
}

/** A paged list of roster bookings under a heading for each day. */
export const SessionList: FC<SessionListProps> = ({facility, filter, header, empty}) => {
  const query = useInfiniteQuery({...listFacilityBookingsInfiniteOptions({path: {id: facility.id}, query: filter}), ...CURSOR_PAGING});
  const [selectedBooking, setSelectedBooking] = useState<RosterBooking>();
  const getDate = ({startAt}: RosterBooking): string => getLocalDate(new Date(startAt), facility.timeZone);

  const renderBooking = (booking: RosterBooking, index: number, bookings: RosterBooking[]): ReactElement => {
    const previous = bookings[index - 1];
    return (
      <View className="gap-8">
        {(!previous || getDate(previous) !== getDate(booking)) && (
          <Typography role="heading" aria-level={2} variant="heading" className="pt-5">{formatLocalDate(getDate(booking), 'day')}</Typography>
        )}
        <SessionCard booking={booking} timeZone={facility.timeZone} showsTrainer={!filter.trainerId} onPress={() => setSelectedBooking(booking)} />
      </View>
    );
  };
  return (
    <>
      <PagedList query={query} header={header} empty={empty} renderItem={renderBooking} />
      {selectedBooking && <SessionSheet facility={facility} booking={selectedBooking} onClose={() => setSelectedBooking(undefined)} />}
    </>
  );
};
