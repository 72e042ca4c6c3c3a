import { range } from 'es-toolkit';
import { buildFlight, buildHelicopter } from '../../../dev/samples/buildRecords';
import { buildSentManifest } from '../../../dev/samples/buildSentManifest';
import { launchStore, relaunchStore } from '../../../dev/testing/launchStore';
import { MAX_KEYS_PER_CALL } from '../services/storageService';
import { filterKeys } from '../storage/keys';
import { encodeRecord } from '../storage/recordCodec';
import { getSentManifestKey } from '../storage/sentManifestKeys';
import { deleteFlight } from './deleteFlight';
import { selectActiveFlight } from './selectors';
import { editActiveFlight } from './workingCopyActions';
import { startWorkingCopyWriter } from './workingCopyWriter';

const MANIFEST_TEXT = encodeRecord(buildSentManifest());
const OTHER_MANIFEST_KEY = getSentManifestKey({ flightId: 'other', id: '0' });

/** The flight "active" has manifestCount sent manifests and a stored, unsaved edit. */
async function launchWithEdits(manifestCount = 2) {
  const manifestKeys = range(manifestCount).map(index =>
    getSentManifestKey({ flightId: 'active', id: String(index) }),
  );
  const store = await launchStore({
    helicopters: [buildHelicopter()],
    flights: [buildFlight({ id: 'active' }), buildFlight({ id: 'other' })],
    rawEntries: Object.fromEntries(
      [...manifestKeys, OTHER_MANIFEST_KEY].map(key => [key, MANIFEST_TEXT]),
    ),
  });
  const writer = startWorkingCopyWriter(store);
  editActiveFlight(store, { fuelTakeoffKg: 222 });
  await writer.flush();
  writer.stop();
  return store;
}

function getStoredKeys(store, recordType) {
  return filterKeys([...store.storage.entries.keys()], recordType);
}

test('removes only that flight', async () => {
  const store = await launchWithEdits();

  await deleteFlight(store, 'active');

  expect(getStoredKeys(store, 'flight')).toEqual(['flight:other']);
});

test.each([2, MAX_KEYS_PER_CALL + 1])(
  'removes its %i sent manifests and no others',
  async manifestCount => {
    const store = await launchWithEdits(manifestCount);

    await deleteFlight(store, 'active');

    expect(getStoredKeys(store, 'manifest')).toEqual([OTHER_MANIFEST_KEY]);
  },
);

test('counts a flight that is deleted twice once', async () => {
  const store = await launchWithEdits();

  await Promise.all([deleteFlight(store, 'other'), deleteFlight(store, 'other')]);

  expect(store.getState().flightCount).toBe(1);
});

test('closes the deleted flight if it is active', async () => {
  const store = await launchWithEdits();

  await deleteFlight(store, 'active');

  expect(selectActiveFlight(store.getState())).toBeNull();
});

test('keeps the unsaved edits of another flight', async () => {
  const store = await launchWithEdits();

  await deleteFlight(store, 'other');

  expect(selectActiveFlight(store.getState()).fuelTakeoffKg).toBe(222);
});

test.each(['failKeyList', 'failWrites'])(
  'changes nothing when storage has behavior=%s',
  async behavior => {
    const store = await launchWithEdits();
    const expectedEntries = new Map(store.storage.entries);
    const expectedState = store.getState();
    store.storage.behavior = behavior;

    await expect(deleteFlight(store, 'active')).rejects.toThrow();

    expect(store.storage.entries).toEqual(expectedEntries);
    expect(store.getState()).toBe(expectedState);
  },
);

test('keeps the flight and its edits when a later batch of keys fails', async () => {
  const store = await launchWithEdits(MAX_KEYS_PER_CALL + 1);
  const { removeMany } = store.storage;
  store.storage.removeMany = async keys => {
    await removeMany(keys);
    store.storage.behavior = 'failWrites';
  };

  await expect(deleteFlight(store, 'active')).rejects.toThrow();

  const relaunchedStore = await relaunchStore(store.storage);
  expect(selectActiveFlight(relaunchedStore.getState()).fuelTakeoffKg).toBe(222);
});

test('stays deleted when the write that clears the working copy never happens', async () => {
  const store = await launchWithEdits();

  await deleteFlight(store, 'active');

  expect((await relaunchStore(store.storage)).getState()).toMatchObject({
    savedFlight: null,
    workingCopy: { flight: null },
    unreadableRecords: [],
  });
});

test('leaves an unreadable manifest of the flight as it is', async () => {
  const store = await launchWithEdits();
  const key = getSentManifestKey({ flightId: 'active', id: 'newer' });
  store.storage.entries.set(key, '{"schemaVersion":2}');

  await deleteFlight(store, 'active');

  expect(store.storage.entries.has(key)).toBe(true);
});
