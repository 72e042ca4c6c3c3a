import { readReferenceCases } from '../../../dev/testing/readReferenceCases';
import { getDistanceNm, getInitialBearingDeg } from './greatCircle';

const NM_PER_RADIAN = 10800 / Math.PI;

const createPoint = (latitudeDeg, longitudeDeg) => ({ latitudeDeg, longitudeDeg });

const cases = readReferenceCases('great-circle.csv').map(row => ({
  ...row,
  from: createPoint(row.from_lat_deg, row.from_lon_deg),
  to: createPoint(row.to_lat_deg, row.to_lon_deg),
}));

test.each(cases.filter(row => row.expected_central_angle_rad !== null))(
  'matches the $category distance in $source',
  row => {
    const centralAngleRad = getDistanceNm(row.from, row.to) / NM_PER_RADIAN;

    expect(Math.abs(centralAngleRad - row.expected_central_angle_rad)).toBeLessThan(1e-5);
  },
);

test.each(cases.filter(row => row.expected_initial_bearing_deg !== null))(
  'matches the $category bearing in $source',
  row => {
    const bearingDeg = getInitialBearingDeg(row.from, row.to);

    expect(Math.abs(bearingDeg - row.expected_initial_bearing_deg)).toBeLessThan(0.2);
  },
);

test.each([
  ['identical points', createPoint(46, 7), createPoint(46, 7)],
  ['one point written as 180°W and 180°E', createPoint(10, -180), createPoint(10, 180)],
  ['antipodal points', createPoint(46, 7), createPoint(-46, -173)],
  ['a departure at a pole', createPoint(-90, 0), createPoint(-80, 30)],
])('returns a null bearing for %s', (_name, from, to) => {
  expect(getInitialBearingDeg(from, to)).toBeNull();
});

test('returns a bearing for points 0.01 minutes apart', () => {
  const bearingDeg = getInitialBearingDeg(createPoint(46, 7), createPoint(46 - 0.01 / 60, 7));

  expect(bearingDeg).toBeCloseTo(180);
});
