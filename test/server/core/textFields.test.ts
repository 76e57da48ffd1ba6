import {createLineSchema} from '@repside/contract/inputs/fields';
import {expect, test} from 'vitest';

test.each([
  ['extra whitespace', '  Court \n 1 ', 'Court 1'],
  ['a whole emoji', 'Hawks 🏀', 'Hawks 🏀'],
  ['half of an emoji', 'Hawks \ud83c', 'Hawks'],
  ['a NUL character', 'Haw\u0000ks', 'Hawks'],
])('a line with %s is stored cleanly', (description, typed, expected) => {
  expect(createLineSchema(20).parse(typed)).toBe(expected);
});
