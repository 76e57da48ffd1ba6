import {type Word} from '#server/ports/FileReader';
import {NAME_SUFFIX, NAME_TITLE} from './compareNames';
import {type Fact} from './facts';
import {getLowestConfidence} from './textLayout';
import {FAMILY_NAME_HOMOGRAPH, FORM_WORD, ORGANISATION_WORD} from './vocabulary';

export type NameFact = Fact<string> & {wordCount: number};

// OCR often reads a leading capital I as a lowercase L, and O as zero.
const CAPITALISED_WORD = /^(\p{Lu}|0(?=['\p{L}])|l(?=[^aeiouy])|d')[\p{L}0'.,-]*;?$/u;
const PARTICLE = /^(de|del|della|da|di|dos|du|la|las|le|los|van|von|der|den|bin|al|el)$/;
const MAX_NAME_WORD_COUNT = 7;

const trimPunctuation = (text: string): string => text.replace(/[.,;:]+$/, '');

function endsName(word: Word, index: number, nextWord: Word | undefined): boolean {
  const bareText = trimPunctuation(word.text);
  if (word.text.endsWith(',')) {
    const isFamilyNameFirst = index === 0 || word.text === word.text.toUpperCase();
    return !isFamilyNameFirst && !NAME_SUFFIX.test(trimPunctuation(nextWord?.text ?? ''));
  }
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
  const parts = name?.value.split(/[ ,]+/).filter((part) => !NAME_TITLE.test(trimPunctuation(part))) ?? [];
  return parts.length > 1 ? name : undefined;
}
