import {formatCount} from '@repside/contract/text';
import {and, count, eq, inArray, isNotNull, isNull, or, type Placeholder, type SQL, sql} from 'drizzle-orm';
import {cacheStatement, getOnlyRow} from '#server/db/queries';
import {reviewReports, reviews} from '#server/db/schema/reviews';
import {type AccountDataHandler} from '#server/services/AccountService/AccountDataHandler';

/** Reviews that the user wrote, or that describe the user's sessions. */
const buildOwnReviewCondition = (userId: string | Placeholder): SQL | undefined => or(eq(reviews.authorId, userId), eq(reviews.athleteId, userId));

const getCountStatement = cacheStatement((db) => db.select({reviewCount: count()}).from(reviews)
  .where(and(buildOwnReviewCondition(sql.placeholder('userId')), isNull(reviews.hiddenAt)))
  .prepare('count_own_reviews'));

export const reviewAccountData: AccountDataHandler = {
  async exportData({db}, userId) {
    const {stars, text, specialties, reply, createdAt} = reviews;
    return {
      reviews: await db.select({stars, text, specialties, reply, createdAt}).from(reviews).where(buildOwnReviewCondition(userId)),
      reviewReplies: await db.select({reply}).from(reviews).where(and(eq(reviews.trainerId, userId), isNotNull(reply))),
      reviewReports: await db.select({reason: reviewReports.reason, createdAt: reviewReports.createdAt}).from(reviewReports)
        .where(eq(reviewReports.reporterId, userId)),
    };
  },

  async describeDeletion({db}, userId) {
    const {reviewCount} = getOnlyRow(await getCountStatement(db).execute({userId}));
    return reviewCount > 0 ? [`${formatCount(reviewCount, 'review')} will be removed.`] : [];
  },

  async deactivateUser({db, clock}, userId) {
    const hiddenReviews = await db.update(reviews).set({hiddenAt: clock.now()})
      .where(and(buildOwnReviewCondition(userId), isNull(reviews.hiddenAt)))
      .returning({id: reviews.id});
    await db.delete(reviewReports).where(inArray(reviewReports.reviewId, hiddenReviews.map(({id}) => id)));
  },

  async eraseData({db}, userId) {
    await db.delete(reviewReports).where(eq(reviewReports.reporterId, userId));
    await db.delete(reviews).where(or(buildOwnReviewCondition(userId), eq(reviews.trainerId, userId)));
  },
};
