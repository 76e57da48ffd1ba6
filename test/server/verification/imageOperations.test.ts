import {range, sumBy} from 'es-toolkit';
import fc from 'fast-check';
import {expect, test} from 'vitest';
import {findComponents} from '#server/adapters/fileReader/child/components';
import {dilateImage} from '#server/adapters/fileReader/child/morphology';
import {fitBox, listCorners, measureTilt} from '#server/adapters/fileReader/child/RotatedBox';

const sideArbitrary = fc.integer({min: 1, max: 12});
const imageArbitrary = fc.tuple(sideArbitrary, sideArbitrary)
  .chain(([width, height]) => fc.uint8Array({minLength: width * height, maxLength: width * height}).map((pixels) => ({pixels, width, height})));

const parseImage = (rows) => ({pixels: Uint8Array.from(rows.join(''), (pixel) => (pixel === '#' ? 0 : 255)), width: rows[0].length, height: rows.length});

test('dilation gives each pixel the maximum of its window', () => {
  fc.assert(fc.property(imageArbitrary, fc.nat(4), (image, radius) => {
    const isInWindow = (a, b) =>
      Math.abs((a % image.width) - (b % image.width)) <= radius && Math.abs(Math.floor(a / image.width) - Math.floor(b / image.width)) <= radius;
    const expected = range(image.pixels.length).map((index) => Math.max(...image.pixels.filter((level, otherIndex) => isInWindow(index, otherIndex))));
    expect([...dilateImage(image, radius).pixels]).toEqual(expected);
  }));
});

test('every pixel belongs to exactly one component', () => {
  fc.assert(fc.property(imageArbitrary, (image) => {
    expect(sumBy(findComponents(image, 128), ({pixelCount}) => pixelCount)).toBe(image.pixels.length);
  }));
});

test('strokes that meet lower down are one component', () => {
  const inkComponents = findComponents(parseImage(['#.#.#', '#.#.#', '#####']), 128).filter(({isInk}) => isInk);
  expect(inkComponents.map(({pixelCount}) => pixelCount)).toEqual([11]);
});

test('a hole is a child of the ink around it', () => {
  const [ring] = findComponents(parseImage(['####', '#..#', '####']), 128);
  expect(ring.children).toMatchObject([{isInk: false, pixelCount: 2}]);
});

test('the box fitted to the corners of a box has its angle', () => {
  fc.assert(fc.property(fc.integer({min: -180, max: 180}), (angleDegrees) => {
    const fitted = fitBox(listCorners({x: 50, y: 80, width: 120, height: 30, angleDegrees}));
    expect(measureTilt(fitted.angleDegrees, angleDegrees)).toBeCloseTo(0);
  }));
});
