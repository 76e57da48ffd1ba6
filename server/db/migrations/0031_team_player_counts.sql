-- Every request to a team reads its number of accepted players.
alter table teams add player_count integer not null default 0;

-- The trigger's argument, 1 or -1, is added to the count.
create function adjust_team_player_count() returns trigger language plpgsql as $$
begin
  update teams set player_count = player_count + tg_argv[0]::integer where id = coalesce(new.team_id, old.team_id);
  return null;
end $$;
create trigger add_inserted_player after insert on team_members
  for each row when (new.status = 'accepted') execute function adjust_team_player_count(1);
create trigger add_updated_player after update of status on team_members
  for each row when (old.status <> 'accepted' and new.status = 'accepted') execute function adjust_team_player_count(1);
create trigger subtract_updated_player after update of status on team_members
  for each row when (old.status = 'accepted' and new.status <> 'accepted') execute function adjust_team_player_count('-1');
create trigger subtract_deleted_player after delete on team_members
  for each row when (old.status = 'accepted') execute function adjust_team_player_count('-1');

update teams set player_count = (select count(*) from team_members where team_id = teams.id and status = 'accepted');
