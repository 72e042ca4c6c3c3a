import { fireEvent, screen } from '@testing-library/react-native';
import { SLIDER_SCALES } from '../../src/lib/performance/snapConditions';
import { buildFlight, buildHelicopter } from '../samples/buildRecords';
import { advanceTime, renderApp } from './renderApp';
import { openTile } from './userActions';

const SCALES = { 'Pressure altitude': SLIDER_SCALES.pressureAltitudeFt, OAT: SLIDER_SCALES.oatC };

/** Opens Performance and returns the fake services. helicopter and flight override the defaults. */
export async function openPerformance({ helicopter = {}, flight = {}, fakeOptions = {} } = {}) {
  const services = await renderApp(
    { helicopters: [buildHelicopter(helicopter)], flights: [buildFlight(flight)] },
    fakeOptions,
  );
  await openTile('Performance');
  return services;
}

/** Sends slidingStart, valueChange or slidingComplete to the slider named label. */
export async function fireSliderEvent(label, eventName, value) {
  const { min, step } = SCALES[label];
  const slider = screen.getByTestId(`${label} slider`, { includeHiddenElements: true });
  fireEvent(slider, eventName, (value - min) / step);
  await advanceTime();
}

export async function moveSlider(label, value) {
  for (const eventName of ['slidingStart', 'valueChange', 'slidingComplete']) {
    await fireSliderEvent(label, eventName, value);
  }
}

export function getSlider(label) {
  return screen.getByRole('adjustable', { name: label });
}

/** Returns both sliders' values as a screen reader says them: "8,000 ft, +15 °C". */
export function getSliderValues() {
  return Object.keys(SCALES)
    .map(label => getSlider(label).props['aria-valuetext'])
    .join(', ');
}

export function getResultCard(title) {
  return screen.getByRole('button', { name: new RegExp(`^${title},`) });
}
