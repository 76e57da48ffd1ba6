import {type TextTone} from '@/components/blocks/Typography/Typography';

export interface MetricChange {
  text: string;
  tone: TextTone;
}

const formatNumber = (value: number, maximumFractionDigits: number): string => value.toLocaleString('en-US', {maximumFractionDigits});

/** `$940`, or `$21.4k` from `compactFromDollars` upwards. */
export function formatCompactMoney(cents: number, compactFromDollars: number = 10_000): string {
  const dollars = cents / 100;
  return dollars < compactFromDollars ? `$${formatNumber(dollars, 0)}` : `$${formatNumber(dollars / 1000, 1)}k`;
}

/** `51.5 h` */
export const formatHours = (minutes: number): string => `${formatNumber(minutes / 60, 1)} h`;

/** `48%`, with one decimal below 10%, or a dash when `ratio` is null. */
export const formatPercent = (ratio: number | null): string => (ratio === null ? '–' : `${formatNumber(ratio * 100, ratio < 0.1 ? 1 : 0)}%`);

function buildChange(difference: number, unit: string, isImprovement: boolean): MetricChange {
  if (difference === 0) return {text: `0${unit}`, tone: 'muted'};
  return {text: `${difference > 0 ? '+' : '−'}${formatNumber(Math.abs(difference), 0)}${unit}`, tone: isImprovement ? 'good' : 'link'};
}

/** The relative change of an amount, such as `+12%`. Undefined when `previous` is 0. */
export function describeAmountChange(current: number, previous: number): MetricChange | undefined {
  if (previous === 0) return undefined;
  return buildChange(Math.round(((current - previous) / previous) * 100), '%', current > previous);
}

/** The change of a ratio in percentage points, such as `+4 pts`. Undefined unless both periods have the ratio. */
export function describeRatioChange(current: number | null, previous: number | null, better: 'higher' | 'lower'): MetricChange | undefined {
  if (current === null || previous === null) return undefined;
  const points = Math.round(current * 100) - Math.round(previous * 100);
  return buildChange(points, Math.abs(points) === 1 ? ' pt' : ' pts', better === 'higher' ? points > 0 : points < 0);
}
