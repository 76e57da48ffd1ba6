import {type ReviewFlag} from '@repside/contract/verification';
import {compact, median, uniq} from 'es-toolkit';
import {loadEnglishWords} from '#server/data/lexicon';
import {type Stamp} from '#server/ports/FileReader';
import {judgeStamp, normalizeMark} from './judgeStamp';
import {ADVERSE_MARKS} from './markVocabulary';
import {type Cell, getLowestConfidence} from './textLayout';

/** The issuer is named in the first few cells. */
const ISSUER_CELL_COUNT = 4;
/** Relative to the median text height. */
const LARGE_TEXT_SCALE = 1.4;
const NAME_CONFIDENCE = 85;

/** The texts of a cell that could be a level stamp: all of it, its only word if that repeats, and its oversized capitals. */
function listPossibleMarks({text, words}: Cell, largeTextHeight: number): string[] {
  const largeCapitals = words.filter((word) => word.bottom - word.top >= largeTextHeight && word.text === word.text.toUpperCase()).map((word) => word.text);
  const largePairs = largeCapitals.slice(1).map((word, index) => `${largeCapitals[index]} ${word}`);
  return [text.replace(/^status:? /i, ''), uniq(words.map((word) => word.text)).join(' '), ...largeCapitals, ...largePairs];
}

/** The words of the issuer's name, which a watermark can repeat, and of people's names, which a signature does. */
function listOwnNames(cells: Cell[], largeTextHeight: number): string[] {
  const issuerWords = cells.slice(0, ISSUER_CELL_COUNT).flatMap(({words}) => words).filter(({text}) => /\p{L}{3}/u.test(text));
  const properNouns = cells.filter(({textHeight}) => textHeight < LARGE_TEXT_SCALE * largeTextHeight).flatMap(({words}) => words)
    .filter(({text, confidence}) => confidence >= NAME_CONFIDENCE && /^\p{Lu}\p{L}{3,}$/u.test(text) && !loadEnglishWords().has(text.toLowerCase()));
  return [...issuerWords, ...properNouns].map(({text}) => normalizeMark(text));
}

/** The flags raised by stamps and by words that stand alone, which overrule the rest of a document. */
export function findMarkFlags(cells: Cell[], stamps: Stamp[]): ReviewFlag[] {
  const largeTextHeight = LARGE_TEXT_SCALE * median(cells.map(({textHeight}) => textHeight));
  const markTexts = cells.flatMap((cell) => listPossibleMarks(cell, largeTextHeight)).filter((text) => !/\d\d/.test(text)).map(normalizeMark);
  const ownNames = listOwnNames(cells, largeTextHeight);
  // OCR of the page reads a level stamp too, but often with errors.
  const levelStamps = cells.filter(({text, textHeight}) => textHeight >= largeTextHeight && !/\d\d/.test(text))
    .map(({text, words}) => ({readings: [{text, confidence: getLowestConfidence(words)}], isCertain: false}));
  return [
    // `findResults` judges the result words of the page's own text, which can be in a legend.
    ...ADVERSE_MARKS.filter(({flag, phrases}) => flag !== 'result_not_passing' && phrases.some((phrase) => markTexts.includes(phrase))).map(({flag}) => flag),
    ...compact([...stamps, ...levelStamps].map((stamp) => judgeStamp(stamp, ownNames))),
  ];
}
