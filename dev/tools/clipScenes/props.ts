import {createRequire} from 'node:module';
import {GlobalFonts} from '@napi-rs/canvas';
import {range} from 'es-toolkit';
import {addVectors, listArcPoints, listRectanglePoints, listWallPoints, type Vector} from './geometry';
import {type Stage} from './Stage';

GlobalFonts.registerFromPath(createRequire(import.meta.url).resolve('@expo-google-fonts/barlow-condensed/700Bold_Italic/BarlowCondensed_700Bold_Italic.ttf'), 'Banner');

export const SKIES = {
  indoor: ['#08080c', '#2a2230'],
  night: ['#040818', '#1c3466'],
  dusk: ['#2b1c54', '#ff9358'],
  day: ['#2a76c9', '#c4e4f7'],
} as const;

const CROWD_COLORS = ['#8f2c22', '#3b4668', '#77737c', '#9a7a35', '#2f5560', '#4b3550', '#34343e'];
const STAND_ROW_COUNT = 5;

/** The sky, floodlights, a stand full of spectators and its advertising board, `y` metres away. */
export function drawStand(stage: Stage, sky: keyof typeof SKIES, y: number): void {
  const top = 1.1 + STAND_ROW_COUNT * 0.5;
  stage.fillSky(SKIES[sky][0], SKIES[sky][1], [0, y + 4, top]);
  for (const x of [-12, -4, 4, 12]) {
    stage.strokePath([[x, y + 4, 0], [x, y + 4, top + 2.6]], 0.1, '#15151b');
    if (sky !== 'day') stage.fillSphere([x, y + 4, top + 2.6], 3.2, '#fff2d000', '#fff2d080', true);
    for (const offset of [-0.45, 0, 0.45]) stage.fillSphere([x + offset, y + 4, top + 2.6], 0.19, '#fffaf0');
  }
  stage.fillPolygon(listWallPoints(y + 4, -25, -2, 25, top), '#17171e');
  for (const rowIndex of range(STAND_ROW_COUNT).toReversed()) {
    for (const seatIndex of range(-26, 26)) {
      const noise = Math.floor(Math.abs(Math.sin(seatIndex * 12.9 + rowIndex * 78.2)) * 1000);
      const color = CROWD_COLORS[noise % (CROWD_COLORS.length + 2)];
      if (!color) continue;
      const seat: Vector = [seatIndex * 0.62 + (noise % 7) * 0.04, y + 0.8 + rowIndex * 0.6, 0.9 + rowIndex * 0.5];
      stage.fillSphere(seat, 0.22, color);
      stage.fillSphere(addVectors(seat, [0, 0, 0.3]), 0.11, noise % 2 ? '#7d5a45' : '#553a2b');
    }
  }
  stage.fillPolygon(listWallPoints(y + 4, -25, -2, 25, top), '#17171e59');
  stage.fillPolygon(listWallPoints(y, -25, 0, 25, 0.9), '#a81a0a');
  for (const x of range(-15, 16, 3)) {
    const origin = stage.projectPoint([x, y, 0.24]);
    const right = stage.projectPoint([x + 1, y, 0.24]);
    stage.context.setTransform((right.x - origin.x) / 100, (right.y - origin.y) / 100, 0, origin.pixelsPerMetre / 100, origin.x, origin.y);
    Object.assign(stage.context, {font: '60px Banner', textAlign: 'center', fillStyle: '#ffffffd9'});
    stage.context.fillText('REPSIDE', 0, 0);
    stage.context.resetTransform();
  }
}

export function drawGrass(stage: Stage, near: number, far: number, [lightColor, darkColor]: readonly [string, string]): void {
  stage.fillPolygon([[-9, near, 0], [9, near, 0], [25, far, 0], [-25, far, 0]], lightColor);
  for (const y of range(near, far - 1, 4)) {
    const halfWidth = 7 + (y - near) / 2;
    stage.fillPolygon(listRectanglePoints(-halfWidth, y, halfWidth, y + 2), darkColor);
  }
}

export function drawCone(stage: Stage, base: Vector): void {
  stage.fillPolygon(listArcPoints(base, 0.22), '#00000030');
  stage.addShape(base, () => {
    stage.fillPolygon(listArcPoints(base, 0.17), '#d94e00');
    for (const step of range(16)) stage.fillPolygon(listArcPoints(addVectors(base, [0, 0, step * 0.023]), 0.125 - step * 0.0065), step === 8 || step === 9 ? '#ffffff' : '#ff7417');
  });
}

/** Draws the ball with its shadow and a fading trail. */
export function drawBall(stage: Stage, getPosition: (seconds: number) => Vector, seconds: number, radius: number, colors: readonly [string, string]): void {
  const [color, highlightColor] = colors;
  const center = getPosition(seconds);
  stage.fillPolygon(listArcPoints([center[0], center[1], 0], radius * 1.2), '#00000038');
  stage.addShape(center, () => {
    for (const length of [6, 10, 14, 18]) {
      stage.strokePath(range(length).map((step) => getPosition(Math.max(0, seconds - step * 0.012))), radius * (2.2 - length / 10), `${highlightColor}26`);
    }
    stage.fillSphere(center, radius, color, highlightColor);
  });
}

/** Paints at once; wrap it in `addShape` when something can pass behind it. */
export function drawMesh(stage: Stage, y: number, halfWidth: number, bottom: number, top: number): void {
  const spacing = 0.16;
  for (let x = -halfWidth; x <= halfWidth; x += spacing) stage.strokePath([[x, y, bottom], [x, y, top]], 0.016, '#ffffff66');
  for (let z = bottom; z <= top; z += spacing) stage.strokePath([[-halfWidth, y, z], [halfWidth, y, z]], 0.016, '#ffffff66');
}
