-- Without it, a page of accepted players is read through team_members_team and the whole roster is sorted.
create index team_members_accepted_order on team_members (team_id, sort_key, id) where status = 'accepted';
