import { screen } from '@testing-library/react-native';
import { Path } from 'react-native-svg';
import { buildLeg } from '../../../../dev/samples/buildRecords';
import {
  dragMap,
  openE6b,
  renderE6b,
  startMapDrag,
  tapMap,
} from '../../../../dev/testing/mapActions';
import { advanceTime, relaunchApp } from '../../../../dev/testing/renderApp';
import { enterText, pressButton } from '../../../../dev/testing/userActions';
import * as colorsContext from '../../../lib/theme/ColorsContext';
import { LIGHT_COLORS } from '../../../lib/theme/colors';

const CENTER = { x: 200, y: 200 };
const ONE_DEGREE_EAST = { x: 300, y: 200 };

/** Returns a function that counts the renders of the land from now on. */
function watchBaseMapRenders() {
  const { mock } = jest.spyOn(Path.prototype, 'render').mockClear();
  return () => mock.contexts.filter(path => path.props.fill === LIGHT_COLORS.mapLand).length;
}

test('a pan moves the map with the finger', async () => {
  await renderE6b();

  await dragMap(ONE_DEGREE_EAST, CENTER);
  await tapMap(CENTER);

  expect(screen.getByLabelText("Departure, N00°00.00' E001°00.00'")).toBeOnTheScreen();
});

test('Zoom in doubles the scale', async () => {
  await renderE6b();

  await pressButton('Zoom in');
  await tapMap(ONE_DEGREE_EAST);

  expect(screen.getByLabelText("Departure, N00°00.00' E000°30.00'")).toBeOnTheScreen();
});

test('opens where the pilot last was', async () => {
  const services = await renderE6b();
  await dragMap(ONE_DEGREE_EAST, CENTER);
  await advanceTime();

  await relaunchApp(services);
  await openE6b();
  await tapMap(CENTER);

  expect(screen.getByLabelText("Departure, N00°00.00' E001°00.00'")).toBeOnTheScreen();
});

test("opens on the flight's leg rather than where the pilot last was", async () => {
  await renderE6b({ flight: { leg: buildLeg() } });

  expect(screen.getAllByTestId(/^marker-/)).toHaveLength(2);
});

test('a failed write of the viewport shows no dialog', async () => {
  const { storage } = await renderE6b();
  storage.behavior = 'failWrites';

  await dragMap(ONE_DEGREE_EAST, CENTER);
  await advanceTime();

  expect(screen.queryByText('Could not save')).toBeNull();
});

describe('render counts', () => {
  test('no component renders while a finger moves', async () => {
    await renderE6b();
    // Every visible component reads the theme.
    const useColors = jest.spyOn(colorsContext, 'useColors');

    const endDrag = await startMapDrag(ONE_DEGREE_EAST, CENTER);
    const renderCountBeforeRelease = useColors.mock.calls.length;
    await endDrag();

    expect(renderCountBeforeRelease).toBe(0);
    expect(useColors).toHaveBeenCalled();
  });

  test('a pan redraws the base map once', async () => {
    await renderE6b();
    const getRenderCount = watchBaseMapRenders();

    await dragMap(ONE_DEGREE_EAST, CENTER);

    expect(getRenderCount()).toBe(1);
  });

  test('a keystroke does not redraw the base map', async () => {
    await renderE6b({ flight: { leg: buildLeg() } });
    const getRenderCount = watchBaseMapRenders();

    await enterText('Wind', '35');

    expect(getRenderCount()).toBe(0);
  });
});
