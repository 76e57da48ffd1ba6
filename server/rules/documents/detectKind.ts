import {type DocumentKind} from '@repside/contract/verification';
import {median} from 'es-toolkit';
import {findMrzDates} from './findMrzDates';
import {
  BACKGROUND_CHECK, CARD_FIELD, COURSE_COMPLETION, DISCLAIMER, GENERIC_ID, GENERIC_SCREENING, GOVERNMENT, GOVERNMENT_ID, MERE_MENTION,
  NOT_AN_ID, OTHER_SCREENING, OTHER_TITLE, PRESCRIBING_VERB, PRIVATE_ISSUER, REPORTING_VERB, UNSPACED_BACKGROUND_TITLE,
} from './kindVocabulary';
import {type Cell} from './textLayout';

/** `other` is a document that is recognisably neither kind, such as a membership card or a receipt. */
export type DetectedKind = DocumentKind | 'other';

const MAX_TITLE_WORD_COUNT = 8;
const HEADER_CELL_COUNT = 3;
const HEADING_SCALE = 1.2;

function reportsBackgroundCheck({text, words}: Cell): boolean {
  if (words.length <= MAX_TITLE_WORD_COUNT) return BACKGROUND_CHECK.test(text) && !MERE_MENTION.test(text);
  return text.split(/(?<=\p{L}{3}\.) /u).some((sentence) => BACKGROUND_CHECK.test(sentence) && REPORTING_VERB.test(sentence) && !PRESCRIBING_VERB.test(sentence));
}

/** The kinds for which a page has evidence. */
export function detectKinds(passages: Cell[]): DetectedKind[] {
  const shortCells = passages.filter(({words, text}) => words.length <= MAX_TITLE_WORD_COUNT && /\p{L}{3}/u.test(text));
  const headingHeight = HEADING_SCALE * median(passages.map(({textHeight}) => textHeight));
  const headings = shortCells.filter((cell, index) => index < HEADER_CELL_COUNT || cell.textHeight >= headingHeight).map(({text}) => text);
  // "Driver license number" is a field of some other form.
  const titleText = shortCells.map(({text}) => text).filter((text) => !/(licen[cs]e|passport) ?(number|no\b|#|:)/i.test(text))
    .map((text) => text.replace(/\b(not an?|with|show|present|bring) .*/i, '')).join(' ');
  const hasGovernmentIssuer = passages.some(({text}) => GOVERNMENT.test(text)) && !headings.some((text) => !/^\d/.test(text) && PRIVATE_ISSUER.test(text));
  const isGenericScreening = shortCells.some(({text}) => GENERIC_SCREENING.test(text) && !MERE_MENTION.test(text))
    && !passages.some(({text}) => OTHER_SCREENING.test(text));
  // A title can span several lines.
  const headingText = headings.filter((text) => !MERE_MENTION.test(text)).join(' ');
  const hasBackgroundTitle = BACKGROUND_CHECK.test(headingText) || UNSPACED_BACKGROUND_TITLE.test(headingText.replaceAll(' ', ''));
  const hasCardDetails = headings.some((text) => GOVERNMENT.test(text)) || passages.some(({text}) => CARD_FIELD.test(text));
  const hasIdTitle = (GOVERNMENT_ID.test(titleText) && hasCardDetails) || (GENERIC_ID.test(titleText) && hasGovernmentIssuer);
  const evidence: Record<DetectedKind, boolean> = {
    background: hasBackgroundTitle || isGenericScreening || passages.some(reportsBackgroundCheck),
    id: (hasIdTitle || findMrzDates(passages).length > 1) && ![titleText, ...passages.map(({text}) => text)].some((text) => NOT_AN_ID.test(text)),
    other: headings.some((text) => OTHER_TITLE.test(text)) || passages.some(({text}) => COURSE_COMPLETION.test(text) || DISCLAIMER.test(text)),
  };
  return (['id', 'background', 'other'] as const).filter((kind) => evidence[kind]);
}

/** A background report can mention a licence, but an ID never mentions a background check. */
export function isExpectedKind(detectedKinds: DetectedKind[], kind: DocumentKind): boolean {
  return detectedKinds.includes(kind) && !detectedKinds.includes('other') && (kind === 'background' || !detectedKinds.includes('background'));
}
