import {addLocalDays} from '@repside/contract/time';
import {and, between, eq, type SQL, sql} from 'drizzle-orm';
import {cacheStatement} from '#server/db/queries';
import {facilityTotals} from '#server/db/schema/facilities';
import {type DailyTotals, type MetricPeriod, sumTotals, type Totals} from '#server/rules/facilityMetrics';
import {type ServerContext} from '#server/ServerContext';

/** `key` is a space's or a trainer's id. `isCurrent` is false for the period before. */
export type KeyTotals = Totals & {key: string; isCurrent: boolean};

type IdDimension = 'space' | 'trainer';

const {placeholder} = sql;

const totalColumns = {
  bookingCount: sql<number>`sum(booking_count)::integer`,
  cancelledCount: sql<number>`sum(cancelled_count)::integer`,
  bookedMinutes: sql<number>`sum(booked_minutes)::integer`,
  revenueCents: sql<number>`sum(revenue_cents)::float8`,
};

const rangeCondition: SQL | undefined = and(
  eq(facilityTotals.facilityId, placeholder('facilityId')),
  eq(facilityTotals.dimension, placeholder('dimension')),
  between(facilityTotals.date, placeholder('fromDate'), placeholder('toDate')),
);
const keyRangeCondition = and(rangeCondition, sql`key = any(${placeholder('keys')})`);

const getDailyStatement = cacheStatement((db) => db.select({date: facilityTotals.date, ...totalColumns}).from(facilityTotals)
  .where(keyRangeCondition)
  .groupBy(facilityTotals.date)
  .prepare('list_facility_daily_totals'));

const getKeyStatement = cacheStatement((db) => db
  .select({key: facilityTotals.key, isCurrent: sql<boolean>`date >= ${placeholder('startDate')}`.as('is_current'), ...totalColumns})
  .from(facilityTotals)
  .where(rangeCondition)
  .groupBy(({key, isCurrent}) => [key, isCurrent])
  .prepare('list_facility_key_totals'));

const getSumStatement = cacheStatement((db) => db.select(totalColumns).from(facilityTotals)
  .where(keyRangeCondition)
  .groupBy(facilityTotals.facilityId)
  .prepare('sum_facility_totals'));

const getHourlyStatement = cacheStatement((db) => db
  .select({hourOfWeek: sql<number>`date_part('dow', date)::integer * 24 + key::integer`.as('hour_of_week'), bookedMinutes: totalColumns.bookedMinutes})
  .from(facilityTotals)
  .where(rangeCondition)
  .groupBy(({hourOfWeek}) => hourOfWeek)
  .prepare('list_facility_hourly_totals'));

/** The totals of the spaces or trainers in `keys`, for each date of `period` and of the period before. */
export const listDailyTotals = (
  {db}: ServerContext, facilityId: string, period: MetricPeriod, dimension: IdDimension, keys: string[],
): Promise<DailyTotals[]> => getDailyStatement(db).execute({facilityId, dimension, keys, fromDate: period.previousStartDate, toDate: period.endDate});

export const listKeyTotals = ({db}: ServerContext, facilityId: string, period: MetricPeriod, dimension: IdDimension): Promise<KeyTotals[]> =>
  getKeyStatement(db).execute({facilityId, dimension, startDate: period.startDate, fromDate: period.previousStartDate, toDate: period.endDate});

/** The totals of `spaceIds` over the dates after `period`. */
export const sumFutureTotals = async ({db}: ServerContext, facilityId: string, period: MetricPeriod, spaceIds: string[]): Promise<Totals> =>
  sumTotals(await getSumStatement(db).execute({facilityId, dimension: 'space', keys: spaceIds, fromDate: addLocalDays(period.endDate, 1), toDate: 'infinity'}));

/** Booked minutes during `period`, keyed by `weekday * 24 + hour`. */
export async function loadHourlyMinutes({db}: ServerContext, facilityId: string, period: MetricPeriod): Promise<Record<number, number>> {
  const rows = await getHourlyStatement(db).execute({facilityId, dimension: 'hour', fromDate: period.startDate, toDate: period.endDate});
  return Object.fromEntries(rows.map(({hourOfWeek, bookedMinutes}) => [hourOfWeek, bookedMinutes]));
}
