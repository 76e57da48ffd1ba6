import {and, desc, eq, lt, ne, or, sql} from 'drizzle-orm';
import {takeWhile} from 'es-toolkit';
import {cacheStatement} from '#server/db/queries';
import {users} from '#server/db/schema/accounts';
import {type DocumentRow, verificationDocuments} from '#server/db/schema/verification';
import {type ServerContext} from '#server/ServerContext';

const {fileHash, pictureHash, trainerId, kind, sequenceNumber} = verificationDocuments;

const getUploadersStatement = cacheStatement((db) => db.selectDistinct({id: users.id, name: users.name}).from(verificationDocuments)
  .innerJoin(users, eq(users.id, trainerId))
  .where(and(or(eq(fileHash, sql.placeholder('fileHash')), eq(pictureHash, sql.placeholder('pictureHash'))), ne(trainerId, sql.placeholder('trainerId'))))
  .prepare('list_other_uploaders'));

/** The other accounts that have sent the same file. */
export const listOtherUploaders = ({db}: ServerContext, document: DocumentRow): Promise<{id: string; name: string}[]> =>
  getUploadersStatement(db).execute(document);

/** True after an admin's rejection or a failing result, until an admin approves a document of that kind. */
export async function hasEarlierConcern({db}: ServerContext, document: DocumentRow): Promise<boolean> {
  const earlierDocuments = await db.select().from(verificationDocuments)
    .where(and(eq(trainerId, document.trainerId), eq(kind, document.kind), lt(sequenceNumber, document.sequenceNumber)))
    .orderBy(desc(sequenceNumber));
  return takeWhile(earlierDocuments, ({status, decidedById}) => !(decidedById && status === 'approved'))
    .some(({status, decidedById, flags}) => (decidedById && status === 'rejected') || flags.includes('result_not_passing'));
}
