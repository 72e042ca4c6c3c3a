import { screen } from '@testing-library/react-native';
import { buildLeg } from '../../../../dev/samples/buildRecords';
import { getRouteLabels, openE6b, renderE6b, tapMap } from '../../../../dev/testing/mapActions';
import { relaunchApp } from '../../../../dev/testing/renderApp';
import { enterText, getInput, pressButton } from '../../../../dev/testing/userActions';
import { relaunchStore } from '../../../../dev/testing/launchStore';

/** 60 NM on 090° in 30 min, for 90 kg. */
const leg = buildLeg({ fromLat: 0, fromLon: 0, toLat: 0, toLon: 1, windKt: 0, fuelKgPerH: 180 });

async function readSavedFlight(storage) {
  const store = await relaunchStore(storage);
  return store.getState().savedFlight;
}

test('shows all eight outputs', async () => {
  await renderE6b({ flight: { leg } });

  await enterText('Wind from', '360');
  await enterText('Wind', '60');

  // A direct crosswind of half the TAS: WCA = −asin(0.5) and GS = 120 × cos 30°.
  for (const label of [
    'True track, 090° T',
    'Distance, 60.0 NM',
    'Wind correction angle, −30°',
    'True heading, 060° T',
    'Magnetic heading, 057°',
    'Ground speed, 104 kt',
    'Time en route, 35 min',
    'Fuel at 180 kg/h, 104 kg',
  ]) {
    expect(screen.getByLabelText(label)).toBeOnTheScreen();
  }
});

test("shows the fuel and its rate in the helicopter's units, rounded up", async () => {
  await renderE6b({ helicopter: { units: 'imperial' }, flight: { leg } });

  expect(screen.getByLabelText('Fuel at 397 lb/h, 199 lb')).toBeOnTheScreen();
});

test('shows the TAS and wind in use before the pilot enters any', async () => {
  await renderE6b();

  expect(getInput('TAS')).toHaveDisplayValue('120');
  expect(getInput('Wind')).toHaveDisplayValue('0');
});

test('uses a TAS that was typed before the points', async () => {
  await renderE6b();

  await enterText('TAS', '60');
  await tapMap({ x: 200, y: 200 });
  await tapMap({ x: 300, y: 200 });

  expect(screen.getByLabelText('Time en route, 60 min')).toBeOnTheScreen();
});

test('reports a wind that exceeds the airspeed before the points are set', async () => {
  await renderE6b();

  await enterText('Wind', '120');

  expect(screen.getByText('Wind exceeds airspeed')).toBeOnTheScreen();
});

test('keeps an incomplete leg through Save and a relaunch', async () => {
  const services = await renderE6b();
  await enterText('Wind', '25');
  await tapMap({ x: 200, y: 200 });

  await pressButton('Save');
  await relaunchApp(services);
  await openE6b();

  expect(getInput('Wind')).toHaveDisplayValue('25');
  expect(screen.getByLabelText("Departure, N00°00.00' E000°00.00'")).toBeOnTheScreen();
});

test('Save attaches the leg and its results to the flight', async () => {
  const { storage } = await renderE6b();
  await tapMap({ x: 200, y: 200 });
  await tapMap({ x: 300, y: 200 });

  await pressButton('Save');

  const flight = await readSavedFlight(storage);
  expect(flight.leg.results.eteMin).toBeCloseTo(30);
});

test('stores a wind from 360 as 0', async () => {
  const { storage } = await renderE6b({ flight: { leg } });

  await enterText('Wind from', '360');
  await pressButton('Save');

  const flight = await readSavedFlight(storage);
  expect(flight.leg.windFromDeg).toBe(0);
});

test('an invalid entry gives its reason and removes every result', async () => {
  await renderE6b({ flight: { leg } });

  await enterText('TAS', '200');

  expect(screen.getByLabelText('Warning: TAS: Enter 20 to 160 kt')).toBeOnTheScreen();
  expect(screen.getAllByLabelText(/, no result$/)).toHaveLength(8);
  expect(getRouteLabels().join()).not.toContain('°');
});

test('keeps a typed variation when the departure changes', async () => {
  await renderE6b({ flight: { leg: buildLeg({ isVariationManual: false }) } });

  await enterText('Variation', '12');
  await pressButton('Reverse the leg');

  expect(getInput('Variation')).toHaveDisplayValue('12');
});

test.each(['12', '1x'])('returns from the variation %s to the magnetic model', async text => {
  // The WMM2025 test values give 1.28°E at 80°N 0°E for 2025.0.
  const arcticLeg = buildLeg({ fromLat: 80, fromLon: 0, isVariationManual: false });
  await renderE6b({ flight: { date: '2025-01-01', leg: arcticLeg } });
  await enterText('Variation', text);

  await pressButton('Use automatic variation');

  expect(getInput('Variation')).toHaveDisplayValue('1.3');
});

test('asks for the variation on a date outside the magnetic model', async () => {
  await renderE6b({ flight: { date: '2030-06-01', leg: { ...leg, isVariationManual: false } } });

  expect(screen.getByText(/^Enter the variation/)).toBeOnTheScreen();
  expect(getInput('Variation')).toHaveDisplayValue('');
});

test('a typed fuel rate sets the fuel', async () => {
  await renderE6b({ flight: { leg } });
  await pressButton('Fuel rate');

  await enterText('Own fuel rate', '150');
  await pressButton('Done');

  expect(screen.getByLabelText('Fuel at 150 kg/h, 75 kg')).toBeOnTheScreen();
});

test("an empty fuel rate selects the manual's rate at the cruise altitude", async () => {
  await renderE6b({ flight: { leg, oatC: 0 } });
  await pressButton('Fuel rate');

  await enterText('Own fuel rate', '');
  await enterText('Cruise altitude', '10,000');
  await pressButton('Done');

  expect(screen.getByText('Fuel at 133 kg/h')).toBeOnTheScreen();
});

test('cautions when the leg needs more than the planned burn', async () => {
  await renderE6b({ flight: { leg, fuelBurnKg: 70 } });

  expect(screen.getByText('The leg needs 20 kg more than the planned burn')).toBeOnTheScreen();
});

test("one tap adopts the leg's fuel as the burn", async () => {
  const { storage } = await renderE6b({ flight: { leg, fuelBurnKg: 70 } });

  await pressButton('Use leg fuel: 90 kg');
  await pressButton('Save');

  expect(await readSavedFlight(storage)).toMatchObject({ fuelBurnKg: 90 });
});

test.each([
  [165, 'Caution: Fuel: 25 min left at landing'],
  [120, 'Warning: Fuel: 10 min left at landing'],
])('shows the low reserve that the adopted burn leaves of %d kg', async (fuelTakeoffKg, label) => {
  await renderE6b({ flight: { leg, fuelTakeoffKg, fuelBurnKg: 10 } });

  await pressButton('Use leg fuel: 90 kg');

  expect(screen.getByLabelText(label)).toBeOnTheScreen();
});

test('a leg that needs more than the fuel on board is a violation', async () => {
  await renderE6b({ flight: { leg, stations: [], fuelTakeoffKg: 80, fuelBurnKg: 10 } });

  expect(
    screen.getByLabelText(/^Warning: The leg needs 10 kg more than the fuel on board/),
  ).toBeOnTheScreen();
});

test('describes the wind triangle in words', async () => {
  await renderE6b({ flight: { leg: { ...leg, windFromDeg: 0, windKt: 60 } } });

  await pressButton('Wind triangle');

  expect(screen.getByLabelText(/^Wind triangle\./)).toHaveAccessibleName(
    /060°T · 120 kt.*360°T · 60 kt.*090°T · 104 kt/,
  );
});
