import {compact} from 'es-toolkit';
import {type Cell, createCell, findNeighbour, measureGap, sliceWords} from './textLayout';

export interface LabelledField {
  label: Cell;
  /** The matched label text, with its colon. */
  labelText: string;
  isInline: boolean;
  /** The rest of the label's cell or, if there is none, the cells to its right and below or above it. */
  candidates: Cell[];
}

/** A caption is this much closer to its value than either is to anything else. */
const MAX_CAPTION_GAP_RATIO = 0.6;

/** Matches `source` at the start of a cell, with an optional bullet or field number before it and translations or a note after it. */
export const createLabelPattern = (source: string): RegExp =>
  new RegExp(String.raw`^(?:- |\d{1,2}[a-d]?[.)]? ?)?${source}(?![\p{L}\d'])(?: ?\([^)]*\))?(?: ?/[^:]*)?(?: ?[:.?-](?= |$)|:)?`, 'iu');

/** The cell below `label` or, if `label` is a caption under its value, the cell above. */
function findVerticalValue(cells: Cell[], label: Cell): Cell | undefined {
  const measureToNeighbour = (cell: Cell, direction: 'above' | 'below'): number => {
    const neighbour = findNeighbour(cells, cell, direction);
    return neighbour ? measureGap(cell, neighbour, direction) : Infinity;
  };
  const above = findNeighbour(cells, label, 'above');
  const isCaption = above && !label.text.endsWith(':') && label.textHeight <= above.textHeight
    && Math.max(measureToNeighbour(label, 'above'), label.textHeight) < MAX_CAPTION_GAP_RATIO * Math.min(measureToNeighbour(label, 'below'), measureToNeighbour(above, 'above'));
  return isCaption ? above : findNeighbour(cells, label, 'below');
}

export function findLabelledFields(cells: Cell[], labelPattern: RegExp): LabelledField[] {
  return cells.flatMap((label): LabelledField[] => {
    const labelText = labelPattern.exec(label.text)?.[0];
    if (labelText === undefined) return [];
    const labelWordCount = sliceWords(label, 0, labelText.length).length;
    const valueWords = label.words.slice(labelWordCount);
    if (valueWords.length > 0) return [{label, labelText, isInline: true, candidates: [createCell(valueWords)]}];
    const neighbours = compact([findNeighbour(cells, label, 'right'), findVerticalValue(cells, label)]);
    return [{label, labelText, isInline: false, candidates: neighbours.filter((cell) => !/\p{L}:/u.test(cell.text))}];
  });
}
