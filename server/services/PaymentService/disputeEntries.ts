import {ledgerEntries} from '#server/db/schema/payments';
import {type Dispute, type DisputeTransaction} from '#server/ports/CardProcessor';
import {type ServerContext} from '#server/ServerContext';
import {type LedgerEntry, type LedgerSubject} from './ledger';

const convertTransaction = ({id: processorObjectId, amountCents, feeCents}: DisputeTransaction): LedgerEntry[] => [
  {kind: amountCents < 0 ? 'dispute_withdrawal' : 'dispute_reinstatement', amountCents: Math.abs(amountCents), processorObjectId},
  {kind: feeCents < 0 ? 'dispute_fee_refund' : 'dispute_fee', amountCents: Math.abs(feeCents), processorObjectId},
];

/** Appends the funds and fees that `disputes` have moved, skipping the entries that exist. */
export async function appendDisputeEntries({db, clock}: ServerContext, subject: LedgerSubject, disputes: Dispute[]): Promise<void> {
  const entries = disputes.flatMap(({transactions}) => transactions).flatMap(convertTransaction).filter(({amountCents}) => amountCents > 0);
  if (entries.length === 0) return;
  await db.insert(ledgerEntries).values(entries.map((entry) => ({...entry, ...subject, createdAt: clock.now()}))).onConflictDoNothing();
}
