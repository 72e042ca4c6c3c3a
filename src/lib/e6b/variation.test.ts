import { getMagneticVariationDeg } from './variation';

const SION = { latitudeDeg: 46.2192, longitudeDeg: 7.3269 };

// The WMM2025 report gives +1.28°, −0.16° and +68.78° at sea level on 2025-01-01.
test.each([
  [80, 0, 1.3],
  [0, 120, -0.2],
  [-80, -120, 68.8],
])('matches the WMM2025 report at %d, %d', (latitudeDeg, longitudeDeg, expectedDeg) => {
  const variationDeg = getMagneticVariationDeg({ latitudeDeg, longitudeDeg, date: '2025-01-01' });

  expect(variationDeg).toBe(expectedDeg);
});

test('follows the eastward drift in Europe up to the last valid date', () => {
  const firstDeg = getMagneticVariationDeg({ ...SION, date: '2025-01-01' });
  const lastDeg = getMagneticVariationDeg({ ...SION, date: '2029-12-31' });

  expect(lastDeg).toBeGreaterThan(firstDeg);
});

test.each(['2024-12-31', '2030-01-01', ''])('returns null for date=%j', date => {
  expect(getMagneticVariationDeg({ ...SION, date })).toBeNull();
});
