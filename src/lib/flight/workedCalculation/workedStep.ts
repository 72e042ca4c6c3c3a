import type { DisplayUnit } from '../../units/displayUnits';
import { formatSignedNumber } from '../../units/format';
import type { Correction } from '../corrections';

export interface WorkedLine {
  label: string;
  value: string;
  /** The line that the lines above it lead to. */
  isOutcome?: boolean;
}

/** Chart values around the inputs. The input's own row and column hold the interpolated values. */
export interface WorkedTable {
  unitSymbol: string;
  columnLabels: string[];
  rows: { label: string; cells: string[] }[];
  inputRowIndex: number;
  inputColumnIndex: number;
}

/** Its parts are shown in this order. */
export interface WorkedStep {
  title: string;
  table?: WorkedTable;
  lines?: WorkedLine[];
  notes?: string[];
}

/** Returns "−50 kg" or "+1.8 kg/h". */
function formatSignedQuantity(baseValue: number, unit: DisplayUnit): string {
  return `${formatSignedNumber(baseValue / unit.factor, unit.decimalCount)} ${unit.symbol}`;
}

export function listCorrectionLines(corrections: Correction[], unit: DisplayUnit): WorkedLine[] {
  return corrections.map(({ label, amount }) => ({
    label,
    value: formatSignedQuantity(amount, unit),
  }));
}

/** Prefixes text with "at least" when reading is a lower bound. */
export function qualifyLowerBound(reading: { kind: string }, text: string): string {
  return reading.kind === 'lowerBound' ? `at least ${text}` : text;
}
