import {maxBy, meanBy, minBy, partition, sortBy} from 'es-toolkit';
import {type Component, getHeight, getLongerSide, getWidth, labelComponents} from './components';
import {evenLighting, removeThinStrokes} from './evenLighting';
import {createPipeline, type GrayImage, renderGrayImage, WHITE} from './GrayImage';

interface Letter {
  /** The index of its component. */
  label: number;
  x: number;
  y: number;
  size: number;
}

/** The page is scaled so that its median letter has this size, in pixels. Strokes of body text are then thin enough to remove. */
const BODY_GLYPH_SIZE = 9;
/** The first separates a dark stamp from the text under it. The second finds a pale watermark. */
const INK_THRESHOLDS = [0.7 * WHITE, 0.9 * WHITE];
const LETTER = {minSide: 2 * BODY_GLYPH_SIZE, minFill: 0.15, maxSizeRatio: 1.8, maxPitch: 1.4};
const MIN_LETTER_COUNT = 3;
const MAX_STAMPS_PER_THRESHOLD = 2;
const OCR_LETTER_SIZE = 36;
const OCR_MARGIN = 12;

const isLargeLetter = (component: Component): boolean =>
  component.isInk && getLongerSide(component) >= LETTER.minSide && component.pixelCount >= LETTER.minFill * getWidth(component) * getHeight(component);

function areAdjacent(a: Letter, b: Letter): boolean {
  const size = Math.max(a.size, b.size);
  return size < LETTER.maxSizeRatio * Math.min(a.size, b.size) && Math.hypot(a.x - b.x, a.y - b.y) < LETTER.maxPitch * size;
}

const calculateMeanSize = (letters: Letter[]): number => meanBy(letters, ({size}) => size);

/** Groups adjacent letters, and returns the groups with the largest ones. */
function groupLetters(letters: Letter[]): Letter[][] {
  let groups: Letter[][] = [];
  for (const letter of letters) {
    const [adjacentGroups, otherGroups] = partition(groups, (group) => group.some((other) => areAdjacent(letter, other)));
    groups = [...otherGroups, [...adjacentGroups.flat(), letter]];
  }
  return sortBy(groups.filter((group) => group.length >= MIN_LETTER_COUNT), [calculateMeanSize]).slice(-MAX_STAMPS_PER_THRESHOLD);
}

async function drawHorizontally(letters: Letter[], labels: Int32Array, {width, height}: GrayImage): Promise<GrayImage> {
  const letterLabels = new Set(letters.map(({label}) => label));
  const pixels = new Uint8Array(labels.length);
  for (let index = 0; index < labels.length; index++) pixels[index] = letterLabels.has(labels[index]!) ? 0 : WHITE;
  const [first, last] = [minBy(letters, ({x}) => x)!, maxBy(letters, ({x}) => x)!];
  const angleDegrees = (Math.atan2(last.y - first.y, last.x - first.x) * 180) / Math.PI;
  const cropped = await renderGrayImage(createPipeline({pixels, width, height}).trim({background: 'white'}));
  const scaled = await renderGrayImage(createPipeline(cropped).resize(Math.ceil((cropped.width * OCR_LETTER_SIZE) / calculateMeanSize(letters))));
  return renderGrayImage(createPipeline(scaled).rotate(-angleDegrees, {background: 'white'})
    .extend({top: OCR_MARGIN, bottom: OCR_MARGIN, left: OCR_MARGIN, right: OCR_MARGIN, background: 'white'}));
}

/**
 * Returns the page's largest runs of lettering, each alone and horizontal, but possibly upside down.
 * OCR of the whole page skips lettering that is diagonal or overlaps other text. `glyphSize` is the median letter size of `page`.
 */
export async function isolateStamps(page: GrayImage, glyphSize: number): Promise<GrayImage[]> {
  const scaled = await renderGrayImage(createPipeline(page).resize(Math.ceil(page.width * Math.min(1, BODY_GLYPH_SIZE / glyphSize))));
  const image = evenLighting(removeThinStrokes(scaled));
  return Promise.all(INK_THRESHOLDS.flatMap((inkThreshold) => {
    const {components, labels} = labelComponents(image.pixels, image.width, inkThreshold);
    const letters = components.flatMap((box, label) =>
      (isLargeLetter(box) ? [{label, x: (box.left + box.right) / 2, y: (box.top + box.bottom) / 2, size: getLongerSide(box)}] : []));
    return groupLetters(letters).map((group) => drawHorizontally(group, labels, image));
  }));
}
