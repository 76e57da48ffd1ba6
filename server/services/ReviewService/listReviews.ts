import {and, desc, eq, isNull, type SQL, sql} from 'drizzle-orm';
import {type Database} from '#server/db/connection';
import {cacheStatement} from '#server/db/queries';
import {users} from '#server/db/schema/accounts';
import {type ReviewRow, reviews} from '#server/db/schema/reviews';
import {canEditReview, getAuthorLabel, getEditDeadline, hasTrainerReplied, type ReviewPerson} from '#server/rules/reviews';
import {type ServerContext} from '#server/ServerContext';
import {type Viewer} from '#server/services/AuthService/sessions';

export interface ReviewView extends Pick<ReviewRow, 'id' | 'stars' | 'text' | 'specialties' | 'reply' | 'createdAt'> {
  authorLabel: string;
  isEdited: boolean;
  isOwn: boolean;
  canReply: boolean;
  /** Set only for the author, while the review can be edited. */
  editing: {bookingId: string; deadline: Date} | null;
}

export interface ReviewQuery {
  trainerId: string;
  limit: number;
  stars?: number;
  cursor?: [createdAt: string, id: string];
}

const {placeholder} = sql;

/** Selects a `ReviewPerson` from `users`. */
export const reviewPersonColumns = {name: users.name, birthDate: users.birthDate, timeZone: users.timeZone};

const prepareStatement = (db: Database, name: string, starsCondition?: SQL) => db.select({review: reviews, author: reviewPersonColumns})
  .from(reviews)
  .innerJoin(users, eq(users.id, reviews.authorId))
  .where(and(
    eq(reviews.trainerId, placeholder('trainerId')),
    starsCondition,
    isNull(reviews.hiddenAt),
    sql`(${reviews.createdAt}, ${reviews.id}) < (${placeholder('beforeCreatedAt')}, ${placeholder('beforeId')})`,
  ))
  .orderBy(desc(reviews.createdAt), desc(reviews.id))
  .limit(placeholder('limit'))
  .prepare(name);

const getListStatement = cacheStatement((db) => prepareStatement(db, 'list_reviews'));
const getListByStarsStatement = cacheStatement((db) => prepareStatement(db, 'list_reviews_by_stars', eq(reviews.stars, placeholder('stars'))));

export function buildReviewView(review: ReviewRow, author: ReviewPerson, viewer: Viewer, now: Date): ReviewView {
  const {id, stars, text, specialties, reply, createdAt} = review;
  return {
    id,
    stars,
    text,
    specialties,
    reply,
    createdAt,
    authorLabel: getAuthorLabel(review, author),
    isEdited: review.editedAt !== null,
    isOwn: review.authorId === viewer.id,
    canReply: review.trainerId === viewer.id && !hasTrainerReplied(review),
    editing: canEditReview(review, viewer.id, now) ? {bookingId: review.bookingId, deadline: getEditDeadline(review)} : null,
  };
}

/** Visible reviews, newest first. The caller checks that `viewer` may see the trainer. */
export async function listReviews({db, clock}: ServerContext, viewer: Viewer, {trainerId, limit, stars, cursor}: ReviewQuery): Promise<ReviewView[]> {
  const now = clock.now();
  const [beforeCreatedAt, beforeId] = cursor ?? ['infinity', null];
  const rows = await (stars ? getListByStarsStatement : getListStatement)(db).execute({trainerId, limit, stars, beforeCreatedAt, beforeId});
  return rows.map(({review, author}) => buildReviewView(review, author, viewer, now));
}
