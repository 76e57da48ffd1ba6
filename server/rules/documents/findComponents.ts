import {STATE_NAMES} from '#server/data/stateNames';
import {parseDates} from './parseDates';
import {classifyValue, MAX_VALUE_WORD_COUNT} from './resultVocabulary';
import {type Cell, createCell, findNeighbour, listNeighbours, sliceWords} from './textLayout';
import {createWordPattern, joinAlternatives, SEARCH_NAME, THIRD_PARTY} from './vocabulary';

/** A component is one search of a report, or a field that lists its findings. */
const COMPONENT_LABEL = createWordPattern(
  'criminal|offenders?|registry|watch ?lists?|sanctions|warrants?|court (?:records?|files?)|fingerprints|abuse|driving record|motor vehicle (?:record|report)',
  'drug (?:screen|test)|(?:ssn|identity) (?:trace|check|verification)|(?<=\\w )search$',
  '(?:state|statewide|county|federal|fbi) (?:result|check|response|felony|misdemeanou?r)',
  '^(?:convictions?|offen[cs]es?|charges?|arrests?|alerts|flags|hits|restrictions?|conditions|(?:open )?cases|identity|hold(?: reason)?)$',
);
/** Titles, issuers and other fields share words with component labels. */
const OTHER_LABEL = createWordPattern(
  'background|certificate|statement|letter|notice|summary|(?<!vehicle )report|bureau|division|department|section|center|unit|office',
  'agency|services|portal|inc|llc|(?:id|no|number|type|date|by|name|scope|period|fee)$',
  '(?:date|type|purpose|reason|scope|place) (?:of|for)',
);
const HARMLESS_VALUE = new RegExp(`^${joinAlternatives(
  '(?:no|[0O])(?: (?:\\w+ )?(?:records|reports|results|cases|entries|listings?|violations|warrants|restrictions)(?: found)?)?',
  'none \\w+|n/?a|ok|done|negative|acceptable|confirmed|validated|valid \\w+|included|searched|checked|performed',
  'not (?:requested|required|applicable|registered)',
)}$`, 'i');
/** Where or how far back a search looked, or its reference number. */
const SEARCH_DETAIL = createWordPattern(
  'years?|yrs?|states?|us|usa|nationwide|multi-\\w+|global|worldwide|international|jurisdictions?|count(?:y|ies)|districts?|courts?|territories',
  'names?|fingerprints?|lists?|package|page|^results?$|^status$|(?<!\\()[a-z]*\\d{3,}',
  ...Object.values(STATE_NAMES),
);
const SUFFICIENT_SEARCHES = [[/criminal/i, /offender/i], [/^state/i, /^(federal|fbi)/i]];
const INLINE_SEPARATOR = /: | - |\.{3,} ?/;
const RESULT_COLUMN_HEADING = /^(results?|status|outcome|findings?)$/i;
const MAX_LABEL_WORD_COUNT = 7;
/** A table ends where the distance between rows grows by this factor. */
const MAX_ROW_PITCH_RATIO = 1.25;

const isAcceptedValue = ({text}: Cell): boolean =>
  HARMLESS_VALUE.test(text) || (['passing', 'neutral'].includes(classifyValue(text)) && !/^(active|current|issued)$/i.test(text));

const isPossibleResult = ({text, words}: Cell): boolean => words.length <= MAX_VALUE_WORD_COUNT && /\p{L}{3}|^[1-9]$/u.test(text) && !text.includes(':')
  && ![SEARCH_DETAIL, COMPONENT_LABEL, SEARCH_NAME].some((pattern) => pattern.test(text)) && parseDates(text, 'unknown').length === 0;

/** The values on the line of `cell`, if it starts with a component's label. */
function listComponentValues(cells: Cell[], cell: Cell): Cell[] {
  const separator = INLINE_SEPARATOR.exec(cell.text);
  const label = cell.text.slice(0, separator?.index).trim();
  if (label.split(' ').length > MAX_LABEL_WORD_COUNT || !COMPONENT_LABEL.test(label) || OTHER_LABEL.test(label) || THIRD_PARTY.test(label)) return [];
  const inlineWords = separator ? sliceWords(cell, separator.index + separator[0].length) : [];
  if (inlineWords.length > 0) return [createCell(inlineWords)];
  const isFieldValue = /\b(scope|type|package)\b/i.test(findNeighbour(cells, cell, 'left')?.text ?? '');
  return isFieldValue ? [] : [cell, ...listNeighbours(cells, cell, 'right')];
}

/** The values below `heading`, if it heads a table's column with several passing results. */
function listColumnValues(cells: Cell[], heading: Cell): Cell[] {
  const column = RESULT_COLUMN_HEADING.test(heading.text) ? listNeighbours(cells, heading, 'below') : [];
  const pitches = column.map((cell, index) => cell.top - (column[index - 1] ?? heading).top);
  const maxPitch = MAX_ROW_PITCH_RATIO * Math.max(...pitches.slice(0, 2));
  const endIndex = column.findIndex((cell, index) => {
    const left = findNeighbour(cells, cell, 'left');
    return !left || THIRD_PARTY.test(left.text) || (pitches[index] ?? 0) > maxPitch;
  });
  const values = endIndex < 0 ? column : column.slice(0, endIndex);
  return values.filter(({text}) => classifyValue(text) === 'passing').length > 1 ? values : [];
}

/** The results of single components that are neither passing nor harmless, such as "Referred" in the row of one search. */
export function findUnclearComponents(cells: Cell[]): Cell[] {
  const rowValues = cells.map((cell) => listComponentValues(cells, cell)).filter((values) => !values.some(isAcceptedValue)).flat();
  const columnValues = cells.flatMap((cell) => listColumnValues(cells, cell)).filter((value) => !isAcceptedValue(value));
  return [...rowValues.filter(isPossibleResult), ...columnValues.filter(({text}) => parseDates(text, 'unknown').length === 0)];
}

/** The results of a report that lists only its searches, provided that a sufficient pair of them passed. */
export function findPassingComponents(cells: Cell[]): Cell[] {
  const rows = cells.flatMap((cell) =>
    listComponentValues(cells, cell).filter(({text}) => classifyValue(text) === 'passing').map((value) => ({labelText: cell.text, value})));
  const hasRequiredSearches = SUFFICIENT_SEARCHES.some((patterns) => patterns.every((pattern) => rows.some(({labelText}) => pattern.test(labelText))));
  return hasRequiredSearches ? rows.map(({value}) => value) : [];
}
