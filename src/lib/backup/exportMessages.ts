import { compact } from 'es-toolkit';
import { APP_NAME } from '../appInfo';
import { createBaseName, getTimestampSegments } from '../export/fileName';
import type { ExportMessage } from '../export/sendFiles';
import type { ExportFile } from '../export/writeAttachments';
import { evaluateFlight } from '../flight/evaluateFlight';
import { createManifest } from '../manifest/createManifest';
import { renderManifestCsv } from '../manifest/renderManifestCsv';
import type { Flight } from '../records/flight';
import type { Helicopter } from '../records/helicopter';
import { formatCalendarDate } from '../units/calendarDate';
import { formatCount } from '../units/format';
import { createListEntry, formatDataFiles, type FileContent } from './formatDataFiles';
import { renderHelicopterCsv } from './renderHelicopterCsv';
import type { Backup } from './readBackup';
import { formatRecordCounts } from './recordCounts';

export type ExportFormat = 'json' | 'csv';

/** A helicopter alone, or a flight with its helicopter. */
export interface ExportedRecords {
  helicopter: Helicopter;
  flight?: Flight;
}

const IMPORT_INSTRUCTIONS = `Save the attachment on the phone, then choose “Import a file” in ${APP_NAME}’s Settings.`;

function createJsonFiles(content: FileContent, baseName: string, now: Date): ExportFile[] {
  const texts = formatDataFiles(content, now);
  return texts.map((text, index) => ({
    format: 'json',
    baseName: texts.length === 1 ? baseName : `${baseName}_part-${index + 1}-of-${texts.length}`,
    text,
  }));
}

export function createBackupMessage(backup: Backup, now: Date): ExportMessage {
  const { content, counts, missingCount } = backup;
  const title = `${APP_NAME} ${missingCount > 0 ? 'incomplete backup' : 'backup'}`;
  const nameSegments = [title, ...getTimestampSegments(now)];
  const files = createJsonFiles(content, createBaseName(nameSegments), now);
  const paragraphs = compact([
    `${formatRecordCounts(counts)}.`,
    missingCount > 0 && `Left out: ${formatCount(missingCount, 'record')} that would not open.`,
    IMPORT_INSTRUCTIONS,
    files.length > 1 && `This backup has ${files.length} parts. Import each, in any order.`,
  ]);
  return { subject: nameSegments.join(' '), body: paragraphs.join('\n\n'), files };
}

function getBaseName({ helicopter: { registration }, flight }: ExportedRecords): string {
  return createBaseName(
    flight ? ['Flight', registration, flight.date, flight.name] : ['Helicopter', registration],
  );
}

function createCsvFiles({ helicopter, flight }: ExportedRecords, now: Date): ExportFile[] {
  return compact([
    flight && {
      format: 'csv',
      baseName: getBaseName({ helicopter, flight }),
      text: renderManifestCsv(createManifest(evaluateFlight(helicopter, flight), now)),
    },
    { format: 'csv', baseName: getBaseName({ helicopter }), text: renderHelicopterCsv(helicopter) },
  ]);
}

export function createRecordMessage(
  records: ExportedRecords,
  format: ExportFormat,
  now: Date,
): ExportMessage {
  const { helicopter, flight } = records;
  const subject = flight
    ? `Flight data: ${helicopter.registration}, ${flight.name}, ${formatCalendarDate(flight.date)}`
    : `Helicopter data: ${helicopter.registration}`;
  if (format === 'csv') {
    const body = `Sent from ${APP_NAME}. CSV files open in any spreadsheet.`;
    return { subject, body, files: createCsvFiles(records, now) };
  }
  const content: FileContent = {
    settings: null,
    workingCopy: null,
    helicopters: [helicopter],
    entries: flight ? [createListEntry('flights', flight)] : [],
  };
  const files = createJsonFiles(content, getBaseName(records), now);
  return { subject, body: IMPORT_INSTRUCTIONS, files };
}
