import { chunk } from 'es-toolkit';
import { encodePath } from './encodePath';

test('starts each line relative to the end of the previous one', () => {
  const lines = [chunk([10, 10, 15, 5, 20, 10], 2), chunk([30, 30, 29, 31], 2)];

  expect(encodePath(lines, () => false)).toBe('m10 10l5-5 5 5m10 20l-1 1');
});

test('omits a repeated point', () => {
  expect(encodePath([chunk([1, 1, 1, 1, 2, 2], 2)], () => false)).toBe('m1 1l1 1');
});

test('marks a cut and restates the line command after it', () => {
  const isCut = (start, end) => start[0] < 0 && end[0] < 0;

  expect(encodePath([chunk([5, 5, -1, 9, -1, 1, 5, 5], 2)], isCut)).toBe('m5 5l-6 4|0-8l6 4');
});
