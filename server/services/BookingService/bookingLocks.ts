import {eq, sql} from 'drizzle-orm';
import {getOnlyRow} from '#server/db/queries';
import {type BookingRow, bookings} from '#server/db/schema/bookings';
import {type ServerContext} from '#server/ServerContext';

// Lock order: a facility's address, then calendars, then bookings by ascending id, then their facility or payout account.

/** Waits for the running requests at the facility and blocks new ones, so that an edit finds every booking that copied its address. */
export async function lockFacilityAddress({db}: ServerContext, facilityId: string): Promise<void> {
  await db.execute(sql`select pg_advisory_xact_lock(hashtextextended('facility_address:' || ${facilityId}::uuid, 0))`);
}

/** Takes the lock of `lockFacilityAddress` in shared mode, if the training location is a facility. */
export async function lockLocationAddress({db}: ServerContext, locationId: string): Promise<void> {
  await db.execute(sql`
    select pg_advisory_xact_lock_shared(hashtextextended('facility_address:' || facility_id, 0))
    from training_locations where id = ${locationId} and facility_id is not null`);
}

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
