import {range} from 'es-toolkit';
import {calculateRunningPose, drawAthlete, type Uniform, UNIFORMS} from './drawAthlete';
import {
  addVectors, getEasedProgress, getProgress, getPulse, interpolateKeyframes, listArcPoints, listRectanglePoints, listWallPoints, type Vector,
} from './geometry';
import {drawBall, drawCone, drawStand} from './props';
import {type Scene, type Stage} from './Stage';

const HOOP: Vector = [0, 12.4, 3.05];
const DRIBBLE_SECONDS = 3;
const RELEASE_SECONDS = 3.55;
const WOOD_COLORS = ['#d9a05c', '#d39853', '#dea866', '#d09450', '#dba460'];

function getPlayerPosition(seconds: number): Vector {
  const progress = getProgress(seconds, 0, DRIBBLE_SECONDS);
  return [0.65 * Math.sin(3 * Math.PI * progress), 2.4 + 5.4 * progress, 0.5 * getPulse(seconds, 3.25, 3.9)];
}

function getBallPosition(seconds: number): Vector {
  if (seconds <= DRIBBLE_SECONDS) {
    const crossoverX = 0.5 * Math.tanh(4 * Math.sin(Math.PI * seconds + 0.8));
    return addVectors(getPlayerPosition(seconds), [crossoverX, 0.25, 0.13 + 0.65 * Math.abs(Math.cos(2 * Math.PI * seconds))]);
  }
  return interpolateKeyframes([
    [DRIBBLE_SECONDS, getBallPosition(DRIBBLE_SECONDS)],
    [3.25, [0.05, 8.15, 1.3]],
    [RELEASE_SECONDS, [0.1, 8, 2.6]],
    [4.55, HOOP, 1.5],
    [4.75, [0, 12.4, 2.5]],
    [5.25, [0, 12.4, 0.13], 0.4],
    [6, [0.3, 12, 0.13], 1],
  ], seconds);
}

function drawCourt(stage: Stage, paintColor: string): void {
  stage.fillPolygon(listRectanglePoints(-1.8, 8.2, 1.8, 14), paintColor);
  const threePointLine: Vector[] = [[-6.2, 14, 0], ...listArcPoints([0, 12.4, 0], 6.2, 0.5, 1), [6.2, 14, 0]];
  const baseline: Vector[] = [[-7.5, 14, 0], [7.5, 14, 0]];
  for (const line of [listRectanglePoints(-1.8, 8.2, 1.8, 14), listArcPoints([0, 8.2, 0], 1.8), threePointLine, baseline]) stage.strokePath(line, 0.06, '#fffaf0');

  stage.addShape([0, 14.5, 0], () => {
    stage.strokePath([[0, 14.6, 0], [0, 14.6, 3], [0, 12.9, 3.4]], 0.16, '#3c3c46');
    stage.strokePath([[0, 14.6, 0.2], [0, 14.6, 1.6]], 0.42, '#1c1c20');
    stage.fillPolygon(listWallPoints(12.8, -0.9, 2.9, 0.9, 3.95), '#dbeaff70');
    stage.strokePath(listWallPoints(12.8, -0.9, 2.9, 0.9, 3.95), 0.06, '#ffffff');
    stage.strokePath(listWallPoints(12.8, -0.3, 3.05, 0.3, 3.5), 0.045, '#ffffff');
  });
  stage.addShape(addVectors(HOOP, [0, -0.3, 0]), () => {
    for (const [x, y] of listArcPoints([0, 0, 0], 0.25).filter((point, index) => index % 4 === 0)) {
      for (const twist of [-0.3, 0.3]) {
        stage.strokePath([addVectors(HOOP, [x, y, 0]), addVectors(HOOP, [0.45 * x + twist * y, 0.45 * y - twist * x, -0.48])], 0.012, '#ffffffcc');
      }
    }
    stage.strokePath(listArcPoints(HOOP, 0.25), 0.045, '#ff5a1f');
  });
}

function drawShooter(stage: Stage, uniform: Uniform, seconds: number): void {
  const pose = calculateRunningPose(getPlayerPosition, seconds);
  const ball = getBallPosition(Math.min(seconds, RELEASE_SECONDS + 0.05));
  const isDribbling = seconds < DRIBBLE_SECONDS;
  const handTarget: Vector = isDribbling ? [ball[0], ball[1], 0.65 + ball[2] * 0.3] : ball;
  const rightHandShare = getProgress(ball[0] - pose.position[0], -0.3, 0.3);
  const followThrough = 1 - getEasedProgress(seconds, 4.6, 5.1);
  drawAthlete(stage, uniform, {
    ...pose,
    crouch: 0.6 * (1 - getEasedProgress(seconds, 3.1, 3.35)) + 0.4 * getPulse(seconds, 3.85, 4.25),
    leftReach: [handTarget, isDribbling ? 1 - rightHandShare : 1 - getEasedProgress(seconds, 3.8, 4.3)],
    rightReach: [handTarget, isDribbling ? rightHandShare : followThrough],
  });
  drawBall(stage, getBallPosition, seconds, 0.135, ['#b8430a', '#ff9a3d']);
}

export const basketballCones: Scene = {
  posterSeconds: 0.55,
  getCamera(seconds) {
    const progress = getEasedProgress(seconds, -1, 4);
    return {position: [0.3 + 0.5 * progress, -4.6 + 5.6 * progress, 3.3], target: [0, 7 + 3.5 * progress, 0.9 + 0.5 * progress]};
  },
  drawFrame(stage, seconds) {
    drawStand(stage, 'indoor', 16);
    for (const index of range(48)) {
      stage.fillPolygon(listRectanglePoints(index * 0.3 - 8.5, stage.camera.position[1] + 2, index * 0.3 - 8.1, 16), WOOD_COLORS[index * 3 % WOOD_COLORS.length] ?? '');
    }
    drawCourt(stage, '#a82413');
    for (const y of [3.3, 5.1, 6.9]) drawCone(stage, [0, y, 0]);
    drawShooter(stage, UNIFORMS.white, seconds);
  },
};

const getDefenderPosition = (seconds: number): Vector => {
  const [x, y] = getPlayerPosition(Math.min(seconds, 2.9) - 0.3);
  return [x * 1.2, y + 1.9, 0.4 * getPulse(seconds, 3.5, 4.1)];
};

export const basketballOutdoor: Scene = {
  posterSeconds: 3.75,
  getCamera(seconds) {
    const progress = getEasedProgress(seconds, -1, 4);
    return {position: [-0.6 - 1.2 * progress, -4.4 + 5.8 * progress, 2.3], target: [0, 6.5 + 3.6 * progress, 1.1 + 0.5 * progress]};
  },
  drawFrame(stage, seconds) {
    drawStand(stage, 'dusk', 18);
    stage.fillPolygon([[-4, -2, 0], [4, -2, 0], [4, 3, 0], [14, 18, 0], [-14, 18, 0], [-4, 3, 0]], '#1f5f8b');
    drawCourt(stage, '#e8793a');
    const defender = calculateRunningPose(getDefenderPosition, seconds);
    const contest = getPulse(seconds, 3.2, 4.5);
    drawAthlete(stage, UNIFORMS.white, {...defender, heading: Math.PI, crouch: 0.8 * (1 - contest), leftReach: [[0, 8.6, 3.2], contest]});
    drawShooter(stage, UNIFORMS.yellow, seconds);
  },
};
