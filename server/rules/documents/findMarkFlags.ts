import {type ReviewFlag} from '@repside/contract/verification';
import {compact, median, uniq} from 'es-toolkit';
import {type Stamp} from '#server/ports/FileReader';
import {judgeStamp, normalizeMark} from './judgeStamp';
import {ADVERSE_MARKS} from './markVocabulary';
import {type Cell, getLowestConfidence} from './textLayout';

/** The issuer is named in the first few cells. */
const ISSUER_CELL_COUNT = 4;
/** Relative to the median text height. */
const LARGE_TEXT_SCALE = 1.4;

/** The texts of a cell that could be a level stamp: all of it, its only word if that repeats, and its oversized capitals. */
function listPossibleMarks({text, words}: Cell, largeTextHeight: number): string[] {
  const largeCapitals = words.filter((word) => word.bottom - word.top >= largeTextHeight && word.text === word.text.toUpperCase()).map((word) => word.text);
  const largePairs = largeCapitals.slice(1).map((word, index) => `${largeCapitals[index]} ${word}`);
  return [text.replace(/^status:? /i, ''), uniq(words.map((word) => word.text)).join(' '), ...largeCapitals, ...largePairs];
}

/** The flags raised by stamps and by words that stand alone, which overrule the rest of a document. */
export function findMarkFlags(cells: Cell[], stamps: Stamp[]): ReviewFlag[] {
  const largeTextHeight = LARGE_TEXT_SCALE * median(cells.map(({textHeight}) => textHeight));
  const markTexts = cells.flatMap((cell) => listPossibleMarks(cell, largeTextHeight)).filter((text) => !/\d\d/.test(text)).map(normalizeMark);
  const issuerWords = cells.slice(0, ISSUER_CELL_COUNT).flatMap(({words}) => words).filter(({text}) => /\p{L}{3}/u.test(text)).map(({text}) => normalizeMark(text));
  // OCR of the page reads a level stamp too, but often with errors.
  const levelStamps = cells.filter(({textHeight}) => textHeight >= largeTextHeight)
    .map(({text, words}) => ({readings: [{text, confidence: getLowestConfidence(words)}], isCertain: false}));
  return [
    // `findResults` judges the result words of the page's own text, which can be in a legend.
    ...ADVERSE_MARKS.filter(({flag, phrases}) => flag !== 'result_not_passing' && phrases.some((phrase) => markTexts.includes(phrase))).map(({flag}) => flag),
    ...compact([...stamps, ...levelStamps].map((stamp) => judgeStamp(stamp, issuerWords))),
  ];
}
