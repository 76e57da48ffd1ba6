import {type Point} from '@repside/contract/geo';
import {type Size} from './camera';

/** A rectangle whose centre is in miles and whose size is in points. */
export type Box = Point & Size;

/** Sits on its first member, so that a pin is always a ZIP centre. */
type Cluster<Member> = Box & {members: Member[]};

export const PIN_SIZE: Size = {width: 72, height: 44};
/** The vertical offsets, in points, that a label tries in turn. */
const LABEL_OFFSETS = [0, 20, -20, 35, -35];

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

/** Moves each label clear of `obstacles`, and omits it if that fails or if it then overlaps an earlier label. */
export function placeLabels<Label extends Box>(labels: Label[], obstacles: Box[], pointsPerMile: number): Label[] {
  const placedLabels: Label[] = [];
  const isClearOf = (boxes: Box[], label: Label): boolean => !boxes.some((box) => hasOverlap(box, label, pointsPerMile));
  for (const label of labels) {
    const candidates = LABEL_OFFSETS.map((offset) => ({...label, y: label.y + offset / pointsPerMile}));
    const placedLabel = candidates.find((candidate) => isClearOf(obstacles, candidate));
    if (placedLabel && isClearOf(placedLabels, placedLabel)) placedLabels.push(placedLabel);
  }
  return placedLabels;
}
