/** `PRAGMA user_version` counts the applied entries. Append only. */
export const MIGRATIONS: string[] = [
  `create table cached_queries (
    storage_id text not null,
    query_hash text not null,
    data text not null,
    updated_at integer not null,
    primary key (storage_id, query_hash)
  )`,
];
