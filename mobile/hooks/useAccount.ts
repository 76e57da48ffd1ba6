import {createContext, useContext} from 'react';
import {type Account, type Member} from '@/generated/types.gen';

export const AccountContext = createContext<Account | undefined>(undefined);

/** Undefined while signed out. */
export const useAccount = (): Account | undefined => useContext(AccountContext);

/** The signed-in user, on screens that exist only after onboarding. */
export function useMember(): Member {
  const member = useAccount()?.user;
  if (!member) throw new Error('useMember requires an onboarded account');
  return member;
}
