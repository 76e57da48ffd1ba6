import {WaitingForParentScreen} from '@/components/screens/entry/WaitingForParentScreen/WaitingForParentScreen';
import {WaitlistScreen} from '@/components/screens/entry/WaitlistScreen/WaitlistScreen';
import {defineScreen} from '../defineScreen';

declare module '../defineScreen' {
  interface ScreenParams {
    Waitlist: undefined;
    WaitingForParent: undefined;
  }
}

export const inactiveAccountScreens = [
  defineScreen({name: 'Waitlist', component: WaitlistScreen, path: 'waitlist', audience: ['waitlisted']}),
  defineScreen({name: 'WaitingForParent', component: WaitingForParentScreen, path: 'waiting-for-parent', audience: ['awaiting_consent']}),
];
