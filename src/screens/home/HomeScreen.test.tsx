import { screen } from '@testing-library/react-native';
import { buildFlight, buildHelicopter } from '../../../dev/samples/buildRecords';
import { SURVEY_FLIGHT, SURVEY_HELICOPTER } from '../../../dev/samples/sampleFleet';
import { SWING_HOOK } from '../../../dev/testing/evaluateCase';
import { renderApp } from '../../../dev/testing/renderApp';
import { enterText, getInput, openTile, pressButton } from '../../../dev/testing/userActions';
import { TAB_ROLE } from '../../components/tabRole';

const renderHome = flightOverrides =>
  renderApp({ helicopters: [buildHelicopter()], flights: [buildFlight(flightOverrides)] });

async function editPilotWeight(text) {
  await openTile('Loading');
  await enterText('Pilot', text);
  await pressButton('Back');
}

test('the Loading tile shows the take-off weight and its status', async () => {
  await renderHome();

  expect(
    screen.getByRole('button', { name: 'Loading, 1,585 kg, OK: In limits' }),
  ).toBeOnTheScreen();
});

test('a tile shows an edit after the return to Home', async () => {
  await renderHome();

  await editPilotWeight('100');

  expect(screen.getByRole('button', { name: /^Loading, 1,600 kg/ })).toBeOnTheScreen();
});

test('no tile shows a stale figure while an entry is invalid', async () => {
  await renderHome();

  await editPilotWeight('1e3');

  expect(screen.getAllByText('Check entries')).toHaveLength(4);
});

test('the hover margin is not green until the conditions are confirmed', async () => {
  await renderHome({ hasConfirmedConditions: false });

  expect(
    screen.getByRole('button', { name: /^Performance, .*Note: Set conditions$/ }),
  ).toBeOnTheScreen();
});

test('a red OGE margin is shown with its altitude and OAT', async () => {
  const flight = { ...SURVEY_FLIGHT, pressureAltitudeFt: 10000, oatC: 20 };

  await renderApp({ helicopters: [SURVEY_HELICOPTER], flights: [flight] });

  expect(
    screen.getByLabelText('Warning: OGE hover: 16 kg over at 10,000 ft, +20 °C'),
  ).toBeOnTheScreen();
});

test.each([
  [{ pressureAltitudeFt: 10000, oatC: 20 }, 'Warning: Out of limits'],
  [{ pressureAltitudeFt: 10000, oatC: 40 }, 'Note: Check OGE'],
  [{ hasConfirmedConditions: false }, 'Note: Check OGE'],
])('with a hook load and %j, the Loading tile says %s', async (conditions, expectedStatus) => {
  const flight = buildFlight({ hookLoadKg: 1000, ...conditions });

  await renderApp({ helicopters: [buildHelicopter(SWING_HOOK)], flights: [flight] });

  expect(
    screen.getByRole('button', { name: `Loading, 2,585 kg, ${expectedStatus}` }),
  ).toBeOnTheScreen();
});

test('a tile starts a flight when none is active', async () => {
  await renderApp({ helicopters: [buildHelicopter()] });

  await openTile('Performance');

  expect(screen.getByRole(TAB_ROLE, { name: 'Performance' })).toBeSelected();
});

test('the flight can be renamed', async () => {
  await renderHome();

  await pressButton(/^Glacier survey/);
  await enterText('Flight name', ' Ridge ');
  await pressButton('Save');

  expect(screen.getByRole('button', { name: /^Ridge, Active flight/ })).toBeOnTheScreen();
});

test('unreadable records are reported', async () => {
  await renderApp({ rawEntries: { 'helicopter:truncated': '{"sch' } });

  expect(screen.getByText('1 record could not be read')).toBeOnTheScreen();
});

describe('with unsaved edits', () => {
  beforeEach(async () => {
    await renderHome();
    await editPilotWeight('100');
  });

  test('New flight asks first', async () => {
    await pressButton('New flight');

    expect(screen.getByText('Save your edits first?')).toBeOnTheScreen();
  });

  test.each([
    ['Save', '100'],
    ['Discard', '85'],
  ])('Duplicate and %s gives a copy with a pilot of %s kg', async (choice, expectedText) => {
    await pressButton('Duplicate');
    await pressButton(choice);

    expect(getInput('Pilot')).toHaveDisplayValue(expectedText);
  });
});
