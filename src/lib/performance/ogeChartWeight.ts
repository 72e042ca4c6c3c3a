import { PERFORMANCE_TABLES } from '../aircraft/performanceTables';
import {
  omitLookups,
  readChart,
  type ChartQuery,
  type ChartReading,
  type TracedReading,
} from './readChart';

export function traceOgeChartWeight(query: ChartQuery): TracedReading {
  return readChart(PERFORMANCE_TABLES[query.airIntake].oge, query);
}

/** Returns the OGE hover weight in kg, before corrections, reserve and the gross weight limit. */
export function getOgeChartWeight(query: ChartQuery): ChartReading {
  return omitLookups(traceOgeChartWeight(query));
}
