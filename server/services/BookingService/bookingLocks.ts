import {eq, sql} from 'drizzle-orm';
import {getOnlyRow} from '#server/db/queries';
import {type BookingRow, bookings} from '#server/db/schema/bookings';
import {type ServerContext} from '#server/ServerContext';

// Lock order: calendars, then a booking, then its facility or payout account.

/**
 * Serialises the transactions that add, move or cancel all bookings of `userIds`. The exclusion constraints alone
 * would not protect the trainer's gap between sessions, or stop a request from slipping past a suspension or deletion.
 */
export async function lockCalendars({db}: ServerContext, userIds: string[]): Promise<void> {
  for (const userId of new Set(userIds.toSorted())) await db.execute(sql`select pg_advisory_xact_lock(hashtextextended(${`calendar:${userId}`}, 0))`);
}

export async function lockBooking({db}: ServerContext, bookingId: string): Promise<BookingRow> {
  return getOnlyRow(await db.select().from(bookings).where(eq(bookings.id, bookingId)).for('no key update'));
}
