create unique index audit_entries_view_per_minute on audit_entries (ref_id, actor_id, date_trunc('minute', created_at at time zone 'UTC'))
  where action = 'document_viewed';

drop index verification_documents_automatic;
create index verification_documents_automatic_count on verification_documents (decided_at)
  where status = 'approved' and decided_by_id is null and replaced_at is null;
create index verification_documents_automatic_queue on verification_documents (sequence_number, decided_at)
  where status = 'approved' and decided_by_id is null and replaced_at is null;
