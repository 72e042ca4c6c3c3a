import { act, screen } from '@testing-library/react-native';
import { getSliderValues, openPerformance } from '../../../dev/testing/performanceActions';
import { advanceTime } from '../../../dev/testing/renderApp';
import { pressButton, pressTab } from '../../../dev/testing/userActions';

const BUTTON_NAME = 'Fill from forecast';
const INITIAL_VALUES = '0 ft, +15 °C';

function openWithForecast(fakeOptions = {}) {
  return openPerformance({ fakeOptions: { forecast: 'succeed', ...fakeOptions } });
}

async function requestDelayedForecast(delayMs) {
  const { forecast } = await openWithForecast();
  const reply = { kind: 'forecast', pressureAltitudeFt: 2000, oatC: 5 };
  forecast.getForecast = () => new Promise(resolve => setTimeout(resolve, delayMs, reply));
  await pressButton(BUTTON_NAME);
}

const getForecastButton = () => screen.getByRole('button', { name: BUTTON_NAME });

test.each([
  ['No weather service', { forecast: undefined }],
  ['No connection', { connectivity: 'offline' }],
  ['Checking connection', { connectivity: 'unknown' }],
])('the button is disabled with the reason "%s"', async (reason, fakeOptions) => {
  await openWithForecast(fakeOptions);

  expect(getForecastButton()).toBeDisabled();
  expect(screen.getByText(reason)).toBeOnTheScreen();
});

test('the button is enabled when the connection returns', async () => {
  const { connectivity } = await openWithForecast({ connectivity: 'offline' });

  act(() => {
    connectivity.behavior = 'online';
  });

  expect(getForecastButton()).toBeEnabled();
});

test('the forecast sets both sliders, rounded up to their steps', async () => {
  const { forecast } = await openWithForecast();
  forecast.conditions = { pressureAltitudeFt: 2010, oatC: 21.2 };

  await pressButton(BUTTON_NAME);

  expect(getSliderValues()).toBe('2,100 ft, +22 °C');
});

test('the forecast is requested for the device’s position', async () => {
  const { forecast, location } = await openWithForecast();

  await pressButton(BUTTON_NAME);

  expect(forecast.calls).toEqual([location.position]);
});

test('the request for location permission is recorded', async () => {
  const { storage } = await openWithForecast({ location: 'refuse' });

  await pressButton(BUTTON_NAME);

  expect(storage.entries.get('settings:0')).toContain('"hasRequestedLocationPermission":true');
});

test.each([
  [{ location: 'refuse' }, /allow location/],
  [{ location: 'fail' }, /position could not be found/],
  [{ location: 'timeout' }, /position could not be found/],
  [{ forecast: 'refuse' }, /refused the request/],
  [{ forecast: 'fail' }, /could not be reached/],
])('%j shows a message and leaves the sliders unchanged', async (fakeOptions, message) => {
  await openWithForecast(fakeOptions);

  await pressButton(BUTTON_NAME);

  expect(screen.getByText(message)).toBeOnTheScreen();
  expect(getSliderValues()).toBe(INITIAL_VALUES);
});

test.each([
  [20100, 15],
  [2000, -41],
  [2000, NaN],
])('a reply of %d ft and %d °C is rejected', async (pressureAltitudeFt, oatC) => {
  const { forecast } = await openWithForecast();
  forecast.conditions = { pressureAltitudeFt, oatC };

  await pressButton(BUTTON_NAME);

  expect(screen.getByText(/outside the sliders’ range/)).toBeOnTheScreen();
  expect(getSliderValues()).toBe(INITIAL_VALUES);
});

test('the request times out after 8 seconds', async () => {
  await openWithForecast({ forecast: 'hang' });
  await pressButton(BUTTON_NAME);

  await advanceTime(6900);
  expect(getForecastButton()).toBeBusy();

  await advanceTime(200);
  expect(screen.getByText(/No forecast arrived within 8 seconds/)).toBeOnTheScreen();
});

test('a reply after the timeout is ignored', async () => {
  await requestDelayedForecast(9000);

  await advanceTime(10000);

  expect(getSliderValues()).toBe(INITIAL_VALUES);
});

test('a reply does not replace conditions that were set in the meantime', async () => {
  await requestDelayedForecast(5000);

  await pressButton('Increase OAT');
  await advanceTime(5000);

  expect(getSliderValues()).toBe('0 ft, +16 °C');
});

test('a reply after the screen has closed is ignored', async () => {
  await requestDelayedForecast(5000);

  await pressTab('Loading');
  await advanceTime(5000);
  await pressTab('Performance');

  expect(getSliderValues()).toBe(INITIAL_VALUES);
});
