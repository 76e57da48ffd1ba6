import {createRequire} from 'node:module';
import path from 'node:path';
import {once, sumBy} from 'es-toolkit';
import {createWorker, OEM, type PSM, type Word as TesseractWord, type Worker} from 'tesseract.js';
import {type Word} from '#server/ports/FileReader';
import {type GrayImage, WHITE} from './GrayImage';

const WORD_DOUBT_SCALE = 7;

export const LANGUAGE_DIRECTORY = path.join(path.dirname(createRequire(import.meta.url).resolve('@tesseract.js-data/eng')), '4.0.0_best_int');

const getWorker = once(async (): Promise<Worker> => {
  // Without `errorHandler`, tesseract.js throws outside the promise that it also rejects.
  const worker = await createWorker('eng', OEM.LSTM_ONLY, {langPath: LANGUAGE_DIRECTORY, cacheMethod: 'none', errorHandler: () => {}});
  // Callers have already inverted light text.
  await worker.setParameters({tessedit_do_invert: '0', user_defined_dpi: '300'});
  return worker;
});

/** Tesseract's word confidence includes its doubt about the adjacent spaces. This is the same scale, from the letters and digits alone. */
function calculateConfidence({confidence, symbols}: TesseractWord): number {
  const doubts = symbols.filter(({text}) => /[\p{L}\d]/u.test(text)).map((symbol) => 100 - symbol.confidence);
  return doubts.length > 0 ? Math.max(confidence, 100 - WORD_DOUBT_SCALE * Math.max(...doubts)) : confidence;
}

const convertWord = (word: TesseractWord): Word =>
  ({text: word.text.trim(), confidence: calculateConfidence(word), left: word.bbox.x0, top: word.bbox.y0, right: word.bbox.x1, bottom: word.bbox.y1});

const encodePgm = ({pixels, width, height}: GrayImage): Buffer => Buffer.concat([Buffer.from(`P5\n${width} ${height}\n${WHITE}\n`), pixels]);

export async function runOcr(image: GrayImage, segmentation: PSM): Promise<Word[]> {
  const worker = await getWorker();
  await worker.setParameters({tessedit_pageseg_mode: segmentation});
  const {data} = await worker.recognize(encodePgm(image), {}, {text: false, blocks: true});
  return (data.blocks ?? []).flatMap((block) => block.paragraphs).flatMap((paragraph) => paragraph.lines).flatMap((line) => line.words).map(convertWord);
}

export const calculateMeanConfidence = (words: Word[]): number =>
  sumBy(words, (word) => word.confidence * word.text.length) / Math.max(1, sumBy(words, (word) => word.text.length));
