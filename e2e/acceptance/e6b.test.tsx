import { screen } from '@testing-library/react-native';
import { getRouteLabels, renderE6b, tapMap } from '../../dev/testing/mapActions';
import { enterText } from '../../dev/testing/userActions';

/** One degree east along the equator. */
async function tapPoints60NmApart() {
  await tapMap({ x: 200, y: 200 });
  await tapMap({ x: 300, y: 200 });
}

test('check 7: 60 NM at TAS 100 with variation 5E gives the true track − 5 and 36 min', async () => {
  await renderE6b();

  await tapPoints60NmApart();
  await enterText('TAS', '100');
  await enterText('Wind', '0');
  await enterText('Variation', '5E');

  expect(screen.getByLabelText('Distance, 60.0 NM')).toBeOnTheScreen();
  expect(screen.getByLabelText('True track, 090° T')).toBeOnTheScreen();
  expect(screen.getByLabelText('Magnetic heading, 085°')).toBeOnTheScreen();
  expect(screen.getByLabelText('Time en route, 36 min')).toBeOnTheScreen();
  expect(getRouteLabels()).toContain('085°M · 60.0 NM');
});

test('check 8: wind 120 kt with TAS 100 shows "wind exceeds airspeed" and no result', async () => {
  await renderE6b();
  await tapPoints60NmApart();

  await enterText('TAS', '100');
  await enterText('Wind', '120');

  expect(screen.getByText('Wind exceeds airspeed')).toBeOnTheScreen();
  expect(screen.getAllByLabelText(/, no result$/)).toHaveLength(8);
});

test('check 9: with location denied, "Use my position" is hidden and taps set points', async () => {
  await renderE6b({
    settings: { hasRequestedLocationPermission: true },
    fakeOptions: { location: 'refuse' },
  });

  await tapPoints60NmApart();

  expect(screen.queryByText('Use my position')).toBeNull();
  expect(screen.getByText(/^No location access/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Distance, 60.0 NM')).toBeOnTheScreen();
});
