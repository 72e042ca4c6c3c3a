import { bisectRight } from 'd3-array';
import type { PerformanceTable } from '../aircraft/performanceTables';

/** Where an input lies between the two neighbouring nodes of an axis. */
export interface AxisInterval {
  input: number;
  lowerIndex: number;
  lowerNode: number;
  upperNode: number;
  /** 0 at lowerNode, 1 at upperNode. */
  fraction: number;
}

/** One table row, interpolated between two columns. */
export interface RowInterpolation {
  lowerColumnValue: number;
  upperColumnValue: number;
  value: number;
}

/** A bilinear interpolation with its intermediate values. None is clamped to table.maxValue. */
export interface TableLookup {
  table: PerformanceTable;
  rowInterval: AxisInterval;
  columnInterval: AxisInterval;
  lowerRow: RowInterpolation;
  upperRow: RowInterpolation;
  value: number;
}

function getNode(nodes: (number | null)[] | undefined, index: number): number {
  const node = nodes?.[index];
  if (typeof node !== 'number') {
    throw new RangeError(`The table has no node at index=${index}; check the chart range first`);
  }
  return node;
}

/** Returns the first and last node of the table's row axis. */
export function getRowAxisRange({ axes: [rowAxis = []] }: PerformanceTable) {
  return { min: getNode(rowAxis, 0), max: getNode(rowAxis, rowAxis.length - 1) };
}

function findAxisInterval(axis: number[], input: number): AxisInterval {
  const lowerIndex = bisectRight(axis, input, 1, axis.length - 1) - 1;
  const lowerNode = getNode(axis, lowerIndex);
  const upperNode = getNode(axis, lowerIndex + 1);
  const fraction = (input - lowerNode) / (upperNode - lowerNode);
  return { input, lowerIndex, lowerNode, upperNode, fraction };
}

function interpolateRow(
  row: (number | null)[] | undefined,
  columns: AxisInterval,
): RowInterpolation {
  const lowerColumnValue = getNode(row, columns.lowerIndex);
  const upperColumnValue = getNode(row, columns.lowerIndex + 1);
  const value = lowerColumnValue + (upperColumnValue - lowerColumnValue) * columns.fraction;
  return { lowerColumnValue, upperColumnValue, value };
}

/** Interpolates bilinearly. The caller must have checked that both inputs are inside the chart. */
export function interpolateTable(
  table: PerformanceTable,
  rowInput: number,
  columnInput: number,
): TableLookup {
  const rowInterval = findAxisInterval(table.axes[0] ?? [], rowInput);
  const columnInterval = findAxisInterval(table.axes[1] ?? [], columnInput);
  const lowerRow = interpolateRow(table.values[rowInterval.lowerIndex], columnInterval);
  const upperRow = interpolateRow(table.values[rowInterval.lowerIndex + 1], columnInterval);
  const value = lowerRow.value + (upperRow.value - lowerRow.value) * rowInterval.fraction;
  return { table, rowInterval, columnInterval, lowerRow, upperRow, value };
}
