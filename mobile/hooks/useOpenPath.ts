import {useLinkTo} from '@react-navigation/native';
import {APP_PATH_PREFIX} from '@repside/contract/links';
import {useCallback} from 'react';

/** Opens a screen path sent by the server, such as `/bookings/<id>`. */
export function useOpenPath(): (path: string) => void {
  const linkTo = useLinkTo();
  return useCallback((path) => linkTo(`/${APP_PATH_PREFIX}${path}`), [linkTo]);
}
