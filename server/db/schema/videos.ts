import {type Sport} from '@repside/contract/sports';
import {VIDEO_STATUSES, type VideoKind, type VideoReportReason} from '@repside/contract/videos';
import {bigserial, boolean, doublePrecision, integer, pgTable, text, uuid} from 'drizzle-orm/pg-core';
import {timestamptz} from './columns';

export const videos = pgTable('videos', {
  id: uuid().primaryKey().defaultRandom(),
  authorId: uuid().notNull(),
  /** The only user who may write the upload: the author, or the guardian who posts for them. */
  uploaderId: uuid(),
  kind: text().$type<VideoKind>().notNull(),
  sport: text().$type<Sport>().notNull(),
  caption: text().notNull(),
  status: text({enum: VIDEO_STATUSES}).notNull(),
  failureReason: text(),
  /** The size of the upload, before processing. */
  sizeBytes: integer().notNull(),
  /** `durationSeconds`, `width` and `height` are 0 until the video is published. */
  durationSeconds: integer().notNull().default(0),
  width: integer().notNull().default(0),
  height: integer().notNull().default(0),
  /** Maintained by a trigger. */
  likeCount: integer().notNull().default(0),
  /** Reports since the last admin decision. */
  reportCount: integer().notNull().default(0),
  /** The author's ZIP centre, maintained by triggers. Null for athletes. */
  lat: doublePrecision(),
  lng: doublePrecision(),
  /** The sort key of every list. Reassigned at publication, so that a slow upload still enters the feed at the top. */
  feedPosition: bigserial({mode: 'number'}),
  createdAt: timestamptz().notNull(),
  /** When the last byte arrived. */
  uploadedAt: timestamptz(),
});
export type VideoRow = typeof videos.$inferSelect;

export const videoLikes = pgTable('video_likes', {
  videoId: uuid().notNull(),
  userId: uuid().notNull(),
  createdAt: timestamptz().notNull(),
});

export const videoReports = pgTable('video_reports', {
  videoId: uuid().notNull(),
  reporterId: uuid().notNull(),
  reason: text().$type<VideoReportReason>().notNull(),
  /** False once an admin has decided. The row stays, so that the same user cannot report the video again. */
  isOpen: boolean().notNull().default(true),
  createdAt: timestamptz().notNull(),
});

export const userBlocks = pgTable('user_blocks', {
  blockerId: uuid().notNull(),
  blockedId: uuid().notNull(),
  createdAt: timestamptz().notNull(),
});
