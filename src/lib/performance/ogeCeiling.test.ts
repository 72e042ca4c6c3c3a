import { findOgeCeiling } from './ogeCeiling';

const airIntake = 'standard';

test('returns the altitude of a table node for the weight of that node', () => {
  expect(findOgeCeiling({ airIntake, oatC: 20, weightKg: 2105 })).toEqual({
    kind: 'value',
    value: 10000,
  });
});

test('returns a lowerBound where oatC reaches ISA+35', () => {
  // +40 °C is ISA+35 at 10 / 0.0019812 = 5,047 ft.
  expect(findOgeCeiling({ airIntake, oatC: 40, weightKg: 1800 })).toEqual({
    kind: 'lowerBound',
    value: 5040,
  });
});

test('returns a lowerBound at the end of the altitude axis', () => {
  expect(findOgeCeiling({ airIntake, oatC: -40, weightKg: 1400 })).toEqual({
    kind: 'lowerBound',
    value: 23000,
  });
});

test('returns noHover when weightKg is above the chart weight at 0 ft', () => {
  expect(findOgeCeiling({ airIntake, oatC: 50, weightKg: 2613 })).toEqual({ kind: 'noHover' });
});

test('returns outOfChart when oatC is outside the chart at 0 ft', () => {
  expect(findOgeCeiling({ airIntake, oatC: 51, weightKg: 1800 }).kind).toBe('outOfChart');
});
