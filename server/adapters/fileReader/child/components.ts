import {type Box} from '#server/ports/FileReader';
import {type GrayImage} from './GrayImage';

/** Consecutive pixels of one row. `right` is inclusive. */
export interface Run {
  y: number;
  left: number;
  right: number;
}

/** A 4-connected region of ink, or of the background between inks. `right` and `bottom` are inclusive. */
export interface Component extends Box {
  isInk: boolean;
  pixelCount: number;
  runs: Run[];
  /** The components whose first pixel is below this one, which encloses them unless they touch the border. */
  children: Component[];
}

/** A node of a union-find forest, whose root is the first run of its component. */
interface LinkedRun extends Run {
  isInk: boolean;
  link: LinkedRun | undefined;
  runAbove: LinkedRun | undefined;
  component: Component | undefined;
}

export const getWidth = (box: Box): number => box.right - box.left + 1;
export const getHeight = (box: Box): number => box.bottom - box.top + 1;
export const getLongerSide = (box: Box): number => Math.max(getWidth(box), getHeight(box));

/** Letters are strokes that leave much of their box empty. Counters and the cells of a pattern are compact. */
export const isStroke = (component: Component): boolean => component.runs.length > 1.25 * getHeight(component);

function splitRow({pixels, width}: GrayImage, y: number, inkThreshold: number): LinkedRun[] {
  const row = pixels.subarray(y * width, (y + 1) * width);
  const runs: LinkedRun[] = [];
  for (let x = 0; x < width;) {
    const left = x;
    const isInk = row[x]! < inkThreshold;
    while (x < width && (row[x]! < inkThreshold) === isInk) x++;
    runs.push({y, left, right: x - 1, isInk, link: undefined, runAbove: undefined, component: undefined});
  }
  return runs;
}

function findRoot(run: LinkedRun): LinkedRun {
  let root = run;
  while (root.link) {
    root.link = root.link.link ?? root.link;
    root = root.link;
  }
  return root;
}

function joinRuns(a: LinkedRun, b: LinkedRun): void {
  const rootA = findRoot(a);
  const rootB = findRoot(b);
  const order = rootA.y - rootB.y || rootA.left - rootB.left;
  if (order < 0) rootB.link = rootA;
  if (order > 0) rootA.link = rootB;
}

function joinRows(rowAbove: LinkedRun[], row: LinkedRun[]): void {
  let aboveIndex = 0;
  for (const run of row) {
    for (let above = rowAbove[aboveIndex]; above && above.left <= run.right; above = rowAbove[++aboveIndex]) {
      run.runAbove ??= above;
      if (above.isInk === run.isInk) joinRuns(above, run);
      if (above.right > run.right) break;
    }
  }
}

function addRun(run: LinkedRun, components: Component[]): void {
  const root = findRoot(run);
  if (!root.component) {
    root.component = {left: run.left, top: run.y, right: run.right, bottom: run.y, isInk: run.isInk, pixelCount: 0, runs: [], children: []};
    components.push(root.component);
    if (run.runAbove) findRoot(run.runAbove).component?.children.push(root.component);
  }
  const {component} = root;
  component.left = Math.min(component.left, run.left);
  component.right = Math.max(component.right, run.right);
  component.bottom = run.y;
  component.pixelCount += run.right - run.left + 1;
  component.runs.push(run);
}

/** The regions of `image` that are darker than `inkThreshold`, and the regions between them. */
export function findComponents(image: GrayImage, inkThreshold: number): Component[] {
  const rows: LinkedRun[][] = [];
  for (let y = 0; y < image.height; y++) {
    const row = splitRow(image, y, Math.ceil(inkThreshold));
    joinRows(rows.at(-1) ?? [], row);
    rows.push(row);
  }
  const components: Component[] = [];
  for (const row of rows) for (const run of row) addRun(run, components);
  return components;
}

export function paintComponent({pixels, width}: GrayImage, {runs}: Component, level: number): void {
  for (const {y, left, right} of runs) pixels.fill(level, y * width + left, y * width + right + 1);
}
