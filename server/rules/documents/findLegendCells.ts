import {partition} from 'es-toolkit';
import {classifyValue} from './resultVocabulary';
import {type Cell, findNeighbour} from './textLayout';

interface LegendEntry {
  term: string;
  cells: Cell[];
}

const INLINE_ENTRY = /^(?:- )?(?<term>(?:[\p{L}-]+ ?){1,3})(?:: | - )(?:\S+ ){2}\D*$/u;
const SEARCH_TITLE_ENDING = /\b(search|check|registry|database|trace|records)$/i;
const MAX_TERM_WORD_COUNT = 3;
const MIN_DEFINITION_WORD_COUNT = 4;
/** In text heights. */
const MAX_ENTRY_DISTANCE = 10;

function readEntry(passages: Cell[], passage: Cell): LegendEntry[] {
  const term = INLINE_ENTRY.exec(passage.text)?.groups?.term;
  if (term) return [{term, cells: [passage]}];
  const definition = findNeighbour(passages, passage, 'right');
  const isDefined = passage.words.length <= MAX_TERM_WORD_COUNT && definition && definition.words.length >= MIN_DEFINITION_WORD_COUNT
    && !SEARCH_TITLE_ENDING.test(definition.text);
  return isDefined ? [{term: passage.text, cells: [passage, definition]}] : [];
}

const isResultWord = (term: string): boolean => /^complete$/i.test(term) || ['passing', 'failing'].includes(classifyValue(term));

const areInSameList = (a: Cell, b: Cell): boolean => Math.abs(a.left - b.left) < a.textHeight && Math.abs(a.top - b.top) < MAX_ENTRY_DISTANCE * a.textHeight;

/** The cells of a list that defines a passing result beside another one, and so states neither. */
export function findLegendCells(passages: Cell[]): Cell[] {
  const entries = passages.flatMap((passage) => readEntry(passages, passage)).filter(({term}) => isResultWord(term));
  const [passing, others] = partition(entries, ({term}) => classifyValue(term) === 'passing');
  return passing.flatMap((pass) => others.filter((other) => areInSameList(pass.cells[0]!, other.cells[0]!))
    .flatMap((other) => [...pass.cells, ...other.cells]));
}
