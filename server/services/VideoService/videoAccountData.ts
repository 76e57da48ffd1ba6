import {formatCount} from '@repside/contract/text';
import {and, count, eq, getTableColumns, sql} from 'drizzle-orm';
import {pick} from 'es-toolkit';
import {cacheStatement, getOnlyRow} from '#server/db/queries';
import {userBlocks, videoLikes, videoReports, videos} from '#server/db/schema/videos';
import {type AccountDataHandler} from '#server/services/AccountService/AccountDataHandler';
import {listBlockedAuthors} from './userBlocks';
import {removeAllVideoFiles} from './videoFiles';
import {buildMediaUrls} from './videoMedia';

const getCountStatement = cacheStatement((db) => db.select({videoCount: count()}).from(videos)
  .where(and(eq(videos.authorId, sql.placeholder('userId')), eq(videos.status, 'published')))
  .prepare('count_own_videos'));

// There is no `deactivateUser`: every read checks that the author is still visible.
export const videoAccountData: AccountDataHandler = {
  async exportData(context, userId) {
    const {db, settings} = context;
    const authoredVideos = await db.select().from(videos).where(eq(videos.authorId, userId)).orderBy(videos.feedPosition);
    return {
      videos: authoredVideos.map((video) => ({
        ...pick(video, ['id', 'kind', 'sport', 'caption', 'status', 'durationSeconds', 'likeCount', 'createdAt']),
        downloadUrl: video.status === 'published' ? settings.PUBLIC_URL + buildMediaUrls(context, video.id, 'owner').videoUrl : null,
      })),
      videoLikes: await db.select(pick(getTableColumns(videoLikes), ['videoId', 'createdAt'])).from(videoLikes).where(eq(videoLikes.userId, userId)),
      videoReports: await db.select(pick(getTableColumns(videoReports), ['videoId', 'reason', 'createdAt']))
        .from(videoReports).where(eq(videoReports.reporterId, userId)),
      blockedAccounts: (await listBlockedAuthors(context, userId)).map(({name}) => name),
    };
  },

  async describeDeletion({db}, userId) {
    const {videoCount} = getOnlyRow(await getCountStatement(db).execute({userId}));
    return videoCount > 0 ? [`${formatCount(videoCount, 'published clip')} will be hidden at once, then erased with the account.`] : [];
  },

  async eraseData(context, userId) {
    const {db} = context;
    // Files go first, so that an interrupted run still finds the rows that name them.
    for (const {id} of await db.select({id: videos.id}).from(videos).where(eq(videos.authorId, userId))) await removeAllVideoFiles(context, id);
    await db.delete(videos).where(eq(videos.authorId, userId));
    await db.delete(videoLikes).where(eq(videoLikes.userId, userId));
    await db.delete(videoReports).where(eq(videoReports.reporterId, userId));
    await db.delete(userBlocks).where(eq(userBlocks.blockerId, userId));
    await db.delete(userBlocks).where(eq(userBlocks.blockedId, userId));
  },
};
