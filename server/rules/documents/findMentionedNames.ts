import {compact, median} from 'es-toolkit';
import {loadGivenNames} from '#server/data/lexicon';
import {STATE_NAMES} from '#server/data/stateNames';
import {isSamePerson} from './compareNames';
import {type Fact} from './facts';
import {isNameWord, type NameFact, readFullName, readWholeName, readWrappedName} from './readName';
import {type Cell, findNeighbour, measureGap} from './textLayout';
import {
  ADDRESSEE_LABEL, createWordPattern, JOB_TITLE, joinAlternatives, OTHER_SUBJECT, SALUTATION, THIRD_PARTY, THIRD_PARTY_PREDICATE,
} from './vocabulary';

export interface UnlabelledName extends Fact<string> {
  /** It has a label or a relation that the rules do not know, so it can cast doubt on a subject but not be one. */
  hasUnknownRole?: boolean;
  /** It stands alone in the upper half of the page, where a subject without a label would. */
  isProminent?: boolean;
}

interface Mention {
  name: NameFact;
  passage: Cell;
  /** The few words on either side of the name, within its sentence. */
  textBefore: string;
  textAfter: string;
}

const CONTEXT_WORD_COUNT = 4;
const MAX_LABEL_WORD_COUNT = 6;
/** In text heights. */
const MAX_CAPTION_GAP = 2;
/** Relative to the page's median text height. */
const HEADING_SCALE = 1.1;
const CLOSING = /^(sincerely|respectfully|(best|kind|warm) (regards|wishes)|regards|yours \w+|thanks|thank you|cordially|best)( yours)?,?$/i;
const STREET = /\b(st|street|ave|avenue|rd|road|drive|blvd|boulevard|way|plaza|parkway|suite)\.?$/i;
const STATE = new RegExp(`^${joinAlternatives('[A-Z]{2}', ...Object.values(STATE_NAMES))}( \\d{5}|\\.|$)`);
const SUBJECT_LEAD_IN = new RegExp(`\\b${joinAlternatives(
  'for|on|(?:check|search|screening|history|records?|fingerprints) of|that|into|about|regarding|concern(?:s|ing)|belongs to|screened',
  'checked|re|reference|result|report|check',
  'subject|person|individual|applicant|candidate|professional|member',
)}[:,?]?$`, 'i');
const SUBJECT_SEQUEL = /^(has|is|was|passed|successfully|your|(criminal )?background|screening|born|dob)\b/i;
const ANNOUNCEMENT = /\b(following|named below|listed below)\b|\b(for|on|that|clearance( card)?|background (check|screening)s?( \w+)?)$/i;
const RELATED_PERSON = createWordPattern(
  `your \\w+'s (?:background|check|screening)|household member|forwarded message`,
  `(?:your|\\w+'s) (?:new )?(?:assistant|employee|babysitter|nanny|child|son|daughter|wife|husband|spouse|partner)`,
);
const ORGANISATION_ENDING = /^(screening|checks?|records?|verification|background|search|reports?|registry)\b/i;

function listMentions(passages: Cell[], passage: Cell): Mention[] {
  const {words} = passage;
  const joinWords = (start: number, end?: number): string => words.slice(Math.max(0, start), end).map(({text}) => text).join(' ');
  let endIndex = 0;
  return words.flatMap((word, index) => {
    const previous = words[index - 1];
    const continuesName = index < endIndex || (previous && isNameWord(previous) && !/(\p{L}{4}\.|[;,])$/u.test(previous.text));
    const name = continuesName ? undefined : (index === 0 && readWrappedName(passages, passage)) || readFullName(words.slice(index), 'prose');
    if (!name) return [];
    endIndex = index + name.wordCount;
    const textBefore = joinWords(index - CONTEXT_WORD_COUNT, index).replace(/^.*\p{L}{4}(?<!Capt)\.( |$)/u, '');
    const textAfter = /\p{L}{3}\.$/u.test(joinWords(index, endIndex)) ? '' : joinWords(endIndex);
    return [{name, passage, textBefore, textAfter}];
  });
}

function isPlaceOrOrganisation({name, textBefore, textAfter, passage}: Mention): boolean {
  const isPossessive = passage.text.includes(`${name.value}'s`);
  const [, afterComma = ''] = name.value.split(', ');
  const isStreet = /(^|\s)\d{2,}$/.test(textBefore) || STREET.test(name.value);
  const isCity = (STATE.test(afterComma) && !loadGivenNames().has(afterComma.toLowerCase())) || STATE.test(textAfter) || /^\d{5}\b/.test(textAfter);
  const isOrganisation = !isPossessive && /^\p{Lu}/u.test(textAfter) && ORGANISATION_ENDING.test(textAfter);
  return isStreet || isCity || isOrganisation || /\b(the|an?|at|in)$/i.test(textBefore);
}

/** The labels to the left of and above a cell, and the job title below it, or below the printed name under a signature. */
function listLabels(passages: Cell[], passage: Cell): string[] {
  const findAdjacent = (cell: Cell | undefined, direction: 'above' | 'below'): Cell | undefined => {
    const other = cell && findNeighbour(passages, cell, direction);
    return other && measureGap(cell, other, direction) < MAX_CAPTION_GAP * cell.textHeight ? other : undefined;
  };
  const below = findAdjacent(passage, 'below');
  const isSignature = below && readWholeName(below) && measureGap(passage, below, 'below') < passage.textHeight;
  const captions = compact([below, isSignature && findAdjacent(below, 'below')])
    .filter((cell) => !/:| by .|^(trainer|coach|volunteer) account/i.test(cell.text) && (JOB_TITLE.test(cell.text) || !findAdjacent(cell, 'below')));
  const left = findNeighbour(passages, passage, 'left');
  const labels = compact([left, findAdjacent(passage, 'above')]).filter(({text}) => !/(:| by) ./i.test(text));
  return [...labels, ...captions].filter(({words}) => words.length <= MAX_LABEL_WORD_COUNT).map(({text}) => text);
}

function isThirdParty(passages: Cell[], {passage, textBefore, textAfter}: Mention): boolean {
  const isBelowClosing = passages.some(({text, bottom}) => CLOSING.test(text) && bottom <= passage.bottom);
  const labels = textBefore ? [textBefore] : listLabels(passages, passage);
  const hasJobTitle = JOB_TITLE.test(textAfter.split(' ').slice(0, CONTEXT_WORD_COUNT).join(' '));
  const hasOtherPredicate = THIRD_PARTY_PREDICATE.test(textAfter) || OTHER_SUBJECT.test(textAfter);
  return isBelowClosing || hasJobTitle || hasOtherPredicate || labels.some((label) => THIRD_PARTY.test(label));
}

const isAddressee = (passages: Cell[], {passage, textBefore}: Mention): boolean =>
  ADDRESSEE_LABEL.test(textBefore || (findNeighbour(passages, passage, 'left')?.text ?? ''));

/** A name without a label is set as a heading, is announced by the line above it, or has a birth date below it. */
function isPresentedAsSubject(passages: Cell[], passage: Cell): boolean {
  const [textAbove = '', textBelow = ''] = (['above', 'below'] as const).map((direction) => findNeighbour(passages, passage, direction)?.text);
  const isHeading = passage.textHeight >= HEADING_SCALE * median(passages.map(({textHeight}) => textHeight));
  return isHeading || ANNOUNCEMENT.test(textAbove) || /^(dob|born|date of birth)\b/i.test(textBelow);
}

function hasUnknownRole(passages: Cell[], {passage, textBefore, textAfter}: Mention): boolean {
  const leftText = findNeighbour(passages, passage, 'left')?.text ?? '';
  const label = textBefore || (/^\p{L}{4,}( \p{L}+){0,2}:?$/u.test(leftText) ? leftText : '');
  if (label) return !SUBJECT_LEAD_IN.test(label);
  if (SUBJECT_SEQUEL.test(textAfter)) return false;
  // In a letter, a name that stands alone is the sender's or the addressee's.
  return passages.some(({text}) => SALUTATION.test(text) && !/^to whom/i.test(text)) || !isPresentedAsSubject(passages, passage);
}

const isProminent = (passages: Cell[], {passage, textBefore, textAfter}: Mention): boolean =>
  !textBefore && !textAfter && !findNeighbour(passages, passage, 'left') && passages.indexOf(passage) < passages.length / 2;

/**
 * Every name on a page that is not given as a requester, a signer or another third party. If there is only one, it is the subject's.
 * The addressee counts as a third party, because `findSubjectNames` decides whether a letter is about its reader.
 */
export function findMentionedNames(passages: Cell[]): UnlabelledName[] {
  const mentions = passages.flatMap((passage) => listMentions(passages, passage))
    .filter((mention) => !isPlaceOrOrganisation(mention) && !JOB_TITLE.test(mention.name.value));
  const thirdParties = mentions.filter((mention) => isThirdParty(passages, mention) || isAddressee(passages, mention));
  const isAboutRelatedPerson = passages.some(({text}) => RELATED_PERSON.test(text));
  return mentions.filter(({name: {value}}) => !thirdParties.some(({name}) => name.value === value || isSamePerson(name.value, value)))
    .map((mention) => ({
      ...mention.name,
      hasUnknownRole: isAboutRelatedPerson || hasUnknownRole(passages, mention),
      isProminent: isProminent(passages, mention),
    }));
}
