import { fireEvent, screen } from '@testing-library/react-native';
import { relaunchStore } from '../../../dev/testing/launchStore';
import { renderApp } from '../../../dev/testing/renderApp';
import { enterText, getInput, pressButton, pressElement } from '../../../dev/testing/userActions';

async function openSettings(settings = {}) {
  const services = await renderApp({ settings });
  await pressButton('Settings');
  return services;
}

async function readStoredSettings({ storage }) {
  return (await relaunchStore(storage)).getState().settings;
}

test.each([
  ['lb · in · US gal', { units: 'imperial' }],
  ['Dark', { colorScheme: 'dark' }],
])('saves the choice %s', async (label, expected) => {
  const services = await openSettings();

  await pressElement('radio', label);

  expect(await readStoredSettings(services)).toMatchObject(expected);
});

test('stores a density typed in lb/US gal as kg/L', async () => {
  const services = await openSettings({ units: 'imperial' });

  await enterText('Default fuel density', '6,7');

  expect((await readStoredSettings(services)).fuelDensityKgPerL).toBeCloseTo(0.8028, 4);
});

test('keeps the stored density when the entry is out of range', async () => {
  const services = await openSettings();

  await enterText('Default fuel density', '8');

  expect(screen.getByText('Enter 0.7 to 0.9 kg/L')).toBeOnTheScreen();
  expect((await readStoredSettings(services)).fuelDensityKgPerL).toBe(0.79);
});

test('keeps the stored recipient when the entry is not an address', async () => {
  const services = await openSettings({ recipientEmail: 'ops@example.com' });

  await enterText('Recipient email', 'ops@example');

  expect(screen.getByText('Enter an address like ops@example.com')).toBeOnTheScreen();
  expect((await readStoredSettings(services)).recipientEmail).toBe('ops@example.com');
});

test('saves the focused field when the user goes back', async () => {
  const services = await openSettings();
  fireEvent.changeText(getInput('Recipient email'), 'ops@example.com ');

  await pressButton('Back');

  expect((await readStoredSettings(services)).recipientEmail).toBe('ops@example.com');
});

test('leaves with an invalid entry once the user discards it', async () => {
  await openSettings();
  await enterText('Recipient email', 'ops');

  await pressButton('Back');
  await pressButton('Discard');

  expect(screen.getByText('Create a helicopter to begin')).toBeOnTheScreen();
});
