import {z} from 'zod';

export const ERROR_STATUS_CODES = {
  invalid_input: 400,
  unauthenticated: 401,
  card_refused: 402,
  forbidden: 403,
  account_inactive: 403,
  not_found: 404,
  conflict: 409,
  slot_taken: 409,
  expired: 410,
  too_large: 413,
  rate_limited: 429,
  internal: 500,
  unavailable: 503,
} as const;

export type ErrorCode = keyof typeof ERROR_STATUS_CODES;

export const UNAVAILABLE_MESSAGE = 'Try again shortly';

/** `message` and the values of `fieldErrors` are shown to users. Keys of `fieldErrors` are form paths such as `windows[0].end`. */
export const errorBodySchema = z.object({
  code: z.enum(Object.keys(ERROR_STATUS_CODES) as ErrorCode[]),
  message: z.string(),
  fieldErrors: z.record(z.string(), z.string()).optional(),
}).meta({id: 'ErrorBody'});

export type ErrorBody = z.infer<typeof errorBodySchema>;
