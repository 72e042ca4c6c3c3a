import { act, screen } from '@testing-library/react-native';
import { createGestureController } from 'react-native-gesture-handler/jest-utils';
import {
  getSliderValues,
  moveSlider,
  openPerformance,
} from '../../../dev/testing/performanceActions';
import { advanceTime } from '../../../dev/testing/renderApp';
import { pressButton, pressElement, pressTab } from '../../../dev/testing/userActions';
import * as chartLayerModule from '../../components/charts/ChartLayer';
import * as flightTilesModule from '../home/FlightTiles';

const TOP_LEFT = { x: 0, y: 0 };
const BEYOND_BOTTOM_RIGHT = { x: 2000, y: 2000 };

async function openTab(tabName, options = {}) {
  const services = await openPerformance(options);
  await pressTab(tabName);
  return services;
}

/** Touches the graph and moves to point. Returns the gesture, which is still active. */
async function dragTo(point) {
  const gesture = createGestureController('chart-drag');
  await act(async () => {
    gesture.begin({ x: 100, y: 50 });
    gesture.activate(point);
    gesture.update(point);
  });
  await advanceTime();
  return gesture;
}

afterEach(() => jest.restoreAllMocks());

describe('OGE ceiling', () => {
  test.each([
    [TOP_LEFT, '20,000 ft, −40 °C'],
    [BEYOND_BOTTOM_RIGHT, '−1,000 ft, +50 °C'],
  ])('a drag to %j stops at the ends of the sliders', async (point, expectedValues) => {
    await openTab('OGE ceiling');

    await dragTo(point);

    expect(getSliderValues()).toBe(expectedValues);
  });

  test.each(['end', 'cancel'])('nothing is written before the drag’s %s event', async eventName => {
    const { storage } = await openTab('OGE ceiling');

    const gesture = await dragTo(TOP_LEFT);
    expect(storage.writtenKeys).toHaveLength(0);

    await act(async () => gesture[eventName](TOP_LEFT));
    await advanceTime();
    expect(storage.writtenKeys).toHaveLength(1);
  });

  test('a ceiling that passes only after the fuel burn shows the take-off excess', async () => {
    await openTab('OGE ceiling', {
      helicopter: { basicEmptyWeightKg: 1767, basicEmptyArmLongM: 3.4 },
      flight: { pressureAltitudeFt: 10000, oatC: 20, timeToHoverMin: 70 },
    });

    expect(screen.getByText('OGE at take-off weight: 47 kg over')).toBeOnTheScreen();
  });
});

describe('Hover chart', () => {
  test('a payload cell sets both sliders', async () => {
    await openTab('Hover chart');

    await pressButton(/^2,000 ft, \+25 °C,/);

    expect(getSliderValues()).toBe('2,000 ft, +25 °C');
  });

  test('selecting IGE changes the graph and the table but not the flight', async () => {
    await openTab('Hover chart');

    await pressElement('radio', 'IGE');

    expect(screen.getByRole('img', { name: /IGE max weight/ })).toBeOnTheScreen();
    expect(screen.getByText('Spare weight to hover IGE (kg)')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Discard edits' })).toBeNull();
  });
});

test.each([
  ['OGE ceiling', () => dragTo(TOP_LEFT)],
  ['Hover chart', () => pressButton(/^1,000 ft, \+15 °C,/)],
])('setting the conditions on the %s tab confirms them', async (tabName, setConditions) => {
  await openTab(tabName, { flight: { hasConfirmedConditions: false } });

  await setConditions();
  await pressTab('Results');

  expect(screen.queryByRole('button', { name: /^Confirm / })).toBeNull();
});

describe('a slider step', () => {
  test.each(['OGE ceiling', 'Hover chart'])(
    'renders only the top layer on the %s tab',
    async tabName => {
      const renderLayer = jest.spyOn(chartLayerModule, 'ChartLayer');
      await openTab(tabName);
      renderLayer.mockClear();

      await moveSlider('Pressure altitude', 100);
      await moveSlider('OAT', 16);

      expect(renderLayer).toHaveBeenCalledTimes(2);
    },
  );

  test('does not render the hidden Home screen', async () => {
    const renderTiles = jest.spyOn(flightTilesModule, 'FlightTiles');
    await openPerformance();
    const initialRenderCount = renderTiles.mock.calls.length;

    await moveSlider('Pressure altitude', 100);

    expect(initialRenderCount).toBeGreaterThan(0);
    expect(renderTiles).toHaveBeenCalledTimes(initialRenderCount);
  });
});
