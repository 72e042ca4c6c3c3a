import type { z } from 'zod';
import { APP_NAME } from '../appInfo';
import { formatNumber } from '../units/format';
import { BYTES_PER_MB, MAX_FILE_SIZE_BYTES } from './dataFile';
import type { FileRefusal } from './parseDataFile';

/** failed and tooLarge come from the document picker. */
export type ImportRefusal =
  FileRefusal | { kind: 'failed' } | { kind: 'tooLarge'; sizeBytes: number };

const MAX_DESCRIBED_ISSUE_COUNT = 2;

const SECTION_LABELS: Record<string, string> = {
  settings: 'the settings',
  workingCopy: 'the unsaved edits',
  helicopters: 'helicopter',
  flights: 'flight',
  sentManifests: 'sent manifest',
};

/** Returns "“weightKg” in flight 3". The field keeps the file's name for it, so it can be found. */
function describePath(path: PropertyKey[]): string {
  const [section, index] = path;
  const field = `“${path.filter(segment => typeof segment === 'string').at(-1)}”`;
  const label = SECTION_LABELS[String(section)];
  if (!label || index === undefined) {
    return field;
  }
  return `${field} in ${typeof index === 'number' ? `${label} ${formatNumber(index + 1)}` : label}`;
}

function describeIssue(issue: z.core.$ZodIssue): string {
  const field = describePath(issue.path);
  switch (issue.code) {
    case 'invalid_format':
      return `${field} must be written like ${issue.format === 'date' ? '2027-07-14' : '2027-07-14T09:15:00Z'}.`;
    case 'too_big':
    case 'too_small':
      return `${field} is ${issue.origin === 'string' ? 'empty or too long' : 'out of range'}.`;
    case 'invalid_type':
      return `${field} is missing or ${issue.expected === 'number' ? 'not a number' : 'of the wrong type'}.`;
    case 'custom':
      return `${field}: ${issue.message}.`;
    default:
      return `${field} is missing or has an unknown value.`;
  }
}

function formatSize(sizeBytes: number): string {
  return `${formatNumber(sizeBytes / BYTES_PER_MB, 0, 'up')} MB`;
}

/** Words the cause of a refusal, and the next step. */
export function describeRefusal(refusal: ImportRefusal): { title: string; message: string } {
  switch (refusal.kind) {
    case 'failed':
      return {
        title: 'Could not open the file',
        message: 'It may be empty, or not downloaded yet. Save it on this phone and try again.',
      };
    case 'empty':
      return { title: 'The file is empty', message: 'Save it from the email again.' };
    case 'tooLarge':
      return {
        title: 'The file is too large',
        message: `It is ${formatSize(refusal.sizeBytes)}, and a ${APP_NAME} file is at most ${formatSize(MAX_FILE_SIZE_BYTES)}.`,
      };
    case 'wrongFormat':
      return {
        title: `Not a ${APP_NAME} file`,
        message: `Choose a JSON file as ${APP_NAME} sent it: a backup, a helicopter or a flight. CSV and PDF files cannot be imported.`,
      };
    case 'invalidJson':
      return {
        title: 'The file is cut short or damaged',
        message: 'Save it from the email again, or ask for a new copy.',
      };
    case 'newerVersion':
      return {
        title: 'The file is from a newer version',
        message: `Update ${APP_NAME} on this phone, then import it again.`,
      };
    case 'invalidValue':
      return {
        title: 'The file has an error',
        message: `${refusal.issues.slice(0, MAX_DESCRIBED_ISSUE_COUNT).map(describeIssue).join(' ')} Ask for a new copy.`,
      };
  }
}
