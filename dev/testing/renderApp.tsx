import { act, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { App } from '../../src/App';
import { createFakeServices } from '../fakes/createFakeServices';
import { buildStorageEntries } from '../samples/buildStorageEntries';

const PHONE_METRICS = {
  frame: { x: 0, y: 0, width: 390, height: 844 },
  insets: { top: 47, right: 0, bottom: 34, left: 0 },
};

/** Runs pending promises, animations and debounced writes. */
export function advanceTime(durationMs = 1000) {
  return act(() => jest.advanceTimersByTimeAsync(durationMs));
}

async function renderAppWithServices(services) {
  render(
    <SafeAreaProvider initialMetrics={PHONE_METRICS}>
      <App services={services} />
    </SafeAreaProvider>,
  );
  await advanceTime();
}

/**
 * Renders the whole app on fake services and returns them. storedData is the argument of
 * buildStorageEntries; null is a fresh install. fakeOptions sets each fake's behavior.
 */
export async function renderApp(storedData, fakeOptions = {}) {
  const services = createFakeServices({ platform: Platform.OS, ...fakeOptions });
  if (storedData) {
    services.storage.entries = buildStorageEntries(storedData);
  }
  await renderAppWithServices(services);
  return services;
}

/** Imitates a force-quit and a new launch on the same storage. */
export async function relaunchApp(services) {
  screen.unmount();
  await renderAppWithServices(services);
}
