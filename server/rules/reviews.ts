import {REVIEW_EDIT_DAYS} from '@repside/contract/inputs/reviews';
import {abbreviateName} from '@repside/contract/people';
import {DAY_MS} from '@repside/contract/time';
import {deburr} from 'es-toolkit';
import {isMinor} from './accountStatus';

export interface ReviewPerson {
  name: string;
  birthDate: string;
  timeZone: string;
}

interface ReviewFacts {
  athleteId: string;
  authorId: string;
  createdAt: Date;
  hiddenAt: Date | null;
  reply: string | null;
  replyRemovedAt: Date | null;
}

const NAME_REPLACEMENT = '[athlete]';
const REPEATED_REPLACEMENT = /\[athlete\]([ '’-]\[athlete\])+/g;
const WORD = /[\p{L}\p{M}]{2,}/gu;

/** Names that are also common English words. They are redacted only when capitalised. */
const DICTIONARY_NAMES = new Set([
  'an', 'art', 'ball', 'best', 'bill', 'chance', 'chase', 'day', 'do', 'drew', 'faith', 'field', 'good', 'grace', 'grant', 'green', 'he', 'her', 'hill',
  'hope', 'joy', 'lane', 'little', 'long', 'love', 'mark', 'max', 'may', 'miles', 'park', 'power', 'price', 'rose', 'short', 'so', 'son', 'strong',
  'summer', 'will', 'young',
]);

/** Only an adult who reviews their own session is named: a parent's name would identify the child. */
export function getAuthorLabel(review: ReviewFacts, author: ReviewPerson): string {
  if (review.authorId !== review.athleteId) return 'Parent of an athlete';
  return isMinor(author, review.createdAt) ? 'Youth athlete' : abbreviateName(author.name);
}

export const getEditDeadline = (review: ReviewFacts): Date => new Date(review.createdAt.getTime() + REVIEW_EDIT_DAYS * DAY_MS);

export const canEditReview = (review: ReviewFacts, userId: string, now: Date): boolean =>
  review.authorId === userId && !review.hiddenAt && now < getEditDeadline(review);

export const hasTrainerReplied = (review: ReviewFacts): boolean => review.reply !== null || review.replyRemovedAt !== null;

const normalizeWord = (word: string): string => deburr(word).toLowerCase();

/** Replaces each word of `name` in `text`, ignoring case and accents. */
export function redactName(text: string, name: string): string {
  const nameWords = new Set(name.match(WORD)?.map(normalizeWord));
  return text
    .replace(WORD, (word) => (nameWords.has(normalizeWord(word)) && !DICTIONARY_NAMES.has(word) ? NAME_REPLACEMENT : word))
    .replace(REPEATED_REPLACEMENT, NAME_REPLACEMENT);
}
