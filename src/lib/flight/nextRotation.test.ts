import { pick } from 'es-toolkit';
import { buildFlight, buildLeg, buildLoads } from '../../../dev/samples/buildRecords';
import { createNextRotation } from './nextRotation';

const SAME_DAY = new Date(2027, 0, 4, 14);
const NEXT_DAY = new Date(2027, 0, 5, 8);

const PREVIOUS_FLIGHT = buildFlight({
  name: 'Tour',
  status: 'sent',
  stations: buildLoads({ pilot: 85, frontLeft: 70, rearHold: 20 }),
  hookLoadKg: 300,
  equipmentOverrides: { skis: false },
  pressureAltitudeFt: 6000,
  oatC: 20,
  leg: buildLeg(),
  fuelTakeoffKg: 300,
  fuelBurnKg: 110,
});

test('keeps the equipment, conditions, leg and burn', () => {
  expect(createNextRotation(PREVIOUS_FLIGHT, SAME_DAY)).toMatchObject(
    pick(PREVIOUS_FLIGHT, [
      'equipmentOverrides',
      'pressureAltitudeFt',
      'oatC',
      'hasConfirmedConditions',
      'leg',
      'fuelBurnKg',
    ]),
  );
});

test('keeps no load but the pilot', () => {
  expect(createNextRotation(PREVIOUS_FLIGHT, SAME_DAY)).toMatchObject({
    stations: buildLoads({ pilot: 85 }),
    hookLoadKg: 0,
  });
});

test('takes off with the previous landing fuel', () => {
  expect(createNextRotation(PREVIOUS_FLIGHT, SAME_DAY).fuelTakeoffKg).toBe(190);
});

test('is a draft with the next name', () => {
  expect(createNextRotation(PREVIOUS_FLIGHT, SAME_DAY)).toMatchObject({
    name: 'Tour (2)',
    status: 'draft',
  });
});

test('asks for the conditions again on a later day', () => {
  expect(createNextRotation(PREVIOUS_FLIGHT, NEXT_DAY).hasConfirmedConditions).toBe(false);
});
