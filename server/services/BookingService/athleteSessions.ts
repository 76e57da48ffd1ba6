import {and, eq, gt, lt, sql} from 'drizzle-orm';
import {pick} from 'es-toolkit';
import {cacheStatement} from '#server/db/queries';
import {type BookingRow, bookings} from '#server/db/schema/bookings';
import {getEndAt} from '#server/rules/bookingDeadlines';
import {type ServerContext} from '#server/ServerContext';

const SESSION_KEYS = ['id', 'athleteId', 'trainerId', 'startAt', 'endAt'] as const;

export type AthleteSession = Pick<BookingRow, (typeof SESSION_KEYS)[number]>;
type AthleteSlot = Pick<BookingRow, 'athleteId' | 'startAt' | 'minutes'>;

const getSessionsStatement = cacheStatement((db) => db.select(pick(bookings, SESSION_KEYS)).from(bookings)
  .where(and(sql`${bookings.athleteId} = any(${sql.placeholder('athleteIds')}::uuid[])`, bookings.isLive))
  .orderBy(bookings.startAt)
  .prepare('list_athlete_sessions'));

/** The athletes' live bookings with any trainer, soonest first. Only an athlete's own household may see them. */
export const listAthleteSessions = ({db}: ServerContext, athleteIds: string[]): Promise<AthleteSession[]> => getSessionsStatement(db).execute({athleteIds});

export const listAthleteOverlaps = ({db}: ServerContext, slot: AthleteSlot): Promise<BookingRow[]> =>
  db.select().from(bookings)
    .where(and(eq(bookings.athleteId, slot.athleteId), bookings.isLive, lt(bookings.startAt, getEndAt(slot)), gt(bookings.endAt, slot.startAt)));

export const isAthleteBusy = async (context: ServerContext, slot: AthleteSlot, ignoreBookingId?: string): Promise<boolean> =>
  (await listAthleteOverlaps(context, slot)).some(({id}) => id !== ignoreBookingId);
