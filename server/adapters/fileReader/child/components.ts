import {type Box} from '#server/ports/FileReader';

/** A 4-connected region of equal mask values. `right` and `bottom` are inclusive. */
export interface Component extends Box {
  isInk: boolean;
  pixelCount: number;
  /** The number of horizontal runs. `pixelCount / runCount` approximates the stroke width. */
  runCount: number;
  /** The index of the component above this one's first pixel, which encloses it unless it touches the border. */
  parentIndex: number;
}

interface ComponentMap {
  components: Component[];
  /** For each pixel, its index in `components`. */
  labels: Int32Array;
}

const UNLABELLED = -1;

export const getWidth = (box: Box): number => box.right - box.left + 1;
export const getHeight = (box: Box): number => box.bottom - box.top + 1;
export const getLongerSide = (box: Box): number => Math.max(getWidth(box), getHeight(box));

/** Letters are strokes that leave much of their box empty. Counters and the cells of a pattern are compact. */
export const isStroke = (component: Component): boolean => component.runCount > 1.25 * getHeight(component);

/** A scanline flood fill from `seedIndex`. */
function fillComponent(mask: Uint8Array, labels: Int32Array, width: number, seedIndex: number, label: number): Component {
  const value = mask[seedIndex];
  const top = Math.floor(seedIndex / width);
  const parentIndex = labels[seedIndex - width] ?? UNLABELLED;
  const component = {left: width, top, right: 0, bottom: top, isInk: value === 1, pixelCount: 0, runCount: 0, parentIndex};
  const stack = [seedIndex];
  const pushRuns = (start: number, end: number): void => {
    if (start < 0 || end >= mask.length) return;
    for (let index = start; index <= end; index++) {
      if (mask[index] === value && (index === start || mask[index - 1] !== value) && labels[index] === UNLABELLED) stack.push(index);
    }
  };

  for (let index = stack.pop(); index !== undefined; index = stack.pop()) {
    if (labels[index] !== UNLABELLED) continue;
    const row = Math.floor(index / width);
    const rowStart = row * width;
    let start = index;
    let end = index;
    while (start > rowStart && mask[start - 1] === value) start--;
    while (end < rowStart + width - 1 && mask[end + 1] === value) end++;
    labels.fill(label, start, end + 1);
    component.left = Math.min(component.left, start - rowStart);
    component.right = Math.max(component.right, end - rowStart);
    component.bottom = Math.max(component.bottom, row);
    component.pixelCount += end - start + 1;
    component.runCount++;
    pushRuns(start - width, end - width);
    pushRuns(start + width, end + width);
  }
  return component;
}

/** Labels the regions of `pixels` that are darker than `inkThreshold`, and the regions between them. */
export function labelComponents(pixels: Uint8Array, width: number, inkThreshold: number): ComponentMap {
  const mask = new Uint8Array(pixels.length);
  for (let index = 0; index < mask.length; index++) mask[index] = pixels[index]! < inkThreshold ? 1 : 0;
  const labels = new Int32Array(mask.length).fill(UNLABELLED);
  const components: Component[] = [];
  for (let index = 0; index < mask.length; index++) {
    if (labels[index] === UNLABELLED) components.push(fillComponent(mask, labels, width, index, components.length));
  }
  return {components, labels};
}
