import {type Sport} from '@repside/contract/sports';
import {VIDEO_REPORT_REASON_LABELS, type VideoReportReason} from '@repside/contract/videos';
import {and, count, eq, sql} from 'drizzle-orm';
import {getOnlyRow} from '#server/db/queries';
import {users} from '#server/db/schema/accounts';
import {videoReports, videos} from '#server/db/schema/videos';
import {RequestError, requireRecord} from '#server/RequestError';
import {runTransaction, type ServerContext} from '#server/ServerContext';
import {type Viewer} from '#server/services/AuthService/sessions';
import {enqueueJob} from '#server/services/JobService/jobQueue';
import {consumeRateLimit, type RateLimit} from '#server/services/RateLimitService/rateLimits';
import {getUser} from '#server/services/UserService/getAccount';
import {removeVideoFilesJob} from './videoFiles';
import {getVideo} from './videoLists';
import {buildMediaUrls, type MediaUrls} from './videoMedia';
import {sendVideoNotice} from './videoNotices';

interface VideoAuthor {
  authorId: string;
  authorName: string;
}

export interface ReportedVideo extends VideoAuthor, MediaUrls {
  id: string;
  caption: string;
  sport: Sport;
  isHidden: boolean;
  reportCount: number;
  reasons: string[];
  reportedAt: Date;
}

type ReportedVideoCursor = [isInFeed: boolean, reportedAt: string, id: string];

const HIDE_AT_REPORT_COUNT = 3;
const REPORT_LIMIT: RateLimit = {name: 'video-report', maxCount: 20, windowMinutes: 60};

const needsReview = sql`${videos.reportCount} > 0 and ${users.deletedAt} is null`;

/** Counts each reporter once per video, for ever: the same users cannot hide a video again after an admin has restored it. */
export async function reportVideo(context: ServerContext, viewer: Viewer, videoId: string, reason: VideoReportReason): Promise<void> {
  await consumeRateLimit(context, REPORT_LIMIT, viewer.id);
  if (await context.db.$count(videoReports, and(eq(videoReports.videoId, videoId), eq(videoReports.reporterId, viewer.id))) > 0) return;
  const {author} = await getVideo(context, viewer, videoId);
  if (author.id === viewer.id) throw new RequestError('invalid_input', 'You can’t report your own clip. Delete it in My videos.');

  await runTransaction(context, async (transaction) => {
    const {db, clock} = transaction;
    const [video] = await db.select().from(videos).where(eq(videos.id, videoId)).for('update');
    if (!video || video.status === 'removed') return;
    const [report] = await db.insert(videoReports).values({videoId, reporterId: viewer.id, reason, createdAt: clock.now()}).onConflictDoNothing().returning();
    if (!report) return;
    const reportCount = video.reportCount + 1;
    const status = reportCount >= HIDE_AT_REPORT_COUNT ? 'hidden' : video.status;
    await db.update(videos).set({reportCount, status}).where(eq(videos.id, videoId));
    if (status !== video.status) await sendVideoNotice(transaction, 'video_hidden', video);
  });
}

/** Videos with open reports: hidden ones first, then the longest waiting. One report is enough, since it may concern a child's safety. */
export async function listReportedVideos(context: ServerContext, limit: number, cursor?: ReportedVideoCursor): Promise<ReportedVideo[]> {
  const {id, authorId, caption, sport, reportCount} = videos;
  const isHidden = sql<boolean>`${videos.status} = 'hidden'`;
  // Erasing a reporter's account deletes their report, but the video still needs its review.
  const reportedAt = sql`coalesce(min(${videoReports.createdAt}), ${videos.createdAt})`.mapWith(videos.createdAt);
  const reasons = sql<VideoReportReason[]>`array_remove(array_agg(distinct ${videoReports.reason}), null)`;
  const sortKey = sql`not ${isHidden}, ${reportedAt}, ${id}`;
  const rows = await context.db.select({id, authorId, caption, sport, reportCount, isHidden, reportedAt, reasons, authorName: users.name})
    .from(videos)
    .innerJoin(users, eq(users.id, videos.authorId))
    .leftJoin(videoReports, and(eq(videoReports.videoId, videos.id), videoReports.isOpen))
    .where(needsReview)
    .groupBy(videos.id, users.id)
    .having(cursor && sql`(${sortKey}) > ${cursor}`)
    .orderBy(sortKey)
    .limit(limit);
  return rows.map((row) => ({...row, ...buildMediaUrls(context, row.id, 'review'), reasons: row.reasons.map((reason) => VIDEO_REPORT_REASON_LABELS[reason])}));
}

export async function countReportedVideos({db}: ServerContext): Promise<number> {
  return getOnlyRow(await db.select({videoCount: count()}).from(videos).innerJoin(users, eq(users.id, videos.authorId)).where(needsReview)).videoCount;
}

/** Closes the video's open reports. `remove` also deletes its files. Returns the author, for the audit log. */
export async function decideVideoReport(transaction: ServerContext, videoId: string, decision: 'restore' | 'remove'): Promise<VideoAuthor> {
  const {db} = transaction;
  const [row] = await db.select().from(videos).where(sql`${videos.id} = ${videoId} and ${videos.reportCount} > 0`).for('update');
  const video = requireRecord(row, 'report');
  await db.update(videos).set({reportCount: 0, status: decision === 'restore' ? 'published' : 'removed'}).where(eq(videos.id, videoId));
  await db.update(videoReports).set({isOpen: false}).where(eq(videoReports.videoId, videoId));
  if (decision === 'remove') {
    await enqueueJob(transaction, removeVideoFilesJob, {videoId});
    await sendVideoNotice(transaction, 'video_removed', video);
  } else if (video.status === 'hidden') {
    await sendVideoNotice(transaction, 'video_restored', video);
  }
  return {authorId: video.authorId, authorName: (await getUser(transaction, video.authorId)).name};
}
