import type { PendingSend } from '../records/pendingSend';
import type { SentManifest } from '../records/sentManifest';
import { getRecordKey, type RecordType } from './keys';

/** Encoding keeps a colon in an imported flightId from matching another flight's prefix. */
function getKeyPrefix(recordType: RecordType, flightId: string): string {
  return getRecordKey(recordType, `${encodeURIComponent(flightId)}:`);
}

/** Returns manifest:<flightId>:<id>, so that a flight's manifests are found from the keys alone. */
export function getSentManifestKey({ flightId, id }: SentManifest): string {
  return getKeyPrefix('manifest', flightId) + id;
}

export function filterSentManifestKeys(keys: string[], flightId: string): string[] {
  const prefix = getKeyPrefix('manifest', flightId);
  return keys.filter(key => key.startsWith(prefix));
}

export function getPendingSendKey({ sentManifest }: PendingSend): string {
  return getKeyPrefix('pendingSend', sentManifest.flightId) + sentManifest.id;
}

export function filterPendingSendKeys(keys: string[], flightId: string): string[] {
  const prefix = getKeyPrefix('pendingSend', flightId);
  return keys.filter(key => key.startsWith(prefix));
}
