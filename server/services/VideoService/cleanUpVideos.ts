import {DAY_MS} from '@repside/contract/time';
import {and, eq, inArray, lt} from 'drizzle-orm';
import {videos} from '#server/db/schema/videos';
import {type ServerContext} from '#server/ServerContext';
import {failVideo} from './videoProcessing';

const UPLOAD_TIMEOUT_MS = 3 * DAY_MS;
const PROCESSING_TIMEOUT_MS = DAY_MS;
const FAILED_RETENTION_MS = 30 * DAY_MS;

/** Fails the videos whose upload or processing has timed out, and deletes old rows that have no files. */
export async function cleanUpVideos(context: ServerContext): Promise<void> {
  const {db, clock} = context;
  const getCutoff = (ageMs: number): Date => new Date(clock.now().getTime() - ageMs);

  const abandoned = await db.select().from(videos).where(and(eq(videos.status, 'uploading'), lt(videos.createdAt, getCutoff(UPLOAD_TIMEOUT_MS))));
  for (const {id} of abandoned) await failVideo(context, id, 'uploading', 'The upload didn’t finish. Post the clip again.');

  const unprocessed = await db.select().from(videos).where(and(eq(videos.status, 'processing'), lt(videos.uploadedAt, getCutoff(PROCESSING_TIMEOUT_MS))));
  for (const {id} of unprocessed) await failVideo(context, id, 'processing', 'Something went wrong on our side. Post the clip again.');

  await db.delete(videos).where(and(inArray(videos.status, ['failed', 'removed']), lt(videos.createdAt, getCutoff(FAILED_RETENTION_MS))));
}
