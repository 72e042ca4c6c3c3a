import { buildLeg } from '../../../dev/samples/buildRecords';
import { evaluateCase, MANUAL_LOADING, SWING_HOOK } from '../../../dev/testing/evaluateCase';
import { describeResults } from './describeResults';

const getResults = options => describeResults(evaluateCase(options));

/** A table node: OGE 2,105 kg, IGE 2,255 kg, fast cruise 120.8 kg/h, and 173.9 kg/h at 0 ft. */
const HIGH_SITE = { ...MANUAL_LOADING, pressureAltitudeFt: 10000, oatC: 20 };

describe('hover limits', () => {
  test('2,152 kg is 47 kg over the OGE chart weight', () => {
    expect(getResults(HIGH_SITE).ogeMaxKg).toEqual({
      figure: { text: '2,105', unit: 'kg', isLowerBound: false },
      note: 'Chart limit',
      status: 'exceeded',
      marginText: '47 kg over',
    });
  });

  test('the gross weight limit governs IGE, and the chart weight is shown too', () => {
    expect(getResults(HIGH_SITE).igeMaxKg).toEqual({
      figure: { text: '2,250', unit: 'kg', isLowerBound: false },
      note: 'Gross limit · chart 2,255',
      status: 'within',
      marginText: '98 kg spare',
    });
  });

  test.each([
    [330, '50 kg spare', 'within'],
    [330.5, '49 kg spare', 'caution'],
    [380, '0 kg spare', 'caution'],
    [380.1, '1 kg over', 'exceeded'],
  ])('%d kg of fuel leaves OGE %s, status %s', (fuelTakeoffKg, marginText, status) => {
    expect(getResults({ ...HIGH_SITE, fuelTakeoffKg }).ogeMaxKg).toMatchObject({
      marginText,
      status,
    });
  });

  test('a weight on the gross weight limit is not a caution', () => {
    const { ogeMaxKg } = getResults({
      ...MANUAL_LOADING,
      helicopter: { basicEmptyWeightKg: 1298 },
    });

    expect(ogeMaxKg).toMatchObject({ marginText: '0 kg spare', status: 'within' });
  });

  test('the electrical correction and the reserve reduce the chart weight', () => {
    const { ogeMaxKg } = getResults({
      ...HIGH_SITE,
      helicopter: { hoverReserveKg: 30 },
      hasHighElectricalLoad: true,
    });

    expect(ogeMaxKg.figure.text).toBe('2,025');
  });

  test('corrections apply before the gross weight limit', () => {
    const { igeMaxKg } = getResults({
      helicopter: { hasIncreasedGrossWeight: true },
      hasHighElectricalLoad: true,
    });

    expect(igeMaxKg.figure.text).toBe('2,370');
  });

  test('isSandFilterOperating has no effect with the standard intake', () => {
    expect(getResults({ ...HIGH_SITE, isSandFilterOperating: true })).toEqual(
      getResults(HIGH_SITE),
    );
  });

  test('a hook load counts for OGE, up to 2,800 kg, and not for IGE', () => {
    expect(getResults({ helicopter: SWING_HOOK, hookLoadKg: 1000 })).toMatchObject({
      ogeMaxKg: { figure: { text: '2,800' }, marginText: '215 kg spare' },
      igeMaxKg: { figure: { text: '2,250' }, marginText: '665 kg spare' },
    });
  });
});

describe('corrected weight', () => {
  test('is the take-off weight less the fuel to the hover point', () => {
    expect(getResults({ ...HIGH_SITE, timeToHoverMin: 30 }).correctedWeightKg).toMatchObject({
      figure: { text: '2,092' },
      marginText: '13 kg under OGE',
    });
  });

  test('credits at most the planned burn', () => {
    expect(
      getResults({ ...HIGH_SITE, timeToHoverMin: 30, fuelBurnKg: 20 }).correctedWeightKg.figure
        .text,
    ).toBe('2,132');
  });

  test.each(['igeMaxKg', 'ogeMaxKg', 'rocFpm'])('does not affect %s', resultName => {
    expect(getResults({ ...HIGH_SITE, timeToHoverMin: 60 })[resultName]).toEqual(
      getResults(HIGH_SITE)[resultName],
    );
  });
});

describe('OGE ceiling', () => {
  test('is a caution at the pressure altitude itself', () => {
    expect(getResults({ ...HIGH_SITE, fuelTakeoffKg: 380 }).ogeCeilingFt).toMatchObject({
      figure: { text: '10,000' },
      status: 'caution',
    });
  });

  test('is never a caution when it is a lower bound', () => {
    expect(getResults({ pressureAltitudeFt: 5000, oatC: 40 }).ogeCeilingFt).toMatchObject({
      figure: { text: '5,040', isLowerBound: true },
      status: 'within',
    });
  });

  test('is "No OGE hover" when the weight is too high at 0 ft', () => {
    expect(
      getResults({ helicopter: SWING_HOOK, hookLoadKg: 1100, oatC: 50 }).ogeCeilingFt,
    ).toMatchObject({
      figure: null,
      status: 'exceeded',
      marginText: 'No OGE hover',
    });
  });
});

describe('fuel reserve', () => {
  test('uses the rate at 0 ft, not the rate at the hover site', () => {
    // 127 kg / 173.9 kg/h = 43.8 min.
    expect(getResults(HIGH_SITE).fuelKgPerH).toMatchObject({
      figure: { text: '121' },
      note: 'Planning 174 kg/h',
      marginText: '43 min reserve',
    });
  });

  test("uses the rate at the leg's cruise altitude", () => {
    expect(
      getResults({ ...HIGH_SITE, leg: buildLeg({ cruiseAltitudeFt: 10000 }) }).fuelKgPerH
        .marginText,
    ).toBe('63 min reserve');
  });

  test.each([
    [{ fuelBurnKg: 0 }, 'No burn entered'],
    [{ fuelBurnKg: 20, leg: buildLeg() }, 'Check the leg'],
  ])('is not green when the burn is in doubt, case %#', (options, marginText) => {
    expect(getResults(options).fuelKgPerH).toMatchObject({ status: 'unknown', marginText });
  });

  test('uses a typed rate before the leg has its points', () => {
    const legDraft = { cruiseAltitudeFt: 0, fuelKgPerH: 220 };

    expect(getResults({ fuelBurnKg: 205, legDraft }).fuelKgPerH.marginText).toBe('25 min reserve');
  });

  test.each([
    [90, 'within'],
    [89, 'caution'],
    [60, 'caution'],
    [59, 'exceeded'],
  ])('%d kg at a typed rate of 180 kg/h has status %s', (landingFuelKg, expected) => {
    const options = {
      fuelTakeoffKg: 150 + landingFuelKg,
      fuelBurnKg: 150,
      leg: buildLeg({ fuelKgPerH: 180 }),
    };

    expect(getResults(options).fuelKgPerH.status).toBe(expected);
  });
});

test('all six results are out of chart above ISA+35', () => {
  const results = Object.values(getResults({ pressureAltitudeFt: 8000, oatC: 35 }));

  expect(results).toEqual(
    Array(6).fill({
      figure: null,
      note: 'Hotter than ISA +35: the limit at 8,000 ft is +34 °C',
      status: 'exceeded',
      marginText: 'Out of chart',
    }),
  );
});
