import {type Point} from '@repside/contract/geo';
import {type Size} from './camera';

/** A rectangle whose centre is in miles and whose size is in points. */
export type Box = Point & Size;

/** Sits on its first member, so that a pin is always a ZIP centre. */
export type Cluster<Member> = Box & {members: Member[]};

export const PIN_SIZE: Size = {width: 72, height: 44};

export const hasOverlap = (first: Box, second: Box, pointsPerMile: number): boolean =>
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

/** Keeps each label, in order, that overlaps no obstacle and no label kept before it. */
export function selectLabels<Label extends Box>(labels: Label[], obstacles: Box[], pointsPerMile: number): Label[] {
  const selected: Label[] = [];
  for (const label of labels) {
    const isCovered = (box: Box): boolean => hasOverlap(box, label, pointsPerMile);
    if (!obstacles.some(isCovered) && !selected.some(isCovered)) selected.push(label);
  }
  return selected;
}
