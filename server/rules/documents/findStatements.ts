import {medianBy, takeWhile} from 'es-toolkit';
import {type Fact} from './facts';
import {findObjection, HYPOTHETICAL, type Statement} from './findObjection';
import {FINDINGS, MAX_VALUE_WORD_COUNT, PASSING_STATEMENT, type Result} from './resultVocabulary';
import {type Cell, findNeighbour, getLowestConfidence, listNeighbours, sliceWords} from './textLayout';
import {SEARCH_NAME} from './vocabulary';

const SENTENCE = /\S.*?(?:(?<=\p{L}{3}|\d)[.!?](?= |$)|$)/gu;
const FINDINGS_LABEL = new RegExp(`^(?!no ).*(?:${FINDINGS}|action$)`, 'i');
const SIDE_SEARCH = /\b(registry|registries|drug|driving|identity|watch ?list)\b/i;
const WHOLE_CHECK = /\b(criminal|background|screening|arrests?|convictions?|courts?|disqualifying|eligible|cleared)\b/i;
/** As in "no record of a background check" or "eligible to apply". */
const OTHER_OBJECT = /^ (of (an?|any|this|your) (\w+ )?(background|check|screening|application|order)|to (apply|reapply|appeal|order|request|renew))/i;
const RESERVATION = /\b(but|however|although|so far|remaining|(?<!no )outstanding|delayed|unavailable)\b/i;
const NON_ASSERTION = /\b(not|cannot|unable|never|whether|once|until|when|before|must|will|deadline|asks?|hopes?)\b/i;

/** True for a question or a column heading, such as "Records found", whose every answer is negative. */
function isAnsweredWithNone(cells: Cell[], cell: Cell): boolean {
  if (!FINDINGS_LABEL.test(cell.text)) return false;
  const isNone = ({text}: Cell): boolean => /^(none|no|[0O]|not required)( found| reported)?$/i.test(text);
  const right = findNeighbour(cells, cell, 'right');
  const column = takeWhile(listNeighbours(cells, cell, 'below'), (other) => isNone(other) || /^(\d{1,2}|yes)$/i.test(other.text));
  const answers = right && (isNone(right) || column.length === 0) ? [right] : column;
  return answers.length > 0 && answers.every(isNone);
}

function findPass(passages: Cell[], passage: Cell, sentence: string): Statement | undefined {
  const isSentence = passage.words.length > MAX_VALUE_WORD_COUNT || /^you|[.!]$/i.test(sentence);
  const label = /^[^:]*(?=:| - )/.exec(sentence)?.[0] ?? findNeighbour(passages, passage, 'left')?.text ?? '';
  const isAboutOneSearch = (SEARCH_NAME.test(label) && !/\bresult\b/.test(sentence)) || (SIDE_SEARCH.test(sentence) && !WHOLE_CHECK.test(sentence));
  if (!isSentence || isAboutOneSearch || sentence.endsWith('?') || HYPOTHETICAL.test(sentence) || RESERVATION.test(passage.text)) return undefined;
  const pass = PASSING_STATEMENT.exec(sentence);
  if (!pass || NON_ASSERTION.test(sentence.slice(0, pass.index)) || OTHER_OBJECT.test(sentence.slice(pass.index + pass[0].length))) return undefined;
  return {text: pass[0], index: pass.index, outcome: 'passing'};
}

/** What each sentence of `passage` says about the result. */
export function findStatements(passages: Cell[], passage: Cell): Fact<Result>[] {
  if (passage.words.length <= MAX_VALUE_WORD_COUNT && isAnsweredWithNone(passages, passage)) return [];
  return [...passage.text.matchAll(SENTENCE)].flatMap((sentence) => {
    const statement = findObjection(sentence[0]) ?? findPass(passages, passage, sentence[0]);
    if (!statement) return [];
    const {index, ...result} = statement;
    const words = sliceWords(passage, sentence.index + index, sentence.index + index + result.text.length);
    // One doubtful word does not change what a whole sentence is about.
    const confidence = result.outcome === 'unknown' ? medianBy(words, (word) => word.confidence) : getLowestConfidence(words);
    return [{value: result, confidence}];
  });
}
