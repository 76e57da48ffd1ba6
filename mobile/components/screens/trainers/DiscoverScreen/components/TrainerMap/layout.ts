import {type Point} from '@repside/contract/geo';
import {type Size} from './camera';

/** A rectangle whose centre is in miles and whose size is in points. */
export type Box = Point & Size;

/** Sits on its first member, so that a pin is always a ZIP centre. */
type Cluster<Member> = Box & {members: Member[]};

export const PIN_SIZE: Size = {width: 72, height: 44};
/** The vertical offsets, in points, that a town's label tries in turn. */
const TOWN_LABEL_OFFSETS = [0, 20, -20, 35, -35];
/** The directions, clockwise from north, that a ring's label tries in turn. */
const RING_LABEL_DEGREES = [315, 45, 270, 90, 225, 135];

const hasOverlap = (first: Box, second: Box, pointsPerMile: number): boolean =>
  Math.abs(first.x - second.x) * pointsPerMile < (first.width + second.width) / 2
  && Math.abs(first.y - second.y) * pointsPerMile < (first.height + second.height) / 2;

/** Merges each member into the first pin that its own pin would overlap. */
export function clusterPins<Member extends Point>(members: Member[], pointsPerMile: number): Cluster<Member>[] {
  const clusters: Cluster<Member>[] = [];
  for (const member of members) {
    const box = {x: member.x, y: member.y, ...PIN_SIZE};
    const cluster = clusters.find((candidate) => hasOverlap(candidate, box, pointsPerMile));
    if (cluster) cluster.members.push(member);
    else clusters.push({...box, members: [member]});
  }
  return clusters;
}

export const listTownLabelPositions = ({x, y}: Point, pointsPerMile: number): Point[] =>
  TOWN_LABEL_OFFSETS.map((offset) => ({x, y: y + offset / pointsPerMile}));

/** Every position is on the ring, because anywhere else the label would state a wrong distance. */
export const listRingLabelPositions = (radiusMi: number): Point[] => RING_LABEL_DEGREES.map((degrees) => {
  const radians = degrees * Math.PI / 180;
  return {x: radiusMi * Math.sin(radians), y: -radiusMi * Math.cos(radians)};
});

/** Keeps each label's first candidate that is clear of `obstacles`. Omits the label if it has none, or if that one overlaps an earlier label. */
export function placeLabels<Label extends Box>(candidatesByLabel: Label[][], obstacles: Box[], pointsPerMile: number): Label[] {
  const placedLabels: Label[] = [];
  const isClearOf = (boxes: Box[], label: Label): boolean => !boxes.some((box) => hasOverlap(box, label, pointsPerMile));
  for (const candidates of candidatesByLabel) {
    const placedLabel = candidates.find((candidate) => isClearOf(obstacles, candidate));
    if (placedLabel && isClearOf(placedLabels, placedLabel)) placedLabels.push(placedLabel);
  }
  return placedLabels;
}
