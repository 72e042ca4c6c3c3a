import { parseNumber } from './parseNumber';

test.each([
  ['80', 80],
  ['80.5', 80.5],
  ['80,5', 80.5],
  ['  80 ', 80],
  ['+80', 80],
  ['-3,5', -3.5],
  ['−3.5', -3.5],
  ['-0', 0],
  ['80.', 80],
  [',5', 0.5],
  ['0.500', 0.5],
  ['1,310', 1310],
  ['1.310', 1310],
  ['1 310', 1310],
  ['1\u202f310', 1310],
  ["1'310", 1310],
  ['1,310.5', 1310.5],
  ['1.310,5', 1310.5],
  ['1 310,5', 1310.5],
  ['1310.125', 1310.125],
])('reads %j as %d when an ambiguous mark groups thousands', (text, expected) => {
  expect(parseNumber(text, 'thousands')).toBe(expected);
});

test.each([
  ['3,475', 3.475],
  ['3.475', 3.475],
  ['1 310', 1310],
])('reads %j as %d when an ambiguous mark is decimal', (text, expected) => {
  expect(parseNumber(text, 'decimal')).toBe(expected);
});

test.each([
  '13l0',
  '1e3',
  '1.2.3',
  '1,310,5',
  '1 31',
  '8 0',
  '0x10',
  'Infinity',
  '--5',
  '5-',
  '-',
  '.',
  '',
])('rejects %j', text => {
  expect(parseNumber(text, 'thousands')).toBeNull();
});
