import {METRIC_DAY_COUNTS} from '@repside/contract/facilities';
import {type Sport} from '@repside/contract/sports';
import {addLocalDays, getLocalDate} from '@repside/contract/time';
import {and, eq, sql} from 'drizzle-orm';
import {buildOpaqueParameter, cacheStatement} from '#server/db/queries';
import {users} from '#server/db/schema/accounts';
import {facilityLinks} from '#server/db/schema/facilities';
import {trainerProfiles} from '#server/db/schema/trainers';
import {requireRecord} from '#server/RequestError';
import {buildMetricPeriod, buildTrend, sumTotals, type Totals, type Trend} from '#server/rules/facilityMetrics';
import {type ServerContext} from '#server/ServerContext';
import {buildImageUrl} from '#server/services/PhotoService/images';
import {buildListedTrainerCondition} from '#server/services/TrainerService/listedTrainers';
import {listDailyTotals, listKeyTotals} from './facilityTotals';
import {listPendingLinks, type PendingLink} from './linkViews';
import {buildFacilitySummary, type FacilitySummary, getOwnedFacility} from './ownedFacilities';

export interface RosterTrainer {
  id: string;
  name: string;
  avatarUrl: string | null;
  sports: Sport[];
  ratingAvg: number;
  ratingCount: number;
  /** False while families cannot find or book the trainer. */
  isListed: boolean;
  /** Null once the trainer has unlinked. */
  linkId: string | null;
}

export interface TrainerRanking {
  trainers: (RosterTrainer & {current: Totals; previous: Totals})[];
  pendingLinks: PendingLink[];
}

const FACILITY_ID = buildOpaqueParameter('facilityId', 'uuid');
const SINCE_DATE = buildOpaqueParameter('sinceDate', 'date');

const getTrainersStatement = cacheStatement((context: ServerContext) => context.db.select({
  id: users.id,
  name: users.name,
  avatarImageId: sql<string | null>`case when users.deleted_at is null then users.avatar_image_id end`,
  sports: trainerProfiles.sports,
  ratingAvg: trainerProfiles.ratingAvg,
  ratingCount: trainerProfiles.ratingCount,
  isListed: buildListedTrainerCondition(context),
  linkId: facilityLinks.id,
}).from(users)
  .innerJoin(trainerProfiles, eq(trainerProfiles.userId, users.id))
  .leftJoin(facilityLinks, and(eq(facilityLinks.facilityId, FACILITY_ID), eq(facilityLinks.trainerId, users.id), eq(facilityLinks.status, 'linked')))
  .where(sql`users.id = any(array(
    select trainer_id from facility_links where facility_id = ${FACILITY_ID} and status = 'linked'
    union
    select key::uuid from (
      select distinct key from facility_totals where facility_id = ${FACILITY_ID} and dimension = 'trainer' and date >= ${SINCE_DATE}
    ) active
  ))`)
  .orderBy(users.name)
  .prepare('list_roster_trainers'));

/** The linked trainers, and unlinked ones with a session at the facility on or after `sinceDate`. */
async function listRosterTrainers(context: ServerContext, facilityId: string, sinceDate: string): Promise<RosterTrainer[]> {
  const rows = await getTrainersStatement(context).execute({facilityId, sinceDate});
  return rows.map((row) => ({...row, avatarUrl: buildImageUrl(row.avatarImageId)}));
}

export async function getTrainerRanking(context: ServerContext, ownerId: string, facilityId: string, dayCount: number): Promise<TrainerRanking> {
  const {timeZone} = await getOwnedFacility(context, ownerId, facilityId);
  const period = buildMetricPeriod(getLocalDate(context.clock.now(), timeZone), dayCount);
  const [trainers, totals, pendingLinks] = await Promise.all([
    listRosterTrainers(context, facilityId, period.startDate),
    listKeyTotals(context, facilityId, period, 'trainer'),
    listPendingLinks(context, facilityId),
  ]);
  const getTotals = (trainerId: string, isCurrent: boolean): Totals => sumTotals(totals.filter((row) => row.key === trainerId && row.isCurrent === isCurrent));
  return {pendingLinks, trainers: trainers.map((trainer) => ({...trainer, current: getTotals(trainer.id, true), previous: getTotals(trainer.id, false)}))};
}

export async function getTrainerMetrics(
  context: ServerContext, ownerId: string, facilityId: string, trainerId: string, dayCount: number,
): Promise<{facility: FacilitySummary; trainer: RosterTrainer; trend: Trend<Totals>}> {
  const facility = await getOwnedFacility(context, ownerId, facilityId);
  const today = getLocalDate(context.clock.now(), facility.timeZone);
  const period = buildMetricPeriod(today, dayCount);
  const [trainers, rows] = await Promise.all([
    listRosterTrainers(context, facilityId, addLocalDays(today, -Math.max(...METRIC_DAY_COUNTS))),
    listDailyTotals(context, facilityId, period, 'trainer', [trainerId]),
  ]);
  const trainer = requireRecord(trainers.find(({id}) => id === trainerId), 'trainer');
  return {facility: buildFacilitySummary(facility), trainer, trend: buildTrend(period, rows)};
}
