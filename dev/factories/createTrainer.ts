import {addYears} from 'date-fns/addYears';
import {eq} from 'drizzle-orm';
import {range} from 'es-toolkit';
import {type LocalStack} from '#dev/startLocalStack';
import {getOnlyRow} from '#server/db/queries';
import {availabilityWindows, type TrainingLocationRow, trainingLocations} from '#server/db/schema/availability';
import {type TrainerProfileRow, trainerProfiles} from '#server/db/schema/trainers';
import {type Schedule} from '#server/rules/slots';
import {type AccountOptions, createAccount, type SampleUser} from './createAccount';

export type SampleTrainer = SampleUser & TrainerProfileRow & {location: TrainingLocationRow; windows: Schedule['windows']};

export interface TrainerOptions extends AccountOptions {
  profile?: Partial<TrainerProfileRow>;
  windows?: Schedule['windows'];
  location?: {name: string; address: string};
}

const DAILY_WINDOWS = range(7).map((weekday) => ({weekday, startMinute: 8 * 60, endMinute: 20 * 60}));

/** Creates a listed trainer. Defaults to basketball in Austin at $60 an hour, from 08:00 to 20:00 every day. */
export async function createTrainer(stack: LocalStack, options: TrainerOptions = {}): Promise<SampleTrainer> {
  const {db, clock} = stack.context;
  const {windows = DAILY_WINDOWS, location = {name: 'Riverside Park', address: '100 Sample St, Austin, TX'}} = options;
  const user = await createAccount(stack, {name: 'Taylor Brookhaven', ...options, role: 'trainer'});
  const profiles = await db.update(trainerProfiles).set({
    headline: 'Fundamentals that hold up in games',
    bio: 'Former college player. Every session ends with two drills to take home.',
    sports: ['basketball'],
    specialties: ['Shooting', 'Footwork'],
    gender: 'female',
    hourlyRateCents: 6000,
    verification: 'approved',
    verifiedUntil: addYears(clock.now(), 1),
    ...options.profile,
  }).where(eq(trainerProfiles.userId, user.id)).returning();
  if (windows.length > 0) await db.insert(availabilityWindows).values(windows.map((window) => ({...window, trainerId: user.id})));
  const locations = await db.insert(trainingLocations).values({...location, trainerId: user.id}).returning();
  return {...user, ...getOnlyRow(profiles), location: getOnlyRow(locations), windows};
}
