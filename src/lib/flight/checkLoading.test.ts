import { buildLoads } from '../../../dev/samples/buildRecords';
import { evaluateCase, MANUAL_LOADING, SWING_HOOK } from '../../../dev/testing/evaluateCase';
import { KG_PER_LB } from '../units/displayUnits';

const listFindings = options =>
  evaluateCase(options).loadingFindings.map(({ severity, message }) => `${severity}: ${message}`);

test("finds nothing in the flight manual's loading example", () => {
  expect(listFindings(MANUAL_LOADING)).toEqual([]);
});

test('reports a missing pilot', () => {
  expect(listFindings({ loadsKg: { frontFloor: 85 } })).toEqual(['violation: No pilot on board']);
});

describe('fuel', () => {
  test('reports an empty tank', () => {
    expect(listFindings({ fuelTakeoffKg: 0, fuelBurnKg: 0 })).toEqual([
      'violation: No fuel on board',
    ]);
  });

  test('reports a burn equal to the fuel on board', () => {
    expect(listFindings({ fuelTakeoffKg: 150, fuelBurnKg: 150 })).toEqual([
      'violation: A burn of 150 kg leaves no fuel at landing',
    ]);
  });

  test.each([
    ['427 kg', 427],
    ['142.7 US gal', 142.7 * 3.785411784 * 0.79],
    ['941 lb', 941 * KG_PER_LB],
  ])('accepts %s as a full tank', (_name, fuelTakeoffKg) => {
    expect(listFindings({ fuelTakeoffKg })).toEqual([]);
  });

  test("applies the helicopter's fuel density to the tank", () => {
    expect(listFindings({ helicopter: { fuelDensityKgPerL: 0.75 }, fuelTakeoffKg: 410 })).toEqual([
      "violation: Fuel is 5 kg over the tank's capacity",
    ]);
  });
});

describe('stations', () => {
  test('accepts a hold loaded exactly to its limit', () => {
    expect(listFindings({ loadsKg: { pilot: 85, leftHold: 120 } })).toEqual([]);
  });

  test('rounds the excess of a hold up', () => {
    expect(listFindings({ loadsKg: { pilot: 85, leftHold: 120.1 } })).toEqual([
      'violation: Left hold is 1 kg over its limit',
    ]);
  });

  test('uses the printed lb limit of a hold for an imperial helicopter', () => {
    const options = {
      helicopter: { units: 'imperial' },
      loadsKg: { pilot: 85, leftHold: 264.5 * KG_PER_LB },
    };

    expect(listFindings(options)).toEqual(['violation: Left hold is 1 lb over its limit']);
  });

  test('reports a custom station above its maximum', () => {
    const customStations = [
      { id: 'basket', label: 'Basket', armLongM: 3.3, armLatM: -1.1, maxWeightKg: 90 },
    ];

    expect(
      listFindings({ helicopter: { customStations }, loadsKg: { pilot: 85, basket: 100 } }),
    ).toEqual(['violation: Basket is 10 kg over its limit']);
  });

  test('reports a load on a station that the helicopter has lost', () => {
    const options = {
      helicopter: { rearSeatLayout: 'three' },
      stations: buildLoads({ pilot: 85, rearLeft: 70 }),
    };

    expect(listFindings(options)).toEqual([
      'violation: Rear left holds 70 kg but is no longer on this helicopter',
    ]);
  });

  test('cautions above 154 kg on the dual front seat', () => {
    const options = {
      helicopter: { frontSeatLayout: 'dual' },
      loadsKg: { pilot: 85, frontInner: 77, frontOuter: 78 },
    };

    expect(listFindings(options)).toEqual([
      "caution: Dual front seat holds 155 kg: the manual's table ends at 154 kg",
    ]);
  });
});

describe('hook', () => {
  test("reports a load above the sling's 750 kg", () => {
    expect(
      listFindings({ helicopter: { ...SWING_HOOK, cargoHook: 'sling' }, hookLoadKg: 760 }),
    ).toEqual(["violation: Hook load is 10 kg over the hook's limit"]);
  });

  test('reports a hook load on a helicopter that has lost its hook', () => {
    expect(listFindings({ hookLoadKg: 300 })).toEqual([
      'violation: No cargo hook for the 300 kg hook load',
    ]);
  });

  test('reports a hook load with the dual front seat', () => {
    expect(
      listFindings({ helicopter: { ...SWING_HOOK, frontSeatLayout: 'dual' }, hookLoadKg: 300 }),
    ).toEqual(['violation: No hook load is allowed with the dual front seat']);
  });
});

test.each([
  [{ basicEmptyWeightKg: 1801, basicEmptyArmLongM: 3.45 }, 'Empty weight 1,801 kg'],
  [{ basicEmptyArmLongM: 3.299 }, 'Empty arm 3.299 m'],
])('cautions about the unusual weighing %j', (helicopter, subject) => {
  expect(listFindings({ helicopter })).toEqual([
    `caution: ${subject} is unusual: check the figure and its unit`,
  ]);
});
