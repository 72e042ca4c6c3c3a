import { APP_VERSION } from '../appInfo';
import { SCHEMA_VERSION } from '../storage/recordCodec';
import { FILE_FORMAT, MAX_FILE_SIZE_BYTES, type DataFile } from './dataFile';

/** The lists that are divided among the parts of a large backup. */
const LIST_NAMES = ['flights', 'sentManifests', 'unreadableRecords'] as const;
const SEPARATOR = ',\n';

export type ListName = (typeof LIST_NAMES)[number];

/** One element of a list, as text, so that a backup need not hold every record as objects. */
export interface ListEntry {
  listName: ListName;
  json: string;
}

/** Every part repeats all but entries, so that the parts can be imported in any order. */
export interface FileContent extends Pick<DataFile, 'settings' | 'workingCopy' | 'helicopters'> {
  entries: ListEntry[];
}

type PartHeader = Pick<DataFile, 'exportedAt' | 'partNumber' | 'partCount'>;

/** Returns ASCII, so that its length is its size in bytes and an editor's encoding cannot alter it. */
function formatJson(value: unknown): string {
  return JSON.stringify(value).replace(
    /[\u0080-\uffff]/g,
    character => `\\u${character.charCodeAt(0).toString(16).padStart(4, '0')}`,
  );
}

export function createListEntry(listName: ListName, record: object): ListEntry {
  return { listName, json: formatJson(record) };
}

/** Returns a JSON object with one line for each field and each list entry. */
function formatPart(partHeader: PartHeader, { entries, ...sharedContent }: FileContent): string {
  const header = { format: FILE_FORMAT, schemaVersion: SCHEMA_VERSION, appVersion: APP_VERSION };
  const fields = Object.entries({ ...header, ...partHeader, ...sharedContent }).map(
    ([name, value]) => `"${name}":${formatJson(value)}`,
  );
  const lists = LIST_NAMES.map(name => {
    const elements = entries.filter(entry => entry.listName === name).map(entry => entry.json);
    return `"${name}":[\n${elements.join(SEPARATOR)}]`;
  });
  return `{${[...fields, ...lists].join(SEPARATOR)}}\n`;
}

function splitEntries(entries: ListEntry[], capacityBytes: number): ListEntry[][] {
  let part: ListEntry[] = [];
  let partSizeBytes = 0;
  const parts = [part];
  for (const entry of entries) {
    const sizeBytes = entry.json.length + SEPARATOR.length;
    if (part.length > 0 && partSizeBytes + sizeBytes > capacityBytes) {
      part = [];
      partSizeBytes = 0;
      parts.push(part);
    }
    part.push(entry);
    partSizeBytes += sizeBytes;
  }
  return parts;
}

/** Returns content as the text of one file, or of several if one would exceed maxSizeBytes. */
export function formatDataFiles(
  content: FileContent,
  now: Date,
  maxSizeBytes = MAX_FILE_SIZE_BYTES,
): string[] {
  const exportedAt = now.toISOString();
  const maxPartCount = content.entries.length;
  const emptyPartSizeBytes = formatPart(
    { exportedAt, partNumber: maxPartCount, partCount: maxPartCount },
    { ...content, entries: [] },
  ).length;
  const parts = splitEntries(content.entries, maxSizeBytes - emptyPartSizeBytes);
  return parts.map((entries, index) =>
    formatPart(
      { exportedAt, partNumber: index + 1, partCount: parts.length },
      { ...content, entries },
    ),
  );
}
