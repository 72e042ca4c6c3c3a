import path from 'node:path';
import { isInDirectory } from './isInDirectory';

test.each([
  ['dev/fakes/fakeMail.ts', true],
  ['src/../dev/main.tsx', true],
  ['devices/list.ts', false],
  ['node_modules/library/dev/index.js', false],
])('filePath=%s is in dev: %s', (filePath, expected) => {
  expect(isInDirectory(path.resolve(filePath), 'dev')).toBe(expected);
});
