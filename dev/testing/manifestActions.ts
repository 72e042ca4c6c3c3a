import { Platform } from 'react-native';
import { checkFlight } from '../../src/lib/flight/flightStatus';
import { buildFlight, buildHelicopter } from '../samples/buildRecords';
import { renderApp } from './renderApp';
import { openTile, pressButton } from './userActions';

/** Opens the Manifest screen, by default on a checked flight. Returns the fake services. */
export async function openManifest(storedData = {}, fakeOptions = {}) {
  const helicopter = buildHelicopter();
  const defaults = { helicopters: [helicopter], flights: [checkFlight(helicopter, buildFlight())] };
  const services = await renderApp({ ...defaults, ...storedData }, fakeOptions);
  await openTile('Manifest');
  return services;
}

/** Presses the button that opens the composer. On Android it then answers that the mail was sent. */
export async function completeSend(buttonName = 'Send') {
  await pressButton(buttonName);
  if (Platform.OS === 'android') {
    await pressButton('Yes, sent');
  }
}
