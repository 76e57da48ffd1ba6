import {addLocalDays} from '@repside/contract/time';
import {type SQL, sql} from 'drizzle-orm';
import {buildOpaqueParameter, cacheStatement, getOnlyRow} from '#server/db/queries';
import {type DailyTotals, type MetricPeriod, sumTotals, type Totals} from '#server/rules/facilityMetrics';
import {type ServerContext} from '#server/ServerContext';

// Only triggers on `bookings` and `ledger_entries` write `facility_totals`. Its `key` is a space's id, a trainer's id or an hour of the day, and can repeat.

/** `key` is a space's or a trainer's id. `isCurrent` is false for the period before. */
export type KeyTotals = Totals & {key: string; isCurrent: boolean};

type IdDimension = 'space' | 'trainer';

interface SpaceTotals {
  dailyTotals: DailyTotals[];
  keyTotals: KeyTotals[];
  /** Booked minutes during the current period, keyed by `weekday * 24 + hour`. */
  hourlyMinutes: Record<number, number>;
}

const START_DATE = buildOpaqueParameter('startDate', 'date');
const SUMS = sql`sum(booking_count) as "bookingCount", sum(cancelled_count) as "cancelledCount", sum(booked_minutes) as "bookedMinutes",
  sum(revenue_cents) as "revenueCents"`;

const buildRangeCondition = (dimension: SQL, fromDate: SQL): SQL => sql`facility_id = ${buildOpaqueParameter('facilityId', 'uuid')}
  and dimension = ${dimension} and date between ${fromDate} and ${buildOpaqueParameter('toDate', 'date')}`;

const IS_IN_RANGE = buildRangeCondition(buildOpaqueParameter('dimension', 'text'), buildOpaqueParameter('fromDate', 'date'));
const HAS_LISTED_KEY = sql`key = any(${buildOpaqueParameter('keys', 'text[]')})`;

// Each result is one JSON value, so that one statement can return several of them.
const buildJsonRows = <Row>(query: SQL): SQL<Row[]> => sql`(select coalesce(json_agg(item), '[]') from (${query}) item)`;
const SINGLE_ROW = sql`(select) single_row`;

const dailyTotals = buildJsonRows<DailyTotals>(sql`select date, ${SUMS} from facility_totals where ${IS_IN_RANGE} and ${HAS_LISTED_KEY} group by date`);

const keyTotals = buildJsonRows<KeyTotals>(sql`
  select key, date >= ${START_DATE} as "isCurrent", ${SUMS} from facility_totals where ${IS_IN_RANGE} group by key, "isCurrent"`);

const hourlyMinutes = sql<SpaceTotals['hourlyMinutes']>`(select coalesce(json_object_agg(hour_of_week, minutes), '{}') from (
  select date_part('dow', date)::integer * 24 + key::integer as hour_of_week, sum(booked_minutes) as minutes from facility_totals
  where ${buildRangeCondition(sql`'hour'`, START_DATE)} group by hour_of_week) item)`;

const getDailyStatement = cacheStatement((db) => db.select({dailyTotals}).from(SINGLE_ROW).prepare('list_facility_daily_totals'));
const getKeyStatement = cacheStatement((db) => db.select({keyTotals}).from(SINGLE_ROW).prepare('list_facility_key_totals'));
const getSpaceStatement = cacheStatement((db) => db.select({dailyTotals, keyTotals, hourlyMinutes}).from(SINGLE_ROW).prepare('load_facility_space_totals'));

const buildPeriodParameters = (period: MetricPeriod): Record<string, string> =>
  ({fromDate: period.previousStartDate, startDate: period.startDate, toDate: period.endDate});

/** The totals of the spaces or trainers in `keys`, for each date of `period` and of the period before. */
export async function listDailyTotals(
  {db}: ServerContext, facilityId: string, period: MetricPeriod, dimension: IdDimension, keys: string[],
): Promise<DailyTotals[]> {
  return getOnlyRow(await getDailyStatement(db).execute({facilityId, dimension, keys, ...buildPeriodParameters(period)})).dailyTotals;
}

export const listKeyTotals = async ({db}: ServerContext, facilityId: string, period: MetricPeriod, dimension: IdDimension): Promise<KeyTotals[]> =>
  getOnlyRow(await getKeyStatement(db).execute({facilityId, dimension, ...buildPeriodParameters(period)})).keyTotals;

/** The totals of `period` and of the period before by date, by space and by hour. `spaceIds` are all of the facility's spaces. */
export const loadSpaceTotals = async ({db}: ServerContext, facilityId: string, period: MetricPeriod, spaceIds: string[]): Promise<SpaceTotals> =>
  getOnlyRow(await getSpaceStatement(db).execute({facilityId, dimension: 'space', keys: spaceIds, ...buildPeriodParameters(period)}));

/** The totals of `spaceIds` over the dates after `period`. */
export async function sumFutureTotals({db}: ServerContext, facilityId: string, period: MetricPeriod, spaceIds: string[]): Promise<Totals> {
  const parameters = {facilityId, dimension: 'space', keys: spaceIds, fromDate: addLocalDays(period.endDate, 1), toDate: 'infinity'};
  return sumTotals(getOnlyRow(await getDailyStatement(db).execute(parameters)).dailyTotals);
}
