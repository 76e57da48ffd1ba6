import {ROSTER_STATUS_LABELS} from '@repside/contract/facilities';
import {formatMinuteOfDay} from '@repside/contract/formatTime';
import {type RosterFilter} from '@repside/contract/inputs/facilities';
import {getLocalDate, getMinuteOfDay, MINUTE_MS} from '@repside/contract/time';
import {sql} from 'drizzle-orm';
import {memoize} from 'es-toolkit';
import {ledgerEntries} from '#server/db/schema/payments';
import {formatCsv} from '#server/rules/formatCsv';
import {type ServerContext} from '#server/ServerContext';
import {consumeRateLimit, type RateLimit} from '#server/services/RateLimitService/rateLimits';
import {getOwnedFacility} from './ownedFacilities';
import {buildRosterQuery, listRosterBookings} from './rosterBookings';

const EXPORT_LIMIT: RateLimit = {name: 'roster-export', maxCount: 30, windowMinutes: 60};
const CSV_HEADER = ['Date', 'Start', 'Minutes', 'Space', 'Trainer', 'Athlete', 'Status', 'Session revenue (USD)'];

async function loadRevenueByBooking({db}: ServerContext, bookingIds: string[]): Promise<Map<string | null, number>> {
  const rows = await db.select({bookingId: ledgerEntries.bookingId, revenueCents: sql<number>`sum(calculate_revenue_cents(kind, amount_cents))::integer`})
    .from(ledgerEntries)
    .where(sql`${ledgerEntries.bookingId} = any(${sql.param(bookingIds)})`)
    .groupBy(ledgerEntries.bookingId);
  return new Map(rows.map(({bookingId, revenueCents}) => [bookingId, revenueCents]));
}

/** Dates and times are in the facility's time zone. */
export async function exportRoster(context: ServerContext, ownerId: string, facilityId: string, filter: RosterFilter): Promise<string> {
  const facility = await getOwnedFacility(context, ownerId, facilityId);
  await consumeRateLimit(context, EXPORT_LIMIT, ownerId);
  const bookings = await listRosterBookings(context, buildRosterQuery(facility, filter));
  const revenueByBooking = await loadRevenueByBooking(context, bookings.map(({id}) => id));
  const formatStart = memoize(formatMinuteOfDay);
  return formatCsv(CSV_HEADER, bookings.map((booking) => [
    getLocalDate(booking.startAt, facility.timeZone),
    formatStart(getMinuteOfDay(booking.startAt, facility.timeZone)),
    (booking.endAt.getTime() - booking.startAt.getTime()) / MINUTE_MS,
    booking.spaceName,
    booking.trainerName,
    booking.athleteName,
    ROSTER_STATUS_LABELS[booking.status],
    ((revenueByBooking.get(booking.id) ?? 0) / 100).toFixed(2),
  ]));
}
