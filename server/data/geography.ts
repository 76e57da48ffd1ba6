import {readFileSync} from 'node:fs';
import {once} from 'es-toolkit';
import {resolveServerPath} from '#server/paths';

export interface Bounds {
  west: number;
  south: number;
  east: number;
  north: number;
}

/** A ring or a line. */
export interface Shape {
  bounds: Bounds;
  /** SVG path data in which x is the longitude and y is the latitude. */
  path: string;
}

export type MapLayer = 'foreignLand' | 'counties' | 'stateBorders' | 'lakes' | 'rivers';

export const loadGeography = once((): Record<MapLayer, Shape[]> => JSON.parse(readFileSync(resolveServerPath('data/geography.json'), 'utf8')));
