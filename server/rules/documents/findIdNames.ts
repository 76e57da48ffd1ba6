import {compact} from 'es-toolkit';
import {type Word} from '#server/ports/FileReader';
import {type Fact} from './facts';
import {type NameFact, readName} from './readName';
import {type Cell, findNeighbour, measureGap} from './textLayout';
import {THIRD_PARTY} from './vocabulary';

/** A leading 1 or 2 is the field number of a name, as in "2 MARY LANE". */
const STREET_ADDRESS = /^\d{3,} |^(?![12] )\d+ .+ (st|street|ave|avenue|rd|road|dr|drive|ln|lane|ct|court|blvd|way|pl|cir|pkwy|hwy)\b/i;

/** Licences put a small field number or code before each name, which OCR reads as anything. */
function removeFieldCode({words, textHeight}: Cell): Word[] {
  const [first] = words;
  const isFieldCode = first && first.text.length <= 3 && (/\d|^[LF]N$/.test(first.text) || first.bottom - first.top < 0.8 * textHeight);
  return isFieldCode ? words.slice(1) : words.map((word) => (word === first ? {...word, text: word.text.replace(/^[12]\.?/, '')} : word));
}

function readWholeCell(cell: Cell | undefined): NameFact | undefined {
  const words = cell && !STREET_ADDRESS.test(cell.text) ? removeFieldCode(cell) : [];
  const name = readName(words, 'field');
  return name?.wordCount === words.length ? name : undefined;
}

function hasThirdPartyLabel(cells: Cell[], cell: Cell): boolean {
  const [left, above, below] = (['left', 'above', 'below'] as const).map((direction) => findNeighbour(cells, cell, direction));
  // Below a name, "Requested by" starts the next field, whereas a job title describes the name.
  const caption = below && !/ by\b|:|^organi/i.test(below.text) ? below : undefined;
  return compact([cell, left, above, caption]).some(({text}) => THIRD_PARTY.test(text));
}

/** Under "SMITH", the line "JOHN LEE" is not the name John Lee. */
const isHalfOfStackedName = (cells: Cell[], cell: Cell): boolean => (['above', 'below'] as const).some((direction) => {
  const other = findNeighbour(cells, cell, direction);
  return other !== undefined && readWholeCell(other) !== undefined && measureGap(cell, other, direction) < 2 * cell.textHeight;
});

/** Fields 1 and 2 of a US licence are the family name and the given names. */
export function findNumberedName(cells: Cell[]): Fact<string>[] {
  const [family, given] = [/^1\b/, /^2\b/].map((fieldNumber) => {
    const isNumbered = (cell: Cell): boolean => fieldNumber.test(cell.text) || fieldNumber.test(findNeighbour(cells, cell, 'left')?.text.match(/^\d\W?$/)?.[0] ?? '');
    return compact(cells.filter(isNumbered).map(readWholeCell))[0];
  });
  return family && given ? [{value: `${family.value}, ${given.value}`, confidence: Math.min(family.confidence, given.confidence)}] : [];
}

/** Every line, and pair of stacked lines, that could be the holder's name. An ID describes one person, so no label is needed. */
export function findIdNameCandidates(cells: Cell[]): Fact<string>[] {
  return cells.filter((cell) => !hasThirdPartyLabel(cells, cell)).flatMap((cell) => {
    const name = readWholeCell(cell);
    if (!name) return [];
    const below = findNeighbour(cells, cell, 'below');
    const isLabelBelow = below && /name/i.test(below.text) && !THIRD_PARTY.test(below.text);
    const nextName = readWholeCell(isLabelBelow ? findNeighbour(cells, below, 'below') : below);
    const wholeNames = isHalfOfStackedName(cells, cell) ? [] : [name];
    if (!nextName) return wholeNames;
    const confidence = Math.min(name.confidence, nextName.confidence);
    const values = [`${name.value}, ${nextName.value}`, `${nextName.value}, ${name.value}`];
    return [...wholeNames, ...values.map((value) => ({value, confidence}))];
  });
}
