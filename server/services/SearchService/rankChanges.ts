import {lt, sql} from 'drizzle-orm';
import {trainerRankChanges} from '#server/db/schema/trainers';
import {type ServerContext} from '#server/ServerContext';

/** Uses the database clock, because a trigger writes `createdAt`. */
export async function deleteExpiredRankChanges({db}: ServerContext): Promise<void> {
  await db.delete(trainerRankChanges).where(lt(trainerRankChanges.createdAt, sql`now() - interval '1 day'`));
}
