alter table guardianships add column is_card_checked boolean not null default false;

-- A guardian skips the card check only by adding a child, who then has no sign-in and no consent.
update guardianships set is_card_checked = true
where child_id in (select id from users where auth_id is not null union select child_user_id from consents where status <> 'pending');
