import {integer, primaryKey, sqliteTable, text} from 'drizzle-orm/sqlite-core';

export const cachedQueries = sqliteTable('cached_queries', {
  /** `Credentials.storageId` of the sign-in that fetched the data. */
  storageId: text('storage_id').notNull(),
  queryHash: text('query_hash').notNull(),
  data: text('data', {mode: 'json'}).notNull(),
  updatedAt: integer('updated_at').notNull(),
}, (table) => [primaryKey({columns: [table.storageId, table.queryHash]})]);
