import {deburr} from 'es-toolkit';
import {loadEnglishWords, loadGivenNames} from '#server/data/lexicon';

const ABSTRACT_NOUN = /(tions?|sions?|ments?|ty|ties|[ae]nce|ics)$/;

/** In lowercase, with the given names first. */
const listWords = (name: string): string[] => name.split(',').toReversed().flatMap((part) => deburr(part).toLowerCase().match(/[a-z']+/g) ?? []);

const isOrdinaryWord = (word: string): boolean => word.length > 1 && loadEnglishWords().has(word) && !loadGivenNames().has(word);

/** True if `name` starts with a given name that is not also an English word. */
export function hasUsualGivenName(name: string): boolean {
  const [firstWord = ''] = listWords(name);
  return loadGivenNames().has(firstWord) && !loadEnglishWords().has(firstWord);
}

/** False for capitalised phrases such as "Final Grade" or "Port Ellery". An unfamiliar word followed by one English word can still be a name. */
export function isPersonName(name: string): boolean {
  const [firstWord = '', ...otherWords] = listWords(name);
  if (isOrdinaryWord(firstWord)) return otherWords.length > 1 && !otherWords.some(isOrdinaryWord);
  const ordinaryWords = otherWords.filter(isOrdinaryWord);
  return hasUsualGivenName(name) || (ordinaryWords.length < 2 && !ordinaryWords.some((word) => ABSTRACT_NOUN.test(word)));
}
