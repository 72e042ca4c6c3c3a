import {
  buildEquipmentItem,
  buildFlight,
  buildHelicopter,
  buildLoads,
} from '../../../dev/samples/buildRecords';
import { calculateWeightBalance } from './calculateWeightBalance';

describe("the flight manual's loading examples", () => {
  const cabinLoadsKg = { pilot: 87.5, frontLeft: 87.5, rearRight: 75, rearInnerRight: 75 };
  const holdLoadsKg = { leftHold: 80, rightHold: 20, rearHold: 50 };
  const [freight] = buildLoads({ rearFloor: 50 });
  const { takeoff, landing } = calculateWeightBalance(
    buildHelicopter({ basicEmptyArmLatM: 9.7 / 1200 }),
    buildFlight({
      stations: [
        ...buildLoads({ ...cabinLoadsKg, ...holdLoadsKg }),
        { ...freight, armLatM: -0.41, hasDefaultArms: false },
      ],
      fuelTakeoffKg: 427,
      fuelBurnKg: 300,
    }),
  ).internal;

  test('the take-off weight is 2,152 kg', () => {
    expect(takeoff.weightKg).toBe(2152);
  });

  // The manual rounds each moment before adding, so its CG holds within 1 mm.
  test.each([
    ['take-off CG', 3.285, takeoff.cgLongM],
    ['CG after a burn of 300 kg', 3.255, landing.cgLongM],
    ['lateral CG', 0.0078, takeoff.cgLatM],
  ])('the %s is %d m', (_name, printedM, actualM) => {
    expect(Math.abs(actualM - printedM)).toBeLessThan(0.001);
  });
});

test.each([
  ['pilot', {}, 1],
  ['frontLeft', {}, -1],
  ['frontInner', { frontSeatLayout: 'dual' }, -1],
  ['frontOuter', { frontSeatLayout: 'dual' }, -1],
  ['rearRight', {}, 1],
  ['rearInnerRight', {}, 1],
  ['rearInnerLeft', {}, -1],
  ['rearLeft', {}, -1],
  ['benchRight', { rearSeatLayout: 'three' }, 1],
  ['benchCenter', { rearSeatLayout: 'three' }, 0],
  ['benchLeft', { rearSeatLayout: 'three' }, -1],
])('a load on %s alone moves the lateral CG to its own side', (stationId, layout, expectedSign) => {
  const helicopter = buildHelicopter(layout);
  const flight = buildFlight({ stations: buildLoads({ [stationId]: 80 }, helicopter) });

  expect(Math.sign(calculateWeightBalance(helicopter, flight).internal.takeoff.cgLatM)).toBe(
    expectedSign,
  );
});

describe('equipment', () => {
  const getZeroFuelWeightKg = (itemOverrides, equipmentOverrides = {}) =>
    calculateWeightBalance(
      buildHelicopter({
        equipment: [buildEquipmentItem({ id: 'item', weightKg: 20, ...itemOverrides })],
      }),
      buildFlight({ stations: [], equipmentOverrides }),
    ).internal.zeroFuel.weightKg;

  test.each([
    [false, true, 1220],
    [false, false, 1200],
    [true, true, 1200],
    [true, false, 1180],
  ])('with isInEmptyWeight=%s and fitted=%s gives %d kg', (isInEmptyWeight, fitted, expectedKg) => {
    expect(getZeroFuelWeightKg({ isInEmptyWeight, fitted })).toBe(expectedKg);
  });

  test("follows the flight's override", () => {
    expect(getZeroFuelWeightKg({ fitted: true }, { item: false })).toBe(1200);
  });
});

describe('a custom station whose arm changes after it was loaded', () => {
  const basket = { id: 'basket', label: 'Basket', armLongM: 3, armLatM: -1, maxWeightKg: null };
  const [load] = buildLoads({ basket: 50 }, buildHelicopter({ customStations: [basket] }));
  const changedHelicopter = buildHelicopter({ customStations: [{ ...basket, armLongM: 3.3 }] });
  const getBasket = basketLoad =>
    calculateWeightBalance(changedHelicopter, buildFlight({ stations: [basketLoad] })).stations.at(
      -1,
    );

  test('applies its new arm to the load', () => {
    expect(getBasket(load)).toMatchObject({ armLongM: 3.3, hasEditedArms: false });
  });

  test('leaves an arm that was edited for the flight', () => {
    expect(getBasket({ ...load, hasDefaultArms: false })).toMatchObject({
      armLongM: 3,
      hasEditedArms: true,
    });
  });
});

test('counts a load on a station that the helicopter has lost', () => {
  const flight = buildFlight({ stations: buildLoads({ rearLeft: 90 }), fuelTakeoffKg: 0 });

  expect(
    calculateWeightBalance(buildHelicopter({ rearSeatLayout: 'three' }), flight).takeoffWeightKg,
  ).toBe(1290);
});

test('never lets the landing fuel fall below 0', () => {
  const flight = buildFlight({ fuelTakeoffKg: 100, fuelBurnKg: 150 });

  expect(calculateWeightBalance(buildHelicopter(), flight).landingFuelKg).toBe(0);
});

test('evaluates a hook load both attached and released', () => {
  const helicopter = buildHelicopter({
    basicEmptyWeightKg: 1300,
    basicEmptyArmLongM: 3.53,
    cargoHook: 'swing',
    cargoHookArmLongM: 3.38,
  });

  const weightBalance = calculateWeightBalance(
    helicopter,
    buildFlight({ fuelTakeoffKg: 200, hookLoadKg: 900 }),
  );

  expect(weightBalance).toMatchObject({
    attached: { takeoff: { weightKg: 2485, cgLongM: expect.closeTo(3.404, 3) } },
    internal: { takeoff: { weightKg: 1585, cgLongM: expect.closeTo(3.417, 3) } },
  });
});
