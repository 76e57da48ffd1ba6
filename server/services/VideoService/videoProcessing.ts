import {mkdir, mkdtemp, rename} from 'node:fs/promises';
import path from 'node:path';
import {and, eq, sql} from 'drizzle-orm';
import {videos} from '#server/db/schema/videos';
import {canRemux, type VideoProbe} from '#server/rules/videoEncoding';
import {runTransaction, type ServerContext} from '#server/ServerContext';
import {defineJobType, enqueueJob} from '#server/services/JobService/jobQueue';
import {type EncodedVideo, encodeVideo} from './encodeVideo';
import {UnusableVideoError} from './ffmpeg';
import {probeVideo} from './probeVideo';
import {buildMediaDirectoryKey, buildSourceKey, findVideoStatus, MEDIA_FILE_NAMES, removeVideoFilesJob, type VideoJob, videoJobSchema} from './videoFiles';
import {sendVideoNotice} from './videoNotices';

export const inspectVideoJob = defineJobType('inspect_video', videoJobSchema);
export const transcodeVideoJob = defineJobType('transcode_video', videoJobSchema);

/** Leaves the row unchanged if its status is no longer `expectedStatus`. */
export function failVideo(context: ServerContext, videoId: string, expectedStatus: 'uploading' | 'processing', failureReason: string): Promise<void> {
  return runTransaction(context, async (transaction) => {
    const [video] = await transaction.db.update(videos).set({status: 'failed', failureReason})
      .where(and(eq(videos.id, videoId), eq(videos.status, expectedStatus)))
      .returning();
    if (video) await sendVideoNotice(transaction, 'video_failed', video);
    await enqueueJob(transaction, removeVideoFilesJob, {videoId});
  });
}

function publishVideo(context: ServerContext, videoId: string, encoded: EncodedVideo): Promise<void> {
  return runTransaction(context, async (transaction) => {
    const [video] = await transaction.db.update(videos).set({...encoded, status: 'published', feedPosition: sql`default`})
      .where(and(eq(videos.id, videoId), eq(videos.status, 'processing')))
      .returning();
    if (video) await sendVideoNotice(transaction, 'video_published', video);
    await enqueueJob(transaction, removeVideoFilesJob, {videoId});
  });
}

/** Each attempt encodes into its own directory, so that an interrupted or duplicate attempt never exposes a partial file. */
async function encodeAndPublish(context: ServerContext, videoId: string, source: VideoProbe): Promise<void> {
  const sourcePath = context.media.resolvePath(buildSourceKey(videoId));
  const outputDirectory = await mkdtemp(`${sourcePath}-output-`);
  const encoded = await encodeVideo(sourcePath, source, outputDirectory);

  const mediaDirectory = context.media.resolvePath(buildMediaDirectoryKey(videoId));
  await mkdir(mediaDirectory, {recursive: true});
  for (const fileName of MEDIA_FILE_NAMES) await rename(path.join(outputDirectory, fileName), path.join(mediaDirectory, fileName));
  await publishVideo(context, videoId, encoded);
}

/** Probes the upload and passes the result to `handleSource`. An unusable file fails the video; other errors fail the job, which is retried. */
async function processSource(context: ServerContext, videoId: string, handleSource: (source: VideoProbe) => Promise<void>): Promise<void> {
  if (await findVideoStatus(context, videoId) !== 'processing') return;
  try {
    await handleSource(await probeVideo(context.media.resolvePath(buildSourceKey(videoId))));
  } catch (error) {
    if (!(error instanceof UnusableVideoError)) throw error;
    context.logger.info({err: error}, 'video refused');
    await failVideo(context, videoId, 'processing', error.message);
  }
}

/** Publishes a video that only needs remuxing at once, so that it never waits behind a transcode. */
export function inspectVideo(context: ServerContext, {videoId}: VideoJob): Promise<void> {
  return processSource(context, videoId, async (source) => {
    if (canRemux(source)) await encodeAndPublish(context, videoId, source);
    else await enqueueJob(context, transcodeVideoJob, {videoId}, {key: `${transcodeVideoJob.name}:${videoId}`});
  });
}

export const transcodeVideo = (context: ServerContext, {videoId}: VideoJob): Promise<void> =>
  processSource(context, videoId, (source) => encodeAndPublish(context, videoId, source));
