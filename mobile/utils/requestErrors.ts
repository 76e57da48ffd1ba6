import {type ErrorBody, errorBodySchema, UNAVAILABLE_MESSAGE} from '@repside/contract/errors';
import {isAxiosError} from 'axios';

/** A failure detected on the device. `message` is shown to the user. */
export class DeviceError extends Error {}

/** Any failure that is not a `DeviceError` or the server's own reply counts as `unavailable`. */
export function parseRequestError(error: unknown): ErrorBody {
  if (error instanceof DeviceError) return {code: 'invalid_input', message: error.message};
  const body = isAxiosError(error) ? error.response?.data : undefined;
  return errorBodySchema.safeParse(body).data ?? {code: 'unavailable', message: UNAVAILABLE_MESSAGE};
}

/** True when the server withdrew access, so that cached data must no longer be shown. */
export const isAccessDenied = (error: unknown): boolean => ['forbidden', 'not_found', 'account_inactive', 'expired'].includes(parseRequestError(error).code);
