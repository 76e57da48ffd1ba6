alter table guardianships add column is_outgrown boolean not null default false;
