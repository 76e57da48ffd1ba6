import {ROLES} from '@repside/contract/roles';
import {BookingDetailScreen} from '@/components/screens/bookings/BookingDetailScreen/BookingDetailScreen';
import {FAMILY_BOOKINGS_ROLES} from '@/components/screens/bookings/BookingListScreen/bookingListRoles';
import {BookingListScreen} from '@/components/screens/bookings/BookingListScreen/BookingListScreen';
import {BookSessionScreen} from '@/components/screens/bookings/BookSessionScreen/BookSessionScreen';
import {CardsScreen} from '@/components/screens/bookings/CardsScreen/CardsScreen';
import {MoveBookingScreen} from '@/components/screens/bookings/MoveBookingScreen/MoveBookingScreen';
import {PayoutsScreen} from '@/components/screens/bookings/PayoutsScreen/PayoutsScreen';
import {defineScreen} from '../defineScreen';

declare module '../defineScreen' {
  interface ScreenParams {
    /** The optional parameters preselect choices. `repeatBookingId` offers that booking's choices in a later week. */
    BookSession: {trainerId: string; date?: string; athleteId?: string; facilityId?: string; sport?: string; repeatBookingId?: string};
    BookingDetail: {bookingId: string};
    MoveBooking: {bookingId: string};
    FamilyBookings: {section?: string} | undefined;
    Payouts: undefined;
    Cards: undefined;
  }
}

export const bookingScreens = [
  defineScreen({name: 'BookSession', component: BookSessionScreen, path: 'trainers/:trainerId/book', audience: ROLES}),
  defineScreen({name: 'BookingDetail', component: BookingDetailScreen, path: 'bookings/:bookingId', audience: ROLES}),
  defineScreen({name: 'MoveBooking', component: MoveBookingScreen, path: 'bookings/:bookingId/move', audience: ROLES}),
  defineScreen({
    name: 'FamilyBookings',
    component: BookingListScreen,
    path: 'family-bookings',
    audience: FAMILY_BOOKINGS_ROLES,
    menu: {label: 'Family bookings', icon: 'calendar-check-outline'},
  }),
  defineScreen({name: 'Payouts', component: PayoutsScreen, path: 'payouts', audience: ['trainer'], menu: {label: 'Payouts', icon: 'bank-outline'}}),
  defineScreen({name: 'Cards', component: CardsScreen, path: 'cards', audience: ROLES, menu: {label: 'Cards', icon: 'credit-card-outline', section: 'account'}}),
];
