import {type Dispute, type Movement, type Refund} from '#server/ports/CardProcessor';
import {type LedgerEntry, sumAmounts} from './ledger';

/** The refunds that did not reach the payer, less what has been repaid. */
export const sumOwedCents = (entries: LedgerEntry[]): number => sumAmounts(entries, 'refund_failure') - sumAmounts(entries, 'repayment', 'manual_repayment');

export const sumUnrefundedCents = (entries: LedgerEntry[]): number => Math.max(sumAmounts(entries, 'capture') - sumAmounts(entries, 'refund'), 0);

const sumObjectAmounts = (entries: LedgerEntry[], objectId: string, ...kinds: LedgerEntry['kind'][]): number =>
  sumAmounts(entries.filter(({processorObjectId}) => processorObjectId === objectId), ...kinds);

const buildEntryIfPositive = (kind: LedgerEntry['kind'], amountCents: number, processorObjectId: string): LedgerEntry[] =>
  (amountCents > 0 ? [{kind, amountCents, processorObjectId}] : []);

/** The entries for the part of `movement` that `entries` lacks. It repays what is owed first, and the rest is a refund of at most `maxRefundCents`. */
function buildReturnEntries(entries: LedgerEntry[], movement: Movement, maxRefundCents: number = Infinity): LedgerEntry[] {
  const unrecordedCents = movement.amountCents - sumObjectAmounts(entries, movement.id, 'refund', 'repayment');
  const repaidCents = Math.min(unrecordedCents, sumOwedCents(entries));
  return [
    ...buildEntryIfPositive('repayment', repaidCents, movement.id),
    ...buildEntryIfPositive('refund', Math.min(unrecordedCents - repaidCents, maxRefundCents), movement.id),
  ];
}

/** The entries that `recordedEntries` lacks for the dashboard refunds and the failures among `refunds`, which are newest first. */
export function listMissingRefundEntries(recordedEntries: LedgerEntry[], refunds: Refund[]): LedgerEntry[] {
  const entries = [...recordedEntries];
  for (const refund of refunds.toReversed()) {
    if (!refund.operationId) entries.push(...buildReturnEntries(entries, refund));
    if (!refund.hasFailed) continue;
    const failedCents = sumObjectAmounts(entries, refund.id, 'refund', 'repayment') - sumObjectAmounts(entries, refund.id, 'refund_failure');
    entries.push(...buildEntryIfPositive('refund_failure', failedCents, refund.id));
  }
  return entries.slice(recordedEntries.length);
}

/**
 * The entries that `recordedEntries` lacks for the lost ones among `disputes`, which are newest first. A bank can also charge back money that was
 * refunded, so a loss counts only up to what Repside still has. That part is also a `dispute_withdrawal`, and its offset makes it count once.
 */
export function listMissingChargebackEntries(recordedEntries: LedgerEntry[], disputes: Dispute[]): LedgerEntry[] {
  const entries = [...recordedEntries];
  for (const dispute of disputes.filter(({status}) => status === 'lost').toReversed()) {
    entries.push(...buildReturnEntries(entries, dispute, sumUnrefundedCents(entries)));
    const offsetCents = sumObjectAmounts(entries, dispute.id, 'refund', 'repayment') - sumObjectAmounts(entries, dispute.id, 'dispute_offset');
    entries.push(...buildEntryIfPositive('dispute_offset', offsetCents, dispute.id));
  }
  return entries.slice(recordedEntries.length);
}
