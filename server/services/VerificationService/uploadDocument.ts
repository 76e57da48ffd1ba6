import {hash, randomUUID} from 'node:crypto';
import {type DocumentKind, hasAdverseFlag} from '@repside/contract/verification';
import {inArray} from 'drizzle-orm';
import {type DocumentRow, verificationDocuments} from '#server/db/schema/verification';
import {runTransaction, type ServerContext} from '#server/ServerContext';
import {type AcceptedFormats, renderUpload} from '#server/services/PhotoService/renderUpload';
import {consumeRateLimit, type RateLimit} from '#server/services/RateLimitService/rateLimits';
import {removePages, writePages} from './documentStorage';
import {enqueueReading, listCurrentDocuments, lockTrainer, updateTrainerStatus} from './trainerStatus';

export const DOCUMENT_FORMATS: AcceptedFormats = {
  formats: ['jpg', 'png', 'webp', 'heic', 'pdf'],
  message: 'That isn’t a photo or a PDF. Choose a JPEG, PNG, HEIC or PDF file.',
};

const UPLOAD_LIMIT: RateLimit = {name: 'document-upload', maxCount: 12, windowMinutes: 60};

/** An approved document covers the trainer during a renewal, and an adverse one stays in the queue until an admin has seen it. */
const isReplaceable = ({status, flags}: DocumentRow): boolean => status === 'rejected' || (status !== 'approved' && !hasAdverseFlag(flags));

/** Stores `file` and enqueues its reading. Sending a document again has no effect unless it was rejected. */
export async function uploadDocument(context: ServerContext, trainerId: string, kind: DocumentKind, file: Buffer): Promise<void> {
  await consumeRateLimit(context, UPLOAD_LIMIT, trainerId);
  const pages = await renderUpload(context.files, file, DOCUMENT_FORMATS);
  const id = randomUUID();
  const hashes = {fileHash: hash('sha256', file), pictureHash: hash('sha256', Buffer.concat(pages))};
  await writePages(context, id, pages);

  const isInserted = await runTransaction(context, async (transaction) => {
    const now = transaction.clock.now();
    await lockTrainer(transaction, trainerId);
    const earlierDocuments = (await listCurrentDocuments(transaction, trainerId)).filter((document) => document.kind === kind);
    if (earlierDocuments.some(({pictureHash, status}) => pictureHash === hashes.pictureHash && status !== 'rejected')) return false;

    const replacedIds = earlierDocuments.filter(isReplaceable).map((document) => document.id);
    await transaction.db.update(verificationDocuments).set({replacedAt: now}).where(inArray(verificationDocuments.id, replacedIds));
    await transaction.db.insert(verificationDocuments).values({id, trainerId, kind, ...hashes, pageCount: pages.length, status: 'pending', createdAt: now});
    await enqueueReading(transaction, id);
    await updateTrainerStatus(transaction, trainerId);
    return true;
  });
  if (!isInserted) await removePages(context, id);
}
