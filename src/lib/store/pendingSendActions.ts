import { pendingSendSchema, type PendingSend } from '../records/pendingSend';
import { readRecords } from '../storage/readRecords';
import { filterPendingSendKeys, getPendingSendKey } from '../storage/sentManifestKeys';
import { writeRecords } from '../storage/writeRecords';
import type { AppStore } from './appStore';
import { recordSend } from './sentManifestActions';

export function addPendingSend(store: AppStore, pendingSend: PendingSend): Promise<void> {
  return store.runExclusive(() =>
    writeRecords(store.storage, { [getPendingSendKey(pendingSend)]: pendingSend }),
  );
}

/** Returns none if the key list cannot be read; they are still there the next time. */
export async function readPendingSends(store: AppStore, flightId: string): Promise<PendingSend[]> {
  const allKeys = await store.storage.getAllKeys().catch(() => []);
  const { records } = await readRecords(
    store.storage,
    filterPendingSendKeys(allKeys, flightId),
    pendingSendSchema,
  );
  return [...records.values()];
}

/** It can be repeated after a failure, because the manifest keeps its key. */
export async function resolvePendingSend(
  store: AppStore,
  pendingSend: PendingSend,
  wasSent: boolean,
): Promise<void> {
  if (wasSent) {
    await recordSend(store, pendingSend.sentManifest, pendingSend);
  }
  await store.runExclusive(() => store.storage.removeMany([getPendingSendKey(pendingSend)]));
}
