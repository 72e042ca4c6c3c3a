import { getDistanceNm, getInitialBearingDeg } from '../../src/lib/e6b/greatCircle';
import { compareValues, type Comparison } from './comparison';

const NM_PER_RADIAN = 10800 / Math.PI;

export interface GreatCircleRow {
  from_lat_deg: number;
  from_lon_deg: number;
  to_lat_deg: number;
  to_lon_deg: number;
  expected_central_angle_rad: number | null;
  expected_initial_bearing_deg: number | null;
}

export function compareGreatCircle(row: GreatCircleRow): Comparison[] {
  const from = { latitudeDeg: row.from_lat_deg, longitudeDeg: row.from_lon_deg };
  const to = { latitudeDeg: row.to_lat_deg, longitudeDeg: row.to_lon_deg };
  return [
    ...compareValues(getDistanceNm(from, to) / NM_PER_RADIAN, row.expected_central_angle_rad, 1e-5),
    ...compareValues(getInitialBearingDeg(from, to), row.expected_initial_bearing_deg, 0.2),
  ];
}
