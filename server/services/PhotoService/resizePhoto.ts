import sharp from 'sharp';
import {type ServerContext} from '#server/ServerContext';
import {type AcceptedFormats, renderUpload} from './renderUpload';

const SIDE_PIXELS = 512;
const PHOTO_FORMATS: AcceptedFormats = {formats: ['jpg', 'png', 'webp', 'heic'], message: 'Choose a JPEG, PNG, WebP or HEIC photo'};

/** Returns an upright square JPEG without metadata. */
export async function resizePhoto({files}: ServerContext, file: Buffer): Promise<Buffer> {
  const [photo] = await renderUpload(files, file, PHOTO_FORMATS);
  return sharp(photo).resize(SIDE_PIXELS, SIDE_PIXELS).jpeg({quality: 82}).toBuffer();
}
