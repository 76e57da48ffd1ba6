import {type ReviewFlag} from '@repside/contract/verification';
import search from 'approx-string-match';
import {deburr} from 'es-toolkit';
import {type Stamp, type StampReading} from '#server/ports/FileReader';
import {ADVERSE_MARKS, HARMLESS_STAMP_WORDS} from './markVocabulary';

/** One misread letter is allowed for each this many letters of a word. */
const LETTERS_PER_ERROR = 7;
const MIN_FRAGMENT_LENGTH = 4;
/** Shorter parts of adverse phrases, such as VALID, occur in headings. */
const MIN_DISTINCTIVE_LENGTH = 7;
const FRAGMENT_CONFIDENCE = 70;
/** A line of a tiled watermark can span this many repetitions. */
const TILE_COUNT = 3;
/** The share of a harmless reading that can be noise, such as the sides of its frame. */
const MAX_UNEXPLAINED_SHARE = 0.2;
/** Lettering that is not certainly a stamp can be a sentence, so only its start counts. */
const MAX_UNCERTAIN_LENGTH = 16;
const NEGATION = /\b(NOT|NON|NEVER)\b|\b(UN|DIS|IN)(OFFICIAL|VERIF|CERTIF|APPROV|CLEAR|ELIGIB|COMPLET|PAID)/i;

/** Capitals without spaces, with digits as the letters that OCR confuses them with. */
export const normalizeMark = (text: string): string => deburr(text).toUpperCase().replaceAll('0', 'O').replaceAll('1', 'I').replace(/[^A-Z]/g, '');

const findWord = (text: string, word: string): {start: number; end: number} | undefined => search(text, word, Math.floor(word.length / LETTERS_PER_ERROR))[0];

function consistsOfWords(text: string, words: string[]): boolean {
  const remainder = words.toSorted((a, b) => b.length - a.length).reduce((rest, word) => {
    const match = findWord(rest, word);
    return match ? rest.replaceAll(rest.slice(match.start, match.end), '') : rest;
  }, text);
  return remainder !== text && remainder.length <= MAX_UNEXPLAINED_SHARE * text.length;
}

const isFragmentOf = (text: string, words: string[], maxErrors: number = 0): boolean =>
  text.length >= MIN_FRAGMENT_LENGTH + maxErrors && words.some((word) => search(word, text, maxErrors).length > 0);

function isHarmless({text, confidence}: StampReading, harmlessWords: string[]): boolean {
  const letters = normalizeMark(text);
  if (letters.length < MIN_FRAGMENT_LENGTH) return false;
  const tiledWords = harmlessWords.map((word) => word.repeat(TILE_COUNT));
  const isFragment = [0, 1].some((maxErrors) => isFragmentOf(letters, tiledWords, maxErrors));
  return consistsOfWords(letters, harmlessWords) || (isFragment && confidence >= FRAGMENT_CONFIDENCE);
}

/** A stamp that is neither adverse nor recognisably harmless needs review. The document's `ownNames` are harmless too. */
export function judgeStamp({readings, isCertain}: Stamp, ownNames: string[]): ReviewFlag | undefined {
  // ELIGIBLE is not a misreading of INELIGIBLE, nor CLEARED a part of NOT CLEARED.
  const suspectTexts = readings.map(({text}) => normalizeMark(text).slice(0, isCertain ? undefined : MAX_UNCERTAIN_LENGTH))
    .filter((text) => !isFragmentOf(text, HARMLESS_STAMP_WORDS));
  const adverseMark = ADVERSE_MARKS.find(({phrases}) => suspectTexts.some((text) => phrases.some((phrase) => findWord(text, phrase))));
  if (adverseMark) return adverseMark.flag;
  const adverseFragments = suspectTexts.filter((text) => isFragmentOf(text, ADVERSE_MARKS.flatMap(({phrases}) => phrases)));
  if (!isCertain) return adverseFragments.some(({length}) => length >= MIN_DISTINCTIVE_LENGTH) ? 'stamp_unrecognised' : undefined;

  const mayBeAdverse = adverseFragments.length > 0 || readings.some(({text}) => NEGATION.test(text));
  const harmlessWords = [...HARMLESS_STAMP_WORDS, ...ownNames];
  return !mayBeAdverse && readings.some((reading) => isHarmless(reading, harmlessWords)) ? undefined : 'stamp_unrecognised';
}
