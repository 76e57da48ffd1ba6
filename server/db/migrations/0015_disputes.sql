alter table bookings add column dispute_status text check (dispute_status in ('open', 'won', 'lost'));

create index bookings_open_disputes on bookings (payment_intent_id) where dispute_status = 'open';

drop index bookings_untransferred;
create index bookings_untransferred on bookings (trainer_id) include (earnings_cents, payout_status, problem_status, dispute_status)
  where earnings_cents > 0 and payout_status <> 'transferred';
