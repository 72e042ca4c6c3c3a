import { fireEvent, screen } from '@testing-library/react-native';
import { buildLeg } from '../../../../dev/samples/buildRecords';
import { focusInput, openLoading, withinTotals } from '../../../../dev/testing/loadingScreen';
import { advanceTime, relaunchApp } from '../../../../dev/testing/renderApp';
import {
  enterText,
  getInput,
  openTile,
  pressButton,
  pressElement,
} from '../../../../dev/testing/userActions';

/** 60.12 NM in still air at 120 kt and 180 kg/h needs 90.18 kg. */
const LEG = buildLeg({
  fromLat: 0,
  fromLon: 0,
  toLat: 1.002,
  toLon: 0,
  windKt: 0,
  fuelKgPerH: 180,
});

async function selectFuelUnit(symbol) {
  fireEvent.press(screen.getAllByRole('radio', { name: symbol })[0]);
  await advanceTime();
}

test.each([
  ['400', 'L', 'metric', '1,601 kg'],
  ['50', '%', 'metric', '1,498 kg'],
  ['100', 'US gal', 'imperial', '3,492 lb'],
])('%s %s of fuel is converted to a weight', async (text, symbol, units, expectedWeight) => {
  await openLoading({}, { units });

  await selectFuelUnit(symbol);
  await enterText('Take-off fuel', text);

  expect(withinTotals('Take-off').getByText(expectedWeight)).toBeOnTheScreen();
});

test('a change of unit converts the text that is being typed', async () => {
  await openLoading();
  await focusInput('Take-off fuel');
  fireEvent.changeText(getInput('Take-off fuel'), '316');

  await selectFuelUnit('L');

  expect(getInput('Take-off fuel')).toHaveDisplayValue('400');
});

test('the unit is remembered after a relaunch', async () => {
  const services = await openLoading({ fuelTakeoffKg: 316 });
  await selectFuelUnit('L');

  await relaunchApp(services);
  await openTile('Loading');

  expect(getInput('Take-off fuel')).toHaveDisplayValue('400');
});

test('a burn in minutes is converted at the planning rate', async () => {
  await openLoading({ leg: LEG });

  await pressElement('radio', 'min');
  await enterText('Planned burn', '40');

  expect(screen.getByText('120 kg at 180 kg/h')).toBeOnTheScreen();
});

test('Max fills the tank when no other limit governs', async () => {
  await openLoading();

  await pressButton('Max fuel');

  expect(getInput('Take-off fuel')).toHaveDisplayValue('427');
});

test('a maximum says when it rests on unconfirmed conditions', async () => {
  await openLoading({ hasConfirmedConditions: false });

  expect(screen.getByText('Assumes 0 ft, +15 °C, unconfirmed')).toBeOnTheScreen();
});

test('one tap adopts the leg fuel, rounded up, as the burn', async () => {
  await openLoading({ leg: LEG, fuelBurnKg: 50 });

  await pressButton('Use leg fuel: 91 kg');

  expect(getInput('Planned burn')).toHaveDisplayValue('91');
});

test.each([
  [0, 'Note: No burn entered'],
  [60, 'Note: Check the leg'],
  [120, 'OK: 60 min reserve'],
])('the reserve after a burn of %i kg on a 90 kg leg is "%s"', async (fuelBurnKg, label) => {
  await openLoading({ leg: LEG, fuelBurnKg });

  expect(screen.getByLabelText(label)).toBeOnTheScreen();
});
