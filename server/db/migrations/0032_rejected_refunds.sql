-- A refund that was rejected after a lost dispute has no ledger entry and no open operation, so it shows as pending.
-- Opens an operation for it and makes the booking overdue. The worker then records the rejection as an owed refund.
with shortfalls as (
  select id, payment_intent_id, refund_cents
    - (select coalesce(sum(amount_cents), 0) from ledger_entries where booking_id = bookings.id and kind = 'refund')
    - (select coalesce(sum(amount_cents), 0) from payment_operations where booking_id = bookings.id and kind = 'refund' and status = 'open')
    as amount_cents
  from bookings where dispute_status is not null
), operations as (
  insert into payment_operations (booking_id, kind, amount_cents, target_id, created_at)
  select id, 'refund', amount_cents, payment_intent_id, now() from shortfalls where amount_cents > 0
  returning booking_id
)
update bookings set due_at = created_at where id in (select booking_id from operations);
