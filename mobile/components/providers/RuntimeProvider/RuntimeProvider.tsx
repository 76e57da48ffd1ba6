import {QueryClientProvider} from '@tanstack/react-query';
import {throttle} from 'es-toolkit';
import {type FC, type PropsWithChildren, useEffect, useState} from 'react';
import {useCredentials} from '@/hooks/useCredentials';
import {RuntimeContext, useRuntime} from '@/hooks/useRuntime';
import {refreshQueries} from '@/utils/createQueryClient';
import {createRuntime, type RuntimeOptions} from '@/utils/createRuntime';

const REFRESH_THROTTLE_MS = 300;

/** Runs the services that last as long as a sign-in. */
const SessionEffects: FC = () => {
  const {queryClient, cache, realtime, uploads} = useRuntime();
  const credentials = useCredentials();
  useEffect(() => {
    if (!credentials) return undefined;
    const stopMirroring = cache.startMirroring(credentials.storageId);
    const stopUploads = uploads.startQueue(credentials);
    const scheduleRefresh = throttle(() => void refreshQueries(queryClient), REFRESH_THROTTLE_MS);
    realtime.events.on('change', scheduleRefresh);
    realtime.openSocket(credentials.token);
    return () => {
      stopMirroring();
      stopUploads();
      realtime.closeSocket();
      realtime.events.off('change', scheduleRefresh);
      scheduleRefresh.cancel();
    };
  }, [queryClient, cache, realtime, uploads, credentials]);
  return null;
};

export const RuntimeProvider: FC<PropsWithChildren<{options: RuntimeOptions}>> = ({options, children}) => {
  const [runtime] = useState(() => createRuntime(options));
  return (
    <RuntimeContext value={runtime}>
      <QueryClientProvider client={runtime.queryClient}>
        <SessionEffects />
        {children}
      </QueryClientProvider>
    </RuntimeContext>
  );
};
