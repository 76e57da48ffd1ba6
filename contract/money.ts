export const PLATFORM_FEE_PERCENT = 10;
export const SESSION_MINUTES = [60, 90] as const;

/** The only place where money is rounded: to the nearest cent, halves up. */
export const scaleCents = (cents: number, numerator: number, denominator: number): number => Math.round((cents * numerator) / denominator);

export const calculatePriceCents = (hourlyRateCents: number, minutes: number): number => scaleCents(hourlyRateCents, minutes, 60);

export const calculateFeeCents = (chargedCents: number): number => scaleCents(chargedCents, PLATFORM_FEE_PERCENT, 100);

const exactFormat = new Intl.NumberFormat('en-US', {style: 'currency', currency: 'USD'});

/** `$90.00` */
export const formatMoney = (cents: number): string => exactFormat.format(cents / 100);

/** `$90`, or `$67.50` when `cents` is not a whole dollar amount. */
export const formatPrice = (cents: number): string => formatMoney(cents).replace(/\.00$/, '');
