import { getIgeChartWeight } from './igeChartWeight';
import { getOgeChartWeight } from './ogeChartWeight';
import { describeOutOfChart } from './outOfChart';
import { getRateOfClimb } from './rateOfClimb';

const airIntake = 'standard';

test.each([
  [8000, 35, 'Hotter than ISA +35: the limit at 8,000 ft is +34 °C'],
  [-1000, 51, 'Hotter than ISA +35: the limit at 0 ft is +50 °C'],
  [0, -41, 'Colder than −40 °C, where the charts end'],
  [23100, -40, 'Higher than 23,000 ft, where the chart ends'],
  [20000, 10, 'Density altitude is above 23,700 ft'],
])('is out of chart at %d ft and %d °C', (pressureAltitudeFt, oatC, expected) => {
  const reading = getOgeChartWeight({ airIntake, pressureAltitudeFt, oatC });

  expect(describeOutOfChart(reading.reason, 'metric')).toBe(expected);
});

test('reads a negative pressureAltitudeFt at 0 ft', () => {
  const query = { airIntake, oatC: 30, weightKg: 2200 };

  expect(getRateOfClimb({ ...query, pressureAltitudeFt: -1000 })).toEqual(
    getRateOfClimb({ ...query, pressureAltitudeFt: 0 }),
  );
});

test('clamps a support node to a lowerBound at the end of the OGE axis', () => {
  expect(getOgeChartWeight({ airIntake, pressureAltitudeFt: 0, oatC: 10 })).toEqual({
    kind: 'lowerBound',
    value: 2800,
  });
});

test('returns the end of the IGE axis while the OGE chart weight is lower', () => {
  expect(getIgeChartWeight({ airIntake, pressureAltitudeFt: 10000, oatC: 0 })).toEqual({
    kind: 'lowerBound',
    value: 2370,
  });
});

test('returns the OGE chart weight as the IGE lowerBound when it is greater', () => {
  expect(getIgeChartWeight({ airIntake, pressureAltitudeFt: 5000, oatC: 20 })).toEqual({
    kind: 'lowerBound',
    value: 2558,
  });
});

describe('rate of climb', () => {
  const isaSeaLevel = { airIntake, pressureAltitudeFt: 0, oatC: 15 };

  test('is at least 2,500 ft/min beyond the end of its axis', () => {
    const reading = getRateOfClimb({
      airIntake,
      pressureAltitudeFt: 8000,
      oatC: -20,
      weightKg: 1300,
    });

    expect(reading).toEqual({ kind: 'lowerBound', value: 2500 });
  });

  test('is at least the 1,400 kg figure below 1,400 kg density-corrected', () => {
    const { value } = getRateOfClimb({ ...isaSeaLevel, weightKg: 1400 });

    expect(getRateOfClimb({ ...isaSeaLevel, weightKg: 1300 })).toEqual({
      kind: 'lowerBound',
      value,
    });
  });

  test('is out of chart above 3,400 kg density-corrected', () => {
    expect(getRateOfClimb({ ...isaSeaLevel, weightKg: 3401 }).reason.kind).toBe(
      'climbWeightTooHigh',
    );
  });

  test('is out of chart below 0 ft/min', () => {
    const reading = getRateOfClimb({ airIntake, pressureAltitudeFt: 0, oatC: -40, weightKg: 4195 });

    expect(reading.reason.kind).toBe('negativeClimb');
  });
});
