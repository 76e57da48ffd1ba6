import {signOut} from '@/generated/sdk.gen';
import {useRuntime} from './useRuntime';

/** The device signs out at once, even if the server cannot be reached to revoke the token. */
export function useSignOut(): () => void {
  const {session} = useRuntime();
  return () => {
    void signOut({auth: session.credentials?.token, throwOnError: false});
    void session.endSession();
  };
}
