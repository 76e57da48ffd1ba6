import {abbreviateName} from '@repside/contract/people';
import {type Sport} from '@repside/contract/sports';
import {addLocalDays, getLocalDate, type LocalDate, resolveInstant} from '@repside/contract/time';
import {and, eq, sql} from 'drizzle-orm';
import {groupBy, pick, range} from 'es-toolkit';
import {cacheStatement, getOnlyRow} from '#server/db/queries';
import {users} from '#server/db/schema/accounts';
import {type BookingRow, bookings} from '#server/db/schema/bookings';
import {facilitySpaces} from '#server/db/schema/facilities';
import {type TrainerProfileRow, trainerProfiles} from '#server/db/schema/trainers';
import {type ServerContext} from '#server/ServerContext';
import {type Viewer} from '#server/services/AuthService/sessions';
import {type BookingSummary} from '#server/services/BookingService/bookingSummaries';
import {listBookings} from '#server/services/BookingService/listBookings';
import {type Activity, listRecentActivities} from '#server/services/NoticeService/activityStream';
import {buildVisibleUserCondition} from '#server/services/UserService/userVisibility';

const SESSION_KEYS = ['id', 'startAt', 'minutes', 'locationName', 'earningsCents', 'proposedBy'] as const;
const WEEK_DAY_COUNT = 7;
const MAX_REQUEST_COUNT = 3;

interface HomeSession extends Pick<BookingRow, (typeof SESSION_KEYS)[number]> {
  athleteName: string;
  spaceName: string | null;
}

interface TrainerSetup extends Pick<TrainerProfileRow, 'sports' | 'verification'> {
  isSuspended: boolean;
  hasProfile: boolean;
  hasHours: boolean;
  hasLocation: boolean;
  hasPayouts: boolean;
}

interface TrainerHome {
  timeZone: string;
  setup: TrainerSetup;
  nextSession: HomeSession | null;
  week: {date: LocalDate; sessions: HomeSession[]}[];
  requests: BookingSummary[];
  hasMoreRequests: boolean;
  /** Confirmed sessions for which the family has proposed another time. */
  moveRequests: HomeSession[];
  activities: Activity[];
}

const trainerId = sql.placeholder('trainerId');

const getSetupStatement = cacheStatement((db) => db.select({
  sports: trainerProfiles.sports,
  verification: trainerProfiles.verification,
  isSuspended: sql<boolean>`${trainerProfiles.suspendedAt} is not null`,
  hasProfile: sql<boolean>`${trainerProfiles.hourlyRateCents} > 0`,
  hasHours: sql<boolean>`exists (select from availability_windows where trainer_id = ${trainerId})
    or exists (select from availability_exceptions where trainer_id = ${trainerId} and not is_blocked and end_date >= ${sql.placeholder('today')})`,
  hasLocation: sql<boolean>`exists (select from training_locations where trainer_id = ${trainerId})`,
  hasPayouts: sql<boolean>`exists (select from payout_accounts where trainer_id = ${trainerId} and is_ready)`,
}).from(trainerProfiles).where(eq(trainerProfiles.userId, trainerId)).prepare('get_trainer_setup'));

const upcomingCondition = sql`bookings.trainer_id = ${trainerId} and bookings.is_live and bookings.status = 'confirmed'
  and bookings.end_at > ${sql.placeholder('now')} and (${sql.placeholder('sport')}::text is null or bookings.sport = ${sql.placeholder('sport')})`;

/** Selects the week's sessions, the next session even if it is later, and every session with a family's proposal. */
const getSessionsStatement = cacheStatement((db) => db
  .select({...pick(bookings, SESSION_KEYS), athleteName: users.name, spaceName: facilitySpaces.name})
  .from(bookings)
  .innerJoin(users, eq(users.id, bookings.athleteId))
  .leftJoin(facilitySpaces, eq(facilitySpaces.id, bookings.spaceId))
  .where(and(upcomingCondition, buildVisibleUserCondition(sql.placeholder('now')), sql`(
    ${bookings.startAt} < ${sql.placeholder('weekEndAt')} or ${bookings.proposedBy} = 'family'
    or ${bookings.startAt} = (select min(start_at) from bookings where ${upcomingCondition})
  )`))
  .orderBy(bookings.startAt)
  .prepare('list_trainer_home_sessions'));

/** `sport` limits the sessions and requests to one sport. */
export async function getTrainerHome(context: ServerContext, viewer: Viewer, sport: Sport | undefined): Promise<TrainerHome> {
  const {timeZone} = viewer;
  const now = context.clock.now();
  const today = getLocalDate(now, timeZone);
  const weekEndAt = resolveInstant(addLocalDays(today, WEEK_DAY_COUNT), 0, timeZone);
  const [setupRows, sessionRows, pendingPage, activities] = await Promise.all([
    getSetupStatement(context.db).execute({trainerId: viewer.id, today}),
    getSessionsStatement(context.db).execute({trainerId: viewer.id, now, weekEndAt, sport: sport ?? null}),
    listBookings(context, viewer, 'pending', {sport}),
    listRecentActivities(context, viewer.id),
  ]);

  const sessions = sessionRows.map((row) => ({...row, athleteName: abbreviateName(row.athleteName)}));
  const sessionsByDate = groupBy(sessions, ({startAt}) => getLocalDate(startAt, timeZone));
  // A trainer who is also a guardian has pending bookings on the family's side too.
  const requests = pendingPage.items.filter(({side}) => side === 'trainer');
  return {
    timeZone,
    setup: getOnlyRow(setupRows),
    nextSession: sessions[0] ?? null,
    week: range(WEEK_DAY_COUNT).map((dayIndex) => addLocalDays(today, dayIndex)).map((date) => ({date, sessions: sessionsByDate[date] ?? []})),
    requests: requests.slice(0, MAX_REQUEST_COUNT),
    hasMoreRequests: requests.length > MAX_REQUEST_COUNT || pendingPage.nextCursor !== null,
    moveRequests: sessions.filter(({proposedBy}) => proposedBy === 'family'),
    activities,
  };
}
