import {range, uniq} from 'es-toolkit';
import {parseName} from './documents/compareNames';

/**
 * One key for each way to read a given name and a family name from `name`, so that names can be compared after hashing.
 * Spellings that differ only in case, accents, spacing, order, middle names or a suffix share a key.
 */
export function listNameKeys(name: string): string[] {
  const {tokens} = parseName(name);
  if (tokens.length < 2) return tokens;
  return uniq(range(1, tokens.length).flatMap((givenNameEnd) => range(givenNameEnd, tokens.length).map((familyNameStart) => {
    const givenName = tokens.slice(0, givenNameEnd).join('');
    const familyName = tokens.slice(familyNameStart).join('');
    return [givenName, familyName].toSorted().join(' ');
  })));
}
