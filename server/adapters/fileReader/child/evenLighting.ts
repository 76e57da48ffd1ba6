import {type Box} from '#server/ports/FileReader';
import {type Component, findComponents, getHeight, getLongerSide, getWidth, isStroke, paintComponent} from './components';
import {createBlankImage, type GrayImage, WHITE} from './GrayImage';
import {dilateImage, erodeImage, removeThinStrokes} from './morphology';

/** The background is estimated on a grid of cells of this many pixels a side. */
const CELL_SIZE = 4;
/** In cells. The window must be wider than the boldest stroke. */
const WINDOW_RADIUS = 4;
/** A pixel darker than this, relative to the brightest one nearby, belongs to ink or to a dark panel. */
const PANEL_THRESHOLD = 0.74 * WHITE;
const LIGHT_GLYPH = {minSide: 8, maxSide: 160, minCountPerPanel: 3, margin: 2, minContrast: 55};
/** A panel leaves at least this much room around its letters. A blurred dark word, whose counters also form holes, does not. */
const MIN_PANEL_FILL = 0.55;
const LEVEL_COUNT = WHITE + 1;
/** At `background * LEVEL_COUNT + level`, the level relative to its background. */
const QUOTIENTS = Uint8Array.from({length: LEVEL_COUNT ** 2}, (value, index) =>
  Math.min(WHITE, (((index % LEVEL_COUNT) + 1) * WHITE) / (Math.floor(index / LEVEL_COUNT) + 1)));

/** The mean of each cell, which suppresses sensor noise. */
function averageCells({pixels, width, height}: GrayImage): GrayImage {
  const grid = createBlankImage(Math.ceil(width / CELL_SIZE), Math.ceil(height / CELL_SIZE));
  let cellIndex = 0;
  for (let top = 0; top < height; top += CELL_SIZE) {
    const bottom = Math.min(height, top + CELL_SIZE);
    for (let left = 0; left < width; left += CELL_SIZE) {
      const right = Math.min(width, left + CELL_SIZE);
      let sum = 0;
      for (let y = top; y < bottom; y++) {
        for (let x = left; x < right; x++) sum += pixels[y * width + x]!;
      }
      grid.pixels[cellIndex++] = sum / ((bottom - top) * (right - left));
    }
  }
  return grid;
}

function divideByGrid({pixels, width, height}: GrayImage, grid: GrayImage): GrayImage {
  const result = new Uint8Array(pixels.length);
  for (let y = 0; y < height; y++) {
    const backgrounds = grid.pixels.subarray(Math.floor(y / CELL_SIZE) * grid.width);
    for (let x = 0; x < width; x++) result[y * width + x] = QUOTIENTS[backgrounds[(x / CELL_SIZE) | 0]! * LEVEL_COUNT + pixels[y * width + x]!]!;
  }
  return {pixels: result, width, height};
}

function isPanel(panel: Component, holes: Component[]): boolean {
  if (holes.length < LIGHT_GLYPH.minCountPerPanel || holes.filter(isStroke).length < holes.length / 4) return false;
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
  const components = findComponents(divideByGrid(source, brightestGrid), PANEL_THRESHOLD);
  const isLightMark = (hole: Component): boolean =>
    getLongerSide(hole) <= LIGHT_GLYPH.maxSide && measureLevels(source, hole).contrast >= LIGHT_GLYPH.minContrast;
  const panels = components.filter(({isInk, children}) => isInk && children.length >= LIGHT_GLYPH.minCountPerPanel)
    .map((panel) => ({panel, marks: panel.children.filter(isLightMark)}))
    .filter(({panel, marks}) => isPanel(panel, marks.filter((mark) => getLongerSide(mark) >= LIGHT_GLYPH.minSide)));
  for (const {panel} of panels) paintComponent(target, panel, WHITE);
  for (const mark of panels.flatMap(({marks}) => marks)) paintInvertedMark(source, target, mark);
}

/** Divides out everything wider than `2 * radius` pixels. The background is a morphological closing, which keeps the edges of larger shapes. */
export const removeBackground = (image: GrayImage, radius: number): GrayImage =>
  divideByGrid(image, removeThinStrokes(averageCells(image), Math.round(radius / CELL_SIZE)));

/** Returns `image` as dark text on white: shadows, tinted paper and the table around the document are divided out. */
export function evenLighting(image: GrayImage): GrayImage {
  const brightestGrid = dilateImage(averageCells(image), WINDOW_RADIUS);
  const evened = divideByGrid(image, erodeImage(brightestGrid, WINDOW_RADIUS));
  invertLightText(image, evened, brightestGrid);
  return evened;
}
