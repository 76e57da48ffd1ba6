import sharp, {type Sharp} from 'sharp';
import {FileError, type FileFormat} from '#server/ports/FileReader';
import {MAX_INPUT_PIXELS, MAX_PAGE_SIDE} from './renderLimits';

const JPEG_QUALITY = 90;

sharp.cache(false);

function assertPixelCount({width, height}: {width: number; height: number}): void {
  if (width * height > MAX_INPUT_PIXELS) throw new FileError('too_many_pixels');
}

/** The prebuilt sharp binary has no HEVC decoder. */
async function decodeHeic(file: Buffer): Promise<Sharp> {
  const {default: decode} = await import('heic-decode');
  const images = await decode.all({buffer: file});
  try {
    const [image] = images;
    if (!image) throw new FileError('damaged');
    assertPixelCount(image);
    const {width, height, data} = await image.decode();
    return sharp(data, {raw: {width, height, channels: 4}});
  } finally {
    images.dispose();
  }
}

async function decodeImage(file: Buffer): Promise<Sharp> {
  const image = sharp(file, {limitInputPixels: false, autoOrient: true, failOn: 'error'});
  assertPixelCount(await image.metadata());
  return image;
}

const encodePage = (image: Sharp): Promise<Buffer> => image
  .resize(MAX_PAGE_SIDE, MAX_PAGE_SIDE, {fit: 'inside', withoutEnlargement: true})
  .flatten({background: 'white'})
  .jpeg({quality: JPEG_QUALITY})
  .toBuffer();

export async function renderPages(file: Buffer, format: FileFormat): Promise<Buffer[]> {
  if (format !== 'pdf') return [await encodePage(format === 'heic' ? await decodeHeic(file) : await decodeImage(file))];
  const {rasterizePdf} = await import('./rasterizePdf');
  const pages: Buffer[] = [];
  for await (const image of rasterizePdf(file)) pages.push(await encodePage(image));
  return pages;
}
