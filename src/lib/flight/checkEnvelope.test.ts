import { range } from 'es-toolkit';
import fc from 'fast-check';
import { FORWARD_CG_FLIGHT, FORWARD_CG_HELICOPTER } from '../../../dev/samples/forwardCgExample';
import { evaluateCase, MANUAL_LOADING, SWING_HOOK } from '../../../dev/testing/evaluateCase';
import { addFuel } from '../weightBalance/loadProfile';
import { evaluateLoadState, getCgExcess } from '../weightBalance/loadState';

const getFindings = options => evaluateCase(options).loadingFindings;

describe('a cabin of six, 1,820 kg and 5,731.6 kg·m without fuel', () => {
  const fullCabin = {
    helicopter: FORWARD_CG_HELICOPTER,
    stations: FORWARD_CG_FLIGHT.stations,
    fuelTakeoffKg: 420,
  };

  test('is out at landing with 100 kg of fuel, at 3.166 m', () => {
    expect(getFindings({ ...fullCabin, fuelBurnKg: 320 })).toEqual([
      { kind: 'forward', severity: 'violation', message: 'Landing CG is 4 mm too far forward' },
    ]);
  });

  // The CG reaches 3.17 m at (3.17 × 1820 − 5731.6) / (3.475 − 3.17) = 123.9 kg of fuel.
  test('has a caution with the fuel level at which the CG leaves the envelope', () => {
    expect(getFindings({ ...fullCabin, fuelBurnKg: 100 })).toEqual([
      {
        kind: 'envelopeExit',
        severity: 'caution',
        message: 'CG is too far forward below 124 kg of fuel',
      },
    ]);
  });

  test('has a violation for that exit while no burn is entered', () => {
    expect(getFindings({ ...fullCabin, fuelBurnKg: 0 })).toMatchObject([
      { kind: 'envelopeExit', severity: 'violation' },
    ]);
  });
});

test('reports an excess take-off weight with its amount', () => {
  const loadsKg = { ...MANUAL_LOADING.loadsKg, leftHold: 120, rightHold: 100 };

  expect(getFindings({ ...MANUAL_LOADING, loadsKg })).toMatchObject([
    { message: 'Take-off weight is 22 kg over max' },
  ]);
});

test('reports a landing weight below the envelope', () => {
  const options = {
    helicopter: { basicEmptyWeightKg: 1100 },
    loadsKg: { pilot: 60 },
    fuelBurnKg: 270,
  };

  expect(getFindings(options)).toMatchObject([
    { message: 'Landing weight is 10 kg below the envelope' },
  ]);
});

test('cautions when the baggage would put the CG out without the passengers', () => {
  // Without the passenger: 1,490 kg at 5,254.25 / 1,490 = 3.5263 m, against a limit of 3.4947 m.
  expect(getFindings({ loadsKg: { pilot: 60, frontLeft: 90, rearHold: 80 } })).toEqual([
    {
      kind: 'cgWithoutPassengers',
      severity: 'caution',
      message: 'CG is 32 mm too far aft once the passengers are off',
    },
  ]);
});

describe('2,290 kg with the CG 0.1 m to the left, on a 2,370 kg helicopter', () => {
  const leftHeavy = {
    helicopter: {
      basicEmptyWeightKg: 1500,
      basicEmptyArmLatM: -0.035,
      hasIncreasedGrossWeight: true,
    },
    loadsKg: { pilot: 70, frontLeft: 100, rearLeft: 140, rearInnerLeft: 60, leftHold: 120 },
  };

  test('has a caution with the burn that is required before landing', () => {
    expect(getFindings(leftHeavy)).toMatchObject([
      { severity: 'caution', message: expect.stringMatching(/^Burn 40 kg before landing/) },
    ]);
  });

  test('has a violation when the planned landing is above 2,250 kg', () => {
    expect(getFindings({ ...leftHeavy, fuelBurnKg: 39 })[0]).toMatchObject({
      kind: 'left',
      severity: 'violation',
    });
  });
});

describe('with a hook load', () => {
  test('limits the attached weight to 2,800 kg', () => {
    expect(getFindings({ helicopter: SWING_HOOK, hookLoadKg: 1220 })).toMatchObject([
      { message: 'Take-off weight is 5 kg over max, load attached' },
    ]);
  });

  test('limits the released weight to 2,250 kg on a 2,370 kg helicopter', () => {
    const helicopter = { ...SWING_HOOK, basicEmptyWeightKg: 1300, hasIncreasedGrossWeight: true };

    expect(getFindings({ ...MANUAL_LOADING, helicopter, hookLoadKg: 100 })).toMatchObject([
      { message: 'Take-off weight is 2 kg over max, load released' },
    ]);
  });
});

test('a loading without findings is inside the landing limits at every fuel level', () => {
  const weightKg = max => fc.integer({ min: 0, max });
  const loadsArbitrary = fc.record({
    pilot: fc.integer({ min: 50, max: 130 }),
    frontLeft: weightKg(130),
    rearLeft: weightKg(130),
    rearInnerLeft: weightKg(130),
    leftHold: weightKg(120),
    rearHold: weightKg(80),
  });
  const helicopterArbitrary = fc.record({
    basicEmptyWeightKg: fc.integer({ min: 1200, max: 1600 }),
    basicEmptyArmLongM: fc.integer({ min: 3400, max: 3620 }).map(armMm => armMm / 1000),
    basicEmptyArmLatM: fc.integer({ min: -150, max: 150 }).map(armMm => armMm / 1000),
    hasIncreasedGrossWeight: fc.boolean(),
  });

  fc.assert(
    fc.property(
      helicopterArbitrary,
      loadsArbitrary,
      weightKg(60),
      (helicopter, loadsKg, fuelBurnKg) => {
        const { loadingFindings, weightBalance } = evaluateCase({
          helicopter,
          loadsKg,
          fuelTakeoffKg: 420,
          fuelBurnKg,
        });
        fc.pre(loadingFindings.length === 0);
        const { zeroFuel, envelope } = weightBalance.internal;

        const outsideLevelsKg = range(421).filter(fuelKg =>
          getCgExcess(evaluateLoadState(addFuel(zeroFuel, fuelKg), envelope, 'landing')),
        );

        expect(outsideLevelsKg).toEqual([]);
      },
    ),
    { numRuns: 300 },
  );
});
