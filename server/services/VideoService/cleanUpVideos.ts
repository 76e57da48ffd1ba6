import {DAY_MS, MINUTE_MS} from '@repside/contract/time';
import {and, eq, inArray, lt} from 'drizzle-orm';
import {videos} from '#server/db/schema/videos';
import {type ServerContext} from '#server/ServerContext';
import {enqueueInspection, failVideo} from './videoProcessing';

const UPLOAD_TIMEOUT_MS = 3 * DAY_MS;
const PROCESSING_RETRY_DELAY_MS = 15 * MINUTE_MS;
const PROCESSING_TIMEOUT_MS = DAY_MS;
const FAILED_RETENTION_MS = 30 * DAY_MS;

/** Fails abandoned uploads, restarts stalled processing and deletes old rows that have no files. */
export async function cleanUpVideos(context: ServerContext): Promise<void> {
  const {db, clock} = context;
  const getCutoff = (ageMs: number): Date => new Date(clock.now().getTime() - ageMs);

  const abandoned = await db.select().from(videos).where(and(eq(videos.status, 'uploading'), lt(videos.createdAt, getCutoff(UPLOAD_TIMEOUT_MS))));
  for (const {id} of abandoned) await failVideo(context, id, 'uploading', 'The upload didn’t finish. Post the clip again.');

  // A new job does not wait for the lock that a killed worker still holds.
  const stalled = await db.select().from(videos).where(and(eq(videos.status, 'processing'), lt(videos.uploadedAt, getCutoff(PROCESSING_RETRY_DELAY_MS))));
  for (const {id, uploadedAt} of stalled) {
    const hasTimedOut = uploadedAt !== null && uploadedAt < getCutoff(PROCESSING_TIMEOUT_MS);
    if (hasTimedOut) await failVideo(context, id, 'processing', 'Something went wrong on our side. Post the clip again.');
    else await enqueueInspection(context, id);
  }

  await db.delete(videos).where(and(inArray(videos.status, ['failed', 'removed']), lt(videos.createdAt, getCutoff(FAILED_RETENTION_MS))));
}
