import {type WeeklyHoursInput} from '@repside/contract/inputs/availability';
import {eq} from 'drizzle-orm';
import {getOnlyRow} from '#server/db/queries';
import {users} from '#server/db/schema/accounts';
import {availabilityWindows} from '#server/db/schema/availability';
import {trainerProfiles} from '#server/db/schema/trainers';
import {mergeWindows} from '#server/rules/slots';
import {runTransaction, type ServerContext} from '#server/ServerContext';
import {scheduleColumns} from './loadSchedules';

export async function getWeeklyHours({db}: ServerContext, trainerId: string): Promise<WeeklyHoursInput & {timeZone: string; verifiedUntil: Date | null}> {
  const {timeZone, gapMinutes, verifiedUntil, windows} = scheduleColumns;
  const hours = getOnlyRow(await db.select({timeZone, gapMinutes, verifiedUntil, windows}).from(trainerProfiles)
    .innerJoin(users, eq(users.id, trainerProfiles.userId))
    .where(eq(trainerProfiles.userId, trainerId)));
  return {...hours, windows: mergeWindows(hours.windows)};
}

/** Replaces all of the trainer's weekly windows. Existing bookings are not touched. */
export function saveWeeklyHours(context: ServerContext, trainerId: string, {windows, gapMinutes}: WeeklyHoursInput): Promise<void> {
  return runTransaction(context, async ({db}) => {
    // The update also locks the profile row, which keeps two concurrent saves from combining their windows.
    await db.update(trainerProfiles).set({gapMinutes}).where(eq(trainerProfiles.userId, trainerId));
    await db.delete(availabilityWindows).where(eq(availabilityWindows.trainerId, trainerId));
    if (windows.length > 0) await db.insert(availabilityWindows).values(mergeWindows(windows).map((window) => ({...window, trainerId})));
  });
}
