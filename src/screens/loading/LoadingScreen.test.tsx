import { screen } from '@testing-library/react-native';
import { buildLoads } from '../../../dev/samples/buildRecords';
import { SURVEY_HELICOPTER } from '../../../dev/samples/sampleFleet';
import { SWING_HOOK } from '../../../dev/testing/evaluateCase';
import { openLoading, withinTotals } from '../../../dev/testing/loadingScreen';
import { enterText, getInput, pressButton, pressElement } from '../../../dev/testing/userActions';
import { LIGHT_COLORS } from '../../lib/theme/colors';

const ERROR_STYLE = { color: LIGHT_COLORS.error };

test('a weight above the maximum is red', async () => {
  await openLoading({}, { basicEmptyWeightKg: 1866 });

  expect(withinTotals('Take-off').getByText('2,251 kg')).toHaveStyle(ERROR_STYLE);
});

test('a lateral CG that is out is red', async () => {
  await openLoading({}, { basicEmptyArmLatM: 0.2 });

  expect(withinTotals('Take-off').getByText('0.171 R')).toHaveStyle(ERROR_STYLE);
});

test('an invalid entry hides every result', async () => {
  await openLoading();
  await pressButton('Moment table');

  await enterText('Pilot', '13l0');

  expect(screen.queryByText(/1,585|in limits|^Up to|min reserve/)).toBeNull();
  expect(screen.queryByRole('img', { name: /inside/ })).toBeNull();
});

test.each([
  ['Skis', '1,714 kg'],
  ['Rear seats (four)', '1,666 kg'],
])('the %s switch changes 1,688 kg to %s', async (name, expectedWeight) => {
  await openLoading({}, SURVEY_HELICOPTER);

  await pressElement('switch', name);

  expect(withinTotals('Take-off').getByText(expectedWeight)).toBeOnTheScreen();
});

test.each([
  ['Longitudinal', '131.8'],
  ['Lateral', '30.6'],
])("the %s moment table gives the pilot's moment as %s", async (axis, expectedMoment) => {
  await openLoading();

  await pressButton('Moment table');
  await pressElement('radio', axis);

  expect(screen.getByRole('row', { name: /^Pilot/ })).toHaveTextContent(expectedMoment, {
    exact: false,
  });
});

describe('a hook load of 900 kg at 6,000 ft and +20 °C', () => {
  const LIFT = { hookLoadKg: 900, fuelTakeoffKg: 200, pressureAltitudeFt: 6000, oatC: 20 };
  const HELICOPTER = { basicEmptyWeightKg: 1300, basicEmptyArmLongM: 3.53, ...SWING_HOOK };

  test.each([
    ['Take-off, attached', '2,485 kg', 'CG 3.404 m'],
    ['Take-off, released', '1,585 kg', 'CG 3.417 m'],
  ])('shows "%s" inside the envelope', async (label, expectedWeight, expectedCg) => {
    await openLoading(LIFT, HELICOPTER);

    expect(withinTotals(label).getByText(expectedWeight)).toBeOnTheScreen();
    expect(withinTotals(label).getByText(expectedCg)).not.toHaveStyle(ERROR_STYLE);
  });

  test('shows the attached weight in red, since it is above the OGE limit', async () => {
    await openLoading(LIFT, HELICOPTER);

    expect(withinTotals('Take-off, attached').getByText('2,485 kg')).toHaveStyle(ERROR_STYLE);
  });

  test('is 21 kg over the OGE limit, and Max gives 879 kg', async () => {
    await openLoading(LIFT, HELICOPTER);
    expect(screen.getByText('OGE hover: 21 kg over at 6,000 ft, +20 °C')).toBeOnTheScreen();

    await pressButton('Max hook load');

    expect(getInput('Hook load')).toHaveDisplayValue('879');
  });

  test('can be cleared after the helicopter has lost its hook', async () => {
    await openLoading(LIFT);

    await pressButton('Clear Hook load');

    expect(screen.getByText('Weight and CG in limits')).toBeOnTheScreen();
  });
});

describe('Next rotation', () => {
  beforeEach(() =>
    openLoading({ stations: buildLoads({ pilot: 85, frontLeft: 70 }), fuelBurnKg: 110 }),
  );

  test('starts with the pilot alone and the landing fuel', async () => {
    await pressButton('Next rotation');

    expect(getInput('Pilot')).toHaveDisplayValue('85');
    expect(getInput('Front passenger')).toHaveDisplayValue('');
    expect(getInput('Take-off fuel')).toHaveDisplayValue('190');
  });

  test('restores the previous take-off fuel with one tap', async () => {
    await pressButton('Next rotation');

    await pressButton('Refuel to 300 kg');

    expect(getInput('Take-off fuel')).toHaveDisplayValue('300');
  });

  test.each([
    ['Save', '160'],
    ['Discard', '190'],
  ])('after %s of an edited burn starts with %s kg of fuel', async (choice, expectedFuel) => {
    await enterText('Planned burn', '140');

    await pressButton('Next rotation');
    await pressButton(choice);

    expect(getInput('Take-off fuel')).toHaveDisplayValue(expectedFuel);
  });
});
