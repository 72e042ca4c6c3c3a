import { act, fireEvent, screen } from '@testing-library/react-native';
import { DeviceEventEmitter } from 'react-native';
import { FORWARD_CG_FLIGHT, FORWARD_CG_HELICOPTER } from '../../../../dev/samples/forwardCgExample';
import { openLoading } from '../../../../dev/testing/loadingScreen';
import { advanceTime } from '../../../../dev/testing/renderApp';
import { enterText, getInput, pressButton } from '../../../../dev/testing/userActions';
import * as solver from '../../../lib/flight/solvers/findBalancedLoading';

const findBalancedLoading = jest.spyOn(solver, 'findBalancedLoading');

afterEach(() => act(async () => DeviceEventEmitter.emit('keyboardDidHide')));

describe('with the landing CG too far forward', () => {
  beforeEach(() => openLoading(FORWARD_CG_FLIGHT, FORWARD_CG_HELICOPTER));

  test('Apply brings the CG in', async () => {
    expect(screen.getByText('Add 6 kg of ballast to Rear hold')).toBeOnTheScreen();

    await pressButton('Apply');

    expect(screen.getByText('Weight and CG in limits')).toBeOnTheScreen();
  });

  test('Undo restores the loads', async () => {
    await pressButton('Apply');

    await pressButton('Undo');

    expect(screen.getByText('Landing CG is 4 mm too far forward')).toBeOnTheScreen();
  });

  test('Undo is withdrawn once another load changes', async () => {
    await pressButton('Apply');

    await enterText('Rear left', '60');

    expect(screen.queryByRole('button', { name: 'Undo' })).toBeNull();
  });

  test('a keystroke withdraws the proposal at once', () => {
    fireEvent.changeText(getInput('Left hold'), '1');

    expect(screen.queryByRole('button', { name: 'Apply' })).toBeNull();
  });

  test('no search runs while the keyboard is open', async () => {
    findBalancedLoading.mockClear();
    const event = { endCoordinates: { height: 300, screenY: 544 } };
    await act(async () =>
      ['keyboardWillShow', 'keyboardDidShow'].forEach(name => DeviceEventEmitter.emit(name, event)),
    );

    await enterText('Left hold', '1');

    expect(findBalancedLoading).not.toHaveBeenCalled();
  });

  test('the digits of one number cause one search', async () => {
    findBalancedLoading.mockClear();

    fireEvent.changeText(getInput('Left hold'), '1');
    await advanceTime(200);
    await enterText('Left hold', '10');

    expect(findBalancedLoading).toHaveBeenCalledTimes(1);
  });

  test('hiding one proposal does not hide the next', async () => {
    await pressButton('Hide this suggestion');
    expect(screen.queryByRole('button', { name: 'Apply' })).toBeNull();

    await enterText('Left hold', '10');

    expect(screen.getByText('Move Left hold (10 kg) to Rear hold')).toBeOnTheScreen();
  });
});

test("one tap confirms the flight's conditions", async () => {
  await openLoading({ hasConfirmedConditions: false, pressureAltitudeFt: 3000, oatC: -5 });

  await pressButton('Confirm 3,000 ft, −5 °C');
  await pressButton('Save');

  expect(screen.getByText('Saved and checked')).toBeOnTheScreen();
});
