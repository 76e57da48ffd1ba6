create table videos (
  id uuid primary key default gen_random_uuid(),
  author_id uuid not null references users on delete cascade,
  uploader_id uuid references users on delete set null,
  kind text not null check (kind in ('training', 'highlight')),
  sport text not null,
  caption text not null,
  status text not null check (status in ('uploading', 'processing', 'published', 'hidden', 'failed', 'removed')),
  failure_reason text,
  size_bytes integer not null,
  duration_seconds integer not null default 0,
  width integer not null default 0,
  height integer not null default 0,
  like_count integer not null default 0,
  report_count integer not null default 0,
  lat double precision,
  lng double precision,
  feed_position bigserial,
  created_at timestamptz not null,
  uploaded_at timestamptz
);
create index videos_feed on videos (feed_position) where status = 'published';
create index videos_sport_feed on videos (sport, feed_position) where status = 'published';
create index videos_author on videos (author_id, feed_position);
create index videos_uploader on videos (uploader_id) where uploader_id is not null;
create index videos_unpublished on videos (status, created_at) where status <> 'published';
create index videos_reported on videos (id) where report_count > 0;

create table video_likes (
  video_id uuid not null references videos on delete cascade,
  user_id uuid not null references users on delete cascade,
  created_at timestamptz not null,
  primary key (video_id, user_id)
);
create index video_likes_user on video_likes (user_id, video_id);

create table video_reports (
  video_id uuid not null references videos on delete cascade,
  reporter_id uuid not null references users on delete cascade,
  reason text not null,
  is_open boolean not null default true,
  created_at timestamptz not null,
  primary key (video_id, reporter_id)
);
create index video_reports_reporter on video_reports (reporter_id, video_id);

create table user_blocks (
  blocker_id uuid not null references users on delete cascade,
  blocked_id uuid not null references users on delete cascade check (blocked_id <> blocker_id),
  created_at timestamptz not null,
  primary key (blocker_id, blocked_id)
);
create index user_blocks_blocked on user_blocks (blocked_id, blocker_id);

-- A video carries its author's ZIP centre, so that the feed can filter by distance before it joins. Athletes' videos carry none.
create function copy_author_location() returns trigger language plpgsql as $$
begin
  select lat, lng into new.lat, new.lng from users where id = new.author_id and role <> 'athlete';
  return new;
end $$;
create trigger videos_copy_author_location before insert on videos for each row execute function copy_author_location();

create function update_video_locations() returns trigger language plpgsql as $$
begin
  update videos set lat = new.lat, lng = new.lng where author_id = new.id;
  return null;
end $$;
create trigger users_update_video_locations after update of lat, lng on users for each row
  when (new.role <> 'athlete' and (old.lat, old.lng) is distinct from (new.lat, new.lng)) execute function update_video_locations();

create function update_video_like_count() returns trigger language plpgsql as $$
begin
  update videos set like_count = like_count + case tg_op when 'INSERT' then 1 else -1 end where id = coalesce(new.video_id, old.video_id);
  return null;
end $$;
create trigger video_likes_update_count after insert or delete on video_likes for each row execute function update_video_like_count();
