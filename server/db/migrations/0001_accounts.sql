create table identities (
  id uuid primary key default gen_random_uuid(),
  email text not null unique,
  created_at timestamptz not null
);

create table sign_in_codes (
  email text primary key,
  code_hash text not null,
  attempt_count integer not null default 0,
  expires_at timestamptz not null
);

create table sessions (
  token_hash text primary key,
  identity_id uuid not null references identities on delete cascade,
  expires_at timestamptz not null
);
create index sessions_identity on sessions (identity_id);

create table users (
  id uuid primary key default gen_random_uuid(),
  auth_id uuid unique references identities on delete set null,
  role text not null check (role in ('athlete', 'parent', 'trainer', 'coach', 'facility', 'admin')),
  name text not null,
  username text unique,
  birth_date date not null,
  zip text not null,
  city text not null,
  state text not null,
  lat double precision not null,
  lng double precision not null,
  time_zone text not null,
  avatar_image_id uuid,
  muted_push_categories text[] not null default '{}',
  muted_email_categories text[] not null default '{}',
  created_at timestamptz not null,
  deleted_at timestamptz
);

create table images (
  id uuid primary key,
  owner_id uuid not null references users,
  created_at timestamptz not null
);
create index images_owner on images (owner_id);
alter table users add foreign key (avatar_image_id) references images on delete set null;
create index users_avatar on users (avatar_image_id) where avatar_image_id is not null;

create table guardianships (
  guardian_id uuid not null references users on delete cascade,
  child_id uuid not null references users on delete cascade,
  created_at timestamptz not null,
  primary key (guardian_id, child_id)
);
create index guardianships_child on guardianships (child_id);

create table consents (
  id uuid primary key default gen_random_uuid(),
  child_user_id uuid not null unique references users on delete cascade,
  parent_email text not null,
  status text not null check (status in ('pending', 'verified', 'revoked')),
  allows_posting boolean not null default false,
  verified_at timestamptz
);

create table activities (
  id bigint primary key generated always as identity,
  user_id uuid not null references users on delete cascade,
  category text not null,
  type text not null,
  ref_id uuid not null,
  title text not null,
  text text not null,
  path text not null,
  created_at timestamptz not null,
  read_at timestamptz
);
create index activities_user on activities (user_id, id desc);
create index activities_unread on activities (user_id) where read_at is null;

-- The column layout is that of rate-limiter-flexible's PostgreSQL store.
create table rate_limits (
  key varchar(255) primary key,
  points integer not null default 0,
  expire bigint
);
