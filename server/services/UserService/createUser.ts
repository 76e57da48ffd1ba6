import {ADULT_AGE} from '@repside/contract/people';
import {type Role} from '@repside/contract/roles';
import {type UserRow, users} from '#server/db/schema/accounts';
import {trainerProfiles} from '#server/db/schema/trainers';
import {createFieldError} from '#server/RequestError';
import {getAge, isMinor, type Person} from '#server/rules/accountStatus';
import {runTransaction, type ServerContext} from '#server/ServerContext';
import {requireZip} from '#server/services/PlaceService/requireZip';
import {createUsernameTakenError} from './usernames';

interface NewUser {
  authId: string | null;
  role: Role;
  name: string;
  username: string | null;
  birthDate: string;
  zip: string;
}

const MIN_AGE = 3;
const MAX_AGE = 110;

export function assertPlausibleAge(person: Person, now: Date, field: string = 'birthDate'): void {
  const age = getAge(person, now);
  if (age < MIN_AGE || age > MAX_AGE) throw createFieldError(field, 'Check the year of birth');
}

export async function createUser(context: ServerContext, input: NewUser): Promise<UserRow> {
  const now = context.clock.now();
  const place = requireZip(context, input.zip);
  const awaitsLaunch = input.role !== 'admin' && !context.settings.LAUNCH_STATES.includes(place.state);
  const values = {...input, ...place, awaitsLaunch, createdAt: now};
  assertPlausibleAge(values, now);
  if (input.role !== 'athlete' && isMinor(values, now)) throw createFieldError('birthDate', `You need to be ${ADULT_AGE} or older for this role`);

  return runTransaction(context, async ({db}) => {
    const [user] = await db.insert(users).values(values).onConflictDoNothing().returning();
    if (!user) throw createUsernameTakenError();
    if (user.role === 'trainer') await db.insert(trainerProfiles).values({userId: user.id});
    return user;
  });
}
