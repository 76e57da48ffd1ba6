import {eq} from 'drizzle-orm';
import {trainerProfiles} from '#server/db/schema/trainers';
import {type ServerContext} from '#server/ServerContext';

/** Serialises changes to one trainer's availability until `transaction` ends, so that concurrent inserts cannot exceed a limit. */
export async function lockAvailability(transaction: ServerContext, trainerId: string): Promise<void> {
  await transaction.db.select({userId: trainerProfiles.userId}).from(trainerProfiles).where(eq(trainerProfiles.userId, trainerId)).for('no key update');
}
