import {and, eq, isNotNull} from 'drizzle-orm';
import {trainerProfiles} from '#server/db/schema/trainers';
import {type ServerContext} from '#server/ServerContext';

/** False for a user who is not a trainer. */
export const isTrainerSuspended = async ({db}: ServerContext, userId: string): Promise<boolean> =>
  await db.$count(trainerProfiles, and(eq(trainerProfiles.userId, userId), isNotNull(trainerProfiles.suspendedAt))) > 0;
