import {integer, primaryKey, sqliteTable, text} from 'drizzle-orm/sqlite-core';

export const cachedQueries = sqliteTable('cached_queries', {
  /** `Credentials.storageId` of the sign-in that fetched the data. */
  storageId: text('storage_id').notNull(),
  contractHash: text('contract_hash').notNull(),
  queryHash: text('query_hash').notNull(),
  data: text('data', {mode: 'json'}).notNull(),
  updatedAt: integer('updated_at').notNull(),
}, (table) => [primaryKey({columns: [table.storageId, table.queryHash]})]);

export const queuedUploads = sqliteTable('queued_uploads', {
  videoId: text('video_id').primaryKey(),
  storageId: text('storage_id').notNull(),
  /** The tus upload's URL, relative to the API's origin. */
  uploadUrl: text('upload_url').notNull(),
  sizeBytes: integer('size_bytes').notNull(),
  /** For display only. The server's offset decides where an upload resumes. */
  sentBytes: integer('sent_bytes').notNull(),
  createdAt: integer('created_at').notNull(),
});
