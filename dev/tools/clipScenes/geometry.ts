import {clamp, range} from 'es-toolkit';

/** Metres: x to the right, y away from the camera, z up. */
export type Vector = readonly [x: number, y: number, z: number];

/** `arcHeight` lifts the path that ends at this keyframe into a parabola. */
export type Keyframe = readonly [seconds: number, position: Vector, arcHeight?: number];

export const addVectors = (...vectors: Vector[]): Vector => vectors.reduce((sum, [x, y, z]) => [sum[0] + x, sum[1] + y, sum[2] + z]);

export const scaleVector = ([x, y, z]: Vector, factor: number): Vector => [x * factor, y * factor, z * factor];

export const subtractVectors = (left: Vector, right: Vector): Vector => addVectors(left, scaleVector(right, -1));

export const interpolateVectors = (from: Vector, to: Vector, fraction: number): Vector => addVectors(from, scaleVector(subtractVectors(to, from), fraction));

/** 0 before `start`, 1 after `end`, and linear between. */
export const getProgress = (seconds: number, start: number, end: number): number => clamp((seconds - start) / (end - start), 0, 1);

export const getEasedProgress = (seconds: number, start: number, end: number): number => (1 - Math.cos(Math.PI * getProgress(seconds, start, end))) / 2;

/** Rises from 0 at `start` to 1 and returns to 0 at `end`. */
export const getPulse = (seconds: number, start: number, end: number): number => Math.sin(Math.PI * getProgress(seconds, start, end));

export function interpolateKeyframes(keyframes: readonly [Keyframe, ...Keyframe[]], seconds: number, getFraction: typeof getProgress = getProgress): Vector {
  const previous = keyframes.findLast(([time]) => time <= seconds) ?? keyframes[0];
  const next = keyframes.find(([time]) => time > previous[0]);
  if (!next) return previous[1];
  const fraction = getFraction(seconds, previous[0], next[0]);
  return addVectors(interpolateVectors(previous[1], next[1], fraction), [0, 0, 4 * (next[2] ?? 0) * fraction * (1 - fraction)]);
}

/** Points on a horizontal circle, from `startTurn` to `endTurn`, where 1 is a full turn. */
export function listArcPoints(center: Vector, radius: number, startTurn: number = 0, endTurn: number = 1): Vector[] {
  const segmentCount = 48;
  return range(segmentCount + 1).map((index) => {
    const angle = 2 * Math.PI * (startTurn + (endTurn - startTurn) * index / segmentCount);
    return addVectors(center, [radius * Math.cos(angle), radius * Math.sin(angle), 0]);
  });
}

/** A closed rectangle on the ground. */
export const listRectanglePoints = (left: number, near: number, right: number, far: number): Vector[] =>
  [[left, near, 0], [right, near, 0], [right, far, 0], [left, far, 0], [left, near, 0]];

/** A closed upright rectangle that faces the camera. */
export const listWallPoints = (y: number, left: number, bottom: number, right: number, top: number): Vector[] =>
  [[left, y, bottom], [left, y, top], [right, y, top], [right, y, bottom], [left, y, bottom]];
