import {REVIEW_REPORT_REASON_LABELS, type ReviewDecision, type ReviewReportReason} from '@repside/contract/inputs/reviews';
import {and, count, countDistinct, eq, isNotNull, isNull, sql} from 'drizzle-orm';
import {alias} from 'drizzle-orm/pg-core';
import {getOnlyRow} from '#server/db/queries';
import {users} from '#server/db/schema/accounts';
import {reviewReports, type ReviewRow, reviews} from '#server/db/schema/reviews';
import {RequestError, requireRecord} from '#server/RequestError';
import {getAuthorLabel} from '#server/rules/reviews';
import {type ServerContext} from '#server/ServerContext';
import {type Viewer} from '#server/services/AuthService/sessions';
import {sendNotice} from '#server/services/NoticeService/sendNotice';
import {consumeRateLimit, type RateLimit} from '#server/services/RateLimitService/rateLimits';
import {reviewPersonColumns} from './listReviews';

export interface ReportedReview extends Pick<ReviewRow, 'id' | 'trainerId' | 'stars' | 'text' | 'reply'> {
  trainerName: string;
  authorLabel: string;
  reportCount: number;
  reasons: string[];
  reportedAt: Date;
}

const REPORT_LIMIT: RateLimit = {name: 'review-report', maxCount: 20, windowMinutes: 60};

const trainers = alias(users, 'trainers');

/** A user's report counts once. The review stays visible until an admin decides. */
export async function reportReview(context: ServerContext, viewer: Viewer, reviewId: string, reason: ReviewReportReason): Promise<void> {
  await consumeRateLimit(context, REPORT_LIMIT, viewer.id);
  const [review] = await context.db.select().from(reviews).where(and(eq(reviews.id, reviewId), isNull(reviews.hiddenAt)));
  const {authorId, reply} = requireRecord(review, 'review');
  if (authorId === viewer.id && reply === null) throw new RequestError('conflict', 'You can’t report your own review');
  await context.db.insert(reviewReports).values({reviewId, reporterId: viewer.id, reason, createdAt: context.clock.now()}).onConflictDoNothing();
}

/** Lets earlier reporters report the review again after its text or reply has changed. */
export async function clearDecidedReports({db}: ServerContext, reviewId: string): Promise<void> {
  await db.delete(reviewReports).where(and(eq(reviewReports.reviewId, reviewId), isNotNull(reviewReports.decidedAt)));
}

/** Reviews with undecided reports, oldest report first. */
export async function listReportedReviews({db}: ServerContext, limit: number, cursor?: [reportedAt: string, id: string]): Promise<ReportedReview[]> {
  const reportedAt = sql`min(${reviewReports.createdAt})`.mapWith(reviewReports.createdAt);
  const rows = await db.select({
    review: reviews,
    author: reviewPersonColumns,
    trainerName: trainers.name,
    reportCount: count(),
    reasons: sql<ReviewReportReason[]>`array_agg(distinct ${reviewReports.reason})`,
    reportedAt,
  }).from(reviewReports)
    .innerJoin(reviews, eq(reviews.id, reviewReports.reviewId))
    .innerJoin(users, eq(users.id, reviews.authorId))
    .innerJoin(trainers, eq(trainers.id, reviews.trainerId))
    .where(isNull(reviewReports.decidedAt))
    .groupBy(reviews.id, users.id, trainers.id)
    .having(cursor && sql`(${reportedAt}, ${reviews.id}) > ${cursor}`)
    .orderBy(reportedAt, reviews.id)
    .limit(limit);
  return rows.map(({review, author, reasons, ...report}) => ({
    ...review,
    ...report,
    authorLabel: getAuthorLabel(review, author),
    reasons: reasons.map((reason) => REVIEW_REPORT_REASON_LABELS[reason]),
  }));
}

export async function countReportedReviews({db}: ServerContext): Promise<number> {
  const rows = await db.select({reviewCount: countDistinct(reviewReports.reviewId)}).from(reviewReports).where(isNull(reviewReports.decidedAt));
  return getOnlyRow(rows).reviewCount;
}

/** Keeps the review, so that a trainer cannot get a bad one hidden by replying abusively. */
async function removeReply(transaction: ServerContext, review: ReviewRow): Promise<void> {
  if (review.reply === null) throw new RequestError('conflict', 'This review has no reply');
  await transaction.db.update(reviews).set({reply: null, replyRemovedAt: transaction.clock.now()}).where(eq(reviews.id, review.id));
  await sendNotice(transaction, {
    userIds: [review.trainerId],
    category: 'reviews',
    type: 'review_reply_removed',
    refId: review.id,
    title: 'Your reply was removed',
    text: `Your reply to a ${review.stars}-star review was reported, and we found that it isn’t suitable for Repside.`,
    path: `/trainers/${review.trainerId}/reviews`,
  });
}

/** Closes the review's open reports. Throws `not_found` when it has none. */
export async function decideReviewReport(transaction: ServerContext, reviewId: string, decision: ReviewDecision): Promise<{trainerId: string}> {
  const {db, clock} = transaction;
  const now = clock.now();
  const [row] = await db.select().from(reviews).where(eq(reviews.id, reviewId)).for('no key update');
  const [report] = await db.update(reviewReports).set({decidedAt: now})
    .where(and(eq(reviewReports.reviewId, reviewId), isNull(reviewReports.decidedAt)))
    .returning();
  const review = requireRecord(report && row, 'report');
  if (decision === 'hide') await db.update(reviews).set({hiddenAt: now}).where(eq(reviews.id, reviewId));
  if (decision === 'remove_reply') await removeReply(transaction, review);
  return {trainerId: review.trainerId};
}
