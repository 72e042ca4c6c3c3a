import { screen } from '@testing-library/react-native';
import { buildFlight, buildHelicopter } from '../../dev/samples/buildRecords';
import { relaunchApp, renderApp } from '../../dev/testing/renderApp';
import {
  enterText,
  getInput,
  openTile,
  pressButton,
  pressTab,
} from '../../dev/testing/userActions';

async function openLoading(flightOverrides = {}) {
  const services = await renderApp({
    helicopters: [buildHelicopter()],
    flights: [buildFlight(flightOverrides)],
  });
  await openTile('Loading');
  return services;
}

test('Save reports a passed check', async () => {
  await openLoading();

  await pressButton('Save');

  expect(screen.getByText('Saved and checked')).toBeOnTheScreen();
});

test('Save names the reason why the flight stays a draft', async () => {
  await openLoading({ hasConfirmedConditions: false });

  await pressButton('Save');

  expect(screen.getByText('Saved as draft. Hover conditions not confirmed')).toBeOnTheScreen();
});

test('Save names a red margin that does not block the check', async () => {
  await openLoading({ fuelBurnKg: 285 });

  await pressButton('Save');

  expect(screen.getByText('Saved, with a warning. Fuel: 5 min left at landing')).toBeOnTheScreen();
});

test('Save on Performance confirms the conditions', async () => {
  await openLoading({ hasConfirmedConditions: false });
  await pressTab('Performance');

  await pressButton('Save');

  expect(screen.getByText('Saved and checked')).toBeOnTheScreen();
});

test('Save is refused while an entry on another screen is invalid', async () => {
  await openLoading();
  await enterText('Pilot', '13l0');
  await pressTab('Performance');

  await pressButton('Save');

  expect(screen.getByText('Not saved: an entry needs attention')).toBeOnTheScreen();
});

test('a failed save succeeds when it is retried', async () => {
  const { storage } = await openLoading();
  storage.behavior = 'failWrites';
  await pressButton('Save');
  storage.behavior = 'succeed';

  await pressButton('Try again');

  expect(screen.getByText('Saved and checked')).toBeOnTheScreen();
});

test('Discard restores the saved values', async () => {
  await openLoading();
  await enterText('Pilot', '99');

  await pressButton('Discard edits');
  await pressButton('Discard');

  expect(getInput('Pilot')).toHaveDisplayValue('85');
});

test.each(['99', '13l0'])('the unsaved entry %s survives a relaunch', async text => {
  const services = await openLoading();
  await enterText('Pilot', text);

  await relaunchApp(services);
  await openTile('Loading');

  expect(getInput('Pilot')).toHaveDisplayValue(text);
});
