-- An indexed sort key keeps the cost of one page of players independent of the roster's size.
create function fold_name(name text) returns text language sql immutable
  return lower(regexp_replace(normalize(name, nfd), '[\u0300-\u036f]', '', 'g'));

-- One digit for the status, then the folded name.
alter table team_members add sort_key text collate "C" not null default '';

create function set_team_member_sort_key() returns trigger language plpgsql as $$
begin
  new.sort_key := array_position('{waiting,accepted,unclaimed}'::text[], new.status)
    || fold_name(coalesce((select name from users where id = new.user_id), new.invited_name, ''));
  return new;
end $$;
create trigger set_sort_key before insert or update on team_members for each row execute function set_team_member_sort_key();

-- The update fires set_sort_key, which replaces the empty value.
create function refresh_team_member_sort_keys() returns trigger language plpgsql as $$
begin
  update team_members set sort_key = '' where user_id = new.id;
  return null;
end $$;
create trigger refresh_team_sort_keys after update of name on users for each row when (old.name <> new.name)
  execute function refresh_team_member_sort_keys();

update team_members set sort_key = '';
create index team_members_order on team_members (team_id, sort_key, id);
