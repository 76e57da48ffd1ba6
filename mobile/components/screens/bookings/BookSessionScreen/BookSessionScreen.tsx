import {DEFAULT_SLOT_DAY_COUNT} from '@repside/contract/availability';
import {SESSION_MINUTES} from '@repside/contract/money';
import {usePrefetchQuery, useQuery} from '@tanstack/react-query';
import {type FC} from 'react';
import {EmptyState} from '@/components/blocks/EmptyState/EmptyState';
import {Page} from '@/components/blocks/Page/Page';
import {QueryView} from '@/components/blocks/QueryView/QueryView';
import {ScrollArea} from '@/components/blocks/ScrollArea/ScrollArea';
import {Skeleton} from '@/components/blocks/Skeleton/Skeleton';
import {getBookingFormOptions, getBookingOptions, listSlotsOptions} from '@/generated/@tanstack/react-query.gen';
import {useMember} from '@/hooks/useAccount';
import {type ScreenProps} from '@/routes/defineScreen';
import {isAccessDenied} from '@/utils/requestErrors';
import {BOOKINGS_TAB_ROLES} from '../BookingListScreen/bookingListRoles';
import {BookSessionForm} from './components/BookSessionForm';

export const BookSessionScreen: FC<ScreenProps<'BookSession'>> = ({navigation, route: {params}}) => {
  const {role} = useMember();
  const path = {id: params.trainerId};
  const query = useQuery(getBookingFormOptions({path}));
  const repeatedQuery = useQuery({...getBookingOptions({path: {id: params.repeatBookingId ?? ''}}), enabled: params.repeatBookingId !== undefined});
  usePrefetchQuery(listSlotsOptions({path, query: {minutes: SESSION_MINUTES[0], dayCount: DEFAULT_SLOT_DAY_COUNT}}));

  const openPendingBookings = (): void => {
    if (BOOKINGS_TAB_ROLES.includes(role)) navigation.popTo('Tabs', {screen: 'Bookings', params: {section: 'pending'}});
    else navigation.replace('FamilyBookings', {section: 'pending'});
  };

  const options = isAccessDenied(query.error) || repeatedQuery.isLoading ? undefined : query.data;
  const firstAthlete = options?.athletes[0];
  if (options && firstAthlete) {
    const preset = {...params, sport: repeatedQuery.data?.sport ?? params.sport, ...repeatedQuery.data?.bookAgain};
    return <BookSessionForm options={options} firstAthlete={firstAthlete} preset={preset} onRequested={openPendingBookings} />;
  }
  return (
    <Page leading="close" title="Book a session">
      <ScrollArea>
        <QueryView query={query}>
          {({athletes}) => (athletes.length > 0 ? <Skeleton /> : (
            <EmptyState
              icon="account-child-outline"
              title="Who is training?"
              text="Add your child to book a session for them."
              action={{label: 'Add a child', onPress: () => navigation.navigate('AddChild')}}
            />
          ))}
        </QueryView>
      </ScrollArea>
    </Page>
  );
};
