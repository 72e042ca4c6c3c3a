import { noop } from 'es-toolkit';
import { useEffect, useRef, useState } from 'react';
import { AppState as AppLifecycle } from 'react-native';
import { useShowMessage } from '../../../components/MessageProvider';
import { APP_NAME } from '../../../lib/appInfo';
import type { Coordinates } from '../../../lib/e6b/coordinates';
import { useServices } from '../../../lib/services/ServicesContext';
import { updateSettings } from '../../../lib/store/settingsActions';
import { useAppStore } from '../../../lib/store/useAppStore';

export type PositionStatus = 'checkingPermission' | 'ready' | 'locating' | 'denied';

const FAILURE_MESSAGES = {
  denied: `To use your position, allow location for ${APP_NAME} in the phone's settings`,
  timeout: 'No GPS fix. Try again, or tap the map',
  unavailable: 'Position unavailable. Check that location is on, or tap the map',
};

/** One position fix for the departure. A fix that arrives after departure has changed is dropped. */
export function usePosition(
  departure: Coordinates | null,
  onPosition: (position: Coordinates) => void,
) {
  const { location } = useServices();
  const store = useAppStore();
  const showMessage = useShowMessage();
  // Before the first request, a check would prompt on iOS and report a denial on Android.
  const [status, setStatus] = useState<PositionStatus>(
    store.getState().settings.hasRequestedLocationPermission ? 'checkingPermission' : 'ready',
  );
  const isRequestCurrentRef = useRef(false);

  useEffect(() => {
    async function checkPermission(): Promise<void> {
      const hasPermission = await location.hasPermission();
      setStatus(hasPermission ? 'ready' : 'denied');
    }
    if (status === 'checkingPermission') {
      checkPermission();
    }
    // The pilot may return from granting the permission in the phone's settings.
    const subscription = AppLifecycle.addEventListener('change', lifecycleState => {
      if (status === 'denied' && lifecycleState === 'active') {
        checkPermission();
      }
    });
    return () => subscription.remove();
  }, [status, location]);

  useEffect(
    () => () => {
      isRequestCurrentRef.current = false;
    },
    [departure?.latitudeDeg, departure?.longitudeDeg],
  );

  async function requestPosition(): Promise<void> {
    isRequestCurrentRef.current = true;
    setStatus('locating');
    // If this write fails, the button shows once more at the next opening.
    updateSettings(store, { hasRequestedLocationPermission: true }).catch(noop);

    const result = await location.getPosition();
    setStatus(result.kind === 'denied' ? 'denied' : 'ready');
    if (!isRequestCurrentRef.current) {
      return;
    }
    if (result.kind === 'position') {
      onPosition(result.position);
    } else {
      showMessage(FAILURE_MESSAGES[result.kind]);
    }
  }

  return { status, requestPosition };
}
