// A comma before three digits groups thousands. Otherwise it is the decimal separator of some keypads.
const DOLLARS_PATTERN = /^(\d{1,3}(?:,\d{3})+|\d+)(?:[.,](\d{0,2}))?$/;

/** Returns cents: undefined for blank text, and NaN for text that is not an amount. */
export function parseDollars(text: string): number | undefined {
  const amount = text.replace('$', '').trim();
  if (amount === '') return undefined;
  const [, dollars, cents = ''] = amount.match(DOLLARS_PATTERN) ?? [];
  return dollars === undefined ? NaN : Number(dollars.replace(/,/g, '')) * 100 + Number(cents.padEnd(2, '0'));
}
