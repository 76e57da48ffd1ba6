import {createRequire} from 'node:module';
import path from 'node:path';
import {clamp, once, sumBy} from 'es-toolkit';
import sharp from 'sharp';
import {createWorker, OEM, PSM, type Word as TesseractWord, type Worker} from 'tesseract.js';
import {type ReadingPass, type Word} from '#server/ports/FileReader';
import {getHeight, getLongerSide, getWidth} from './components';
import {evenLighting} from './evenLighting';
import {createPipeline, type GrayImage, renderGrayImage, WHITE} from './GrayImage';
import {isolateStamps} from './isolateStamps';
import {measureText, type TextGeometry} from './textGeometry';

interface PassSettings {
  segmentation: PSM;
  /** The page is scaled so that its median letter has this size, in pixels. */
  glyphSize: number;
  /** Levels are stretched so that `blackLevel` becomes black and `whiteLevel` white. A low `whiteLevel` removes security patterns. */
  blackLevel: number;
  whiteLevel: number;
}

const PASS_SETTINGS: Record<ReadingPass, PassSettings> = {
  standard: {segmentation: PSM.SPARSE_TEXT, glyphSize: 20, blackLevel: 70, whiteLevel: 225},
  enlarged: {segmentation: PSM.SINGLE_BLOCK, glyphSize: 30, blackLevel: 90, whiteLevel: 235},
  high_contrast: {segmentation: PSM.SPARSE_TEXT, glyphSize: 26, blackLevel: 50, whiteLevel: 175},
};

const MAX_OCR_SIDE = 3600;
/** Upside-down text reads with a mean confidence well below this. */
const UPRIGHT_CONFIDENCE = 75;
const WORD_DOUBT_SCALE = 7;
const SMALL_LABEL = {maxHeightRatio: 0.85, maxCount: 12, margin: 5, height: 48};

export const LANGUAGE_DIRECTORY = path.join(path.dirname(createRequire(import.meta.url).resolve('@tesseract.js-data/eng')), '4.0.0_best_int');

sharp.cache(false);

const getWorker = once(async (): Promise<Worker> => {
  // Without `errorHandler`, tesseract.js throws outside the promise that it also rejects.
  const worker = await createWorker('eng', OEM.LSTM_ONLY, {langPath: LANGUAGE_DIRECTORY, cacheMethod: 'none', errorHandler: () => {}});
  // `evenLighting` has already inverted light text.
  await worker.setParameters({tessedit_do_invert: '0', user_defined_dpi: '300'});
  return worker;
});

/** Crops, scales and deskews. The result may be upside down. */
async function straightenPage(image: GrayImage, {angleDegrees, glyphSize, bounds}: TextGeometry, settings: PassSettings): Promise<GrayImage> {
  const scale = clamp(settings.glyphSize / glyphSize, 0.3, MAX_OCR_SIDE / getLongerSide(bounds));
  const scaled = await renderGrayImage(createPipeline(image)
    .extract({left: bounds.left, top: bounds.top, width: getWidth(bounds), height: getHeight(bounds)})
    .resize(Math.ceil(getWidth(bounds) * scale)));
  const gain = WHITE / (settings.whiteLevel - settings.blackLevel);
  return renderGrayImage(createPipeline(scaled).rotate(-angleDegrees, {background: 'white'}).linear(gain, -gain * settings.blackLevel));
}

/** Tesseract's word confidence includes its doubt about the adjacent spaces. This is the same scale, from the letters and digits alone. */
function calculateConfidence({confidence, symbols}: TesseractWord): number {
  const doubts = symbols.filter(({text}) => /[\p{L}\d]/u.test(text)).map((symbol) => 100 - symbol.confidence);
  return doubts.length > 0 ? Math.max(confidence, 100 - WORD_DOUBT_SCALE * Math.max(...doubts)) : confidence;
}

const convertWord = (word: TesseractWord): Word =>
  ({text: word.text.trim(), confidence: calculateConfidence(word), left: word.bbox.x0, top: word.bbox.y0, right: word.bbox.x1, bottom: word.bbox.y1});

async function runOcr(image: GrayImage, segmentation: PSM): Promise<Word[]> {
  const worker = await getWorker();
  await worker.setParameters({tessedit_pageseg_mode: segmentation});
  const png = await createPipeline(image).toColourspace('b-w').png({compressionLevel: 1}).toBuffer();
  const {data} = await worker.recognize(png, {}, {text: false, blocks: true});
  return (data.blocks ?? []).flatMap((block) => block.paragraphs).flatMap((paragraph) => paragraph.lines).flatMap((line) => line.words).map(convertWord);
}

const calculateMeanConfidence = (words: Word[]): number =>
  sumBy(words, (word) => word.confidence * word.text.length) / Math.max(1, sumBy(words, (word) => word.text.length));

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

const rotateHalfTurn = (image: GrayImage): GrayImage => ({...image, pixels: image.pixels.toReversed()});

/** Reads `image` and, if that is doubtful, its 180-degree rotation. Returns the more confident reading. */
async function readUpright(image: GrayImage, segmentation: PSM): Promise<{image: GrayImage; words: Word[]}> {
  const words = await runOcr(image, segmentation);
  if (calculateMeanConfidence(words) >= UPRIGHT_CONFIDENCE) return {image, words};
  const flipped = rotateHalfTurn(image);
  const flippedWords = await runOcr(flipped, segmentation);
  return calculateMeanConfidence(flippedWords) > calculateMeanConfidence(words) ? {image: flipped, words: flippedWords} : {image, words};
}

/** Keeps the readings of both orientations, because the confidence of a single word does not identify the upright one. */
async function readStamps(stamps: GrayImage[]): Promise<Word[]> {
  const words: Word[] = [];
  for (const stamp of [...stamps, ...stamps.map(rotateHalfTurn)]) words.push(...await runOcr(stamp, PSM.SINGLE_BLOCK));
  return words.map((word) => ({...word, isStamp: true}));
}

export async function recognizeWords(page: Buffer, pass: ReadingPass): Promise<Word[]> {
  const settings = PASS_SETTINGS[pass];
  const evened = evenLighting(await renderGrayImage(sharp(page)));
  const geometry = measureText(evened);
  if (!geometry) return [];

  const straightened = await straightenPage(evened, geometry, settings);
  const [{image, words}, stamps] = await Promise.all([
    readUpright(straightened, settings.segmentation),
    // Stamps do not depend on `settings`, so only one pass reads them.
    pass === 'standard' ? isolateStamps(page, geometry) : [],
  ]);
  return [...await rereadSmallLabels(image, words), ...await readStamps(stamps)];
}
