import {maxBy, meanBy, partition, sortBy, sumBy} from 'es-toolkit';
import {type Component, getHeight, getLongerSide, getWidth, isStroke, labelComponents} from './components';
import {createPipeline, type GrayImage, renderGrayImage, WHITE} from './GrayImage';
import {type InkLayer, separateInks} from './separateInks';
import {type TextGeometry} from './textGeometry';

interface Letter extends Component {
  /** The index of its component. */
  label: number;
  x: number;
  y: number;
  size: number;
}

/** Adjacent letters on one straight line. */
interface LetterRun {
  letters: Letter[];
  letterSize: number;
  /** The size of the page's median letter, at the same scale. */
  glyphSize: number;
  angleDegrees: number;
  /** The component index of each pixel of the page. */
  labels: Int32Array;
  pageWidth: number;
}

const LETTER = {minFill: 0.12, maxAspectRatio: 2.5, maxSizeRatio: 1.8, maxPitch: 1.5, maxLineDistance: 0.3, maxCount: 200};
const MIN_LETTER_COUNT = 3;
const MIN_TILT_DEGREES = 4;
/** Level lettering below this multiple of the median letter size is ordinary text. */
const MIN_LEVEL_STAMP_SCALE = 2;
const MAX_STAMP_COUNT = {tilted: 5, level: 2};
const OCR_LETTER_SIZE = 36;
const OCR_MARGIN = 12;

const isLetter = (component: Component, minSize: number): boolean =>
  component.isInk && getLongerSide(component) >= minSize && component.pixelCount >= LETTER.minFill * getWidth(component) * getHeight(component);

/** Unlike most letters, an I cannot be told from a rule, an edge or wood grain. */
const isWideLetter = (letter: Letter): boolean =>
  isStroke(letter) && getLongerSide(letter) <= LETTER.maxAspectRatio * Math.min(getWidth(letter), getHeight(letter));

function areAdjacent(a: Letter, b: Letter): boolean {
  const size = Math.max(a.size, b.size);
  return size < LETTER.maxSizeRatio * Math.min(a.size, b.size) && Math.hypot(a.x - b.x, a.y - b.y) < LETTER.maxPitch * size;
}

function groupAdjacentLetters(letters: Letter[]): Letter[][] {
  let groups: Letter[][] = [];
  for (const letter of letters) {
    const [adjacentGroups, otherGroups] = partition(groups, (group) => group.some((other) => areAdjacent(letter, other)));
    groups = [...otherGroups, [...adjacentGroups.flat(), letter]];
  }
  return groups;
}

function isOnLine(letter: Letter, a: Letter, b: Letter): boolean {
  const distance = Math.abs((b.x - a.x) * (letter.y - a.y) - (b.y - a.y) * (letter.x - a.x)) / Math.hypot(b.x - a.x, b.y - a.y);
  return distance < LETTER.maxLineDistance * letter.size;
}

const calculateMeanSize = (letters: Letter[]): number => meanBy(letters, ({size}) => size);
const sumAreas = (letters: Letter[]): number => sumBy(letters, ({size}) => size * size);

/** Drops the pictures and headings that a stamp touches. */
function selectCollinearLetters(group: Letter[]): Letter[] {
  const lines = group.flatMap((a, index) => group.slice(index + 1).map((b) => group.filter((letter) => isOnLine(letter, a, b))));
  return maxBy(lines, sumAreas) ?? [];
}

/** The angle of the principal axis of the letters' centres, in degrees. */
function fitLineAngle(letters: Letter[]): number {
  const [meanX, meanY] = [meanBy(letters, ({x}) => x), meanBy(letters, ({y}) => y)];
  const covariance = meanBy(letters, ({x, y}) => (x - meanX) * (y - meanY));
  const varianceDifference = meanBy(letters, ({x, y}) => (x - meanX) ** 2 - (y - meanY) ** 2);
  return (Math.atan2(2 * covariance, varianceDifference) * 90) / Math.PI;
}

function findLetterRuns({image, threshold, glyphSize, minLetterSize}: InkLayer): LetterRun[] {
  const {components, labels} = labelComponents(image.pixels, image.width, threshold);
  const allLetters = components.flatMap((box, label) =>
    (isLetter(box, minLetterSize) ? [{...box, label, x: (box.left + box.right) / 2, y: (box.top + box.bottom) / 2, size: getLongerSide(box)}] : []));
  const lines = groupAdjacentLetters(sortBy(allLetters, ['size']).slice(-LETTER.maxCount)).map(selectCollinearLetters);
  return lines.filter((letters) => letters.length >= MIN_LETTER_COUNT && letters.filter(isWideLetter).length >= letters.length / 2)
    .map((letters) => ({letters, letterSize: calculateMeanSize(letters), glyphSize, angleDegrees: fitLineAngle(letters), labels, pageWidth: image.width}));
}

function drawLetters({letters, labels, pageWidth}: LetterRun): GrayImage {
  const [left, top] = [Math.min(...letters.map((letter) => letter.left)), Math.min(...letters.map((letter) => letter.top))];
  const [width, height] = [Math.max(...letters.map(({right}) => right)) - left + 1, Math.max(...letters.map(({bottom}) => bottom)) - top + 1];
  const letterLabels = new Set(letters.map(({label}) => label));
  const pixels = new Uint8Array(width * height);
  for (let y = 0; y < height; y++) {
    for (let x = 0; x < width; x++) pixels[y * width + x] = letterLabels.has(labels[(top + y) * pageWidth + left + x]!) ? 0 : WHITE;
  }
  return {pixels, width, height};
}

async function drawHorizontally(run: LetterRun): Promise<GrayImage> {
  const image = drawLetters(run);
  const scaled = await renderGrayImage(createPipeline(image).resize(Math.ceil((image.width * OCR_LETTER_SIZE) / run.letterSize)));
  return renderGrayImage(createPipeline(scaled).rotate(-run.angleDegrees, {background: 'white'})
    .extend({top: OCR_MARGIN, bottom: OCR_MARGIN, left: OCR_MARGIN, right: OCR_MARGIN, background: 'white'}));
}

const selectLargestRuns = (runs: LetterRun[], count: number): LetterRun[] =>
  sortBy(runs, [({letters, glyphSize}) => sumAreas(letters) / glyphSize ** 2]).slice(-count);

/**
 * Returns the page's largest runs of lettering, each alone and horizontal, but possibly upside down.
 * OCR of the whole page skips lettering that is tilted, pale or overlaps other text.
 */
export async function isolateStamps(page: Buffer, text: TextGeometry): Promise<GrayImage[]> {
  const runs = (await separateInks(page, text.glyphSize)).flatMap(findLetterRuns);
  const [tiltedRuns, levelRuns] = partition(runs, ({angleDegrees}) => {
    const difference = Math.abs(angleDegrees - text.angleDegrees) % 180;
    return Math.min(difference, 180 - difference) >= MIN_TILT_DEGREES;
  });
  const largeLevelRuns = levelRuns.filter(({letterSize, glyphSize}) => letterSize >= MIN_LEVEL_STAMP_SCALE * glyphSize);
  const stamps = [...selectLargestRuns(tiltedRuns, MAX_STAMP_COUNT.tilted), ...selectLargestRuns(largeLevelRuns, MAX_STAMP_COUNT.level)];
  return Promise.all(stamps.map(drawHorizontally));
}
