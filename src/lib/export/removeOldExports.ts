import { millisecondsInDay } from 'date-fns/constants';
import type { FileService } from '../services/fileService';
import { getCreationTimeMs, getExportsDirectory } from './outputDirectory';

/**
 * Removes exports that are more than a day old. Newer ones stay, because an Android mail app can
 * still be reading them after this app has restarted. Never rejects: the next launch tries again.
 */
export async function removeOldExports(files: FileService): Promise<void> {
  const exportsDirectory = getExportsDirectory(files);
  // The directory does not exist before the first export.
  const names = await files.listDirectory(exportsDirectory).catch(() => []);
  const oldNames = names.filter(name => Date.now() - getCreationTimeMs(name) > millisecondsInDay);
  await Promise.allSettled(
    oldNames.map(name => files.removeDirectory(`${exportsDirectory}/${name}`)),
  );
}
