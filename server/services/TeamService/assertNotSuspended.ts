import {eq} from 'drizzle-orm';
import {users} from '#server/db/schema/accounts';
import {RequestError} from '#server/RequestError';
import {type ServerContext} from '#server/ServerContext';
import {isTrainerSuspended} from '#server/services/TrainerService/isTrainerSuspended';

/** Call it before adding `userId` to a team's staff, and before locking the team. It locks the `users` row, as a suspension does. */
export async function assertNotSuspended(transaction: ServerContext, userId: string): Promise<void> {
  await transaction.db.select({id: users.id}).from(users).where(eq(users.id, userId)).for('no key update');
  if (await isTrainerSuspended(transaction, userId)) {
    throw new RequestError('forbidden', 'You can’t coach a team while your account is suspended');
  }
}
