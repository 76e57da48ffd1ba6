import {deburr, range} from 'es-toolkit';

interface ParsedName {
  /** Given names first, unless `isOrderKnown` is false. */
  tokens: string[];
  suffix: string | undefined;
  isOrderKnown: boolean;
}

export const NAME_SUFFIX = /^(jr|sr|ii|iii|iv)$/i;
export const NAME_TITLE = /^(mr|mrs|ms|miss|mx|dr|coach)$/i;

/** Repairs characters that cannot be what a name has in that position: digits, and a lowercase L in place of a capital I. */
function repairOcrConfusions(word: string): string {
  const letters = word.replaceAll('0', 'O').replace(/[1|]/g, 'I');
  return /^[\p{Lu}l'.,-]{3,}$/u.test(letters) ? letters.replaceAll('l', 'I') : letters.replace(/^l(?=[^aeiouy])/, 'I');
}

/** OCR reads a final II or III as, for example, `Il` or `Ili`. */
const repairNumeralSuffix = (name: string): string => name.replace(/(?<=\S+ \S+ )[Il1|]{2}[Il1|i]?$/, (numeral) => 'I'.repeat(numeral.length));

/** What the English OCR model reads in place of the accented letters that it lacks. */
const ACCENT_MISREADINGS: Record<string, string> = {ç: 'g', ë: 'g', ñ: 'fi|fl|ii', ü: 'ii|ti', ł: 't', ø: 'g'};

/** Restores the words of `profileName` that `word` misreads only in their accented letters. */
function repairAccents(word: string, profileName: string): string {
  const accentedWords = profileName.normalize('NFC').toLowerCase().match(/\p{L}*[çëñüłø]\p{L}*/gu) ?? [];
  const createPattern = (name: string): RegExp =>
    new RegExp(`(?<!\\p{L})${[...name].map((letter) => `(?:${ACCENT_MISREADINGS[letter] ?? deburr(letter)})`).join('')}(?!\\p{L})`, 'iu');
  return accentedWords.reduce((text: string, name) => text.replace(createPattern(name), name), word);
}

const tokenize = (text: string): string[] => text.split(/[\s.]+/).map((word) => deburr(word.normalize('NFD')).toLowerCase().replace(/\P{L}/gu, '')).filter(Boolean);

/** Understands `Given Family` and `Family, Given`. */
export function parseName(text: string): ParsedName {
  const parts = text.split(',').map(tokenize);
  const nameParts = parts.map((tokens) => tokens.filter((token) => !NAME_SUFFIX.test(token))).filter((tokens) => tokens.length > 0);
  const [firstPart = [], ...otherParts] = nameParts;
  const tokens = [...otherParts.flat(), ...firstPart];
  return {
    tokens: tokens.length > 2 && NAME_TITLE.test(tokens[0] ?? '') ? tokens.slice(1) : tokens,
    suffix: parts.flat().find((token) => NAME_SUFFIX.test(token)),
    isOrderKnown: otherParts.length > 0,
  };
}

/** Removes the first name from both lists if they share it, however it is split: `marykate` equals `mary`, `kate`. */
function removeSharedStart(a: string[], b: string[], joinTokens: (tokens: string[]) => string): [string[], string[]] | undefined {
  for (const countA of range(1, a.length + 1)) {
    const countB = range(1, b.length + 1).find((count) => joinTokens(b.slice(0, count)) === joinTokens(a.slice(0, countA)));
    if (countB) return [a.slice(countA), b.slice(countB)];
  }
  return undefined;
}

const isSameMiddleName = (a: string, b: string): boolean => a === b || a === b[0] || b === a[0];

function haveSameNames(a: string[], b: string[]): boolean {
  const afterGivenName = removeSharedStart(a, b, (tokens) => tokens.join(''));
  if (!afterGivenName) return false;
  const middleNames = removeSharedStart(afterGivenName[0].toReversed(), afterGivenName[1].toReversed(), (tokens) => tokens.toReversed().join(''));
  if (!middleNames) return false;
  const [fewer = [], more = []] = middleNames.toSorted((first, second) => first.length - second.length);
  return fewer.every((name) => more.some((other) => isSameMiddleName(name, other)));
}

/**
 * True if both names have the same first given name and the same family name, letter for letter.
 * Case, accents, punctuation, titles and order are ignored. Middle names and suffixes may be absent from either, but must not differ.
 */
export function isSamePerson(printedName: string, profileName: string): boolean {
  const printed = parseName(repairNumeralSuffix(printedName).split(' ').map((word) => repairAccents(repairOcrConfusions(word), profileName)).join(' '));
  const profile = parseName(profileName);
  if (printed.suffix && profile.suffix && printed.suffix !== profile.suffix) return false;
  // An initial in place of the given or family name does not identify anyone.
  if ([profile.tokens[0], profile.tokens.at(-1)].some((token) => (token?.length ?? 0) < 2)) return false;
  if (haveSameNames(printed.tokens, profile.tokens)) return true;
  if (printed.isOrderKnown) return false;

  // `FAMILY GIVEN MIDDLE` without a comma: the leading tokens must be exactly the end of the profile's name.
  const familyNames = range(1, profile.tokens.length).map((index) => profile.tokens.slice(index).join(''));
  return range(1, printed.tokens.length).some((count) => familyNames.includes(printed.tokens.slice(0, count).join(''))
    && haveSameNames([...printed.tokens.slice(count), ...printed.tokens.slice(0, count)], profile.tokens));
}
