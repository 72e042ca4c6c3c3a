import { PERFORMANCE_TABLES } from '../aircraft/performanceTables';
import { traceOgeChartWeight } from './ogeChartWeight';
import {
  omitLookups,
  readChart,
  type ChartQuery,
  type ChartReading,
  type TracedReading,
} from './readChart';

/**
 * The IGE chart's axis ends at 2,370 kg. A weight that hovers OGE also hovers IGE, so a greater OGE
 * chart weight raises that lower bound. lookups then holds the IGE lookup and the OGE lookup.
 */
export function traceIgeChartWeight(query: ChartQuery): TracedReading {
  const igeReading = readChart(PERFORMANCE_TABLES[query.airIntake].ige, query);
  if (igeReading.kind !== 'lowerBound') {
    return igeReading;
  }
  const ogeReading = traceOgeChartWeight(query);
  if (ogeReading.kind === 'outOfChart' || ogeReading.value <= igeReading.value) {
    return igeReading;
  }
  return {
    kind: 'lowerBound',
    value: ogeReading.value,
    lookups: igeReading.lookups.concat(ogeReading.lookups),
  };
}

/** Returns the IGE hover weight in kg, before corrections, reserve and the gross weight limit. */
export function getIgeChartWeight(query: ChartQuery): ChartReading {
  return omitLookups(traceIgeChartWeight(query));
}
