import {CONSENT_AGE} from '@repside/contract/people';
import {eq, type SQL, sql} from 'drizzle-orm';
import {cacheStatement, getOnlyRow} from '#server/db/queries';
import {type BookingRow, bookings} from '#server/db/schema/bookings';
import {requireRecord} from '#server/RequestError';
import {getAge} from '#server/rules/accountStatus';
import {FAMILY_ONLY_STATES, type Participant} from '#server/rules/bookingFacts';
import {type ServerContext} from '#server/ServerContext';
import {type Viewer} from '#server/services/AuthService/sessions';

interface BookingAccess {
  booking: BookingRow;
  participant: Participant;
}

type AccessFacts = Pick<BookingRow, 'status' | 'trainerId' | 'athleteId' | 'bookedById'> & {isGuardian: boolean};

/** Whether the user in the placeholder `viewerId` is a guardian of the booking's athlete. */
export const isGuardianColumn: SQL<boolean> = sql`(
  "bookings".athlete_id = any(array(select child_id from guardianships where guardian_id = ${sql.placeholder('viewerId')}))
)`;

const getAccessStatement = cacheStatement((db) => db.select({booking: bookings, isGuardian: isGuardianColumn}).from(bookings)
  .where(eq(bookings.id, sql.placeholder('bookingId')))
  .prepare('get_booking_access'));

/** Undefined if `viewer` may not see the booking. */
export function findParticipant(booking: AccessFacts, viewer: Viewer, now: Date): Participant | undefined {
  if (booking.trainerId === viewer.id && !FAMILY_ONLY_STATES.includes(booking.status)) return 'trainer';
  if (booking.isGuardian) return 'guardian';
  if (booking.athleteId === viewer.id && getAge(viewer, now) < CONSENT_AGE) return 'child';
  if (booking.bookedById === viewer.id) return 'payer';
  return booking.athleteId === viewer.id ? 'athlete' : undefined;
}

/** False for the trainer, and for a payer who is no longer the athlete's guardian. */
export const isInAthleteHousehold = ({athleteId}: Pick<BookingRow, 'athleteId'>, viewer: Viewer, participant: Participant): boolean =>
  participant === 'guardian' || athleteId === viewer.id;

/** Throws `not_found` unless `viewer` takes part in the booking. */
export async function requireBookingAccess(context: ServerContext, viewer: Viewer, bookingId: string): Promise<BookingAccess> {
  const [row] = await getAccessStatement(context.db).execute({bookingId, viewerId: viewer.id});
  const {booking, isGuardian} = requireRecord(row, 'booking');
  return {booking, participant: requireRecord(findParticipant({...booking, isGuardian}, viewer, context.clock.now()), 'booking')};
}

/** Reads the row with no access check. */
export const getBookingRow = async ({db}: ServerContext, bookingId: string): Promise<BookingRow> =>
  getOnlyRow(await db.select().from(bookings).where(eq(bookings.id, bookingId)));
