create table reviews (
  id uuid primary key default gen_random_uuid(),
  booking_id uuid not null unique references bookings,
  trainer_id uuid not null references trainer_profiles on delete cascade,
  athlete_id uuid not null references users,
  author_id uuid not null references users,
  stars integer not null check (stars between 1 and 5),
  text text not null default '',
  specialties text[] not null default '{}',
  reply text,
  created_at timestamptz(3) not null,
  edited_at timestamptz,
  hidden_at timestamptz
);
create index reviews_trainer on reviews (trainer_id, created_at desc, id desc);
create index reviews_trainer_stars on reviews (trainer_id, stars, created_at desc, id desc);
create index reviews_athlete on reviews (athlete_id);
create index reviews_author on reviews (author_id);

create table review_reports (
  review_id uuid not null references reviews on delete cascade,
  reporter_id uuid not null references users on delete cascade,
  reason text not null,
  created_at timestamptz not null,
  decided_at timestamptz,
  primary key (review_id, reporter_id)
);
create index review_reports_open on review_reports (review_id) where decided_at is null;
create index review_reports_reporter on review_reports (reporter_id);

alter table trainer_profiles
  add star_counts integer[] not null default '{0,0,0,0,0}',
  add specialty_counts jsonb not null default '{}';

-- The lock is a statement of its own, so that the update's snapshot includes the reviews of a transaction that it waited for.
create function refresh_ratings() returns trigger language plpgsql as $$
declare
  trainer_ids uuid[] := array(select distinct trainer_id from changed_rows);
begin
  perform from trainer_profiles where user_id = any(trainer_ids) order by user_id for no key update;
  update trainer_profiles set
    (rating_avg, rating_count, star_counts) = (
      select coalesce(avg(stars), 0), count(*), array[
        count(*) filter (where stars = 1), count(*) filter (where stars = 2), count(*) filter (where stars = 3),
        count(*) filter (where stars = 4), count(*) filter (where stars = 5)
      ] from reviews where trainer_id = user_id and hidden_at is null
    ),
    specialty_counts = (
      select coalesce(jsonb_object_agg(specialty, review_count), '{}') from (
        select specialty, count(*) as review_count from reviews, unnest(reviews.specialties) specialty
        where trainer_id = user_id and hidden_at is null group by specialty
      ) counts
    )
  where user_id = any(trainer_ids);
  return null;
end $$;
create trigger refresh_ratings_on_insert after insert on reviews referencing new table as changed_rows execute function refresh_ratings();
create trigger refresh_ratings_on_update after update on reviews referencing new table as changed_rows execute function refresh_ratings();
create trigger refresh_ratings_on_delete after delete on reviews referencing old table as changed_rows execute function refresh_ratings();
