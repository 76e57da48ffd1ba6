import {and, eq, isNull, ne, sql} from 'drizzle-orm';
import {z} from 'zod';
import {cacheStatement} from '#server/db/queries';
import {type UserRow, users} from '#server/db/schema/accounts';
import {trainerProfiles} from '#server/db/schema/trainers';
import {type DocumentRow, verificationDocuments} from '#server/db/schema/verification';
import {RequestError, requireRecord} from '#server/RequestError';
import {deriveVerification, type TrainerVerification} from '#server/rules/verificationStatus';
import {type ServerContext} from '#server/ServerContext';
import {defineJobType, enqueueJob} from '#server/services/JobService/jobQueue';
import {publishChange} from '#server/services/RealtimeService/publishEvents';
import {isTrainerSuspended} from '#server/services/TrainerService/isTrainerSuspended';

export const readDocumentJob = defineJobType('read_document', z.object({documentId: z.uuid()}));

export const enqueueReading = (transaction: ServerContext, documentId: string): Promise<void> =>
  enqueueJob(transaction, readDocumentJob, {documentId}, {key: `${readDocumentJob.name}:${documentId}`});

/** Serialises changes to a trainer's documents, name and birth date. */
export async function lockTrainer({db}: ServerContext, trainerId: string): Promise<UserRow> {
  const [trainer] = await db.select().from(users).where(and(eq(users.id, trainerId), eq(users.role, 'trainer'))).for('no key update');
  return requireRecord(trainer, 'trainer');
}

const getDocumentStatement = cacheStatement((db) =>
  db.select().from(verificationDocuments).where(eq(verificationDocuments.id, sql.placeholder('documentId'))).prepare('find_document'));

export async function findDocument({db}: ServerContext, documentId: string): Promise<DocumentRow | undefined> {
  const [document] = await getDocumentStatement(db).execute({documentId});
  return document;
}

export const listCurrentDocuments = ({db}: ServerContext, trainerId: string): Promise<DocumentRow[]> =>
  db.select().from(verificationDocuments).where(and(eq(verificationDocuments.trainerId, trainerId), isNull(verificationDocuments.replacedAt)));

/** Derives the trainer's status from their documents. Call it after every change to them, holding `lockTrainer`. */
export async function updateTrainerStatus(transaction: ServerContext, trainerId: string): Promise<TrainerVerification> {
  const status = deriveVerification(await listCurrentDocuments(transaction, trainerId), transaction.clock.now());
  await transaction.db.update(trainerProfiles).set(status).where(eq(trainerProfiles.userId, trainerId));
  await publishChange(transaction, [trainerId]);
  return status;
}

/** Hides the trainer and reads their documents again. Call it in the transaction that changes their name or birth date. */
export async function restartVerification(transaction: ServerContext, trainerId: string): Promise<void> {
  await lockTrainer(transaction, trainerId);
  // `hasEarlierConcern` recognises a suspended trainer's new account by the name and birth date of this one.
  if (await isTrainerSuspended(transaction, trainerId)) throw new RequestError('forbidden', 'You can’t change your name or birth date while your account is suspended');

  const documents = await transaction.db.update(verificationDocuments)
    .set({status: 'pending', reason: null, decidedById: null, decidedAt: null})
    .where(and(eq(verificationDocuments.trainerId, trainerId), isNull(verificationDocuments.replacedAt), ne(verificationDocuments.status, 'rejected')))
    .returning({id: verificationDocuments.id});
  for (const {id} of documents) await enqueueReading(transaction, id);
  await updateTrainerStatus(transaction, trainerId);
}
