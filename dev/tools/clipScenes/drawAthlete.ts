import {addVectors, interpolateVectors, listArcPoints, scaleVector, subtractVectors, type Vector} from './geometry';
import {type Stage} from './Stage';

export interface Uniform {
  shirt: string;
  shorts: string;
  skin: string;
}

export interface Pose {
  /** Between the feet; z is the height of a jump. */
  position: Vector;
  /** Radians clockwise from facing away from the camera. */
  heading?: number;
  /** The phase of the running cycle in radians, and its amplitude from 0 to 1. */
  stride?: readonly [phase: number, amplitude: number];
  /** From 0 to 1. */
  crouch?: number;
  /** Points that the hands reach for, and how far they follow them, from 0 to 1. */
  leftReach?: readonly [target: Vector, weight: number];
  rightReach?: readonly [target: Vector, weight: number];
  /** From 0 to 1: swings the right leg up and the left leg back. */
  kick?: number;
}

export const UNIFORMS = {
  red: {shirt: '#e0301c', shorts: '#1c1c20', skin: '#8d5a3b'},
  white: {shirt: '#f6f4ef', shorts: '#22305c', skin: '#d9a47c'},
  yellow: {shirt: '#ffc933', shorts: '#1c1c20', skin: '#6b4128'},
  navy: {shirt: '#22305c', shorts: '#f6f4ef', skin: '#c48a62'},
} satisfies Record<string, Uniform>;

const LEG_BONE_METRES = 0.45;
const ARM_BONE_METRES = 0.31;

/** Solves a two-bone limb. Returns its middle joint, bent towards `bendDirection`, and its end, which stops short of an unreachable `target`. */
function solveLimb(root: Vector, target: Vector, boneLength: number, bendDirection: Vector): [Vector, Vector] {
  const distance = Math.hypot(...subtractVectors(target, root));
  const length = Math.min(distance, 2 * boneLength);
  const end = interpolateVectors(root, target, length / distance);
  const bend = Math.sqrt(boneLength ** 2 - (length / 2) ** 2);
  return [addVectors(interpolateVectors(root, end, 0.5), scaleVector(bendDirection, bend)), end];
}

/** Returns the position of the right hand. */
export function drawAthlete(stage: Stage, uniform: Uniform, pose: Pose): Vector {
  const {position, heading = 0, stride: [phase, amplitude] = [0, 0], crouch = 0.15, kick = 0} = pose;
  const rotateVector = ([x, y, z]: Vector): Vector => [x * Math.cos(heading) + y * Math.sin(heading), y * Math.cos(heading) - x * Math.sin(heading), z];
  const locatePoint = (...local: Vector): Vector => addVectors(position, rotateVector(local));
  const hipHeight = 0.95 - 0.28 * crouch - 0.04 * amplitude * Math.cos(2 * phase);
  const lean = 0.22 * crouch + 0.1 * amplitude;
  const shoulderHeight = hipHeight + 0.5 - 0.08 * crouch;

  const drawLeg = (side: number): void => {
    const hip = locatePoint(0.09 * side, 0, hipHeight);
    const footHeight = 0.06 + 0.36 * amplitude * Math.max(0, side * Math.cos(phase + 0.6));
    const runningFoot = locatePoint((0.12 + 0.22 * crouch) * side, 0.5 * amplitude * side * Math.sin(phase), footHeight);
    const kickingFoot = side > 0 ? locatePoint(0.1, 0.85, 0.7) : locatePoint(-0.2, -0.45, 0.3);
    const [knee, foot] = solveLimb(hip, interpolateVectors(runningFoot, kickingFoot, kick), LEG_BONE_METRES, rotateVector([0.2 * side, 1, 0]));
    stage.addShape(knee, () => {
      stage.strokePath([foot, addVectors(foot, rotateVector([0, 0.15, -0.02]))], 0.115, '#ffffff');
      stage.strokePath([knee, interpolateVectors(knee, foot, 0.85)], 0.11, uniform.skin);
      stage.strokePath([hip, knee], 0.14, uniform.skin);
      stage.strokePath([hip, interpolateVectors(hip, knee, 0.55)], 0.195, uniform.shorts);
    });
  };
  const drawArm = (side: number, reach: Pose['leftReach']): Vector => {
    const shoulder = locatePoint(0.19 * side, lean, shoulderHeight - 0.03);
    const swing = -amplitude * side * Math.sin(phase);
    const restingHand = locatePoint(0.3 * side, lean + 0.12 + 0.3 * swing, shoulderHeight - 0.52 + 0.14 * amplitude + 0.14 * swing);
    const target = reach ? interpolateVectors(restingHand, ...reach) : restingHand;
    const [elbow, hand] = solveLimb(shoulder, target, ARM_BONE_METRES, rotateVector([0.6 * side, -0.6, -0.4]));
    stage.addShape(elbow, () => {
      stage.strokePath([shoulder, elbow, hand], 0.09, uniform.skin);
      stage.strokePath([shoulder, interpolateVectors(shoulder, elbow, 0.35)], 0.125, uniform.shirt);
    });
    return hand;
  };

  stage.fillPolygon(listArcPoints([position[0], position[1], 0], 0.45), '#00000038');
  const head = locatePoint(0, 1.25 * lean, shoulderHeight + 0.22);
  stage.addShape(locatePoint(0, lean / 2, hipHeight + 0.25), () => {
    const [bottom, top] = [hipHeight + 0.1, shoulderHeight - 0.06];
    const corners = [[-0.08, 0, bottom], [0.08, 0, bottom], [0.11, lean, top], [-0.11, lean, top]] as const;
    const torso = [...corners, corners[0]].map(([x, y, z]) => locatePoint(x, y, z));
    stage.fillPolygon(torso, uniform.shirt);
    stage.strokePath(torso, 0.2, uniform.shirt);
  });
  const hair = addVectors(head, rotateVector([0, -0.035, 0.035]));
  stage.addShape(head, () => stage.fillSphere(head, 0.115, uniform.skin));
  stage.addShape(hair, () => stage.fillSphere(hair, 0.118, '#1d1410', '#3a2a20'));
  drawLeg(-1);
  drawLeg(1);
  drawArm(-1, pose.leftReach);
  return drawArm(1, pose.rightReach);
}

/** The position, heading and stride of an athlete who follows `getPosition`. */
export function calculateRunningPose(getPosition: (seconds: number) => Vector, seconds: number): Pose {
  const [x, y] = scaleVector(subtractVectors(getPosition(seconds + 0.05), getPosition(seconds - 0.05)), 10);
  return {position: getPosition(seconds), heading: Math.atan2(x, Math.abs(y) + 1.5), stride: [seconds * 12, Math.min(0.85, Math.hypot(x, y) / 2.5)]};
}
