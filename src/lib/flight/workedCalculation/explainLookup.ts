import { compact } from 'es-toolkit';
import type { AxisInterval, TableLookup } from '../../performance/interpolateTable';
import { readChart } from '../../performance/readChart';
import type { DisplayUnit } from '../../units/displayUnits';
import { formatAltitude, formatNumber, formatTemperature, formatValue } from '../../units/format';
import { isAbove, isBelow, type Rounding } from '../../units/rounding';
import type { WorkedStep } from './workedStep';

const OFF_CHART = 'off chart';

type AxisPosition = 'lowerNode' | 'input' | 'upperNode';

interface LookupFormat {
  title: string;
  unit: DisplayUnit;
  rounding?: Rounding;
  /** Shown before the notes about the interpolation. */
  note?: string;
}

interface LookupAxes {
  formatRow: (rowValue: number) => string;
  formatColumn: (columnValue: number) => string;
  /** When omitted, the chart covers both axes entirely. */
  isInChart?: (rowValue: number, columnValue: number) => boolean;
}

function isBetweenNodes({ fraction }: AxisInterval): boolean {
  return isAbove(fraction, 0) && isBelow(fraction, 1);
}

function listPositions(interval: AxisInterval): AxisPosition[] {
  return isBetweenNodes(interval) ? ['lowerNode', 'input', 'upperNode'] : ['input'];
}

/** Rows are interpolated first, so an input between two rows has a value only in its own column. */
function getCellValue(lookup: TableLookup, row: AxisPosition, column: AxisPosition): number | null {
  const { rowInterval, lowerRow, upperRow } = lookup;
  if (row === 'input' && isBetweenNodes(rowInterval)) {
    return column === 'input' ? lookup.value : null;
  }
  const values = isAbove(rowInterval[row], rowInterval.lowerNode) ? upperRow : lowerRow;
  return {
    lowerNode: values.lowerColumnValue,
    input: values.value,
    upperNode: values.upperColumnValue,
  }[column];
}

function describeInterval(interval: AxisInterval, format: (value: number) => string) {
  const { input, fraction, lowerNode, upperNode } = interval;
  return (
    isBetweenNodes(interval) &&
    `${format(input)} lies ${formatNumber(fraction * 100)}% from ${format(lowerNode)} to ${format(upperNode)}.`
  );
}

/** Shows the chart values on either side of the inputs. The value of a support node is withheld. */
export function explainLookup(
  lookup: TableLookup,
  { title, unit, rounding, note }: LookupFormat,
  { formatRow, formatColumn, isInChart = () => true }: LookupAxes,
): WorkedStep {
  const { rowInterval, columnInterval } = lookup;
  const { maxValue = Infinity } = lookup.table;
  const rowPositions = listPositions(rowInterval);
  const columnPositions = listPositions(columnInterval);

  function formatCell(row: AxisPosition, column: AxisPosition): string {
    const value = getCellValue(lookup, row, column);
    if (value === null) {
      return '';
    }
    if (isBelow(value, 0) || !isInChart(rowInterval[row], columnInterval[column])) {
      return OFF_CHART;
    }
    return isBelow(value, maxValue)
      ? formatValue(value, unit, rounding)
      : `≥${formatValue(maxValue, unit, rounding)}`;
  }

  const rows = rowPositions.map(row => ({
    label: formatRow(rowInterval[row]),
    cells: columnPositions.map(column => formatCell(row, column)),
  }));
  return {
    title,
    table: {
      unitSymbol: unit.symbol,
      columnLabels: columnPositions.map(column => formatColumn(columnInterval[column])),
      rows,
      inputRowIndex: rowPositions.indexOf('input'),
      inputColumnIndex: columnPositions.indexOf('input'),
    },
    notes: compact([
      note,
      describeInterval(columnInterval, formatColumn),
      describeInterval(rowInterval, formatRow),
      rows.some(row => row.cells.includes(OFF_CHART)) &&
        'Where a curve has ended, it is continued only to interpolate inside the chart.',
    ]),
  };
}

/** Explains a lookup in a table whose axes are pressure altitude and OAT. */
export function explainConditionsLookup(lookup: TableLookup, format: LookupFormat): WorkedStep {
  return explainLookup(lookup, format, {
    formatRow: formatAltitude,
    formatColumn: formatTemperature,
    isInChart: (pressureAltitudeFt, oatC) =>
      readChart(lookup.table, { pressureAltitudeFt, oatC }).kind !== 'outOfChart',
  });
}
