import {type Faker} from '@faker-js/faker';
import {getFirstName} from '@repside/contract/people';
import {addHours} from 'date-fns/addHours';
import {subDays} from 'date-fns/subDays';
import {and, eq, lt} from 'drizzle-orm';
import {type SampleTrainer} from '#dev/factories/createTrainer';
import {CRITICAL_REVIEW_TEXTS, REPLY_TEXTS, REVIEW_CLOSINGS, REVIEW_OPENINGS} from '#dev/samples/people/reviewTexts';
import {type SampleWorld} from '#dev/samples/SampleWorld';
import {type BookingRow, bookings} from '#server/db/schema/bookings';
import {reviewReports, reviews} from '#server/db/schema/reviews';

const REVIEW_PROBABILITY = 0.5;
const REPLY_PROBABILITY = 0.25;
/** Sessions newer than this have no review, so that the app prompts for one. */
const UNREVIEWED_DAY_COUNT = 4;
const THREE_STAR_REVIEW_NUMBER = 14;

function getStars(reviewNumber: number, fourStarInterval: number): number {
  if (reviewNumber === THREE_STAR_REVIEW_NUMBER) return 3;
  return reviewNumber % fourStarInterval === 0 ? 4 : 5;
}

function generateReview(faker: Faker, trainer: SampleTrainer, booking: BookingRow, stars: number): typeof reviews.$inferInsert {
  const {arrayElement, arrayElements} = faker.helpers;
  const specialties = arrayElements(trainer.specialties, {min: 1, max: 2});
  const openings = booking.bookedById === booking.athleteId ? REVIEW_OPENINGS.athlete : REVIEW_OPENINGS.parent;
  const template = arrayElement(CRITICAL_REVIEW_TEXTS[stars] ?? [`${arrayElement(openings)} ${arrayElement(REVIEW_CLOSINGS)}`]);
  const topic = specialties.find((name) => name !== 'Beginners') ?? 'the basics';
  return {
    bookingId: booking.id,
    trainerId: trainer.id,
    athleteId: booking.athleteId,
    authorId: booking.bookedById,
    stars,
    specialties,
    text: template.replace('{trainer}', getFirstName(trainer.name)).replace('{specialty}', topic.toLowerCase()),
    reply: faker.datatype.boolean(REPLY_PROBABILITY) ? arrayElement(REPLY_TEXTS[stars] ?? []) : null,
    createdAt: addHours(booking.endAt, faker.number.int({min: 2, max: 48})),
  };
}

/** Reviews about half of the recent completed sessions, and has one critical review reported by its trainer. */
export async function seedReviews({stack, faker, trainers, accounts}: SampleWorld): Promise<void> {
  const {db, clock} = stack.context;
  const completedBookings = await db.select().from(bookings)
    .where(and(eq(bookings.status, 'completed'), lt(bookings.endAt, subDays(clock.now(), UNREVIEWED_DAY_COUNT))))
    .orderBy(bookings.startAt);
  const savedReviews = await db.insert(reviews).values(trainers.flatMap((trainer) => {
    const isSampleAccount = trainer.id === accounts.trainer.id;
    const fourStarInterval = isSampleAccount ? 12 : faker.number.int({min: 3, max: 9});
    const maxReviewCount = isSampleAccount ? 62 : faker.number.int({min: 15, max: 50});
    return completedBookings
      .filter(({trainerId}) => trainerId === trainer.id && faker.datatype.boolean(REVIEW_PROBABILITY))
      .slice(-maxReviewCount)
      .map((booking, index) => generateReview(faker, trainer, booking, getStars(index + 1, fourStarInterval)));
  })).returning();

  const criticalReview = savedReviews.findLast(({stars}) => stars === 3);
  if (criticalReview) {
    await db.insert(reviewReports).values({reviewId: criticalReview.id, reporterId: criticalReview.trainerId, reason: 'untrue', createdAt: clock.now()});
  }
}
