import {maxBy, median, minBy, sortBy} from 'es-toolkit';
import {type Box, type Word} from '#server/ports/FileReader';

/** A run of words on one line without a wide gap: a label, a value, both, or a line of prose. */
export interface Cell extends Box {
  text: string;
  words: Word[];
  /** The height of the taller words. */
  textHeight: number;
}

type Direction = 'left' | 'right' | 'above' | 'below';

/** The longest space between two words of a cell, in text heights. */
const MAX_WORD_GAP = 1.4;
/** The longest vertical distance between neighbouring cells, in text heights. */
const MAX_LINE_GAP = 4;
/** Below this confidence, a word of one or two characters is a speck or part of a pattern. */
const MIN_FRAGMENT_CONFIDENCE = 45;
/** Relative to the median word height. OCR reads dotted lines as flatter words. */
const MIN_LETTER_HEIGHT = 0.3;

const getHeight = (box: Box): number => box.bottom - box.top;

function areOnSameLine(a: Box, b: Box): boolean {
  const overlap = Math.min(a.bottom, b.bottom) - Math.max(a.top, b.top);
  return overlap > 0.4 * Math.min(getHeight(a), getHeight(b));
}

function isNoise(word: Word, minLetterHeight: number): boolean {
  const {text, confidence} = word;
  if (!/[\p{L}\d]/u.test(text)) return !/^[-–—/:&<=]+$/.test(text);
  return (text.length <= 2 || getHeight(word) < minLetterHeight) && confidence < MIN_FRAGMENT_CONFIDENCE;
}

const cleanText = (text: string): string => text.replace(/[‘’`´]/g, `'`).replace(/[–—]/g, '-').replace(/^[|_“”"'*•»«©®]+|[|_“”"]+$|(?<![/*-])\*$/g, '');

export function createCell(words: Word[]): Cell {
  const heights = words.filter((word) => /[\p{L}\d]/u.test(word.text)).map(getHeight);
  return {
    text: words.map((word) => word.text).join(' '),
    words,
    left: Math.min(...words.map((word) => word.left)),
    top: Math.min(...words.map((word) => word.top)),
    right: Math.max(...words.map((word) => word.right)),
    bottom: Math.max(...words.map((word) => word.bottom)),
    textHeight: heights.length > 0 ? median(heights.filter((height) => height >= median(heights))) : 0,
  };
}

/** Groups a page's words into cells, sorted from top to bottom. */
export function groupCells(words: Word[]): Cell[] {
  const runs: Word[][] = [];
  const minLetterHeight = MIN_LETTER_HEIGHT * median(words.filter(({confidence}) => confidence >= MIN_FRAGMENT_CONFIDENCE).map(getHeight));
  const cleanWords = words.map((word) => ({...word, text: cleanText(word.text)})).filter((word) => !isNoise(word, minLetterHeight));
  for (const word of sortBy(cleanWords, ['left'])) {
    const run = runs.find((candidate) => {
      const tail = candidate.slice(-3);
      const reference = maxBy(tail, getHeight) ?? word;
      const gap = word.left - Math.max(...tail.map(({right}) => right));
      return areOnSameLine(reference, word) && gap < MAX_WORD_GAP * Math.max(getHeight(reference), getHeight(word));
    });
    if (run) run.push(word);
    else runs.push([word]);
  }
  return sortBy(runs.map(createCell).filter((cell) => cell.textHeight > 0), ['top', 'left']);
}

/** The distance between the facing edges. */
export function measureGap(cell: Box, other: Box, direction: Direction): number {
  return {left: cell.left - other.right, right: other.left - cell.right, above: cell.top - other.bottom, below: other.top - cell.bottom}[direction];
}

function isInDirection(cell: Cell, other: Cell, direction: Direction): boolean {
  const gap = measureGap(cell, other, direction);
  if (direction === 'left' || direction === 'right') return gap >= 0 && areOnSameLine(cell, other);
  const textHeight = Math.max(cell.textHeight, other.textHeight);
  const sharesColumn = Math.min(cell.right, other.right) > Math.max(cell.left, other.left);
  return sharesColumn && !areOnSameLine(cell, other) && gap > -textHeight / 2 && gap < MAX_LINE_GAP * textHeight;
}

/** The nearest cell on the same line, or in the same column within a few lines. */
export const findNeighbour = (cells: Cell[], cell: Cell, direction: Direction): Cell | undefined =>
  minBy(cells.filter((other) => isInDirection(cell, other, direction)), (other) => measureGap(cell, other, direction));

/** The chain of neighbours in one direction: the rest of a row or column, nearest first. */
export function listNeighbours(cells: Cell[], cell: Cell, direction: Direction): Cell[] {
  const otherCells = cells.filter((other) => other !== cell);
  const neighbour = findNeighbour(otherCells, cell, direction);
  return neighbour ? [neighbour, ...listNeighbours(otherCells, neighbour, direction)] : [];
}

/** The words that overlap the characters of `cell.text` from `startIndex` up to `endIndex`. */
export function sliceWords(cell: Cell, startIndex: number, endIndex: number = cell.text.length): Word[] {
  let wordStart = 0;
  return cell.words.filter((word) => {
    const overlaps = wordStart < endIndex && wordStart + word.text.length > startIndex;
    wordStart += word.text.length + 1;
    return overlaps;
  });
}

export const getLowestConfidence = (words: Word[]): number => Math.min(...words.map((word) => word.confidence));

const MIN_PROSE_WORD_COUNT = 6;
const PROSE_WORD = /^\p{Ll}{2}|^(A|THE|THIS|THAT|HAS|IS|WAS|BY|ON)$/u;
const ROW_LABEL = /^\p{Lu}\p{L}{3,}( \S+){0,3}:?$/u;
const STARTS_WITH_LABEL = /^\p{Lu}\p{L}+( \p{L}+){0,2}:/u;
const ENDS_MID_SENTENCE = /(,|\b(that|to|for|on|of|the|a|an|and|is|was|has|been|until|through|not|no|with|by))$/;

function continuesSentence(cells: Cell[], line: Cell, nextLine: Cell): boolean {
  const hasOwnLabel = (cell: Cell): boolean => ROW_LABEL.test(findNeighbour(cells, cell, 'left')?.text ?? '');
  const hasOwnValue = (cell: Cell): boolean => cell.words.length < MIN_PROSE_WORD_COUNT && findNeighbour(cells, cell, 'right') !== undefined;
  if ([hasOwnLabel, hasOwnValue].some((isTableRow) => isTableRow(line) && isTableRow(nextLine))) return false;
  if (ENDS_MID_SENTENCE.test(line.text) && line.words.length > 2) return !hasOwnValue(line);
  if (STARTS_WITH_LABEL.test(nextLine.text)) return false;
  if (/[.!?]$/.test(line.text) && !/\b(\p{Lu}|Mr|Mrs|Ms|Dr|Jr|Sr)\.$/u.test(line.text)) return false;
  const isProse = (line.words.length >= MIN_PROSE_WORD_COUNT && line.words.filter((word) => PROSE_WORD.test(word.text)).length >= 3) || / (that|has|was) /i.test(line.text);
  const isClose = measureGap(line, nextLine, 'below') < 1.5 * line.textHeight && nextLine.textHeight < 1.35 * line.textHeight;
  return (isProse && isClose && !line.text.includes(' / ')) || (/^\p{Ll}{2,}\b/u.test(nextLine.text) && (nextLine.words.length > 2 || nextLine.text.endsWith('.')));
}

/** Joins cells that continue a sentence on the line below. Every cell is in exactly one passage. */
export function groupPassages(cells: Cell[]): Cell[] {
  const remaining = new Set(cells);
  const passages: Cell[] = [];
  for (const firstLine of remaining) {
    const words = [...firstLine.words];
    let line = firstLine;
    for (let next = findNeighbour(cells, line, 'below'); next && continuesSentence(cells, line, next); next = findNeighbour(cells, line, 'below')) {
      if (!remaining.delete(next)) break;
      words.push(...next.words);
      line = next;
    }
    passages.push(line === firstLine ? firstLine : createCell(words));
  }
  return passages;
}
