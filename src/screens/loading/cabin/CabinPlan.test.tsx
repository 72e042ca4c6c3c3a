import { screen, within } from '@testing-library/react-native';
import { buildLoads } from '../../../../dev/samples/buildRecords';
import { openLoading } from '../../../../dev/testing/loadingScreen';
import { enterText, getInput, pressButton } from '../../../../dev/testing/userActions';
import { LIGHT_COLORS } from '../../../lib/theme/colors';

const TWO_PASSENGERS = { stations: buildLoads({ pilot: 85, frontLeft: 95, rearLeft: 60 }) };

test.each([
  ['single', 'four', 5],
  ['single', 'three', 4],
  ['dual', 'four', 6],
  ['dual', 'three', 5],
])('a %s front seat and %s rear seats give %i tiles', async (front, rear, expectedCount) => {
  await openLoading({}, { frontSeatLayout: front, rearSeatLayout: rear });

  const seatTiles = within(screen.getByLabelText('Cabin plan')).getAllByRole('button', {
    name: /^(Front|Rear) (?!hold)/,
  });

  expect(seatTiles).toHaveLength(expectedCount);
});

test.each([
  ['Rear hold', '81', 'Rear hold: 81 kg, over its limit'],
  ['Take-off fuel', '428', 'Fuel tank: 428 kg, over its limit'],
])('%s of %s kg turns its tile red', async (label, text, expectedName) => {
  await openLoading();

  await enterText(label, text);

  expect(screen.getByRole('button', { name: expectedName })).toHaveStyle({
    borderColor: LIGHT_COLORS.error,
  });
});

test('the swap buttons of two rows exchange their occupants', async () => {
  await openLoading(TWO_PASSENGERS);

  await pressButton('Swap Front passenger');
  await pressButton('Swap Rear left');

  expect(getInput('Front passenger')).toHaveDisplayValue('60');
  expect(getInput('Rear left')).toHaveDisplayValue('95');
});

test('a swap with an empty tile moves the occupant', async () => {
  await openLoading(TWO_PASSENGERS);
  await pressButton('Swap seats');

  await pressButton('Front passenger: 95 kg');
  await pressButton('Rear right: empty');

  expect(getInput('Front passenger')).toHaveDisplayValue('');
  expect(getInput('Rear right')).toHaveDisplayValue('95');
});

test('a tile does not swap after Cancel', async () => {
  await openLoading(TWO_PASSENGERS);
  await pressButton('Swap Front passenger');

  await pressButton('Cancel');
  await pressButton('Rear left: 60 kg');

  expect(getInput('Front passenger')).toHaveDisplayValue('95');
});

test('no swap can start while an entry is invalid', async () => {
  await openLoading(TWO_PASSENGERS);

  await enterText('Front passenger', '9o');

  expect(screen.getByRole('button', { name: 'Swap Rear left' })).toBeDisabled();
  expect(screen.queryByRole('button', { name: 'Swap seats' })).toBeNull();
});
