import {SUSPENSION_RETENTION_YEARS} from '@repside/contract/privacy';
import {addYears} from 'date-fns/addYears';
import {eq, inArray} from 'drizzle-orm';
import {identities, type UserRow} from '#server/db/schema/accounts';
import {suspensionFingerprints} from '#server/db/schema/suspensions';
import {listNameKeys} from '#server/rules/nameKeys';
import {type ServerContext} from '#server/ServerContext';
import {signValue} from '#server/services/SecretService/secrets';
import {isTrainerSuspended} from '#server/services/TrainerService/isTrainerSuspended';

/** Keyed hashes of the trainer's e-mail address, and of their name combined with their birth date. */
async function listFingerprints(context: ServerContext, {authId, name, formerName, birthDate}: UserRow): Promise<string[]> {
  const ownIdentities = authId ? await context.db.select().from(identities).where(eq(identities.id, authId)) : [];
  return [
    ...ownIdentities.map(({email}) => signValue(context, 'suspended-email', email)),
    ...listNameKeys(formerName ?? name).map((nameKey) => signValue(context, 'suspended-person', `${nameKey}:${birthDate}`)),
  ];
}

/** Stores the fingerprints of `user` if they are a suspended trainer. Call it before their identity, name and birth date are erased. */
export async function retainSuspension(context: ServerContext, user: UserRow): Promise<void> {
  const {db, clock} = context;
  if (!await isTrainerSuspended(context, user.id)) return;
  const expiresAt = addYears(clock.now(), SUSPENSION_RETENTION_YEARS);
  for (const fingerprint of await listFingerprints(context, user)) {
    await db.insert(suspensionFingerprints).values({fingerprint, expiresAt}).onConflictDoUpdate({target: suspensionFingerprints.fingerprint, set: {expiresAt}});
  }
}

/** True if `trainer` has the e-mail address, or the name and birth date, of a suspended trainer whose account was erased. */
export async function matchesErasedSuspension(context: ServerContext, trainer: UserRow): Promise<boolean> {
  const fingerprints = await listFingerprints(context, trainer);
  return await context.db.$count(suspensionFingerprints, inArray(suspensionFingerprints.fingerprint, fingerprints)) > 0;
}
