import {BookingListScreen} from '@/components/screens/bookings/BookingListScreen/BookingListScreen';
import {type TabDefinition} from '../TabDefinition';

export const bookingTabs: TabDefinition[] = [
  {name: 'Bookings', component: BookingListScreen, roles: ['athlete', 'parent', 'trainer', 'coach']},
];
