import {DAY_MS} from '@repside/contract/time';
import {MutationCache, type Query, QueryClient} from '@tanstack/react-query';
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

const isRefreshable = (query: Query): boolean => !query.meta?.skipRefresh;

/** Marks all data stale and refetches what is on screen. */
export async function refreshQueries(queryClient: QueryClient): Promise<void> {
  // Invalidation awaits a first load instead of restarting it. Its reply may predate the change, so it is fetched again.
  const firstLoads = queryClient.getQueryCache().findAll({fetchStatus: 'fetching', predicate: (query) => query.state.data === undefined}).filter(isRefreshable);
  await queryClient.invalidateQueries({predicate: isRefreshable});
  await queryClient.invalidateQueries({predicate: (query) => firstLoads.includes(query)});
}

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
