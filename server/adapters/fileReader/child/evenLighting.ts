import {groupBy} from 'es-toolkit';
import {type Box} from '#server/ports/FileReader';
import {type Component, getHeight, getLongerSide, getWidth, isStroke, labelComponents} from './components';
import {type GrayImage, WHITE} from './GrayImage';

/** The background is estimated on a grid of cells of this many pixels a side. */
const CELL_SIZE = 4;
/** In cells. The window must be wider than the boldest stroke. */
const WINDOW_RADIUS = 4;
/** A pixel darker than this, relative to the brightest one nearby, belongs to ink or to a dark panel. */
const PANEL_THRESHOLD = 0.74 * WHITE;
const LIGHT_GLYPH = {minSide: 8, maxSide: 160, minCountPerPanel: 3, margin: 2, minContrast: 55};
/** A panel leaves at least this much room around its letters. A blurred dark word, whose counters also form holes, does not. */
const MIN_PANEL_FILL = 0.55;

function filterAxis(grid: GrayImage, axis: 'x' | 'y', select: (a: number, b: number) => number, radius: number): GrayImage {
  const {pixels, width, height} = grid;
  const result = new Uint8Array(pixels.length);
  const [stride, length] = axis === 'x' ? [1, width] : [width, height];
  for (let index = 0; index < pixels.length; index++) {
    const position = axis === 'x' ? index % width : Math.floor(index / width);
    const lastOffset = Math.min(radius, length - 1 - position);
    let value = pixels[index]!;
    for (let offset = -Math.min(radius, position); offset <= lastOffset; offset++) value = select(value, pixels[index + offset * stride]!);
    result[index] = value;
  }
  return {pixels: result, width, height};
}

const filterWindow = (grid: GrayImage, select: (a: number, b: number) => number, radius: number = WINDOW_RADIUS): GrayImage =>
  filterAxis(filterAxis(grid, 'x', select, radius), 'y', select, radius);

/** A morphological closing that removes dark strokes up to `2 * radius` pixels wide. */
export const removeThinStrokes = (image: GrayImage, radius: number): GrayImage => filterWindow(filterWindow(image, Math.max, radius), Math.min, radius);

/** The mean of each cell, which suppresses sensor noise. */
function averageCells({pixels, width, height}: GrayImage): GrayImage {
  const gridWidth = Math.ceil(width / CELL_SIZE);
  const gridHeight = Math.ceil(height / CELL_SIZE);
  const sums = new Uint16Array(gridWidth * gridHeight);
  const counts = new Uint8Array(sums.length);
  for (let y = 0; y < height; y++) {
    const rowStart = Math.floor(y / CELL_SIZE) * gridWidth;
    for (let x = 0; x < width; x++) {
      const cellIndex = rowStart + Math.floor(x / CELL_SIZE);
      sums[cellIndex]! += pixels[y * width + x]!;
      counts[cellIndex]!++;
    }
  }
  return {pixels: counts.map((count, index) => sums[index]! / count), width: gridWidth, height: gridHeight};
}

function divideByGrid({pixels, width, height}: GrayImage, grid: GrayImage): GrayImage {
  const result = new Uint8Array(pixels.length);
  for (let y = 0; y < height; y++) {
    const rowStart = Math.floor(y / CELL_SIZE) * grid.width;
    for (let x = 0; x < width; x++) {
      result[y * width + x] = Math.min(WHITE, ((pixels[y * width + x]! + 1) * WHITE) / (grid.pixels[rowStart + Math.floor(x / CELL_SIZE)]! + 1));
    }
  }
  return {pixels: result, width, height};
}

function isPanel(panel: Component, holes: Component[]): boolean {
  if (holes.length < LIGHT_GLYPH.minCountPerPanel || holes.filter(isStroke).length < holes.length / 3) return false;
  const isLargerThanWindow = Math.min(getWidth(panel), getHeight(panel)) > 2 * WINDOW_RADIUS * CELL_SIZE;
  return isLargerThanWindow || panel.pixelCount > MIN_PANEL_FILL * getWidth(panel) * getHeight(panel);
}

function listPixelIndexes(box: Box, margin: number, {width, height}: GrayImage): number[] {
  const indexes: number[] = [];
  for (let y = Math.max(0, box.top - margin); y <= Math.min(height - 1, box.bottom + margin); y++) {
    for (let x = Math.max(0, box.left - margin); x <= Math.min(width - 1, box.right + margin); x++) indexes.push(y * width + x);
  }
  return indexes;
}

function measureLevels(source: GrayImage, box: Box): {brightest: number; contrast: number} {
  const levels = listPixelIndexes(box, LIGHT_GLYPH.margin, source).map((index) => source.pixels[index]!);
  const brightest = levels.reduce((a, b) => Math.max(a, b));
  return {brightest, contrast: brightest - levels.reduce((a, b) => Math.min(a, b))};
}

function paintInvertedMark(source: GrayImage, target: GrayImage, mark: Box): void {
  const {brightest, contrast} = measureLevels(source, mark);
  for (const index of listPixelIndexes(mark, LIGHT_GLYPH.margin, source)) target.pixels[index] = ((brightest - source.pixels[index]!) * WHITE) / contrast;
}

/** Redraws light text on dark panels (title bars, status badges, dark themes) in `target` as dark text on white. */
function invertLightText(source: GrayImage, target: GrayImage, brightestGrid: GrayImage): void {
  const {components, labels} = labelComponents(divideByGrid(source, brightestGrid).pixels, source.width, PANEL_THRESHOLD);
  const marks = components.filter((component) =>
    !component.isInk && getLongerSide(component) <= LIGHT_GLYPH.maxSide && measureLevels(source, component).contrast >= LIGHT_GLYPH.minContrast);
  const holesByParent = groupBy(marks.filter((mark) => getLongerSide(mark) >= LIGHT_GLYPH.minSide), (hole) => hole.parentIndex);
  const isPanelByIndex = components.map((component, index) => component.isInk && isPanel(component, holesByParent[index] ?? []));
  for (let index = 0; index < labels.length; index++) {
    if (isPanelByIndex[labels[index]!]) target.pixels[index] = WHITE;
  }
  for (const mark of marks.filter(({parentIndex}) => isPanelByIndex[parentIndex])) paintInvertedMark(source, target, mark);
}

const findBrightestLevels = (image: GrayImage): GrayImage => filterWindow(averageCells(image), Math.max);

/** Divides out everything wider than a stroke. The background is a morphological closing, which keeps the edges of larger shapes. */
export function removeBackground(image: GrayImage, brightestGrid: GrayImage = findBrightestLevels(image)): GrayImage {
  return divideByGrid(image, filterWindow(brightestGrid, Math.min));
}

/** Returns `image` as dark text on white: shadows, tinted paper and the table around the document are divided out. */
export function evenLighting(image: GrayImage): GrayImage {
  const brightestGrid = findBrightestLevels(image);
  const evened = removeBackground(image, brightestGrid);
  invertLightText(image, evened, brightestGrid);
  return evened;
}
