create extension if not exists cube;

-- A point in miles from the Earth's centre. The distance between two such points is the chord between them.
create function locate_on_sphere(lat double precision, lng double precision) returns cube immutable language sql
  return cube(array[3958.8 * cosd(lat) * cosd(lng), 3958.8 * cosd(lat) * sind(lng), 3958.8 * sind(lat)]);

-- One row for each ZIP centre that has had a trainer. weekly_minutes only grows, so it is a superset of its trainers' values.
create table trainer_places (
  id integer primary key generated always as identity,
  lat double precision not null,
  lng double precision not null,
  state text not null,
  position cube not null generated always as (locate_on_sphere(lat, lng)) stored,
  weekly_minutes int4multirange not null default '{}',
  unique (lat, lng, state)
);
create index trainer_places_position on trainer_places using gist (position);

-- The triggers below maintain place_id, which is null for a deleted user, and weekly_minutes, which holds every minute of the week
-- (0 is Sunday 00:00, local time) that a weekly window or an added time covers.
alter table trainer_profiles
  add min_age integer not null default 8,
  add max_age integer not null default 18,
  add levels text[] not null default '{}',
  add experience_years integer not null default 0,
  add credentials text[] not null default '{}',
  add place_id integer references trainer_places,
  add weekly_minutes int4multirange not null default '{}';

create index trainer_profiles_search on trainer_profiles (place_id, rating_avg desc, user_id desc)
  include (travel_radius_mi, hourly_rate_cents, gender, sports, specialties, weekly_minutes)
  where verification = 'approved' and suspended_at is null and hourly_rate_cents > 0;

create function upsert_trainer_place(trainer_id uuid) returns integer language plpgsql as $$
begin
  insert into trainer_places (lat, lng, state) select lat, lng, state from users where id = trainer_id and deleted_at is null on conflict do nothing;
  return (select place.id from users join trainer_places place using (lat, lng, state) where users.id = trainer_id and users.deleted_at is null);
end $$;

create function assign_trainer_place() returns trigger language plpgsql as $$
begin
  new.place_id := upsert_trainer_place(new.user_id);
  return new;
end $$;
create trigger trainer_profiles_assign_place before insert on trainer_profiles for each row execute function assign_trainer_place();

create function reassign_trainer_place() returns trigger language plpgsql as $$
begin
  update trainer_profiles set place_id = upsert_trainer_place(new.id) where user_id = new.id;
  return null;
end $$;
create trigger users_reassign_trainer_place after update of lat, lng, state, deleted_at on users
  for each row execute function reassign_trainer_place();

create function extend_place_minutes() returns trigger language plpgsql as $$
begin
  update trainer_places set weekly_minutes = weekly_minutes + new.weekly_minutes where id = new.place_id and not weekly_minutes @> new.weekly_minutes;
  return null;
end $$;
create trigger trainer_profiles_extend_place_minutes after update of place_id, weekly_minutes on trainer_profiles
  for each row execute function extend_place_minutes();

create function calculate_weekly_minutes(profile_id uuid) returns int4multirange stable language sql as $$
  select coalesce(range_agg(int4range(weekday * 1440 + start_minute, weekday * 1440 + end_minute)), '{}') from (
    select weekday, start_minute, end_minute from availability_windows where trainer_id = profile_id
    union all
    select extract(dow from start_date + generate_series(0, least(end_date - start_date, 6)))::integer, start_minute, end_minute
    from availability_exceptions where trainer_id = profile_id and not is_blocked
  ) offered
$$;

-- The lock is a statement of its own, so that the update's snapshot includes the changes of a transaction that it waited for.
create function refresh_weekly_minutes() returns trigger language plpgsql as $$
declare
  trainer_ids uuid[] := array(select distinct trainer_id from changed_rows);
begin
  perform from trainer_profiles where user_id = any(trainer_ids) order by user_id for no key update;
  update trainer_profiles set weekly_minutes = calculate_weekly_minutes(user_id) where user_id = any(trainer_ids);
  return null;
end $$;
create trigger refresh_weekly_minutes_on_insert after insert on availability_windows
  referencing new table as changed_rows execute function refresh_weekly_minutes();
create trigger refresh_weekly_minutes_on_update after update on availability_windows
  referencing new table as changed_rows execute function refresh_weekly_minutes();
create trigger refresh_weekly_minutes_on_delete after delete on availability_windows
  referencing old table as changed_rows execute function refresh_weekly_minutes();
create trigger refresh_weekly_minutes_on_insert after insert on availability_exceptions
  referencing new table as changed_rows execute function refresh_weekly_minutes();
create trigger refresh_weekly_minutes_on_update after update on availability_exceptions
  referencing new table as changed_rows execute function refresh_weekly_minutes();
create trigger refresh_weekly_minutes_on_delete after delete on availability_exceptions
  referencing old table as changed_rows execute function refresh_weekly_minutes();

update trainer_profiles set place_id = upsert_trainer_place(user_id), weekly_minutes = calculate_weekly_minutes(user_id);

create index bookings_trainer_completed_athlete on bookings (trainer_id, athlete_id) where status = 'completed';

create table favourites (
  user_id uuid not null references users on delete cascade,
  trainer_id uuid not null references trainer_profiles on delete cascade,
  created_at timestamptz(3) not null,
  primary key (user_id, trainer_id)
);
create index favourites_newest on favourites (user_id, created_at desc, trainer_id desc);
create index favourites_trainer on favourites (trainer_id);
