import {ROLES} from '@repside/contract/roles';
import {DiscoverScreen} from '@/components/screens/trainers/DiscoverScreen/DiscoverScreen';
import {TrainerEditorScreen} from '@/components/screens/trainers/TrainerEditorScreen/TrainerEditorScreen';
import {TrainerProfileScreen} from '@/components/screens/trainers/TrainerProfileScreen/TrainerProfileScreen';
import {TrainerReviewsScreen} from '@/components/screens/trainers/TrainerReviewsScreen/TrainerReviewsScreen';
import {defineScreen} from '../defineScreen';

declare module '../defineScreen' {
  interface ScreenParams {
    FindTrainer: undefined;
    TrainerEditor: undefined;
    TrainerProfile: {trainerId: string};
    TrainerReviews: {trainerId: string};
  }
}

export const trainerScreens = [
  defineScreen({
    name: 'TrainerEditor',
    component: TrainerEditorScreen,
    path: 'trainer-profile',
    audience: ['trainer'],
    menu: {label: 'Trainer profile', icon: 'card-account-details-outline'},
  }),
  defineScreen({
    name: 'FindTrainer',
    component: DiscoverScreen,
    path: 'trainers',
    audience: ['trainer', 'coach', 'facility'],
    menu: {label: 'Find a trainer', icon: 'magnify'},
  }),
  defineScreen({name: 'TrainerProfile', component: TrainerProfileScreen, path: 'trainers/:trainerId', audience: ROLES}),
  defineScreen({name: 'TrainerReviews', component: TrainerReviewsScreen, path: 'trainers/:trainerId/reviews', audience: ROLES}),
];
