import fc from 'fast-check';
import { evaluateCase, SWING_HOOK } from '../../../dev/testing/evaluateCase';
import { getOgeChartWeight } from '../performance/ogeChartWeight';

const getResults = options => evaluateCase(options).performance.results;

describe("the flight manual's corrections", () => {
  const baseCase = { helicopter: { airIntake: 'sandFilter' }, pressureAltitudeFt: 12000, oatC: 10 };
  const getValues = (optionName, resultName, cruiseMode = 'fast') =>
    [false, true].map(
      isEnabled =>
        getResults({ ...baseCase, cruiseMode, [optionName]: isEnabled })[resultName].value,
    );

  test.each([
    ['hasHighElectricalLoad', 'ogeMaxKg', -50],
    ['hasHighElectricalLoad', 'igeMaxKg', -50],
    ['hasHighElectricalLoad', 'rocFpm', -70],
    ['isSandFilterOperating', 'ogeMaxKg', -40],
    ['isSandFilterOperating', 'igeMaxKg', -40],
    ['isSandFilterOperating', 'rocFpm', -80],
    ['isHeatingOn', 'ogeMaxKg', 0],
    ['isHeatingOn', 'rocFpm', -250],
  ])('%s changes %s by %d', (optionName, resultName, expectedChange) => {
    const [baseValue, correctedValue] = getValues(optionName, resultName);

    expect(correctedValue - baseValue).toBeCloseTo(expectedChange);
  });

  test.each([
    ['hasHighElectricalLoad', 'fast', 1.01],
    ['hasHighElectricalLoad', 'recommended', 1.02],
    ['isSandFilterOperating', 'fast', 1.01],
    ['isHeatingOn', 'fast', 1.04],
  ])('%s multiplies the %s cruise consumption by %d', (optionName, cruiseMode, expectedRatio) => {
    const [baseValue, correctedValue] = getValues(optionName, 'fuelKgPerH', cruiseMode);

    expect(correctedValue / baseValue).toBeCloseTo(expectedRatio, 6);
  });
});

test("enters the climb chart with the density-corrected weight of the manual's example", () => {
  const { rocFpm } = getResults({
    helicopter: { basicEmptyWeightKg: 1615 },
    pressureAltitudeFt: 8000,
    oatC: 15,
  });

  expect(Math.abs(rocFpm.value - 1560)).toBeLessThanOrEqual(30);
});

test('the corrected weight hovers OGE at the ceiling and not 10 ft higher', () => {
  const caseArbitrary = fc.record({
    airIntake: fc.constantFrom('standard', 'sandFilter'),
    hoverReserveKg: fc.integer({ min: 0, max: 150 }),
    hookLoadKg: fc.integer({ min: 0, max: 1100 }),
    oatC: fc.integer({ min: -40, max: 50 }),
    timeToHoverMin: fc.integer({ min: 0, max: 90 }),
    hasHighElectricalLoad: fc.boolean(),
  });

  fc.assert(
    fc.property(caseArbitrary, ({ airIntake, hoverReserveKg, ...flight }) => {
      const { ogeCeilingFt, correctedWeightKg } = getResults({
        helicopter: { ...SWING_HOOK, airIntake, hoverReserveKg },
        ...flight,
      });
      fc.pre(ogeCeilingFt.kind === 'value');
      const deductionKg = hoverReserveKg + (flight.hasHighElectricalLoad ? 50 : 0);
      const getLimitKg = pressureAltitudeFt =>
        getOgeChartWeight({ airIntake, pressureAltitudeFt, oatC: flight.oatC }).value - deductionKg;

      expect(getLimitKg(ogeCeilingFt.value)).toBeGreaterThanOrEqual(correctedWeightKg.value - 1e-9);
      expect(getLimitKg(ogeCeilingFt.value + 10)).toBeLessThan(correctedWeightKg.value);
    }),
    { numRuns: 500 },
  );
});
