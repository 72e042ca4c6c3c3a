import { fireEvent, screen } from '@testing-library/react-native';
import { buildFlight, buildHelicopter, buildLoads } from '../../../../dev/samples/buildRecords';
import { focusInput, openLoading, withinTotals } from '../../../../dev/testing/loadingScreen';
import { renderApp } from '../../../../dev/testing/renderApp';
import {
  enterText,
  getInput,
  openTile,
  pressButton,
  pressElement,
} from '../../../../dev/testing/userActions';
import { encodeRecord } from '../../../lib/storage/recordCodec';

async function editPilot(label, text) {
  await pressButton('Name and arms of Pilot');
  await enterText(label, text);
  await pressButton('Done');
}

test('a name shows on the cabin plan', async () => {
  await openLoading();

  await editPilot('Name', ' Pilot 1 ');

  expect(screen.getByRole('button', { name: 'Pilot: Pilot 1, 85 kg' })).toBeOnTheScreen();
});

test('an edited arm is marked', async () => {
  await openLoading();

  await editPilot('Longitudinal arm', '1,62');

  expect(screen.getByText('1.620 m · 0.360 R')).toBeOnTheScreen();
  expect(screen.getByText('Arms edited')).toBeOnTheScreen();
});

test('Reset arms restores the standard arms', async () => {
  await openLoading();
  await editPilot('Longitudinal arm', '1.62');

  await pressButton('Name and arms of Pilot');
  await pressButton('Reset arms');
  await pressButton('Done');

  expect(screen.getByText('1.550 m · 0.360 R')).toBeOnTheScreen();
  expect(screen.queryByText('Arms edited')).toBeNull();
});

test('an invalid arm keeps its dialog open', async () => {
  await openLoading();

  await editPilot('Longitudinal arm', '155');

  expect(screen.getByText('Enter −5 to 10 m')).toBeOnTheScreen();
});

test('an empty floor area has no row until it is unfolded', async () => {
  await openLoading();
  expect(screen.queryByText('Rear cabin floor')).toBeNull();

  await pressButton('Cabin floor');

  expect(getInput('Rear cabin floor')).toBeOnTheScreen();
});

test('a floor area keeps its row while its load is retyped', async () => {
  await openLoading({ stations: buildLoads({ pilot: 85, rearFloor: 50 }) });

  await enterText('Rear cabin floor', '');

  expect(getInput('Rear cabin floor')).toBeOnTheScreen();
});

test('a load on a removed seat counts until it is cleared', async () => {
  await openLoading(
    { stations: buildLoads({ pilot: 85, rearInnerLeft: 70 }) },
    { rearSeatLayout: 'three' },
  );
  expect(withinTotals('Take-off').getByText('1,655 kg')).toBeOnTheScreen();

  await pressButton('Clear Rear inner left');

  expect(withinTotals('Take-off').getByText('1,585 kg')).toBeOnTheScreen();
});

test('invalid text on a removed station can be cleared', async () => {
  const flight = buildFlight();
  const invalidEntries = {
    'station:basket': { label: 'Basket', text: '4o', message: 'This is not a number' },
  };
  const rawEntries = { 'workingCopy:0': encodeRecord({ flight, invalidEntries }) };
  await renderApp({ helicopters: [buildHelicopter()], flights: [flight], rawEntries });
  await openTile('Loading');

  await pressButton('Clear Basket');

  expect(screen.getByText('Weight and CG in limits')).toBeOnTheScreen();
});

test('a keystroke renders no other station row', async () => {
  await openLoading();
  await focusInput('Front passenger');
  const pilotProps = getInput('Pilot').props;

  fireEvent.changeText(getInput('Front passenger'), '7');

  expect(getInput('Pilot').props).toBe(pilotProps);
});

describe('the maximum load at the focused row', () => {
  // The OGE limit is 2,105 kg, and the take-off weight 2,085 kg.
  const HIGH_SITE = { pressureAltitudeFt: 10000, oatC: 20 };
  const HEAVY_HELICOPTER = { basicEmptyWeightKg: 1700, basicEmptyArmLongM: 3.45 };

  test('names the limit that governs it', async () => {
    await openLoading(HIGH_SITE, HEAVY_HELICOPTER);

    await focusInput('Left hold');

    expect(screen.getByText('Up to 20 kg · OGE hover')).toBeOnTheScreen();
  });

  test('drops the OGE limit when IGE is selected', async () => {
    await openLoading(HIGH_SITE, HEAVY_HELICOPTER);
    await focusInput('Left hold');

    await pressElement('radio', 'IGE');

    expect(screen.getByText('Up to 120 kg · station limit')).toBeOnTheScreen();
  });
});
