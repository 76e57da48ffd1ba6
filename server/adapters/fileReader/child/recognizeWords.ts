import {PSM} from 'tesseract.js';
import {type ReadingPass, type Word} from '#server/ports/FileReader';
import {getHeight} from './components';
import {createPipeline, type GrayImage, renderGrayImage} from './GrayImage';
import {calculateMeanConfidence, runOcr} from './ocrEngine';
import {flipPage, type PageSettings, straightenPage, type StraightPage} from './straightenPage';
import {type TextGeometry} from './textGeometry';

export interface RecognizedWords {
  page: StraightPage;
  words: Word[];
}

const PASS_SETTINGS: Record<ReadingPass, PageSettings & {segmentation: PSM}> = {
  standard: {segmentation: PSM.SPARSE_TEXT, glyphSize: 20, blackLevel: 70, whiteLevel: 225},
  enlarged: {segmentation: PSM.SINGLE_BLOCK, glyphSize: 30, blackLevel: 90, whiteLevel: 235},
  high_contrast: {segmentation: PSM.SPARSE_TEXT, glyphSize: 26, blackLevel: 50, whiteLevel: 175},
};

/** Upside-down text reads with a mean confidence well below this. */
const UPRIGHT_CONFIDENCE = 75;
const SMALL_LABEL = {maxHeightRatio: 0.85, maxCount: 12, margin: 5, height: 48};

/** A small label before a large value, such as a licence's "4b EXP", is misread on the value's line, so it is read again alone. */
async function rereadSmallLabels(image: GrayImage, words: Word[]): Promise<Word[]> {
  const labels = words.filter((word, index) => {
    const next = words[index + 1];
    const isSmall = next && next.left > word.right && next.top < word.bottom && getHeight(word) < SMALL_LABEL.maxHeightRatio * getHeight(next);
    return isSmall && word.confidence < 90 && word.text.length > 1 && /^[\p{Lu}\d]{2}/u.test(next.text);
  });
  const replacements = new Map<Word, Word>();
  for (const label of labels.slice(0, SMALL_LABEL.maxCount)) {
    const [left, top] = [Math.max(0, label.left - SMALL_LABEL.margin), Math.max(0, label.top - SMALL_LABEL.margin)];
    const [width, height] = [Math.min(image.width, label.right + SMALL_LABEL.margin) - left, Math.min(image.height, label.bottom + SMALL_LABEL.margin) - top];
    const enlarged = await renderGrayImage(createPipeline(image).extract({left, top, width, height}).resize({height: SMALL_LABEL.height}));
    const parts = await runOcr(enlarged, PSM.SINGLE_LINE);
    const confidence = calculateMeanConfidence(parts);
    if (confidence > label.confidence) replacements.set(label, {...label, confidence, text: parts.map(({text}) => text).join('')});
  }
  return words.map((word) => replacements.get(word) ?? word);
}

/** Reads `page` and, if that is doubtful, its 180-degree rotation. Returns the more confident reading. */
async function readUpright(page: StraightPage, segmentation: PSM): Promise<RecognizedWords> {
  const words = await runOcr(page.image, segmentation);
  if (calculateMeanConfidence(words) >= UPRIGHT_CONFIDENCE) return {page, words};
  const flipped = flipPage(page);
  const flippedWords = await runOcr(flipped.image, segmentation);
  return calculateMeanConfidence(flippedWords) > calculateMeanConfidence(words) ? {page: flipped, words: flippedWords} : {page, words};
}

/** `image` is dark text on white. */
export async function recognizeWords(image: GrayImage, geometry: TextGeometry, pass: ReadingPass): Promise<RecognizedWords> {
  const settings = PASS_SETTINGS[pass];
  const {page, words} = await readUpright(await straightenPage(image, geometry, settings), settings.segmentation);
  return {page, words: await rereadSmallLabels(page.image, words)};
}
