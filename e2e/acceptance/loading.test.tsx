import { screen } from '@testing-library/react-native';
import { openLoading, withinTotals } from '../../dev/testing/loadingScreen';
import { enterText, pressButton } from '../../dev/testing/userActions';
import { FLIGHT_DEFAULTS } from '../../src/lib/records/flight';
import { LIGHT_COLORS } from '../../src/lib/theme/colors';

test('check 3: a pilot of 80 kg at 1.40 m on 1,200 kg at 3.50 m gives 1,280 kg at 3.369 m', async () => {
  await openLoading(FLIGHT_DEFAULTS, { basicEmptyWeightKg: 1200, basicEmptyArmLongM: 3.5 });

  await enterText('Pilot', '80');
  await pressButton('Name and arms of Pilot');
  await enterText('Longitudinal arm', '1.40');
  await pressButton('Done');

  expect(withinTotals('Take-off').getByText('1,280 kg')).toBeOnTheScreen();
  expect(withinTotals('Take-off').getByText('CG 3.369 m')).toHaveStyle({
    color: LIGHT_COLORS.text,
  });
});

test('check 4: cargo that moves the CG out turns it red and plots it outside', async () => {
  await openLoading({}, { basicEmptyArmLongM: 3.6 });

  await enterText('Rear hold', '80');

  expect(withinTotals('Take-off').getByText('CG 3.521 m')).toHaveStyle({
    color: LIGHT_COLORS.error,
  });
  expect(
    screen.getByRole('img', { name: /^CG envelope graph. Take-off: 1,665 kg at 3.521 m, outside/ }),
  ).toBeOnTheScreen();
});
