alter table users
  add column awaits_launch boolean not null default false,
  add column former_name text,
  add column erased_at timestamptz;
create index users_awaiting_launch on users (state) where awaits_launch;
create index users_awaiting_erasure on users (deleted_at) where deleted_at is not null and erased_at is null;
create index users_birth_date on users (birth_date);

alter table consents
  add column revoked_at timestamptz,
  add column revoked_by_id uuid references users,
  add column is_outgrown boolean not null default false;

create index activities_created on activities (created_at);

create table guardian_links (
  id uuid primary key default gen_random_uuid(),
  kind text not null check (kind in ('consent', 'own_consent', 'teen', 'second_guardian')),
  status text not null default 'sent' check (status in ('sent', 'answered', 'awaiting_approval', 'accepted', 'declined')),
  child_id uuid not null references users on delete cascade,
  sender_id uuid not null references users on delete cascade,
  email text not null,
  attempt_count integer not null default 0,
  adult_name text,
  adult_birth_date date,
  allows_posting boolean not null default false,
  card_check_id text,
  created_at timestamptz not null,
  expires_at timestamptz not null
);
create index guardian_links_child on guardian_links (child_id);
create index guardian_links_email on guardian_links (email);
