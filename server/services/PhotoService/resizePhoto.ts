import {fileTypeFromBuffer} from 'file-type';
import convertHeic from 'heic-convert';
import sharp from 'sharp';
import {createFieldError} from '#server/RequestError';

const SIDE_PIXELS = 512;
const MAX_INPUT_PIXELS = 60_000_000;
const PHOTO_EXTENSIONS = ['jpg', 'png', 'webp', 'heic'];

/** Returns an upright square JPEG without metadata. */
export async function resizePhoto(file: Buffer): Promise<Buffer> {
  const extension = (await fileTypeFromBuffer(file))?.ext ?? '';
  if (!PHOTO_EXTENSIONS.includes(extension)) throw createFieldError('file', 'Choose a JPEG, PNG, WebP or HEIC photo');
  try {
    // The prebuilt sharp binary has no HEVC decoder.
    const input = extension === 'heic' ? await convertHeic({buffer: file, format: 'JPEG'}) : file;
    return await sharp(input, {limitInputPixels: MAX_INPUT_PIXELS, autoOrient: true})
      .resize(SIDE_PIXELS, SIDE_PIXELS)
      .flatten({background: 'white'})
      .jpeg({quality: 82})
      .toBuffer();
  } catch {
    throw createFieldError('file', 'That photo is damaged or too large. Try another one.');
  }
}
