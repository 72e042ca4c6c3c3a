import { fireEvent, screen, within } from '@testing-library/react-native';
import { buildFlight, buildHelicopter } from '../samples/buildRecords';
import { advanceTime, renderApp } from './renderApp';
import { getInput, openTile } from './userActions';

/** Opens Loading on buildFlight() and buildHelicopter(), with their fields overridden. */
export async function openLoading(flightOverrides = {}, helicopterOverrides = {}) {
  const services = await renderApp({
    helicopters: [buildHelicopter(helicopterOverrides)],
    flights: [buildFlight(flightOverrides)],
  });
  await openTile('Loading');
  return services;
}

/** Returns the queries for the weight and CGs under label, such as "Take-off". */
export function withinTotals(label) {
  return within(screen.getByTestId(`totals:${label}`));
}

export async function focusInput(label) {
  fireEvent(getInput(label), 'focus');
  await advanceTime();
}
