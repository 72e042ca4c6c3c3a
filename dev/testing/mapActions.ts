import { act, fireEvent, screen } from '@testing-library/react-native';
import { createGestureController } from 'react-native-gesture-handler/jest-utils';
import { Text } from 'react-native-svg';
import { buildFlight, buildHelicopter } from '../samples/buildRecords';
import { advanceTime, renderApp } from './renderApp';
import { openTile } from './userActions';

const MAP_LAYOUT = { x: 0, y: 0, width: 400, height: 400 };

/** 0°N 0°E is at (200, 200), and 100 pt along the equator are one degree, which is 60 NM. */
const EQUATOR_VIEWPORT = { latitudeDeg: 0, longitudeDeg: 0, zoom: Math.log2(36000 / 256) };

/** Opens the E6B from Home and gives its map a size, since Jest runs no layout. */
export async function openE6b() {
  await openTile('E6B');
  fireEvent(screen.getByTestId('leg-map'), 'layout', { nativeEvent: { layout: MAP_LAYOUT } });
  await advanceTime();
}

/** Renders the whole app and opens the E6B, at EQUATOR_VIEWPORT unless the flight has a leg. */
export async function renderE6b({ helicopter, flight, settings, fakeOptions } = {}) {
  const storedData = {
    helicopters: [buildHelicopter(helicopter)],
    flights: [buildFlight(flight)],
    settings: { mapViewport: EQUATOR_VIEWPORT, ...settings },
  };
  const services = await renderApp(storedData, fakeOptions);
  await openE6b();
  return services;
}

export async function tapMap(point) {
  const tap = createGestureController('map-tap');
  await act(async () => {
    tap.begin(point);
    tap.activate(point);
    tap.end(point);
  });
  await advanceTime();
}

/** Moves one finger from start to end, and returns the function that lifts it. */
export async function startMapDrag(start, end) {
  const pan = createGestureController('map-pan');
  const movement = { ...end, translationX: end.x - start.x, translationY: end.y - start.y };
  await act(async () => {
    pan.begin(start);
    pan.activate({ ...start, translationX: 0, translationY: 0 });
    pan.update(movement);
  });
  await advanceTime();
  return async () => {
    await act(async () => pan.end(movement));
    await advanceTime();
  };
}

export async function dragMap(start, end) {
  const endDrag = await startMapDrag(start, end);
  await endDrag();
}

/** Returns the text of every label of the route. */
export function getRouteLabels() {
  return screen
    .getByTestId('route')
    .findAllByType(Text)
    .map(label => label.props.children);
}
