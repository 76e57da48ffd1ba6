import {polygonHull} from 'd3-polygon';
import {minBy} from 'es-toolkit';

export type Point = [x: number, y: number];

/** A rectangle around the centre `x`, `y`, whose width runs at the clockwise angle `angleDegrees`. */
export interface RotatedBox {
  x: number;
  y: number;
  width: number;
  height: number;
  angleDegrees: number;
}

export function rotatePoint([x, y]: Point, angleDegrees: number): Point {
  const radians = (angleDegrees * Math.PI) / 180;
  return [x * Math.cos(radians) - y * Math.sin(radians), x * Math.sin(radians) + y * Math.cos(radians)];
}

/** The point at the given offsets from the centre of `box`, along its width and its height. */
export function getPoint(box: RotatedBox, offsetX: number, offsetY: number): Point {
  const [x, y] = rotatePoint([offsetX, offsetY], box.angleDegrees);
  return [box.x + x, box.y + y];
}

/** The inverse of `getPoint`. */
export const getOffsets = (box: RotatedBox, [x, y]: Point): Point => rotatePoint([x - box.x, y - box.y], -box.angleDegrees);

export function containsPoint(box: RotatedBox, point: Point): boolean {
  const [offsetX, offsetY] = getOffsets(box, point);
  return Math.abs(offsetX) <= box.width / 2 && Math.abs(offsetY) <= box.height / 2;
}

export const scaleBox = ({x, y, width, height, angleDegrees}: RotatedBox, scale: number): RotatedBox =>
  ({x: x * scale, y: y * scale, width: width * scale, height: height * scale, angleDegrees});

/** The smallest box at `angleDegrees` that holds `points`. */
export function enclosePoints(points: Point[], angleDegrees: number): RotatedBox {
  const [cosine, sine] = rotatePoint([1, 0], angleDegrees);
  const xs = points.map((point) => point[0] * cosine + point[1] * sine);
  const ys = points.map((point) => point[1] * cosine - point[0] * sine);
  const [left, right, top, bottom] = [Math.min(...xs), Math.max(...xs), Math.min(...ys), Math.max(...ys)];
  const [x, y] = rotatePoint([(left + right) / 2, (top + bottom) / 2], angleDegrees);
  return {x, y, width: right - left, height: bottom - top, angleDegrees};
}

/** The box of least height around `points`, which is parallel to an edge of their convex hull. */
export function fitBox(points: Point[]): RotatedBox {
  const hull = polygonHull(points) ?? points;
  const edgeAngles = hull.map(([x, y], index) => {
    const [previousX, previousY] = hull.at(index - 1)!;
    return (Math.atan2(y - previousY, x - previousX) * 180) / Math.PI;
  });
  return minBy(edgeAngles.map((angleDegrees) => enclosePoints(hull, angleDegrees)), ({height}) => height)!;
}

/** The angle between two directions, from 0 to 180 degrees. */
export const measureAngle = (aDegrees: number, bDegrees: number): number => 180 - Math.abs((Math.abs(aDegrees - bDegrees) % 360) - 180);

export const listCorners = (box: RotatedBox): Point[] =>
  [-0.5, 0.5].flatMap((sideX) => [-0.5, 0.5].map((sideY) => getPoint(box, sideX * box.width, sideY * box.height)));

/** The angle between two lines, from 0 to 90 degrees. */
export const measureTilt = (aDegrees: number, bDegrees: number): number => Math.min(measureAngle(aDegrees, bDegrees), measureAngle(aDegrees + 180, bDegrees));

/** True if either box holds the centre of the other. */
export const areOverlapping = (a: RotatedBox, b: RotatedBox): boolean => containsPoint(a, [b.x, b.y]) || containsPoint(b, [a.x, a.y]);
