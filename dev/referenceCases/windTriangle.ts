import { calculateLeg } from '../../src/lib/e6b/calculateLeg';
import { compareValues, type Comparison } from './comparison';

/** Short enough that a leg from 0°N 0°E follows its plane bearing within 0.0001°. */
const LEG_LENGTH_DEG = 0.1;

export interface WindTriangleRow {
  track_deg: number;
  tas_kt: number;
  wind_from_deg: number;
  wind_kt: number;
  variation_east_deg: number | null;
  expected_wca_deg: number | null;
  expected_true_heading_deg: number | null;
  expected_magnetic_heading_deg: number | null;
  expected_ground_speed_kt: number | null;
  tolerance_deg: number;
  tolerance_kt: number;
}

export function compareWindTriangle(row: WindTriangleRow): Comparison[] {
  const trackRad = ((row.track_deg % 360) * Math.PI) / 180;
  const leg = calculateLeg({
    fromLat: 0,
    fromLon: 0,
    toLat: LEG_LENGTH_DEG * Math.cos(trackRad),
    toLon: LEG_LENGTH_DEG * Math.sin(trackRad),
    tasKt: row.tas_kt,
    windFromDeg: row.wind_from_deg,
    windKt: row.wind_kt,
    variationDeg: row.variation_east_deg ?? 0,
    fuelKgPerH: 0,
  });
  const results = leg.kind === 'solved' ? leg.results : undefined;
  return [
    ...compareValues(results?.wcaDeg, row.expected_wca_deg, row.tolerance_deg),
    ...compareValues(results?.trueHeadingDeg, row.expected_true_heading_deg, row.tolerance_deg),
    ...compareValues(results?.magHeadingDeg, row.expected_magnetic_heading_deg, row.tolerance_deg),
    ...compareValues(results?.groundSpeedKt, row.expected_ground_speed_kt, row.tolerance_kt),
  ];
}
