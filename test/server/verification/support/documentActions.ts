import {createAccount} from '#dev/factories/createAccount';
import {createTrainer} from '#dev/factories/createTrainer';
import {insertPaidBooking} from '#dev/factories/insertBooking';
import {buildDocumentContent, insertDocument} from '#dev/factories/insertDocument';
import {drawSampleDocument} from '#dev/samples/documents/drawSampleDocument';

/** A trainer with a complete profile and no documents. */
export const createApplicant = (stack, options = {}) => createTrainer(stack, {...options, profile: {verification: 'none', verifiedUntil: null}});

/** A trainer with both documents stored. `certificateOptions` can flag the certificate or change its expiry. */
export async function createDocumentedTrainer(stack, certificateOptions = {}, trainerOptions = {}) {
  const trainer = await createApplicant(stack, trainerOptions);
  const idDocumentId = await insertDocument(stack, trainer, {kind: 'id', expiry: '2031-01-01'});
  return {...trainer, idDocumentId, certificateId: await insertDocument(stack, trainer, {kind: 'background', ...certificateOptions})};
}

export function uploadFile(stack, trainer, kind, content) {
  const form = new FormData();
  form.append('kind', kind);
  form.append('file', new Blob([content], {type: 'image/jpeg'}), 'upload.jpg');
  return stack.sendRequest(trainer, 'POST', '/verification/docs', form);
}

export async function getLatestDocument(stack, trainer, kind) {
  const {requirements} = await stack.callApi(trainer, 'GET', '/verification');
  return requirements.find((requirement) => requirement.kind === kind).latestDocument;
}

/** Uploads `content`, runs the reading job and returns the document. */
export async function submitFile(stack, trainer, kind, content) {
  await uploadFile(stack, trainer, kind, content);
  await stack.runDueJobs();
  return getLatestDocument(stack, trainer, kind);
}

export const submitDocument = async (stack, trainer, options) =>
  submitFile(stack, trainer, options.kind, await drawSampleDocument(buildDocumentContent(stack, trainer, options)));

export const isListed = async (stack, trainer) => (await stack.sendRequest(await createAccount(stack), 'GET', `/trainers/${trainer.id}`)).status === 200;

export const bookSession = async (stack, trainer, startAt) =>
  insertPaidBooking(stack, {trainer, athlete: await createAccount(stack), startAt: new Date(startAt)});

/** Settles payments, then returns the booking's status and what its ledger says was refunded. */
export async function getBookingOutcome(stack, booking) {
  await stack.runDueJobs();
  const {rows} = await stack.context.pool.query(`select status,
    (select coalesce(sum(amount_cents), 0)::int from ledger_entries where booking_id = $1 and kind = 'refund') as "refundedCents" from bookings where id = $1`, [booking.id]);
  return rows[0];
}
