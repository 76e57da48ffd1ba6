import {eq} from 'drizzle-orm';
import {pick} from 'es-toolkit';
import {consents} from '#server/db/schema/accounts';
import {guardianLinks} from '#server/db/schema/families';
import {type AccountDataHandler} from '#server/services/AccountService/AccountDataHandler';
import {listChildren, listGuardians} from './familyMembers';
import {deleteLinksOfUser} from './linkRecords';

export const familyAccountData: AccountDataHandler = {
  async exportData(context, userId) {
    const {db} = context;
    const consentColumns = pick(consents, ['parentEmail', 'status', 'allowsPosting', 'verifiedAt', 'revokedAt']);
    const linkColumns = pick(guardianLinks, ['email', 'status', 'createdAt']);
    return {
      children: (await listChildren(context, userId)).map((child) => pick(child, ['name', 'birthDate'])),
      guardians: (await listGuardians(context, userId)).map((guardian) => pick(guardian, ['name', 'linkedAt'])),
      parentalConsent: await db.select(consentColumns).from(consents).where(eq(consents.childUserId, userId)),
      guardianInvitations: await db.select(linkColumns).from(guardianLinks).where(eq(guardianLinks.senderId, userId)),
    };
  },

  async eraseData(context, userId) {
    await deleteLinksOfUser(context, {id: userId});
    await context.db.delete(consents).where(eq(consents.childUserId, userId));
  },
};
