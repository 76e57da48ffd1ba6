import {and, eq, isNull, sql} from 'drizzle-orm';
import {pick} from 'es-toolkit';
import {cacheStatement} from '#server/db/queries';
import {trainerProfiles} from '#server/db/schema/trainers';
import {auditEntries, type DocumentRow, verificationDocuments} from '#server/db/schema/verification';
import {type ServerContext} from '#server/ServerContext';
import {type AccountDataHandler} from '#server/services/AccountService/AccountDataHandler';
import {decryptFields, removePages} from './documentStorage';

const getDocumentsStatement = cacheStatement((db) => db.select().from(verificationDocuments)
  .where(eq(verificationDocuments.trainerId, sql.placeholder('userId')))
  .orderBy(verificationDocuments.sequenceNumber)
  .prepare('list_all_documents'));

const listAllDocuments = ({db}: ServerContext, userId: string): Promise<DocumentRow[]> => getDocumentsStatement(db).execute({userId});

export const verificationAccountData: AccountDataHandler = {
  async exportData(context, userId) {
    const documents = await listAllDocuments(context, userId);
    return {
      verificationDocuments: documents.map((document) =>
        ({...pick(document, ['kind', 'status', 'reason', 'expiry', 'createdAt', 'decidedAt']), extracted: decryptFields(context, document)})),
    };
  },

  async describeDeletion(context, userId) {
    return (await listAllDocuments(context, userId)).length > 0 ? ['Your ID and background check are erased with the rest of your data.'] : [];
  },

  async deactivateUser({db, clock}, userId) {
    await db.update(verificationDocuments).set({replacedAt: clock.now()})
      .where(and(eq(verificationDocuments.trainerId, userId), isNull(verificationDocuments.replacedAt)));
  },

  async eraseData(context, userId) {
    for (const {id} of await listAllDocuments(context, userId)) await removePages(context, id);
    await context.db.delete(verificationDocuments).where(eq(verificationDocuments.trainerId, userId));
    await context.db.update(trainerProfiles).set({verification: 'none', rejectReason: null, verifiedUntil: null}).where(eq(trainerProfiles.userId, userId));
    await context.db.update(auditEntries).set({detail: ''}).where(eq(auditEntries.subjectUserId, userId));
  },
};
