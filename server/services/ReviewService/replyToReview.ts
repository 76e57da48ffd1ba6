import {getFirstName} from '@repside/contract/people';
import {and, eq, isNull} from 'drizzle-orm';
import {users} from '#server/db/schema/accounts';
import {reviews} from '#server/db/schema/reviews';
import {trainerProfiles} from '#server/db/schema/trainers';
import {RequestError, requireRecord} from '#server/RequestError';
import {hasTrainerReplied} from '#server/rules/reviews';
import {runTransaction, type ServerContext} from '#server/ServerContext';
import {type Viewer} from '#server/services/AuthService/sessions';
import {sendNotice} from '#server/services/NoticeService/sendNotice';
import {buildListedTrainerCondition} from '#server/services/TrainerService/listedTrainers';
import {redactMinorNames} from './redactMinorNames';
import {clearDecidedReports} from './reviewReports';

/** The reviews of an unlisted trainer are not public, so a reply would be a private message to the reviewer, who may be a minor. */
async function assertTrainerListed(context: ServerContext, trainerId: string): Promise<void> {
  const [trainer] = await context.db.select({id: users.id}).from(users)
    .innerJoin(trainerProfiles, eq(trainerProfiles.userId, users.id))
    .where(and(eq(users.id, trainerId), buildListedTrainerCondition(context)));
  if (!trainer) throw new RequestError('conflict', 'You can reply once families can see your profile again');
}

export function replyToReview(context: ServerContext, viewer: Viewer, reviewId: string, text: string): Promise<void> {
  return runTransaction(context, async (transaction) => {
    const {db} = transaction;
    const [row] = await db.select().from(reviews)
      .where(and(eq(reviews.id, reviewId), eq(reviews.trainerId, viewer.id), isNull(reviews.hiddenAt)))
      .for('no key update');
    const review = requireRecord(row, 'review');
    if (hasTrainerReplied(review)) throw new RequestError('conflict', 'You’ve already replied to this review');
    await assertTrainerListed(transaction, viewer.id);

    const reply = await redactMinorNames(transaction, review.athleteId, text, review.createdAt);
    await db.update(reviews).set({reply}).where(eq(reviews.id, reviewId));
    await clearDecidedReports(transaction, reviewId);
    await sendNotice(transaction, {
      userIds: [review.authorId],
      category: 'reviews',
      type: 'review_replied',
      refId: reviewId,
      title: `${getFirstName(viewer.name)} replied to your review`,
      text: reply,
      path: `/bookings/${review.bookingId}`,
    });
  });
}
