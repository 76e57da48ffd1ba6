import {range} from 'es-toolkit';
import {drawAthlete, UNIFORMS} from './drawAthlete';
import {getPulse, listRectanglePoints} from './geometry';
import {drawStand} from './props';
import {type Scene, type Stage} from './Stage';

const LANE_WIDTH = 1.2;
const HURDLE_HEIGHT = 0.76;
const HURDLE_POSITIONS = [25, 19, 13, 7];
const METRES_PER_SECOND = 4.2;

const RUNNERS = [
  {uniform: UNIFORMS.white, x: -LANE_WIDTH, gapMetres: 1.7},
  {uniform: UNIFORMS.yellow, x: 0, gapMetres: 0},
  {uniform: UNIFORMS.navy, x: LANE_WIDTH, gapMetres: 2.8},
];

const getLeaderY = (seconds: number): number => 29 - METRES_PER_SECOND * seconds;

function drawHurdle(stage: Stage, x: number, y: number): void {
  stage.addShape([x, y, HURDLE_HEIGHT], () => {
    for (const postX of [x - 0.48, x + 0.48]) stage.strokePath([[postX, y + 0.5, 0], [postX, y, 0], [postX, y, HURDLE_HEIGHT]], 0.04, '#26262c');
    stage.strokePath([[x - 0.5, y, HURDLE_HEIGHT], [x + 0.5, y, HURDLE_HEIGHT]], 0.09, '#ffffff');
  });
}

export const trackHurdles: Scene = {
  posterSeconds: 0.98,
  getCamera: (seconds) => ({position: [1.8, getLeaderY(seconds) - 7, 2.6], target: [-0.2, getLeaderY(seconds) + 1.5, 0.8]}),
  drawFrame(stage, seconds) {
    const nearY = getLeaderY(seconds) - 5;
    drawStand(stage, 'day', 38);
    stage.fillPolygon([[-6, nearY, 0], [6, nearY, 0], [25, 38, 0], [-25, 38, 0]], '#3f9740');
    stage.fillPolygon(listRectanglePoints(-3.5 * LANE_WIDTH, nearY, 3.5 * LANE_WIDTH, 38), '#c2452f');
    for (const x of range(8).map((index) => (index - 3.5) * LANE_WIDTH)) stage.fillPolygon(listRectanglePoints(x - 0.03, nearY, x + 0.03, 38), '#fffaf0');

    for (const {uniform, x, gapMetres} of RUNNERS) {
      const y = getLeaderY(seconds) + gapMetres;
      const leap = Math.max(...HURDLE_POSITIONS.map((hurdleY) => getPulse(y, hurdleY - 1.3, hurdleY + 1.3)));
      for (const hurdleY of HURDLE_POSITIONS.filter((position) => position > nearY)) drawHurdle(stage, x, hurdleY);
      drawAthlete(stage, uniform, {position: [x, y, 0.55 * leap], heading: Math.PI, stride: [y * Math.PI, 1], kick: leap, crouch: 0.1 + 0.3 * leap});
    }
  },
};
