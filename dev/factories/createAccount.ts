import {randomBytes} from 'node:crypto';
import {type Role} from '@repside/contract/roles';
import {getLocalDate} from '@repside/contract/time';
import {sub} from 'date-fns/sub';
import {buildSampleEmail} from '#dev/samples/sampleAccounts';
import {saveCard, TEST_CARDS} from '#dev/standIns/processor/testCards';
import {type LocalStack} from '#dev/startLocalStack';
import {consents, guardianships, type UserRow} from '#server/db/schema/accounts';
import {createSession, upsertIdentity} from '#server/services/AuthService/sessions';
import {beginCardSetup} from '#server/services/CardService/savedCards';
import {createUser} from '#server/services/UserService/createUser';

/** `email` and `token` are empty for a child without a sign-in. */
export type SampleUser = UserRow & {email: string; token: string};

export interface AccountOptions {
  role?: Role;
  name?: string;
  username?: string;
  age?: number;
  birthDate?: string;
  zip?: string;
}

const calculateBirthDate = ({clock}: LocalStack, age: number): string => getLocalDate(sub(clock.now(), {years: age, months: 5}), 'UTC');

/** Creates a signed-in user. Defaults to a 30-year-old athlete in Austin. */
export async function createAccount(stack: LocalStack, options: AccountOptions = {}): Promise<SampleUser> {
  const {role = 'athlete', name = 'Casey Lindqvist', username = `user_${randomBytes(5).toString('hex')}`, age = 30, zip = '78701'} = options;
  const email = buildSampleEmail(username);
  const authId = await upsertIdentity(stack.context, email);
  const user = await createUser(stack.context, {authId, role, name, username, zip, birthDate: options.birthDate ?? calculateBirthDate(stack, age)});
  return {...user, email, token: await createSession(stack.context, authId)};
}

/** Makes `guardian` a guardian of `child`, with verified consent. */
export async function linkGuardian({context: {db}, clock}: LocalStack, guardian: SampleUser, child: SampleUser): Promise<void> {
  await db.insert(guardianships).values({guardianId: guardian.id, childId: child.id, isCardChecked: true, createdAt: clock.now()});
  await db.insert(consents).values({childUserId: child.id, parentEmail: guardian.email, status: 'verified', verifiedAt: clock.now()}).onConflictDoNothing();
}

/** Creates a child of `guardian` who has no sign-in. */
export async function createManagedChild(stack: LocalStack, guardian: SampleUser, name: string, age: number): Promise<SampleUser> {
  const birthDate = calculateBirthDate(stack, age);
  const child = {...await createUser(stack.context, {authId: null, username: null, role: 'athlete', name, zip: guardian.zip, birthDate}), email: '', token: ''};
  await linkGuardian(stack, guardian, child);
  return child;
}

/** Saves a card for `user` at the processor and returns its id. */
export async function addCard(stack: LocalStack, user: {id: string}, cardNumber: string = TEST_CARDS.accepted): Promise<string> {
  return saveCard(stack.processor.state, await beginCardSetup(stack.context, user.id), cardNumber);
}
