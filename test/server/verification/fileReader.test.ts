import {expect, test} from 'vitest';
import {createFileReader} from '#server/adapters/fileReader/createFileReader';
import {readSpecimen} from '#test/specimens/specimenFiles';

const photo = readSpecimen('sidewaysIdCard.jpg');

test('a task that exceeds the timeout is stopped', async () => {
  await expect(createFileReader({timeoutMs: 20, maxMemoryMegabytes: 1024}).recognizeText(photo, 'standard')).rejects.toMatchObject({code: 'too_demanding'});
});

test('a task that exceeds the memory limit is stopped', async () => {
  await expect(createFileReader({timeoutMs: 600_000, maxMemoryMegabytes: 100}).recognizeText(photo, 'standard')).rejects.toMatchObject({code: 'too_demanding'});
});

test('a damaged file does not affect the task queued behind it', async () => {
  const files = createFileReader();
  const results = await Promise.allSettled([files.renderPages(Buffer.from('%PDF-'), 'pdf'), files.renderPages(photo, 'jpg')]);
  expect(results.map(({status}) => status)).toEqual(['rejected', 'fulfilled']);
});

test('a HEIC file that declares too many pixels is refused before decoding', async () => {
  const file = readSpecimen('skewedLicence.heic');
  // The `ispe` box holds a version, the width and the height.
  const boxIndex = file.indexOf('ispe');
  file.writeUInt32BE(9000, boxIndex + 8);
  file.writeUInt32BE(9000, boxIndex + 12);
  await expect(createFileReader().renderPages(file, 'heic')).rejects.toMatchObject({code: 'too_many_pixels'});
});
