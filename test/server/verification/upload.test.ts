import {readdir, readFile} from 'node:fs/promises';
import path from 'node:path';
import {MAX_FILE_BYTES} from '@repside/contract/limits';
import sharp from 'sharp';
import {describe, expect, test, vi} from 'vitest';
import {createAccount} from '#dev/factories/createAccount';
import {FileError} from '#server/ports/FileReader';
import {setUpStack} from '#test/server/support/setUpStack';
import {buildTextPdf, readSpecimen} from '#test/specimens/specimenFiles';
import {createApplicant, createDocumentedTrainer, getLatestDocument, isListed, submitDocument, submitFile, uploadFile} from './support/documentActions';

const stack = setUpStack();

const listCertificateLines = (name) => ['Background Check Report', `Candidate: ${name}`, 'Result: Clear', 'Expires: June 30, 2029'];

describe('reading real files', () => {
  test.each([
    ['sidewaysIdCard.jpg', 'id', 'Terrence Boxhall Jr.', '1978-12-21', {status: 'approved', expiry: '2030-01-21'}],
    ['upsideDownPassport.jpg', 'id', 'Tobias Quillfeather', '1999-10-16', {status: 'approved', expiry: '2029-12-02'}],
    ['skewedLicence.heic', 'id', 'Noelle Fenwarden', '1978-08-21', {status: 'approved', expiry: '2031-05-15'}],
    ['blurredLicence.jpg', 'id', 'Owen Larkspear', '1988-01-26', {status: 'needs_review', reason: 'The text couldn’t be read'}],
    ['shadedCertificate.jpg', 'background', 'Dante D’Orsello', '1974-09-04', {status: 'approved', expiry: '2028-08-13'}],
    ['expiredCertificate.pdf', 'background', 'Felix Norrowby', '1998-11-16', {status: 'rejected', reason: 'Document expired'}],
  ])('%s', async (fileName, kind, name, birthDate, expected) => {
    expect(await submitFile(stack, await createApplicant(stack, {name, birthDate}), kind, readSpecimen(fileName))).toMatchObject(expected);
  });

  test('the fields of a PDF can be on different pages', async () => {
    const lines = listCertificateLines('Paula Whitcombe');
    const file = buildTextPdf([lines.slice(0, 2), lines.slice(2)]);
    expect(await submitFile(stack, await createApplicant(stack, {name: 'Paula Whitcombe'}), 'background', file)).toMatchObject({status: 'approved', pageCount: 2});
  });

  test('a failing search on a later page sends the PDF to review', async () => {
    const file = buildTextPdf([listCertificateLines('Omar Redfern'), ['County criminal search: Record found']]);
    expect((await submitFile(stack, await createApplicant(stack, {name: 'Omar Redfern'}), 'background', file)).reason).toBe('The result isn’t a clear pass');
  });

  test('invisible text in a PDF is not read', async () => {
    const file = buildTextPdf([listCertificateLines('Vera Holloway')], {isInvisible: true});
    expect((await submitFile(stack, await createApplicant(stack, {name: 'Vera Holloway'}), 'background', file)).status).toBe('needs_review');
  });
});

describe('status', () => {
  test('an upload is pending until the job has read it', async () => {
    const {body} = await uploadFile(stack, await createApplicant(stack), 'background', readSpecimen('expiredCertificate.pdf'));
    expect(body.status).toBe('pending');
  });

  test('a trainer is listed only once both documents are approved', async () => {
    const trainer = await createApplicant(stack, {name: 'Nina Calloway'});
    await submitDocument(stack, trainer, {kind: 'id'});
    expect(await isListed(stack, trainer)).toBe(false);
    await submitDocument(stack, trainer, {kind: 'background'});
    expect(await isListed(stack, trainer)).toBe(true);
    expect(stack.mail.listMessagesTo(trainer.email).map(({subject}) => subject)).toEqual(['Your ID is approved', 'You’re verified']);
  });

  test('a document on which the reader fails goes to review', async () => {
    vi.spyOn(stack.context.files, 'recognizeText').mockRejectedValueOnce(new FileError('too_demanding'));
    expect((await submitDocument(stack, await createApplicant(stack, {name: 'Lars Ottervik'}), {kind: 'id'})).status).toBe('needs_review');
  });

  test('an expired document can be replaced', async () => {
    const trainer = await createApplicant(stack, {name: 'Hugo Brandreth'});
    await submitDocument(stack, trainer, {kind: 'background', expiry: '2027-02-28'});
    expect(await stack.callApi(trainer, 'GET', '/verification')).toMatchObject({status: 'rejected', reason: 'Document expired'});
    expect((await submitDocument(stack, trainer, {kind: 'background'})).status).toBe('approved');
  });

  test('sending the same file twice keeps one document', async () => {
    const trainer = await createApplicant(stack, {name: 'Ada Penhallow'});
    const first = await submitDocument(stack, trainer, {kind: 'id'});
    expect(await submitDocument(stack, trainer, {kind: 'id'})).toEqual(first);
  });

  test('a file that another account has sent needs review, even with other metadata', async () => {
    const file = buildTextPdf([listCertificateLines('Sam Twinning')]);
    await submitFile(stack, await createApplicant(stack, {name: 'Sam Twinning'}), 'background', file);
    const copy = Buffer.concat([file, Buffer.from('\n% copy')]);
    expect((await submitFile(stack, await createApplicant(stack, {name: 'Sam Twinning'}), 'background', copy)).reason).toBe('This file needs a second look');
  });

  test.each([['result_not_passing', 'Rex Dunmore'], ['marked_invalid', 'Ivo Stanwick']])('a clear certificate after one flagged %s needs review', async (flag, name) => {
    const trainer = await createDocumentedTrainer(stack, {flags: [flag]}, {name});
    expect((await submitDocument(stack, trainer, {kind: 'background'})).reason).toBe('An earlier document or account raised a concern');
  });
});

describe('refusals', () => {
  const createHugePng = () => sharp({create: {width: 8000, height: 8000, channels: 3, background: 'white'}}).png({compressionLevel: 1}).toBuffer();

  test.each([
    ['an empty file', () => '', /isn’t a photo or a PDF/],
    ['text named as a JPEG', () => 'Result: Clear', /isn’t a photo or a PDF/],
    ['a truncated JPEG', () => readSpecimen('sidewaysIdCard.jpg').subarray(0, 9000), /damaged/],
    ['a truncated HEIC', () => readSpecimen('skewedLicence.heic').subarray(0, 900), /damaged/],
    ['a corrupt PDF', () => '%PDF-1.7\nnothing else', /damaged/],
    ['a PDF with a password', () => readSpecimen('passwordProtected.pdf'), /has a password/],
    ['a PDF of 11 pages', () => buildTextPdf(Array(11).fill(['Page'])), /more than 10 pages/],
    ['a picture of 64 megapixels', createHugePng, /too large/],
    ['a file over the size limit', () => Buffer.alloc(MAX_FILE_BYTES + 1), /over 15 MB/],
  ])('%s is refused and leaves no document', async (description, createContent, message) => {
    const trainer = await createApplicant(stack);
    expect((await uploadFile(stack, trainer, 'id', await createContent())).body.message).toMatch(message);
    expect(await getLatestDocument(stack, trainer, 'id')).toBeNull();
  });

  test('the 13th upload in an hour is refused', async () => {
    const trainer = await createApplicant(stack);
    for (let count = 0; count < 12; count++) await uploadFile(stack, trainer, 'id', 'text');
    expect((await uploadFile(stack, trainer, 'id', 'text')).status).toBe(429);
  });
});

describe('privacy', () => {
  test('neither the stored page nor the stored text is readable', async () => {
    const {id} = await submitDocument(stack, await createApplicant(stack, {name: 'Cora Vexley'}), {kind: 'id'});
    const directory = stack.context.media.resolvePath(`documents/${id}`);
    const [fileName] = await readdir(directory);
    await expect(sharp(await readFile(path.join(directory, fileName))).metadata()).rejects.toThrow('unsupported image format');
    const {rows: [row]} = await stack.context.pool.query('select * from verification_documents where id = $1', [id]);
    expect(JSON.stringify(row) + Buffer.from(row.extracted, 'base64')).not.toMatch(/vexley/i);
  });

  test('only the owner and admins can see a page', async () => {
    const owner = await createDocumentedTrainer(stack);
    const viewers = [owner, await createAccount(stack, {role: 'admin'}), await createApplicant(stack), await createAccount(stack, {role: 'parent'}), null];
    const responses = await Promise.all(viewers.map((viewer) => stack.sendRequest(viewer, 'GET', `/verification/docs/${owner.certificateId}/pages/1`)));
    expect(responses.map(({status}) => status)).toEqual([200, 200, 404, 403, 401]);
  });

  test('a page past the last one is not found', async () => {
    const owner = await createDocumentedTrainer(stack);
    expect((await stack.sendRequest(owner, 'GET', `/verification/docs/${owner.certificateId}/pages/2`)).status).toBe(404);
  });
});

test('a HEIC profile photo becomes a square JPEG', async () => {
  const form = new FormData();
  form.append('file', new Blob([readSpecimen('skewedLicence.heic')]), 'photo.heic');
  const {url} = await stack.callApi(await createAccount(stack), 'POST', '/images', form);
  expect(await sharp((await stack.sendRequest(null, 'GET', url)).rawBody).metadata()).toMatchObject({format: 'jpeg', width: 512, height: 512});
});
