import { createListEntry, formatDataFiles } from '../../src/lib/backup/formatDataFiles';
import { importDataFile } from '../../src/lib/backup/importDataFile';
import { parseDataFile } from '../../src/lib/backup/parseDataFile';
import { readBackup } from '../../src/lib/backup/readBackup';

export const EXPORT_TIME = new Date('2027-01-05T12:00:00.000Z');

/** Returns the text of a file that holds the given records, whether or not they are valid. */
export function buildFileText({
  flights = [],
  sentManifests = [],
  unreadableRecords = [],
  ...sharedContent
}) {
  const entries = Object.entries({ flights, sentManifests, unreadableRecords }).flatMap(
    ([listName, records]) => records.map(record => createListEntry(listName, record)),
  );
  const content = { settings: null, workingCopy: null, helicopters: [], ...sharedContent, entries };
  return formatDataFiles(content, EXPORT_TIME)[0];
}

export async function createBackupTexts(store, maxSizeBytes) {
  const { content } = await readBackup(store);
  return formatDataFiles(content, EXPORT_TIME, maxSizeBytes);
}

/** Imports text with both of the preview's switches off, unless options turns them on. */
export function importText(store, text, options = {}) {
  return importDataFile(store, parseDataFile(text).file, {
    shouldReplaceNewer: false,
    shouldReplacePreferences: false,
    ...options,
  });
}

/** Returns the parsed JSON at key in the store's fake storage. */
export function getStoredJson(store, key) {
  return JSON.parse(store.storage.entries.get(key));
}
