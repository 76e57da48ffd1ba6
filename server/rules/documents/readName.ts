import {type Word} from '#server/ports/FileReader';
import {NAME_SUFFIX, NAME_TITLE} from './compareNames';
import {type Fact} from './facts';
import {type Cell, findNeighbour, getLowestConfidence, measureGap} from './textLayout';
import {FAMILY_NAME_HOMOGRAPH, FORM_WORD, ORGANISATION_WORD} from './vocabulary';

export type NameFact = Fact<string> & {wordCount: number};

// OCR often reads a leading capital I as a lowercase L, and O as zero.
const CAPITALISED_WORD = /^(\p{Lu}|0(?=['\p{L}])|l(?=[^aeiouy])|d')[\p{L}0'.,-]*[;!]?$/u;
const PARTICLE = /^(de|del|della|da|di|dos|du|la|las|le|los|van|von|der|den|bin|al|el)$/;
const CREDENTIAL = /^(MS|M\.?Ed|Ed\.?D|Ph\.?D|MBA|MD|RN|ATC|CSCS|CPT|DPT)$/;
const MAX_NAME_WORD_COUNT = 7;
const MIN_CONTINUATION_HEIGHT = 0.72;

const trimPunctuation = (text: string): string => text.replace(/[.,;:!]+$/, '');

export const isNameWord = ({text}: Word): boolean => (CAPITALISED_WORD.test(text) || PARTICLE.test(text)) && !FORM_WORD.test(trimPunctuation(text));

function endsName(word: Word, index: number, nextWord: Word | undefined): boolean {
  const bareText = trimPunctuation(word.text);
  if (word.text.endsWith(',')) {
    const isFamilyNameFirst = index === 0 || (index === 1 && NAME_SUFFIX.test(bareText)) || word.text === word.text.toUpperCase();
    return !isFamilyNameFirst && !NAME_SUFFIX.test(trimPunctuation(nextWord?.text ?? ''));
  }
  if (word.text.endsWith(`'s`)) return true;
  return bareText !== word.text && bareText.length > 1 && !NAME_TITLE.test(bareText);
}

/** Reads the person's name, or part of one, with which `words` begin. In prose, punctuation ends the name. */
export function readName(words: Word[], context: 'field' | 'prose'): NameFact | undefined {
  const nameWords: Word[] = [];
  for (const [index, word] of words.entries()) {
    const bareText = trimPunctuation(word.text);
    const isCapitalised = CAPITALISED_WORD.test(word.text);
    const isFamilyName = (index === words.length - 1 || word.text.endsWith(',')) && FAMILY_NAME_HOMOGRAPH.test(bareText);
    if (isCapitalised && !isFamilyName && ORGANISATION_WORD.test(bareText)) return undefined;
    if ((FORM_WORD.test(bareText) && !isFamilyName) || !(isCapitalised || PARTICLE.test(word.text))) break;
    if (index > 1 && CREDENTIAL.test(bareText)) break;
    nameWords.push(word);
    if (context === 'prose' && endsName(word, index, words[index + 1])) break;
  }
  if (nameWords.length === 0 || nameWords.length > MAX_NAME_WORD_COUNT) return undefined;
  const value = nameWords.map((word) => word.text).join(' ').replace(/([,;]|(?<=\p{L}{3})\.|'s)$/u, '');
  return {value, confidence: getLowestConfidence(nameWords), wordCount: nameWords.length};
}

/** Like `readName`, for a name that needs both a given and a family name. */
export function readFullName(words: Word[], context: 'field' | 'prose'): NameFact | undefined {
  const name = readName(words, context);
  const parts = name?.value.split(/[ ,]+/).filter((part) => ![NAME_TITLE, NAME_SUFFIX].some((pattern) => pattern.test(trimPunctuation(part)))) ?? [];
  return parts.length > 1 ? name : undefined;
}

/** The name, or part of one, that fills `cell`. */
export function readWholeName(cell: Cell | undefined): NameFact | undefined {
  const name = cell && readName(cell.words, 'field');
  return name?.wordCount === cell?.words.length ? name : undefined;
}

/** Reads a name that is visibly incomplete in `cell` and continues on the next line, in the same size of type. */
export function readWrappedName(cells: Cell[], cell: Cell): NameFact | undefined {
  const nextLine = findNeighbour(cells, cell, 'below');
  const [start, end] = [readWholeName(cell), readWholeName(nextLine)];
  if (!start || !nextLine || !end) return undefined;
  const lastWord = cell.words.at(-1)?.text ?? '';
  const isIncomplete = (start.wordCount === 1 && end.wordCount === 1) || PARTICLE.test(lastWord.toLowerCase()) || /[,-]$|^\p{Lu}\.$/u.test(lastWord);
  const isAdjacent = measureGap(cell, nextLine, 'below') < cell.textHeight && nextLine.textHeight > MIN_CONTINUATION_HEIGHT * cell.textHeight;
  if (!isIncomplete || !isAdjacent || /, ./.test(cell.text)) return undefined;
  return {...start, value: `${cell.text} ${end.value}`, confidence: Math.min(start.confidence, end.confidence)};
}
