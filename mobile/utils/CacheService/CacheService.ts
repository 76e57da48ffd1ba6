import {type QueryClient} from '@tanstack/react-query';
import {and, desc, eq, ne, notInArray, or} from 'drizzle-orm';
import {type DeviceDatabase} from '@/db/openDeviceDatabase';
import {cachedQueries} from '@/db/schema';
import {isAccessDenied} from '@/utils/requestErrors';

const MAX_QUERY_COUNT = 200;

/** Mirrors query results into SQLite, so that screens paint at once after a cold start and while offline. */
export class CacheService {
  /** `contractHash` identifies the API contract of this build. Results saved under another contract may have other shapes, and are dropped. */
  constructor(private readonly database: Promise<DeviceDatabase | null>, private readonly queryClient: QueryClient, private readonly contractHash: string) {}

  /** Restores the results saved under `storageId` and saves new ones. Returns a function that stops both. */
  startMirroring(storageId: string): () => void {
    let isStopped = false;
    void this.loadQueries(storageId).then((rows) => {
      for (const {queryHash, data, updatedAt} of isStopped ? [] : rows) {
        // A query hash is the JSON of its key.
        const queryKey = JSON.parse(queryHash);
        const state = this.queryClient.getQueryState(queryKey);
        if (state?.data === undefined && !isAccessDenied(state?.error)) this.queryClient.setQueryData(queryKey, data, {updatedAt});
      }
    });
    const unsubscribe = this.queryClient.getQueryCache().subscribe((event) => {
      if (event.type !== 'updated' || event.query.meta?.skipPersistence) return;
      const {queryHash, state} = event.query;
      // Only a restored result carries its own `dataUpdatedAt`.
      const isNewResult = event.action.type === 'success' && event.action.dataUpdatedAt === undefined;
      const row = {storageId, contractHash: this.contractHash, queryHash, data: state.data, updatedAt: state.dataUpdatedAt};
      if (isNewResult && state.data !== null) void this.saveQuery(row);
      if (event.action.type === 'error' && isAccessDenied(state.error)) void this.deleteQuery(storageId, queryHash);
    });
    return () => {
      isStopped = true;
      unsubscribe();
    };
  }

  async clearQueries(): Promise<void> {
    this.queryClient.clear();
    await (await this.database)?.delete(cachedQueries);
  }

  private async loadQueries(storageId: string): Promise<(typeof cachedQueries.$inferSelect)[]> {
    const db = await this.database;
    if (!db) return [];
    const newestHashes = db.select({hash: cachedQueries.queryHash}).from(cachedQueries).orderBy(desc(cachedQueries.updatedAt)).limit(MAX_QUERY_COUNT);
    await db.delete(cachedQueries).where(or(
      ne(cachedQueries.storageId, storageId),
      ne(cachedQueries.contractHash, this.contractHash),
      notInArray(cachedQueries.queryHash, newestHashes),
    ));
    return db.select().from(cachedQueries).where(eq(cachedQueries.storageId, storageId));
  }

  private async saveQuery(row: typeof cachedQueries.$inferInsert): Promise<void> {
    const target = [cachedQueries.storageId, cachedQueries.queryHash];
    await (await this.database)?.insert(cachedQueries).values(row).onConflictDoUpdate({target, set: row});
  }

  private async deleteQuery(storageId: string, queryHash: string): Promise<void> {
    await (await this.database)?.delete(cachedQueries).where(and(eq(cachedQueries.storageId, storageId), eq(cachedQueries.queryHash, queryHash)));
  }
}
