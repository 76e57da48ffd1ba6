import sharp from 'sharp';
import {removeBackground} from '../evenLighting';
import {createBlankImage, type GrayImage, WHITE} from '../GrayImage';

/** A page without its paper and shadows, scaled down. */
export interface PageInks {
  /** Every ink is dark, including pale and coloured ones. */
  all: GrayImage;
  /** Only coloured ink is dark. */
  colored: GrayImage;
  /** The size of the images relative to the page. */
  scale: number;
  /** The median letter size in the images. */
  glyphSize: number;
}

const GLYPH_SIZE = 11;
const MAX_SIDE = 1100;
const CHANNEL_COUNT = 3;
/** Relative to the page's longer side. A watermark across the page has strokes up to twice this wide. */
const MAX_STROKE_RADIUS = 0.035;
/** Added to both channels, because the ratio of a dark pixel is mostly noise. */
const RATIO_OFFSET = 48;

function extractChannel(rgb: Uint8Array, channel: number): Uint8Array {
  const pixels = new Uint8Array(rgb.length / CHANNEL_COUNT);
  for (let index = 0; index < pixels.length; index++) pixels[index] = rgb[index * CHANNEL_COUNT + channel]!;
  return pixels;
}

/** `glyphSize` is the median letter size of `page`. */
export async function separateInks(page: Buffer, glyphSize: number): Promise<PageInks> {
  const size = await sharp(page).metadata();
  const scale = Math.min(1, GLYPH_SIZE / glyphSize, MAX_SIDE / Math.max(size.width, size.height));
  const {data: rgb, info: {width, height}} = await sharp(page).resize(Math.ceil(size.width * scale)).toColourspace('srgb').raw()
    .toBuffer({resolveWithObject: true});
  const getChannel = (channel: number): Uint8Array =>
    removeBackground({pixels: extractChannel(rgb, channel), width, height}, MAX_STROKE_RADIUS * Math.max(width, height)).pixels;
  const [red, green, blue] = [getChannel(0), getChannel(1), getChannel(2)];

  const [all, colored] = [createBlankImage(width, height), createBlankImage(width, height)];
  for (let index = 0; index < red.length; index++) {
    const darkest = Math.min(red[index]!, green[index]!, blue[index]!);
    const lightest = Math.max(red[index]!, green[index]!, blue[index]!);
    all.pixels[index] = darkest;
    colored.pixels[index] = (WHITE * (darkest + RATIO_OFFSET)) / (lightest + RATIO_OFFSET);
  }
  return {all, colored, scale, glyphSize: glyphSize * scale};
}
