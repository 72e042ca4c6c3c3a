import { PERFORMANCE_TABLES, type TableName } from '../aircraft/performanceTables';
import type { CruiseMode } from '../records/flight';
import {
  omitLookups,
  readChart,
  type ChartQuery,
  type ChartReading,
  type TracedReading,
} from './readChart';

interface FuelQuery extends ChartQuery {
  cruiseMode: CruiseMode;
}

export const CRUISE_MODE_LABELS: Record<CruiseMode, string> = {
  fast: 'Fast',
  recommended: 'Recommended',
};

const TABLE_NAMES: Record<CruiseMode, TableName> = {
  fast: 'fuelFastCruise',
  recommended: 'fuelRecommendedCruise',
};

export function traceFuelConsumption(query: FuelQuery): TracedReading {
  return readChart(PERFORMANCE_TABLES[query.airIntake][TABLE_NAMES[query.cruiseMode]], query);
}

/** Returns the cruise fuel consumption in kg/h, before corrections. */
export function getFuelConsumption(query: FuelQuery): ChartReading {
  return omitLookups(traceFuelConsumption(query));
}
