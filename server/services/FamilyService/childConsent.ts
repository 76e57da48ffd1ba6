import {getFirstName} from '@repside/contract/people';
import {REVOKED_RETENTION_DAYS} from '@repside/contract/privacy';
import {eq} from 'drizzle-orm';
import {consents} from '#server/db/schema/accounts';
import {guardianLinks} from '#server/db/schema/families';
import {RequestError} from '#server/RequestError';
import {getConsentState, isLocked} from '#server/rules/accountStatus';
import {runTransaction, type ServerContext} from '#server/ServerContext';
import {deactivateUsers} from '#server/services/AccountService/deactivateUsers';
import {type Viewer} from '#server/services/AuthService/sessions';
import {calculateCancellationCost, type CancellationCost} from '#server/services/BookingService/cancellationCost';
import {publishChange} from '#server/services/RealtimeService/publishEvents';
import {type Child, lockOwnChild, requireChild} from './familyMembers';
import {sendFamilyNotice} from './sendFamilyNotice';

/** One guardian cannot overrule another's revocation. */
export const canGiveConsent = (child: Child, guardianId: string, now: Date): boolean =>
  isLocked(child, now) && (child.revokedById ?? guardianId) === guardianId;

async function lockConsentedChild(transaction: ServerContext, guardianId: string, childId: string): Promise<Child> {
  const child = await lockOwnChild(transaction, guardianId, childId);
  if (getConsentState(child, transaction.clock.now()) !== 'given') throw new RequestError('conflict', `No consent is in force for ${getFirstName(child.name)}`);
  return child;
}

export const setPostingConsent = (context: ServerContext, viewer: Viewer, childId: string, allowsPosting: boolean): Promise<void> =>
  runTransaction(context, async (transaction) => {
    const child = await lockConsentedChild(transaction, viewer.id, childId);
    if (child.allowsPosting === allowsPosting) return;
    await transaction.db.update(consents).set({allowsPosting}).where(eq(consents.childUserId, childId));
    const state = allowsPosting ? 'on' : 'off';
    const text = `${viewer.name} turned posting videos ${state} for ${getFirstName(child.name)}.`;
    await sendFamilyNotice(transaction, childId, {type: 'posting_consent_changed', title: `Posting videos is ${state}`, text});
  });

export async function previewRevocation(context: ServerContext, guardianId: string, childId: string): Promise<CancellationCost> {
  await requireChild(context, guardianId, childId);
  return calculateCancellationCost(context, [{userId: childId, cause: 'consent_revoked'}]);
}

export const revokeConsent = (context: ServerContext, viewer: Viewer, childId: string): Promise<void> => runTransaction(context, async (transaction) => {
  const {db, clock} = transaction;
  const childName = getFirstName((await lockConsentedChild(transaction, viewer.id, childId)).name);
  await deactivateUsers(transaction, [childId], 'consent_revoked');
  await db.update(consents).set({status: 'revoked', allowsPosting: false, revokedAt: clock.now(), revokedById: viewer.id})
    .where(eq(consents.childUserId, childId));
  // Completing a link that was sent earlier would give consent again.
  await db.delete(guardianLinks).where(eq(guardianLinks.childId, childId));
  await publishChange(transaction, [childId]);
  const text = `${viewer.name} revoked consent for ${childName}. The account is locked, and is deleted in ${REVOKED_RETENTION_DAYS} days unless consent is given again.`;
  await sendFamilyNotice(transaction, childId, {type: 'consent_revoked', title: `${childName}’s account is locked`, text});
});
