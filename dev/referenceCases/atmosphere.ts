import {
  getDensityAltitudeFt,
  getDensityRatio,
  getIsaTemperatureC,
  getPressureAltitudeFt,
  getPressureRatio,
  ISA_SEA_LEVEL_PRESSURE_HPA,
} from '../../src/lib/performance/atmosphere';
import { compareValues, type Comparison } from './comparison';

const QUANTITIES = {
  pressure_altitude_ft: pressureAltitudeFt => pressureAltitudeFt,
  density_altitude_ft: (pressureAltitudeFt, oatC) =>
    getDensityAltitudeFt({ pressureAltitudeFt, oatC }),
  isa_temperature_c: getIsaTemperatureC,
  isa_pressure_hpa: pressureAltitudeFt =>
    getPressureRatio(pressureAltitudeFt) * ISA_SEA_LEVEL_PRESSURE_HPA,
  isa_density_ratio: pressureAltitudeFt =>
    getDensityRatio({ pressureAltitudeFt, oatC: getIsaTemperatureC(pressureAltitudeFt) }),
} satisfies Record<string, (pressureAltitudeFt: number, oatC: number) => number>;

export interface AtmosphereRow {
  quantity: keyof typeof QUANTITIES;
  elevation_ft: number;
  qnh_hpa: number;
  pressure_altitude_ft: number | null;
  oat_c: number;
  expected: number;
  tolerance: number;
}

export function compareAtmosphere(row: AtmosphereRow): Comparison[] {
  const pressureAltitudeFt =
    row.pressure_altitude_ft ??
    getPressureAltitudeFt({ elevationFt: row.elevation_ft, qnhHpa: row.qnh_hpa });
  const value = QUANTITIES[row.quantity](pressureAltitudeFt, row.oat_c);
  return compareValues(value, row.expected, row.tolerance);
}
