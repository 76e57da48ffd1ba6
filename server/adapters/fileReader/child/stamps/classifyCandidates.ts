import {sumBy, zip} from 'es-toolkit';
import {areOverlapping, measureTilt, type RotatedBox} from '../RotatedBox';
import {type Candidate, countStrokes, scanLine} from './Candidate';

/** The page's own text, in the coordinates of the ink layers. */
export interface BodyText {
  words: RotatedBox[];
  angleDegrees: number;
  /** The median letter size. */
  glyphSize: number;
}

/** In median letter sizes. */
const MIN_HEIGHT = {level: 1.3, largeWord: 2.5, largeBlock: 3.5, hugeWord: 4.5, largeFragment: 6};
const TILT_DEGREES = {slight: 4, steep: 10, vertical: 82};
/** In median letter sizes. The angle of a shorter box is less precise. */
const MIN_PRECISE_WIDTH = 8;
/** Real lettering shows in many layers, whereas a chance alignment in a portrait or a pattern shows in one or two. */
export const MIN_AGREEING_CANDIDATE_COUNT = 3;
const MIN_WORD_LETTER_COUNT = 4;
/** Relative to a candidate, the size of the words that explain it. A tilted candidate must match them closely, because stamps cross the text. */
const COVERING_WORDS = {minWidth: 0.6, minHeightIfLevel: 0.3, minHeightIfTilted: 0.65};
const SCAN_LINE_OFFSETS = [-0.3, 0, 0.3];
/** Of the positions along a word that have ink, the share that can have it at every height. */
const MAX_STEM_SHARE = 0.72;
const MAX_WORD_FILL = 0.55;
/** For each length of the box that equals its height. */
const MAX_STROKE_DENSITY = 3;
const TEXTURE = {offsets: [0.7, 1.1, 1.5, 1.9], minStrokeShare: 0.5};

const getTilt = ({box}: Candidate, text: BodyText): number => measureTilt(box.angleDegrees, text.angleDegrees);

const isTilted = (candidate: Candidate, text: BodyText): boolean =>
  getTilt(candidate, text) >= TILT_DEGREES.slight * Math.max(1, (MIN_PRECISE_WIDTH * text.glyphSize) / candidate.box.width);

/** A document's own banners, frames and barcodes are level or vertical. */
export const isDiagonal = (candidate: Candidate, text: BodyText): boolean => isTilted(candidate, text) && getTilt(candidate, text) < TILT_DEGREES.vertical;

/** True for small level lettering, and for words that OCR of the page has read. Ascenders can make a part of such a word look tilted. */
export function isBodyText(candidate: Candidate, text: BodyText): boolean {
  const {box} = candidate;
  const isLevel = !isTilted(candidate, text);
  if (isLevel && box.height < MIN_HEIGHT.level * text.glyphSize) return true;
  const minWordHeight = box.height * (isLevel ? COVERING_WORDS.minHeightIfLevel : COVERING_WORDS.minHeightIfTilted);
  const coveringWords = text.words.filter((word) => areOverlapping(box, word) && word.height > minWordHeight);
  return sumBy(coveringWords, ({width}) => width) > COVERING_WORDS.minWidth * box.width;
}

/** Barcodes and wood grain look the same at every height. */
export function isStriped({layer, box}: Candidate): boolean {
  const inkedColumns = zip(...SCAN_LINE_OFFSETS.map((offset) => scanLine(layer, box, offset))).filter((column) => column.some(Boolean));
  return inkedColumns.filter((column) => column.every(Boolean)).length > MAX_STEM_SHARE * inkedColumns.length;
}

/** A word leaves most of its box empty and has few strokes, unlike a banner, a barcode or a paragraph. */
const hasFewStrokes = ({layer, box}: Candidate): boolean => SCAN_LINE_OFFSETS.map((offset) => scanLine(layer, box, offset))
  .every((line) => line.filter(Boolean).length < MAX_WORD_FILL * line.length && countStrokes(line) < (MAX_STROKE_DENSITY * box.width) / box.height);

/** A carpet or a speckled table goes on beyond the candidate, with as many strokes as inside it. */
function isPartOfTexture({layer, box}: Candidate): boolean {
  const minStrokeCount = TEXTURE.minStrokeShare * countStrokes(scanLine(layer, box, 0));
  return [-1, 1].some((side) => TEXTURE.offsets.every((offset) => countStrokes(scanLine(layer, box, side * offset)) >= minStrokeCount));
}

/** True if the candidates for one line cannot be a heading, a logo or a pattern. */
export function isCertainStamp(candidates: Candidate[], text: BodyText): boolean {
  if (candidates.every(isPartOfTexture)) return false;
  const hasHeight = ({box}: Candidate, height: number): boolean => box.height >= height * text.glyphSize;
  const isLargeWord = (candidate: Candidate): boolean => candidate.letters.length >= MIN_WORD_LETTER_COUNT && hasHeight(candidate, MIN_HEIGHT.largeWord);
  const isLargeFragment = (candidate: Candidate): boolean => candidate.letters.length > 0 && hasHeight(candidate, MIN_HEIGHT.largeFragment);
  const isLargeBlock = (candidate: Candidate): boolean =>
    candidate.letters.length === 0 && hasHeight(candidate, MIN_HEIGHT.largeBlock) && hasFewStrokes(candidate);
  const areEnough = ({length}: Candidate[]): boolean => length >= MIN_AGREEING_CANDIDATE_COUNT;

  const diagonal = candidates.filter((candidate) => isDiagonal(candidate, text));
  const steep = diagonal.filter((candidate) => getTilt(candidate, text) >= TILT_DEGREES.steep);
  if (areEnough(diagonal) || steep.some(isLargeWord) || steep.some(isLargeFragment)) return true;
  const largeWords = candidates.filter(isLargeWord);
  const hasHugeWord = largeWords.some((word) => hasHeight(word, MIN_HEIGHT.hugeWord) && getTilt(word, text) < TILT_DEGREES.vertical && hasFewStrokes(word));
  return (areEnough(candidates) && largeWords.length > 0) || hasHugeWord || areEnough(candidates.filter(isLargeBlock));
}
