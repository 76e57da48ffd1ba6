import {type DocumentKind, type ReviewFlag} from '@repside/contract/verification';
import {type PageText} from '#server/ports/FileReader';
import {type DetectedKind, detectKinds} from './detectKind';
import {type Fact} from './facts';
import {type DateFact, EXPIRY_MENTION, findDates, removeIncidentalExpiries} from './findDates';
import {findIdNameCandidates, findNumberedName} from './findIdNames';
import {findMarkFlags} from './findMarkFlags';
import {findMentionedNames, type UnlabelledName} from './findMentionedNames';
import {findMrzDates} from './findMrzDates';
import {findPartialBirthDates, type PartialDate} from './findPartialBirthDates';
import {findResults} from './findResults';
import {findSubjectNames, type SubjectName} from './findSubjectNames';
import {detectDateOrder} from './parseDates';
import {repairDateCells} from './repairDateCells';
import {type Result} from './resultVocabulary';
import {groupCells, groupPassages} from './textLayout';

/** What one reading pass found on all the pages of a document. */
export interface DocumentFacts {
  legibleWordCount: number;
  kinds: DetectedKind[];
  markFlags: ReviewFlag[];
  subjectNames: SubjectName[];
  unlabelledNames: UnlabelledName[];
  dates: DateFact[];
  partialBirthDates: PartialDate[];
  results: Fact<Result>[];
  /** The document has an expiry label, or a validity period under a year, so its completion date does not give its expiry. */
  statesOwnExpiry: boolean;
  /** A birth date is printed in full, whether or not it is in `dates`. */
  statesBirthDate: boolean;
}

const LEGIBLE_CONFIDENCE = 70;
const MAX_LABEL_WORD_COUNT = 6;
const BIRTH_DATE_STATEMENT = /\b(dob|birth( ?date)?)\W{0,4}(\d\W{0,2}){5}/i;
const SHORT_VALIDITY = /\b(valid(ity)?|good|expires?|renew(ed)? every)\b[^.]{0,30}\b((?<!365 )days|weeks|season only|(?<=for the \S+ )season|(\d|1[01]|one|two|three|four|six|nine)\)? months?)\b/i;
const EXPIRED_STATEMENT = /\b((has|is|now) (expired|lapsed)(?<!\b(whose|if|when|once) [^.]{0,60})|no longer valid|(expir\w+|until|through)( on| in)? \S*( \S+)? ?\d{4})\b/i;

export function extractFacts(pages: PageText[], kind: DocumentKind): DocumentFacts {
  const layouts = pages.map(({words}) => repairDateCells(groupCells(words))).map((cells) => ({cells, passages: groupPassages(cells)}));
  const allPassages = layouts.flatMap(({passages}) => passages);
  const text = allPassages.map((passage) => passage.text).join('\n');
  const dateOrder = detectDateOrder(text);
  const hasExpiryLabel = allPassages.some((passage) =>
    passage.words.length <= MAX_LABEL_WORD_COUNT && !/^please\b/i.test(passage.text) && EXPIRY_MENTION.test(removeIncidentalExpiries(passage.text)));
  return {
    legibleWordCount: pages.flatMap(({words}) => words).filter((word) => word.confidence >= LEGIBLE_CONFIDENCE && word.text.length > 2).length,
    kinds: detectKinds(allPassages),
    markFlags: findMarkFlags(allPassages, pages.flatMap(({stamps}) => stamps)),
    subjectNames: layouts.flatMap(({cells, passages}) => [...findSubjectNames(cells, passages), ...kind === 'id' ? findNumberedName(cells) : []]),
    unlabelledNames: layouts.flatMap(({cells, passages}) => (kind === 'id' ? findIdNameCandidates(cells) : findMentionedNames(passages))),
    dates: layouts.flatMap(({cells, passages}) => [...findDates(passages, dateOrder, kind), ...findMrzDates(cells)]),
    partialBirthDates: findPartialBirthDates(text),
    results: kind === 'background' ? layouts.flatMap(({cells, passages}) => findResults(cells, passages)) : [],
    statesBirthDate: BIRTH_DATE_STATEMENT.test(text),
    statesOwnExpiry: hasExpiryLabel || [SHORT_VALIDITY, EXPIRED_STATEMENT].some((pattern) => pattern.test(removeIncidentalExpiries(text))),
  };
}
