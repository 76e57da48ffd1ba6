import {compact} from 'es-toolkit';
import {type Cell, createCell, findNeighbour, sliceWords} from './textLayout';

export interface LabelledField {
  label: Cell;
  /** The matched label text, with its colon. */
  labelText: string;
  isInline: boolean;
  /** The rest of the label's cell or, if there is none, the cells to its right and below it. */
  candidates: Cell[];
}

/** Matches `source` at the start of a cell, with an optional field number before it and translations or a note after it. */
export const createLabelPattern = (source: string): RegExp =>
  new RegExp(String.raw`^(?:\d{1,2}[a-d]?[.)]? ?)?${source}(?![\p{L}\d'])(?: ?\([^)]*\))?(?: ?/[^:]*)?(?: ?[:.-](?= |$)|:)?`, 'iu');

export function findLabelledFields(cells: Cell[], labelPattern: RegExp): LabelledField[] {
  return cells.flatMap((label): LabelledField[] => {
    const labelText = labelPattern.exec(label.text)?.[0];
    if (labelText === undefined) return [];
    const labelWordCount = sliceWords(label, 0, labelText.length).length;
    const valueWords = label.words.slice(labelWordCount);
    if (valueWords.length > 0) return [{label, labelText, isInline: true, candidates: [createCell(valueWords)]}];
    const neighbours = compact([findNeighbour(cells, label, 'right'), findNeighbour(cells, label, 'below')]);
    return [{label, labelText, isInline: false, candidates: neighbours.filter((cell) => !/\p{L}:/u.test(cell.text))}];
  });
}
