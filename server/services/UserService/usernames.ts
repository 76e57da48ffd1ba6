import {eq} from 'drizzle-orm';
import {findDatabaseError} from '#server/db/queries';
import {users} from '#server/db/schema/accounts';
import {createFieldError, type RequestError} from '#server/RequestError';
import {type ServerContext} from '#server/ServerContext';

export const createUsernameTakenError = (): RequestError => createFieldError('username', 'That username is taken');

export async function assertUsernameAvailable({db}: ServerContext, username: string): Promise<void> {
  if (await db.$count(users, eq(users.username, username)) > 0) throw createUsernameTakenError();
}

/** Rethrows `error`, as a field error if it is a violation of the unique constraint on `username`. */
export function rethrowUsernameConflict(error: unknown): never {
  throw findDatabaseError(error)?.constraint === 'users_username_key' ? createUsernameTakenError() : error;
}
