create table trainer_profiles (
  user_id uuid primary key references users on delete cascade,
  headline text not null default '',
  bio text not null default '',
  sports text[] not null default '{}',
  specialties text[] not null default '{}',
  gender text check (gender in ('female', 'male', 'other')),
  hourly_rate_cents integer not null default 0,
  travel_radius_mi integer not null default 15 check (travel_radius_mi between 1 and 50),
  gap_minutes integer not null default 0,
  rating_avg double precision not null default 0,
  rating_count integer not null default 0,
  verification text not null default 'none' check (verification in ('none', 'pending', 'needs_review', 'approved', 'rejected')),
  reject_reason text,
  verified_until timestamptz,
  suspended_at timestamptz
);

create table availability_windows (
  id uuid primary key default gen_random_uuid(),
  trainer_id uuid not null references trainer_profiles on delete cascade,
  weekday integer not null check (weekday between 0 and 6),
  start_minute integer not null,
  end_minute integer not null,
  check (0 <= start_minute and start_minute < end_minute and end_minute <= 1440)
);
create index availability_windows_trainer on availability_windows (trainer_id) include (weekday, start_minute, end_minute);

create table availability_exceptions (
  id uuid primary key default gen_random_uuid(),
  trainer_id uuid not null references trainer_profiles on delete cascade,
  start_date date not null,
  end_date date not null check (start_date <= end_date),
  start_minute integer not null,
  end_minute integer not null,
  is_blocked boolean not null,
  check (0 <= start_minute and start_minute < end_minute and end_minute <= 1440)
);
create index availability_exceptions_trainer on availability_exceptions (trainer_id, end_date);

create table training_locations (
  id uuid primary key default gen_random_uuid(),
  trainer_id uuid not null references trainer_profiles on delete cascade,
  name text not null,
  address text not null,
  facility_id uuid
);
create index training_locations_trainer on training_locations (trainer_id);
