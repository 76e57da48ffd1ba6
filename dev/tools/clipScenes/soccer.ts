import {calculateRunningPose, drawAthlete, type Uniform, UNIFORMS} from './drawAthlete';
import {
  addVectors, getEasedProgress, getProgress, getPulse, interpolateKeyframes, listArcPoints, listRectanglePoints, listWallPoints, type Vector,
} from './geometry';
import {drawBall, drawCone, drawGrass, drawMesh, drawStand} from './props';
import {type Camera, type Scene, type Stage} from './Stage';

const GOAL_Y = 19;
const GOAL_HALF_WIDTH = 3;
const GOAL_HEIGHT = 2.3;
const SHOT_SECONDS = 3.4;

function getPlayerPosition(seconds: number): Vector {
  const progress = getProgress(seconds, 0, SHOT_SECONDS);
  return [0.85 * Math.sin(3 * Math.PI * progress), 2.4 + 6.6 * progress + 1.2 * getEasedProgress(seconds, SHOT_SECONDS, 5), 0.4 * getPulse(seconds, 4.9, 5.5)];
}

function getBallPosition(seconds: number): Vector {
  const touchDistance = 0.25 + 0.2 * Math.abs(Math.sin(6 * seconds));
  if (seconds <= SHOT_SECONDS) return addVectors(getPlayerPosition(Math.min(SHOT_SECONDS, seconds + 0.14)), [0.2, touchDistance, 0.13]);
  return interpolateKeyframes([
    [SHOT_SECONDS, getBallPosition(SHOT_SECONDS)],
    [4.2, [2.5, GOAL_Y + 1, 1.9], 0.9],
    [4.7, [2.4, GOAL_Y + 0.8, 0.13], 0.4],
    [5.3, [2.2, GOAL_Y + 0.5, 0.13], 0.4],
  ], seconds);
}

function getCamera(seconds: number, x: number, height: number): Camera {
  const progress = getEasedProgress(seconds, -1, 4.4);
  return {position: [x, -5 + 7.4 * progress, height], target: [0.3 * progress, 8 + 7 * progress, 0.3]};
}

function drawAttack(stage: Stage, uniform: Uniform, seconds: number): void {
  stage.strokePath([[-14, GOAL_Y, 0], [14, GOAL_Y, 0]], 0.08, '#ffffffd9');
  stage.strokePath(listRectanglePoints(-5, 15, 5, GOAL_Y), 0.08, '#ffffffd9');
  stage.strokePath([[-8, 9.5, 0], [8, 9.5, 0]], 0.06, '#ffffffd9');
  stage.fillPolygon(listArcPoints([0, 12.4, 0], 0.16), '#ffffffd9');
  drawMesh(stage, GOAL_Y + 1.2, GOAL_HALF_WIDTH, 0, GOAL_HEIGHT);
  const goalFrame = listWallPoints(GOAL_Y, -GOAL_HALF_WIDTH, 0, GOAL_HALF_WIDTH, GOAL_HEIGHT).slice(0, -1);
  stage.strokePath(goalFrame, 0.13, '#ffffff');

  const dive = getPulse(seconds, 3.6, 4.5);
  const keeperPosition: Vector = [0.4 * getPlayerPosition(seconds)[0] - 0.4 + 1.6 * getEasedProgress(seconds, 3.6, 4.4), GOAL_Y - 0.6, 0.4 * dive];
  drawAthlete(stage, UNIFORMS.yellow, {position: keeperPosition, heading: Math.PI, crouch: 0.7 * (1 - dive), leftReach: [[3, GOAL_Y, 2.6], dive]});

  const pose = calculateRunningPose(getPlayerPosition, seconds);
  const celebration = getEasedProgress(seconds, 4.3, 4.8);
  drawAthlete(stage, uniform, {
    ...pose,
    crouch: 0.3 * (1 - celebration),
    kick: getPulse(seconds, SHOT_SECONDS - 0.1, SHOT_SECONDS + 0.4),
    leftReach: [addVectors(pose.position, [-0.6, 0, 2.1]), celebration],
    rightReach: [addVectors(pose.position, [0.6, 0, 2.1]), celebration],
  });
  drawBall(stage, getBallPosition, seconds, 0.13, ['#aab2bd', '#ffffff']);
}

export const soccerSlalom: Scene = {
  posterSeconds: 2.6,
  getCamera: (seconds) => getCamera(seconds, 0.9, 3.4),
  drawFrame(stage, seconds) {
    drawStand(stage, 'day', 24);
    drawGrass(stage, -2, 24, ['#4aa548', '#3f9740']);
    for (const y of [3.5, 5.7, 7.9]) drawCone(stage, [0, y, 0]);
    drawAttack(stage, UNIFORMS.navy, seconds);
  },
};

export const soccerNight: Scene = {
  posterSeconds: 3.68,
  getCamera: (seconds) => getCamera(seconds, -0.7, 2.7),
  drawFrame(stage, seconds) {
    drawStand(stage, 'night', 24);
    drawGrass(stage, -2, 24, ['#22803f', '#1b7137']);
    drawAttack(stage, UNIFORMS.red, seconds);
    const getDefenderPosition = (time: number): Vector => [-2 + 0.7 * getEasedProgress(time, 2, 3.8), 6 + 5.5 * getProgress(time, 0, 3.8), 0];
    drawAthlete(stage, UNIFORMS.white, {...calculateRunningPose(getDefenderPosition, seconds), heading: 2, crouch: 0.5});
  },
};
