create table teams (
  id uuid primary key default gen_random_uuid(),
  coach_id uuid not null references users,
  name text not null,
  sport text not null,
  age_group text not null,
  type text not null check (type in ('travel', 'aau')),
  time_zone text not null,
  logo_image_id uuid references images on delete set null,
  invite_code text not null unique check (length(invite_code) = 8),
  created_at timestamptz not null,
  archived_at timestamptz
);
create index teams_coach on teams (coach_id);
create index teams_logo on teams (logo_image_id) where logo_image_id is not null;

create table team_staff (
  team_id uuid not null references teams on delete cascade,
  user_id uuid not null references users on delete cascade,
  joined_at timestamptz not null,
  primary key (team_id, user_id)
);
create index team_staff_user on team_staff (user_id);

create table team_staff_invitations (
  id uuid primary key default gen_random_uuid(),
  team_id uuid not null references teams on delete cascade,
  email text not null,
  status text not null check (status in ('pending', 'accepted', 'declined')),
  created_at timestamptz not null,
  expires_at timestamptz not null,
  unique (team_id, email)
);
create index team_staff_invitations_email on team_staff_invitations (email);

create table team_members (
  id uuid primary key default gen_random_uuid(),
  team_id uuid not null references teams on delete cascade,
  user_id uuid references users on delete cascade,
  status text not null check (status in ('unclaimed', 'waiting', 'accepted')),
  jersey_number text not null default '',
  position text not null default '',
  contact_phone text not null default '',
  invited_name text,
  invited_email text,
  invited_birth_date date,
  expires_at timestamptz,
  expiry_warned_at timestamptz,
  joined_at timestamptz not null,
  unique (user_id, team_id),
  check ((status = 'unclaimed') = (user_id is null)),
  check ((status = 'unclaimed') = (expires_at is not null))
);
create index team_members_team on team_members (team_id, status desc, joined_at desc, id);
create index team_members_invited_email on team_members (invited_email) where invited_email is not null;
create index team_members_expiry on team_members (expires_at) where expires_at is not null;

create table team_events (
  id uuid primary key default gen_random_uuid(),
  team_id uuid not null references teams on delete cascade,
  tournament_id uuid references team_events on delete cascade,
  series_id uuid,
  kind text not null check (kind in ('practice', 'game', 'tournament')),
  title text not null default '',
  opponent text not null default '',
  side text check (side in ('home', 'away')),
  uniform text not null default '',
  location_name text not null default '',
  location_address text not null default '',
  notes text not null default '',
  time_zone text not null,
  start_at timestamptz(3) not null,
  end_at timestamptz(3) not null check (start_at < end_at),
  is_time_tbd boolean not null default false,
  arrival_minutes integer not null default 0,
  sequence integer not null default 0,
  reminded_at timestamptz,
  cancelled_at timestamptz
);
create index team_events_team on team_events (team_id, start_at, id);
create index team_events_tournament on team_events (tournament_id) where tournament_id is not null;
create index team_events_series on team_events (series_id) where series_id is not null;

create table team_event_responses (
  event_id uuid not null references team_events on delete cascade,
  member_id uuid not null references team_members on delete cascade,
  answer text check (answer in ('going', 'maybe', 'out')),
  is_present boolean,
  primary key (event_id, member_id) include (answer)
);
create index team_event_responses_member on team_event_responses (member_id, is_present);

create table team_announcements (
  id uuid primary key default gen_random_uuid(),
  team_id uuid not null references teams on delete cascade,
  author_id uuid not null references users on delete cascade,
  serial bigint not null generated always as identity,
  text text not null,
  is_pinned boolean not null,
  created_at timestamptz not null
);
create index team_announcements_team on team_announcements (team_id, is_pinned, serial);
create index team_announcements_author on team_announcements (author_id);

create table team_announcement_reads (
  announcement_id uuid not null references team_announcements on delete cascade,
  member_id uuid not null references team_members on delete cascade,
  read_at timestamptz not null,
  primary key (announcement_id, member_id)
);
create index team_announcement_reads_member on team_announcement_reads (member_id);

create table team_trainers (
  team_id uuid not null references teams on delete cascade,
  trainer_id uuid not null references users on delete cascade,
  created_at timestamptz not null,
  primary key (team_id, trainer_id)
);
create index team_trainers_trainer on team_trainers (trainer_id);

create table calendar_feeds (
  user_id uuid primary key references users on delete cascade,
  nonce text not null,
  token_hash text not null unique
);

create index activities_team_reference on activities (ref_id) where category = 'teams';
