import {useNavigation} from '@react-navigation/native';
import {formatLocalDate} from '@repside/contract/formatTime';
import {getLocalDate, type LocalDate} from '@repside/contract/time';
import {useQuery} from '@tanstack/react-query';
import {type FC, type ReactNode, useState} from 'react';
import {Card} from '@/components/blocks/Card/Card';
import {EmptyState, type EmptyStateProps} from '@/components/blocks/EmptyState/EmptyState';
import {QueryView} from '@/components/blocks/QueryView/QueryView';
import {TextLink} from '@/components/blocks/TextLink/TextLink';
import {Typography} from '@/components/blocks/Typography/Typography';
import {getFacilityDayOptions} from '@/generated/@tanstack/react-query.gen';
import {type FacilitySummary, type RosterBooking, type RosterDay} from '@/generated/types.gen';
import {buildGridLayout, type GridGrouping} from '../../shared/RosterGrid/buildGridLayout';
import {RosterGrid} from '../../shared/RosterGrid/RosterGrid';
import {SessionCard} from '../../shared/SessionCard';
import {SessionSheet} from '../../shared/SessionSheet/SessionSheet';
import {summarizeDay} from '../../shared/summarizeDay';
import {type RosterFilters} from '../types/RosterFilters';

interface DayViewProps {
  facility: FacilitySummary;
  date: LocalDate;
  grouping: GridGrouping;
  filters: RosterFilters;
  empty: EmptyStateProps;
}

/** Cancelled sessions free their space, so the grid shows them only on request. */
const matchesFilters = (booking: RosterBooking, {trainer, status}: RosterFilters): boolean =>
  (!trainer || booking.trainerId === trainer.id) && (status ? booking.status === status : booking.status !== 'cancelled');

export const DayView: FC<DayViewProps> = ({facility, date, grouping, filters, empty}) => {
  const navigation = useNavigation();
  const {id: facilityId, timeZone} = facility;
  const query = useQuery(getFacilityDayOptions({path: {id: facilityId}, query: {date}}));
  const [selectedBooking, setSelectedBooking] = useState<RosterBooking>();
  const blockLink = date >= getLocalDate(new Date(), timeZone) && <TextLink label="Block time" onPress={() => navigation.navigate('BlockTime', {facilityId, date})} />;

  const renderDay = (wholeDay: RosterDay): ReactNode => {
    const day = {...wholeDay, bookings: wholeDay.bookings.filter((booking) => matchesFilters(booking, filters))};
    const layout = buildGridLayout(day, grouping, timeZone);
    return (
      <>
        <Card title={formatLocalDate(date, 'day')} trailing={blockLink} className="gap-2">
          <Typography variant="caption" className="mb-4">{summarizeDay(day)}</Typography>
          {layout && <RosterGrid key={JSON.stringify([date, filters])} day={day} layout={layout} timeZone={timeZone} onSelectBooking={setSelectedBooking} />}
        </Card>
        {day.bookings.map((booking) => <SessionCard key={booking.id} booking={booking} timeZone={timeZone} onPress={() => setSelectedBooking(booking)} />)}
        {day.bookings.length === 0 && <EmptyState {...empty} />}
      </>
    );
  };
  return (
    <>
      <QueryView query={query}>{renderDay}</QueryView>
      {selectedBooking && <SessionSheet facility={facility} booking={selectedBooking} onClose={() => setSelectedBooking(undefined)} />}
    </>
  );
};
