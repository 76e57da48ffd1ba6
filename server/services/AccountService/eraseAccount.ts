import {eq} from 'drizzle-orm';
import {z} from 'zod';
import {identities, users} from '#server/db/schema/accounts';
import {runTransaction, type ServerContext} from '#server/ServerContext';
import {defineJobType} from '#server/services/JobService/jobQueue';
import {getUser} from '#server/services/UserService/getAccount';
import {accountDataHandlers} from './accountDataHandlers';
import {retainSuspension} from './suspensionFingerprints';

export const eraseAccountJob = defineJobType('erase_account', z.object({userId: z.string()}));

const ERASED_COLUMNS = {
  formerName: null,
  username: null,
  birthDate: '1900-01-01',
  zip: '',
  city: '',
  state: '',
  lat: 0,
  lng: 0,
  timeZone: 'UTC',
  awaitsLaunch: false,
  mutedPushCategories: [],
  mutedEmailCategories: [],
};

/** Removes a deleted user's personal data and files. The blank `users` row remains, because bookings and the ledger refer to it. */
export async function eraseAccount(context: ServerContext, {userId}: {userId: string}): Promise<void> {
  const user = await getUser(context, userId);
  if (!user.deletedAt || user.erasedAt) return;
  await retainSuspension(context, user);
  for (const handler of accountDataHandlers) await handler.eraseData(context, userId);
  await runTransaction(context, async ({db, clock}) => {
    if (user.authId) await db.delete(identities).where(eq(identities.id, user.authId));
    await db.update(users).set({...ERASED_COLUMNS, erasedAt: clock.now()}).where(eq(users.id, userId));
  });
}
