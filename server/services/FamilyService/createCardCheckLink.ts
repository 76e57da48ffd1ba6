import {getFirstName} from '@repside/contract/people';
import {and, eq} from 'drizzle-orm';
import {guardianLinks} from '#server/db/schema/families';
import {RequestError} from '#server/RequestError';
import {isLocked} from '#server/rules/accountStatus';
import {runTransaction, type ServerContext} from '#server/ServerContext';
import {type Viewer} from '#server/services/AuthService/sessions';
import {canGiveConsent} from './childConsent';
import {type Child, hasPassedCardCheck, lockOwnChild} from './familyMembers';
import {buildLinkToken, insertLink} from './linkRecords';

function assertCanGiveConsent(child: Child, guardianId: string, now: Date): void {
  if (!canGiveConsent(child, guardianId, now)) throw new RequestError('forbidden', 'Only the guardian who revoked consent can give it again');
}

async function assertNotCardChecked(context: ServerContext, guardianId: string, child: Child): Promise<void> {
  if (await hasPassedCardCheck(context, guardianId, child.id)) throw new RequestError('conflict', `${getFirstName(child.name)} can already use Repside`);
}

/**
 * Returns the token of the link through which a guardian takes a card check for their own child, and ends their earlier one.
 * The check gives consent for a locked child, and otherwise lets the guardian give a teenager a sign-in.
 */
export function createCardCheckLink(context: ServerContext, viewer: Viewer, childId: string, allowsPosting: boolean): Promise<string> {
  return runTransaction(context, async (transaction) => {
    const now = context.clock.now();
    const child = await lockOwnChild(transaction, viewer.id, childId);
    if (isLocked(child, now)) assertCanGiveConsent(child, viewer.id, now);
    else await assertNotCardChecked(transaction, viewer.id, child);

    await transaction.db.delete(guardianLinks)
      .where(and(eq(guardianLinks.childId, childId), eq(guardianLinks.senderId, viewer.id), eq(guardianLinks.kind, 'own_consent')));
    const link = await insertLink(transaction, {kind: 'own_consent', status: 'answered', childId, senderId: viewer.id, email: viewer.email, allowsPosting});
    return buildLinkToken(context, link.id);
  });
}
