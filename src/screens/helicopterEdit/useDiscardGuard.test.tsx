import { act, fireEvent, screen } from '@testing-library/react-native';
import { BackHandler, Platform } from 'react-native';
import { State } from 'react-native-gesture-handler';
import { openFilledForm, openNewForm } from '../../../dev/testing/helicopterForm';
import { advanceTime } from '../../../dev/testing/renderApp';
import { enterText, getInput, pressButton } from '../../../dev/testing/userActions';

afterEach(() => jest.restoreAllMocks());

/** Returns a function that presses Android's back button: the newest listener comes first. */
function mockHardwareBack() {
  const listeners = new Set();
  jest.spyOn(BackHandler, 'addEventListener').mockImplementation((_eventName, listener) => {
    listeners.add(listener);
    return { remove: () => listeners.delete(listener) };
  });
  return async () => {
    act(() => {
      [...listeners].reverse().some(listener => listener());
    });
    await advanceTime();
  };
}

test('Back closes an unchanged form without asking', async () => {
  await openFilledForm();

  await pressButton('Back');

  expect(screen.getByRole('heading', { name: 'Helicopters' })).toBeOnTheScreen();
});

test('Keep editing keeps the changes', async () => {
  await openFilledForm();
  await enterText('Basic empty weight', '1291');
  await pressButton('Back');

  await pressButton('Keep editing');

  expect(getInput('Basic empty weight')).toHaveDisplayValue('1291');
});

test('Discard returns to the unchanged list', async () => {
  await openFilledForm();
  await enterText('Basic empty weight', '1291');
  await pressButton('Back');

  await pressButton('Discard');

  expect(screen.getByRole('button', { name: /^LN-OZZ, active, Empty 1,200/ })).toBeOnTheScreen();
});

test('the hardware back button asks before it discards the form', async () => {
  const pressHardwareBack = mockHardwareBack();
  await openNewForm();
  await enterText('Registration', 'LN');

  await pressHardwareBack();

  expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
});

test('the hardware back button asks before it discards a station', async () => {
  const pressHardwareBack = mockHardwareBack();
  await openNewForm();
  await pressButton('Add station');
  await enterText('Name', 'Basket');

  await pressHardwareBack();
  await pressButton('Keep editing');

  expect(getInput('Name')).toHaveDisplayValue('Basket');
});

// Android reports its back gesture as the hardware back button.
if (Platform.OS === 'ios') {
  test('the back swipe asks before it discards the form', async () => {
    await openNewForm();
    await enterText('Registration', 'LN');

    fireEvent(getInput('Registration'), 'handlerStateChange', {
      nativeEvent: { state: State.END, translationX: 300, velocityX: 500 },
    });
    await advanceTime();
    await pressButton('Keep editing');

    expect(getInput('Registration')).toHaveDisplayValue('LN');
  });
}
