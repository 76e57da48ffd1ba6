import {activityRoutes} from './activities/activityRoutes';
import {authRoutes} from './auth/authRoutes';
import {availabilityRoutes} from './availability/availabilityRoutes';
import {slotRoutes} from './availability/slotRoutes';
import {bookingRoutes} from './bookings/bookingRoutes';
import {cardRoutes} from './cards/cardRoutes';
import {healthRoutes} from './health/healthRoutes';
import {householdRoutes} from './household/householdRoutes';
import {imageRoutes} from './images/imageRoutes';
import {realtimeRoutes} from './realtime/realtimeRoutes';
import {searchRoutes} from './search/searchRoutes';
import {trainerRoutes} from './trainers/trainerRoutes';
import {type Route} from './defineRoute';

export const routes: Route[] = [
  ...activityRoutes,
  ...authRoutes,
  ...availabilityRoutes,
  ...bookingRoutes,
  ...cardRoutes,
  ...healthRoutes,
  ...householdRoutes,
  ...imageRoutes,
  ...realtimeRoutes,
  ...searchRoutes,
  ...slotRoutes,
  ...trainerRoutes,
];
