import {and, eq, isNotNull} from 'drizzle-orm';
import {users} from '#server/db/schema/accounts';
import {trainerProfiles} from '#server/db/schema/trainers';
import {RequestError} from '#server/RequestError';
import {type ServerContext} from '#server/ServerContext';

/** Call it before adding `userId` to a team's staff, and before locking the team. It locks the `users` row, as a suspension does. */
export async function assertNotSuspended({db}: ServerContext, userId: string): Promise<void> {
  await db.select({id: users.id}).from(users).where(eq(users.id, userId)).for('no key update');
  if (await db.$count(trainerProfiles, and(eq(trainerProfiles.userId, userId), isNotNull(trainerProfiles.suspendedAt))) > 0) {
    throw new RequestError('forbidden', 'You can’t coach a team while your account is suspended');
  }
}
