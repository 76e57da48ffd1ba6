import {useCallback, useSyncExternalStore} from 'react';
import {type Credentials} from '@/utils/SessionService/SessionService';
import {useRuntime} from './useRuntime';

export function useCredentials(): Credentials | null {
  const {session} = useRuntime();
  const subscribe = useCallback((onChange: () => void) => {
    session.events.on('change', onChange);
    return () => session.events.off('change', onChange);
  }, [session]);
  return useSyncExternalStore(subscribe, () => session.credentials);
}
