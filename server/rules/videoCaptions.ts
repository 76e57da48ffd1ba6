import {getFirstName, getLastName} from '@repside/contract/people';
import {deburr, words} from 'es-toolkit';
import {isMinor} from './accountStatus';
import {redactName} from './reviews';

interface CaptionAuthor {
  name: string;
  city: string;
  zip: string;
  birthDate: string;
  timeZone: string;
}

const HANDLE_OR_EMAIL = /@[a-z_]/i;
const LINK = /https?:\/\/|\bwww\.|\.com\b/i;
const PHONE_NUMBER = /\d{3}\)?[ .-]?\d{3}[ .-]?\d{4}/;

/** Compares whole words, ignoring case, accents and punctuation. `phrase` may also be written without its spaces, as in a hashtag. */
function includesPhrase(text: string, phrase: string): boolean {
  const joinWords = (value: string, separator: string): string => ` ${words(deburr(value).toLowerCase()).join(separator)} `;
  return [' ', ''].some((separator) => joinWords(text, ' ').includes(joinWords(phrase, separator)));
}

/** Names, in the user's words, the first detail in a minor's caption with which a stranger could find or contact them. */
export function findPrivateDetail(caption: string, author: CaptionAuthor, now: Date): string | undefined {
  if (!isMinor(author, now)) return undefined;
  if (PHONE_NUMBER.test(caption)) return 'a phone number';
  if (HANDLE_OR_EMAIL.test(caption)) return 'an @handle or an e-mail address';
  if (LINK.test(caption)) return 'a link';

  // The second copy separates the words of a hashtag such as #RoundRock.
  const text = `${caption} ${words(caption).join(' ')}`;
  const [firstName, lastName] = [getFirstName(author.name), getLastName(author.name)];
  if (redactName(text, lastName) !== text || (lastName && includesPhrase(text, `${firstName} ${lastName}`))) return `a last name (${lastName})`;
  if (includesPhrase(text, author.zip)) return 'a ZIP code';
  if (author.city !== firstName && includesPhrase(text, author.city)) return `a home town (${author.city})`;
  return undefined;
}
