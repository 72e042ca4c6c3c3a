import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { useShowMessage } from '../../components/MessageProvider';
import { evaluateFlight } from '../../lib/flight/evaluateFlight';
import { createManifest } from '../../lib/manifest/createManifest';
import type { PendingSend } from '../../lib/records/pendingSend';
import { createSentManifest } from '../../lib/records/sentManifest';
import { saveActiveFlight } from '../../lib/store/flightActions';
import {
  addPendingSend,
  readPendingSends,
  resolvePendingSend,
} from '../../lib/store/pendingSendActions';
import { runWithRetry } from '../../lib/store/runWithRetry';
import { useAppStore } from '../../lib/store/useAppStore';
import { describeSend, useManifestComposer } from './useManifestComposer';

/**
 * Sends the active flight's manifest, and asks about any send that the app did not see complete.
 * The caller renders dialogs.
 */
export function useSendManifest(flightId: string, onStored: () => void) {
  const store = useAppStore();
  const showMessage = useShowMessage();
  const { composeManifest, askWasSent, dialogs } = useManifestComposer();
  const [isSending, setIsSending] = useState(false);
  const isSendingRef = useRef(false);

  /** A task of its own, so that a retry of the write does not open the composer again. */
  function storeOutcome(pendingSend: PendingSend, wasSent: boolean): Promise<void> {
    return runWithRetry(store, async () => {
      await resolvePendingSend(store, pendingSend, wasSent);
      if (wasSent) {
        showMessage(describeSend(pendingSend.sentManifest.manifest));
        onStored();
      }
    });
  }

  const resolveInterruptedSends = useEffectEvent(async () => {
    for (const pendingSend of await readPendingSends(store, flightId)) {
      await storeOutcome(pendingSend, await askWasSent());
    }
  });

  useEffect(() => {
    resolveInterruptedSends();
  }, []);

  async function saveAndSend(): Promise<void> {
    const result = await saveActiveFlight(store);
    if (result.kind === 'saved') {
      const { helicopter, flight } = result;
      const manifest = createManifest(evaluateFlight(helicopter, flight), new Date());
      const pendingSend = {
        sentManifest: createSentManifest(flight.id, manifest),
        helicopter,
        flight,
      };
      await addPendingSend(store, pendingSend);
      await storeOutcome(pendingSend, await composeManifest(manifest));
    }
  }

  /** The ref also stops a second tap that arrives before the button has rendered as busy. */
  async function sendActiveFlight(): Promise<void> {
    if (!isSendingRef.current) {
      isSendingRef.current = true;
      setIsSending(true);
      await runWithRetry(store, saveAndSend);
      setIsSending(false);
      isSendingRef.current = false;
    }
  }

  return { sendActiveFlight, isSending, dialogs };
}
