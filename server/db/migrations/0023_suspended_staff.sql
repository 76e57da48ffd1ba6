-- Ends the team and facility access of trainers who are already suspended.
create temporary table suspended_trainers as select user_id as id, suspended_at from trainer_profiles where suspended_at is not null;

delete from team_staff where user_id in (select id from suspended_trainers);
delete from team_trainers where trainer_id in (select id from suspended_trainers);
delete from team_staff_invitations using teams
where teams.id = team_id and status = 'pending' and coach_id in (select id from suspended_trainers);

with transferred_teams as (
  update teams set coach_id = (select user_id from team_staff where team_id = teams.id order by joined_at, user_id limit 1)
  where coach_id in (select id from suspended_trainers) and exists (select from team_staff where team_id = teams.id)
  returning coach_id, logo_image_id
)
update images set owner_id = coach_id from transferred_teams where images.id = logo_image_id;

update teams set archived_at = suspended_at from suspended_trainers where coach_id = suspended_trainers.id and archived_at is null;

delete from facility_links where trainer_id in (select id from suspended_trainers);
delete from training_locations where facility_id is not null and trainer_id in (select id from suspended_trainers);

drop table suspended_trainers;
