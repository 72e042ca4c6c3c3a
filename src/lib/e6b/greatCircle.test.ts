import { getInitialBearingDeg } from './greatCircle';

const createPoint = (latitudeDeg, longitudeDeg) => ({ latitudeDeg, longitudeDeg });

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
