import { debounce, noop } from 'es-toolkit';
import { useEffect, useMemo } from 'react';
import type { MapViewport } from '../../../lib/records/settings';
import { updateSettings } from '../../../lib/store/settingsActions';
import { useAppStore } from '../../../lib/store/useAppStore';
import { WRITE_DELAY_MS } from '../../../lib/store/workingCopyWriter';

/** Stores viewport for the next opening. A failed write loses no entry, so it is not reported. */
export function useRememberedViewport(viewport: MapViewport | undefined): void {
  const store = useAppStore();
  const scheduleWrite = useMemo(
    () =>
      debounce((mapViewport: MapViewport) => {
        updateSettings(store, { mapViewport }).catch(noop);
      }, WRITE_DELAY_MS),
    [store],
  );

  useEffect(() => {
    if (viewport) {
      scheduleWrite(viewport);
    }
  }, [viewport, scheduleWrite]);

  useEffect(() => scheduleWrite.flush, [scheduleWrite]);
}
