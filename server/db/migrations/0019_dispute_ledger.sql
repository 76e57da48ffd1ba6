alter table ledger_entries
  drop constraint ledger_entries_kind_check,
  add constraint ledger_entries_kind_check check (kind in (
    'hold', 'capture', 'release', 'refund', 'transfer', 'reversal',
    'dispute_withdrawal', 'dispute_reinstatement', 'dispute_offset', 'dispute_fee', 'dispute_fee_refund'
  ));

create unique index ledger_entries_dispute_object on ledger_entries (processor_object_id, kind) where starts_with(kind, 'dispute_');

create index card_checks_payment on card_checks (payment_id) where payment_id is not null;
