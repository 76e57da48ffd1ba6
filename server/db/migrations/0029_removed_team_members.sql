-- A job deletes a removed member's answers and reads, so that a removal does not update the counts of the team's whole history.
-- Until then the member's id is listed here, and reads subtract their rows from the stored counts.
alter table teams add removed_member_ids uuid[] not null default '{}';
alter table team_event_responses drop constraint team_event_responses_member_id_fkey;
alter table team_announcement_reads drop constraint team_announcement_reads_member_id_fkey;
