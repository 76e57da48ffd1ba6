import {polygonArea} from 'd3-polygon';
import {partition, sortBy, sum, sumBy} from 'es-toolkit';
import {type Component, getLongerSide, isStroke} from '../components';
import {type GrayImage} from '../GrayImage';
import {enclosePoints, fitBox, getOffsets, type Point, type RotatedBox} from '../RotatedBox';
import {calculateHull, type Candidate} from './Candidate';
import {type InkLayer} from './inkLayers';

interface Letter {
  component: Component;
  hull: Point[];
  x: number;
  y: number;
  size: number;
}

const MAX_LETTER_COUNT = 150;
const MIN_ROW_LENGTH = 3;
/** In letter sizes, between centres. It spans the space between two words. */
const MAX_LETTER_PITCH = 1.8;
const MAX_SIZE_RATIO = 2.2;
/** Relative to the row's height, which capitals fill. */
const MAX_EDGE_OFFSET = 0.16;
/** The area of a letter's convex hull, relative to the square of its height. */
const MIN_WIDE_LETTER_AREA = 0.3;
/** The sum of the letters' widths, relative to the row's. */
const MAX_LETTER_OVERLAP = 1.1;
const MIN_ROW_FILL = 0.08;
const MAX_LETTER_ASPECT_RATIO = 2.6;

const createLetter = (component: Component): Letter => ({
  component,
  hull: calculateHull(component.runs),
  x: (component.left + component.right) / 2,
  y: (component.top + component.bottom) / 2,
  size: getLongerSide(component),
});

const measureDistance = (a: Letter, b: Letter): number => Math.hypot(a.x - b.x, a.y - b.y);

function areAdjacent(a: Letter, b: Letter): boolean {
  const size = Math.max(a.size, b.size);
  const distance = measureDistance(a, b);
  return size < MAX_SIZE_RATIO * Math.min(a.size, b.size) && distance > size / 4 && distance < MAX_LETTER_PITCH * size;
}

const fitRow = (letters: Letter[]): RotatedBox => fitBox(letters.flatMap(({hull}) => hull));

/** True if `letter` has the top and the bottom of `row`. */
function isAlignedWith(row: RotatedBox, letter: Letter): boolean {
  const box = enclosePoints(letter.hull, row.angleDegrees);
  const [, offsetY] = getOffsets(row, [box.x, box.y]);
  return Math.abs(offsetY) + Math.abs(box.height - row.height) / 2 <= MAX_EDGE_OFFSET * row.height && box.width <= MAX_LETTER_ASPECT_RATIO * box.height;
}

function growRow(row: Letter[], letters: Letter[]): Letter[] {
  const box = fitRow(row);
  const additions = letters.filter((letter) => !row.includes(letter) && row.some((member) => areAdjacent(member, letter)) && isAlignedWith(box, letter));
  return additions.length > 0 ? growRow([...row, ...additions], letters) : row;
}

/** The longest row of `letters` that includes `first`. */
function findLongestRow(first: Letter, letters: Letter[]): Letter[] {
  let longestRow = [first];
  for (const second of letters.filter((letter) => areAdjacent(first, letter))) {
    if (longestRow.includes(second)) continue;
    const box = fitRow([first, second]);
    const row = isAlignedWith(box, first) && isAlignedWith(box, second) ? growRow([first, second], letters) : [];
    if (row.length > longestRow.length) longestRow = row;
  }
  return longestRow;
}

/** Bars, dots and nested frames line up too. Letters are mostly strokes, and stand side by side. */
function isShapedLikeWord(row: Letter[]): boolean {
  if (row.length < MIN_ROW_LENGTH) return false;
  const box = fitRow(row);
  const widths = row.map(({hull}) => enclosePoints(hull, box.angleDegrees).width);
  const wideLetters = row.filter(({component, hull}) => isStroke(component) && Math.abs(polygonArea(hull)) >= MIN_WIDE_LETTER_AREA * box.height ** 2);
  const inkArea = sumBy(row, ({component}) => component.pixelCount);
  return wideLetters.length >= row.length / 2 && sum(widths) <= MAX_LETTER_OVERLAP * box.width && inkArea >= MIN_ROW_FILL * box.width * box.height;
}

function groupRows(components: Component[]): Letter[][] {
  const remaining = new Set(sortBy(components, [(component) => -getLongerSide(component)]).slice(0, MAX_LETTER_COUNT).map(createLetter));
  const rows: Letter[][] = [];
  for (const first of remaining) {
    const row = findLongestRow(first, [...remaining]);
    const isWord = isShapedLikeWord(row);
    if (isWord) rows.push(row);
    // Each member of a long row would grow the same row again.
    if (isWord || row.length > 2 * MIN_ROW_LENGTH) for (const letter of row) remaining.delete(letter);
  }
  return rows;
}

/** What touches the edge of a photo belongs to the table under the document. */
const touchesEdge = ({width, height}: GrayImage, {left, top, right, bottom}: Component): boolean =>
  left === 0 || top === 0 || right === width - 1 || bottom === height - 1;

/** Rows of separate capitals that are at least `minHeight` pixels tall, in ink or cut out of a band of ink. */
export function findLetterRows(layer: InkLayer, components: Component[], minHeight: number): Candidate[] {
  const shapes = components.filter((component) => getLongerSide(component) >= minHeight && !touchesEdge(layer.image, component));
  return partition(shapes, ({isInk}) => isInk).flatMap(groupRows).map((row) => ({layer, box: fitRow(row), letters: row.map(({component}) => component)}));
}
