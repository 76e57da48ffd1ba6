import {compact, median, partition, zip} from 'es-toolkit';
import {PSM} from 'tesseract.js';
import {type Stamp, type StampReading, type Word} from '#server/ports/FileReader';
import {getHeight} from '../components';
import {type GrayImage} from '../GrayImage';
import {calculateMeanConfidence, runOcr} from '../ocrEngine';
import {type RecognizedWords} from '../recognizeWords';
import {measureAngle, scaleBox} from '../RotatedBox';
import {mapToSource} from '../straightenPage';
import {type Candidate} from './Candidate';
import {drawCandidate} from './drawCandidate';
import {listInkLayers} from './inkLayers';
import {locateStamps, type StampLocation} from './locateStamps';
import {type PageInks} from './separateInks';

const READ_WORD_CONFIDENCE = 60;
/** `minScale` is relative to the median word height. */
const STAMP_FRAGMENT = {minScale: 3, maxLength: 4};
const CLEAR_READING_CONFIDENCE = 88;
/** Relative to the widest candidate, which can include a frame. A narrower one may lack a word such as NOT. */
const MIN_COMPLETE_WIDTH = 0.72;
const ATTEMPT_COUNTS = {certain: {extended: 1, upright: 5, upsideDown: 2}, uncertain: {extended: 0, upright: 1, upsideDown: 1}};
/** In line heights, at each end. */
const EXTENSION = 3.5;

/** The words that are body text for certain. A short, oversized one can be a part of a stamp. */
function selectReadWords(words: Word[]): Word[] {
  // A passport's machine-readable zone is read with little confidence.
  const legibleWords = words.filter(({confidence, text}) => (confidence >= READ_WORD_CONFIDENCE && /[\p{L}\d]{2}/u.test(text)) || text.includes('<<'));
  const maxHeight = STAMP_FRAGMENT.minScale * median(legibleWords.map(getHeight));
  return legibleWords.filter((word) => getHeight(word) < maxHeight || word.text.length > STAMP_FRAGMENT.maxLength);
}

const flipCandidate = (candidate: Candidate): Candidate => ({...candidate, box: {...candidate.box, angleDegrees: candidate.box.angleDegrees + 180}});

/** Includes the letters at either end that are joined to a picture or a table. */
const extendCandidate = ({layer, box}: Candidate): Candidate => ({layer, box: {...box, width: box.width + 2 * EXTENSION * box.height}, letters: []});

/** Alternates between rows of letters and blocks, whose failures differ. */
function listAttempts({candidates, isCertain}: StampLocation, textAngleDegrees: number): Candidate[] {
  const [rows, blocks] = partition(candidates, ({letters}) => letters.length > 0);
  const upright = compact(zip(rows, blocks).flat())
    .map((candidate) => (measureAngle(candidate.box.angleDegrees, textAngleDegrees) > 90 ? flipCandidate(candidate) : candidate));
  const counts = isCertain ? ATTEMPT_COUNTS.certain : ATTEMPT_COUNTS.uncertain;
  return [
    ...upright.slice(0, counts.extended).map(extendCandidate),
    ...upright.slice(0, counts.upright),
    ...upright.slice(0, counts.upsideDown).map(flipCandidate),
  ];
}

async function readLine(image: GrayImage): Promise<StampReading> {
  const words = await runOcr(image, PSM.SINGLE_LINE);
  return {text: words.map(({text}) => text).join(' '), confidence: calculateMeanConfidence(words)};
}

/** Stops at the first clear reading of the whole stamp. */
async function readStamp(location: StampLocation, textAngleDegrees: number): Promise<Stamp> {
  const stamp: Stamp = {readings: [], isCertain: location.isCertain};
  const fullWidth = Math.max(...location.candidates.map(({box}) => box.width));
  for (const candidate of listAttempts(location, textAngleDegrees)) {
    for (const image of await drawCandidate(candidate)) {
      const reading = await readLine(image);
      stamp.readings.push(reading);
      const isClear = reading.confidence >= CLEAR_READING_CONFIDENCE && /\p{L}{4}/u.test(reading.text);
      if (isClear && candidate.box.width >= MIN_COMPLETE_WIDTH * fullWidth) return stamp;
    }
  }
  return stamp;
}

/** Finds and reads the lettering that remains on a page once its `words` have been read. */
export async function readStamps(inks: PageInks, {page, words}: RecognizedWords): Promise<Stamp[]> {
  const wordBoxes = selectReadWords(words).map((word) => scaleBox(mapToSource(page, word), inks.scale));
  const {angleDegrees} = page.source;
  const locations = locateStamps(await listInkLayers(inks, wordBoxes), {words: wordBoxes, angleDegrees, glyphSize: inks.glyphSize});
  const stamps: Stamp[] = [];
  for (const location of locations) stamps.push(await readStamp(location, angleDegrees));
  return stamps;
}
