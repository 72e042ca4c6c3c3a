import { getFuelConsumption } from '../../src/lib/performance/fuelConsumption';
import { getIgeChartWeight } from '../../src/lib/performance/igeChartWeight';
import { findOgeCeiling, type CeilingReading } from '../../src/lib/performance/ogeCeiling';
import { getOgeChartWeight } from '../../src/lib/performance/ogeChartWeight';
import { getDensityCorrectedWeightKg, getRateOfClimb } from '../../src/lib/performance/rateOfClimb';
import type { ChartQuery } from '../../src/lib/performance/readChart';
import type { AirIntake } from '../../src/lib/records/helicopter';
import { compareValues, type Comparison } from './comparison';

interface ChartQuantity {
  tolerance: number;
  getReading: (query: ChartQuery & { weightKg: number }) => CeilingReading;
}

const QUANTITIES = {
  ige_max_kg: { tolerance: 5, getReading: getIgeChartWeight },
  oge_max_kg: { tolerance: 5, getReading: getOgeChartWeight },
  oge_ceiling_ft: { tolerance: 50, getReading: findOgeCeiling },
  roc_fpm: { tolerance: 20, getReading: getRateOfClimb },
  fuel_fast_kg_per_h: {
    tolerance: 0.5,
    getReading: query => getFuelConsumption({ ...query, cruiseMode: 'fast' }),
  },
  fuel_recommended_kg_per_h: {
    tolerance: 0.5,
    getReading: query => getFuelConsumption({ ...query, cruiseMode: 'recommended' }),
  },
  density_corrected_weight_kg: {
    tolerance: 15,
    getReading: query => ({
      kind: 'value',
      value: getDensityCorrectedWeightKg(query.weightKg, query),
    }),
  },
} satisfies Record<string, ChartQuantity>;

export interface ChartReadingRow {
  quantity: keyof typeof QUANTITIES;
  air_intake: AirIntake;
  pressure_altitude_ft: number;
  oat_c: number;
  weight_kg: number;
  expected: number;
}

export function compareChartReading(row: ChartReadingRow): Comparison[] {
  const { tolerance, getReading }: ChartQuantity = QUANTITIES[row.quantity];
  const reading = getReading({
    airIntake: row.air_intake,
    pressureAltitudeFt: row.pressure_altitude_ft,
    oatC: row.oat_c,
    weightKg: row.weight_kg,
  });
  return compareValues(reading.kind === 'value' ? reading.value : null, row.expected, tolerance);
}
