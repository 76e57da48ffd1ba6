import {deburr} from 'es-toolkit';

const EXPANSIONS = new Map([['ft', 'fort'], ['st', 'saint'], ['ste', 'sainte'], ['mt', 'mount'], ['n', 'north'], ['s', 'south'], ['e', 'east'], ['w', 'west']]);
const COUNTRY_SUFFIX = /[\s,]+(us|usa|united states)$/;

/** Lower-case words without accents, punctuation or a trailing country. */
export const splitPlaceWords = (text: string): string[] =>
  deburr(text).toLowerCase().trim().replace(COUNTRY_SUFFIX, '').replace(/['’‘ʻ]/g, '').match(/[a-z0-9]+/g) ?? [];

/** Equal for the spellings of one name, such as `Ft. Worth` and `fort worth`, or `Mc Kinney` and `McKinney`. The last word is never expanded. */
export const buildPlaceKey = (words: string[]): string =>
  words.map((word, index) => (index < words.length - 1 && EXPANSIONS.get(word)) || word).join('');

export const buildNameKey = (name: string): string => buildPlaceKey(splitPlaceWords(name));
