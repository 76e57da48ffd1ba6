import {ROLES} from '@repside/contract/roles';
import {AddChildScreen} from '@/components/screens/family/AddChildScreen/AddChildScreen';
import {ChildScreen} from '@/components/screens/family/ChildScreen/ChildScreen';
import {ChildSignInScreen} from '@/components/screens/family/ChildSignInScreen/ChildSignInScreen';
import {DeleteChildScreen} from '@/components/screens/family/DeleteChildScreen/DeleteChildScreen';
import {EditChildScreen} from '@/components/screens/family/EditChildScreen/EditChildScreen';
import {FamilyScreen} from '@/components/screens/family/FamilyScreen/FamilyScreen';
import {GiveConsentScreen} from '@/components/screens/family/GiveConsentScreen/GiveConsentScreen';
import {GuardianLinkScreen} from '@/components/screens/family/GuardianLinkScreen/GuardianLinkScreen';
import {defineScreen} from '../defineScreen';

declare module '../defineScreen' {
  interface ScreenParams {
    Family: undefined;
    AddChild: undefined;
    Child: {childId: string};
    EditChild: {childId: string};
    ChildSignIn: {childId: string};
    GiveConsent: {childId: string};
    DeleteChild: {childId: string};
    GuardianLink: {token: string};
  }
}

const GUARDIAN_AUDIENCE = [...ROLES, 'waitlisted'] as const;

export const familyScreens = [
  defineScreen({name: 'Family', component: FamilyScreen, path: 'family', audience: GUARDIAN_AUDIENCE, menu: {label: 'Family', icon: 'human-male-female-child'}}),
  defineScreen({name: 'AddChild', component: AddChildScreen, path: 'family/add', audience: ROLES}),
  defineScreen({name: 'Child', component: ChildScreen, path: 'children/:childId', audience: GUARDIAN_AUDIENCE}),
  defineScreen({name: 'EditChild', component: EditChildScreen, path: 'children/:childId/edit', audience: ROLES}),
  defineScreen({name: 'ChildSignIn', component: ChildSignInScreen, path: 'children/:childId/sign-in', audience: ROLES}),
  defineScreen({name: 'GiveConsent', component: GiveConsentScreen, path: 'children/:childId/consent', audience: GUARDIAN_AUDIENCE}),
  defineScreen({name: 'DeleteChild', component: DeleteChildScreen, path: 'children/:childId/delete', audience: GUARDIAN_AUDIENCE}),
  defineScreen({name: 'GuardianLink', component: GuardianLinkScreen, path: 'guardian/:token', audience: 'everyone'}),
];
