import { getFuelConsumption } from './fuelConsumption';
import { getDensityCorrectedWeightKg, getRateOfClimb } from './rateOfClimb';

describe("the flight manual's printed examples", () => {
  const climbConditions = { pressureAltitudeFt: 8000, oatC: 15 };

  test('2,000 kg at 8,000 ft and +15 °C is 2,700 kg density-corrected', () => {
    const weightKg = getDensityCorrectedWeightKg(2000, climbConditions);

    expect(Math.abs(weightKg - 2700)).toBeLessThanOrEqual(15);
  });

  // Both printed figures lie 10 to 20 ft/min above the guide lines drawn for them.
  test.each([
    ['standard', 1560],
    ['sandFilter', 1330],
  ])(
    'climb at 2,700 kg density-corrected with airIntake=%s is %d ft/min',
    (airIntake, printedFpm) => {
      const weightKg = 2700 / getDensityCorrectedWeightKg(1, climbConditions);

      const reading = getRateOfClimb({ airIntake, weightKg, ...climbConditions });

      expect(Math.abs(reading.value - printedFpm)).toBeLessThanOrEqual(30);
    },
  );

  test.each([
    ['standard', 6000, 15, 133],
    ['sandFilter', 0, -15, 139],
  ])(
    'recommended cruise with airIntake=%s at %d ft and %d °C burns %d kg/h',
    (airIntake, pressureAltitudeFt, oatC, printedKgPerH) => {
      const reading = getFuelConsumption({
        airIntake,
        pressureAltitudeFt,
        oatC,
        cruiseMode: 'recommended',
      });

      expect(reading.value).toBeCloseTo(printedKgPerH, 0);
    },
  );
});
