import {groupBy, maxBy, median, range, sumBy} from 'es-toolkit';
import {type Box} from '#server/ports/FileReader';
import {type Component, findComponents, getHeight, getLongerSide, getWidth} from './components';
import {type GrayImage, WHITE} from './GrayImage';

interface Glyph {
  x: number;
  y: number;
  size: number;
}

export interface TextGeometry {
  /** The clockwise angle of the text lines, from -45 to 135. The text may also be upside down. */
  angleDegrees: number;
  /** The median size of a letter, in pixels. */
  glyphSize: number;
  /** Encloses all the text. */
  bounds: Box;
}

const INK_THRESHOLD = 0.66 * WHITE;
const GLYPH = {minSide: 6, maxSide: 160, maxAspectRatio: 4, minFill: 0.25};
const MIN_GLYPH_COUNT = 8;
/** A picture with more is noise, on which the quadratic neighbour search and OCR would time out. */
const MAX_GLYPH_COUNT = 20_000;
const MARGIN_IN_GLYPHS = 6;
const TILE_SIZE_IN_GLYPHS = 30;

function isGlyph(component: Component): boolean {
  const area = getWidth(component) * getHeight(component);
  const side = getLongerSide(component);
  return component.isInk && side >= GLYPH.minSide && side <= GLYPH.maxSide
    && side * side <= GLYPH.maxAspectRatio * area && component.pixelCount >= GLYPH.minFill * area;
}

/** Letters have close neighbours of a similar size; specks and wood grain rarely do. */
const areNeighbours = (a: Glyph, b: Glyph): boolean =>
  a !== b && Math.abs(a.y - b.y) < 1.3 * a.size && Math.abs(a.x - b.x) < 1.3 * a.size && Math.abs(a.size - b.size) < 0.5 * a.size;

function findGlyphs(image: GrayImage): Glyph[] {
  const glyphs = findComponents(image, INK_THRESHOLD).filter(isGlyph)
    .map((box) => ({x: (box.left + box.right) / 2, y: (box.top + box.bottom) / 2, size: getLongerSide(box)}));
  if (glyphs.length > MAX_GLYPH_COUNT) return [];
  return glyphs.filter((glyph) => glyphs.some((other) => areNeighbours(glyph, other)));
}

/** Counts glyphs in parallel bands at `angleDegrees`. The score peaks at the angle of the lines, where they concentrate in the fewest bands. */
function scoreAngle(glyphs: Glyph[], angleDegrees: number, bandHeight: number): number {
  const radians = (angleDegrees * Math.PI) / 180;
  const [sine, cosine] = [Math.sin(radians), Math.cos(radians)];
  const counts = new Map<number, number>();
  for (const {x, y} of glyphs) {
    const position = (y * cosine - x * sine) / bandHeight;
    const index = Math.floor(position);
    counts.set(index, (counts.get(index) ?? 0) + index + 1 - position);
    counts.set(index + 1, (counts.get(index + 1) ?? 0) + position - index);
  }
  return sumBy([...counts.values()], (count) => count * count);
}

/** Letters are closer to their neighbours in a word than to the next line. */
function isSideways(glyphs: Glyph[]): boolean {
  const sample = glyphs.filter((glyph, index) => index % Math.ceil(glyphs.length / 300) === 0);
  const verticalCount = sample.filter((glyph) => {
    const nearest = maxBy(glyphs.filter((other) => areNeighbours(glyph, other)), (other) => -Math.hypot(other.x - glyph.x, other.y - glyph.y));
    return nearest && Math.abs(nearest.y - glyph.y) > Math.abs(nearest.x - glyph.x);
  }).length;
  return verticalCount > sample.length / 2;
}

/** The coarse search scores tiles separately, because unrelated columns can line up at a wrong angle. */
function findLineAngle(glyphs: Glyph[], glyphSize: number): number {
  const tileSize = TILE_SIZE_IN_GLYPHS * glyphSize;
  const tiles = Object.values(groupBy(glyphs, ({x, y}) => `${Math.floor(x / tileSize)},${Math.floor(y / tileSize)}`));
  const baseAngle = isSideways(glyphs) ? 90 : 0;
  const coarseAngle = maxBy(range(baseAngle - 45, baseAngle + 45), (angle) => sumBy(tiles, (tile) => scoreAngle(tile, angle, glyphSize / 3))) ?? baseAngle;
  return maxBy(range(-3, 4).map((step) => coarseAngle + step / 4), (angle) => scoreAngle(glyphs, angle, glyphSize / 3)) ?? coarseAngle;
}

/** Returns undefined for an image without text. */
export function measureText(image: GrayImage): TextGeometry | undefined {
  const glyphs = findGlyphs(image);
  if (glyphs.length < MIN_GLYPH_COUNT) return undefined;
  const glyphSize = median(glyphs.map(({size}) => size));
  const margin = MARGIN_IN_GLYPHS * glyphSize;
  const bounds = {
    left: Math.max(0, Math.round(Math.min(...glyphs.map(({x}) => x)) - margin)),
    top: Math.max(0, Math.round(Math.min(...glyphs.map(({y}) => y)) - margin)),
    right: Math.min(image.width - 1, Math.round(Math.max(...glyphs.map(({x}) => x)) + margin)),
    bottom: Math.min(image.height - 1, Math.round(Math.max(...glyphs.map(({y}) => y)) + margin)),
  };
  return {angleDegrees: findLineAngle(glyphs, glyphSize), glyphSize, bounds};
}
