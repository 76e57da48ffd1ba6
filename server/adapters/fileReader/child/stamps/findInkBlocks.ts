import {polygonArea} from 'd3-polygon';
import {isEqual, median, uniqWith} from 'es-toolkit';
import {type Component, findComponents, getHeight, getWidth, type Run} from '../components';
import {createBlankImage, type GrayImage, WHITE} from '../GrayImage';
import {erodeImage} from '../morphology';
import {fitBox, type RotatedBox, scaleBox} from '../RotatedBox';
import {calculateHull, type Candidate, countStrokes, scanLine} from './Candidate';
import {type InkLayer} from './inkLayers';

/** Blocks are found on a grid of cells of this many pixels a side. */
const CELL_SIZE = 3;
const MIN_SPECK_PIXEL_COUNT = 3;
/** In cells. Ink is joined across gaps of twice each of these. */
const JOINING_RADII = [1, 4];
/** The area of a block's convex hull, relative to its box. */
const MIN_RECTANGULARITY = 0.86;
const ASPECT_RATIO = {min: 1.7, max: 25};
/** Relative to the page's shorter side. */
const MAX_BLOCK_HEIGHT = 0.35;
const MIN_STROKE_COUNT = 5;
/** For each length of the block that equals its height. */
const MIN_STROKE_DENSITY = 1;
const SCAN_LINE_OFFSETS = [-0.2, -0.1, 0, 0.1, 0.2];

function markInkCells(image: GrayImage, components: Component[]): GrayImage {
  const grid = createBlankImage(Math.ceil(image.width / CELL_SIZE), Math.ceil(image.height / CELL_SIZE));
  for (const {runs} of components.filter(({isInk, pixelCount}) => isInk && pixelCount >= MIN_SPECK_PIXEL_COUNT)) {
    for (const {y, left, right} of runs) {
      const rowStart = Math.floor(y / CELL_SIZE) * grid.width;
      grid.pixels.fill(0, rowStart + Math.floor(left / CELL_SIZE), rowStart + Math.floor(right / CELL_SIZE) + 1);
    }
  }
  return grid;
}

/** The part of `run` from its first to its last inked cell. */
function trimRun({pixels, width}: GrayImage, {y, left, right}: Run): Run[] {
  const cells = pixels.subarray(y * width + left, y * width + right + 1);
  return cells.includes(0) ? [{y, left: left + cells.indexOf(0), right: left + cells.lastIndexOf(0)}] : [];
}

function isShapedLikeText(layer: InkLayer, box: RotatedBox): boolean {
  const aspectRatio = box.width / box.height;
  const maxHeight = MAX_BLOCK_HEIGHT * Math.min(layer.image.width, layer.image.height);
  if (box.height > maxHeight || aspectRatio < ASPECT_RATIO.min || aspectRatio > ASPECT_RATIO.max) return false;
  return median(SCAN_LINE_OFFSETS.map((offset) => countStrokes(scanLine(layer, box, offset)))) >= Math.max(MIN_STROKE_COUNT, MIN_STROKE_DENSITY * aspectRatio);
}

/** Rectangular clusters of strokes that are at least `minHeight` pixels tall: words whose letters are broken, or joined to each other or to a frame. */
export function findInkBlocks(layer: InkLayer, components: Component[], minHeight: number): Candidate[] {
  const grid = markInkCells(layer.image, components);
  const clusters = JOINING_RADII.flatMap((radius) => findComponents(erodeImage(grid, radius), WHITE)
    .filter((cluster) => cluster.isInk && (Math.min(getWidth(cluster), getHeight(cluster)) - 2 * radius) * CELL_SIZE >= minHeight));
  const candidates = clusters.flatMap(({runs}) => {
    const hull = calculateHull(runs.flatMap((run) => trimRun(grid, run)));
    const gridBox = fitBox(hull);
    const box = scaleBox(gridBox, CELL_SIZE);
    const isRectangular = Math.abs(polygonArea(hull)) >= MIN_RECTANGULARITY * gridBox.width * gridBox.height;
    return box.height >= minHeight && isRectangular && isShapedLikeText(layer, box) ? [{layer, box, letters: []}] : [];
  });
  return uniqWith(candidates, (a, b) => isEqual(a.box, b.box));
}
