import { act, screen } from '@testing-library/react-native';
import { AppState } from 'react-native';
import { FAKE_DELAY_MS } from '../../../../dev/fakes/behavior';
import { buildLeg } from '../../../../dev/samples/buildRecords';
import { openE6b, renderE6b, tapMap } from '../../../../dev/testing/mapActions';
import { advanceTime, relaunchApp } from '../../../../dev/testing/renderApp';
import { pressButton, pressTab } from '../../../../dev/testing/userActions';

const SION_DEPARTURE = "Departure, N46°13.18' E007°19.61'";

test('opening the E6B does not prompt for the permission', async () => {
  const { location } = await renderE6b();

  expect(location.calls).toEqual([]);
});

test('a position replaces the departure and keeps the destination', async () => {
  await renderE6b({ flight: { leg: buildLeg() } });

  await pressButton('Use my position');

  expect(screen.getByLabelText(SION_DEPARTURE)).toBeOnTheScreen();
  expect(screen.getByLabelText('Destination, ENSG')).toBeOnTheScreen();
});

test('shows that it is locating', async () => {
  await renderE6b({ fakeOptions: { location: 'hang' } });

  await pressButton('Use my position');

  expect(screen.getByRole('button', { name: 'Locating…' })).toBeBusy();
});

test.each([
  ['timeout', /^No GPS fix/],
  ['fail', /^Position unavailable/],
])('location=%s shows a message and keeps the button', async (location, expectedMessage) => {
  await renderE6b({ fakeOptions: { location } });

  await pressButton('Use my position');

  expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Use my position' })).toBeEnabled();
});

test('a denial hides the button after a relaunch too', async () => {
  const services = await renderE6b({ fakeOptions: { location: 'refuse' } });
  await pressButton('Use my position');

  await relaunchApp(services);
  await openE6b();

  expect(screen.queryByText('Use my position')).toBeNull();
});

test("the button returns when the permission is granted in the phone's settings", async () => {
  const { location } = await renderE6b({ fakeOptions: { location: 'refuse' } });
  await pressButton('Use my position');

  location.behavior = 'succeed';
  const [, handleLifecycleChange] = AppState.addEventListener.mock.lastCall;
  await act(async () => handleLifecycleChange('active'));

  expect(screen.getByText('Use my position')).toBeOnTheScreen();
});

test('a late position does not replace a departure that was tapped meanwhile', async () => {
  await renderE6b({ fakeOptions: { location: 'delay' } });
  await pressButton('Use my position');

  await tapMap({ x: 200, y: 200 });
  await advanceTime(FAKE_DELAY_MS);

  expect(screen.getByLabelText("Departure, N00°00.00' E000°00.00'")).toBeOnTheScreen();
});

test('a late position is dropped after the pilot has left the E6B', async () => {
  await renderE6b({ fakeOptions: { location: 'delay' } });
  await pressButton('Use my position');

  await pressTab('Loading');
  await advanceTime(FAKE_DELAY_MS);

  expect(screen.queryByLabelText('Discard edits')).toBeNull();
});
