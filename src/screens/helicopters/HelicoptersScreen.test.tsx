import { screen } from '@testing-library/react-native';
import { range } from 'es-toolkit';
import { buildFlight, buildHelicopter } from '../../../dev/samples/buildRecords';
import { renderApp } from '../../../dev/testing/renderApp';
import { pressButton } from '../../../dev/testing/userActions';
import { encodeRecord } from '../../lib/storage/recordCodec';

const helicopters = [buildHelicopter(), buildHelicopter({ id: 'other', registration: 'HB-ZZZ' })];

async function openHelicopters(storedData = {}) {
  const services = await renderApp({ helicopters, ...storedData });
  await pressButton(/^Helicopters,/);
  return services;
}

async function chooseAction(registration, label) {
  await pressButton(`Actions for ${registration}`);
  await pressButton(label);
}

test('a tap activates a helicopter', async () => {
  await openHelicopters();

  await pressButton(/^HB-ZZZ,/);

  expect(screen.getByRole('button', { name: /^HB-ZZZ, active/ })).toBeOnTheScreen();
});

test('activating another helicopter asks about unsaved edits', async () => {
  const workingCopy = { flight: buildFlight({ fuelTakeoffKg: 222 }), invalidEntries: {} };
  await openHelicopters({
    flights: [buildFlight()],
    rawEntries: { 'workingCopy:0': encodeRecord(workingCopy) },
  });

  await pressButton(/^HB-ZZZ,/);

  expect(screen.getByText('Save your edits first?')).toBeOnTheScreen();
});

test('an unusual weighing is marked', async () => {
  await openHelicopters({ helicopters: [buildHelicopter({ basicEmptyWeightKg: 2890 })] });

  expect(screen.getByText(/is unusual/)).toBeOnTheScreen();
});

test.each([
  ['Delete', ['helicopter:other']],
  ['Cancel', []],
])('answering %s to the confirmation removes %j', async (answer, expectedKeys) => {
  const { storage } = await openHelicopters({ flights: [buildFlight()] });
  await chooseAction('HB-ZZZ', 'Delete');

  await pressButton(answer);

  expect(storage.removedKeys).toEqual(expectedKeys);
});

test('no flight can start after the active helicopter is deleted', async () => {
  await openHelicopters();
  await chooseAction('LN-OZZ', 'Delete');

  await pressButton('Delete');

  expect(screen.getByRole('button', { name: 'New flight' })).toBeDisabled();
});

test('the refusal names the newest of thousands of flights and counts the rest', async () => {
  const olderFlights = range(1999).map(index => buildFlight({ id: `older-${index}` }));
  await openHelicopters({
    flights: [...olderFlights, buildFlight({ name: 'Newest', date: '2027-02-01' })],
  });

  await chooseAction('LN-OZZ', 'Delete');

  expect(screen.getByText('Newest')).toBeOnTheScreen();
  expect(screen.getByText('and 1,995 more')).toBeOnTheScreen();
});

test('the refusal opens a list of only that helicopter’s flights', async () => {
  await openHelicopters({
    flights: [buildFlight(), buildFlight({ id: 'lift', name: 'Mast lift', helicopterId: 'other' })],
  });
  await chooseAction('HB-ZZZ', 'Delete');

  await pressButton('Show flights');

  expect(screen.getByText('Mast lift')).toBeOnTheScreen();
  expect(screen.queryByText('Glacier survey')).toBeNull();
});

test('a failed read of the flights offers a retry and no delete', async () => {
  const { storage } = await openHelicopters({ flights: [buildFlight()] });
  storage.behavior = 'failReads';
  await chooseAction('LN-OZZ', 'Delete');
  storage.behavior = 'succeed';

  await pressButton('Try again');

  expect(screen.getByText(/^LN-OZZ has 1.flight$/)).toBeOnTheScreen();
});

test('Send by email opens the composer for that helicopter', async () => {
  const { mail } = await openHelicopters();
  await chooseAction('HB-ZZZ', 'Send by email');

  await pressButton(/^JSON,/);

  expect(mail.calls).toMatchObject([{ subject: expect.stringContaining('HB-ZZZ') }]);
});
