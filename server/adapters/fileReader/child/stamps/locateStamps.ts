import {maxBy, sortBy} from 'es-toolkit';
import {findComponents} from '../components';
import {areOverlapping, containsPoint, getOffsets, measureTilt, type RotatedBox} from '../RotatedBox';
import {type Candidate} from './Candidate';
import {type BodyText, isBodyText, isCertainStamp, isDiagonal, isStriped, MIN_AGREEING_CANDIDATE_COUNT} from './classifyCandidates';
import {findInkBlocks} from './findInkBlocks';
import {findLetterRows} from './findLetterRows';
import {type InkLayer} from './inkLayers';

/** One line of a stamp. */
export interface StampLocation {
  /** The same line as several layers show it, widest first. */
  candidates: Candidate[];
  isCertain: boolean;
}

/** In median letter sizes. */
const MIN_HEIGHT = {letterRow: 0.9, block: 1.5};
const MAX_ANGLE_DIFFERENCE_DEGREES = 8;
/** A frame is up to this many times as tall as its letters. */
const MAX_HEIGHT_RATIO = 3;
/** Bounds the quadratic grouping on a page that is tiled with a watermark. */
const MAX_CANDIDATE_COUNT = 200;
const MAX_STAMP_COUNT = 5;

const areParallel = (a: RotatedBox, b: RotatedBox): boolean => measureTilt(a.angleDegrees, b.angleDegrees) < MAX_ANGLE_DIFFERENCE_DEGREES;

function areSameLine(a: RotatedBox, b: RotatedBox): boolean {
  if (!areParallel(a, b) || !areOverlapping(a, b)) return false;
  const [, offsetY] = getOffsets(a, [b.x, b.y]);
  const height = Math.min(a.height, b.height);
  return Math.abs(offsetY) < height / 2 && Math.max(a.height, b.height) < MAX_HEIGHT_RATIO * height;
}

/** Largest group first. What lies inside a group at another angle is a fragment of it. */
function groupCandidates(candidates: Candidate[]): Candidate[][] {
  const listSameLine = (seed: Candidate): Candidate[] => candidates.filter(({box}) => areSameLine(seed.box, box));
  const group = maxBy(candidates.map(listSameLine), ({length}) => length);
  if (!group) return [];
  const isFragment = ({box}: Candidate): boolean =>
    group.some((member) => containsPoint(member.box, [box.x, box.y]) && box.height < member.box.height && !areParallel(member.box, box));
  const others = candidates.filter((candidate) => !group.includes(candidate) && !isFragment(candidate));
  return [sortBy(group, [({box}) => -box.width]), ...groupCandidates(others)];
}

function searchLayer(layer: InkLayer, glyphSize: number): Candidate[] {
  const components = findComponents(layer.image, layer.threshold);
  return [...findLetterRows(layer, components, MIN_HEIGHT.letterRow * glyphSize), ...findInkBlocks(layer, components, MIN_HEIGHT.block * glyphSize)];
}

function findCandidates(layers: InkLayer[], text: BodyText): Candidate[] {
  const candidates = layers.flatMap((layer) => searchLayer(layer, text.glyphSize)).filter((candidate) => !isBodyText(candidate, text));
  // Blurring can make a barcode look like letters in another layer.
  const stripes = candidates.filter(isStriped);
  const isLettering = (candidate: Candidate): boolean =>
    (isDiagonal(candidate, text) ? !stripes.includes(candidate) : !stripes.some(({box}) => areSameLine(box, candidate.box)));
  return sortBy(candidates.filter(isLettering), [({box}) => -box.height]).slice(0, MAX_CANDIDATE_COUNT);
}

export function locateStamps(layers: InkLayer[], text: BodyText): StampLocation[] {
  const locations = groupCandidates(findCandidates(layers, text))
    .filter((candidates) => candidates.length >= MIN_AGREEING_CANDIDATE_COUNT || candidates.some(({letters}) => letters.length > 0))
    .map((candidates) => ({candidates, isCertain: isCertainStamp(candidates, text)}));
  return sortBy(locations, [({isCertain}) => !isCertain]).slice(0, MAX_STAMP_COUNT);
}
