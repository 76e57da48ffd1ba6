import {type SKRSContext2D} from '@napi-rs/canvas';
import {SAMPLE_CLIP_FORMAT} from '#dev/samples/clips/sampleClips';
import {interpolateVectors, subtractVectors, type Vector} from './geometry';

export interface Camera {
  position: Vector;
  target: Vector;
}

export interface Scene {
  posterSeconds: number;
  getCamera(seconds: number): Camera;
  drawFrame(stage: Stage, seconds: number): void;
}

interface ScreenPoint {
  x: number;
  y: number;
  pixelsPerMetre: number;
}

const FOCAL_LENGTH_PIXELS = 1400;
const MIN_DEPTH_METRES = 0.2;
const {width, height} = SAMPLE_CLIP_FORMAT;

/** Draws one frame in perspective. `fill` and `stroke` methods paint at once; `add` methods wait for `flushShapes`, which paints from far to near. */
export class Stage {
  private readonly shapes: {distance: number; paintShape(): void}[] = [];

  constructor(readonly context: SKRSContext2D, readonly camera: Camera) {
    context.lineCap = 'round';
    context.lineJoin = 'round';
  }

  projectPoint(point: Vector): ScreenPoint {
    const [viewX, viewY, viewZ] = subtractVectors(this.camera.target, this.camera.position);
    const yaw = Math.atan2(viewX, viewY);
    const pitch = Math.atan2(viewZ, Math.hypot(viewX, viewY));
    const [x, y, z] = subtractVectors(point, this.camera.position);
    const forward = x * Math.sin(yaw) + y * Math.cos(yaw);
    const pixelsPerMetre = FOCAL_LENGTH_PIXELS / Math.max(MIN_DEPTH_METRES, forward * Math.cos(pitch) + z * Math.sin(pitch));
    return {
      x: width / 2 + (x * Math.cos(yaw) - y * Math.sin(yaw)) * pixelsPerMetre,
      y: height / 2 - (z * Math.cos(pitch) - forward * Math.sin(pitch)) * pixelsPerMetre,
      pixelsPerMetre,
    };
  }

  fillSky(topColor: string, horizonColor: string, horizon: Vector): void {
    const gradient = this.context.createLinearGradient(0, 0, 0, Math.max(1, this.projectPoint(horizon).y));
    gradient.addColorStop(0, topColor);
    gradient.addColorStop(1, horizonColor);
    this.context.fillStyle = gradient;
    this.context.fillRect(0, 0, width, height);
  }

  fillPolygon(points: Vector[], color: string): void {
    this.tracePath(points);
    this.context.fillStyle = color;
    this.context.fill();
  }

  /** `highlightColor` fades to `color` from the upper left, or from the centre if `isGlow`. */
  fillSphere(center: Vector, radius: number, color: string, highlightColor: string = color, isGlow: boolean = false): void {
    const {x, y, pixelsPerMetre} = this.projectPoint(center);
    const radiusPixels = radius * pixelsPerMetre;
    const offset = isGlow ? 0 : radiusPixels / 3;
    const gradient = this.context.createRadialGradient(x - offset, y - offset, 0, x, y, radiusPixels);
    gradient.addColorStop(0, highlightColor);
    gradient.addColorStop(1, color);
    this.context.fillStyle = highlightColor === color ? color : gradient;
    this.context.beginPath();
    this.context.arc(x, y, radiusPixels, 0, 2 * Math.PI);
    this.context.fill();
  }

  strokePath(points: Vector[], thickness: number, color: string): void {
    const scales = points.map((point) => this.projectPoint(point).pixelsPerMetre);
    this.tracePath(points);
    this.context.lineWidth = thickness * Math.min(...scales);
    this.context.strokeStyle = color;
    this.context.stroke();
  }

  addShape(anchor: Vector, paintShape: () => void): void {
    this.shapes.push({distance: Math.hypot(...subtractVectors(anchor, this.camera.position)), paintShape});
  }

  addCapsule(from: Vector, to: Vector, thickness: number, color: string): void {
    this.addShape(interpolateVectors(from, to, 0.5), () => this.strokePath([from, to], thickness, color));
  }

  flushShapes(): void {
    for (const {paintShape} of this.shapes.toSorted((left, right) => right.distance - left.distance)) paintShape();
    const vignette = this.context.createRadialGradient(width / 2, height * 0.45, width * 0.4, width / 2, height * 0.45, height * 0.75);
    vignette.addColorStop(0, '#00000000');
    vignette.addColorStop(1, '#00000080');
    this.context.fillStyle = vignette;
    this.context.fillRect(0, 0, width, height);
  }

  private tracePath(points: Vector[]): void {
    this.context.beginPath();
    for (const {x, y} of points.map((point) => this.projectPoint(point))) this.context.lineTo(x, y);
  }
}
