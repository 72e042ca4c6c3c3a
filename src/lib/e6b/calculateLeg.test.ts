import { calculateLeg } from './calculateLeg';

const NORTHBOUND_60_NM = {
  fromLat: 46,
  fromLon: 7,
  toLat: 47,
  toLon: 7,
  tasKt: 100,
  windFromDeg: 0,
  windKt: 0,
  variationDeg: 0,
  fuelKgPerH: 180,
};

const calculateLegWith = overrides => calculateLeg({ ...NORTHBOUND_60_NM, ...overrides });

/** Returns a 6 NM leg from 0°N 0°E, short enough for plane trigonometry. */
const createEndpoints = trackDeg => ({
  fromLat: 0,
  fromLon: 0,
  toLat: 0.1 * Math.cos((trackDeg * Math.PI) / 180),
  toLon: 0.1 * Math.sin((trackDeg * Math.PI) / 180),
});

test('takes 36 min for 60 NM at 100 kt', () => {
  const { results } = calculateLeg(NORTHBOUND_60_NM);

  expect(results.distanceNm).toBeCloseTo(60, 6);
  expect(results.eteMin).toBeCloseTo(36, 6);
});

test('derives time and fuel from the ground speed', () => {
  const { results } = calculateLegWith({ windKt: 40 });

  expect(results.eteMin).toBeCloseTo(60, 6);
  expect(results.fuelKg).toBeCloseTo(180, 6);
});

test.each([
  [5, 355],
  [-5, 5],
])('turns true north with variationDeg=%d into %d° magnetic', (variationDeg, expectedDeg) => {
  expect(calculateLegWith({ variationDeg }).results.magHeadingDeg).toBeCloseTo(expectedDeg, 6);
});

test('gives 352° magnetic and 80 kt for track 012°, wind 330/25 and variation 10°E', () => {
  const wind = { windFromDeg: 330, windKt: 25 };

  const { results } = calculateLegWith({ ...createEndpoints(12), ...wind, variationDeg: 10 });

  expect(results.magHeadingDeg).toBeCloseTo(352, 0);
  expect(results.groundSpeedKt).toBeCloseTo(80, 0);
});

test('takes the short way over the 180° meridian', () => {
  const { results } = calculateLegWith({ fromLat: 0, fromLon: 179.5, toLat: 0, toLon: -179.5 });

  expect(results.distanceNm).toBeCloseTo(60, 6);
  expect(results.trueTrackDeg).toBeCloseTo(90, 6);
});

test.each([100, 120])('returns windExceedsAirspeed for a %d kt tailwind at 100 kt', windKt => {
  expect(calculateLegWith({ windFromDeg: 180, windKt })).toEqual({ kind: 'windExceedsAirspeed' });
});

test.each([
  ['identical', { toLat: 46, toLon: 7 }],
  ['antipodal', { toLat: -46, toLon: -173 }],
])('returns undefinedTrack for %s points', (_name, destination) => {
  expect(calculateLegWith(destination)).toEqual({ kind: 'undefinedTrack' });
});
