import {getFirstName} from '@repside/contract/people';
import {and, eq, notInArray} from 'drizzle-orm';
import {consents, guardianships} from '#server/db/schema/accounts';
import {guardianLinks} from '#server/db/schema/families';
import {RequestError, requireRecord} from '#server/RequestError';
import {canRemoveGuardian} from '#server/rules/guardianship';
import {runTransaction, type ServerContext} from '#server/ServerContext';
import {cancelFutureBookings} from '#server/services/BookingService/cancelFutureBookings';
import {calculateCancellationCost, type CancellationCost} from '#server/services/BookingService/cancellationCost';
import {listGuardians, lockOwnChild, requireChild} from './familyMembers';
import {sendFamilyNotice} from './sendFamilyNotice';

/** Ends a guardianship. `noticeText` goes to the child and all guardians, the leaving one included. The caller holds the child's lock. */
export async function unlinkGuardian(transaction: ServerContext, childId: string, guardianId: string, noticeText?: string): Promise<void> {
  const {db} = transaction;
  if (noticeText) await sendFamilyNotice(transaction, childId, {type: 'guardian_unlinked', title: 'Guardian removed', text: noticeText});
  await db.delete(guardianships).where(and(eq(guardianships.childId, childId), eq(guardianships.guardianId, guardianId)));
  await db.delete(guardianLinks).where(and(eq(guardianLinks.childId, childId), eq(guardianLinks.senderId, guardianId)));

  const isOwnConsent = eq(consents.childUserId, childId);
  await db.update(consents).set({revokedById: null}).where(and(isOwnConsent, eq(consents.revokedById, guardianId)));
  // Every guardian of a child under 13 has accepted the notice and passed the card check, so the leaving guardian's consent passes to one who remains.
  const remainingEmails = (await listGuardians(transaction, childId)).map(({email}) => email);
  if (remainingEmails.length === 0) await db.delete(consents).where(isOwnConsent);
  else await db.update(consents).set({parentEmail: remainingEmails[0]}).where(and(isOwnConsent, notInArray(consents.parentEmail, remainingEmails)));
}

export async function previewGuardianRemoval(context: ServerContext, actorId: string, childId: string, guardianId: string): Promise<CancellationCost> {
  await requireChild(context, actorId, childId);
  return calculateCancellationCost(context, [{userId: guardianId, cause: 'guardian_removed', athleteId: childId}]);
}

export const removeGuardian = (context: ServerContext, actorId: string, childId: string, guardianId: string): Promise<void> =>
  runTransaction(context, async (transaction) => {
    const child = await lockOwnChild(transaction, actorId, childId);
    const childName = getFirstName(child.name);
    const guardians = await listGuardians(transaction, childId);
    const actor = requireRecord(guardians.find(({id}) => id === actorId), 'guardian');
    const target = requireRecord(guardians.find(({id}) => id === guardianId), 'guardian');
    if (!canRemoveGuardian(child, guardians.length, actor, target, context.clock.now())) {
      const message = actor === target ? `${childName} needs a guardian. Invite another one first.` : 'You can only remove guardians who were added after you';
      throw new RequestError('forbidden', message);
    }
    // As the payer, the former guardian would still see where the child will be.
    await cancelFutureBookings(transaction, {userId: guardianId, cause: 'guardian_removed', athleteId: childId});
    await unlinkGuardian(transaction, childId, guardianId, `${target.name} is no longer ${childName}’s guardian.`);
  });
