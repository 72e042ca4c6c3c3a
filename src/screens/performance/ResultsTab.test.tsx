import { screen } from '@testing-library/react-native';
import { buildLeg, buildLoads } from '../../../dev/samples/buildRecords';
import { MANUAL_LOADING, SWING_HOOK } from '../../../dev/testing/evaluateCase';
import { getResultCard, openPerformance } from '../../../dev/testing/performanceActions';
import {
  enterText,
  getInput,
  pressButton,
  pressElement,
  pressTab,
} from '../../../dev/testing/userActions';

/** The manual's loading example, 2,152 kg, where the OGE chart gives 2,105 kg. */
const HIGH_SITE = {
  stations: buildLoads(MANUAL_LOADING.loadsKg),
  fuelTakeoffKg: MANUAL_LOADING.fuelTakeoffKg,
  pressureAltitudeFt: 10000,
  oatC: 20,
};
/** One degree of latitude at 100 kt: 36 minutes. */
const NORTHBOUND_LEG = buildLeg({
  fromLat: 60,
  fromLon: 5,
  toLat: 61,
  toLon: 5,
  tasKt: 100,
  windKt: 0,
});

describe('results', () => {
  test('a weight between the two hover limits is red for OGE and green for IGE', async () => {
    await openPerformance({ flight: HIGH_SITE });

    expect(getResultCard('OGE max weight')).toHaveAccessibleName(/2,105 kg, Warning: 47 kg over/);
    expect(getResultCard('IGE max weight')).toHaveAccessibleName(/2,250 kg, OK: 98 kg spare/);
  });

  test('a ceiling beyond the chart reads "at least"', async () => {
    await openPerformance({ flight: { oatC: 30 } });

    expect(getResultCard('OGE ceiling')).toHaveTextContent(/at least 10,090 ft/);
  });

  test('a hook load that is too heavy at 0 ft reads "No OGE hover"', async () => {
    await openPerformance({ helicopter: SWING_HOOK, flight: { hookLoadKg: 1150, oatC: 50 } });

    expect(getResultCard('OGE ceiling')).toHaveTextContent(/No OGE hover/);
  });

  test('a hook load counts for every margin but IGE', async () => {
    await openPerformance({ helicopter: SWING_HOOK, flight: { hookLoadKg: 500 } });

    expect(screen.getByLabelText('Take-off with 500 kg on the hook: 2,085 kg')).toBeOnTheScreen();
    expect(screen.getByLabelText('Without it, for IGE: 1,585 kg')).toBeOnTheScreen();
  });

  test('a negative pressure altitude is said to be read at 0 ft', async () => {
    await openPerformance({ flight: { pressureAltitudeFt: -300 } });

    expect(screen.getByText(/^Read at 0 ft/)).toBeOnTheScreen();
  });

  test('a leg that needs more fuel than is on board is a warning beside the results', async () => {
    await openPerformance({ flight: { leg: { ...NORTHBOUND_LEG, toLat: 65 } } });

    expect(screen.getByLabelText(/^Warning: .*leg/i)).toBeOnTheScreen();
  });

  test.each(['Results', 'OGE ceiling', 'Hover chart'])(
    'a loading violation is pinned on the %s tab',
    async tabName => {
      await openPerformance({ flight: { stations: buildLoads({ frontLeft: 85 }) } });

      await pressTab(tabName);

      expect(screen.getByTestId('limit-summary')).toHaveTextContent(/No pilot on board/);
    },
  );

  test('Vy and VNE follow the altitude', async () => {
    await openPerformance({ flight: HIGH_SITE });

    expect(screen.getByLabelText(/^Vy, 55 kt/)).toBeOnTheScreen();
    expect(screen.getByLabelText('VNE, 125 kt, power on, doors closed')).toBeOnTheScreen();
  });

  test('tapping a result opens its source and the governing limit', async () => {
    await openPerformance({ flight: HIGH_SITE });

    await pressButton(/^OGE max weight,/);

    expect(screen.getByText(/^Flight manual 5\.1 fig\. 6/)).toBeOnTheScreen();
    expect(screen.getByLabelText('The chart governs: 2,105 kg')).toBeOnTheScreen();
  });
});

describe('options', () => {
  test('a high electrical load costs 50 kg of hover weight', async () => {
    await openPerformance({ flight: HIGH_SITE });

    await pressElement('switch', 'Electrical load above 50 A');

    expect(getResultCard('OGE max weight')).toHaveTextContent(/2,055 kg/);
  });

  test('heating is reported as forbidden at take-off power', async () => {
    await openPerformance();

    await pressElement('switch', 'Heating on');

    expect(screen.getByText(/^Heating is forbidden at take-off power/)).toBeOnTheScreen();
  });

  test('the sand filter switch is absent with the standard intake', async () => {
    await openPerformance();

    expect(screen.queryByRole('switch', { name: 'Sand filter operating' })).toBeNull();
  });

  test('recommended cruise gives the manual’s sand filter example of 139 kg/h', async () => {
    await openPerformance({ helicopter: { airIntake: 'sandFilter' }, flight: { oatC: -15 } });

    await pressElement('radio', 'Recommended');

    expect(getResultCard('Fuel consumption')).toHaveAccessibleName(/^Fuel consumption, 139 kg\/h/);
  });

  test('the time to the hover point credits at most the planned burn', async () => {
    await openPerformance({ flight: { fuelBurnKg: 150 } });

    await enterText('Time to hover point', '120');

    expect(getResultCard('Corrected weight')).toHaveAccessibleName(/^Corrected weight, 1,435 kg/);
  });

  test('the leg’s ETE replaces the time to the hover point, even invalid text', async () => {
    await openPerformance({ flight: { leg: NORTHBOUND_LEG } });
    await enterText('Time to hover point', '3o');

    await pressButton(/^Use the leg’s ETE/);

    expect(getInput('Time to hover point')).toHaveDisplayValue('36');
  });
});

describe('while an entry is invalid', () => {
  beforeEach(async () => {
    await openPerformance();
    await enterText('Time to hover point', '3o');
  });

  test('no card shows a result', () => {
    expect(screen.getAllByRole('button', { name: /^[^,]+, Note: No result$/ })).toHaveLength(6);
  });

  test.each(['OGE ceiling', 'Hover chart'])(
    'the %s tab names it and has no graph',
    async tabName => {
      await pressTab(tabName);

      expect(screen.getByText('Time to hover point: This is not a number')).toBeOnTheScreen();
      expect(screen.queryByRole('img')).toBeNull();
    },
  );
});
