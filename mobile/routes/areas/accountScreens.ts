import {ROLES} from '@repside/contract/roles';
import {AccountSettingsScreen} from '@/components/screens/account/AccountSettingsScreen/AccountSettingsScreen';
import {DeleteAccountScreen} from '@/components/screens/account/DeleteAccountScreen/DeleteAccountScreen';
import {EditProfileScreen} from '@/components/screens/account/EditProfileScreen/EditProfileScreen';
import {NoticePreferencesScreen} from '@/components/screens/account/NoticePreferencesScreen/NoticePreferencesScreen';
import {OwnProfileScreen} from '@/components/screens/account/OwnProfileScreen/OwnProfileScreen';
import {defineScreen} from '../defineScreen';

declare module '../defineScreen' {
  interface ScreenParams {
    Profile: undefined;
    EditProfile: undefined;
    Settings: undefined;
    NoticePreferences: undefined;
    DeleteAccount: undefined;
  }
}

export const accountScreens = [
  defineScreen({name: 'Profile', component: OwnProfileScreen, path: 'profile', audience: ROLES, menu: {label: 'Profile', icon: 'account-outline', section: 'account'}}),
  defineScreen({name: 'EditProfile', component: EditProfileScreen, path: 'profile/edit', audience: ROLES}),
  defineScreen({name: 'Settings', component: AccountSettingsScreen, path: 'settings', audience: ROLES, menu: {label: 'Settings', icon: 'cog-outline', section: 'account'}}),
  defineScreen({name: 'NoticePreferences', component: NoticePreferencesScreen, path: 'settings/notifications', audience: ROLES}),
  defineScreen({name: 'DeleteAccount', component: DeleteAccountScreen, path: 'settings/delete', audience: [...ROLES, 'waitlisted']}),
];
