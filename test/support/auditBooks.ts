import {groupBy, sumBy} from 'es-toolkit';
import {isRefundReturned} from '#dev/standIns/processor/ProcessorState';

const sumLedger = (kind) => `coalesce(sum(amount_cents) filter (where kind = '${kind}'), 0)::integer`;

const BOOKINGS_QUERY = `
  select bookings.*, ${sumLedger('hold')} as hold, ${sumLedger('capture')} as capture, ${sumLedger('release')} as release,
    ${sumLedger('refund')} as refund, ${sumLedger('transfer')} as transfer, ${sumLedger('reversal')} as reversal,
    ${sumLedger('dispute_withdrawal')} - ${sumLedger('dispute_reinstatement')} - ${sumLedger('dispute_offset')} as disputed,
    ${sumLedger('dispute_fee')} - ${sumLedger('dispute_fee_refund')} as dispute_fee,
    ${sumLedger('refund_failure')} - ${sumLedger('repayment')} as returned, ${sumLedger('manual_repayment')} as manual_repayment
  from bookings left join ledger_entries on booking_id = bookings.id
  group by bookings.id`;

const OVERLAPS_QUERY = `
  with sessions as (
    select id, unnest(array[trainer_id, athlete_id]) as person_id, start_at, end_at from bookings where is_live or status = 'completed'
  )
  select distinct first.id, second.id from sessions first join sessions second using (person_id)
  where first.id < second.id and first.start_at < second.end_at and second.start_at < first.end_at`;

function isStrayHold(intent, booking) {
  if (intent.status !== 'requires_capture' && intent.status !== 'requires_action') return false;
  if (booking?.status === 'authorizing') return intent.metadata.operation_id !== booking.hold_operation_id;
  return !['pending', 'capturing'].includes(booking?.status) || booking.payment_intent_id !== intent.id;
}

/** Lists [actual, expected] pairs of cents: the ledger against the processor's books, then the ledger against the booking. */
function listComparisons(booking, {intents, refunds, disputeTransactions, transfers}) {
  const wasPaid = ['confirmed', 'completed'].includes(booking.status) || booking.refund_cents > 0;
  const sumAmounts = (objects) => sumBy(objects, ({amount}) => amount);
  // An abandoned hold that an operator captured must be refunded in full.
  const abandonedCents = sumBy(intents.filter(({id}) => id !== booking.payment_intent_id), (intent) => intent.amount_received);
  return [
    [booking.hold - booking.release - booking.capture, sumAmounts(intents.filter(({status}) => status === 'requires_capture'))],
    [booking.capture, sumBy(intents, (intent) => intent.amount_received)],
    [booking.refund - booking.returned + booking.disputed, sumAmounts(refunds) - sumAmounts(disputeTransactions)],
    [booking.dispute_fee, sumBy(disputeTransactions, ({fee}) => fee)],
    [booking.transfer, sumAmounts(transfers)],
    [booking.reversal, sumBy(transfers, (transfer) => transfer.amount_reversed)],
    [booking.capture - abandonedCents, wasPaid ? booking.price_cents : 0],
    [booking.refund - abandonedCents, booking.refund_cents],
    [booking.returned - booking.manual_repayment, booking.owed_refund_cents],
    [booking.transfer - booking.reversal, booking.payout_status === 'transferred' ? booking.earnings_cents : 0],
  ];
}

/**
 * Compares every booking with the ledger and with the processor's own records. All three counts are 0 when the books are right
 * and no payment operation is open. With `expectsAllTransferred`, earnings that have not been transferred count as cents off.
 */
export async function auditBooks({context: {pool}, processor: {state}}, {expectsAllTransferred = false, onMismatch} = {}) {
  const {rows: bookings} = await pool.query(BOOKINGS_QUERY);
  const bookingsById = new Map(bookings.map((booking) => [booking.id, booking]));
  const intentsByBooking = groupBy(Object.values(state.paymentIntents), (intent) => intent.transfer_group);
  const refundsByIntent = groupBy(Object.values(state.refunds).filter((refund) => !isRefundReturned(refund)), (refund) => refund.payment_intent);
  const disputesByIntent = groupBy(Object.values(state.disputes), (dispute) => dispute.payment_intent);
  const transfersByBooking = groupBy(Object.values(state.transfers), (transfer) => transfer.transfer_group);

  const mismatches = bookings.flatMap((booking) => {
    const intents = intentsByBooking[booking.id] ?? [];
    const refunds = intents.flatMap(({id}) => refundsByIntent[id] ?? []);
    const disputeTransactions = intents.flatMap(({id}) => disputesByIntent[id] ?? []).flatMap((dispute) => dispute.balance_transactions);
    const expectedBooking = expectsAllTransferred ? {...booking, payout_status: 'transferred'} : booking;
    return listComparisons(expectedBooking, {intents, refunds, disputeTransactions, transfers: transfersByBooking[booking.id] ?? []})
      .map(([actual, expected], comparisonIndex) => ({comparisonIndex, actual, expected, booking, refunds}))
      .filter(({actual, expected}) => actual !== expected);
  });
  for (const mismatch of mismatches) onMismatch?.(mismatch);
  return {
    overlapCount: (await pool.query(OVERLAPS_QUERY)).rowCount,
    strayHoldCount: Object.values(state.paymentIntents).filter((intent) => isStrayHold(intent, bookingsById.get(intent.transfer_group))).length,
    centsOff: sumBy(mismatches, ({actual, expected}) => Math.abs(actual - expected)),
  };
}
