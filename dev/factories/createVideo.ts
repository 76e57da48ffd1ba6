import {randomUUID} from 'node:crypto';
import {cp} from 'node:fs/promises';
import path from 'node:path';
import {resolveSampleClipPath, SAMPLE_CLIP_FORMAT, SAMPLE_CLIP_SPORTS, type SampleClipName} from '#dev/samples/clips/sampleClips';
import {type LocalStack} from '#dev/startLocalStack';
import {getOnlyRow} from '#server/db/queries';
import {type UserRow} from '#server/db/schema/accounts';
import {type VideoRow, videos} from '#server/db/schema/videos';
import {buildMediaDirectoryKey, POSTER_FILE_NAME, VIDEO_FILE_NAME} from '#server/services/VideoService/videoFiles';

export type VideoOptions = Partial<VideoRow> & {clipName?: SampleClipName};

/** Publishes a sample clip without an upload or ffmpeg. Defaults to basketball. */
export async function createPublishedVideo({context}: LocalStack, author: Pick<UserRow, 'id' | 'role'>, options: VideoOptions = {}): Promise<VideoRow> {
  const {clipName = 'basketballCones', id = randomUUID(), ...columns} = options;
  const mediaDirectory = context.media.resolvePath(buildMediaDirectoryKey(id));
  await cp(resolveSampleClipPath(clipName, 'mp4'), path.join(mediaDirectory, VIDEO_FILE_NAME));
  await cp(resolveSampleClipPath(clipName, 'jpg'), path.join(mediaDirectory, POSTER_FILE_NAME));
  return getOnlyRow(await context.db.insert(videos).values({
    ...SAMPLE_CLIP_FORMAT,
    id,
    authorId: author.id,
    kind: author.role === 'athlete' ? 'highlight' : 'training',
    sport: SAMPLE_CLIP_SPORTS[clipName],
    caption: 'Cone weave into a pull-up',
    status: 'published',
    sizeBytes: 0,
    createdAt: context.clock.now(),
    ...columns,
  }).returning());
}
