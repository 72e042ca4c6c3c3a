import type { AirIntake } from '../records/helicopter';
import sandFilterTables from './data/sandFilter.json';
import standardIntakeTables from './data/standardIntake.json';

export interface PerformanceTable {
  id: string;
  kind: string;
  /** The flight manual's section, figure and page date code. */
  source: string;
  axisNames: string[];
  /** The end of the chart's axis. Nodes above it only support the interpolation. */
  maxValue?: number;
  /** values[i][j] belongs to axes[0][i] and axes[1][j]. It is null outside the chart. */
  axes: number[][];
  values: (number | null)[][];
}

export type TableName = keyof typeof standardIntakeTables;

export const PERFORMANCE_TABLES: Record<AirIntake, Record<TableName, PerformanceTable>> = {
  standard: standardIntakeTables,
  sandFilter: sandFilterTables,
};

export const CHART_RANGE = {
  minOatC: -40,
  maxIsaDeviationC: 35,
  /** Where the hover curves turn dashed. */
  maxDensityAltitudeFt: 23700,
};
