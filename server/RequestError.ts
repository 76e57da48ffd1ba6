import {type ErrorCode} from '@repside/contract/errors';

/** An expected refusal. `message` and `fieldErrors` are shown to the user. */
export class RequestError extends Error {
  constructor(readonly code: ErrorCode, message: string, readonly fieldErrors?: Record<string, string>) {
    super(message);
  }
}

export const createFieldError = (field: string, message: string): RequestError => new RequestError('invalid_input', message, {[field]: message});

/** Throws `not_found` when `record` is missing. Also use it for records the viewer may not see, so that their existence does not leak. */
export function requireRecord<T>(record: T | null | undefined, noun: string): T {
  if (record === null || record === undefined) throw new RequestError('not_found', `We couldn’t find that ${noun}`);
  return record;
}
