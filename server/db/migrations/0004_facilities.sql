create table facilities (
  id uuid primary key default gen_random_uuid(),
  owner_id uuid not null references users,
  name text not null,
  description text not null default '',
  street text not null,
  zip text not null,
  city text not null,
  state text not null,
  time_zone text not null,
  sports text[] not null,
  logo_image_id uuid references images on delete set null,
  created_at timestamptz not null,
  deleted_at timestamptz
);
create index facilities_owner on facilities (owner_id);
create index facilities_state on facilities (state) where deleted_at is null;
create index facilities_logo on facilities (logo_image_id) where logo_image_id is not null;

create table facility_hours (
  facility_id uuid not null references facilities,
  effective_date date not null,
  windows jsonb not null,
  primary key (facility_id, effective_date)
);

create table facility_spaces (
  id uuid primary key default gen_random_uuid(),
  facility_id uuid not null references facilities,
  position integer not null generated always as identity,
  name text not null,
  sports text[] not null,
  added_date date not null,
  removed_date date
);
create index facility_spaces_facility on facility_spaces (facility_id, position);
create unique index facility_spaces_name on facility_spaces (facility_id, lower(name)) where removed_date is null;

create table facility_blocks (
  id uuid primary key default gen_random_uuid(),
  facility_id uuid not null references facilities,
  space_id uuid references facility_spaces,
  start_at timestamptz not null,
  end_at timestamptz not null check (start_at < end_at),
  reason text not null default ''
);
create index facility_blocks_facility on facility_blocks (facility_id, end_at);

create table facility_links (
  id uuid primary key default gen_random_uuid(),
  facility_id uuid not null references facilities,
  trainer_id uuid references users,
  invited_email text,
  status text not null check (status in ('invited', 'requested', 'linked')),
  created_at timestamptz not null,
  check ((trainer_id is null) <> (invited_email is null)),
  unique (facility_id, trainer_id),
  unique (invited_email, facility_id)
);
create index facility_links_trainer on facility_links (trainer_id);

alter table training_locations add foreign key (facility_id) references facilities;
create unique index training_locations_facility on training_locations (facility_id, trainer_id) where facility_id is not null;

alter table bookings add foreign key (facility_id) references facilities, add foreign key (space_id) references facility_spaces;
create index bookings_facility on bookings (facility_id, start_at) where facility_id is not null;
create index bookings_space_live on bookings (space_id, start_at) include (end_at, id) where is_live and space_id is not null;
