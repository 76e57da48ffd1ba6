import {eq} from 'drizzle-orm';
import {identities, type UserRow, users} from '#server/db/schema/accounts';
import {type ServerContext} from '#server/ServerContext';

/** Includes deleted users, whose address stays reserved until it is erased. */
export async function findUserByEmail({db}: ServerContext, email: string): Promise<UserRow | undefined> {
  const [row] = await db.select({user: users}).from(identities).innerJoin(users, eq(users.authId, identities.id)).where(eq(identities.email, email));
  return row?.user;
}
