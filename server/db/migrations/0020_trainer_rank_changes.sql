-- The place and rating that a trainer had before each change to either. A search orders its later pages as of the last change that its
-- first page saw.
create table trainer_rank_changes (
  id bigint primary key generated always as identity,
  trainer_id uuid not null references trainer_profiles on delete cascade,
  old_place_id integer not null references trainer_places,
  old_rating_avg double precision not null,
  created_at timestamptz not null default now()
);

-- The lock makes ids commit in ascending order. The trigger is deferred, so that the lock is the transaction's last and is held briefly.
create function record_rank_change() returns trigger language plpgsql as $$
begin
  perform pg_advisory_xact_lock(hashtextextended('trainer_rank_changes', 0));
  insert into trainer_rank_changes (trainer_id, old_place_id, old_rating_avg)
  select user_id, old.place_id, old.rating_avg from trainer_profiles where user_id = old.user_id and place_id is not null;
  return null;
end $$;
create constraint trigger trainer_profiles_record_rank_change after update of place_id, rating_avg on trainer_profiles initially deferred
  for each row when (old.place_id is not null and (old.place_id, old.rating_avg) is distinct from (new.place_id, new.rating_avg))
  execute function record_rank_change();
