import {ROLES} from '@repside/contract/roles';
import {TrainerProfileScreen} from '@/components/screens/trainers/TrainerProfileScreen/TrainerProfileScreen';
import {defineScreen} from '../defineScreen';

declare module '../defineScreen' {
  interface ScreenParams {
    TrainerProfile: {trainerId: string};
  }
}

export const trainerScreens = [
  defineScreen({name: 'TrainerProfile', component: TrainerProfileScreen, path: 'trainers/:trainerId', audience: ROLES}),
];
