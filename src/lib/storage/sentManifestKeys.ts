import type { SentManifest } from '../records/sentManifest';
import { getRecordKey } from './keys';

/** Encoding keeps a colon in an imported flightId from matching another flight's prefix. */
function getKeyPrefix(flightId: string): string {
  return getRecordKey('manifest', `${encodeURIComponent(flightId)}:`);
}

/** Returns manifest:<flightId>:<id>, so that a flight's manifests are found from the keys alone. */
export function getSentManifestKey({ flightId, id }: SentManifest): string {
  return getKeyPrefix(flightId) + id;
}

export function filterSentManifestKeys(keys: string[], flightId: string): string[] {
  const prefix = getKeyPrefix(flightId);
  return keys.filter(key => key.startsWith(prefix));
}
