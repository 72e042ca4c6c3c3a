import { useCallback, useContext, useEffect, useState } from 'react';
import type { Flight } from '../records/flight';
import { useFlightCache } from './FlightCacheContext';
import { getUnreadableFlights, readAllFlights } from './readAllFlights';
import { ScreenVisibilityContext, useAppStore } from './useAppStore';

interface StoredFlightsState {
  /** failed also means that there are flights and none of them is readable. */
  status: 'loading' | 'failed' | 'ready';
  flights: Flight[];
}

/** Returns every stored flight, and follows each write while the screen is visible. */
export function useStoredFlights() {
  const store = useAppStore();
  const flightCache = useFlightCache();
  const isVisible = useContext(ScreenVisibilityContext);
  const [state, setState] = useState<StoredFlightsState>({ status: 'loading', flights: [] });

  const readFlights = useCallback(async () => {
    try {
      const flights = await store.runExclusive(() => readAllFlights(store, flightCache));
      const hasFailed = flights.length === 0 && getUnreadableFlights(store.getState()).length > 0;
      setState({ status: hasFailed ? 'failed' : 'ready', flights });
    } catch {
      setState({ status: 'failed', flights: [] });
    }
  }, [store, flightCache]);

  useEffect(() => {
    if (!isVisible) {
      return undefined;
    }
    readFlights();
    return flightCache.subscribe(readFlights);
  }, [isVisible, flightCache, readFlights]);

  function retryRead(): void {
    setState({ status: 'loading', flights: [] });
    readFlights();
  }

  return { ...state, retryRead };
}
