import { bisectRight } from 'd3-array';
import type { PerformanceTable } from '../aircraft/performanceTables';
import { isBelow } from '../units/rounding';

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
export function getRowAxisRange(table: PerformanceTable) {
  const rowAxis = table.axes[0] ?? [];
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

/**
 * The inverse of interpolateTable, for values that fall along the row axis: returns the greatest row
 * input whose value is at least minValue. It searches the column of upperBound, and minValue must lie
 * between the first row's value and upperBound.value.
 */
export function findRowInput(upperBound: TableLookup, minValue: number): number {
  const { table, rowInterval, columnInterval } = upperBound;
  const getRowValue = (rowIndex: number) =>
    interpolateRow(table.values[rowIndex], columnInterval).value;

  // Bisection. Invariant: the value is at least minValue at lowerIndex and below it at upperIndex.
  let lowerIndex = 0;
  let upperIndex = rowInterval.lowerIndex + 1;
  while (upperIndex - lowerIndex > 1) {
    const middleIndex = Math.floor((lowerIndex + upperIndex) / 2);
    if (isBelow(getRowValue(middleIndex), minValue)) {
      upperIndex = middleIndex;
    } else {
      lowerIndex = middleIndex;
    }
  }
  const lowerNode = getNode(table.axes[0], lowerIndex);
  const lowerValue = getRowValue(lowerIndex);
  const fraction = (lowerValue - minValue) / (lowerValue - getRowValue(upperIndex));
  return lowerNode + (getNode(table.axes[0], upperIndex) - lowerNode) * fraction;
}
