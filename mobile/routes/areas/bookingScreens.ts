import {BookSessionScreen} from '@/components/screens/bookings/BookSessionScreen/BookSessionScreen';
import {defineScreen} from '../defineScreen';

declare module '../defineScreen' {
  interface ScreenParams {
    BookSession: {trainerId: string; date?: string};
  }
}

export const bookingScreens = [
  defineScreen({name: 'BookSession', component: BookSessionScreen, path: 'trainers/:trainerId/book', audience: ['athlete', 'parent']}),
];
