import {difference} from 'es-toolkit';
import {type Fact} from './facts';
import {findPassingComponents, findUnclearComponents} from './findComponents';
import {findLegendCells} from './findLegendCells';
import {findStatements} from './findStatements';
import {isPersonName} from './isPersonName';
import {createLabelPattern, findLabelledFields, type LabelledField} from './labelledValues';
import {parseDates} from './parseDates';
import {readFullName} from './readName';
import {classifyValue, createResult, MAX_VALUE_WORD_COUNT, PASSING_STATEMENT, type Result} from './resultVocabulary';
import {type Cell, findNeighbour} from './textLayout';
import {joinAlternatives, SEARCH_NAME} from './vocabulary';

const RESULT_QUALIFIER = joinAlternatives(
  'overall|final|report|screening|background|criminal|history|records?|check|clearance|eligibility|suitability|fitness|vetting|investigation',
  'current|your|case|adjudication|summary|applicant|candidate|volunteer|certificate|what (?:is|was) the',
);
const RESULT_LABEL = createLabelPattern(joinAlternatives(
  `(?:${RESULT_QUALIFIER} )*`
  + '(?:results?|status|determination|outcome|adjudication|decision|eligibility|findings?|assessment|recommendation|disposition|conclusion|verdict|score|rating|grade)'
  + `(?: of(?: the| this)?(?: ${RESULT_QUALIFIER}| search(?:es)?| review)+)?`,
  '(?:overall|clearance|standing|summary|response|screening|(?:criminal (?:background|history|records?)|background) (?:check|screening)|search result)(?=:|$)',
));
/** These also head sections, so an unrecognised neighbour is not their value. */
const HEADING_LABEL = /(results|findings|clearance|summary|check|screening|eligibility|response|grade):?$/i;
/** A result under such a heading is not the overall one. */
const SECTION_OF_ONE_ITEM = /^(?!.*(criminal|background|:))(\S+ ){0,2}(offender|ssn|identity|drug|watch ?list|vehicle|driving|payment)( \p{L}+){0,2}$/iu;
const NAVIGATION_ITEM = /^(home|inbox|account|profile|settings|documents|help|more|name|result)$/i;
const MAX_INLINE_WORD_COUNT = 7;
/** A badge is at least this much taller than the line above it. */
const BADGE_SCALE = 1.35;
/** Too low to be trusted alone, so that a second pass looks for an overall result that the first missed. */
const COMPONENT_CONFIDENCE = 60;

/** In a table's header row, "Completed" beside "Result" heads a column of dates and is not the result. */
const isDateColumnHeading = (cells: Cell[], cell: Cell): boolean =>
  /^(completed|issued|verified)( on)?$/i.test(cell.text) && parseDates(findNeighbour(cells, cell, 'below')?.text ?? '', 'unknown')[0]?.startIndex === 0
  && (cell.words.length > 1 || findNeighbour(cells, cell, 'right') !== undefined);

function readLabelledResult(cells: Cell[], {label, labelText, isInline, candidates}: LabelledField): Fact<Result>[] {
  // A sentence that starts with "Eligibility" or "Results" is not a field.
  if (isInline && !/[:.-]$/.test(labelText) && label.words.length > MAX_INLINE_WORD_COUNT && /^\p{Ll}/u.test(candidates[0]?.text ?? '')) return [];
  const valueCells = candidates.length > 1 ? candidates.filter((cell) => !isDateColumnHeading(cells, cell)) : candidates;
  const values = valueCells.map((cell) => ({cell, outcome: classifyValue(cell.text)}));
  const {cell = label, outcome = 'unknown'} = values.find((value) => value.outcome !== 'unknown') ?? values[0] ?? {};
  const isColumnOfSearches = !isInline && !/overall|final/i.test(labelText) && cell.top > label.bottom && cells.some((other) =>
    other.right < cell.left && other.top < cell.bottom && other.bottom > label.top && SEARCH_NAME.test(other.text));
  const isInSection = !/overall|final/i.test(labelText) && SECTION_OF_ONE_ITEM.test(findNeighbour(cells, label, 'above')?.text ?? '');
  if (outcome === 'neutral' || (outcome === 'passing' && (isColumnOfSearches || isInSection))) return [];
  if (outcome !== 'unknown') return [createResult(cell, outcome)];
  const isHeading = (HEADING_LABEL.test(labelText) && !(isInline && /^(eligibility|clearance|findings|results):/i.test(labelText)))
    || (isInline && !labelText.endsWith(':') && /^\p{Ll}|^(summary|report|notice|letter|of)\b/iu.test(cell.text));
  const isTitle = /background/i.test(labelText) && !labelText.endsWith(':') && cell.left < label.right;
  const isNameOfSubject = isInline && /background/i.test(labelText) && readFullName(cell.words, 'field') !== undefined && isPersonName(cell.text);
  // `findStatements` judges a sentence.
  const isSentence = cell.words.length > MAX_VALUE_WORD_COUNT && PASSING_STATEMENT.test(cell.text);
  if (isHeading || isTitle || isNameOfSubject || isSentence || NAVIGATION_ITEM.test(cell.text)) return [];
  // A value that this pass missed blocks only this pass. One that it read blocks them all.
  const isValueMissing = cell === label || cell.top - label.bottom > 2 * label.textHeight;
  return [isValueMissing ? {...createResult(cell, outcome), confidence: 0} : createResult(cell, outcome)];
}

/** A badge or stamp: a passing phrase alone on its line, which is not the result of one search. */
function isPassingBadge(cells: Cell[], cell: Cell): boolean {
  if (classifyValue(cell.text) !== 'passing' || /^approved$/i.test(cell.text) || /^(?!background).*\d/i.test(cell.text)) return false;
  const [left, right, above, below] = (['left', 'right', 'above', 'below'] as const).map((direction) => findNeighbour(cells, cell, direction));
  if (/^yes$/i.test(right?.text ?? '')) return true;
  const label = above && above.textHeight * BADGE_SCALE > cell.textHeight ? above : undefined;
  const isSearchResult = [left, right, label].some((other) => other && other.words.length <= MAX_VALUE_WORD_COUNT + 1 && SEARCH_NAME.test(other.text));
  const isNegated = [left, right, above, below].some((other) => /^(no|not|false)\W*$/i.test(other?.text ?? ''));
  return !isSearchResult && !isNegated && (!left || left.textHeight > cell.textHeight);
}

/** As in "Eligible to coach: No". */
function isDeniedPass(cells: Cell[], cell: Cell): boolean {
  const [question = '', inlineAnswer] = cell.text.split(/[:?] /);
  if (!/^(clear|eligible|approved|pass|suitable)/i.test(question)) return false;
  return /^no$/i.test(inlineAnswer ?? findNeighbour(cells, cell, 'right')?.text ?? '');
}

/** Every overall result on a page, every unclear result of a component, and every failing word wherever it stands. */
export function findResults(cells: Cell[], allPassages: Cell[]): Fact<Result>[] {
  const passages = difference(allPassages, findLegendCells(allPassages));
  const fields = findLabelledFields(passages, RESULT_LABEL);
  const results = [
    ...fields.flatMap((field) => readLabelledResult(cells, field)),
    ...passages.filter((passage) => isPassingBadge(passages, passage)).map((passage) => createResult(passage, 'passing')),
    ...passages.flatMap((passage) => findStatements(passages, passage)),
    ...passages.filter((passage) => isDeniedPass(passages, passage)).map((passage) => createResult(passage, 'failing')),
    ...findUnclearComponents(passages).map((cell) => createResult(cell, 'unknown')),
  ];
  const hasNeutralResult = fields.some(({candidates}) => candidates.some(({text}) => classifyValue(text) === 'neutral'));
  if (results.length > 0 || hasNeutralResult) return results;
  return findPassingComponents(passages).map((cell) => createResult(cell, 'passing'))
    .map((result) => ({...result, confidence: Math.min(result.confidence, COMPONENT_CONFIDENCE)}));
}
