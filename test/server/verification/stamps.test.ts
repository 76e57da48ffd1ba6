import sharp from 'sharp';
import {expect, test} from 'vitest';
import {createFileReader} from '#server/adapters/fileReader/createFileReader';
import {judgePages} from '#server/services/VerificationService/judgePages';
import {buildCertificate, PROFILE, TODAY} from './support/judgeText';

const files = createFileReader();

const drawText = (text, fontSize, attributes) =>
  `<text y="${0.36 * fontSize}" text-anchor="middle" font-weight="bold" font-size="${fontSize}" ${attributes}>${text}</text>`;

const STYLES = {
  solid: ({text, color, fontSize}) => drawText(text, fontSize, `fill="${color}"`),
  outlined: ({text, color, fontSize}) => drawText(text, fontSize, `fill="none" stroke="${color}" stroke-width="4"`),
  framed: (stamp) => `<rect x="-260" y="-60" width="520" height="120" fill="none" stroke="${stamp.color}" stroke-width="8"/>${STYLES.solid(stamp)}`,
  worn: (stamp) => `<pattern id="wear" width="7" height="9" patternUnits="userSpaceOnUse"><circle cx="3" cy="3" r="2" fill="white"/></pattern>
    ${STYLES.framed(stamp)}<rect x="-270" y="-70" width="540" height="140" fill="url(#wear)"/>`,
  ribbon: (stamp) => `<rect x="-900" y="-50" width="1800" height="100" fill="${stamp.color}"/>${STYLES.solid({...stamp, color: 'white'})}`,
};

async function judgeStampedCertificate({style, angleDegrees, y, ...stamp}) {
  const lines = buildCertificate().split('\n').map((line, index) => `<text x="80" y="${100 + 20 * index}" font-size="28">${line}</text>`);
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="1200" height="1000" font-family="DejaVu Sans, sans-serif">
    <g transform="translate(600 ${y}) rotate(${angleDegrees})">${STYLES[style](stamp)}</g>${lines.join('')}</svg>`;
  const page = await sharp(Buffer.from(svg)).flatten({background: 'white'}).jpeg().toBuffer();
  return judgePages(files, [page], {kind: 'background', ...PROFILE}, TODAY);
}

test.each([
  {text: 'REVOKED', style: 'solid', angleDegrees: -25, color: '#d44', fontSize: 120, y: 650, expected: ['marked_invalid']},
  {text: 'VOID', style: 'solid', angleDegrees: -45, color: '#ccc', fontSize: 240, y: 330, expected: ['marked_invalid']},
  {text: 'REVOKED', style: 'solid', angleDegrees: -12, color: '#eee', fontSize: 180, y: 270, expected: ['marked_invalid']},
  {text: 'VOID', style: 'solid', angleDegrees: -25, color: '#e99', fontSize: 34, y: 650, expected: ['marked_invalid']},
  {text: 'CANCELLED', style: 'outlined', angleDegrees: 15, color: '#000', fontSize: 120, y: 650, expected: ['marked_invalid']},
  {text: 'NOT VALID', style: 'framed', angleDegrees: 176, color: '#000', fontSize: 70, y: 650, expected: ['marked_invalid']},
  {text: 'SUPERSEDED', style: 'framed', angleDegrees: 0, color: '#383', fontSize: 62, y: 650, expected: ['marked_invalid']},
  {text: 'DENIED', style: 'worn', angleDegrees: 33, color: '#777', fontSize: 90, y: 680, expected: ['result_not_passing']},
  {text: 'REVOKED', style: 'ribbon', angleDegrees: -20, color: '#c22', fontSize: 70, y: 700, expected: ['marked_invalid']},
  {text: 'DRAFT', style: 'solid', angleDegrees: -9, color: '#000', fontSize: 150, y: 700, expected: ['marked_invalid']},
  {text: 'FORFEITED', style: 'solid', angleDegrees: -25, color: '#d44', fontSize: 100, y: 650, expected: ['stamp_unrecognised']},
  {text: 'COPY', style: 'solid', angleDegrees: -25, color: '#d44', fontSize: 120, y: 650, expected: []},
  {text: 'VERIFIED', style: 'framed', angleDegrees: 10, color: '#33a', fontSize: 80, y: 650, expected: []},
])('a certificate stamped $text, $style in $color at $fontSize pixels, raises $expected', async ({expected, ...stamp}) => {
  expect((await judgeStampedCertificate(stamp)).flags).toEqual(expected);
});
