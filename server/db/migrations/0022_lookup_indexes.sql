create index guardian_links_sender on guardian_links (sender_id);

drop index facilities_state;
create index facilities_nearby on facilities using gist (state, (zip::integer)) where deleted_at is null;
create index facilities_lookup on facilities using gin (lower(name || ' ' || city || ' ' || state || ' ' || zip) gin_trgm_ops) where deleted_at is null;
