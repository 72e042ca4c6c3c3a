import { screen } from '@testing-library/react-native';
import { buildFlight, buildHelicopter, buildLeg, buildLoads } from '../../dev/samples/buildRecords';
import { MANUAL_LOADING } from '../../dev/testing/evaluateCase';
import { renderApp } from '../../dev/testing/renderApp';
import { openTile } from '../../dev/testing/userActions';

const { loadsKg, ...fuelLoad } = MANUAL_LOADING;
const flight = buildFlight({
  ...fuelLoad,
  stations: buildLoads(loadsKg),
  pressureAltitudeFt: 10000,
  oatC: 20,
  leg: buildLeg({ fromLat: 0, fromLon: 0, toLat: 1, toLon: 0, tasKt: 100, windKt: 0 }),
});

beforeEach(() =>
  renderApp(
    { helicopters: [buildHelicopter()], flights: [flight] },
    { connectivity: 'offline', forecast: 'succeed' },
  ),
);

test('check 12: offline, the forecast button is disabled', async () => {
  await openTile('Performance');

  expect(screen.getByRole('button', { name: /^Fill from forecast/ })).toBeDisabled();
});

test.each([
  ['Loading', '98 kg under max'],
  ['Performance', '2,105 kg'],
  ['E6B', '36 min'],
  ['Manifest', '47 kg over'],
])('check 12: offline, %s calculates %s', async (screenName, expectedText) => {
  await openTile(screenName);

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});
