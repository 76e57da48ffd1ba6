-- A request stores one row, and a job delivers it to the whole team.
create table pending_team_notices (
  id bigint primary key generated always as identity,
  team_id uuid not null references teams on delete cascade,
  actor_id uuid not null,
  type text not null,
  ref_id uuid not null,
  title text not null,
  text text not null,
  path text not null
);
create index pending_team_notices_team on pending_team_notices (team_id);

alter table team_events add is_reminder_pending boolean not null default false;
