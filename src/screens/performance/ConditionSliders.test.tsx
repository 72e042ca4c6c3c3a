import { fireEvent, screen } from '@testing-library/react-native';
import {
  fireSliderEvent,
  getSlider,
  getSliderValues,
  moveSlider,
  openPerformance,
} from '../../../dev/testing/performanceActions';
import { advanceTime } from '../../../dev/testing/renderApp';
import { enterText, pressButton, pressElement, pressTab } from '../../../dev/testing/userActions';

describe('sliders', () => {
  test('the − and + buttons move by one step', async () => {
    await openPerformance();

    await pressButton('Increase Pressure altitude');
    await pressButton('Decrease OAT');

    expect(getSliderValues()).toBe('100 ft, +14 °C');
  });

  test('a screen reader adjusts a slider by one step', async () => {
    await openPerformance();

    fireEvent(getSlider('OAT'), 'accessibilityAction', {
      nativeEvent: { actionName: 'increment' },
    });
    await advanceTime();

    expect(getSliderValues()).toBe('0 ft, +16 °C');
  });

  test('nothing is written until a drag ends', async () => {
    const { storage } = await openPerformance();

    await fireSliderEvent('OAT', 'slidingStart', 15);
    await fireSliderEvent('OAT', 'valueChange', 20);
    expect(storage.writtenKeys).toHaveLength(0);

    await fireSliderEvent('OAT', 'slidingComplete', 20);
    expect(storage.writtenKeys).toHaveLength(1);
  });

  test('leaving the screen during a drag still writes the edit', async () => {
    const { storage } = await openPerformance();
    await fireSliderEvent('OAT', 'slidingStart', 15);
    await fireSliderEvent('OAT', 'valueChange', 20);

    await pressTab('Loading');
    await advanceTime();

    expect(storage.writtenKeys).toHaveLength(1);
  });
});

describe('unconfirmed conditions', () => {
  const CONFIRM_BUTTON = { name: /^Confirm / };

  beforeEach(() =>
    openPerformance({
      flight: { hasConfirmedConditions: false },
      fakeOptions: { forecast: 'succeed' },
    }),
  );

  test.each([
    ['the Confirm button', () => pressButton('Confirm 0 ft, +15 °C')],
    ['a slider', () => moveSlider('OAT', 20)],
    ['a forecast', () => pressButton('Fill from forecast')],
  ])('are confirmed by %s', async (_name, confirmConditions) => {
    expect(screen.getByRole('button', CONFIRM_BUTTON)).toBeOnTheScreen();

    await confirmConditions();

    expect(screen.queryByRole('button', CONFIRM_BUTTON)).toBeNull();
  });
});

describe('typed values', () => {
  test.each([
    ['Pressure altitude', '7,210', '7,300 ft, +15 °C'],
    ['OAT', '−12,6', '0 ft, −12 °C'],
  ])('%s %s is rounded up to the slider’s step', async (label, text, expectedValues) => {
    await openPerformance();
    await pressButton(new RegExp(`^${label},`));

    await enterText(label, text);
    await pressButton('Set');

    expect(getSliderValues()).toBe(expectedValues);
  });

  test('a value beyond the slider is refused with the range', async () => {
    await openPerformance();
    await pressButton(/^OAT,/);

    await enterText('OAT', '55');

    expect(screen.getByText('Enter −40 to 50 °C')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Set' })).toBeDisabled();
  });
});

describe('Elevation + QNH', () => {
  async function enterSite(elevationText, qnhText) {
    await openPerformance();
    await pressButton('Elevation + QNH');
    await enterText('Site elevation', elevationText);
    await enterText('QNH', qnhText);
  }

  test('rounds 1,144 ft (AeroCalc) up to the slider’s step', async () => {
    await enterSite('1000', '1008');

    await pressButton('Set 1,200 ft');

    expect(getSliderValues()).toBe('1,200 ft, +15 °C');
  });

  test('reads an inHg value typed before the unit was switched (FAA-H-8083-25: 5,718 ft)', async () => {
    await enterSite('5883', '30.10');

    await pressElement('radio', 'inHg');

    expect(screen.getByRole('button', { name: 'Set 5,800 ft' })).toBeEnabled();
  });

  test('refuses a pressure altitude above the slider, and does not clamp it', async () => {
    await enterSite('19900', '980');

    expect(screen.getByText('Out of chart: above 20,000 ft')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Set' })).toBeDisabled();
  });
});
