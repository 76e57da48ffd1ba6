import {formatMoney} from '@repside/contract/money';
import {formatCount} from '@repside/contract/text';
import {type FacilityFigures, type SessionTotals} from '@/generated/types.gen';
import {describeAmountChange, describeRatioChange, formatCompactMoney, formatHours, formatPercent, type MetricChange} from './formatMetrics';

/** A figure as a tile shows it, with the text of the sheet that explains it. */
export interface Metric {
  label: string;
  value: string;
  previousValue: string;
  change: MetricChange | undefined;
  /** The calculation with this period's numbers. */
  calculation: string;
  definition: string;
}

interface Comparison<Figures> {
  current: Figures;
  previous: Figures;
}

export const hasSessions = ({current, previous}: Comparison<SessionTotals>): boolean =>
  [current, previous].some(({bookingCount, cancelledCount}) => bookingCount + cancelledCount > 0);

export const describeBookings = ({current, previous}: Comparison<SessionTotals>): Metric => ({
  label: 'Bookings',
  value: current.bookingCount.toLocaleString('en-US'),
  previousValue: previous.bookingCount.toLocaleString('en-US'),
  change: describeAmountChange(current.bookingCount, previous.bookingCount),
  calculation: `${formatCount(current.bookingCount, 'confirmed or completed session')}, ${formatHours(current.bookedMinutes)} in all.`,
  definition: 'Counts sessions held here on the day they start, including the rest of today. Pending and cancelled sessions don’t count.',
});

export const describeHours = ({current, previous}: Comparison<SessionTotals>): Metric => ({
  label: 'Hours',
  value: formatHours(current.bookedMinutes),
  previousValue: formatHours(previous.bookedMinutes),
  change: describeAmountChange(current.bookedMinutes, previous.bookedMinutes),
  calculation: `${formatHours(current.bookedMinutes)} over ${formatCount(current.bookingCount, 'session')}.`,
  definition: 'Adds up the length of confirmed and completed sessions held here. Sessions elsewhere don’t count.',
});

export const describeRevenue = ({current, previous}: Comparison<SessionTotals>): Metric => ({
  label: 'Session revenue',
  value: formatCompactMoney(current.revenueCents),
  previousValue: formatCompactMoney(previous.revenueCents),
  change: describeAmountChange(current.revenueCents, previous.revenueCents),
  calculation: `Card charges minus refunds = ${formatMoney(current.revenueCents)}.`,
  definition: 'What families paid for sessions held here, counted on the day of the session. It goes to the trainers, less Repside’s fee; the facility has no share.',
});

export const describeUtilisation = ({current, previous}: Comparison<FacilityFigures>): Metric => ({
  label: 'Utilisation',
  value: formatPercent(current.utilisation),
  previousValue: formatPercent(previous.utilisation),
  change: describeRatioChange(current.utilisation, previous.utilisation, 'higher'),
  calculation: `${formatHours(current.bookedMinutes)} booked out of ${formatHours(current.openMinutes)} open.`,
  definition: 'Booked hours divided by open hours, added up over every space. Closures and blocked time don’t count as open.',
});

export const describeCancellations = ({current, previous}: Comparison<FacilityFigures>): Metric => ({
  label: 'Cancellation rate',
  value: formatPercent(current.cancellationRate),
  previousValue: formatPercent(previous.cancellationRate),
  change: describeRatioChange(current.cancellationRate, previous.cancellationRate, 'lower'),
  calculation: `${current.cancelledCount} cancelled out of ${formatCount(current.bookingCount + current.cancelledCount, 'paid session')}.`,
  definition: 'The share of confirmed sessions that either side later cancelled. Requests that were declined, withdrawn or expired don’t count.',
});
