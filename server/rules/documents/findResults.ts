import {type Fact} from './facts';
import {createLabelPattern, findLabelledFields, type LabelledField} from './labelledValues';
import {parseDates} from './parseDates';
import {type Cell, findNeighbour, getLowestConfidence, sliceWords} from './textLayout';
import {joinAlternatives, SEARCH_NAME} from './vocabulary';

export interface Result {
  text: string;
  /** `unknown` is a result label whose value is missing or outside the vocabulary. */
  outcome: 'passing' | 'failing' | 'unknown';
}

const FINDINGS = '(?:records?|history|offen[cs]es?|convictions?|findings?|match(?:es)?|hits?|(?<=(?:ing|able|adverse|derogatory|criminal|history) )information|charges?|issues?|flags?|alerts?|arrests?)';
const QUALIFIERS = '(?:(?:disqualifying|criminal|reportable|adverse|derogatory|relevant|matching|pending|or|sex|offender|history|arrest|conviction) )*';
const FOUND = '(?:found|located|identified|reported|returned|revealed|exists?|on file)';
const NO_FINDINGS = joinAlternatives(
  `(?:no|did not (?:reveal|find|identify|return|disclose) any) ${QUALIFIERS}${FINDINGS}(?: or ${QUALIFIERS}${FINDINGS})?(?: (?:was|were))?(?: ${FOUND})?`,
  `${QUALIFIERS}${FINDINGS}(?: ${FOUND})?:? (?:none|no|0)(?: ${FOUND})?$`,
);
const PASS_WORD = joinAlternatives('(?:all )?clear(?:ed)?|green light|satisfactory|eligible|pass(?:ed)?|approved|meets (?:all )?(?:\\w+ )?(?:criteria|requirements|standards)');
const PASS_SCOPE = '(?: (?:to|for) (?:work|volunteer|coach|serve|participate|hire|employment|service|participation|youth|sports|with|children|minors|and|or|ing| )+)?';
const NEUTRAL_WORD = joinAlternatives('completed?|final|active|valid|current|closed|verified|issued|not (?:listed|found)|none(?: found)?');

const PASSING_PHRASE = new RegExp(`\\b${joinAlternatives(NO_FINDINGS, PASS_WORD + PASS_SCOPE)}\\b`, 'gi');
const NEUTRAL_PHRASE = new RegExp(`\\b${joinAlternatives(NEUTRAL_WORD, 'background|check|screening|on|as of')}\\b`, 'gi');

const PASSING_STATEMENT = new RegExp(`\\b${joinAlternatives(
  NO_FINDINGS,
  '(?:has|have|and) (?:successfully )?passed|successfully passed|passed (?:a|the|all)',
  '(?:is|are|was|been|found|deemed) (?:hereby |therefore |to be )?(?:clear(?:ed)?|eligible)',
  `(?:came back|returned|(?:result|status|outcome|determination|rating)(?: of (?:the|this|that|your) (?:\\w+ )?\\w+)?(?: is| was| of|:)):? (?:as |an? )?${PASS_WORD}`,
  'with a clear (?:result|record|status)',
)}\\b`, 'i');

/** States a failing or undecided result outright. */
const FAILING_VERDICT = new RegExp(`\\b${joinAlternatives(
  `(?:not|cannot|never|no longer|unable to|\\w+n't)(?: (?:yet|be|been|currently|fully|successfully|considered|deemed|found|to))* (?:clear(?:ed)?|eligible|pass(?:ed)?|approved|meet|met|recommended|qualified|suitable|completed?)`,
  'ineligible|disqualified|(?:red|yellow|amber) light|(?:under|in|needs|further|manual|requires|pending) review|(?:review|action) (?:required|needed)|needs attention|unclear',
  '(?:has been|have been|was|is hereby|is now) (?:revoked|rescinded|suspended|withdrawn|denied|cancell?ed)',
  '(?:is|are|remains?) (?:still |currently |now )?(?:pending|in progress|incomplete|on hold|suspended)',
  `(?:an?|one|two|three|[1-9]) ${QUALIFIERS}${FINDINGS} (?:was|were|has been|have been) ${FOUND}`,
)}\\b`, 'i');

/** Also occurs in the general terms that reports print. */
const FAILING_WORD = new RegExp(`\\b${joinAlternatives(
  'consider|pending|suspended|cancell?ed|fail(?:ed)?|denied|declined|rejected|revoked|withdrawn|void|flagged|escalated|alert|adverse(?! media)|disputed|incomplete|inconclusive',
  'in progress|processing|on hold|awaiting|provisional(?:ly)?|conditional(?:ly)?|preliminary|interim|with (?:conditions|restrictions|exceptions?)|except|barred',
  `unsatisfactory|unsuitable|felony|misdemeanou?r|convicted|guilty|${FINDINGS} (?:(?:was|were|has been|have been) )?${FOUND}|(?:possible|potential) (?:match|record)`,
  `(?:has|have|with|found|revealed|returned|identified|shows) (?:an?|one|two|three|\\d+) ${QUALIFIERS}${FINDINGS}`,
)}\\b|^(?:record|review|hit|match|[1-9] ${FINDINGS})$`, 'i');

const HYPOTHETICAL = /\b(if|unless|means?|indicates|in the event)\b/i;
const GENERAL_TERMS = /\b(may|must|might|can be|should|where|when|before|any|includ\w+|cover(s|ed|ing)|rights?|search(es)? (of|for))\b/i;
const ACCURACY_DISCLAIMER = /\b(may|might) not be complete\b/i;
const RESERVATION = /\b(but|however|although|so far|remaining|outstanding|delayed|unavailable)\b/i;
const NON_ASSERTION = /\b(not|cannot|unable|never|whether|once|until|when|before|must|will)\b/i;
const RESULT_CLAUSE = /\b(result|status|outcome|determination) (is|was)\b.*/i;
const SEARCH_TITLE = /\b(felony|misdemeanou?r)\b.*\b(search(es)?|records|check|misdemeanou?r)\b/i;
const MAX_VALUE_WORD_COUNT = 5;

function classifyValue(text: string): Result['outcome'] | 'neutral' {
  const [date] = parseDates(text, 'unknown');
  const value = text.slice(0, date?.startIndex).trim();
  const remainder = value.replace(PASSING_PHRASE, ' ');
  if (FAILING_VERDICT.test(value) || FAILING_WORD.test(remainder.trim())) return 'failing';
  // A single stray character is an icon, such as a check mark.
  if (/[\p{L}\d]{2}/u.test(remainder.replace(NEUTRAL_PHRASE, ' '))) return 'unknown';
  if (remainder !== value) return 'passing';
  return /\p{L}{2}/u.test(value) ? 'neutral' : 'unknown';
}

const RESULT_LABEL = createLabelPattern(joinAlternatives(
  '(?:(?:overall|final|report|screening|background|check|clearance|eligibility|current|your|case|adjudication|summary) )*'
  + '(?:results?|status|determination|outcome|adjudication|decision|eligibility|findings?|assessment|recommendation|disposition|conclusion|verdict|score|rating)',
  '(?:overall|clearance|standing|summary|background (?:check|screening))(?=:|$)',
));
/** These also head sections, so an unrecognised neighbour is not their value. */
const HEADING_LABEL = /(results|findings|clearance|summary|check|screening|eligibility):?$/i;

function createResult(cell: Cell, outcome: Result['outcome']): Fact<Result> {
  const words = cell.words.filter(({text}) => /\p{L}{2}/u.test(text));
  return {value: {text: cell.text, outcome}, confidence: words.length > 0 ? getLowestConfidence(words) : 0};
}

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
  return answer !== undefined && /^(none|no|[0O])( found| reported)?$/i.test(answer.text) && new RegExp(FINDINGS, 'i').test(cell.text);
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
    const withoutDenials = sentence.replace(new RegExp(`\\b${NO_FINDINGS}\\b`, 'gi'), (denial) => ' '.repeat(denial.length));
    const withoutDisclaimer = sentence.replace(ACCURACY_DISCLAIMER, (disclaimer) => ' '.repeat(disclaimer.length));
    const failure = FAILING_VERDICT.exec(withoutDisclaimer) ?? (isGeneral ? null : FAILING_WORD.exec(withoutDenials));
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

/** Every overall result on a page, and every failing word wherever it stands. */
export function findResults(cells: Cell[], passages: Cell[]): Fact<Result>[] {
  return [
    ...findLabelledFields(passages, RESULT_LABEL).flatMap((field) => readLabelledResult(cells, field)),
    ...passages.filter((passage) => isPassingBadge(passages, passage)).map((passage) => createResult(passage, 'passing')),
    ...passages.flatMap((passage) => findStatements(passages, passage)),
  ];
}
