import Papa from 'papaparse';

/** Pass a number as a number: a string that starts with a sign is escaped. null is an empty cell. */
export type CsvCell = string | number | boolean | null;

/** Text that a spreadsheet would evaluate. Papa's default pattern misses multi-line text. */
const FORMULA_PATTERN = /^\s*[=+\-@]/;

/** The byte order mark makes Excel decode the file as UTF-8. */
export function formatCsv(columnNames: string[], rows: CsvCell[][]): string {
  const text = Papa.unparse([columnNames, ...rows], { escapeFormulae: FORMULA_PATTERN });
  return `${Papa.BYTE_ORDER_MARK}${text}\r\n`;
}
