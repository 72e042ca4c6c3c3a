import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import Papa from 'papaparse';

/** Returns the rows of a CSV file in dev/referenceCases. An empty field is null. */
export function readReferenceCases(fileName: string): unknown[] {
  const text = readFileSync(join(__dirname, '../referenceCases', fileName), 'utf8');
  return Papa.parse(text, { header: true, dynamicTyping: true, skipEmptyLines: true }).data;
}
