import { createFakeFiles } from '../../../dev/fakes/fakeFiles';
import { createOutputDirectory } from './outputDirectory';
import { removeOldExports } from './removeOldExports';

const HOUR_MS = 3_600_000;

jest.useFakeTimers();

async function isKeptAfter(ageMs) {
  const files = createFakeFiles();
  const outputDirectory = await createOutputDirectory(files);
  jest.advanceTimersByTime(ageMs);
  await removeOldExports(files);
  return files.directories.has(outputDirectory);
}

test('removes an export that is more than a day old', async () => {
  expect(await isKeptAfter(25 * HOUR_MS)).toBe(false);
});

test('keeps a recent export, which a mail app may still read', async () => {
  expect(await isKeptAfter(23 * HOUR_MS)).toBe(true);
});

test('resolves when nothing has been exported', async () => {
  await expect(removeOldExports(createFakeFiles())).resolves.toBeUndefined();
});
