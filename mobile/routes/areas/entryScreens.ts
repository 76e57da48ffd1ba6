import {ROLES} from '@repside/contract/roles';
import {ActivityScreen} from '@/components/screens/common/ActivityScreen/ActivityScreen';
import {CodeEntryScreen} from '@/components/screens/entry/CodeEntryScreen/CodeEntryScreen';
import {OnboardingScreen} from '@/components/screens/entry/OnboardingScreen/OnboardingScreen';
import {WelcomeScreen} from '@/components/screens/entry/WelcomeScreen/WelcomeScreen';
import {defineScreen} from '../defineScreen';
import {TabNavigator} from '../TabNavigator';

declare module '../defineScreen' {
  interface ScreenParams {
    Welcome: undefined;
    CodeEntry: {email: string};
    Onboarding: undefined;
    Activity: undefined;
  }
}

export const entryScreens = [
  defineScreen({name: 'Tabs', component: TabNavigator, path: '', audience: ROLES}),
  defineScreen({name: 'Welcome', component: WelcomeScreen, path: 'welcome', audience: ['signed_out']}),
  defineScreen({name: 'CodeEntry', component: CodeEntryScreen, path: 'code', audience: ['signed_out']}),
  defineScreen({name: 'Onboarding', component: OnboardingScreen, path: 'onboarding', audience: ['onboarding']}),
  defineScreen({name: 'Activity', component: ActivityScreen, path: 'activity', audience: ROLES, menu: {label: 'Activity', icon: 'bell-outline'}}),
];
