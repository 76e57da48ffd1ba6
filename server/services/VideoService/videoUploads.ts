import {type NewVideo} from '@repside/contract/inputs/videos';
import {FileStore} from '@tus/file-store';
import {Upload} from '@tus/server';
import {and, eq, inArray} from 'drizzle-orm';
import {memoize} from 'es-toolkit';
import {getOnlyRow} from '#server/db/queries';
import {type VideoRow, videos} from '#server/db/schema/videos';
import {RequestError, requireRecord} from '#server/RequestError';
import {runTransaction, type ServerContext} from '#server/ServerContext';
import {type Viewer} from '#server/services/AuthService/sessions';
import {enqueueJob} from '#server/services/JobService/jobQueue';
import {consumeRateLimit, type RateLimit} from '#server/services/RateLimitService/rateLimits';
import {publishChange} from '#server/services/RealtimeService/publishEvents';
import {assertSafeCaption} from './assertSafeCaption';
import {isFfmpegInstalled} from './ffmpeg';
import {listManagedAuthorIds, listPostingAuthors} from './postingAuthors';
import {buildSourceKey} from './videoFiles';
import {inspectVideoJob} from './videoProcessing';

const UPLOAD_LIMIT: RateLimit = {name: 'video-upload', maxCount: 10, windowMinutes: 60};
const DAILY_UPLOAD_LIMIT: RateLimit = {name: 'video-upload-daily', maxCount: 30, windowMinutes: 24 * 60};

const getFileStore = memoize((directory: string) => new FileStore({directory}));

/** Its upload ids are media keys. Its whole state is on disk, so every process that shares the media directory sees the same offsets. */
export const getUploadStore = ({media}: ServerContext): FileStore => getFileStore(media.resolvePath('.'));

/** Creates the video and its empty tus upload, and returns the video's id. */
export async function createVideoUpload(context: ServerContext, viewer: Viewer, {authorId = viewer.id, ...input}: NewVideo): Promise<string> {
  const author = requireRecord((await listPostingAuthors(context, viewer)).find(({id}) => id === authorId), 'athlete');
  if (!author.hasPostingConsent) throw new RequestError('forbidden', 'A parent or guardian needs to turn on video posting first');
  await assertSafeCaption(context, authorId, input.caption);
  // With separate worker processes, the API's host needs no ffmpeg.
  if (context.settings.PROCESS_ROLE === 'all' && !await isFfmpegInstalled()) throw new RequestError('unavailable', 'Video uploads aren’t available right now');
  await consumeRateLimit(context, UPLOAD_LIMIT, viewer.id);
  await consumeRateLimit(context, DAILY_UPLOAD_LIMIT, viewer.id);

  const values = {...input, authorId, uploaderId: viewer.id, createdAt: context.clock.now()};
  const {id} = getOnlyRow(await context.db.insert(videos).values({...values, status: 'uploading'}).returning());
  await getUploadStore(context).create(new Upload({id: buildSourceKey(id), size: input.sizeBytes, offset: 0}));
  return id;
}

/** An upload for a child is not found once the guardianship has ended or the child is locked. */
export async function requireOwnUpload(context: ServerContext, viewer: Viewer, videoId: string): Promise<VideoRow> {
  const authorIds = await listManagedAuthorIds(context, viewer);
  const [video] = await context.db.select().from(videos)
    .where(and(eq(videos.id, videoId), eq(videos.uploaderId, viewer.id), inArray(videos.authorId, authorIds)));
  return requireRecord(video, 'upload');
}

/** Starts processing if every byte is on disk. Idempotent. Returns false while bytes are still expected. */
export async function finishUploadIfComplete(context: ServerContext, video: VideoRow): Promise<boolean> {
  if (video.status !== 'uploading') return true;
  const {offset} = await getUploadStore(context).getUpload(buildSourceKey(video.id)).catch((error: unknown) => {
    // The store rejects with a plain object, not an Error, when the upload's files do not exist.
    throw error instanceof Error ? error : new RequestError('expired', 'That upload has expired. Post the clip again.');
  });
  if (offset < video.sizeBytes) return false;

  await runTransaction(context, async (transaction) => {
    const [updated] = await transaction.db.update(videos).set({status: 'processing', uploadedAt: context.clock.now()})
      .where(and(eq(videos.id, video.id), eq(videos.status, 'uploading')))
      .returning();
    if (!updated) return;
    await enqueueJob(transaction, inspectVideoJob, {videoId: video.id});
    await publishChange(transaction, [video.authorId, video.uploaderId ?? video.authorId]);
  });
  return true;
}
