import {type Point} from '@repside/contract/geo';
import {clamp} from 'es-toolkit';

export interface Size {
  width: number;
  height: number;
}

/** `x` and `y` are the map position, in miles, at the middle of the viewport. */
export interface Camera extends Point {
  pointsPerMile: number;
}

const MAX_POINTS_PER_MILE = 140;
const MAX_FITTED_POINTS_PER_MILE = 40;
const FIT_PADDING = {x: 95, y: 70};

export const projectToScreen = (point: Point, camera: Camera, size: Size): Point => ({
  x: size.width / 2 + (point.x - camera.x) * camera.pointsPerMile,
  y: size.height / 2 + (point.y - camera.y) * camera.pointsPerMile,
});

export const isOnScreen = ({x, y}: Point, {width, height}: Size): boolean => x >= 0 && x <= width && y >= 0 && y <= height;

/** The closest camera that shows all of `points`. */
export function fitCamera(points: Point[], size: Size): Camera {
  const xs = points.map(({x}) => x);
  const ys = points.map(({y}) => y);
  const [left, right, top, bottom] = [Math.min(...xs), Math.max(...xs), Math.min(...ys), Math.max(...ys)];
  const pointsPerMile = Math.min((size.width - 2 * FIT_PADDING.x) / (right - left), (size.height - 2 * FIT_PADDING.y) / (bottom - top));
  return {x: (left + right) / 2, y: (top + bottom) / 2, pointsPerMile: Math.min(pointsPerMile, MAX_FITTED_POINTS_PER_MILE)};
}

export const panCamera = (camera: Camera, screenOffset: Point): Camera =>
  ({...camera, x: camera.x - screenOffset.x / camera.pointsPerMile, y: camera.y - screenOffset.y / camera.pointsPerMile});

const clampScale = (pointsPerMile: number, size: Size, extentMi: number): number =>
  clamp(pointsPerMile, Math.max(size.width, size.height) / (2 * extentMi), MAX_POINTS_PER_MILE);

/** Zooms by `factor`, keeping the map position under the screen position `focus` in place. */
export function zoomCamera(camera: Camera, factor: number, focus: Point, size: Size, extentMi: number): Camera {
  const pointsPerMile = clampScale(camera.pointsPerMile * factor, size, extentMi);
  const milesPerPointChange = 1 / camera.pointsPerMile - 1 / pointsPerMile;
  return {x: camera.x + (focus.x - size.width / 2) * milesPerPointChange, y: camera.y + (focus.y - size.height / 2) * milesPerPointChange, pointsPerMile};
}

/** Keeps the viewport within `extentMi` of the origin, where the base map is complete. */
export function constrainCamera(camera: Camera, size: Size, extentMi: number): Camera {
  const pointsPerMile = clampScale(camera.pointsPerMile, size, extentMi);
  const maxX = Math.max(0, extentMi - size.width / 2 / pointsPerMile);
  const maxY = Math.max(0, extentMi - size.height / 2 / pointsPerMile);
  return {x: clamp(camera.x, -maxX, maxX), y: clamp(camera.y, -maxY, maxY), pointsPerMile};
}
