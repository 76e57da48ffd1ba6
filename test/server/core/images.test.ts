import sharp from 'sharp';
import {expect, test} from 'vitest';
import {createAccount} from '#dev/factories/createAccount';
import {setUpStack} from '#test/server/support/setUpStack';

const stack = setUpStack();

async function uploadImage(content) {
  const form = new FormData();
  form.append('file', new Blob([content]), 'photo.jpg');
  return stack.sendRequest(await createAccount(stack), 'POST', '/images', form);
}

test('a photo is resized and loses its metadata', async () => {
  const photo = await sharp({create: {width: 1200, height: 900, channels: 3, background: 'teal'}}).withExif({IFD0: {Artist: 'A'}}).jpeg().toBuffer();
  const {body} = await uploadImage(photo);
  const {width, height, exif} = await sharp((await stack.sendRequest(null, 'GET', body.url)).rawBody).metadata();
  expect({width, height, exif}).toEqual({width: 512, height: 512, exif: undefined});
});

test('a file that is not a photo is refused', async () => {
  expect((await uploadImage('<svg xmlns="http://www.w3.org/2000/svg"/>')).body.message).toBe('Choose a JPEG, PNG, WebP or HEIC photo');
});
