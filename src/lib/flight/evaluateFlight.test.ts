import { buildLeg } from '../../../dev/samples/buildRecords';
import { evaluateCase, MANUAL_LOADING, SWING_HOOK } from '../../../dev/testing/evaluateCase';

/** 60 NM at 120 kt and 200 kg/h: 100 kg. */
const LEG = buildLeg({
  fromLat: 0,
  fromLon: 0,
  toLat: 1,
  toLon: 0,
  tasKt: 120,
  windKt: 0,
  fuelKgPerH: 200,
});

test.each([
  ['a flight inside every limit', {}],
  [
    'a red OGE margin without a hook load',
    { ...MANUAL_LOADING, pressureAltitudeFt: 10000, oatC: 20 },
  ],
  ['a caution', { isHeatingOn: true }],
  ['a pressure altitude below 0', { pressureAltitudeFt: -500 }],
  ['leg fuel above the planned burn', { leg: LEG, fuelBurnKg: 90 }],
])('the check passes with %s', (_name, options) => {
  expect(evaluateCase(options).passesCheck).toBe(true);
});

test.each([
  ['unconfirmed conditions', { hasConfirmedConditions: false }],
  ['a violation', { loadsKg: { pilot: 85, leftHold: 121 } }],
  ['a weight above the IGE limit', { ...MANUAL_LOADING, pressureAltitudeFt: 10000, oatC: 30 }],
  [
    'a hook load above the OGE limit',
    { helicopter: SWING_HOOK, hookLoadKg: 1000, pressureAltitudeFt: 5000, oatC: 20 },
  ],
  ['conditions out of chart', { pressureAltitudeFt: 8000, oatC: 35 }],
  [
    'only the climb out of chart',
    { helicopter: { basicEmptyWeightKg: 1500 }, pressureAltitudeFt: 18500, oatC: -20 },
  ],
  ['a planning rate out of chart', { oatC: 35, leg: buildLeg({ cruiseAltitudeFt: 8000 }) }],
  ['wind that exceeds the airspeed', { leg: { ...LEG, windKt: 120 } }],
  ['leg fuel above the fuel on board', { leg: LEG, fuelTakeoffKg: 90, fuelBurnKg: 50 }],
  [
    'automatic variation outside the years of the model',
    { date: '2030-01-01', leg: { ...LEG, isVariationManual: false } },
  ],
])('the check fails with %s', (_name, options) => {
  expect(evaluateCase(options).passesCheck).toBe(false);
});

test('reports a hook load above the OGE weight as a hover limit, not a CG fault', () => {
  const { findings } = evaluateCase({
    helicopter: { ...SWING_HOOK, basicEmptyWeightKg: 1300, basicEmptyArmLongM: 3.53 },
    fuelTakeoffKg: 200,
    hookLoadKg: 900,
    pressureAltitudeFt: 6000,
    oatC: 20,
  });

  expect(findings).toEqual([
    {
      kind: 'ogeHover',
      severity: 'violation',
      message: 'OGE hover: 21 kg over at 6,000 ft, +20 °C',
    },
  ]);
});

test('cautions when the leg needs more than the planned burn', () => {
  expect(evaluateCase({ leg: LEG, fuelBurnKg: 89.5 }).findings).toEqual([
    {
      kind: 'legFuelAboveBurn',
      severity: 'caution',
      message: 'The leg needs 11 kg more than the planned burn',
    },
  ]);
});

test("uses the model's variation at the departure on the flight's date, not the stored one", () => {
  // The WMM2025 report gives 68.78° east at 80°S 120°W on 2025-01-01.
  const leg = {
    ...LEG,
    fromLat: -80,
    fromLon: -120,
    toLat: -79,
    toLon: -120,
    variationDeg: 0,
    isVariationManual: false,
  };

  expect(evaluateCase({ date: '2025-01-01', leg }).leg.results.magHeadingDeg).toBeCloseTo(
    360 - 68.8,
    1,
  );
});
