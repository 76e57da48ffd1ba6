import {ROSTER_STATUSES, type RosterStatus} from '@repside/contract/facilities';
import {type RosterFilter} from '@repside/contract/inputs/facilities';
import {abbreviateName} from '@repside/contract/people';
import {MINUTES_PER_DAY, resolveInstant} from '@repside/contract/time';
import {asc, desc, sql} from 'drizzle-orm';
import {mapValues} from 'es-toolkit';
import {cacheStatement} from '#server/db/queries';
import {users} from '#server/db/schema/accounts';
import {bookings} from '#server/db/schema/bookings';
import {type FacilityRow} from '#server/db/schema/facilities';
import {type ServerContext} from '#server/ServerContext';
import {buildVisibleUserCondition} from '#server/services/UserService/userVisibility';

/** All that an owner may see of a session. */
export interface RosterBooking {
  id: string;
  startAt: Date;
  endAt: Date;
  status: RosterStatus;
  spaceId: string;
  spaceName: string;
  trainerId: string;
  trainerName: string;
  /** First name and initial. */
  athleteName: string;
}

export interface RosterQuery {
  facilityId: string;
  /** Bounds on the session's start; `to` is exclusive. */
  from: Date;
  to?: Date;
  statuses?: readonly RosterStatus[];
  trainerId?: string;
  spaceIds?: string[];
  order?: keyof typeof SORT_ORDERS;
  /** The start and id of the last booking of the previous page. */
  cursor?: [Date, string];
  limit?: number;
}

const {placeholder} = sql;

const SORT_ORDERS = {
  ascending: {sort: asc, cursorOperator: sql`>`},
  descending: {sort: desc, cursorOperator: sql`<`},
};

const rosterStatus = sql<RosterStatus>`(case
  when bookings.status in ('pending', 'capturing') then 'pending'
  when bookings.status in ('confirmed', 'completed') or (bookings.status = 'cancelled' and bookings.refund_cents > 0) then bookings.status
end)`;

const rosterColumns = {
  id: bookings.id,
  startAt: bookings.startAt,
  endAt: bookings.endAt,
  status: rosterStatus,
  spaceId: sql<string>`bookings.space_id`,
  spaceName: sql<string>`(select space.name from facility_spaces space where space.id = bookings.space_id)`,
  trainerId: bookings.trainerId,
  trainerName: sql<string>`(select trainer.name from users trainer where trainer.id = bookings.trainer_id)`,
  athleteName: sql`coalesce((
    select users.name from ${users} where users.id = bookings.athlete_id and ${buildVisibleUserCondition(placeholder('now'))}
  ), 'Athlete')`.mapWith(abbreviateName),
};

const ROSTER_STATEMENTS = mapValues(SORT_ORDERS, ({sort, cursorOperator}, order) => cacheStatement((db) => db.select(rosterColumns).from(bookings)
  .where(sql`
    bookings.facility_id = ${placeholder('facilityId')} and bookings.start_at >= ${placeholder('from')} and bookings.start_at < ${placeholder('to')}
    and ${rosterStatus} = any(${placeholder('statuses')})
    and (${placeholder('trainerId')}::uuid is null or bookings.trainer_id = ${placeholder('trainerId')})
    and (${placeholder('spaceIds')}::uuid[] is null or bookings.space_id = any(${placeholder('spaceIds')}))
    and (${placeholder('cursorId')}::uuid is null
      or (bookings.start_at, bookings.id) ${cursorOperator} (${placeholder('cursorStartAt')}, ${placeholder('cursorId')}))
  `)
  .orderBy(sort(bookings.startAt), sort(bookings.id))
  .limit(placeholder('limit'))
  .prepare(`list_roster_${order}`)));

/** The sessions held at the facility, by start. The caller must have checked that the viewer owns it. */
export function listRosterBookings({db, clock}: ServerContext, query: RosterQuery): Promise<RosterBooking[]> {
  const {facilityId, from, to = 'infinity', statuses = ROSTER_STATUSES, trainerId = null, spaceIds = null, order = 'ascending', limit = null} = query;
  const [cursorStartAt, cursorId] = query.cursor ?? [null, null];
  return ROSTER_STATEMENTS[order](db).execute({facilityId, from, to, statuses, trainerId, spaceIds, cursorStartAt, cursorId, limit, now: clock.now()});
}

export const buildRosterQuery = ({id, timeZone}: FacilityRow, {startDate, endDate, trainerId, status}: RosterFilter): RosterQuery => ({
  facilityId: id,
  from: resolveInstant(startDate, 0, timeZone),
  to: resolveInstant(endDate, MINUTES_PER_DAY, timeZone),
  statuses: status && [status],
  trainerId,
});
