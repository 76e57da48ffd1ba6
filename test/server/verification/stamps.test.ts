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
  {text: 'REVOKED', angleDegrees: -25, color: '#d44', fontSize: 120, y: 650, expected: 'needs_review'},
  {text: 'CANCELLED', angleDegrees: 35, color: '#33a', fontSize: 70, y: 650, expected: 'needs_review'},
  {text: 'VOID', angleDegrees: -45, color: '#ccc', fontSize: 240, y: 400, expected: 'needs_review'},
  {text: 'COPY', angleDegrees: -25, color: '#d44', fontSize: 120, y: 650, expected: 'approved'},
])('a certificate stamped $text at $angleDegrees degrees is $expected', async ({expected, ...stamp}) => {
  expect((await judgeStampedCertificate(stamp)).status).toBe(expected);
});
