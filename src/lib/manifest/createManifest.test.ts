import fc from 'fast-check';
import {
  buildEquipmentItem,
  buildFlight,
  buildHelicopter,
  buildLeg,
  buildLoads,
} from '../../../dev/samples/buildRecords';
import { buildManifest } from '../../../dev/samples/buildSentManifest';
import {
  LIFTING_FLIGHT,
  LIFTING_HELICOPTER,
  TOUR_FLIGHT,
  TOUR_HELICOPTER,
} from '../../../dev/samples/sampleFleet';
import { manifestSchema } from './manifest';

const findRow = (rows, label) => rows.find(row => row.label === label);
const buildFlightManifest = overrides => buildManifest(buildHelicopter(), buildFlight(overrides));
const buildLiftingManifest = overrides =>
  buildManifest(LIFTING_HELICOPTER, { ...LIFTING_FLIGHT, ...overrides });

const manifestArbitrary = fc
  .record({
    units: fc.constantFrom('metric', 'imperial'),
    hoverReserveKg: fc.integer({ min: 0, max: 3000 }),
    hookLoadKg: fc.constantFrom(0, 333.33, 1500),
    fuelTakeoffKg: fc.integer({ min: 0, max: 500 }),
    fuelBurnKg: fc.integer({ min: 0, max: 500 }),
    pressureAltitudeFt: fc.integer({ min: -1000, max: 20000 }),
    oatC: fc.integer({ min: -40, max: 50 }),
    leg: fc.constantFrom(null, buildLeg(), buildLeg({ windKt: 130 })),
  })
  .map(({ units, hoverReserveKg, ...flightOverrides }) =>
    buildManifest({ ...LIFTING_HELICOPTER, units, hoverReserveKg }, buildFlight(flightOverrides)),
  );

test('any manifest is read back from JSON unchanged', () => {
  fc.assert(
    fc.property(manifestArbitrary, manifest => {
      expect(manifestSchema.parse(JSON.parse(JSON.stringify(manifest)))).toEqual(manifest);
    }),
  );
});

describe('crew and loads', () => {
  test('reproduces the take-off weight and CG of the flight manual’s loading example', () => {
    const stations = buildLoads({
      pilot: 87.5,
      frontLeft: 87.5,
      rearRight: 75,
      rearInnerRight: 75,
      rearFloor: 50,
      leftHold: 80,
      rightHold: 20,
      rearHold: 50,
    });

    const takeoff = findRow(
      buildFlightManifest({ stations, fuelTakeoffKg: 427 }).loads,
      'Take-off',
    );

    expect(takeoff.weight.value).toBe(2152);
    // The manual prints 3.285 m, because it rounds each moment. The exact CG is 3.2856 m.
    expect(takeoff.armLong.text).toBe('3.286');
  });

  test('every total is the sum of the rows above it, to within their rounding', () => {
    fc.assert(
      fc.property(manifestArbitrary, ({ loads }) => {
        let weightSum = 0;
        for (const { isTotal, weight } of loads) {
          if (isTotal) {
            expect(Math.abs(weight.value - weightSum)).toBeLessThan(0.3);
          } else {
            weightSum += weight.value;
          }
        }
      }),
    );
  });

  test('names the occupant of a seat', () => {
    const [pilot] = buildLoads({ pilot: 85 });

    const { loads } = buildFlightManifest({ stations: [{ ...pilot, occupantName: 'Pilot 1' }] });

    expect(findRow(loads, 'Pilot').note).toBe('Pilot 1');
  });

  test('marks only the row with an edited arm', () => {
    const [pilot, hold] = buildLoads({ pilot: 85, rearHold: 20 });
    const stations = [pilot, { ...hold, armLongM: 4.5, hasDefaultArms: false }];

    const { loads } = buildFlightManifest({ stations });

    expect(loads.filter(row => row.hasEditedArms)).toMatchObject([{ label: 'Rear hold' }]);
  });

  test('gives an overloaded hold its limit', () => {
    const { loads } = buildFlightManifest({ stations: buildLoads({ pilot: 85, rearHold: 81 }) });

    expect(findRow(loads, 'Rear hold').limit).toMatchObject({
      max: { value: 80 },
      isExceeded: true,
    });
  });

  test('lists the equipment that does not change the empty weight', () => {
    const equipment = [
      buildEquipmentItem({ fitted: false }),
      buildEquipmentItem({ id: 'door', name: 'Door', isInEmptyWeight: true }),
    ];

    expect(buildManifest(buildHelicopter({ equipment })).equipment).toEqual([
      { label: 'Fitted, in the empty weight', names: ['Door'] },
      { label: 'Not fitted', names: ['Skis'] },
    ]);
  });

  test('subtracts a removed item that was part of the weighing', () => {
    const door = buildEquipmentItem({
      name: 'Door',
      weightKg: 9.5,
      isInEmptyWeight: true,
      fitted: false,
    });

    const { loads } = buildManifest(buildHelicopter({ equipment: [door] }));

    expect(findRow(loads, 'Door (removed)').weight.value).toBe(-9.5);
  });
});

describe('weight and CG', () => {
  test('an imperial helicopter shows the manual’s limit in lb', () => {
    const { states } = buildManifest(TOUR_HELICOPTER, TOUR_FLIGHT);

    expect(findRow(states, 'Take-off').weight.max).toEqual({
      value: 5225,
      text: '5,225',
      unit: 'lb',
    });
  });

  test('marks only the value that is out of limits', () => {
    const { states } = buildFlightManifest({ stations: buildLoads({ pilot: 50, rearHold: 80 }) });

    expect(findRow(states, 'Take-off')).toMatchObject({
      status: 'exceeded',
      weight: { status: 'within' },
      cgLong: { status: 'exceeded' },
      cgLat: { status: 'within' },
    });
  });

  test('a hook load is shown attached and released', () => {
    const weights = buildLiftingManifest({}).states.map(row => [
      row.label,
      row.weight.actual.value,
    ]);

    expect(weights).toEqual([
      ['Take-off, load attached', 2335],
      ['Landing, load attached', 2245],
      ['Zero fuel, load attached', 2135],
      ['Take-off, load released', 1585],
      ['Landing, load released', 1495],
      ['Zero fuel, load released', 1385],
    ]);
  });

  test('both tables give the OGE max weight as the attached maximum', () => {
    const { loads, states, results } = buildLiftingManifest({});

    const expected = findRow(results, 'OGE max weight').figure.text;
    expect(findRow(states, 'Take-off, load attached').weight.max.text).toBe(expected);
    expect(findRow(loads, 'Take-off, load attached').limit.max.text).toBe(expected);
  });

  test.each([
    ['exceeded', 'above the OGE limit but under 2,800 kg', { hookLoadKg: 1100 }],
    ['unknown', 'with unconfirmed conditions', { hasConfirmedConditions: false }],
    ['unknown', 'with the OGE limit out of chart', { oatC: 50 }],
  ])('the attached take-off is %s %s', (expected, _condition, overrides) => {
    const { states } = buildLiftingManifest(overrides);

    expect(findRow(states, 'Take-off, load attached').status).toBe(expected);
  });
});

describe('performance', () => {
  test('no result is green while the conditions are unconfirmed', () => {
    const { results } = buildFlightManifest({ hasConfirmedConditions: false });

    expect(results.map(row => row.status)).toEqual(Array(6).fill('unknown'));
  });

  test('lists the corrections in force with their amounts', () => {
    const helicopter = buildHelicopter({ hoverReserveKg: 20 });

    const { corrections } = buildManifest(helicopter, buildFlight({ hasHighElectricalLoad: true }));

    expect(corrections).toEqual([
      { label: 'Electrical load above 50 A', content: 'hover −50 kg, climb −70 ft/min, fuel +1%' },
      { label: 'Hover reserve', content: 'hover −20 kg' },
    ]);
  });

  test('says that a negative pressure altitude is read at 0 ft', () => {
    const { conditions } = buildFlightManifest({ pressureAltitudeFt: -300 });

    expect(findRow(conditions, 'Pressure altitude').note).toBe('Charts read at 0 ft');
  });
});

describe('leg', () => {
  test('adds west variation to give the magnetic heading', () => {
    const leg = buildLeg({
      fromLat: 60,
      fromLon: 5,
      toLat: 61,
      toLon: 5,
      windKt: 0,
      variationDeg: -5,
    });

    const entries = buildFlightManifest({ leg }).leg;

    expect(findRow(entries, 'Variation').content).toMatchObject({ value: 5, unit: '°W' });
    expect(findRow(entries, 'Magnetic heading').content.text).toBe('005');
  });

  test('gives the reason when there is no result', () => {
    const { leg } = buildFlightManifest({ leg: buildLeg({ windKt: 130 }) });

    expect(leg.at(-1)).toEqual({ label: 'No result', content: 'Wind exceeds airspeed' });
  });
});
