-- Stored counts keep lists of events and announcements independent of the roster's size.
-- The triggers recount, so a writer must hold the lock on the team's row.
alter table team_events
  add going_count integer not null default 0,
  add maybe_count integer not null default 0,
  add out_count integer not null default 0;

create function recount_team_event_answers() returns trigger language plpgsql as $$
begin
  update team_events set (going_count, maybe_count, out_count) = (
    select count(*) filter (where answer = 'going'), count(*) filter (where answer = 'maybe'), count(*) filter (where answer = 'out')
    from team_event_responses where event_id = team_events.id)
  where id in (select event_id from changed_rows);
  return null;
end $$;
create trigger recount_after_insert after insert on team_event_responses referencing new table as changed_rows execute function recount_team_event_answers();
create trigger recount_after_update after update on team_event_responses referencing new table as changed_rows execute function recount_team_event_answers();
create trigger recount_after_delete after delete on team_event_responses referencing old table as changed_rows execute function recount_team_event_answers();

alter table team_announcements add seen_count integer not null default 0;

create function recount_team_announcement_reads() returns trigger language plpgsql as $$
begin
  update team_announcements set seen_count = (select count(*) from team_announcement_reads where announcement_id = team_announcements.id)
  where id in (select announcement_id from changed_rows);
  return null;
end $$;
create trigger recount_after_insert after insert on team_announcement_reads referencing new table as changed_rows
  execute function recount_team_announcement_reads();
create trigger recount_after_delete after delete on team_announcement_reads referencing old table as changed_rows
  execute function recount_team_announcement_reads();

-- Backfills the counts; the first statement does so by firing the trigger.
update team_event_responses set answer = answer;
update team_announcements set seen_count = (select count(*) from team_announcement_reads where announcement_id = team_announcements.id);
