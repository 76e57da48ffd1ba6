create table verification_documents (
  id uuid primary key,
  sequence_number bigint not null generated always as identity,
  trainer_id uuid not null references users on delete cascade,
  kind text not null check (kind in ('id', 'background')),
  page_count integer not null,
  file_hash text not null,
  picture_hash text not null,
  extracted text,
  flags text[] not null default '{}',
  expiry date,
  valid_until timestamptz,
  status text not null check (status in ('pending', 'needs_review', 'approved', 'rejected')),
  reason text,
  decided_by_id uuid references users,
  decided_at timestamptz,
  reminded_at timestamptz,
  replaced_at timestamptz,
  created_at timestamptz not null,
  check (status <> 'approved' or (expiry is not null and valid_until is not null))
);
create index verification_documents_trainer on verification_documents (trainer_id, sequence_number desc);
create index verification_documents_file_hash on verification_documents (file_hash);
create index verification_documents_picture_hash on verification_documents (picture_hash);
create index verification_documents_review_queue on verification_documents (sequence_number) where status = 'needs_review' and replaced_at is null;
create index verification_documents_automatic on verification_documents (decided_at, sequence_number) where status = 'approved' and decided_by_id is null;
create index verification_documents_lapse on verification_documents (valid_until) where status = 'approved';
create index verification_documents_retention on verification_documents (replaced_at) where page_count > 0 and replaced_at is not null;

create table audit_entries (
  id bigint primary key generated always as identity,
  actor_id uuid references users,
  action text not null,
  subject_user_id uuid not null references users,
  ref_id uuid not null,
  detail text not null default '',
  created_at timestamptz not null
);
create index audit_entries_subject on audit_entries (subject_user_id, id desc);

create extension if not exists pg_trgm;
create index users_admins on users (id) where role = 'admin';
create index users_trainer_names on users (name, id) where role = 'trainer' and deleted_at is null;
create index users_trainer_lookup on users using gin ((name || ' @' || username) gin_trgm_ops) where role = 'trainer' and deleted_at is null;
create index trainer_profiles_suspended on trainer_profiles (user_id) where suspended_at is not null;
