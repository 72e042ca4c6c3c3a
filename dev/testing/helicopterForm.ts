import { checkFlight } from '../../src/lib/flight/flightStatus';
import { buildFlight, buildHelicopter } from '../samples/buildRecords';
import { relaunchStore } from './launchStore';
import { renderApp } from './renderApp';
import { enterText, pressButton } from './userActions';

export async function openNewForm(settings = {}) {
  const services = await renderApp({ settings });
  await pressButton('Create helicopter');
  return services;
}

/** Opens the form of a helicopter that has a checked flight. */
export async function openFilledForm(overrides = {}) {
  const helicopter = buildHelicopter(overrides);
  const services = await renderApp({
    helicopters: [helicopter],
    flights: [checkFlight(helicopter, buildFlight())],
  });
  await pressButton(/^Helicopters,/);
  await pressButton('Edit LN-OZZ');
  return services;
}

export async function enterTexts(textsByLabel) {
  for (const [label, text] of Object.entries(textsByLabel)) {
    await enterText(label, text);
  }
}

/** Presses Save and returns the helicopter that the next launch reads. */
export async function saveAndReadHelicopter({ storage }) {
  await pressButton('Save');
  return (await relaunchStore(storage)).getState().helicopters[0];
}
