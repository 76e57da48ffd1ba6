import {type VideoStatus} from '@repside/contract/videos';
import {eq} from 'drizzle-orm';
import {z} from 'zod';
import {videos} from '#server/db/schema/videos';
import {type ServerContext} from '#server/ServerContext';
import {defineJobType} from '#server/services/JobService/jobQueue';

export const VIDEO_FILE_NAME = 'video.mp4';
export const POSTER_FILE_NAME = 'poster.jpg';
export const MEDIA_FILE_NAMES = [VIDEO_FILE_NAME, POSTER_FILE_NAME] as const;

export const videoJobSchema = z.object({videoId: z.uuid()});
export type VideoJob = z.infer<typeof videoJobSchema>;

export const removeVideoFilesJob = defineJobType('remove_video_files', videoJobSchema);

/** Holds the original, with its location metadata, and ffmpeg's unfinished output. Nothing in it is ever served. */
export const buildUploadDirectoryKey = (videoId: string): string => `uploads/${videoId}`;

export const buildSourceKey = (videoId: string): string => `${buildUploadDirectoryKey(videoId)}/source`;

/** Holds `MEDIA_FILE_NAMES`. */
export const buildMediaDirectoryKey = (videoId: string): string => `videos/${videoId}`;

export async function findVideoStatus({db}: ServerContext, videoId: string): Promise<VideoStatus | undefined> {
  const [video] = await db.select({status: videos.status}).from(videos).where(eq(videos.id, videoId));
  return video?.status;
}

export async function removeAllVideoFiles({media}: ServerContext, videoId: string): Promise<void> {
  await media.removePath(buildUploadDirectoryKey(videoId));
  await media.removePath(buildMediaDirectoryKey(videoId));
}

/** Removes the files that the video's current status no longer needs. */
export async function removeUnusedVideoFiles(context: ServerContext, {videoId}: VideoJob): Promise<void> {
  const status = await findVideoStatus(context, videoId);
  if (status === 'uploading' || status === 'processing') return;
  if (status === 'published' || status === 'hidden') await context.media.removePath(buildUploadDirectoryKey(videoId));
  else await removeAllVideoFiles(context, videoId);
}
