import {and, eq, gt, lt, sql} from 'drizzle-orm';
import {buildOpaqueParameter, cacheStatement, getOnlyRow} from '#server/db/queries';
import {type BookingRow, bookings} from '#server/db/schema/bookings';
import {getEndAt} from '#server/rules/bookingDeadlines';
import {type ServerContext} from '#server/ServerContext';

export type AthleteSession = Pick<BookingRow, 'athleteId' | 'startAt' | 'endAt'>;
type AthleteSlot = Pick<BookingRow, 'athleteId' | 'startAt' | 'minutes'>;
type SessionExclusion = {ignoreTrainerId: string} | {ignoreBookingId: string};

// One JSON value is decoded faster than a row for each session.
const SESSION_TUPLES = sql<[athleteId: string, startMs: number, endMs: number][]>`coalesce(json_agg(
  json_build_array(athlete_id, (date_part('epoch', start_at) * 1000)::bigint, (date_part('epoch', end_at) * 1000)::bigint) order by start_at), '[]')`;

const getSessionsStatement = cacheStatement((db) => db.select({sessions: SESSION_TUPLES}).from(bookings)
  .where(sql`athlete_id = any(${buildOpaqueParameter('athleteIds', 'uuid[]')}) and is_live
    and trainer_id is distinct from ${sql.placeholder('ignoreTrainerId')} and id is distinct from ${sql.placeholder('ignoreBookingId')}`)
  .prepare('list_athlete_sessions'));

/** The athletes' live bookings other than those of `exclusion`, soonest first. Only an athlete's own household may see them. */
export async function listAthleteSessions({db}: ServerContext, athleteIds: string[], exclusion: SessionExclusion): Promise<AthleteSession[]> {
  const {sessions} = getOnlyRow(await getSessionsStatement(db).execute({athleteIds, ignoreTrainerId: null, ignoreBookingId: null, ...exclusion}));
  return sessions.map(([athleteId, startMs, endMs]) => ({athleteId, startAt: new Date(startMs), endAt: new Date(endMs)}));
}

export const listAthleteOverlaps = ({db}: ServerContext, slot: AthleteSlot): Promise<BookingRow[]> =>
  db.select().from(bookings)
    .where(and(eq(bookings.athleteId, slot.athleteId), bookings.isLive, lt(bookings.startAt, getEndAt(slot)), gt(bookings.endAt, slot.startAt)));

export const isAthleteBusy = async (context: ServerContext, slot: AthleteSlot, ignoreBookingId?: string): Promise<boolean> =>
  (await listAthleteOverlaps(context, slot)).some(({id}) => id !== ignoreBookingId);
