import {expect, test} from 'vitest';
import {judgeStamp} from '#server/rules/documents/judgeStamp';

const judgeReadings = (texts, isCertain) => judgeStamp({readings: texts.map((text) => ({text, confidence: 90})), isCertain}, ['EXAMPLIA']);

test.each([
  [['V0ID'], 'marked_invalid'],
  [['[CANCELLFD]'], 'marked_invalid'],
  [['OFFICIAL', 'VOID'], 'marked_invalid'],
  [['NOT CLEARED'], 'result_not_passing'],
  [['ENDED'], 'stamp_unrecognised'],
  [['VALID'], 'stamp_unrecognised'],
  [['UNOFFICIAL'], 'stamp_unrecognised'],
  [['NOT VERIFIED', 'VERIFIED'], 'stamp_unrecognised'],
  [['COPY FORFEITED'], 'stamp_unrecognised'],
  [['', '~|'], 'stamp_unrecognised'],
  [['ELIGIBLE'], undefined],
  [['aOd', 'OFFICIAL COPY'], undefined],
  [['PECIMEN'], undefined],
  [['LIA EXAMPLIA EX'], undefined],
])('a stamp read as %j raises %s', (texts, expected) => {
  expect(judgeReadings(texts, true)).toBe(expected);
});

test('unfamiliar lettering that may be a logo raises nothing', () => {
  expect(judgeReadings(['Bluefinch'], false)).toBeUndefined();
});

test('an adverse word raises its flag even if it may not be a stamp', () => {
  expect(judgeReadings(['SU SPENDE'], false)).toBe('marked_invalid');
});

test('large lettering that starts with an adverse phrase raises its flag', () => {
  expect(judgeReadings(['NOT VALI D FOR IDENTIFICATION'], false)).toBe('marked_invalid');
});
