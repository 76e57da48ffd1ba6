-- Daily totals of each facility by space, by trainer and by hour of the day, kept current by the triggers below.
-- A key can have several rows, so readers must sum them.
create table facility_totals (
  facility_id uuid not null,
  dimension text not null check (dimension in ('space', 'trainer', 'hour')),
  date date not null,
  key text not null,
  booking_count integer not null,
  cancelled_count integer not null,
  booked_minutes integer not null,
  revenue_cents integer not null
);
create index facility_totals_key on facility_totals (facility_id, dimension, date, key)
  include (booking_count, cancelled_count, booked_minutes, revenue_cents);

-- The rows that count `booking` `weight` times (1, 0 or -1) and add `revenue_cents` to its date.
create function list_facility_deltas(booking bookings, weight integer, revenue_cents integer) returns setof facility_totals language sql stable as $$
  select facility.id, delta.*
  from facilities facility
  cross join lateral (
    select weight * (booking.status in ('confirmed', 'completed'))::integer as booking_count,
      weight * (booking.status = 'cancelled' and booking.refund_cents > 0)::integer as cancelled_count
  ) counts
  cross join lateral (
    select dimension, (booking.start_at at time zone facility.time_zone)::date, key::text,
      booking_count, cancelled_count, booking_count * booking.minutes, revenue_cents
    from (values ('space', booking.space_id), ('trainer', booking.trainer_id)) dimensions (dimension, key)
    where booking_count <> 0 or cancelled_count <> 0 or revenue_cents <> 0
    union all
    select 'hour', (half_hour at time zone facility.time_zone)::date, date_part('hour', half_hour at time zone facility.time_zone)::text,
      0, 0, booking_count * 30, 0
    from generate_series(booking.start_at, booking.end_at - interval '30 minutes', interval '30 minutes') half_hour
    where booking_count <> 0
  ) delta
  where facility.id = booking.facility_id
$$;

-- Merges `deltas` with the existing rows of their keys. Rows that another transaction holds are skipped, so it never waits or deadlocks.
create function add_facility_deltas(deltas facility_totals[]) returns void language plpgsql as $$
begin
  if cardinality(deltas) = 0 then return; end if;
  with existing as (
    delete from facility_totals where ctid = any(array(
      select ctid from facility_totals
      where (facility_id, dimension, date, key) in (select facility_id, dimension, date, key from unnest(deltas))
      for update skip locked
    ))
    returning *
  )
  insert into facility_totals
  select facility_id, dimension, date, key, sum(booking_count), sum(cancelled_count), sum(booked_minutes), sum(revenue_cents)
  from (select * from existing union all select * from unnest(deltas)) merged
  group by facility_id, dimension, date, key
  having (sum(booking_count), sum(cancelled_count), sum(booked_minutes), sum(revenue_cents)) <> (0, 0, 0, 0);
end $$;

create function calculate_revenue_cents(kind text, amount_cents integer) returns integer language sql immutable
  return case kind when 'capture' then amount_cents when 'refund' then -amount_cents else 0 end;

create function count_inserted_bookings() returns trigger language plpgsql as $$
begin
  perform add_facility_deltas(array(
    select delta from inserted_bookings booking, list_facility_deltas(booking, 1, 0) delta where booking.space_id is not null
  ));
  return null;
end $$;
create trigger bookings_insert_facility_totals after insert on bookings
  referencing new table as inserted_bookings for each statement execute function count_inserted_bookings();

create function recount_updated_booking() returns trigger language plpgsql as $$
declare
  net_cents integer := (select coalesce(sum(calculate_revenue_cents(kind, amount_cents)), 0) from ledger_entries where booking_id = new.id);
begin
  perform add_facility_deltas(array(
    select delta from list_facility_deltas(old, -1, -net_cents) delta
    union all
    select delta from list_facility_deltas(new, 1, net_cents) delta
  ));
  return null;
end $$;
create trigger bookings_update_facility_totals after update of status, refund_cents, start_at, end_at, facility_id, space_id on bookings
  for each row when (old.space_id is not null or new.space_id is not null) execute function recount_updated_booking();

-- The inserting transaction holds the booking's lock, so the booking cannot move to another date or space meanwhile.
create function count_inserted_revenue() returns trigger language plpgsql as $$
begin
  perform add_facility_deltas(array(
    select delta from inserted_entries entry
    cross join lateral (select booking from bookings booking where booking.id = entry.booking_id and booking.space_id is not null limit 1) paid
    cross join list_facility_deltas(paid.booking, 0, calculate_revenue_cents(entry.kind, entry.amount_cents)) delta
    where entry.kind in ('capture', 'refund')
  ));
  return null;
end $$;
create trigger ledger_entries_facility_totals after insert on ledger_entries
  referencing new table as inserted_entries for each statement execute function count_inserted_revenue();
