import { useEffect, useRef, useState } from 'react';
import { useShowMessage } from '../../components/MessageProvider';
import {
  describeForecastResult,
  getForecastUnavailableReason,
} from '../../lib/forecast/describeForecast';
import { requestForecast } from '../../lib/forecast/requestForecast';
import type { Conditions } from '../../lib/performance/atmosphere';
import type { Connectivity } from '../../lib/services/connectivityService';
import { useServices } from '../../lib/services/ServicesContext';
import { runWithRetry } from '../../lib/store/runWithRetry';
import { updateSettings } from '../../lib/store/settingsActions';
import { useAppStore } from '../../lib/store/useAppStore';
import { useSetConditions } from './useSetConditions';

export interface ForecastFill {
  /** Undefined while a forecast can be requested. */
  unavailableReason: string | undefined;
  isLoading: boolean;
  fillFromForecast: () => Promise<void>;
}

/** A request is abandoned when the conditions change or the screen closes, so its reply is ignored. */
export function useForecastFill({ pressureAltitudeFt, oatC }: Conditions): ForecastFill {
  const { connectivity: connectivityService, location, forecast } = useServices();
  const store = useAppStore();
  const showMessage = useShowMessage();
  const setConditions = useSetConditions();
  const [connectivity, setConnectivity] = useState<Connectivity>('unknown');
  const [isLoading, setIsLoading] = useState(false);
  const pendingRequestRef = useRef<Promise<unknown> | null>(null);

  useEffect(() => connectivityService.addListener(setConnectivity), [connectivityService]);

  useEffect(
    () => () => {
      pendingRequestRef.current = null;
      setIsLoading(false);
    },
    [pressureAltitudeFt, oatC],
  );

  async function fillFromForecast(): Promise<void> {
    if (!forecast) {
      return;
    }
    const request = requestForecast(location, forecast);
    pendingRequestRef.current = request;
    setIsLoading(true);
    if (!store.getState().settings.hasRequestedLocationPermission) {
      runWithRetry(store, () => updateSettings(store, { hasRequestedLocationPermission: true }));
    }
    const result = await request;
    if (pendingRequestRef.current !== request) {
      return;
    }
    setIsLoading(false);
    if (result.kind === 'forecast') {
      setConditions(result.conditions);
    }
    showMessage(describeForecastResult(result));
  }

  return {
    unavailableReason: getForecastUnavailableReason(forecast !== undefined, connectivity),
    isLoading,
    fillFromForecast,
  };
}
