alter table bookings
  add column sport text,
  add column location_id uuid,
  add column is_own_address boolean not null default false,
  add column needs_approval boolean not null default false,
  add column card_label text,
  add column hold_operation_id uuid,
  add column authentication_url text,
  add column requested_at timestamptz,
  add column refund_cents integer not null default 0 check (refund_cents between 0 and price_cents),
  add column earnings_cents integer not null generated always as (
    case when status in ('confirmed', 'completed') or refund_cents > 0 then price_cents - refund_cents - fee_cents else 0 end
  ) stored,
  add column full_refund_until timestamptz,
  add column proposed_start_at timestamptz,
  add column proposed_by text check (proposed_by in ('family', 'trainer')),
  add column proposed_at timestamptz,
  add column problem_status text check (problem_status in ('open', 'refunded', 'released')),
  add column payout_status text not null default 'scheduled' check (payout_status in ('scheduled', 'waiting', 'transferring', 'transferred')),
  add column remind_at timestamptz,
  add column due_at timestamptz;
create index bookings_athlete_live on bookings (athlete_id, start_at) where is_live;
create index bookings_booked_by_live on bookings (booked_by_id, start_at) where is_live;
create index bookings_due on bookings (due_at) where due_at is not null;
create index bookings_open_problems on bookings (end_at) where problem_status = 'open';
create index bookings_untransferred on bookings (trainer_id) include (earnings_cents, payout_status, problem_status)
  where earnings_cents > 0 and payout_status <> 'transferred';
create unique index bookings_payment on bookings (payment_intent_id) where payment_intent_id is not null;

create table booking_events (
  id bigint primary key generated always as identity,
  booking_id uuid not null references bookings,
  transition text not null,
  actor_id uuid references users,
  amount_cents integer not null,
  start_at timestamptz not null,
  reason text,
  created_at timestamptz not null
);
create index booking_events_booking on booking_events (booking_id, id);

alter table card_customers
  add column cached_cards jsonb,
  add column cache_disabled_until timestamptz not null default 'epoch';

alter table payment_operations
  add column sequence bigint not null generated always as identity,
  add column target_id text,
  add column processor_object_id text,
  add column attempt_count integer not null default 0,
  add column key_version integer not null default 0,
  add column refusal_message text;
update payment_operations operation set attempt_count = 1, target_id = (
  select case when operation.kind = 'hold' then customer.customer_id else booking.payment_intent_id end
  from bookings booking left join card_customers customer on customer.user_id = booking.booked_by_id
  where booking.id = operation.booking_id
);
alter table payment_operations alter column target_id set not null;

create table card_checks (
  id uuid primary key,
  session_id text not null unique,
  status text not null default 'open' check (status in ('open', 'paid', 'refunded', 'failed')),
  payment_id text,
  key_version integer not null default 0,
  passed_job jsonb,
  created_at timestamptz not null
);
create index card_checks_unfinished on card_checks (created_at) where status in ('open', 'paid');

alter table ledger_entries
  alter column booking_id drop not null,
  add column card_check_id uuid references card_checks,
  add check (num_nonnulls(booking_id, card_check_id) = 1);

create table payout_accounts (
  trainer_id uuid primary key references users,
  account_id text not null unique,
  is_ready boolean not null default false,
  available_cents integer not null default 0,
  started_sync_count integer not null default 0,
  applied_sync_number integer not null default 0
);

create table payouts (
  id text primary key,
  trainer_id uuid not null references payout_accounts,
  amount_cents integer not null,
  status text not null check (status in ('pending', 'paid', 'failed')),
  arrival_at timestamptz not null
);
create index payouts_trainer on payouts (trainer_id, arrival_at, id);
