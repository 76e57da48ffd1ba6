import {eq, sql} from 'drizzle-orm';
import {sumBy} from 'es-toolkit';
import {cacheStatement} from '#server/db/queries';
import {ledgerEntries, type LedgerEntryRow} from '#server/db/schema/payments';
import {type ServerContext} from '#server/ServerContext';

export type LedgerEntry = Pick<LedgerEntryRow, 'kind' | 'amountCents' | 'processorObjectId'>;
export type LedgerSubject = {bookingId: string} | {cardCheckId: string};

const getEntriesStatement = cacheStatement((db) => {
  const {kind, amountCents, processorObjectId} = ledgerEntries;
  return db.select({kind, amountCents, processorObjectId}).from(ledgerEntries)
    .where(eq(ledgerEntries.bookingId, sql.placeholder('bookingId')))
    .prepare('list_ledger_entries');
});

export async function appendLedgerEntry({db, clock}: ServerContext, entry: LedgerEntry & LedgerSubject): Promise<void> {
  await db.insert(ledgerEntries).values({...entry, createdAt: clock.now()});
}

export async function appendLedgerEntries(context: ServerContext, subject: LedgerSubject, entries: LedgerEntry[]): Promise<void> {
  for (const entry of entries) await appendLedgerEntry(context, {...entry, ...subject});
}

export const listLedgerEntries = ({db}: ServerContext, bookingId: string): Promise<LedgerEntry[]> => getEntriesStatement(db).execute({bookingId});

export const sumAmounts = (entries: Pick<LedgerEntry, 'kind' | 'amountCents'>[], ...kinds: LedgerEntry['kind'][]): number =>
  sumBy(entries, (entry) => (kinds.includes(entry.kind) ? entry.amountCents : 0));
