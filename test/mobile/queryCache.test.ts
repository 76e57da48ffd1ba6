import {QueryClient, QueryObserver} from '@tanstack/react-query';
import {waitFor} from '@testing-library/react-native';
import {openDeviceDatabase} from '@/db/openDeviceDatabase';
import {cachedQueries} from '@/db/schema';
import {CacheService} from '@/utils/CacheService/CacheService';
import {refreshQueries} from '@/utils/createQueryClient';

// An infinite `gcTime` sets no timer.
const createClient = () => new QueryClient({defaultOptions: {queries: {gcTime: Infinity}}});

/** Saves one result under the contract 'v1', then starts the cache of a build with `contractHash`. */
async function restartCache(contractHash) {
  const db = await openDeviceDatabase();
  await db.insert(cachedQueries).values({storageId: 'account', contractHash: 'v1', queryHash: '["teams"]', data: ['Hawks'], updatedAt: 1});
  const queryClient = createClient();
  new CacheService(Promise.resolve(db), queryClient, contractHash).startMirroring('account');
  return {db, queryClient};
}

test('a result saved under the same API contract is restored', async () => {
  const {queryClient} = await restartCache('v1');
  await waitFor(() => expect(queryClient.getQueryData(['teams'])).toEqual(['Hawks']));
});

test('a result saved under another API contract is dropped', async () => {
  const {db, queryClient} = await restartCache('v2');
  await waitFor(async () => expect(await db.select().from(cachedQueries)).toEqual([]));
  expect(queryClient.getQueryData(['teams'])).toBeUndefined();
});

test('a refresh during a first load fetches again', async () => {
  const queryClient = createClient();
  const queryFn = jest.fn().mockResolvedValueOnce('pending').mockResolvedValue('confirmed');
  const unsubscribe = new QueryObserver(queryClient, {queryKey: ['booking'], queryFn}).subscribe(() => {});
  await refreshQueries(queryClient);
  unsubscribe();
  expect(queryClient.getQueryData(['booking'])).toBe('confirmed');
});
