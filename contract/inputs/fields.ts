import {z} from 'zod';
import {SPORTS} from '../sports';

// PostgreSQL cannot store NUL or an unpaired surrogate, such as half of a truncated emoji.
const UNSTORABLE_CHARACTERS = /[\0\uD800-\uDFFF]/gu;

/** Multi-line text, trimmed; may be empty. */
export const createTextSchema = (maxLength: number): z.ZodString =>
  z.string().overwrite((text) => text.replace(UNSTORABLE_CHARACTERS, '')).trim().max(maxLength, `Use at most ${maxLength} characters`);

/** Single-line text with whitespace collapsed. Required when `emptyMessage` is given. */
export function createLineSchema(maxLength: number, emptyMessage?: string): z.ZodString {
  const schema = createTextSchema(maxLength).overwrite((text) => text.replace(/\s+/g, ' '));
  return emptyMessage ? schema.min(1, emptyMessage) : schema;
}

export const emailSchema = z.string().trim().toLowerCase().max(254, 'That e-mail address is too long')
  .regex(z.regexes.email, 'Enter an e-mail address like name@example.com');

export const nameSchema = createLineSchema(80, 'Enter a name');

export const usernameSchema = z.string().trim().toLowerCase().overwrite((text) => text.replace(/^@/, ''))
  .regex(/^[a-z0-9_]{3,20}$/, 'Use 3 to 20 letters, numbers or underscores');

/** Accepts ZIP+4 and keeps the first five digits. */
export const zipSchema = z.string().trim().regex(/^\d{5}([- ]?\d{4})?$/, 'Enter a 5-digit ZIP code').overwrite((text) => text.slice(0, 5));

export const localDateSchema = z.iso.date('Choose a date').refine((date) => date >= '1900' && date < '2200', 'Check the year');

export const sportSchema = z.enum(SPORTS, 'Choose a sport');
