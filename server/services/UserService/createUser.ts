import {type OnboardingInput} from '@repside/contract/inputs/auth';
import {ADULT_AGE} from '@repside/contract/people';
import {type Role} from '@repside/contract/roles';
import {type UserRow, users} from '#server/db/schema/accounts';
import {trainerProfiles} from '#server/db/schema/trainers';
import {createFieldError, RequestError} from '#server/RequestError';
import {getAge} from '#server/rules/accountStatus';
import {runTransaction, type ServerContext} from '#server/ServerContext';
import {type Session} from '#server/services/AuthService/sessions';
import {requireZip} from '#server/services/PlaceService/requireZip';

export interface NewUser {
  authId: string | null;
  role: Role;
  name: string;
  username: string | null;
  birthDate: string;
  zip: string;
}

const MIN_AGE = 3;
const MAX_AGE = 110;

export async function createUser(context: ServerContext, input: NewUser): Promise<UserRow> {
  const now = context.clock.now();
  const values = {...input, ...requireZip(context, input.zip), createdAt: now};
  const age = getAge(values, now);
  if (age < MIN_AGE || age > MAX_AGE) throw createFieldError('birthDate', 'Check the year of birth');
  if (input.role !== 'athlete' && age < ADULT_AGE) throw createFieldError('birthDate', `You need to be ${ADULT_AGE} or older for this role`);

  return runTransaction(context, async ({db}) => {
    const [user] = await db.insert(users).values(values).onConflictDoNothing().returning();
    if (!user) throw createFieldError('username', 'That username is taken');
    if (user.role === 'trainer') await db.insert(trainerProfiles).values({userId: user.id});
    return user;
  });
}

export async function completeOnboarding(context: ServerContext, session: Session, input: OnboardingInput): Promise<void> {
  if (session.viewer) throw new RequestError('conflict', 'Your account is already set up');
  await createUser(context, {...input, authId: session.identityId});
}
