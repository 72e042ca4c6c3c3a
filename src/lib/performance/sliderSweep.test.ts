import { cross, range } from 'd3-array';
import { getDensityAltitudeFt } from './atmosphere';
import { getFuelConsumption } from './fuelConsumption';
import { getIgeChartWeight } from './igeChartWeight';
import { getOgeChartWeight } from './ogeChartWeight';
import { getRateOfClimb } from './rateOfClimb';

const HOVER_CHARTS = { ige: getIgeChartWeight, oge: getOgeChartWeight };
const ALL_CHARTS = {
  ...HOVER_CHARTS,
  climb: query => getRateOfClimb({ ...query, weightKg: 1500 }),
  fastCruise: query => getFuelConsumption({ ...query, cruiseMode: 'fast' }),
  recommendedCruise: query => getFuelConsumption({ ...query, cruiseMode: 'recommended' }),
};

function isInChartRange(query) {
  return (
    query.oatC <= 50 - 0.0019812 * query.pressureAltitudeFt && getDensityAltitudeFt(query) <= 23700
  );
}

describe.each(['standard', 'sandFilter'])('every slider position with airIntake=%s', airIntake => {
  const queries = cross(range(-1000, 20001, 100), range(-40, 51), (pressureAltitudeFt, oatC) => ({
    airIntake,
    pressureAltitudeFt,
    oatC,
  }));

  test.each(Object.entries(ALL_CHARTS))(
    '%s has a finite value exactly inside the chart range',
    (_name, getReading) => {
      const mismatches = queries.filter(
        query => Number.isFinite(getReading(query).value) !== isInChartRange(query),
      );

      expect(mismatches).toEqual([]);
    },
  );

  describe.each(Object.entries(HOVER_CHARTS))('the %s weight', (_name, getReading) => {
    test.each([
      ['pressureAltitudeFt', 100],
      ['oatC', 1],
    ])('never rises with %s', (axisName, step) => {
      const increases = queries.filter(
        query =>
          getReading({ ...query, [axisName]: query[axisName] + step }).value >
          getReading(query).value + 1e-9,
      );

      expect(increases).toEqual([]);
    });
  });

  test('the IGE weight is never below the OGE weight', () => {
    const inversions = queries.filter(
      query => getIgeChartWeight(query).value < getOgeChartWeight(query).value,
    );

    expect(inversions).toEqual([]);
  });
});
