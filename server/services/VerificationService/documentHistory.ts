import {hasAdverseFlag} from '@repside/contract/verification';
import {and, desc, eq, inArray, lt, ne, or, sql} from 'drizzle-orm';
import {takeWhile} from 'es-toolkit';
import {cacheStatement} from '#server/db/queries';
import {type UserRow, users} from '#server/db/schema/accounts';
import {trainerProfiles} from '#server/db/schema/trainers';
import {type DocumentRow, verificationDocuments} from '#server/db/schema/verification';
import {isSamePerson} from '#server/rules/documents/compareNames';
import {type ServerContext} from '#server/ServerContext';

const {fileHash, pictureHash, trainerId, kind, sequenceNumber} = verificationDocuments;

const getUploadersStatement = cacheStatement((db) => db.selectDistinct({id: users.id, name: users.name}).from(verificationDocuments)
  .innerJoin(users, eq(users.id, trainerId))
  .where(and(or(eq(fileHash, sql.placeholder('fileHash')), eq(pictureHash, sql.placeholder('pictureHash'))), ne(trainerId, sql.placeholder('trainerId'))))
  .prepare('list_other_uploaders'));

/** The other accounts that have sent the same file. */
export const listOtherUploaders = ({db}: ServerContext, document: DocumentRow): Promise<{id: string; name: string}[]> =>
  getUploadersStatement(db).execute(document);

/** The other trainer accounts with the same name and birth date, including deleted ones that have not been erased. */
async function listOtherAccounts({db}: ServerContext, trainer: UserRow): Promise<{id: string; suspendedAt: Date | null}[]> {
  const accounts = await db.select({id: users.id, name: users.name, formerName: users.formerName, suspendedAt: trainerProfiles.suspendedAt}).from(users)
    .innerJoin(trainerProfiles, eq(trainerProfiles.userId, users.id))
    .where(and(eq(users.birthDate, trainer.birthDate), ne(users.id, trainer.id)));
  return accounts.filter(({name, formerName}) => isSamePerson(formerName ?? name, trainer.name));
}

/**
 * True while another account of the same person is suspended. Also true after an admin's rejection or an adverse flag on any of
 * their accounts, until an admin approves a document of that kind.
 */
export async function hasEarlierConcern(context: ServerContext, trainer: UserRow, document: DocumentRow): Promise<boolean> {
  const otherAccounts = await listOtherAccounts(context, trainer);
  if (otherAccounts.some(({suspendedAt}) => suspendedAt)) return true;

  const accountIds = [trainer, ...otherAccounts].map(({id}) => id);
  const earlierDocuments = await context.db.select().from(verificationDocuments)
    .where(and(inArray(trainerId, accountIds), eq(kind, document.kind), lt(sequenceNumber, document.sequenceNumber)))
    .orderBy(desc(sequenceNumber));
  return takeWhile(earlierDocuments, ({status, decidedById}) => !(decidedById && status === 'approved'))
    .some(({status, decidedById, flags}) => (decidedById && status === 'rejected') || hasAdverseFlag(flags));
}
