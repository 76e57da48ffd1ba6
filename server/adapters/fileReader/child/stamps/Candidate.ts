import {polygonHull} from 'd3-polygon';
import {range} from 'es-toolkit';
import {type Component, type Run} from '../components';
import {getPoint, type Point, type RotatedBox} from '../RotatedBox';
import {type InkLayer, isInkAt} from './inkLayers';

/** An area of one layer that is shaped like a line of lettering. */
export interface Candidate {
  layer: InkLayer;
  box: RotatedBox;
  /** Empty if the letters are joined or broken. */
  letters: Component[];
}

/** The convex hull of `runs`, which are in reading order. */
export function calculateHull(runs: Run[]): Point[] {
  const points: Point[] = [];
  for (const [index, {y, left, right}] of runs.entries()) {
    if (runs[index - 1]?.y !== y) points.push([left, y], [left, y + 1]);
    if (runs[index + 1]?.y !== y) points.push([right + 1, y], [right + 1, y + 1]);
  }
  return polygonHull(points) ?? [];
}

/** For each pixel of a line along `box`, whether it is ink. `offset` is the line's distance from the centre, relative to the box's height. */
export const scanLine = (layer: InkLayer, box: RotatedBox, offset: number): boolean[] =>
  range(Math.ceil(box.width)).map((position) => isInkAt(layer, ...getPoint(box, position - box.width / 2, offset * box.height)));

export const countStrokes = (line: boolean[]): number => line.filter((isInk, index) => isInk && !line[index - 1]).length;
