import {createCanvas, type SKRSContext2D} from '@napi-rs/canvas';
import {type LocalDate} from '@repside/contract/time';
import {type DocumentKind} from '@repside/contract/verification';

export interface DocumentContent {
  kind: DocumentKind;
  name: string;
  birthDate: LocalDate;
  issued: LocalDate;
  expiry: LocalDate;
  result: string;
}

const WIDTH = 900;
const HEIGHT = 570;

const formatUsDate = (date: LocalDate): string => date.replace(/(\d+)-(\d+)-(\d+)/, '$2/$3/$1');

function drawText(canvas: SKRSContext2D, text: string, x: number, y: number, font: string, color: string): void {
  canvas.font = `${font} "Liberation Sans", Arial, sans-serif`;
  canvas.fillStyle = color;
  canvas.fillText(text, x, y, WIDTH - x - 30);
}

function drawRectangle(canvas: SKRSContext2D, color: string, ...bounds: [number, number, number, number]): void {
  canvas.fillStyle = color;
  canvas.fillRect(...bounds);
}

function drawPortrait(canvas: SKRSContext2D): void {
  drawRectangle(canvas, '#c9d1da', 40, 135, 200, 260);
  canvas.fillStyle = '#7d8894';
  canvas.beginPath();
  canvas.arc(140, 235, 52, 0, 2 * Math.PI);
  canvas.fill();
  canvas.beginPath();
  canvas.arc(140, 395, 92, Math.PI, 0);
  canvas.fill();
}

/** Draws a fictional licence or certificate as a JPEG. */
export function drawSampleDocument({kind, name, birthDate, issued, expiry, result}: DocumentContent): Promise<Buffer> {
  const isId = kind === 'id';
  const surface = createCanvas(WIDTH, HEIGHT);
  const canvas = surface.getContext('2d');
  drawRectangle(canvas, isId ? '#edf2f8' : '#fffdf6', 0, 0, WIDTH, HEIGHT);
  drawRectangle(canvas, isId ? '#1f3f73' : '#14503c', 0, 0, WIDTH, 95);
  drawText(canvas, isId ? 'STATE OF EXAMPLE  DRIVER LICENSE' : 'Background Check Certificate', 40, 62, 'bold 36px', 'white');
  if (isId) drawPortrait(canvas);

  const fields = isId
    ? {Name: name.toUpperCase(), DOB: formatUsDate(birthDate), Issued: formatUsDate(issued), Expires: formatUsDate(expiry)}
    : {Candidate: name, Result: result, Completed: formatUsDate(issued), Expires: formatUsDate(expiry), 'Requested by': 'Anytown Youth League'};
  Object.entries(fields).forEach(([label, value], index) => {
    drawText(canvas, label, isId ? 280 : 40, 170 + index * 70, '24px', '#555555');
    drawText(canvas, value, isId ? 410 : 280, 170 + index * 70, 'bold 30px', '#161616');
  });
  drawText(canvas, 'SPECIMEN', 40, 530, 'bold 30px', '#b3261e');
  return surface.encode('jpeg', 75);
}
