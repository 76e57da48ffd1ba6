import {eq, or} from 'drizzle-orm';
import {users} from '#server/db/schema/accounts';
import {favourites, trainerProfiles} from '#server/db/schema/trainers';
import {type AccountDataHandler} from '#server/services/AccountService/AccountDataHandler';

export const trainerAccountData: AccountDataHandler = {
  async exportData({db}, userId) {
    const [trainerProfile] = await db.select().from(trainerProfiles).where(eq(trainerProfiles.userId, userId));
    const savedTrainers = await db.select({trainerName: users.name, savedAt: favourites.createdAt}).from(favourites)
      .innerJoin(users, eq(users.id, favourites.trainerId))
      .where(eq(favourites.userId, userId));
    return {trainerProfile, favourites: savedTrainers};
  },

  async eraseData({db}, userId) {
    await db.delete(favourites).where(or(eq(favourites.userId, userId), eq(favourites.trainerId, userId)));
    await db.update(trainerProfiles).set({headline: '', bio: '', credentials: [], gender: null}).where(eq(trainerProfiles.userId, userId));
  },
};
