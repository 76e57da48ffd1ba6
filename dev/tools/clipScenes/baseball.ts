import {calculateRunningPose, drawAthlete, UNIFORMS} from './drawAthlete';
import {addVectors, getEasedProgress, getProgress, getPulse, interpolateKeyframes, listArcPoints, listRectanglePoints, type Vector} from './geometry';
import {drawBall, drawGrass, drawStand} from './props';
import {type Scene, type Stage} from './Stage';

const DIRT_COLOR = '#c07c4a';
const CONTACT_SECONDS = 2.2;
const RUN_SECONDS = 3.2;

const getBallPosition = (seconds: number): Vector => interpolateKeyframes([
  [0, [0, 12.7, 1.2]],
  [0.8, [0, 12.7, 1.3]],
  [1.35, [-0.5, 13.4, 1.8]],
  [1.55, [-0.3, 12.3, 1.8]],
  [CONTACT_SECONDS, [0.1, 0.3, 0.95], 0.25],
  [5, [1, 38, 2], 5.5],
], seconds);

const getRunnerPosition = (seconds: number): Vector => interpolateKeyframes([[RUN_SECONDS, [-0.85, 0, 0]], [6.1, [6, 6.6, 0]]], seconds);

const listDiamondPoints = (y: number, radius: number): Vector[] => [[0, y - radius, 0], [radius, y, 0], [0, y + radius, 0], [-radius, y, 0]];

function drawInfield(stage: Stage): void {
  stage.fillPolygon([[0, -1, 0], ...listArcPoints([0, 11, 0], 13, 0, 0.5)], DIRT_COLOR);
  stage.fillPolygon(listDiamondPoints(10, 8.8), '#3f9740');
  stage.fillPolygon(listArcPoints([0, 0, 0], 2.7), DIRT_COLOR);
  stage.fillPolygon(listArcPoints([0, 13, 0], 1.6), DIRT_COLOR);
  stage.fillPolygon(listDiamondPoints(20, 0.45), '#ffffff');
  stage.fillPolygon([[0, -0.22, 0], [0.22, 0, 0], [0.22, 0.22, 0], [-0.22, 0.22, 0], [-0.22, 0, 0]], '#ffffff');
  for (const side of [-1, 1]) {
    stage.strokePath(listRectanglePoints(0.4 * side, -0.8, 1.4 * side, 0.9), 0.04, '#fffaf0');
    stage.strokePath([[0.9 * side, 0.9, 0], [14 * side, 14, 0]], 0.1, '#fffaf0');
  }
}

function drawBatter(stage: Stage, seconds: number): void {
  if (seconds > RUN_SECONDS) {
    drawAthlete(stage, UNIFORMS.red, calculateRunningPose(getRunnerPosition, seconds));
    const height = 1.2 * (1 - getProgress(seconds, RUN_SECONDS, RUN_SECONDS + 0.3) ** 2);
    stage.addCapsule([-1.2, 0.2, height], [-2, -0.1, height], 0.07, '#f0d29a');
    return;
  }
  const swing = getEasedProgress(seconds, CONTACT_SECONDS - 0.25, CONTACT_SECONDS + 0.3);
  const angle = -2.2 + 5.2 * swing;
  const lift = Math.abs(2 * swing - 0.9) + 0.05 * Math.sin(5 * seconds);
  const grip = [[-0.85 + 0.42 * Math.cos(angle * 0.6), 0.42 * Math.sin(angle * 0.6), 1 + 0.35 * lift], 1] as const;
  const hand = drawAthlete(stage, UNIFORMS.red, {position: [-0.85, 0, 0], heading: 1.7 - 1.4 * swing, crouch: 0.5, leftReach: grip, rightReach: grip});
  stage.addCapsule(hand, addVectors(hand, [(0.9 - 0.4 * lift) * Math.cos(angle), (0.9 - 0.4 * lift) * Math.sin(angle), 0.65 * lift]), 0.07, '#f0d29a');
}

export const baseballHit: Scene = {
  posterSeconds: 2.36,
  getCamera(seconds) {
    const progress = getEasedProgress(seconds, RUN_SECONDS - 0.2, 6.6);
    return {position: [0.3 + 4.8 * progress, -6.6 + 4 * progress, 2.5], target: [-0.6 + 6.3 * progress, 7 + 3 * progress, 0.6]};
  },
  drawFrame(stage, seconds) {
    drawStand(stage, 'dusk', 34);
    drawGrass(stage, -4, 34, ['#3f9740', '#368a39']);
    drawInfield(stage);
    const rightReach = [getBallPosition(seconds), 1 - getProgress(seconds, 1.6, 2)] as const;
    drawAthlete(stage, UNIFORMS.white, {position: [0, 13, 0], heading: Math.PI, kick: getPulse(seconds, 0.6, 1.5), rightReach});
    for (const x of [-4.5, 4]) drawAthlete(stage, UNIFORMS.white, {position: [x, 20, 0], heading: Math.PI, crouch: 0.2 + 0.6 * getPulse(seconds, 0.5, 3.2)});
    drawBatter(stage, seconds);
    drawBall(stage, getBallPosition, seconds, 0.075, ['#d9d9d9', '#ffffff']);
  },
};
