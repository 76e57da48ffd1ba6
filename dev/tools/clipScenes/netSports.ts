import {calculateRunningPose, drawAthlete, type Uniform, UNIFORMS} from './drawAthlete';
import {addVectors, getEasedProgress, getPulse, interpolateKeyframes, listArcPoints, listRectanglePoints, listWallPoints, type Vector} from './geometry';
import {drawBall, drawMesh, drawStand} from './props';
import {type Scene, type Stage} from './Stage';

const RALLY_SECONDS = 3;

function drawNet(stage: Stage, y: number, halfWidth: number, bottom: number, top: number): void {
  stage.addShape([0, y, top / 2], () => {
    stage.fillPolygon(listWallPoints(y, -halfWidth, bottom, halfWidth, top), '#00000040');
    drawMesh(stage, y, halfWidth, bottom, top);
    for (const z of [bottom, top]) stage.strokePath([[-halfWidth, y, z], [halfWidth, y, z]], z === top ? 0.08 : 0.03, '#ffffff');
    for (const x of [-halfWidth, halfWidth]) stage.strokePath([[x, y, 0], [x, y, top + 0.1]], 0.12, '#1c1c20');
  });
}

const getTennisBallPosition = (seconds: number): Vector => interpolateKeyframes([
  [0, [0.7, 4.5, 0.08]],
  [0.5, [1.5, 0.6, 1], 0.4],
  [1.5, [-1.6, 16, 0.08], 1.4],
  [2, [-2.4, 20, 1], 0.4],
  [3, [-0.4, 4.5, 0.08], 1.4],
  [3.5, [0.1, 0.6, 1], 0.4],
  [4.5, [0.4, 16, 0.08], 1.4],
  [5, [0.5, 20, 1], 0.4],
  [6, [0.7, 4.5, 0.08], 1.4],
], seconds);

/** `facing` is 1 for the near player and -1 for the far one. */
function drawTennisPlayer(stage: Stage, uniform: Uniform, getPosition: (seconds: number) => Vector, facing: 1 | -1, seconds: number): void {
  const contactSeconds = facing > 0 ? 0.5 : 2;
  const pose = calculateRunningPose(getPosition, seconds);
  const strokeSeconds = (seconds - contactSeconds + 1 + RALLY_SECONDS) % RALLY_SECONDS;
  const angle = 0.9 - 2.1 * getEasedProgress(strokeSeconds, 0.1, 0.75)
    + 3.6 * getEasedProgress(strokeSeconds, 0.8, 1.3)
    - 1.5 * getEasedProgress(strokeSeconds, 1.5, 2.2);
  const getOffset = (length: number, z: number): Vector => [facing * length * Math.cos(angle), facing * length * Math.sin(angle), z];
  const grip = addVectors(pose.position, getOffset(0.65, 1.05 + 0.12 * angle));
  const hand = drawAthlete(stage, uniform, {...pose, heading: facing > 0 ? 0 : Math.PI, crouch: 0.45, rightReach: [grip, 1]});
  const racketHead = addVectors(hand, getOffset(0.42, 0.1));
  stage.addShape(racketHead, () => {
    const rim = listArcPoints([0, 0, 0], 1).map(([x, y]) => addVectors(racketHead, getOffset(0.2 * x, 0.15 * y)));
    stage.strokePath([hand, addVectors(hand, getOffset(0.22, 0.06))], 0.04, '#1c1c20');
    stage.fillPolygon(rim, '#ffffff55');
    stage.strokePath(rim, 0.03, '#e0301c');
  });
}

export const tennisRally: Scene = {
  posterSeconds: 3.56,
  getCamera: () => ({position: [0, -7.8, 4.4], target: [0, 6, 0]}),
  drawFrame(stage, seconds) {
    drawStand(stage, 'day', 25);
    stage.fillPolygon(listRectanglePoints(-20, -4, 20, 25), '#3c8a62');
    stage.fillPolygon(listRectanglePoints(-4.6, 1, 4.6, 20), '#2c62a8');
    for (const [halfWidth, near, far] of [[4.6, 1, 20], [3.5, 1, 20], [3.5, 5, 16], [0, 5, 16]] as const) {
      stage.strokePath(listRectanglePoints(-halfWidth, near, halfWidth, far), 0.08, '#ffffff');
    }
    drawNet(stage, 10.5, 5, 0.03, 0.95);
    drawTennisPlayer(stage, UNIFORMS.white, (time) => [-0.25 + 0.7 * Math.cos(Math.PI * (time - 0.5) / RALLY_SECONDS), 0.5, 0], 1, seconds);
    drawTennisPlayer(stage, UNIFORMS.red, (time) => [0.1 - 1.45 * Math.cos(Math.PI * (time - 2) / RALLY_SECONDS), 20.2, 0], -1, seconds);
    drawBall(stage, getTennisBallPosition, seconds, 0.085, ['#b5d41c', '#f2ff70']);
  },
};

const getVolleyballPosition = (seconds: number): Vector => interpolateKeyframes([
  [0, [0.5, 13, 2.4]],
  [1.2, [-0.7, 3.5, 0.9], 2],
  [2.6, [1.2, 6.9, 2.15], 2.2],
  [3.9, [-0.6, 7, 3], 1.6],
  [4.25, [1.4, 12, 0.12]],
  [5.3, [2.8, 16, 0.12], 1.6],
  [6, [3.4, 17.5, 0.12], 0.6],
], seconds);

function getHitterPosition(seconds: number): Vector {
  const [x, y] = interpolateKeyframes([[0, [0, 2.6, 0]], [1, [-0.7, 3, 0]], [2.3, [-0.9, 3.4, 0]], [3.7, [-0.8, 6.7, 0]]], seconds, getEasedProgress);
  return [x, y, 0.9 * getPulse(seconds, 3.5, 4.3)];
}

export const volleyballSpike: Scene = {
  posterSeconds: 3.82,
  getCamera(seconds) {
    const progress = getEasedProgress(seconds, 1, 4);
    return {position: [0.6, -4.6 + 3 * progress, 3], target: [0, 7, 1.2 + 0.3 * progress]};
  },
  drawFrame(stage, seconds) {
    drawStand(stage, 'indoor', 19);
    stage.fillPolygon(listRectanglePoints(-12, -1, 12, 19), '#17787c');
    stage.fillPolygon(listRectanglePoints(-3.2, 1, 3.2, 15), '#e58445');
    for (const [near, far] of [[1, 15], [5.4, 10.6], [8, 8]] as const) stage.strokePath(listRectanglePoints(-3.2, near, 3.2, far), 0.06, '#ffffff');
    drawNet(stage, 8, 3.6, 1.45, 2.3);

    const ball = getVolleyballPosition(seconds);
    const pass = getPulse(seconds, 0.6, 1.7);
    const set = [ball, getPulse(seconds, 1.9, 3.2)] as const;
    const block = [[-1.4, 8.2, 3.2], getPulse(seconds, 3.3, 4.7)] as const;
    const hitterReach = seconds < 2 ? [[-0.7, 3.6, 0.8], pass] as const : [[-0.55, 7, 3.2], getPulse(seconds, 3.3, 4.3)] as const;
    const hitterPose = calculateRunningPose(getHitterPosition, seconds);
    drawAthlete(stage, UNIFORMS.navy, {...hitterPose, crouch: 0.15 + 0.7 * pass, leftReach: [hitterReach[0], pass], rightReach: hitterReach});
    drawAthlete(stage, UNIFORMS.navy, {position: [1.35, 6.9, 0.15 * getPulse(seconds, 2.4, 2.9)], heading: -1.9, leftReach: set, rightReach: set});
    drawAthlete(stage, UNIFORMS.white, {position: [-1.5, 8.8, 0.55 * getPulse(seconds, 3.65, 4.35)], heading: Math.PI, leftReach: block, rightReach: block});
    drawAthlete(stage, UNIFORMS.white, {position: [0.1, 13, 0], heading: Math.PI, crouch: 0.2 + 0.7 * getPulse(seconds, 2.5, 5.5)});
    drawBall(stage, getVolleyballPosition, seconds, 0.125, ['#e8b923', '#fffbe6']);
  },
};
