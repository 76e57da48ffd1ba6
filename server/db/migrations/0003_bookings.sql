create extension if not exists btree_gist;

create table bookings (
  id uuid primary key default gen_random_uuid(),
  athlete_id uuid not null references users,
  booked_by_id uuid not null references users,
  trainer_id uuid not null references users,
  start_at timestamptz not null,
  end_at timestamptz not null check (start_at < end_at),
  minutes integer not null,
  time_zone text not null,
  location_name text not null,
  location_address text not null,
  facility_id uuid,
  space_id uuid,
  note text not null default '',
  price_cents integer not null,
  fee_cents integer not null,
  status text not null,
  is_live boolean not null generated always as (status not in ('abandoned', 'declined', 'expired', 'cancelled', 'completed')) stored,
  card_id text,
  payment_intent_id text,
  expires_at timestamptz not null,
  answered_at timestamptz,
  created_at timestamptz not null,
  constraint bookings_trainer_overlap exclude using gist (trainer_id with =, tstzrange(start_at, end_at) with &&) where (is_live),
  constraint bookings_space_overlap exclude using gist (space_id with =, tstzrange(start_at, end_at) with &&) where (is_live and space_id is not null),
  constraint bookings_athlete_overlap exclude using gist (athlete_id with =, tstzrange(start_at, end_at) with &&) where (is_live)
);
create unique index bookings_trainer_live_start on bookings (trainer_id, start_at) include (end_at) where is_live;
create index bookings_trainer on bookings (trainer_id, start_at);
create index bookings_athlete on bookings (athlete_id, start_at);
create index bookings_booked_by on bookings (booked_by_id, start_at);

create table card_customers (
  user_id uuid primary key references users on delete cascade,
  customer_id text not null unique
);

create table payment_operations (
  id uuid primary key default gen_random_uuid(),
  booking_id uuid not null references bookings,
  kind text not null,
  amount_cents integer not null check (amount_cents > 0),
  status text not null default 'open' check (status in ('open', 'succeeded', 'failed')),
  created_at timestamptz not null
);
create index payment_operations_booking on payment_operations (booking_id);

create table ledger_entries (
  id bigint primary key generated always as identity,
  booking_id uuid not null references bookings,
  kind text not null check (kind in ('hold', 'capture', 'release', 'refund', 'transfer', 'reversal')),
  amount_cents integer not null check (amount_cents > 0),
  processor_object_id text not null,
  created_at timestamptz not null
);
create index ledger_entries_booking on ledger_entries (booking_id) include (kind, amount_cents);

create function reject_ledger_change() returns trigger language plpgsql as $$
begin
  raise exception 'ledger_entries is append-only';
end $$;
create trigger ledger_entries_append_only before update or delete or truncate on ledger_entries execute function reject_ledger_change();
