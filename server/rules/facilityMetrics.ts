import {addLocalDays, type LocalDate} from '@repside/contract/time';
import {groupBy, range, sumBy} from 'es-toolkit';
import {createOpenMinuteCounter, type FacilityCalendar, listOpenRanges, type OpenRange, type SpaceLifetime, splitIntoHours} from './facilityCapacity';

export interface Totals {
  /** Confirmed and completed sessions. */
  bookingCount: number;
  /** Sessions cancelled after they were paid for. */
  cancelledCount: number;
  bookedMinutes: number;
  /** Captured minus refunded. */
  revenueCents: number;
}

export type DailyTotals = Totals & {date: LocalDate};

/** The dates that end with today, and as many dates before them. */
export interface MetricPeriod {
  startDate: LocalDate;
  endDate: LocalDate;
  previousStartDate: LocalDate;
  dates: LocalDate[];
  previousDates: LocalDate[];
}

export interface Trend<Figures> {
  current: Figures;
  previous: Figures;
  days: {date: LocalDate; bookingCount: number; revenueCents: number}[];
}

/** Ratios run from 0 to 1, and are null when their denominator is 0. */
export type FacilityFigures = Totals & {openMinutes: number; utilisation: number | null; cancellationRate: number | null};

const HOURS_PER_DAY = 24;

export function buildMetricPeriod(today: LocalDate, dayCount: number): MetricPeriod {
  const previousStartDate = addLocalDays(today, 1 - 2 * dayCount);
  const allDates = range(2 * dayCount).map((dayIndex) => addLocalDays(previousStartDate, dayIndex));
  const startDate = addLocalDays(today, 1 - dayCount);
  return {startDate, endDate: today, previousStartDate, dates: allDates.slice(dayCount), previousDates: allDates.slice(0, dayCount)};
}

/** Capped at 1, because a session that stays inside blocked time is booked but not open. */
export const calculateRatio = (part: number, whole: number): number | null => (whole > 0 ? Math.min(1, part / whole) : null);

export const sumTotals = (rows: Totals[]): Totals => ({
  bookingCount: sumBy(rows, (row) => row.bookingCount),
  cancelledCount: sumBy(rows, (row) => row.cancelledCount),
  bookedMinutes: sumBy(rows, (row) => row.bookedMinutes),
  revenueCents: sumBy(rows, (row) => row.revenueCents),
});

/** `rows` holds at most one row for each date of `period` and of the period before. */
export function buildTrend(period: MetricPeriod, rows: DailyTotals[]): Trend<Totals> {
  const rowsByDate = new Map(rows.map((row) => [row.date, row]));
  return {
    current: sumTotals(rows.filter(({date}) => date >= period.startDate)),
    previous: sumTotals(rows.filter(({date}) => date < period.startDate)),
    days: period.dates.map((date) => rowsByDate.get(date) ?? {date, bookingCount: 0, revenueCents: 0}),
  };
}

/** `rows` are the daily totals of `spaces`. */
export function buildFacilityTrend(calendar: FacilityCalendar, spaces: SpaceLifetime[], period: MetricPeriod, rows: DailyTotals[]): Trend<FacilityFigures> {
  const countOpenMinutes = createOpenMinuteCounter(calendar, spaces);
  const addRatios = (totals: Totals, dates: LocalDate[]): FacilityFigures => {
    const openMinutes = countOpenMinutes(listOpenRanges(calendar, dates));
    return {
      ...totals,
      openMinutes,
      utilisation: calculateRatio(totals.bookedMinutes, openMinutes),
      cancellationRate: calculateRatio(totals.cancelledCount, totals.bookingCount + totals.cancelledCount),
    };
  };
  const {current, previous, days} = buildTrend(period, rows);
  return {current: addRatios(current, period.dates), previous: addRatios(previous, period.previousDates), days};
}

/**
 * Utilisation as 7 rows (Sunday first) of 24 hours; null for an hour that was never open.
 * The keys of `bookedMinutesByHourOfWeek` are `weekday * 24 + hour`.
 */
export function buildHeatMap(calendar: FacilityCalendar, openRanges: OpenRange[], bookedMinutesByHourOfWeek: Record<number, number>): (number | null)[][] {
  const countOpenMinutes = createOpenMinuteCounter(calendar, calendar.spaces);
  const openHours = openRanges.flatMap((openRange) => splitIntoHours(openRange, calendar.timeZone));
  const rangesByHourOfWeek = groupBy(openHours, ({weekday, startMinute}) => weekday * HOURS_PER_DAY + Math.floor(startMinute / 60));
  return range(7).map((weekday) => range(weekday * HOURS_PER_DAY, (weekday + 1) * HOURS_PER_DAY).map((hourOfWeek) =>
    calculateRatio(bookedMinutesByHourOfWeek[hourOfWeek] ?? 0, countOpenMinutes(rangesByHourOfWeek[hourOfWeek] ?? []))));
}
