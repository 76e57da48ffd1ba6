import {type Fact} from './facts';
import {findUnclearComponents} from './findUnclearComponents';
import {createLabelPattern, findLabelledFields, type LabelledField} from './labelledValues';
import {parseDates} from './parseDates';
import {
  classifyValue, createResult, DENIAL, FAILING_VERDICT, FAILING_WORD, FINDINGS, MAX_VALUE_WORD_COUNT, PASSING_STATEMENT, type Result,
} from './resultVocabulary';
import {type Cell, findNeighbour, getLowestConfidence, sliceWords} from './textLayout';
import {joinAlternatives, SEARCH_NAME} from './vocabulary';

const HYPOTHETICAL = /\b(if|unless|means?|indicates|in the event)\b/i;
const GENERAL_TERMS = /\b(may|must|might|can be|should|where|when|before|any|includ\w+|cover(s|ed|ing)|rights?|search(es)? (of|for))\b/i;
const RESERVATION = /\b(but|however|although|so far|remaining|outstanding|delayed|unavailable)\b/i;
const NON_ASSERTION = /\b(not|cannot|unable|never|whether|once|until|when|before|must|will)\b/i;
const RESULT_CLAUSE = /\b(result|status|outcome|determination) (is|was)\b.*/i;
const SEARCH_TITLE = /\b(felony|misdemeanou?r)\b.*\b(search(es)?|records|check|misdemeanou?r)\b/i;

const RESULT_LABEL = createLabelPattern(joinAlternatives(
  '(?:(?:overall|final|report|screening|background|check|clearance|eligibility|current|your|case|adjudication|summary) )*'
  + '(?:results?|status|determination|outcome|adjudication|decision|eligibility|findings?|assessment|recommendation|disposition|conclusion|verdict|score|rating)',
  '(?:overall|clearance|standing|summary|response|background (?:check|screening))(?=:|$)',
));
/** These also head sections, so an unrecognised neighbour is not their value. */
const HEADING_LABEL = /(results|findings|clearance|summary|check|screening|eligibility|response):?$/i;

/** In a table's header row, "Completed" beside "Result" heads a column of dates and is not the result. */
const isDateColumnHeading = (cells: Cell[], cell: Cell): boolean =>
  /^(completed|issued|verified)( on)?$/i.test(cell.text) && parseDates(findNeighbour(cells, cell, 'below')?.text ?? '', 'unknown')[0]?.startIndex === 0
  && findNeighbour(cells, cell, 'right') !== undefined;

function readLabelledResult(cells: Cell[], {label, labelText, isInline, candidates}: LabelledField): Fact<Result>[] {
  const valueCells = candidates.length > 1 ? candidates.filter((cell) => !isDateColumnHeading(cells, cell)) : candidates;
  const values = valueCells.map((cell) => ({cell, outcome: classifyValue(cell.text)}));
  const {cell = label, outcome = 'unknown'} = values.find((value) => value.outcome !== 'unknown') ?? values[0] ?? {};
  const isColumnOfSearches = !isInline && cell.top > label.bottom && cells.some((other) =>
    other.right < cell.left && other.top < cell.bottom && other.bottom > label.top && SEARCH_NAME.test(other.text));
  if (outcome === 'neutral' || (outcome === 'passing' && isColumnOfSearches)) return [];
  if (outcome !== 'unknown') return [createResult(cell, outcome)];
  const isHeading = HEADING_LABEL.test(labelText) || (isInline && !labelText.endsWith(':') && /^\p{Ll}|^(summary|report|notice|letter|of)\b/iu.test(cell.text));
  if (isHeading) return [];
  // A value that this pass missed blocks only this pass. One that it read blocks them all.
  const isValueMissing = cell === label || cell.top - label.bottom > 2 * label.textHeight;
  return [isValueMissing ? {...createResult(cell, outcome), confidence: 0} : createResult(cell, outcome)];
}

/** A badge or stamp: a passing phrase alone on its line, which is not the result of one search. */
function isPassingBadge(cells: Cell[], cell: Cell): boolean {
  if (classifyValue(cell.text) !== 'passing' || /^approved$/i.test(cell.text) || /\d/.test(cell.text)) return false;
  const [left, right, above, below] = (['left', 'right', 'above', 'below'] as const).map((direction) => findNeighbour(cells, cell, direction));
  const isSearchResult = [left, right, above].some((other) => other && other.words.length <= MAX_VALUE_WORD_COUNT + 1 && SEARCH_NAME.test(other.text));
  const isNegated = [left, right, above, below].some((other) => /^(no|not|false)\W*$/i.test(other?.text ?? ''));
  return !isSearchResult && !isNegated && (!left || left.textHeight > cell.textHeight);
}

function isAnsweredWithNone(cells: Cell[], cell: Cell): boolean {
  const answer = findNeighbour(cells, cell, 'right') ?? findNeighbour(cells, cell, 'below');
  return answer !== undefined && /^(none|no|[0O]|not required)( found| reported)?$/i.test(answer.text) && new RegExp(`${FINDINGS}|action$`, 'i').test(cell.text);
}

function findStatements(passages: Cell[], passage: Cell): Fact<Result>[] {
  const isProse = passage.words.length > MAX_VALUE_WORD_COUNT;
  if (!isProse && isAnsweredWithNone(passages, passage)) return [];
  return [...passage.text.matchAll(/\S.*?(?:(?<=\p{L}{3}|\d)[.!?](?= |$)|$)/gu)].flatMap(({0: sentence, index: sentenceIndex}): Fact<Result>[] => {
    const createStatement = (match: RegExpExecArray, outcome: Result['outcome']): Fact<Result>[] => {
      const words = sliceWords(passage, sentenceIndex + match.index, sentenceIndex + match.index + match[0].length);
      return [{value: {text: match[0], outcome}, confidence: getLowestConfidence(words)}];
    };
    if (HYPOTHETICAL.test(sentence)) return [];
    const isGeneral = (isProse && GENERAL_TERMS.test(sentence.replace(/May \d|\d May/g, ''))) || SEARCH_TITLE.test(sentence);
    const withoutDenials = sentence.replace(DENIAL, (denial) => ' '.repeat(denial.length));
    const failure = FAILING_VERDICT.exec(withoutDenials) ?? (isGeneral ? null : FAILING_WORD.exec(withoutDenials));
    if (failure) return createStatement(failure, 'failing');
    const resultClause = RESULT_CLAUSE.exec(sentence);
    if (resultClause && !isGeneral && !PASSING_STATEMENT.test(sentence) && !/\b(valid|good|current|based|complete)\b/.test(sentence)) {
      return createStatement(resultClause, 'unknown');
    }
    const isSearchResult = SEARCH_NAME.test(/^[^:]*(?=:| - )/.exec(sentence)?.[0] ?? findNeighbour(passages, passage, 'left')?.text ?? '');
    const pass = isProse && (!isSearchResult || /\bresult\b/.test(sentence)) ? PASSING_STATEMENT.exec(sentence) : null;
    return pass && !NON_ASSERTION.test(sentence.slice(0, pass.index)) && !RESERVATION.test(passage.text) ? createStatement(pass, 'passing') : [];
  });
}

/** Every overall result on a page, every unclear result of a component, and every failing word wherever it stands. */
export function findResults(cells: Cell[], passages: Cell[]): Fact<Result>[] {
  return [
    ...findLabelledFields(passages, RESULT_LABEL).flatMap((field) => readLabelledResult(cells, field)),
    ...passages.filter((passage) => isPassingBadge(passages, passage)).map((passage) => createResult(passage, 'passing')),
    ...passages.flatMap((passage) => findStatements(passages, passage)),
    ...findUnclearComponents(passages).map((cell) => createResult(cell, 'unknown')),
  ];
}
