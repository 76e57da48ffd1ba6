import {DEFAULT_METRIC_DAY_COUNT} from '@repside/contract/facilities';
import {type Sport} from '@repside/contract/sports';
import {getLocalDate} from '@repside/contract/time';
import {eq, sql} from 'drizzle-orm';
import {cacheStatement, getOnlyRow} from '#server/db/queries';
import {facilityLinks} from '#server/db/schema/facilities';
import {requireRecord} from '#server/RequestError';
import {buildMetricPeriod, type FacilityFigures, type Totals, type Trend} from '#server/rules/facilityMetrics';
import {type ServerContext} from '#server/ServerContext';
import {buildMetricBlockRange, loadFacilityTrend} from './facilityMetrics';
import {sumFutureTotals} from './facilityTotals';
import {buildFacilitySummary, type FacilitySummary, type FacilityWithCalendar, findOwnedFacility} from './ownedFacilities';
import {listRosterBookings, type RosterBooking} from './rosterBookings';
import {loadRosterDay, type RosterDay} from './rosterDay';

export interface SetupProgress {
  hasHours: boolean;
  spaceCount: number;
  trainerCount: number;
  /** Invitations that wait for a trainer's answer. */
  invitationCount: number;
  /** Trainers' requests that wait for the owner's answer. */
  requestCount: number;
  hasBookings: boolean;
}

export interface FacilityOverview {
  facility: FacilitySummary;
  setup: SetupProgress;
  nextSession: RosterBooking | null;
  trend: Trend<FacilityFigures>;
  today: RosterDay;
  /** Sessions after today, which no period includes yet. */
  future: Totals;
}

const getProgressStatement = cacheStatement((db) => db.select({
  trainerCount: sql<number>`count(*) filter (where status = 'linked')::integer`,
  invitationCount: sql<number>`count(*) filter (where status = 'invited')::integer`,
  requestCount: sql<number>`count(*) filter (where status = 'requested')::integer`,
  hasBookings: sql<boolean>`(select max(date) from facility_totals where facility_id = ${sql.placeholder('facilityId')} and dimension = 'space') is not null`,
}).from(facilityLinks).where(eq(facilityLinks.facilityId, sql.placeholder('facilityId'))).prepare('get_facility_progress'));

async function loadSetupProgress({db}: ServerContext, facility: FacilityWithCalendar): Promise<SetupProgress> {
  return {
    ...getOnlyRow(await getProgressStatement(db).execute({facilityId: facility.id})),
    hasHours: Boolean(facility.hoursVersions[0]?.windows.length),
    spaceCount: facility.spaces.filter(({removedDate}) => removedDate === null).length,
  };
}

/**
 * The last 30 days, today's roster and the next session, narrowed to the spaces that host `sport` if it is given.
 * Without `facilityId` it describes the owner's oldest facility, and is null if there is none.
 */
export async function getFacilityOverview(context: ServerContext, ownerId: string, facilityId?: string, sport?: Sport): Promise<FacilityOverview | null> {
  const now = context.clock.now();
  const match = await findOwnedFacility(context, ownerId, facilityId, buildMetricBlockRange(now, DEFAULT_METRIC_DAY_COUNT));
  if (!match && !facilityId) return null;

  const facility = requireRecord(match, 'facility');
  const date = getLocalDate(now, facility.timeZone);
  const spaces = facility.spaces.filter(({sports}) => !sport || sports.includes(sport));
  const spaceIds = spaces.map(({id}) => id);
  const period = buildMetricPeriod(date, DEFAULT_METRIC_DAY_COUNT);
  const [setup, [nextSession = null], trend, today, future] = await Promise.all([
    loadSetupProgress(context, facility),
    listRosterBookings(context, {facilityId: facility.id, from: now, statuses: ['confirmed'], spaceIds, limit: 1}),
    loadFacilityTrend(context, facility, period, spaces),
    loadRosterDay(context, facility, date, spaces),
    sumFutureTotals(context, facility.id, period, spaceIds),
  ]);
  return {facility: buildFacilitySummary(facility), setup, nextSession, trend, today, future};
}
