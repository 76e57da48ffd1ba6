-- Team counts change by the affected rows, whose weight (1 or -1) is the trigger's argument, so a write does not read the whole roster's rows.
drop function recount_team_event_answers, recount_team_announcement_reads cascade;

create function adjust_team_answer_counts() returns trigger language plpgsql as $$
declare
  weight integer := tg_argv[0];
begin
  update team_events
  set going_count = going_count + weight * going_delta, maybe_count = maybe_count + weight * maybe_delta, out_count = out_count + weight * out_delta
  from (
    select event_id, count(*) filter (where answer = 'going') as going_delta, count(*) filter (where answer = 'maybe') as maybe_delta,
      count(*) filter (where answer = 'out') as out_delta
    from changed_rows where answer is not null group by event_id
  ) deltas
  where id = event_id;
  return null;
end $$;
create trigger add_inserted_answers after insert on team_event_responses referencing new table as changed_rows execute function adjust_team_answer_counts(1);
create trigger add_updated_answers after update on team_event_responses referencing new table as changed_rows execute function adjust_team_answer_counts(1);
create trigger subtract_updated_answers after update on team_event_responses referencing old table as changed_rows execute function adjust_team_answer_counts('-1');
create trigger subtract_deleted_answers after delete on team_event_responses referencing old table as changed_rows execute function adjust_team_answer_counts('-1');

create function adjust_team_seen_counts() returns trigger language plpgsql as $$
declare
  weight integer := tg_argv[0];
begin
  update team_announcements set seen_count = seen_count + weight * seen_delta
  from (select announcement_id, count(*) as seen_delta from changed_rows group by announcement_id) deltas
  where id = announcement_id;
  return null;
end $$;
create trigger add_inserted_reads after insert on team_announcement_reads referencing new table as changed_rows execute function adjust_team_seen_counts(1);
create trigger subtract_deleted_reads after delete on team_announcement_reads referencing old table as changed_rows execute function adjust_team_seen_counts('-1');

-- Apart from trainer_profiles, because a booking's transaction must not wait for the profile's lock, which is taken before bookings'.
create table trainer_session_totals (
  trainer_id uuid primary key,
  session_count integer not null default 0,
  repeat_client_count integer not null default 0
);

-- The upsert locks the row in a statement of its own, so that the update's snapshot includes the bookings of a transaction that it waited for.
create function recount_trainer_sessions(counted_trainer_id uuid) returns void language plpgsql as $$
begin
  insert into trainer_session_totals (trainer_id) values (counted_trainer_id) on conflict (trainer_id) do update set session_count = 0;
  update trainer_session_totals set (session_count, repeat_client_count) = (
    select coalesce(sum(booking_count), 0), count(*) filter (where booking_count > 1)
    from (select count(*) as booking_count from bookings where trainer_id = counted_trainer_id and status = 'completed' group by athlete_id) clients
  )
  where trainer_id = counted_trainer_id;
end $$;

create function count_inserted_sessions() returns trigger language plpgsql as $$
begin
  perform recount_trainer_sessions(trainer_id) from inserted_bookings where status = 'completed' group by trainer_id order by trainer_id;
  return null;
end $$;
create trigger bookings_insert_session_totals after insert on bookings referencing new table as inserted_bookings execute function count_inserted_sessions();

create function count_updated_session() returns trigger language plpgsql as $$
begin
  perform recount_trainer_sessions(new.trainer_id);
  return null;
end $$;
create trigger bookings_update_session_totals after update of status on bookings
  for each row when ((old.status = 'completed') <> (new.status = 'completed')) execute function count_updated_session();

select recount_trainer_sessions(trainer_id) from bookings where status = 'completed' group by trainer_id;
