import {and, eq, isNull} from 'drizzle-orm';
import {type UserRow, users} from '#server/db/schema/accounts';
import {type ServerContext} from '#server/ServerContext';

/** Serialises changes to a user's profile, consent and guardians. Lock an adult first, then their children by id. Undefined for a deleted user. */
export async function lockUser({db}: ServerContext, userId: string): Promise<UserRow | undefined> {
  const [user] = await db.select().from(users).where(and(eq(users.id, userId), isNull(users.deletedAt))).for('no key update');
  return user;
}
