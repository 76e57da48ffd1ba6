import {QueryClientProvider} from '@tanstack/react-query';
import {type FC, type PropsWithChildren, useEffect, useState} from 'react';
import {useCredentials} from '@/hooks/useCredentials';
import {RuntimeContext, useRuntime} from '@/hooks/useRuntime';
import {createRuntime, type RuntimeOptions} from '@/utils/createRuntime';

/** Runs the services that last as long as a sign-in. */
const SessionEffects: FC = () => {
  const {cache, realtime, uploads} = useRuntime();
  const credentials = useCredentials();
  useEffect(() => {
    if (!credentials) return undefined;
    const stopMirroring = cache.startMirroring(credentials.storageId);
    const stopUploads = uploads.startQueue(credentials);
    realtime.openSocket(credentials.token);
    return () => {
      stopMirroring();
      stopUploads();
      realtime.closeSocket();
    };
  }, [cache, realtime, uploads, credentials]);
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
