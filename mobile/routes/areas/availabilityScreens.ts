import {AvailabilityScreen} from '@/components/screens/availability/AvailabilityScreen/AvailabilityScreen';
import {DateExceptionScreen} from '@/components/screens/availability/DateExceptionScreen/DateExceptionScreen';
import {TrainingPlaceScreen} from '@/components/screens/availability/TrainingPlaceScreen/TrainingPlaceScreen';
import {WeeklyHoursScreen} from '@/components/screens/availability/WeeklyHoursScreen/WeeklyHoursScreen';
import {defineScreen} from '../defineScreen';

declare module '../defineScreen' {
  interface ScreenParams {
    Availability: undefined;
    WeeklyHours: undefined;
    DateException: {exceptionId?: string} | undefined;
    TrainingPlace: {locationId?: string} | undefined;
  }
}

export const availabilityScreens = [
  defineScreen({
    name: 'Availability',
    component: AvailabilityScreen,
    path: 'availability',
    audience: ['trainer'],
    menu: {label: 'Availability', icon: 'clock-outline'},
  }),
  defineScreen({name: 'WeeklyHours', component: WeeklyHoursScreen, path: 'availability/hours', audience: ['trainer']}),
  defineScreen({name: 'DateException', component: DateExceptionScreen, path: 'availability/dates/:exceptionId?', audience: ['trainer']}),
  defineScreen({name: 'TrainingPlace', component: TrainingPlaceScreen, path: 'availability/places/:locationId?', audience: ['trainer']}),
];
