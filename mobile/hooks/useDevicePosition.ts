import {type Coordinates} from '@repside/contract/geo';
import {CONSENT_AGE} from '@repside/contract/people';
import {useQuery, useQueryClient} from '@tanstack/react-query';
import {readDevicePosition} from '@/utils/device/readDevicePosition';
import {useMember} from './useAccount';

interface DevicePosition {
  position: Coordinates | null;
  /** Asks for permission again and reports whether a position was read. Undefined for a child under 13. */
  requestPosition?(): Promise<boolean>;
}

const QUERY_KEY = ['devicePosition'];

/** Asks for permission once. The location of a child under 13 is never requested or read. */
export function useDevicePosition(): DevicePosition {
  const queryClient = useQueryClient();
  const isAllowed = useMember().age >= CONSENT_AGE;
  const {data = null} = useQuery({
    queryKey: QUERY_KEY,
    queryFn: () => readDevicePosition({canAskAgain: false}),
    enabled: isAllowed,
    networkMode: 'always',
    refetchOnWindowFocus: false,
    meta: {skipRefresh: true, skipPersistence: true},
  });
  if (!isAllowed) return {position: null};
  return {
    position: data,
    async requestPosition() {
      const position = await readDevicePosition({canAskAgain: true});
      queryClient.setQueryData(QUERY_KEY, position);
      return position !== null;
    },
  };
}
