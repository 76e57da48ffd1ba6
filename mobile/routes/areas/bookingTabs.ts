import {BOOKINGS_TAB_ROLES} from '@/components/screens/bookings/BookingListScreen/bookingListRoles';
import {BookingListScreen} from '@/components/screens/bookings/BookingListScreen/BookingListScreen';
import {TrainerHomeScreen} from '@/components/screens/bookings/TrainerHomeScreen/TrainerHomeScreen';
import {type TabDefinition} from '../TabDefinition';

export const bookingTabs: TabDefinition[] = [
  {name: 'Home', component: TrainerHomeScreen, roles: ['trainer']},
  {name: 'Bookings', component: BookingListScreen, roles: BOOKINGS_TAB_ROLES},
];
