import sharp, {type Sharp} from 'sharp';
import {evenLighting, removeBackground, removeThinStrokes} from './evenLighting';
import {type GrayImage, renderGrayImage, WHITE} from './GrayImage';

/** The pixels of `image` that are darker than `threshold` are one kind of ink. */
export interface InkLayer {
  image: GrayImage;
  threshold: number;
  /** The median letter size at the scale of `image`. */
  glyphSize: number;
  minLetterSize: number;
}

interface InkSettings {
  glyphSize: number;
  minLetterSize: number;
  thresholds: number[];
}

const [RED, GREEN, BLUE] = [0, 1, 2];
const CHANNEL_COUNT = 3;
/** The level of a colourless pixel, which leaves room for backgrounds of the opposite colour. */
const NEUTRAL_LEVEL = 170;
/** Added to both channels, because the ratio of a dark pixel is mostly noise. */
const RATIO_OFFSET = 24;

// Sizes are in pixels, on a page scaled so that its median letter has `glyphSize`.
// A low threshold separates a strong stamp from what is under it, and a high one finds a faint stamp.
const GRAY: InkSettings = {glyphSize: 9, minLetterSize: 13, thresholds: [0.7 * WHITE, 0.9 * WHITE]};
const WATERMARK = {closingRadius: 2, minLetterSize: 24, minLevel: 0.65 * WHITE, threshold: 0.95 * WHITE};
const SMALL_COLOR: InkSettings = {glyphSize: 10, minLetterSize: 8, thresholds: [0.7 * WHITE, 0.82 * WHITE, 0.93 * WHITE]};
/** At this scale, body text is too blurred to cut the letters of a watermark into stripes. */
const LARGE_COLOR: InkSettings = {glyphSize: 3, minLetterSize: 10, thresholds: [0.88 * WHITE, 0.96 * WHITE]};

async function scalePage(page: Buffer, scale: number): Promise<Sharp> {
  const {width} = await sharp(page).metadata();
  return sharp(page).resize(Math.ceil(width * Math.min(1, scale)));
}

/** Ink that absorbs `darkChannel` and reflects `lightChannel` is dark in the result, whereas black text and shadows vanish. */
function divideChannels(rgb: Uint8Array, darkChannel: number, lightChannel: number): Uint8Array {
  const pixels = new Uint8Array(rgb.length / CHANNEL_COUNT);
  for (let index = 0; index < pixels.length; index++) {
    const offset = index * CHANNEL_COUNT;
    pixels[index] = Math.min(WHITE, (NEUTRAL_LEVEL * (rgb[offset + darkChannel]! + RATIO_OFFSET)) / (rgb[offset + lightChannel]! + RATIO_OFFSET));
  }
  return pixels;
}

async function separateThickInks(page: Buffer, glyphSize: number): Promise<InkLayer[]> {
  const gray = await renderGrayImage(await scalePage(page, GRAY.glyphSize / glyphSize));
  const stampImage = evenLighting(removeThinStrokes(gray, 1));
  // Ink that is darker than a watermark is erased, so that it does not join the watermark's letters.
  const watermarkImage = removeBackground(removeThinStrokes(gray, WATERMARK.closingRadius));
  const palePixels = watermarkImage.pixels.map((level) => (level < WATERMARK.minLevel ? WHITE : level));
  return [
    ...GRAY.thresholds.map((threshold) => ({...GRAY, image: stampImage, threshold})),
    {...WATERMARK, image: {...watermarkImage, pixels: palePixels}, glyphSize: GRAY.glyphSize},
  ];
}

async function separateColoredInks(page: Buffer, glyphSize: number, settings: InkSettings): Promise<InkLayer[]> {
  const scaled = await scalePage(page, settings.glyphSize / glyphSize);
  const {data: rgb, info: {width, height}} = await scaled.toColourspace('srgb').raw().toBuffer({resolveWithObject: true});
  return [divideChannels(rgb, GREEN, RED), divideChannels(rgb, RED, BLUE)].map((pixels) => removeBackground({pixels, width, height}))
    .flatMap((image) => settings.thresholds.map((threshold) => ({...settings, image, threshold})));
}

/** Separates stamps from body text by their thick strokes, and by their red or blue colour. `glyphSize` is the median letter size of `page`. */
export async function separateInks(page: Buffer, glyphSize: number): Promise<InkLayer[]> {
  const colorLayers = [SMALL_COLOR, LARGE_COLOR].map((settings) => separateColoredInks(page, glyphSize, settings));
  return (await Promise.all([separateThickInks(page, glyphSize), ...colorLayers])).flat();
}
