alter table ledger_entries
  drop constraint ledger_entries_kind_check,
  add constraint ledger_entries_kind_check check (kind in (
    'hold', 'capture', 'release', 'refund', 'transfer', 'reversal',
    'dispute_withdrawal', 'dispute_reinstatement', 'dispute_offset', 'dispute_fee', 'dispute_fee_refund',
    'refund_failure', 'repayment', 'manual_repayment'
  ));

-- A lost dispute gets a second offset when it covers a refund that fails later.
drop index ledger_entries_dispute_object;
create unique index ledger_entries_dispute_object on ledger_entries (processor_object_id, kind)
  where starts_with(kind, 'dispute_') and kind <> 'dispute_offset';

create index ledger_entries_card_check on ledger_entries (card_check_id) where card_check_id is not null;
create index ledger_entries_refunds on ledger_entries (created_at) where kind in ('refund', 'repayment');

alter table bookings add column owed_refund_cents integer not null default 0 check (owed_refund_cents >= 0);
create index bookings_owed_refunds on bookings (start_at, id) where owed_refund_cents > 0;

-- For downloading and erasing what a user wrote.
create index booking_events_actor on booking_events (actor_id) where actor_id is not null;
