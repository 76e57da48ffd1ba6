import {type NavigationProp, type RouteProp, useNavigation, useRoute} from '@react-navigation/native';
import {formatInstant} from '@repside/contract/formatTime';
import {useInfiniteQuery} from '@tanstack/react-query';
import {type FC, type ReactElement} from 'react';
import {View} from 'react-native';
import {Page} from '@/components/blocks/Page/Page';
import {PagedList} from '@/components/blocks/PagedList/PagedList';
import {SegmentedTabs} from '@/components/blocks/SegmentedTabs/SegmentedTabs';
import {Typography} from '@/components/blocks/Typography/Typography';
import {listBookingsInfiniteOptions} from '@/generated/@tanstack/react-query.gen';
import {type Booking} from '@/generated/types.gen';
import {useMember} from '@/hooks/useAccount';
import {type StackParams} from '@/routes/defineScreen';
import {formatDayName} from '@/utils/bookingText';
import {CURSOR_PAGING} from '@/utils/cursorPaging';
import {BookingCard} from './components/BookingCard';

const formatDayHeading = ({startAt, timeZone}: Booking): string => formatDayName(startAt, timeZone);
const formatMonthHeading = ({startAt, timeZone}: Booking): string => formatInstant(startAt, 'monthYear', timeZone);

const SECTIONS = [
  {value: 'upcoming', label: 'Upcoming', timeStyle: 'time', formatHeading: formatDayHeading, emptyText: 'Confirmed sessions will appear here.'},
  {value: 'pending', label: 'Pending', timeStyle: 'time', formatHeading: formatDayHeading, emptyText: 'Requests wait here until they’re answered.'},
  {value: 'past', label: 'Past', timeStyle: 'dayTime', formatHeading: formatMonthHeading, emptyText: 'Past sessions and their receipts will appear here.'},
] as const;

export const BookingListScreen: FC = () => {
  const navigation = useNavigation<NavigationProp<StackParams, 'FamilyBookings'>>();
  const {params} = useRoute<RouteProp<StackParams, 'FamilyBookings'>>();
  const {role} = useMember();
  const section = SECTIONS.find(({value}) => value === params?.section) ?? SECTIONS[0];
  const query = useInfiniteQuery({...listBookingsInfiniteOptions({query: {tab: section.value}}), ...CURSOR_PAGING});

  const openTrainerSearch = (): void => {
    if (role === 'athlete' || role === 'parent' || role === 'admin') navigation.navigate('Tabs', {screen: 'Discover'}, {pop: true});
    else navigation.navigate('FindTrainer');
  };
  const emptyAction = role === 'trainer'
    ? {label: 'Check my availability', onPress: () => navigation.navigate('Availability')}
    : {label: 'Find a trainer', onPress: openTrainerSearch};

  const renderBooking = (booking: Booking, index: number, bookings: Booking[]): ReactElement => {
    const heading = section.formatHeading(booking);
    const previousBooking = bookings[index - 1];
    const isFirstOfGroup = !previousBooking || section.formatHeading(previousBooking) !== heading;
    return (
      <View className="gap-6">
        {isFirstOfGroup && <Typography role="heading" aria-level={2} variant="figure" className="text-[19px]">{heading}</Typography>}
        <BookingCard booking={booking} timeStyle={section.timeStyle} />
      </View>
    );
  };
  return (
    <Page title="Bookings" subheader={<SegmentedTabs options={SECTIONS} value={section.value} onChange={(value) => navigation.setParams({section: value})} />}>
      <PagedList
        key={section.value}
        query={query}
        renderItem={renderBooking}
        empty={{icon: 'calendar-check-outline', title: 'No bookings', text: section.emptyText, action: emptyAction}}
      />
    </Page>
  );
};
