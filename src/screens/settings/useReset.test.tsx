import { screen } from '@testing-library/react-native';
import { buildSampleFleet } from '../../../dev/samples/sampleFleet';
import { relaunchApp, renderApp } from '../../../dev/testing/renderApp';
import { pressButton } from '../../../dev/testing/userActions';

async function askToReset(fakeOptions = {}) {
  const storedData = { ...buildSampleFleet(2), settings: { colorScheme: 'dark' } };
  const services = await renderApp(storedData, fakeOptions);
  await pressButton('Settings');
  await pressButton(/^Reset all data/);
  return services;
}

test('says what will be lost', async () => {
  await askToReset();

  expect(screen.getByText('3 helicopters, 6 flights')).toBeOnTheScreen();
});

test('Cancel erases nothing', async () => {
  const { storage } = await askToReset();
  const expected = new Map(storage.entries);

  await pressButton('Cancel');

  expect(storage.entries).toEqual(expected);
});

test('sends a backup first and then asks again', async () => {
  const { mail } = await askToReset();

  await pressButton('Back up first');

  expect(mail.calls).toHaveLength(1);
  expect(screen.getByText('Reset all data?')).toBeOnTheScreen();
});

test('says so when the backup was not sent', async () => {
  await askToReset({ mail: 'refuse' });

  await pressButton('Back up first');
  await pressButton('Not now');

  expect(screen.getByText('No backup was sent.')).toBeOnTheScreen();
});

test('returns to the disclaimer and then to the empty Home', async () => {
  await askToReset();

  await pressButton('Erase all');
  await pressButton('Accept');

  expect(screen.getByText('Create a helicopter to begin')).toBeOnTheScreen();
});

test('a relaunch after a reset is a first launch', async () => {
  const services = await askToReset();
  await pressButton('Erase all');

  await relaunchApp(services);

  expect(screen.getByText('Before you fly')).toBeOnTheScreen();
});

test('resets while the Flights list is mounted below Settings', async () => {
  await renderApp({ ...buildSampleFleet(2), rawEntries: { 'flight:truncated': '{"sch' } });
  await pressButton(/^Flights,/);
  await pressButton(/could not be read/);
  await pressButton('Back up in Settings');
  await pressButton(/^Reset all data/);

  await pressButton('Erase all');

  expect(screen.getByText('Before you fly')).toBeOnTheScreen();
});
