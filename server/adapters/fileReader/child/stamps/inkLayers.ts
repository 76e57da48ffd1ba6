import {clamp} from 'es-toolkit';
import {createBlankImage, createPipeline, type GrayImage, renderGrayImage, WHITE} from '../GrayImage';
import {erodeImage, removeThinStrokes} from '../morphology';
import {enclosePoints, listCorners, type RotatedBox} from '../RotatedBox';
import {type PageInks} from './separateInks';

/** One way to separate stamps from the rest of the page: the pixels of `image` that are darker than `threshold`. */
export interface InkLayer {
  image: GrayImage;
  threshold: number;
}

/** Relative to a word's height. Its strokes are at most twice this wide. */
const WORD_STROKE_RADIUS = 0.14;
const WORD_MARGIN = 3;
/** Table rules and security patterns are at most twice this wide. */
const RULE_RADIUS = 1;
const WEAR_BLUR_SIGMA = 1.5;
/** The holes of a perforated word join when each grows by this much. */
const PERFORATION_RADIUS = 2;
/** Darker ink, such as a portrait's, would join the letters of a watermark. */
const MIN_PALE_LEVEL = 0.62 * WHITE;

/** False outside the layer. */
export const isInkAt = ({image: {pixels, width, height}, threshold}: InkLayer, x: number, y: number): boolean =>
  x >= 0 && x < width && y >= 0 && y < height && pixels[Math.floor(y) * width + Math.floor(x)]! < threshold;

/** Removes the strokes of one word from `image`, and keeps the wider strokes of a stamp under it. */
function eraseWord(image: GrayImage, word: RotatedBox): void {
  const bounds = enclosePoints(listCorners(word), 0);
  const [left = 0, right = 0] = [-1, 1].map((side) => clamp(Math.round(bounds.x + side * (bounds.width / 2 + WORD_MARGIN)), 0, image.width));
  const [top = 0, bottom = 0] = [-1, 1].map((side) => clamp(Math.round(bounds.y + side * (bounds.height / 2 + WORD_MARGIN)), 0, image.height));
  const area = createBlankImage(right - left, bottom - top);
  for (let y = top; y < bottom; y++) area.pixels.set(image.pixels.subarray(y * image.width + left, y * image.width + right), (y - top) * area.width);
  const {pixels} = removeThinStrokes(area, Math.ceil(WORD_STROKE_RADIUS * word.height));
  for (let y = top; y < bottom; y++) image.pixels.set(pixels.subarray((y - top) * area.width, (y - top + 1) * area.width), y * image.width + left);
}

function eraseWords(image: GrayImage, words: RotatedBox[]): GrayImage {
  const result = {...image, pixels: image.pixels.slice()};
  for (const word of words) eraseWord(result, word);
  return result;
}

function eraseDarkInk(image: GrayImage): GrayImage {
  const pixels = image.pixels.slice();
  for (let index = 0; index < pixels.length; index++) if (pixels[index]! < MIN_PALE_LEVEL) pixels[index] = WHITE;
  return {...image, pixels};
}

const blurImage = (image: GrayImage): Promise<GrayImage> => renderGrayImage(createPipeline(image).blur(WEAR_BLUR_SIGMA));

const createLayers = (image: GrayImage, thresholds: number[]): InkLayer[] => thresholds.map((threshold) => ({image, threshold: threshold * WHITE}));

/** A low threshold separates a strong stamp from what is under it, and a high one finds a faint stamp. `words` are the boxes of the text already read. */
export async function listInkLayers({all, colored}: PageInks, words: RotatedBox[]): Promise<InkLayer[]> {
  const unread = eraseWords(all, words);
  const thick = removeThinStrokes(unread, RULE_RADIUS);
  // Blurring joins the specks of a worn rubber stamp.
  const [blurredUnread, blurredColored] = await Promise.all([blurImage(unread), blurImage(eraseWords(colored, words))]);
  return [
    ...createLayers(unread, [0.5, 0.8]),
    ...createLayers(blurredUnread, [0.7, 0.88]),
    ...createLayers(erodeImage(unread, PERFORATION_RADIUS), [0.5]),
    ...createLayers(thick, [0.7, 0.86]),
    ...createLayers(eraseDarkInk(thick), [0.94]),
    ...createLayers(colored, [0.5, 0.7, 0.88]),
    ...createLayers(blurredColored, [0.8, 0.95]),
  ];
}
