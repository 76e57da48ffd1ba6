alter table reviews add reply_removed_at timestamptz;
