import {DAY_MS, HOUR_MS, MINUTE_MS} from '@repside/contract/time';
import {range} from 'es-toolkit';
import {beforeEach, describe, expect, test} from 'vitest';
import {createAccount} from '#dev/factories/createAccount';
import {createPublishedVideo} from '#dev/factories/createVideo';
import {insertPaidBooking} from '#dev/factories/insertBooking';
import {runRetention} from '#test/server/family/familyActions';
import {setUpStack} from '#test/server/support/setUpStack';
import {bookSession, createApplicant, createDocumentedTrainer, getBookingOutcome, isListed, submitDocument} from './support/documentActions';

const stack = setUpStack({isolateTests: true});
let admin;

beforeEach(async () => {
  admin = await createAccount(stack, {role: 'admin', name: 'Alex Admin'});
});

const callDesk = (method, path, body) => stack.callApi(admin, method, `/desk${path}`, body);
const getCounts = async () => (await callDesk('GET', '')).counts;
const listAdminActions = async () => (await callDesk('GET', '/audit')).items.filter(({actorName}) => actorName === admin.name).map(({action}) => action);

const approveCertificate = (trainer, overrides = {}) => stack.sendRequest(admin, 'POST', `/desk/documents/${trainer.certificateId}/approve`,
  {expiry: '2028-01-01', trainerName: trainer.name, trainerBirthDate: trainer.birthDate, ...overrides});

describe('documents', () => {
  const createFlaggedTrainer = () => createDocumentedTrainer(stack, {name: 'Tay Brookhaven', flags: ['name_mismatch']});

  test('a case shows what was read and why it was flagged', async () => {
    await createFlaggedTrainer();
    const {items: [{id}]} = await callDesk('GET', '/documents?queue=flagged');
    expect(await callDesk('GET', `/documents/${id}`)).toMatchObject({flags: ['name_mismatch'], extracted: {name: 'Tay Brookhaven'}, trainer: {name: 'Taylor Brookhaven'}});
  });

  test('admins are notified of a flagged document', async () => {
    await submitDocument(stack, await createApplicant(stack), {kind: 'background', result: 'Consider'});
    expect(stack.mail.listMessagesTo(admin.email).map(({subject}) => subject)).toEqual(['A document needs review']);
  });

  test('approval lists the trainer, empties the queue and is audited', async () => {
    const trainer = await createFlaggedTrainer();
    await approveCertificate(trainer);
    expect([await isListed(stack, trainer), (await getCounts()).flagged, await listAdminActions()]).toEqual([true, 0, ['document_approved']]);
  });

  test.each([
    ['a past expiry', {expiry: '2027-02-28'}, 400],
    ['a name that is no longer the profile’s', {trainerName: 'Tay Brookhaven'}, 409],
  ])('approval with %s is refused', async (description, overrides, expectedStatus) => {
    expect((await approveCertificate(await createFlaggedTrainer(), overrides)).status).toBe(expectedStatus);
  });

  test('of two simultaneous approvals, one is refused', async () => {
    const trainer = await createFlaggedTrainer();
    const responses = await Promise.all([approveCertificate(trainer), approveCertificate(trainer)]);
    expect(responses.map(({status}) => status).sort()).toEqual([204, 409]);
  });

  test('the trainer sees the reason for a rejection', async () => {
    const trainer = await createFlaggedTrainer();
    await callDesk('POST', `/documents/${trainer.certificateId}/reject`, {reason: ' Name  doesn’t match '});
    expect(await stack.callApi(trainer, 'GET', '/verification')).toMatchObject({status: 'rejected', reason: 'Name doesn’t match'});
  });

  test('overturning an automatic approval hides the trainer and refunds their sessions', async () => {
    const trainer = await createDocumentedTrainer(stack);
    const booking = await bookSession(stack, trainer, '2027-03-10T15:00Z');
    await callDesk('POST', `/documents/${trainer.certificateId}/reject`, {reason: 'Altered'});
    expect([await isListed(stack, trainer), await getBookingOutcome(stack, booking)]).toEqual([false, {status: 'cancelled', refundedCents: 6000}]);
  });

  test('a file that an admin rejected is not approved automatically when it is sent again', async () => {
    const trainer = await createDocumentedTrainer(stack);
    await callDesk('POST', `/documents/${trainer.certificateId}/reject`, {reason: 'Altered'});
    expect((await submitDocument(stack, trainer, {kind: 'background'})).status).toBe('needs_review');
  });

  test('an automatic approval leaves its queue when it is confirmed or 14 days old', async () => {
    await approveCertificate(await createDocumentedTrainer(stack));
    expect((await callDesk('GET', '/documents?queue=automatic')).items).toMatchObject([{kind: 'id'}]);
    await stack.advanceClock(14 * DAY_MS);
    expect((await getCounts()).automatic).toBe(0);
  });

  test('each look is audited, and the requests of one look share an entry', async () => {
    const {certificateId} = await createFlaggedTrainer();
    await callDesk('GET', `/documents/${certificateId}`);
    await stack.callApi(admin, 'GET', `/verification/docs/${certificateId}/pages/1`);
    await stack.advanceClock(MINUTE_MS);
    await stack.callApi(admin, 'GET', `/verification/docs/${certificateId}/pages/1`);
    expect(await listAdminActions()).toEqual(['document_viewed', 'document_viewed']);
  });
});

describe('trainers', () => {
  const findNames = async (query) => (await callDesk('GET', `/trainers?${new URLSearchParams(query)}`)).items.map(({name}) => name);

  test('a trainer is found by part of a name, a username or an e-mail address', async () => {
    const trainer = await createApplicant(stack, {name: 'Maya Ellison', username: 'hoops'});
    await createApplicant(stack, {name: 'Andre Voss'});
    const results = await Promise.all(['  ELLIS ', 'ellison, maya', '@hoops', trainer.email.toUpperCase(), '%'].map((text) => findNames({text})));
    expect(results).toEqual([...Array(4).fill(['Maya Ellison']), []]);
  });

  test('paging lists namesakes once each', async () => {
    await Promise.all(range(23).map(() => createApplicant(stack)));
    const firstPage = await callDesk('GET', '/trainers');
    const secondPage = await callDesk('GET', `/trainers?cursor=${firstPage.nextCursor}`);
    expect(new Set([...firstPage.items, ...secondPage.items].map(({id}) => id)).size).toBe(23);
  });

  test('suspension hides the trainer and refunds even a session that is hours away', async () => {
    const trainer = await createDocumentedTrainer(stack);
    const booking = await bookSession(stack, trainer, '2027-03-01T20:00Z');
    await callDesk('POST', `/trainers/${trainer.id}/suspend`, {reason: 'Safety concern'});
    expect([await isListed(stack, trainer), await getBookingOutcome(stack, booking)]).toEqual([false, {status: 'cancelled', refundedCents: 6000}]);
    expect(await findNames({scope: 'suspended'})).toEqual([trainer.name]);
  });

  test('approving a document does not lift a suspension', async () => {
    const trainer = await createDocumentedTrainer(stack);
    await callDesk('POST', `/trainers/${trainer.id}/suspend`, {reason: 'Safety concern'});
    await approveCertificate(trainer);
    expect(await isListed(stack, trainer)).toBe(false);
  });

  test('a deleted account is found by its e-mail address', async () => {
    const trainer = await createApplicant(stack);
    await stack.callApi(trainer, 'DELETE', '/me');
    expect(await findNames({text: trainer.email})).toEqual([trainer.name]);
    expect((await callDesk('GET', `/trainers/${trainer.id}`)).trainer.isDeleted).toBe(true);
  });

  test('a trainer who was suspended after deleting their account needs review on a new one', async () => {
    const trainer = await createApplicant(stack);
    await stack.callApi(trainer, 'DELETE', '/me');
    await callDesk('POST', `/trainers/${trainer.id}/suspend`, {reason: 'Safety concern'});
    await stack.advanceClock(30 * DAY_MS);
    await runRetention(stack);
    const newAccount = await createApplicant(stack, {name: trainer.name, birthDate: trainer.birthDate});
    expect(await submitDocument(stack, newAccount, {kind: 'id'})).toMatchObject({status: 'needs_review', reason: 'This application needs a second look'});
  });

  test('reinstatement lists the trainer again', async () => {
    const trainer = await createDocumentedTrainer(stack);
    await callDesk('POST', `/trainers/${trainer.id}/suspend`, {reason: 'Safety concern'});
    await callDesk('POST', `/trainers/${trainer.id}/reinstate`);
    expect([await isListed(stack, trainer), await listAdminActions()]).toEqual([true, ['trainer_reinstated', 'trainer_suspended']]);
  });
});

describe('reports', () => {
  async function createPastSession() {
    const [trainer, athlete] = [await createDocumentedTrainer(stack), await createAccount(stack)];
    return {trainer, athlete, booking: await insertPaidBooking(stack, {trainer, athlete, startAt: new Date(stack.clock.now() - 4 * HOUR_MS)})};
  }

  const REPORTERS = {
    async problems({athlete, booking}) {
      await stack.callApi(athlete, 'POST', `/bookings/${booking.id}/problem`, {reason: 'no_show', details: ''});
    },
    async reviews({trainer, athlete, booking}) {
      await stack.callApi(athlete, 'PUT', `/bookings/${booking.id}/review`, {stars: 1, text: 'Awful', specialties: []});
      const {items: [review]} = await stack.callApi(trainer, 'GET', `/trainers/${trainer.id}/reviews`);
      await stack.callApi(trainer, 'POST', `/reviews/${review.id}/reply`, {text: 'So were you'});
      await stack.callApi(trainer, 'POST', `/reviews/${review.id}/reports`, {reason: 'abusive'});
    },
    async videos({trainer, athlete}) {
      const video = await createPublishedVideo(stack, trainer);
      await stack.callApi(athlete, 'POST', `/videos/${video.id}/report`, {reason: 'unsafe'});
    },
  };

  test.each([
    ['problems', 'refund', 'booking_refunded'],
    ['problems', 'release', 'booking_released'],
    ['reviews', 'keep', 'review_kept'],
    ['reviews', 'hide', 'review_hidden'],
    ['reviews', 'remove_reply', 'review_reply_removed'],
    ['videos', 'restore', 'video_restored'],
    ['videos', 'remove', 'video_removed'],
  ])('%s: %s closes the report and is audited', async (queue, decision, action) => {
    await REPORTERS[queue](await createPastSession());
    expect((await getCounts())[queue]).toBe(1);
    const {items: [report]} = await callDesk('GET', `/${queue}`);
    await callDesk('POST', `/${queue}/${report.bookingId ?? report.id}/decision`, {decision});
    expect([(await getCounts())[queue], await listAdminActions()]).toEqual([0, [action]]);
  });

  const createReports = (queue, reportCount) => Promise.all(range(reportCount).map(async () => REPORTERS[queue](await createPastSession())));
  const getNextPage = (queue, page) => callDesk('GET', `/${queue}?${new URLSearchParams({cursor: page.nextCursor})}`);

  test.each([['problems', 'release'], ['reviews', 'keep'], ['videos', 'restore']])('%s: paging lists each case once, also after a decision', async (queue, decision) => {
    await createReports(queue, 22);
    const firstPage = await callDesk('GET', `/${queue}`);
    const lastReport = firstPage.items.at(-1);
    await callDesk('POST', `/${queue}/${lastReport.bookingId ?? lastReport.id}/decision`, {decision});
    const secondPage = await getNextPage(queue, firstPage);
    expect([firstPage.items.length, secondPage.items.length, secondPage.nextCursor]).toEqual([20, 2, null]);
    expect(new Set([...firstPage.items, ...secondPage.items].map(({id}) => id)).size).toBe(22);
  });

  test('videos: hidden clips precede older reports across pages', async () => {
    await createReports('videos', 1);
    await stack.advanceClock(MINUTE_MS);
    const author = await createDocumentedTrainer(stack);
    await Promise.all(range(21).map(() => createPublishedVideo(stack, author, {status: 'hidden', reportCount: 3})));
    const secondPage = await getNextPage('videos', await callDesk('GET', '/videos'));
    expect(secondPage.items.map(({isHidden}) => isHidden)).toEqual([true, false]);
  });
});
