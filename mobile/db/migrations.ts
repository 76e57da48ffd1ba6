/** `PRAGMA user_version` counts the applied entries. Append only. */
export const MIGRATIONS: string[] = [
  `create table cached_queries (
    storage_id text not null,
    query_hash text not null,
    data text not null,
    updated_at integer not null,
    primary key (storage_id, query_hash)
  )`,
  `create table queued_uploads (
    video_id text primary key,
    storage_id text not null,
    upload_url text not null,
    size_bytes integer not null,
    sent_bytes integer not null,
    created_at integer not null
  )`,
  `alter table cached_queries add column contract_hash text not null default ''`,
];
