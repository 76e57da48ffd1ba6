import {AboutScreen} from '@/components/screens/about/AboutScreen/AboutScreen';
import {FaqScreen} from '@/components/screens/about/FaqScreen/FaqScreen';
import {PrivacyScreen} from '@/components/screens/about/PrivacyScreen/PrivacyScreen';
import {defineScreen} from '../defineScreen';

declare module '../defineScreen' {
  interface ScreenParams {
    About: undefined;
    Faq: undefined;
    Privacy: undefined;
  }
}

export const aboutScreens = [
  defineScreen({name: 'About', component: AboutScreen, path: 'about', audience: 'everyone', menu: {label: 'About', icon: 'information-outline', section: 'about'}}),
  defineScreen({name: 'Faq', component: FaqScreen, path: 'faq', audience: 'everyone', menu: {label: 'FAQ', icon: 'help-circle-outline', section: 'about'}}),
  defineScreen({name: 'Privacy', component: PrivacyScreen, path: 'privacy', audience: 'everyone'}),
];
