import {and, desc, eq, getTableColumns, inArray, lt, type SQL, sql} from 'drizzle-orm';
import {pick} from 'es-toolkit';
import {cacheStatement} from '#server/db/queries';
import {users} from '#server/db/schema/accounts';
import {type VideoRow, videos} from '#server/db/schema/videos';
import {requireRecord} from '#server/RequestError';
import {buildPage, type Page} from '#server/rules/paging';
import {runTransaction, type ServerContext} from '#server/ServerContext';
import {type Viewer} from '#server/services/AuthService/sessions';
import {enqueueJob} from '#server/services/JobService/jobQueue';
import {assertSafeCaption} from './assertSafeCaption';
import {listManagedAuthorIds} from './postingAuthors';
import {removeVideoFilesJob} from './videoFiles';
import {MAX_FEED_POSITION} from './videoLists';
import {buildMediaUrls} from './videoMedia';
import {sendVideoNotice} from './videoNotices';

const PAGE_SIZE = 12;

const COLUMN_NAMES = [
  'id', 'authorId', 'kind', 'sport', 'caption', 'status', 'failureReason', 'durationSeconds', 'likeCount', 'feedPosition', 'createdAt',
] as const;
const COLUMNS = {...pick(getTableColumns(videos), COLUMN_NAMES), authorName: users.name};

type ManagedRow = Pick<VideoRow, (typeof COLUMN_NAMES)[number]> & {authorName: string};
type ManagedVideo = ManagedRow & {posterUrl: string | null};

const addPosterUrl = (context: ServerContext, row: ManagedRow): ManagedVideo =>
  ({...row, posterUrl: row.status === 'published' ? buildMediaUrls(context, row.id, 'owner').posterUrl : null});

const buildManagedCondition = async (context: ServerContext, viewer: Viewer, videoId: string): Promise<SQL | undefined> =>
  and(eq(videos.id, videoId), inArray(videos.authorId, await listManagedAuthorIds(context, viewer)));

const getListStatement = cacheStatement((db) => db.select(COLUMNS).from(videos)
  .innerJoin(users, eq(users.id, videos.authorId))
  .where(and(sql`${users.id} = any(${sql.placeholder('authorIds')})`, lt(videos.feedPosition, sql.placeholder('beforePosition'))))
  .orderBy(desc(videos.feedPosition))
  .limit(PAGE_SIZE + 1)
  .prepare('list_managed_videos'));

/** The videos of `viewer` and their children, in every status. */
export async function listManagedVideos(context: ServerContext, viewer: Viewer, beforePosition: number = MAX_FEED_POSITION): Promise<Page<ManagedVideo>> {
  const rows = await getListStatement(context.db).execute({authorIds: await listManagedAuthorIds(context, viewer), beforePosition});
  return buildPage(rows.map((row) => addPosterUrl(context, row)), PAGE_SIZE, (video) => [video.feedPosition]);
}

export async function getManagedVideo(context: ServerContext, viewer: Viewer, videoId: string): Promise<ManagedVideo> {
  const [row] = await context.db.select(COLUMNS).from(videos)
    .innerJoin(users, eq(users.id, videos.authorId))
    .where(await buildManagedCondition(context, viewer, videoId));
  return addPosterUrl(context, requireRecord(row, 'clip'));
}

export async function updateVideoCaption(context: ServerContext, viewer: Viewer, videoId: string, caption: string): Promise<void> {
  const {authorId} = await getManagedVideo(context, viewer, videoId);
  await assertSafeCaption(context, authorId, caption);
  await context.db.update(videos).set({caption}).where(eq(videos.id, videoId));
}

/** Deletes a video in any status. This also cancels an upload, and is how a guardian takes a child's video down. */
export function deleteVideo(context: ServerContext, viewer: Viewer, videoId: string): Promise<void> {
  return runTransaction(context, async (transaction) => {
    const [row] = await transaction.db.delete(videos).where(await buildManagedCondition(transaction, viewer, videoId)).returning();
    const video = requireRecord(row, 'clip');
    await enqueueJob(transaction, removeVideoFilesJob, {videoId});
    if (video.authorId !== viewer.id && video.status === 'published') await sendVideoNotice(transaction, 'video_taken_down', video);
  });
}
