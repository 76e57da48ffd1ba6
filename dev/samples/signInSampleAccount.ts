import {eq} from 'drizzle-orm';
import {type SampleUser} from '#dev/factories/createAccount';
import {type LocalStack} from '#dev/startLocalStack';
import {getOnlyRow} from '#server/db/queries';
import {users} from '#server/db/schema/accounts';
import {createSession, upsertIdentity} from '#server/services/AuthService/sessions';
import {buildSampleEmail, SAMPLE_ACCOUNTS, type SampleAccountKey} from './sampleAccounts';

export async function signInSampleAccount({context}: LocalStack, key: SampleAccountKey): Promise<SampleUser> {
  const email = buildSampleEmail(SAMPLE_ACCOUNTS[key].username);
  const identityId = await upsertIdentity(context, email);
  const user = getOnlyRow(await context.db.select().from(users).where(eq(users.authId, identityId)));
  return {...user, email, token: await createSession(context, identityId)};
}
