import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import type { SentManifest } from '../../lib/records/sentManifest';
import { readSentManifests } from '../../lib/store/sentManifestActions';
import { useAppStore } from '../../lib/store/useAppStore';

export interface SentManifestHistory {
  /** Newest first. */
  sentManifests: SentManifest[];
  hasReadFailure: boolean;
  reloadHistory: () => void;
}

/** Reads a flight's sent manifests each time the screen gains focus. */
export function useSentManifests(flightId: string): SentManifestHistory {
  const store = useAppStore();
  const [sentManifests, setSentManifests] = useState<SentManifest[]>([]);
  const [hasReadFailure, setHasReadFailure] = useState(false);

  const reloadHistory = useCallback(() => {
    readSentManifests(store, flightId).then(
      result => {
        setSentManifests(result.sentManifests);
        setHasReadFailure(result.unreadableCount > 0);
      },
      () => setHasReadFailure(true),
    );
  }, [store, flightId]);
  useFocusEffect(reloadHistory);

  return { sentManifests, hasReadFailure, reloadHistory };
}
