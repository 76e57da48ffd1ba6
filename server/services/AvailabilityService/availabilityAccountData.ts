import {eq} from 'drizzle-orm';
import {availabilityExceptions, availabilityWindows, trainingLocations} from '#server/db/schema/availability';
import {type AccountDataHandler} from '#server/services/AccountService/AccountDataHandler';
import {listTrainingLocations} from './trainingLocations';

export const availabilityAccountData: AccountDataHandler = {
  exportData: async (context, userId) => ({
    weeklyHours: await context.db.select().from(availabilityWindows).where(eq(availabilityWindows.trainerId, userId)),
    dateExceptions: await context.db.select().from(availabilityExceptions).where(eq(availabilityExceptions.trainerId, userId)),
    trainingPlaces: await listTrainingLocations(context, userId),
  }),

  async eraseData({db}, userId) {
    for (const table of [availabilityWindows, availabilityExceptions, trainingLocations]) await db.delete(table).where(eq(table.trainerId, userId));
  },
};
