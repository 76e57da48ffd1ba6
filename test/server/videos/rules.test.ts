import fc from 'fast-check';
import {expect, test} from 'vitest';
import {redactAuthor} from '#server/rules/videoAuthors';
import {calculateDisplaySize, calculateOutputSize, canRemux} from '#server/rules/videoEncoding';

const sideArbitrary = fc.integer({min: 2, max: 8192});
const sizeArbitrary = fc.record({width: sideArbitrary, height: sideArbitrary});

const fittingProbe = {
  codec: 'h264', pixelFormat: 'yuv420p', width: 1280, height: 720, pixelAspectRatio: 1, rotationDegrees: 0, framesPerSecond: 30, isHdr: false, bitsPerSecond: 2e6,
};

test('the output size is even, within 720p and never enlarged', () => {
  fc.assert(fc.property(sizeArbitrary, (size) => {
    const {width, height} = calculateOutputSize(size);
    expect([width % 2, height % 2]).toEqual([0, 0]);
    expect(Math.max(width, height)).toBeLessThanOrEqual(Math.min(1280, Math.max(size.width, size.height)));
    expect(Math.min(width, height)).toBeLessThanOrEqual(Math.min(720, size.width, size.height));
  }));
});

test('the output keeps the aspect ratio to within two pixels', () => {
  fc.assert(fc.property(sizeArbitrary, (size) => {
    const {width, height} = calculateOutputSize(size);
    expect(Math.abs(width * size.height - height * size.width) / Math.max(size.width, size.height)).toBeLessThanOrEqual(2);
  }));
});

test('a transcoded video never needs a second transcode', () => {
  fc.assert(fc.property(sizeArbitrary, (size) => canRemux({...fittingProbe, ...calculateOutputSize(size)})));
});

test.each([
  {codec: 'hevc'}, {pixelFormat: 'yuv420p10le'}, {isHdr: true}, {width: 1282}, {width: 721, height: 720}, {pixelAspectRatio: 4 / 3},
  {framesPerSecond: 120}, {bitsPerSecond: 9e6}, {bitsPerSecond: 0},
])('%o requires a transcode', (overrides) => {
  expect(canRemux({...fittingProbe, ...overrides})).toBe(false);
});

test.each([[0, 1920], [180, 1920], [90, 1080], [-90, 1080], [270, 1080]])('anamorphic video rotated by %i is %i wide', (rotationDegrees, expectedWidth) => {
  expect(calculateDisplaySize({width: 1440, height: 1080, pixelAspectRatio: 4 / 3, rotationDegrees}).width).toBe(expectedWidth);
});

test('a minor is reduced to first name, initial and state until their 18th birthday', () => {
  const now = new Date('2027-03-01T15:00:00Z');
  const birthDateArbitrary = fc.date({min: new Date('2009-03-02'), max: new Date('2024-01-01'), noInvalidDate: true});
  fc.assert(fc.property(birthDateArbitrary, fc.stringMatching(/^K[a-z]{3,12}$/), fc.string(), (birthDate, surname, city) => {
    const athlete = {id: 'a', role: 'athlete', name: `Riley ${surname}`, city, state: 'TX', timeZone: 'America/Chicago', avatarImageId: 'b'};
    expect(redactAuthor({...athlete, birthDate: birthDate.toISOString().slice(0, 10)}, now))
      .toEqual({id: 'a', role: 'athlete', name: 'Riley K.', location: 'TX', avatarImageId: null});
  }));
});
