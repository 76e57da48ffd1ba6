import {type NavigatorScreenParams} from '@react-navigation/native';
import {type NativeStackScreenProps} from '@react-navigation/native-stack';
import {type AccountStatus, type Role} from '@repside/contract/roles';
import {type ComponentType} from 'react';
import {type IconName} from '@/components/blocks/Icon/Icon';
import {type Account} from '@/generated/types.gen';
import {type TabName} from './TabDefinition';

/** Each file in routes/areas adds its screens' parameters by declaration merging. Parameters are ids and other short strings, never records. */
export interface ScreenParams {
  Tabs: NavigatorScreenParams<Record<TabName, {section?: string} | undefined>>;
}

export type StackParams = {[Name in keyof ScreenParams]: ScreenParams[Name]};
export type ScreenProps<Name extends keyof StackParams> = NativeStackScreenProps<StackParams, Name>;

declare global {
  // eslint-disable-next-line @typescript-eslint/no-namespace -- React Navigation reads its root types from this namespace.
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type
    interface RootParamList extends StackParams {}
  }
}

/** The role of an active account, or the stage that comes before it. */
type Access = Role | Exclude<AccountStatus, 'active'> | 'signed_out';

export interface ScreenDefinition<Name extends keyof StackParams = keyof StackParams, Props = object> {
  name: Name;
  component: ComponentType<Props>;
  /** The deep link and browser path, such as `trainers/:trainerId`. */
  path: string;
  audience: readonly Access[] | 'everyone';
  /** Keeps the tab bar visible under the screen, with this tab selected. */
  tabName?: TabName;
  /** Lists the screen in the side menu. The `account` and `about` sections are set apart below the role's links. */
  menu?: {label: string; icon: IconName; section?: 'account' | 'about'};
}

export const defineScreen = <Name extends keyof StackParams>(definition: ScreenDefinition<Name, ScreenProps<NoInfer<Name>>>): ScreenDefinition =>
  ({...definition, component: definition.component as ComponentType});

export function getAccess(account: Account | undefined): Access {
  if (!account) return 'signed_out';
  return account.status === 'active' ? account.user?.role ?? 'onboarding' : account.status;
}

export const canOpenScreen = ({audience}: ScreenDefinition, access: Access): boolean => audience === 'everyone' || audience.includes(access);
