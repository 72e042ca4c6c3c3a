import { createAppStore } from '../../src/lib/store/appStore';
import { launchApp } from '../../src/lib/store/launchActions';
import { createFakeStorage } from '../fakes/fakeStorage';
import { buildStorageEntries } from '../samples/buildStorageEntries';

/** Launches a new store on the given storage, as a relaunch of the app does. */
export async function relaunchStore(storage) {
  const store = createAppStore(storage);
  await launchApp(store);
  return store;
}

/** Launches a store on fake storage that holds storedData. store.storage is the fake. */
export function launchStore(storedData) {
  return relaunchStore(createFakeStorage({ entries: buildStorageEntries(storedData) }));
}
