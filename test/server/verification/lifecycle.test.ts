import {existsSync} from 'node:fs';
import {DAY_MS} from '@repside/contract/time';
import {describe, expect, test, vi} from 'vitest';
import {buildBookingRequest} from '#dev/factories/buildBookingRequest';
import {addCard, createAccount} from '#dev/factories/createAccount';
import {insertDocument} from '#dev/factories/insertDocument';
import {setUpStack} from '#test/server/support/setUpStack';
import {bookSession, createApplicant, createDocumentedTrainer, getBookingOutcome, isListed, submitDocument} from './support/documentActions';

const stack = setUpStack();

const advanceTo = (instant) => stack.advanceClock(new Date(instant) - stack.clock.now());
const getStatus = (trainer) => stack.callApi(trainer, 'GET', '/verification');
const hasStoredPages = (documentId) => existsSync(stack.context.media.resolvePath(`documents/${documentId}`));

const editProfile = ({name, username, birthDate, zip, token}, changes) =>
  stack.callApi({token}, 'PUT', '/me/profile', {name, username, birthDate, zip, avatarImageId: null, ...changes});

async function listSubjectsAfterJob(trainer, jobName) {
  await stack.runScheduledJob(jobName);
  await stack.runDueJobs();
  return stack.mail.listMessagesTo(trainer.email).map(({subject}) => subject);
}

describe('reminders', () => {
  test('one reminder goes out 30 days before the expiry day', async () => {
    const trainer = await createDocumentedTrainer(stack, {expiry: '2027-04-01'});
    expect(await listSubjectsAfterJob(trainer, 'send_renewal_reminders')).toEqual([]);
    for (const day of ['2027-03-02T16:00Z', '2027-03-03T16:00Z']) {
      await advanceTo(day);
      expect(await listSubjectsAfterJob(trainer, 'send_renewal_reminders')).toEqual(['Time to renew your background check']);
    }
  });

  test('a trainer who has renewed gets no reminder', async () => {
    const trainer = await createDocumentedTrainer(stack, {expiry: '2027-03-20'});
    await insertDocument(stack, trainer, {kind: 'background'});
    expect(await listSubjectsAfterJob(trainer, 'send_renewal_reminders')).toEqual([]);
  });
});

describe('lapse', () => {
  test('a trainer is hidden at the end of the expiry day in their own time zone', async () => {
    const trainer = await createDocumentedTrainer(stack, {expiry: '2027-03-05'});
    await advanceTo('2027-03-06T05:59Z');
    await stack.runScheduledJob('lapse_documents');
    expect(await isListed(stack, trainer)).toBe(true);
    await advanceTo('2027-03-06T06:00Z');
    await stack.runScheduledJob('lapse_documents');
    expect(await isListed(stack, trainer)).toBe(false);
    expect(await getStatus(trainer)).toMatchObject({status: 'rejected', reason: 'Document expired'});
  });

  test('no time is offered after the expiry day', async () => {
    const trainer = await createDocumentedTrainer(stack, {expiry: '2027-03-05'});
    const days = await stack.callApi(trainer, 'GET', `/trainers/${trainer.id}/slots?minutes=60`);
    expect(days.findLast(({starts}) => starts.length > 0).date).toBe('2027-03-05');
  });

  test('an uncovered session is cancelled with a full refund', async () => {
    const trainer = await createDocumentedTrainer(stack, {expiry: '2027-03-05'});
    const booking = await bookSession(stack, trainer, '2027-03-06T15:00Z');
    await advanceTo('2027-03-06T06:00Z');
    await stack.runScheduledJob('lapse_documents');
    expect(await getBookingOutcome(stack, booking)).toEqual({status: 'cancelled', refundedCents: 6000});
  });
});

describe('renewal', () => {
  test('an approved renewal leaves no gap', async () => {
    const trainer = await createDocumentedTrainer(stack, {expiry: '2027-03-05'}, {name: 'Wanda Tilbrook'});
    await submitDocument(stack, trainer, {kind: 'background'});
    await advanceTo('2027-03-07T00:00Z');
    await stack.runScheduledJob('lapse_documents');
    expect(await isListed(stack, trainer)).toBe(true);
  });

  test('a rejected renewal leaves the valid document in force', async () => {
    const trainer = await createDocumentedTrainer(stack, {}, {name: 'Boris Kettleby'});
    expect((await submitDocument(stack, trainer, {kind: 'background', expiry: '2027-01-01'})).status).toBe('rejected');
    expect(await isListed(stack, trainer)).toBe(true);
  });

  test('a replaced document’s pages are deleted after 90 days', async () => {
    const trainer = await createDocumentedTrainer(stack, {expiry: '2027-03-01'});
    const renewalId = await insertDocument(stack, trainer, {kind: 'background'});
    await stack.advanceClock(DAY_MS);
    await stack.runScheduledJob('lapse_documents');
    await stack.advanceClock(90 * DAY_MS);
    await stack.runScheduledJob('purge_replaced_documents');
    expect([trainer.certificateId, renewalId].map(hasStoredPages)).toEqual([false, true]);
  });
});

describe('profile changes', () => {
  test('a new name hides the trainer until the documents have been read again', async () => {
    const trainer = await createDocumentedTrainer(stack, {}, {name: 'Greta Sandoval'});
    await editProfile(trainer, {name: 'Greta M. Sandoval'});
    expect(await isListed(stack, trainer)).toBe(false);
    await stack.runDueJobs();
    expect(await isListed(stack, trainer)).toBe(true);
  });

  test('a trainer cannot confirm a request during the recheck', async () => {
    const [trainer, athlete] = [await createDocumentedTrainer(stack), await createAccount(stack)];
    const request = buildBookingRequest({trainer, athlete, startAt: '2027-03-04T16:00Z', cardId: await addCard(stack, athlete)});
    const {id} = await stack.callApi(athlete, 'POST', '/bookings', request);
    await editProfile(trainer, {name: 'Someone Else'});
    expect((await stack.sendRequest(trainer, 'POST', `/bookings/${id}/confirm`, {})).body.message).toMatch(/verif/i);
  });

  test('a birth date that the ID does not show needs review', async () => {
    const trainer = await createDocumentedTrainer(stack, {}, {name: 'Piers Longmead'});
    await editProfile(trainer, {birthDate: '1980-01-02'});
    await stack.runDueJobs();
    expect((await getStatus(trainer)).status).toBe('needs_review');
  });

  test('a name that changes while the document is being read is not approved', async () => {
    const trainer = await createApplicant(stack, {name: 'Tomas Eastlake'});
    const {recognizeText} = stack.context.files;
    vi.spyOn(stack.context.files, 'recognizeText').mockImplementationOnce(async (page, pass) => {
      await editProfile(trainer, {name: 'Someone Else'});
      return recognizeText(page, pass);
    });
    expect((await submitDocument(stack, trainer, {kind: 'id'})).reason).toBe('The name doesn’t match the profile');
  });

  test('sessions are refunded once one is a day away and the recheck is still open', async () => {
    const trainer = await createDocumentedTrainer(stack, {flags: ['name_mismatch']});
    const booking = await bookSession(stack, trainer, '2027-03-03T15:00Z');
    await stack.runScheduledJob('cancel_unverified_sessions');
    expect((await getBookingOutcome(stack, booking)).status).toBe('confirmed');
    await stack.advanceClock(DAY_MS);
    await stack.runScheduledJob('cancel_unverified_sessions');
    expect(await getBookingOutcome(stack, booking)).toEqual({status: 'cancelled', refundedCents: 6000});
  });
});

describe('account data', () => {
  test('the download holds what was read', async () => {
    const trainer = await createDocumentedTrainer(stack, {result: 'Green Light'});
    expect(JSON.stringify(await stack.callApi(trainer, 'GET', '/me/export'))).toContain('Green Light');
  });

  test('erasing an account deletes its documents', async () => {
    const trainer = await createDocumentedTrainer(stack);
    await stack.callApi(trainer, 'DELETE', '/me');
    await stack.advanceClock(31 * DAY_MS);
    await stack.runScheduledJob('enforce_retention');
    await stack.runDueJobs();
    const {rowCount} = await stack.context.pool.query('select from verification_documents where trainer_id = $1', [trainer.id]);
    expect({rowCount, hasPages: hasStoredPages(trainer.idDocumentId)}).toEqual({rowCount: 0, hasPages: false});
  });
});
