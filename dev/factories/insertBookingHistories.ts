import {min as getEarliest} from 'date-fns/min';
import {subHours} from 'date-fns/subHours';
import {memoize} from 'es-toolkit';
import {addObject, requireObject} from '#dev/standIns/processor/ProcessorState';
import {type LocalStack} from '#dev/startLocalStack';
import {bookingEvents, type BookingRow} from '#server/db/schema/bookings';
import {ledgerEntries} from '#server/db/schema/payments';
import {getCompletionAt, getPayoutAt} from '#server/rules/bookingDeadlines';
import {type TransitionName} from '#server/rules/bookingTransitions';
import {type LedgerEntry} from '#server/services/PaymentService/ledger';
import {onboardTrainer} from './onboardTrainer';

interface Step {
  transition: TransitionName;
  createdAt: Date;
  entry?: LedgerEntry;
}

/** Lists what has happened to `booking`, and adds its refund and transfer to the processor. Transfers count as already paid out. */
async function createSteps({clock, processor: {state}}: LocalStack, booking: BookingRow, getAccountId: (id: string) => Promise<string>): Promise<Step[]> {
  const {priceCents, refundCents, earningsCents, createdAt} = booking;
  const intent = requireObject(state.paymentIntents, booking.paymentIntentId ?? '');
  const payment = {amountCents: priceCents, processorObjectId: intent.id};
  const steps: Step[] = [
    {transition: 'hold_succeeded', createdAt, entry: {...payment, kind: 'hold'}},
    {transition: 'capture_succeeded', createdAt: booking.answeredAt ?? createdAt, entry: {...payment, kind: 'capture'}},
  ];
  if (booking.status === 'completed') steps.push({transition: 'complete', createdAt: getCompletionAt(booking)});
  if (refundCents > 0) {
    const isCancelled = booking.status === 'cancelled';
    const refund = addObject(state.refunds, 're', {payment_intent: intent.id, amount: refundCents, status: 'succeeded', metadata: {}});
    steps.push({
      transition: isCancelled ? 'family_cancel' : 'external_refund',
      createdAt: getEarliest([clock.now(), isCancelled ? subHours(booking.startAt, refundCents < priceCents ? 10 : 30) : getCompletionAt(booking)]),
      entry: {kind: 'refund', amountCents: refundCents, processorObjectId: refund.id},
    });
  }
  if (booking.payoutStatus === 'transferred' && earningsCents > 0) {
    const transfer = addObject(state.transfers, 'tr', {
      destination: await getAccountId(booking.trainerId),
      source_transaction: intent.latest_charge ?? '',
      transfer_group: booking.id,
      amount: earningsCents,
      amount_reversed: 0,
      metadata: {},
    });
    const entry: LedgerEntry = {kind: 'transfer', amountCents: earningsCents, processorObjectId: transfer.id};
    steps.push({transition: 'transfer_succeeded', createdAt: getPayoutAt(booking), entry});
  }
  return steps;
}

/** Writes the timelines and ledger entries that `rows` would have if they had gone through the API. */
export async function insertBookingHistories(stack: LocalStack, rows: BookingRow[]): Promise<void> {
  if (rows.length === 0) return;
  const {db} = stack.context;
  const getAccountId = memoize((id: string) => onboardTrainer(stack, {id}));
  const histories = await Promise.all(rows.map(async (booking) =>
    (await createSteps(stack, booking, getAccountId)).map((step) => ({...step, bookingId: booking.id, startAt: booking.startAt}))));
  const steps = histories.flat();
  await db.insert(bookingEvents).values(steps.map(({entry, ...event}) => ({...event, amountCents: entry?.kind === 'refund' ? entry.amountCents : 0})));
  await db.insert(ledgerEntries).values(steps.flatMap(({entry, bookingId, createdAt}) => (entry ? [{...entry, bookingId, createdAt}] : [])));
}
