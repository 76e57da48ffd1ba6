import {onlineManager, type QueryClient} from '@tanstack/react-query';
import {type AxiosError} from 'axios';
import {getAccountQueryKey} from '@/generated/@tanstack/react-query.gen';
import {client} from '@/generated/client.gen';
import {DeviceError, parseRequestError} from './requestErrors';
import {type SessionService} from './SessionService/SessionService';

const TIMEOUT_MS = 30_000;

const OFFLINE_MESSAGE = 'You’re offline. Reconnect to make changes.';

export function configureHttpClient(apiUrl: string, session: SessionService, queryClient: QueryClient): void {
  client.setConfig({baseURL: apiUrl, timeout: TIMEOUT_MS, auth: () => session.credentials?.token});
  const {request, response} = client.instance.interceptors;
  request.clear();
  request.use((config) => {
    if (config.method !== 'get' && !onlineManager.isOnline()) throw new DeviceError(OFFLINE_MESSAGE);
    return config;
  });
  response.clear();
  response.use(undefined, (error: AxiosError) => {
    const {code} = parseRequestError(error);
    const usedCurrentToken = error.config?.headers.Authorization === `Bearer ${session.credentials?.token}`;
    if (code === 'unauthenticated' && usedCurrentToken) void session.endSession();
    if (code === 'account_inactive') void queryClient.invalidateQueries({queryKey: getAccountQueryKey()});
    throw error;
  });
}
