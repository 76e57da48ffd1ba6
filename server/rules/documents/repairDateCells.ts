import {isEqual} from 'es-toolkit';
import {parseDates} from './parseDates';
import {type Cell, createCell, getLowestConfidence, sliceWords} from './textLayout';

/** OCR takes the space beside a narrow 1 for the end of a word. */
const SPLIT_DATE = /(?<![\d/])\d ?\d ?\/ ?\d ?\d ?\/ ?(?:1 ?9|2 ?0) ?\d ?\d(?!\d)/g;

function joinSplitDates(cell: Cell): Cell {
  const groups = [...cell.text.matchAll(SPLIT_DATE)].map((match) => sliceWords(cell, match.index, match.index + match[0].length))
    .filter((words) => parseDates(words.map(({text}) => text).join(''), 'unknown')[0]?.date);
  return createCell(cell.words.flatMap((word) => {
    const group = groups.find((words) => words.includes(word));
    if (!group) return [word];
    const {right, text} = createCell(group);
    return word === group[0] ? [{...word, right, text: text.replaceAll(' ', ''), confidence: getLowestConfidence(group)}] : [];
  }));
}

/** Dates in adjacent columns can be as close as words, but each has its own label. */
function splitAdjacentDates(cell: Cell): Cell[] {
  const dateWords = parseDates(cell.text, 'unknown').map(({startIndex, endIndex}) => sliceWords(cell, startIndex, endIndex));
  return dateWords.length > 1 && isEqual(dateWords.flat(), cell.words) ? dateWords.map(createCell) : [cell];
}

export const repairDateCells = (cells: Cell[]): Cell[] => cells.map(joinSplitDates).flatMap(splitAdjacentDates);
