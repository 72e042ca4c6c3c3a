import { buildFlight, buildHelicopter } from '../../../dev/samples/buildRecords';
import { launchStore, relaunchStore } from '../../../dev/testing/launchStore';
import { checkFlight, getFlightStatus } from '../flight/flightStatus';
import { activateHelicopter, deleteHelicopter, saveHelicopter } from './helicopterActions';
import { selectActiveFlight, selectActiveHelicopter } from './selectors';

const helicopter = buildHelicopter();
const otherHelicopter = buildHelicopter({ id: 'other' });
const checkedFlight = checkFlight(helicopter, buildFlight());
const storedData = { helicopters: [helicopter, otherHelicopter], flights: [checkedFlight] };

async function readStoredState(store) {
  return (await relaunchStore(store.storage)).getState();
}

test('the first helicopter becomes active', async () => {
  const store = await launchStore({});

  await saveHelicopter(store, helicopter);

  expect(selectActiveHelicopter(await readStoredState(store)).id).toBe(helicopter.id);
});

test.each([
  [{ basicEmptyWeightKg: 1210 }, 'draft'],
  [{}, 'checked'],
])(
  'saving a helicopter with the changes %j leaves its checked flight %s',
  async (changes, expectedStatus) => {
    const store = await launchStore(storedData);

    await saveHelicopter(store, { ...helicopter, ...changes });

    const state = await readStoredState(store);
    expect(getFlightStatus(selectActiveHelicopter(state), state.savedFlight)).toBe(expectedStatus);
  },
);

test('activating another helicopter closes the active flight', async () => {
  const store = await launchStore(storedData);

  await activateHelicopter(store, otherHelicopter.id);

  expect(selectActiveFlight(store.getState())).toBeNull();
});

test('deleting a helicopter that a flight references is refused with that flight', async () => {
  const store = await launchStore(storedData);

  expect(await deleteHelicopter(store, helicopter.id)).toEqual({
    kind: 'referenced',
    flights: [checkedFlight],
  });
});

test('deleting an unreferenced helicopter removes its record', async () => {
  const store = await launchStore(storedData);

  await deleteHelicopter(store, otherHelicopter.id);

  expect((await readStoredState(store)).helicopters).toEqual([helicopter]);
});

test.each(['failKeyList', 'failReads', 'failWrites'])(
  'deleting a helicopter removes nothing when storage has behavior=%s',
  async behavior => {
    const store = await launchStore(storedData);
    store.storage.behavior = behavior;

    await expect(deleteHelicopter(store, otherHelicopter.id)).rejects.toThrow();

    expect(store.storage.removedKeys).toEqual([]);
    expect(store.getState().helicopters).toEqual([helicopter, otherHelicopter]);
  },
);

test('deleting a helicopter that an unreadable flight names is rejected', async () => {
  const rawEntries = { 'flight:newer': '{"schemaVersion":2,"helicopterId":"other"}' };
  const store = await launchStore({ ...storedData, rawEntries });

  await expect(deleteHelicopter(store, otherHelicopter.id)).rejects.toThrow('flight:newer');
});
