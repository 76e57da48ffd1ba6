import sharp from 'sharp';
import {expect, test} from 'vitest';
import {createFileReader} from '#server/adapters/fileReader/createFileReader';
import {judgePages} from '#server/services/VerificationService/judgePages';
import {buildCertificate, PROFILE, TODAY} from './support/judgeText';

const files = createFileReader();

async function judgeStampedCertificate({text, angleDegrees, color, fontSize, y}) {
  const lines = buildCertificate().split('\n').map((line, index) => `<text x="80" y="${100 + 20 * index}" font-size="28">${line}</text>`);
  const stamp = `<text transform="translate(600 ${y}) rotate(${angleDegrees})" text-anchor="middle" font-weight="bold" font-size="${fontSize}" fill="${color}">${text}</text>`;
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="1200" height="1000" font-family="sans-serif">${stamp}${lines.join('')}</svg>`;
  const page = await sharp(Buffer.from(svg)).flatten({background: 'white'}).jpeg().toBuffer();
  return judgePages(files, [page], {kind: 'background', ...PROFILE}, TODAY);
}

test.each([
  {text: 'REVOKED', angleDegrees: -25, color: '#d44', fontSize: 120, y: 650, expected: ['marked_invalid']},
  {text: 'CANCELLED', angleDegrees: 35, color: '#33a', fontSize: 70, y: 650, expected: ['marked_invalid']},
  {text: 'VOID', angleDegrees: -45, color: '#ccc', fontSize: 240, y: 400, expected: ['marked_invalid']},
  {text: 'REVOKED', angleDegrees: -12, color: '#eee', fontSize: 180, y: 330, expected: ['marked_invalid']},
  {text: 'VOID', angleDegrees: -25, color: '#e99', fontSize: 34, y: 650, expected: ['marked_invalid']},
  {text: 'COPY', angleDegrees: -25, color: '#d44', fontSize: 120, y: 650, expected: []},
])('a certificate stamped $text in $color at $fontSize pixels raises $expected', async ({expected, ...stamp}) => {
  expect((await judgeStampedCertificate(stamp)).flags).toEqual(expected);
});
