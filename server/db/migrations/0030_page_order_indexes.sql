-- Each index holds the whole sort key of its list. Without `id`, a page of past bookings read and sorted the owner's whole history.
drop index bookings_trainer, bookings_athlete, bookings_booked_by;
create index bookings_trainer on bookings (trainer_id, start_at, id);
create index bookings_athlete on bookings (athlete_id, start_at, id);
create index bookings_booked_by on bookings (booked_by_id, start_at, id);

-- With `end_at`, a list of upcoming events skips those that are over without reading their rows.
drop index team_events_team;
create index team_events_team on team_events (team_id, start_at, id, end_at);

-- The invitations that a team has sent.
create index team_members_invited on team_members (team_id) where invited_email is not null;

-- A page of players compares `team_id::text`, which only this index can answer. With a choice of indexes on `team_id`, the planner expects an
-- average roster, which is smaller than a page, and may read and sort all of a large one.
drop index team_members_order, team_members_accepted_order;
create index team_members_order on team_members ((team_id::text), sort_key, id);
analyze team_members;
