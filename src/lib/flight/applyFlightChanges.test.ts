import { buildFlight, buildHelicopter } from '../../../dev/samples/buildRecords';
import { applyFlightChanges } from './applyFlightChanges';

// The fast cruise table at 0 ft has 149.6 kg/h at +50 °C and 173.9 kg/h at +20 °C.
const hotFlight = buildFlight({ oatC: 50, fuelBurnKg: 149.6, fuelBurnMin: 60 });
const applyChanges = (flight, changes) => applyFlightChanges(buildHelicopter(), flight, changes);

test('a burn entered as a time follows the planning rate', () => {
  expect(applyChanges(hotFlight, { oatC: 20 }).fuelBurnKg).toBeCloseTo(173.9);
});

test('a burn entered as a weight replaces the time and stays fixed', () => {
  const flight = applyChanges(hotFlight, { fuelBurnKg: 100 });

  expect(applyChanges(flight, { oatC: 20 }).fuelBurnKg).toBe(100);
});
