import {REVIEW_EDIT_DAYS, type ReviewInput} from '@repside/contract/inputs/reviews';
import {eq, sql} from 'drizzle-orm';
import {difference, union} from 'es-toolkit';
import {cacheStatement, getOnlyRow} from '#server/db/queries';
import {users} from '#server/db/schema/accounts';
import {type BookingRow} from '#server/db/schema/bookings';
import {type ReviewRow, reviews} from '#server/db/schema/reviews';
import {trainerProfiles} from '#server/db/schema/trainers';
import {createFieldError, RequestError} from '#server/RequestError';
import {canEditReview} from '#server/rules/reviews';
import {runTransaction, type ServerContext} from '#server/ServerContext';
import {type Viewer} from '#server/services/AuthService/sessions';
import {requireBookingAccess} from '#server/services/BookingService/bookingAccess';
import {athletes} from '#server/services/BookingService/bookingSummaries';
import {sendNotice} from '#server/services/NoticeService/sendNotice';
import {getUser} from '#server/services/UserService/getAccount';
import {buildVisibleUserCondition} from '#server/services/UserService/userVisibility';
import {buildReviewView, type ReviewView} from './listReviews';
import {redactMinorNames} from './redactMinorNames';
import {clearDecidedReports} from './reviewReports';

export interface BookingReview {
  trainerName: string;
  specialtyOptions: string[];
  canCreate: boolean;
  /** True when a review exists but has been hidden. */
  isRemoved: boolean;
  review: ReviewView | null;
}

interface ReviewedBooking {
  booking: BookingRow;
  review: ReviewRow | null;
  isAthleteVisible: boolean;
  trainerName: string;
  specialtyOptions: string[];
}

const ALREADY_REVIEWED_MESSAGE = 'This session already has a review';

const getReviewStatement = cacheStatement((db) => db.select({
  review: reviews,
  trainerName: users.name,
  specialties: trainerProfiles.specialties,
  isAthleteVisible: buildVisibleUserCondition(sql.placeholder('now'), athletes),
}).from(trainerProfiles)
  .innerJoin(users, eq(users.id, trainerProfiles.userId))
  .innerJoin(athletes, eq(athletes.id, sql.placeholder('athleteId')))
  .leftJoin(reviews, eq(reviews.bookingId, sql.placeholder('bookingId')))
  .where(eq(users.id, sql.placeholder('trainerId')))
  .prepare('get_booking_review'));

const isReviewer = (booking: BookingRow, viewer: Viewer): boolean => viewer.id === booking.athleteId || viewer.id === booking.bookedById;

async function getReviewedBooking(context: ServerContext, viewer: Viewer, bookingId: string): Promise<ReviewedBooking> {
  const {booking} = await requireBookingAccess(context, viewer, bookingId);
  const {trainerId, athleteId} = booking;
  const {specialties, ...row} = getOnlyRow(await getReviewStatement(context.db).execute({bookingId, trainerId, athleteId, now: context.clock.now()}));
  return {...row, booking, specialtyOptions: union(specialties, row.review?.specialties ?? [])};
}

export async function getBookingReview(context: ServerContext, viewer: Viewer, bookingId: string): Promise<BookingReview> {
  const {booking, review, isAthleteVisible, trainerName, specialtyOptions} = await getReviewedBooking(context, viewer, bookingId);
  const isRemoved = Boolean(review?.hiddenAt);
  return {
    trainerName,
    specialtyOptions,
    isRemoved,
    canCreate: !review && isAthleteVisible && booking.status === 'completed' && isReviewer(booking, viewer),
    review: review && !isRemoved ? buildReviewView(review, await getUser(context, review.authorId), viewer, context.clock.now()) : null,
  };
}

async function createReview(transaction: ServerContext, viewer: Viewer, booking: BookingRow, input: ReviewInput): Promise<void> {
  const {id: bookingId, trainerId, athleteId} = booking;
  const [review] = await transaction.db.insert(reviews)
    .values({...input, bookingId, trainerId, athleteId, authorId: viewer.id, createdAt: transaction.clock.now()})
    .onConflictDoNothing()
    .returning();
  if (!review) throw new RequestError('conflict', ALREADY_REVIEWED_MESSAGE);
  await sendNotice(transaction, {
    userIds: [trainerId],
    category: 'reviews',
    type: 'review_received',
    refId: review.id,
    title: `New ${review.stars}-star review`,
    text: 'It’s on your profile now, and you can reply once.',
    path: `/trainers/${trainerId}/reviews`,
  });
}

async function updateReview(transaction: ServerContext, viewer: Viewer, review: ReviewRow, input: ReviewInput): Promise<void> {
  const now = transaction.clock.now();
  if (review.authorId !== viewer.id) throw new RequestError('conflict', ALREADY_REVIEWED_MESSAGE);
  if (review.hiddenAt) throw new RequestError('conflict', 'This review was removed and can’t be edited');
  if (!canEditReview(review, viewer.id, now)) throw new RequestError('conflict', `A review can be edited for ${REVIEW_EDIT_DAYS} days only`);
  await transaction.db.update(reviews).set({...input, editedAt: now}).where(eq(reviews.id, review.id));
  await clearDecidedReports(transaction, review.id);
}

/** Creates the booking's review, or edits it. */
export async function saveBookingReview(context: ServerContext, viewer: Viewer, bookingId: string, input: ReviewInput): Promise<void> {
  const {booking, review, isAthleteVisible, specialtyOptions} = await getReviewedBooking(context, viewer, bookingId);
  if (!isReviewer(booking, viewer)) throw new RequestError('forbidden', 'Only the athlete or whoever booked can review this session');
  if (booking.status !== 'completed') throw new RequestError('conflict', 'You can review a session once it’s completed');
  if (!isAthleteVisible) throw new RequestError('conflict', 'This session can’t be reviewed, because the athlete’s account is locked or deleted');
  if (difference(input.specialties, specialtyOptions).length > 0) throw createFieldError('specialties', 'Choose from this trainer’s specialties');

  const redactedInput = {...input, text: await redactMinorNames(context, booking.athleteId, input.text, booking.startAt)};
  await runTransaction(context, (transaction) => (
    review ? updateReview(transaction, viewer, review, redactedInput) : createReview(transaction, viewer, booking, redactedInput)
  ));
}
