import {DAY_MS} from '@repside/contract/time';
import {addDays} from 'date-fns/addDays';
import {range} from 'es-toolkit';
import {beforeEach, describe, expect, test} from 'vitest';
import {createAccount, createManagedChild, linkGuardian} from '#dev/factories/createAccount';
import {createTrainer} from '#dev/factories/createTrainer';
import {redactName} from '#server/rules/reviews';
import {runTransaction} from '#server/ServerContext';
import {reviewAccountData} from '#server/services/ReviewService/reviewAccountData';
import {countReportedReviews, decideReviewReport, listReportedReviews} from '#server/services/ReviewService/reviewReports';
import {setUpStack} from '#test/server/support/setUpStack';
import {createReview, insertCompletedBooking, listAllItems, sendReview} from './support';

const stack = setUpStack();
let trainer;
let visitor;

beforeEach(async () => {
  trainer = await createTrainer(stack);
  visitor = await createAccount(stack);
});

const getProfile = () => stack.callApi(visitor, 'GET', `/trainers/${trainer.id}`);
const listReviews = (query) => listAllItems(stack, visitor, `/trainers/${trainer.id}/reviews`, query);
const sendReply = (user, review, text) => stack.sendRequest(user, 'POST', `/reviews/${review.id}/reply`, {text});
const reportReview = (review) => stack.callApi(visitor, 'POST', `/reviews/${review.id}/reports`, {reason: 'spam'});
const decideReport = (review, decision) => runTransaction(stack.context, (transaction) => decideReviewReport(transaction, review.id, decision));

test('reviews add up to an average, a star breakdown and a count per specialty', async () => {
  await createReview(stack, trainer, {stars: 5, specialties: ['Shooting', 'Footwork']});
  await createReview(stack, trainer, {stars: 2, specialties: ['Shooting']});
  expect(await getProfile()).toMatchObject({ratingAvg: 3.5, ratingCount: 2, starCounts: [0, 1, 0, 0, 1], specialtyCounts: {Shooting: 2, Footwork: 1}});
});

test('the trainer is notified of a new review', async () => {
  await createReview(stack, trainer, {stars: 4});
  expect((await stack.callApi(trainer, 'GET', '/activities')).items).toMatchObject([{title: 'New 4-star review'}]);
});

test('a session that is not completed cannot be reviewed', async () => {
  const booking = await insertCompletedBooking(stack, trainer, visitor, {startAt: addDays(stack.clock.now(), 1)});
  expect((await sendReview(stack, visitor, booking)).status).toBe(409);
});

test('neither a stranger nor the trainer can review a session', async () => {
  const booking = await insertCompletedBooking(stack, trainer, await createAccount(stack));
  expect((await sendReview(stack, visitor, booking)).status).toBe(404);
  expect((await sendReview(stack, trainer, booking)).status).toBe(403);
});

test('when the athlete and the payer review at once, one review is kept', async () => {
  const [parent, teenager] = [await createAccount(stack, {role: 'parent'}), await createAccount(stack, {age: 15})];
  await linkGuardian(stack, parent, teenager);
  const booking = await insertCompletedBooking(stack, trainer, teenager, {payer: parent});
  const responses = await Promise.all([parent, teenager].map((user) => sendReview(stack, user, booking)));
  expect(responses.map(({status}) => status).sort()).toEqual([204, 409]);
});

test.each([[{stars: 0}, 'stars'], [{text: 'a'.repeat(501)}, 'text'], [{specialties: ['Putting']}, 'specialties']])('invalid input %# is refused at its field', async (input, field) => {
  const booking = await insertCompletedBooking(stack, trainer, visitor);
  expect((await sendReview(stack, visitor, booking, input)).body.fieldErrors).toHaveProperty(field);
});

test('a review can be edited until 7 days have passed', async () => {
  const {athlete, booking} = await createReview(stack, trainer, {stars: 5});
  await stack.advanceClock(7 * DAY_MS - 1);
  expect((await sendReview(stack, athlete, booking, {stars: 3})).status).toBe(204);
  await stack.advanceClock(1);
  expect((await sendReview(stack, athlete, booking, {stars: 1})).status).toBe(409);
  expect(await getProfile()).toMatchObject({ratingAvg: 3, reviews: [{stars: 3, isEdited: true}]});
});

test('the average stays right under concurrent new, edited and hidden reviews', async () => {
  const existing = await Promise.all(range(8).map(() => createReview(stack, trainer, {stars: 1})));
  const newBookings = await Promise.all(range(8).map(() => insertCompletedBooking(stack, trainer, visitor)));
  await Promise.all(existing.slice(4).map(({review}) => reportReview(review)));
  await Promise.all([
    ...newBookings.map((booking) => sendReview(stack, visitor, booking, {stars: 5})),
    ...existing.slice(0, 4).map(({athlete, booking}) => sendReview(stack, athlete, booking, {stars: 2})),
    ...existing.slice(4).map(({review}) => decideReport(review, 'hide')),
  ]);
  expect(await getProfile()).toMatchObject({ratingAvg: 4, ratingCount: 12, starCounts: [0, 4, 0, 0, 8]});
});

test('reviews written at one instant are paged without repeats and filtered by stars', async () => {
  await Promise.all(range(20).map((index) => createReview(stack, trainer, {stars: index < 17 ? 5 : 3})));
  expect(new Set((await listReviews()).map(({id}) => id)).size).toBe(20);
  expect((await listReviews({stars: 5})).map(({stars}) => stars)).toEqual(Array(17).fill(5));
});

test('the trainer can reply once', async () => {
  const {review} = await createReview(stack, trainer);
  await sendReply(trainer, review, 'Thank you');
  expect((await sendReply(trainer, review, 'And again')).status).toBe(409);
  expect(await listReviews()).toMatchObject([{reply: 'Thank you'}]);
});

test('another trainer cannot reply', async () => {
  const {review} = await createReview(stack, trainer);
  expect((await sendReply(await createTrainer(stack), review, 'Try me instead')).status).toBe(404);
});

test('a reported review is queued once and stays visible when kept', async () => {
  const {review} = await createReview(stack, trainer);
  await reportReview(review);
  await reportReview(review);
  expect(await listReportedReviews(stack.context, 10)).toMatchObject([{id: review.id, reportCount: 1, reasons: ['Spam or advertising']}]);
  await decideReport(review, 'keep');
  expect(await countReportedReviews(stack.context)).toBe(0);
  expect(await listReviews()).toHaveLength(1);
});

describe('after an admin removes a reply', () => {
  let review;
  beforeEach(async () => {
    ({review} = await createReview(stack, trainer, {stars: 1}));
    await sendReply(trainer, review, 'Worst client I ever had');
    await reportReview(review);
    await decideReport(review, 'remove_reply');
  });

  test('the review still shows and counts', async () => {
    expect(await getProfile()).toMatchObject({ratingAvg: 1, reviews: [{stars: 1, reply: null}]});
  });

  test('the trainer cannot reply again', async () => {
    expect((await sendReply(trainer, review, 'Still the worst')).status).toBe(409);
  });

  test('the trainer is notified', async () => {
    expect((await stack.callApi(trainer, 'GET', '/activities')).items).toContainEqual(expect.objectContaining({title: 'Your reply was removed'}));
  });
});

test('a reply that does not exist cannot be removed', async () => {
  const {review} = await createReview(stack, trainer);
  await reportReview(review);
  await expect(decideReport(review, 'remove_reply')).rejects.toThrow('This review has no reply');
});

test('an adult athlete is shown by first name and initial', async () => {
  await createReview(stack, trainer, {}, {name: 'Robin Achterberg', age: 19});
  expect(await listReviews()).toMatchObject([{authorLabel: 'Robin A.', editing: null}]);
});

test('a minor’s own review is unnamed, even after they turn 18', async () => {
  await createReview(stack, trainer, {}, {name: 'Robin Achterberg', birthDate: '2009-03-10'});
  await stack.advanceClock(30 * DAY_MS);
  expect(await listReviews()).toMatchObject([{authorLabel: 'Youth athlete'}]);
});

test('a child’s name is removed from the parent’s review and from the reply', async () => {
  const parent = await createAccount(stack, {role: 'parent', name: 'Dana Kessler'});
  const booking = await insertCompletedBooking(stack, trainer, await createManagedChild(stack, parent, 'Riley Kessler', 11), {payer: parent});
  await sendReview(stack, parent, booking, {text: 'Riley Kessler loved it'});
  await sendReply(trainer, (await listReviews())[0], 'Well done, Riley!');
  expect(await listReviews()).toMatchObject([{authorLabel: 'Parent of an athlete', text: '[athlete] loved it', reply: 'Well done, [athlete]!'}]);
});

test('a sibling’s name is removed from the review too', async () => {
  const parent = await createAccount(stack, {role: 'parent'});
  await createManagedChild(stack, parent, 'Sam Kessler', 14);
  const booking = await insertCompletedBooking(stack, trainer, await createManagedChild(stack, parent, 'Riley Kessler', 11), {payer: parent});
  await sendReview(stack, parent, booking, {text: 'Sam wants a turn now'});
  expect(await listReviews()).toMatchObject([{text: '[athlete] wants a turn now'}]);
});

test.each([
  ['riley’s shot', 'Riley Kim', '[athlete]’s shot'],
  ['Jose improved', 'José Núñez', '[athlete] improved'],
  ['Will says he will return', 'Will Young', '[athlete] says he will return'],
  ['The same drills helped Sam', 'Sam Lee', 'The same drills helped [athlete]'],
  ['Mary-Kate smiled', 'Mary-Kate Olin', '[athlete] smiled'],
])('redactName("%s", "%s")', (text, name, expectedText) => {
  expect(redactName(text, name)).toBe(expectedText);
});

test('deactivating the author hides the review and restores the average', async () => {
  await createReview(stack, trainer, {stars: 5});
  const {athlete} = await createReview(stack, trainer, {stars: 1});
  await reviewAccountData.deactivateUser(stack.context, athlete.id, 'account_deleted');
  expect(await getProfile()).toMatchObject({ratingAvg: 5, reviews: [{stars: 5}]});
});

test('erasing the author deletes the review from their export', async () => {
  const {athlete} = await createReview(stack, trainer, {text: 'Great'});
  expect((await reviewAccountData.exportData(stack.context, athlete.id)).reviews).toMatchObject([{text: 'Great'}]);
  await reviewAccountData.eraseData(stack.context, athlete.id);
  expect((await reviewAccountData.exportData(stack.context, athlete.id)).reviews).toEqual([]);
});
