import { KG_PER_LB } from './displayUnits';
import {
  formatBearing,
  formatConditions,
  formatLateralArm,
  formatNumber,
  formatWeight,
} from './format';

test.each([
  [999, 0, '999'],
  [1234567.891, 1, '1,234,567.9'],
  [-1000, 0, '−1,000'],
  [-0.0004, 3, '0.000'],
  [3.36875, 3, '3.369'],
  [0.12345, 5, '0.12345'],
])('formats %d with decimalCount=%d as %s', (value, decimalCount, expected) => {
  expect(formatNumber(value, decimalCount)).toBe(expected);
});

test.each([
  [16.99, 'down', '16 kg'],
  [0.01, 'up', '1 kg'],
  [0.1 * 3 * 10, 'up', '3 kg'],
  [(0.7 + 0.1) * 10, 'down', '8 kg'],
])('rounds %d kg %s to %s', (weightKg, rounding, expected) => {
  expect(formatWeight(weightKg, 'metric', rounding)).toBe(expected);
});

test.each(['up', 'down'])('keeps a whole number of lb when rounding %s', rounding => {
  expect(formatWeight(4961 * KG_PER_LB, 'imperial', rounding)).toBe('4,961 lb');
});

test.each([
  [-0.009, '0.009 L'],
  [0.36, '0.360 R'],
  [-0.0001, '0.000'],
])('formats the lateral arm %d as %s', (armLatM, expected) => {
  expect(formatLateralArm(armLatM, 'metric')).toBe(expected);
});

test.each([
  [4.2, '004°'],
  [34, '034°'],
  [0, '360°'],
  [359.7, '360°'],
])('formats the bearing %d as %s', (bearingDeg, expected) => {
  expect(formatBearing(bearingDeg)).toBe(expected);
});

test('gives a positive OAT its sign', () => {
  expect(formatConditions({ pressureAltitudeFt: 10300, oatC: 14 })).toBe('10,300 ft, +14 °C');
});
