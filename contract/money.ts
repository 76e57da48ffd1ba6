import {HOUR_MS} from './time';

export const PLATFORM_FEE_PERCENT = 10;
export const SESSION_MINUTES = [60, 90] as const;
export const FULL_REFUND_HOURS = 24;
export const LATE_REFUND_PERCENT = 50;
/** Counted from a session's scheduled end. Problem reports and waivers close when the earnings are transferred. */
export const PAYOUT_DELAY_HOURS = 48;
export const CARD_CHECK_CENTS = 50;

/** The only place where money is rounded: to the nearest cent, halves up. */
export const scaleCents = (cents: number, numerator: number, denominator: number): number => Math.round((cents * numerator) / denominator);

export const calculatePriceCents = (hourlyRateCents: number, minutes: number): number => scaleCents(hourlyRateCents, minutes, 60);

export const calculateFeeCents = (chargedCents: number): number => scaleCents(chargedCents, PLATFORM_FEE_PERCENT, 100);

/** A family that cancels strictly before this instant gets a full refund. */
export const calculateFullRefundDeadline = (startAt: Date | string): Date => new Date(new Date(startAt).getTime() - FULL_REFUND_HOURS * HOUR_MS);

const exactFormat = new Intl.NumberFormat('en-US', {style: 'currency', currency: 'USD'});

/** `$90.00` */
export const formatMoney = (cents: number): string => exactFormat.format(cents / 100);

/** `$90`, or `$67.50` when `cents` is not a whole dollar amount. */
export const formatPrice = (cents: number): string => formatMoney(cents).replace(/\.00$/, '');

const CARD_BRAND_LABELS: Record<string, string> = {
  amex: 'Amex',
  diners: 'Diners Club',
  discover: 'Discover',
  jcb: 'JCB',
  mastercard: 'Mastercard',
  unionpay: 'UnionPay',
  visa: 'Visa',
};

/** `Visa ending 1234` */
export const formatCard = ({brand, last4}: {brand: string; last4: string}): string => `${CARD_BRAND_LABELS[brand] ?? 'Card'} ending ${last4}`;
