import {DAY_MS} from '@repside/contract/time';
import {MutationCache, QueryClient} from '@tanstack/react-query';
import {parseRequestError} from './requestErrors';
import {showToast} from './toasts';

declare module '@tanstack/react-query' {
  interface Register {
    queryMeta: {
      /** Exempts the query from `refreshQueries`. */
      skipRefresh?: boolean;
      /** Keeps the result out of SQLite. */
      skipPersistence?: boolean;
    };
    mutationMeta: {
      /** Does not call `refreshQueries` afterwards. */
      skipRefresh?: boolean;
      /** The caller shows the error itself, instead of the default toast. */
      skipErrorToast?: boolean;
    };
  }
}

const MAX_RETRY_COUNT = 1;

/** Marks all data stale and refetches what is on screen. */
export const refreshQueries = (queryClient: QueryClient): Promise<void> =>
  queryClient.invalidateQueries({predicate: (query) => !query.meta?.skipRefresh});

/** By default, every mutation refreshes all queries and shows its failure as a toast. */
export function createQueryClient(): QueryClient {
  const queryClient: QueryClient = new QueryClient({
    defaultOptions: {
      queries: {gcTime: DAY_MS, retry: (failureCount, error) => failureCount < MAX_RETRY_COUNT && parseRequestError(error).code === 'unavailable'},
      // Offline writes fail at once instead of being queued.
      mutations: {networkMode: 'always', gcTime: 0},
    },
    mutationCache: new MutationCache({
      onError(error, variables, result, mutation) {
        if (!mutation.meta?.skipErrorToast) showToast({kind: 'error', title: parseRequestError(error).message});
      },
      onSettled(data, error, variables, result, mutation) {
        if (!mutation.meta?.skipRefresh) void refreshQueries(queryClient);
      },
    }),
  });
  return queryClient;
}
